// Shape picker
// Tap 3D shapes that sit inside an app layout.
#r "Twosharp.Game3D"
using Twosharp.Game3D;
using Twosharp.Scenes;
using Twosharp.UI;

// Try: make them jump higher.
var jump = 1.5;

var scene = new Scene();
scene.Horizon = Colors.Indigo;
scene.Camera.MoveTo(0, 5.5, 8.5);
scene.Camera.LookAt(0, 0.6, 0);
scene.Add(new CylinderNode(3.4, 0.3)
{
    Y = -0.15,
    Color = Colors.LightGray,
});

var label = new Label("Tap a shape");
label.FontSize = 22;

void AddShape(
    string name, ShapeNode shape,
    double x, double z, double hue)
{
    shape.MoveTo(x, 0.7, z);
    shape.Color =
        Color.FromHsl(hue, 0.9, 0.58);
    shape.Material = Material.Glossy;
    scene.Add(shape);

    shape.OnTap(() =>
    {
        label.Text = $"That's a {name}";
        scene.Play(Sound.Jump);
        shape.Run(Actions.RotateBy(
            360, 0, 0, seconds: 0.7));
        shape.Run(Hop(jump, Easing.Out),
            Hop(-jump, Easing.In));
    });
}

NodeAction Hop(double y, Easing ease) =>
    Actions.MoveBy(0, y, 0, 0.35, ease);

var ball = new SphereNode(0.8);
var box = new BoxNode(1.3, 1.3, 1.3);
var cone = new ConeNode(0.8, 2);
var can = new CylinderNode(0.6, 1.4);
var ring = new TorusNode(0.55, 0.25);
AddShape("ball", ball, 0, 0, 350);
AddShape("box", box, -1.8, 1.4, 35);
AddShape("ring", ring, 1.8, 1.5, 145);
AddShape("cone", cone, -1.7, -1.6, 200);
AddShape("can", can, 1.7, -1.6, 270);

// A scene is a view, like a label.
scene.View.CornerRadius = 22;
App.Show(new VerticalStackLayout(
    label, scene.View));
