// Brick breaker
// Clear the wall with a bat and a ball.
#r "Twosharp.Game2D"
using Twosharp.Game2D;
using Twosharp.Scenes;
using Twosharp.UI;
using static System.Math;

// Try: a faster ball or a wider bat.
var speed = 400;
var width = 90;

var scene = new Scene { GravityY = 0 };
scene.Horizon = Colors.Indigo;
scene.AddWalls(bottom: false);

var bat = new RectangleNode(width, 14)
{
    X = 180, Y = 90, CornerRadius = 7,
    Body = Body.Static(),
};
var ball = new CircleNode(8)
{
    Body = Body.Dynamic(
        bounce: 1, friction: 0),
};
ball.Add(new EmitterNode(Colors.Cyan)
{
    ZIndex = -1,
});
var label = new LabelNode();
label.MoveTo(180, 600);
scene.Add(bat, ball, label);

var score = 0;
var isPlaying = false;

void NewGame(string message)
{
    var old = scene.FindAll("brick");
    foreach (var brick in old)
        brick.Remove();
    for (var i = 0; i < 42; i++)
        AddBrick(i % 7, i / 7);
    label.Text = message;
    score = 0;
    isPlaying = false;
    ball.MoveTo(bat.X, 110);
    ball.Body.Speed = 0;
}

void AddBrick(int column, int row) =>
    scene.Add(new RectangleNode(44, 20)
    {
        Name = "brick",
        CornerRadius = 5,
        X = 36 + column * 48,
        Y = 540 - row * 24,
        Color = Color.FromHsl(
            row * 40, 0.9, 0.6),
        Body = Body.Static(),
    });

ball.OnContact(other =>
{
    scene.Play(Sound.Bounce);
    if (other == bat)
    {
        // Its ends send the ball wide.
        var x = (ball.X - bat.X) * 6;
        ball.Body.SetVelocity(x, 300);
    }
    if (other.Name != "brick")
        return;
    other.Remove();
    scene.Burst(
        other.X, other.Y, other.Color);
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
scene.OnTouchMove(
    touch => bat.X = touch.X);

// dt is the time since the last frame.
scene.OnUpdate(dt =>
{
    if (scene.IsKeyDown(Key.Left))
        bat.X -= 400 * dt;
    if (scene.IsKeyDown(Key.Right))
        bat.X += 400 * dt;
    bat.X =
        Clamp(bat.X, 0, 360);

    if (ball.Y < -20)
    {
        scene.Play(Sound.Lose);
        NewGame($"You scored {score}");
    }
    if (!isPlaying)
        ball.MoveTo(bat.X, 110);

    // A level ball would never return.
    var rise = ball.Body.VelocityY;
    if (isPlaying && Abs(rise) < 60)
        ball.Body.VelocityY = -70;
    ball.Body.Speed = speed;
});

NewGame("Touch to play");
scene.Show();
