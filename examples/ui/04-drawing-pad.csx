// Drawing pad
// Draw with a finger, then share the picture.
#r "Twosharp.Drawing"
#r "Twosharp.Devices"
using Twosharp.Devices;
using Twosharp.Drawing;
using Twosharp.UI;

// Try: replace a colour with Colors.Pink.
Color[] inks =
[
    Colors.Navy, Colors.Red, Colors.Gold,
    Colors.Green, Colors.Blue,
];

var canvas = new Canvas(360, 540)
{
    BackgroundColor = "#FFF9EC",
    CornerRadius = 18,
    Grow = 1,
    StrokeColor = inks[0],
    StrokeSize = 6,
    AccessibilityLabel = "Drawing",
};

// Each step of a drag adds one short line.
canvas.Dragged += (_, drag) =>
    canvas.DrawLine(
        drag.Previous, drag.Position);

var palette = new Grid(inks.Length);
foreach (var ink in inks)
{
    var swatch = new Button
    {
        BackgroundColor = ink,
        Icon = ink == inks[0] ? "brush" : "",
        AccessibilityLabel = $"Ink {ink}",
    };
    swatch.Clicked += (_, _) =>
    {
        canvas.StrokeColor = ink;
        foreach (Button other in palette)
            other.Icon = "";
        swatch.Icon = "brush";
    };
    palette.Add(swatch);
}

var size = new Slider(2, 30, canvas.StrokeSize);
size.AccessibilityLabel = "Brush size";
size.ValueChanged += (_, value) =>
    canvas.StrokeSize = value;

var clear = new Button("Clear", canvas.Clear);
clear.Style = ButtonStyle.Secondary;

var share = new Button("Share");
share.Clicked += async (_, _) =>
    await Share.ImageAsync(canvas);

App.Show(new Page("Sketch",
    new VerticalStackLayout(
        canvas,
        palette,
        new HorizontalStackLayout(
            size, clear, share))));
