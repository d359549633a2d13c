// Mandelbrot
// Colour every pixel, then tap to zoom in.
#r "Twosharp.Drawing"
using Twosharp.Drawing;
using Twosharp.UI;

// Try: a hue of 0, 90 or 280.
var hue = 200;
const int Size = 160, Limit = 48;

// Squares a point again and again. Its colour
// shows how soon it flies off to infinity.
Color GetColor(double x, double y)
{
    double a = 0, b = 0;
    for (var step = 0; step < Limit; step++)
    {
        (a, b) = (a * a - b * b + x,
            2 * a * b + y);
        if (a * a + b * b > 4)
            return Color.FromHsl(
                hue + step * 6, 0.8,
                0.14 + 0.7 * step / Limit);
    }
    return Colors.Black;
}

var canvas = new Canvas(1, 1);
canvas.CornerRadius = 18;
canvas.Grow = 1;
double left, top, span;

void Draw(double x, double y, double width)
{
    span = width;
    (left, top) = (x - span / 2, y - span / 2);
    var scale = span / Size;
    var bitmap = new Bitmap(Size, Size,
        (column, row) => GetColor(
            left + column * scale,
            top + row * scale));
    canvas.Clear();
    canvas.DrawImage(bitmap, 0, 0, 1, 1);
}

// A tap has the canvas's coordinates: 0 to 1.
canvas.Tapped += (_, point) => Draw(
    left + point.X * span,
    top + point.Y * span,
    span / 3);

void Reset() => Draw(-0.65, 0, 2.8);
Reset();

App.Show(new Page("Tap to zoom",
    new VerticalStackLayout(
        canvas,
        new Button("Zoom out", Reset))));
