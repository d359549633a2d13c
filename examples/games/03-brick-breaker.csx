// Brick breaker
// Clear the wall with a paddle and a ball.
#r "Twosharp.Game2D"
using Twosharp.Game2D;
using Twosharp.Scenes;
using Twosharp.UI;

// Try: a faster ball or a wider paddle.
var speed = 400;
var paddleWidth = 90;

var scene = new Scene { GravityY = 0 };
scene.Horizon = Color.FromHex("#3B2A6B");
scene.AddWalls(bottom: false);

var paddle = new RectangleNode(paddleWidth, 14)
{
    X = 180, Y = 90, CornerRadius = 7,
    Body = Body.Static(),
};
var ball = new CircleNode(8)
{
    Body = Body.Dynamic(bounce: 1, friction: 0),
};
var trail = new EmitterNode(Colors.Cyan);
trail.ZIndex = -1;
ball.Add(trail);
var label = new LabelNode { X = 180, Y = 600 };
scene.Add(paddle, ball, label);

var score = 0;
var isPlaying = false;

void NewGame(string message)
{
    foreach (var old in scene.FindAll("brick"))
        old.Remove();
    for (var i = 0; i < 42; i++)
        AddBrick(i % 7, i / 7);
    label.Text = message;
    score = 0;
    isPlaying = false;
    ball.Body.Speed = 0;
}

void AddBrick(int column, int row) =>
    scene.Add(new RectangleNode(44, 20)
    {
        Name = "brick", CornerRadius = 5,
        X = 36 + column * 48,
        Y = 540 - row * 24,
        Color = Color.FromHsl(row * 40, .9, .6),
        Body = Body.Static(),
    });

ball.OnContact(other =>
{
    scene.Play(Sound.Bounce);
    if (other == paddle)
    {
        // The paddle's ends send it sideways.
        var offset = ball.X - paddle.X;
        ball.Body.SetVelocity(offset * 6, 300);
    }
    if (other.Name != "brick")
        return;
    other.Remove();
    scene.Burst(other.X, other.Y, other.Color);
    label.Text = $"Score {++score}";
    if (score == 42)
        NewGame("You win!");
});

void Serve()
{
    if (isPlaying)
        return;
    isPlaying = true;
    label.Text = "Score 0";
    ball.Body.SetVelocity(100, 300);
}

scene.OnTouchDown(touch => Serve());
scene.OnKeyDown(key => Serve());
scene.OnTouchMove(touch => paddle.X = touch.X);

// dt is the time since the last frame.
scene.OnUpdate(dt =>
{
    if (scene.IsKeyDown(Key.Left))
        paddle.X -= 400 * dt;
    if (scene.IsKeyDown(Key.Right))
        paddle.X += 400 * dt;
    paddle.X = Math.Clamp(paddle.X, 0, 360);

    if (ball.Y < -20)
    {
        scene.Play(Sound.Lose);
        NewGame($"You scored {score}");
    }
    if (!isPlaying)
        ball.MoveTo(paddle.X, 110);
    // A level ball would never come back.
    else if (Math.Abs(ball.Body.VelocityY) < 60)
        ball.Body.VelocityY = -70;
    ball.Body.Speed = speed;
});

NewGame("Touch to play");
scene.Show();
