// Island
// Shape a terrain, then tap to plant trees.
#r "Twosharp.Game3D"
using Twosharp.Game3D;
using Twosharp.Scenes;
using Twosharp.UI;
using static System.Math;

// Try: a higher peak, or a flood.
var peak = 5.0;
var seaLevel = 0.5;

// One big hill, with ripples on top.
double GetHeight(double x, double z)
{
    var far = x * x + z * z;
    var hill = peak * Exp(-far / 28);
    var ripples =
        Sin(x + 1) * Cos(z * 0.8) * 0.3
        + Sin(x * 2.1 - z * 1.7) * 0.1;
    return hill * (1 + ripples) - 0.2;
}

var land = MeshNode.FromHeights(
    20, 40, GetHeight);
land.Material = Material.Faceted;
land.Paint(p => (p.Y - seaLevel) switch
{
    < 0.3 => Color.FromHex("#F2DCA0"),
    < 2.0 => Colors.Lime,
    < 3.4 => Colors.Gray,
    _ => Colors.White,
});

var sea = new BoxNode(200, 0.1, 200)
{
    Color = Colors.Cyan,
};
var scene = new Scene();
scene.FogDistance = 80;
scene.Background = Colors.Blue;
scene.Horizon = new(205, 235, 255);
scene.Camera.MoveTo(0, 9, 20);
scene.Camera.LookAt(0, 1.5, 0);
scene.Add(land, sea);

// The tide comes and goes.
scene.OnUpdate(dt => sea.Y =
    seaLevel + Sin(scene.Time) * 0.06);

void PlantTree(double x, double z)
{
    var tree = new ConeNode(0.35, 1.1);
    var y = GetHeight(x, z) + 0.25;
    tree.MoveTo(x, y, z);
    tree.Color = Colors.Green;
    tree.Scale = 0;
    tree.Run(Actions.ScaleTo(
        1, 0.6, Easing.Spring));
    scene.Add(tree);
}

for (var i = 0; i < 24; i++)
{
    var r = 4.6 + i % 3 * 0.4;
    PlantTree(r * Sin(i), r * Cos(i));
}

scene.OnTap(touch =>
{
    var point = touch.Point;
    if (touch.Node == land)
        PlantTree(point.X, point.Z);
});

scene.Show();
