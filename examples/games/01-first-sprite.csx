// First sprite
// Put a rocket on screen and tap to fly it.
#r "Twosharp.Game2D"
using Twosharp.Game2D;
using Twosharp.Scenes;
using Twosharp.UI;

// Try: a slower trip, or Texture.Ghost.
var seconds = 0.8;
var rocket =
    new SpriteNode(Texture.Rocket, 90);

// A scene is 360 wide and 640 high.
// (0, 0) is its bottom left corner.
var scene = new Scene();
scene.Horizon = Colors.Purple;

for (var i = 0; i < 40; i++)
{
    var star = new SpriteNode(
        Texture.Star, 5 + i % 11);
    star.X = Random.Shared.Next(360);
    star.Y = Random.Shared.Next(640);
    scene.Add(star);
}

// A child moves with its parent.
rocket.Add(new EmitterNode(Colors.Gold)
{
    Y = -44, ZIndex = -1,
    Direction = -90, Spread = 30,
    Speed = 160, Size = 18,
});
rocket.MoveTo(180, 320);
scene.Add(rocket);

scene.OnTouchDown(touch =>
{
    var angle = Math.Atan2(
        rocket.X - touch.X,
        touch.Y - rocket.Y);
    rocket.Rotation =
        angle * 180 / Math.PI;

    // An action plays out over time.
    rocket.StopActions();
    rocket.Run(Actions.MoveTo(
        touch.X, touch.Y,
        seconds, Easing.Out));
    scene.Play(Sound.Jump);
});

scene.Show();
