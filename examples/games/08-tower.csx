// Topple the tower
// Tap to throw balls at a tower of crates.
#r "Twosharp.Game3D"
using Twosharp.Game3D;
using Twosharp.Scenes;
using Twosharp.UI;

// Try: more floors, or a heavier ball.
var floors = 6;
var ballMass = 6;

var scene = new Scene();
scene.FogDistance = 60;
scene.Background = Colors.Blue;
scene.Horizon = new(205, 235, 255);
scene.Camera.MoveTo(-3, 4.5, 11);
scene.Camera.LookAt(0, 2.6, 0);

scene.Add(new BoxNode(160, 1, 160)
{
    Y = -0.5,
    Color = Colors.Lime,
    Material = new(Texture.Checker, 40),
    Body = Body.Static(),
});

var wood = new Material(Texture.Crate);
for (var y = 0; y < floors; y++)
for (var x = y; x < floors; x++)
{
    var middle = (floors + y - 1) / 2.0;
    scene.Add(new BoxNode(1, 1, 1)
    {
        X = (x - middle) * 1.1,
        Y = y + 0.5,
        Color = Color.FromHsl(
            y * 9, 1, 0.7),
        Material = wood,
        Body = Body.Dynamic(),
    });
}

scene.OnTap(touch =>
{
    // Throw along the line from your
    // eye to the point that you tapped.
    var aim = touch.Direction;
    var start = touch.Point - aim * 8;
    var ball = new SphereNode(0.6)
    {
        Position = start,
        Color = Colors.Navy,
        Material = Material.Glossy,
        Body = Body.Dynamic(0.3),
    };
    ball.Body.Mass = ballMass;
    ball.Body.Velocity = aim * 22;
    ball.OnContact(
        _ => scene.Play(Sound.Bounce));
    ball.Run(Actions.Wait(6),
        Actions.Remove());
    scene.Add(ball);
});

scene.Show();
