namespace Twosharp.Drawing;

/// <summary>An outline of lines and curves, for <see cref="Canvas.DrawPath"/> and <see cref="Canvas.FillPath"/>.</summary>
/// <example><code>new DrawingPath().MoveTo(0, 0).LineTo(50, 80).LineTo(100, 0).Close()</code></example>
public sealed class DrawingPath
{
    private const double UnitsPerPoint = 100;
    private const double MaximumCoordinate = 1_000_000;

    internal enum Operation
    {
        Move,
        Line,
        Quadratic,
        Cubic,
        Close,
        Ellipse,
    }

    /// <summary>Each operation followed by its coordinates, as integers because those format fastest.</summary>
    internal List<int> Values { get; } = [];

    /// <summary>Starts a new part of the outline at a position.</summary>
    public DrawingPath MoveTo(double x, double y) => Add(Operation.Move, x, y);

    /// <summary>Adds a straight line to a position. On an empty path, it starts there.</summary>
    public DrawingPath LineTo(double x, double y) =>
        Add(Values.Count == 0 ? Operation.Move : Operation.Line, x, y);

    /// <summary>Adds a curve to a position, bending towards one control point.</summary>
    public DrawingPath QuadTo(double controlX, double controlY, double x, double y) =>
        Add(Operation.Quadratic, controlX, controlY, x, y);

    /// <summary>Adds a curve to a position, bending towards two control points in turn.</summary>
    public DrawingPath CurveTo(
        double firstX,
        double firstY,
        double secondX,
        double secondY,
        double x,
        double y
    ) => Add(Operation.Cubic, firstX, firstY, secondX, secondY, x, y);

    /// <summary>Adds a line back to the start of this part of the outline.</summary>
    public DrawingPath Close() => Add(Operation.Close);

    /// <summary>Adds a circle.</summary>
    public DrawingPath AddCircle(double centerX, double centerY, double radius) =>
        Add(Operation.Ellipse, centerX, centerY, radius, radius);

    /// <summary>Adds the ellipse that fits a rectangle.</summary>
    public DrawingPath AddEllipse(double x, double y, double width, double height) =>
        Add(Operation.Ellipse, x + width / 2, y + height / 2, width / 2, height / 2);

    /// <summary>Adds a rectangle whose top left corner is at <paramref name="x"/>, <paramref name="y"/>.</summary>
    public DrawingPath AddRectangle(double x, double y, double width, double height, double cornerRadius = 0)
    {
        var (left, right) = (Math.Min(x, x + width), Math.Max(x, x + width));
        var (top, bottom) = (Math.Min(y, y + height), Math.Max(y, y + height));
        var radius = Math.Min(cornerRadius, Math.Min(right - left, bottom - top) / 2);
        if (!(radius > 0))
            return MoveTo(left, top).LineTo(right, top).LineTo(right, bottom).LineTo(left, bottom).Close();
        return AddArc(left + radius, top + radius, radius, 270, 90)
            .ContinueArc(right - radius, top + radius, radius, 0, 90)
            .ContinueArc(right - radius, bottom - radius, radius, 90, 90)
            .ContinueArc(left + radius, bottom - radius, radius, 180, 90)
            .Close();
    }

    /// <summary>Starts a new part of the outline with part of a circle. Angles are degrees clockwise from the top.</summary>
    public DrawingPath AddArc(
        double centerX,
        double centerY,
        double radius,
        double startAngle,
        double sweepAngle
    )
    {
        var (sine, cosine) = Math.SinCos(double.DegreesToRadians(startAngle));
        return MoveTo(centerX + radius * sine, centerY - radius * cosine)
            .ContinueArc(centerX, centerY, radius, startAngle, sweepAngle);
    }

    /// <summary>Adds a line to the arc's start, then the arc as one cubic curve per quarter turn.</summary>
    private DrawingPath ContinueArc(
        double centerX,
        double centerY,
        double radius,
        double startAngle,
        double sweepAngle
    )
    {
        var sweep = Math.Clamp(sweepAngle, -360, 360);
        var curveCount = (int)Math.Ceiling(Math.Abs(sweep) / 90);
        var step = double.DegreesToRadians(sweep) / curveCount;
        var handleLength = radius * 4 / 3 * Math.Tan(step / 4);
        var angle = double.DegreesToRadians(startAngle);
        LineTo(centerX + radius * Math.Sin(angle), centerY - radius * Math.Cos(angle));
        for (var index = 0; index < curveCount; index++, angle += step)
        {
            var (start, end) = (Math.SinCos(angle), Math.SinCos(angle + step));
            CurveTo(
                centerX + radius * start.Sin + handleLength * start.Cos,
                centerY - radius * start.Cos + handleLength * start.Sin,
                centerX + radius * end.Sin - handleLength * end.Cos,
                centerY - radius * end.Cos - handleLength * end.Sin,
                centerX + radius * end.Sin,
                centerY - radius * end.Cos
            );
        }
        return this;
    }

    private DrawingPath Add(Operation operation, params ReadOnlySpan<double> coordinates)
    {
        if (Values.Count == 0 && operation is not (Operation.Move or Operation.Ellipse))
            MoveTo(0, 0);
        Values.Add((int)operation);
        foreach (var coordinate in coordinates)
            Values.Add(
                (int)Math.Round(Math.Clamp(coordinate, -MaximumCoordinate, MaximumCoordinate) * UnitsPerPoint)
            );
        return this;
    }
}
