using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Drawing;

/// <summary>A fill that blends evenly between colours, across each shape that it fills.</summary>
public sealed class Gradient
{
    private const int MaximumColorCount = 32;

    private readonly bool isRadial;
    private readonly double angle;
    private readonly Color[] colors;

    private Gradient(bool isRadial, double angle, Color[] colors)
    {
        if (colors.Length is < 2 or > MaximumColorCount)
            throw new ArgumentException(
                $"A gradient needs 2 to {MaximumColorCount} colours, not {colors.Length}."
            );
        this.isRadial = isRadial;
        this.angle = angle;
        this.colors = [.. colors];
    }

    /// <summary>Blends along a straight line.</summary>
    /// <param name="angle">The direction in degrees clockwise from the top: 90 runs left to right, and 180 top to bottom.</param>
    /// <param name="colors">The colours, in order.</param>
    public static Gradient Linear(double angle, params Color[] colors) => new(false, angle, colors);

    /// <summary>Blends from the centre of the shape to its edge.</summary>
    public static Gradient Radial(params Color[] colors) => new(true, 0, colors);

    internal void Write(PropertyWriter writer)
    {
        writer.StartObject("gradient");
        writer.Write("isRadial", isRadial);
        writer.Write("angle", angle);
        writer.StartArray("colors");
        foreach (var color in colors)
            writer.Write(null, color);
        writer.EndArray();
        writer.EndObject();
    }
}
