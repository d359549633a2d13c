// Drawing pad
// Draw with a finger, then share the picture.
#r "Twosharp.Drawing"
#r "Twosharp.Devices"
using Twosharp.Devices;
using Twosharp.Drawing;
using Twosharp.UI;

// Try: add Colors.Pink.
Color[] inks =
[
    Colors.Navy, Colors.Red,
    Colors.Gold, Colors.Green,
    Colors.Blue,
];

var canvas = new Canvas(360, 540)
{
    BackgroundColor = "#F8F0DD",
    CornerRadius = 18,
    Grow = 1,
    StrokeColor = inks[0],
    StrokeSize = 6,
    AccessibilityLabel = "Drawing",
};

// Each step of a drag adds a line.
canvas.Dragged += (_, drag) =>
    canvas.DrawLine(
        drag.Previous, drag.Position);

var palette = new Grid(inks.Length);
foreach (var ink in inks)
{
    var pot = new Button
    {
        BackgroundColor = ink,
        AccessibilityLabel = $"{ink}",
    };
    if (ink == inks[0])
        pot.Icon = "brush";
    pot.Clicked += (_, _) =>
    {
        canvas.StrokeColor = ink;
        foreach (Button b in palette)
            b.Icon = "";
        pot.Icon = "brush";
    };
    palette.Add(pot);
}

var size = new Slider(2, 30, 6);
size.AccessibilityLabel = "Brush size";
size.ValueChanged += (_, value) =>
    canvas.StrokeSize = value;

var clear = new Button(
    "Clear", canvas.Clear);
clear.Style = ButtonStyle.Secondary;

var share = new Button("Share");
share.Clicked += async (_, _) =>
{
    try
    {
        await Share.ImageAsync(canvas);
    }
    catch (PermissionException)
    {
        // The console explains why.
    }
};

var tools = new HorizontalStackLayout(
    size, clear, share);
App.Show(new Page("Sketch",
    new VerticalStackLayout(
        canvas, palette, tools)));
