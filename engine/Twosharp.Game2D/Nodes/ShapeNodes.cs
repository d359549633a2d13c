using System.Numerics;
using Twosharp.Scenes;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Game2D;

/// <summary>A shape that is filled with the node's colour, and can have an outline.</summary>
public abstract class ShapeNode : Node
{
    private protected ShapeNode() { }

    /// <summary>The colour of the outline.</summary>
    public Color StrokeColor
    {
        get;
        set => SetAppearance(ref field, value);
    } = Colors.White;

    /// <summary>The width of the outline in points. At 0, the default, there is none.</summary>
    public double StrokeWidth
    {
        get;
        set => SetAppearance(ref field, Guard.RequireNonNegative(value, nameof(StrokeWidth)));
    }

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        if (StrokeWidth == 0)
            return;
        writer.StartObject("stroke");
        writer.WriteUnescaped("color", StrokeColor.ToString());
        writer.Write("width", StrokeWidth);
        writer.EndObject();
    }
}

/// <summary>A circle, centred on its position.</summary>
public class CircleNode : ShapeNode
{
    /// <summary>Creates a white circle with a radius in points.</summary>
    public CircleNode(double radius) => Radius = radius;

    /// <summary>Creates a coloured circle with a radius in points.</summary>
    public CircleNode(double radius, Color color)
        : this(radius) => Color = color;

    /// <summary>The distance from the centre to the edge, in points.</summary>
    public double Radius
    {
        get;
        set => SetSize(ref field, value, nameof(Radius));
    }

    internal override string Kind => "circle";

    internal override Collider GetCollider() => new CircleCollider(Radius);

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.Write("radius", Radius);
    }
}

/// <summary>A rectangle, centred on its position.</summary>
public class RectangleNode : ShapeNode
{
    /// <summary>Creates a white rectangle with a size in points.</summary>
    public RectangleNode(double width, double height) => (Width, Height) = (width, height);

    /// <summary>Creates a coloured rectangle with a size in points.</summary>
    public RectangleNode(double width, double height, Color color)
        : this(width, height) => Color = color;

    /// <summary>The width in points.</summary>
    public double Width
    {
        get;
        set => SetSize(ref field, value, nameof(Width));
    }

    /// <summary>The height in points.</summary>
    public double Height
    {
        get;
        set => SetSize(ref field, value, nameof(Height));
    }

    /// <summary>The radius of the drawn corners, in points. The body keeps square corners.</summary>
    public double CornerRadius
    {
        get;
        set => SetAppearance(ref field, Guard.RequireNonNegative(value, nameof(CornerRadius)));
    }

    internal override string Kind => "rectangle";

    internal override Collider GetCollider() => PolygonCollider.CreateBox(Width, Height);

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.Write("width", Width);
        writer.Write("height", Height);
        writer.Write("cornerRadius", CornerRadius);
    }
}

/// <summary>A closed shape through a list of points. Its body is the convex outline around them.</summary>
public class PolygonNode : ShapeNode
{
    private readonly Vector2[] points;

    /// <summary>Creates a white polygon from 3 to 1,000 points, relative to the node's position.</summary>
    public PolygonNode(params Vector2[] points)
    {
        Guard.RequireRange(points.Length, 3, SceneLimits.PolygonPointCount, "The number of points");
        foreach (var point in points)
            Guard.RequireFinite(point.Length(), "Each point");
        this.points = [.. points];
    }

    /// <summary>Creates a polygon with equal sides and a corner at the top.</summary>
    /// <param name="sideCount">The number of sides, from 3.</param>
    /// <param name="radius">The distance from the centre to each corner, in points.</param>
    public PolygonNode(int sideCount, double radius)
        : this(CreateRegularPoints(sideCount, radius)) { }

    internal override string Kind => "polygon";

    internal override Collider GetCollider() => new PolygonCollider(points);

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.WriteUnescaped("points", FrameWriter.EncodeBase64<Vector2>(points));
    }

    private static Vector2[] CreateRegularPoints(int sideCount, double radius)
    {
        Guard.RequireRange(sideCount, 3, SceneLimits.PolygonPointCount);
        var points = new Vector2[sideCount];
        for (var index = 0; index < sideCount; index++)
        {
            var (sine, cosine) = MathF.SinCos(MathF.Tau * index / sideCount);
            points[index] = new Vector2(-sine, cosine) * (float)Guard.RequirePositive(radius);
        }
        return points;
    }
}
