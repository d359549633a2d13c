// Spirit level
// Lay the phone flat and centre the bubble.
#r "Twosharp.Devices"
#r "Twosharp.Drawing"
using Twosharp.Devices;
using Twosharp.Drawing;
using Twosharp.UI;

// Try: accept up to 5 degrees as level.
var tolerance = 1.0;

var canvas = new Canvas(300, 300) { Grow = 1 };
canvas.TranslateBy(150, 150);
var angle = new Label { FontSize = 56 };
var status = new Label();
double x = 0, y = 0;

void Draw()
{
    var tilt = Math.Min(1, double.Hypot(x, y));
    var degrees = double.AsinPi(tilt) * 180;
    var isLevel = degrees < tolerance;
    var color =
        isLevel ? Colors.Green : Colors.Orange;

    // The phone ticks as it becomes level.
    if (isLevel && status.Text == "Tilted")
        Haptics.Play();
    angle.Text = $"{degrees:F1}°";
    status.Text = isLevel ? "Level" : "Tilted";

    canvas.Clear();
    canvas.FillColor = color.WithAlpha(0.16);
    canvas.FillCircle(0, 0, 146);

    // The bubble floats to the high side.
    var zoom = 116 / Math.Max(tilt, 0.5);
    canvas.FillGradient = Gradient.Linear(135,
        Color.Lerp(color, Colors.White, 0.5),
        color);
    canvas.FillCircle(-x * zoom, y * zoom, 28);

    canvas.StrokeSize = 1;
    canvas.StrokeColor = Colors.SecondaryText;
    foreach (var ring in new[] { 33, 90, 146 })
        canvas.DrawCircle(0, 0, ring);
    canvas.DrawLine(-146, 0, 146, 0);
    canvas.DrawLine(0, -146, 0, 146);
}

Draw();
App.Show(new Page("Spirit level",
    new VerticalStackLayout(
        canvas, angle, status)
    {
        HorizontalAlignment = Alignment.Center,
        Spacing = 4,
    }));

// The reading points at the ground. Moving
// only part of the way to it smooths shakes.
Sensors.Accelerometer.Start(ground =>
{
    x += (ground.X - x) * 0.25;
    y += (ground.Y - y) * 0.25;
    Draw();
});
