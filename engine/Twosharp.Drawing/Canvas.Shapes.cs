using Twosharp.UI;

namespace Twosharp.Drawing;

public partial class Canvas
{
    /// <summary>Draws a straight line between two positions.</summary>
    public void DrawLine(double startX, double startY, double endX, double endY) =>
        DrawPath(new DrawingPath().MoveTo(startX, startY).LineTo(endX, endY));

    /// <summary>Draws a straight line between two points.</summary>
    public void DrawLine(Point start, Point end) => DrawLine(start.X, start.Y, end.X, end.Y);

    /// <summary>Draws the outline of a rectangle whose top left corner is at <paramref name="x"/>, <paramref name="y"/>.</summary>
    public void DrawRectangle(double x, double y, double width, double height, double cornerRadius = 0) =>
        DrawPath(new DrawingPath().AddRectangle(x, y, width, height, cornerRadius));

    /// <summary>Fills a rectangle whose top left corner is at <paramref name="x"/>, <paramref name="y"/>.</summary>
    public void FillRectangle(double x, double y, double width, double height, double cornerRadius = 0) =>
        FillPath(new DrawingPath().AddRectangle(x, y, width, height, cornerRadius));

    /// <summary>Draws the outline of a circle.</summary>
    public void DrawCircle(double centerX, double centerY, double radius) =>
        DrawPath(new DrawingPath().AddCircle(centerX, centerY, radius));

    /// <summary>Fills a circle.</summary>
    public void FillCircle(double centerX, double centerY, double radius) =>
        FillPath(new DrawingPath().AddCircle(centerX, centerY, radius));

    /// <summary>Draws the outline of the ellipse that fits a rectangle.</summary>
    public void DrawEllipse(double x, double y, double width, double height) =>
        DrawPath(new DrawingPath().AddEllipse(x, y, width, height));

    /// <summary>Fills the ellipse that fits a rectangle.</summary>
    public void FillEllipse(double x, double y, double width, double height) =>
        FillPath(new DrawingPath().AddEllipse(x, y, width, height));

    /// <summary>Draws part of a circle. Angles are degrees clockwise from the top.</summary>
    public void DrawArc(
        double centerX,
        double centerY,
        double radius,
        double startAngle,
        double sweepAngle
    ) => DrawPath(new DrawingPath().AddArc(centerX, centerY, radius, startAngle, sweepAngle));
}
