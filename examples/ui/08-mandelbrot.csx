// Mandelbrot
// Colour every pixel, then tap to zoom in.
#r "Twosharp.Drawing"
using Twosharp.Drawing;
using Twosharp.UI;

// Try: a hue of 0, 90 or 280.
var hue = 200;
const int Size = 180, Limit = 48;

// Squares a point again and again. Its
// colour shows how soon it escapes.
Color GetColor(double x, double y)
{
    double a = 0, b = 0;
    for (var n = 0; n < Limit; n++)
    {
        (a, b) = (a * a - b * b + x,
            2 * a * b + y);
        if (a * a + b * b > 4)
            return Color.FromHsl(
                hue + n * 6, 0.8,
                0.14 + 0.7 * n / Limit);
    }
    return Colors.Black;
}

var canvas = new Canvas(1, 1);
canvas.CornerRadius = 18;
canvas.Grow = 1;
canvas.AccessibilityLabel = "Zoom in";
double left, top, span;

void Draw(double x, double y)
{
    left = x - span / 2;
    top = y - span / 2;
    var scale = span / Size;
    var image = new Bitmap(Size, Size,
        (column, row) => GetColor(
            left + column * scale,
            top + row * scale));
    canvas.Clear();
    canvas.DrawImage(image, 0, 0, 1, 1);
}

// A tap is in the canvas's coordinates,
// which here run from 0 to 1.
canvas.Tapped += (_, point) =>
{
    var x = left + point.X * span;
    var y = top + point.Y * span;
    span /= 3;
    Draw(x, y);
};

void Reset()
{
    span = 2.8;
    Draw(-0.65, 0);
}

Reset();
var back = new Button("Reset", Reset);
App.Show(new Page("Tap to zoom",
    new VerticalStackLayout(
        canvas, back)));
