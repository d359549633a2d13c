using Twosharp.UI;

namespace Twosharp.Drawing;

/// <summary>A pen that draws as you steer it around a canvas. It starts in the centre, facing up.</summary>
/// <param name="canvas">The canvas to draw on.</param>
public sealed class Turtle(Canvas canvas)
{
    /// <summary>Where the turtle is. Setting it moves the turtle without drawing.</summary>
    public Point Position { get; set; } = new(canvas.CanvasWidth / 2, canvas.CanvasHeight / 2);

    /// <summary>The direction that the turtle faces, in degrees clockwise from the top.</summary>
    public double Heading { get; set; }

    /// <summary>Whether moving draws a line.</summary>
    public bool IsPenDown { get; set; } = true;

    /// <summary>The colour of the line. It is the canvas's <see cref="Canvas.StrokeColor"/>.</summary>
    public Color PenColor
    {
        get => canvas.StrokeColor;
        set => canvas.StrokeColor = value;
    }

    /// <summary>The width of the line. It is the canvas's <see cref="Canvas.StrokeSize"/>.</summary>
    public double PenSize
    {
        get => canvas.StrokeSize;
        set => canvas.StrokeSize = value;
    }

    /// <summary>Moves in the direction that the turtle faces.</summary>
    public void Forward(double distance)
    {
        var radians = double.DegreesToRadians(Heading);
        MoveTo(Position.X + distance * Math.Sin(radians), Position.Y - distance * Math.Cos(radians));
    }

    /// <summary>Moves backwards without turning.</summary>
    public void Back(double distance) => Forward(-distance);

    /// <summary>Turns anticlockwise.</summary>
    public void Left(double degrees) => Heading -= degrees;

    /// <summary>Turns clockwise.</summary>
    public void Right(double degrees) => Heading += degrees;

    /// <summary>Lifts the pen, so that moving draws nothing.</summary>
    public void PenUp() => IsPenDown = false;

    /// <summary>Lowers the pen, so that moving draws a line.</summary>
    public void PenDown() => IsPenDown = true;

    /// <summary>Moves straight to a position without turning.</summary>
    public void MoveTo(double x, double y)
    {
        if (IsPenDown)
            canvas.DrawLine(Position.X, Position.Y, x, y);
        Position = new Point(x, y);
    }
}
