// Spirit level
// Lay the phone flat and centre the bubble.
#r "Twosharp.Devices"
#r "Twosharp.Drawing"
using Twosharp.Devices;
using Twosharp.Drawing;
using Twosharp.UI;
using static Twosharp.UI.Colors;

// Try: accept 5 degrees as level.
var tolerance = 1.0;

var dial = new Canvas(300, 300);
dial.Grow = 1;
dial.TranslateBy(150, 150);
dial.StrokeSize = 1;
dial.StrokeColor = SecondaryText;
int[] rings = [33, 90, 146];

var angle = new Label { FontSize = 56 };
var status = new Label();
double x = 0, y = 0;

void Draw()
{
    var tilt = double.Hypot(x, y);
    var degrees = 180 * double.AsinPi(
        Math.Min(tilt, 1));
    var flat = degrees < tolerance;
    var ink = flat ? Green : Orange;

    // Tick on becoming level.
    if (flat && status.Text == "Tilted")
        Haptics.Play();
    angle.Text = $"{degrees:F1}°";
    status.Text =
        flat ? "Level" : "Tilted";

    dial.Clear();
    dial.FillColor = ink.WithAlpha(0.2);
    dial.FillCircle(0, 0, 146);

    // A bubble floats to the high side.
    var far = 116 / Math.Max(tilt, 0.5);
    dial.FillGradient = Gradient.Linear(
        135,
        Color.Lerp(ink, White, 0.5),
        ink);
    dial.FillCircle(
        -x * far, y * far, 28);

    foreach (var radius in rings)
        dial.DrawCircle(0, 0, radius);
    dial.DrawLine(-146, 0, 146, 0);
    dial.DrawLine(0, -146, 0, 146);
}

Draw();
var content = new VerticalStackLayout(
    dial, angle, status);
content.HorizontalAlignment =
    Alignment.Center;
content.Spacing = 4;
App.Show(
    new Page("Spirit level", content));

// The reading points at the ground.
// Going part of the way smooths shakes.
Sensors.Accelerometer.Start(ground =>
{
    x += (ground.X - x) * 0.25;
    y += (ground.Y - y) * 0.25;
    Draw();
});
