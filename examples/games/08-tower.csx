// Topple the tower
// Tap to throw balls at a tower of crates.
#r "Twosharp.Game3D"
using Twosharp.Game3D;
using Twosharp.Scenes;
using Twosharp.UI;

// Try: more floors, or a heavier ball.
var floors = 6;
var ballMass = 6;

var scene = new Scene { FogDistance = 60 };
scene.Background = Colors.Blue;
scene.Horizon = Color.FromHex("#CDEBFF");
scene.Camera.MoveTo(-3, 4.5, 11);
scene.Camera.LookAt(0, 2.6, 0);

scene.Add(new BoxNode(160, 1, 160)
{
    Y = -0.5,
    Color = Colors.Lime,
    Material = new(Texture.Checker, repeat: 40),
    Body = Body.Static(),
});

var wood = new Material(Texture.Crate);
for (var y = 0; y < floors; y++)
for (var x = y; x < floors; x++)
{
    scene.Add(new BoxNode(1, 1, 1)
    {
        X = (x - (floors + y - 1) / 2.0) * 1.1,
        Y = y + 0.5,
        Color = Color.FromHsl(y * 9, 1, 0.7),
        Material = wood,
        Body = Body.Dynamic(),
    });
}

scene.OnTap(touch =>
{
    // Throw it along the line from your eye
    // to the point under your finger.
    var aim = touch.Direction;
    var ball = new SphereNode(0.6)
    {
        Position = touch.Point - aim * 8,
        Color = Colors.Navy,
        Material = Material.Glossy,
        Body = Body.Dynamic(bounce: 0.3),
    };
    ball.Body.Mass = ballMass;
    ball.Body.Velocity = aim * 22;
    ball.OnContact(
        other => scene.Play(Sound.Bounce));
    ball.Run(Actions.Wait(6), Actions.Remove());
    scene.Add(ball);
});

scene.Show();
