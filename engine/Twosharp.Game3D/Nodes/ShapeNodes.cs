using System.Numerics;
using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game3D;

/// <summary>A visible 3D shape. Its size is fixed; use the node's scale to grow or shrink it.</summary>
public abstract class ShapeNode : Node
{
    private protected ShapeNode(string kind, Vector3 size) => (Kind, Size) = (kind, size);

    /// <summary>How the surface reacts to light.</summary>
    public Material Material
    {
        get;
        set => SetAppearance(ref field, value ?? throw new ArgumentNullException(nameof(Material)));
    } = Material.Matte;

    /// <summary>The unscaled width, height and depth of the box around the shape, in metres.</summary>
    public Vector3 Size { get; }

    internal override string Kind { get; }

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        writer.Write("size", Size);
        if (Material != Material.Matte)
            Material.Write(writer, frame);
    }

    private protected static Vector3 CreateRoundSize(double radius, double height) =>
        Vectors.Create(2 * Guard.RequirePositive(radius), Guard.RequirePositive(height), 2 * radius);
}

/// <summary>A box, centred on its position.</summary>
/// <param name="width">The size along X, in metres.</param>
/// <param name="height">The size along Y, in metres.</param>
/// <param name="depth">The size along Z, in metres.</param>
public class BoxNode(double width = 1, double height = 1, double depth = 1)
    : ShapeNode(
        "box",
        Vectors.Create(
            Guard.RequirePositive(width),
            Guard.RequirePositive(height),
            Guard.RequirePositive(depth)
        )
    );

/// <summary>A ball, centred on its position.</summary>
/// <param name="radius">The distance from the centre to the surface, in metres.</param>
public class SphereNode(double radius = 0.5) : ShapeNode("sphere", CreateRoundSize(radius, 2 * radius));

/// <summary>An upright cylinder, centred on its position.</summary>
/// <param name="radius">The radius in metres.</param>
/// <param name="height">The height in metres.</param>
public class CylinderNode(double radius = 0.5, double height = 1)
    : ShapeNode("cylinder", CreateRoundSize(radius, height));

/// <summary>A cone that points up. Its position is its centre of mass, a quarter of the way up.</summary>
/// <param name="radius">The radius of the base, in metres.</param>
/// <param name="height">The height in metres.</param>
public class ConeNode(double radius = 0.5, double height = 1)
    : ShapeNode("cone", CreateRoundSize(radius, height));

/// <summary>A ring that lies flat, centred on its position. Its body is a solid disc.</summary>
/// <param name="radius">The distance from the centre to the middle of the tube, in metres.</param>
/// <param name="tubeRadius">The radius of the tube, in metres.</param>
public class TorusNode(double radius = 0.5, double tubeRadius = 0.15)
    : ShapeNode(
        "torus",
        CreateRoundSize(Guard.RequirePositive(radius) + Guard.RequirePositive(tubeRadius), 2 * tubeRadius)
    );
