using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game3D;

/// <summary>How a surface reacts to light. Its colour is the node's, so one material can serve many nodes.</summary>
public sealed class Material
{
    /// <summary>Creates a material.</summary>
    /// <param name="texture">A picture on the surface, multiplied by the node's colour.</param>
    /// <param name="repeat">How many times the texture repeats in each direction.</param>
    /// <param name="roughness">From 0 (polished) to 1 (matte).</param>
    /// <param name="glow">From 0 (needs light) to 1 (shines by itself, and casts no shadow).</param>
    /// <param name="isFaceted">Whether each triangle is shaded flat.</param>
    /// <param name="isWireframe">Whether only the edges of triangles are drawn.</param>
    public Material(
        Texture? texture = null,
        double repeat = 1,
        double roughness = 0.7,
        double glow = 0,
        bool isFaceted = false,
        bool isWireframe = false
    )
    {
        Texture = texture;
        Repeat = Guard.RequirePositive(repeat);
        Roughness = Guard.RequireRange(roughness, 0, 1);
        Glow = Guard.RequireRange(glow, 0, 1);
        IsFaceted = isFaceted;
        IsWireframe = isWireframe;
    }

    /// <summary>A plain surface without highlights. Shapes start with it.</summary>
    public static Material Matte { get; } = new();

    /// <summary>A polished surface with highlights.</summary>
    public static Material Glossy { get; } = new(roughness: 0.25);

    /// <summary>A surface that shines by itself, like a sun or a lamp. It does not light others.</summary>
    public static Material Glowing { get; } = new(glow: 1);

    /// <summary>A surface of flat triangles, for a low-polygon look.</summary>
    public static Material Faceted { get; } = new(roughness: 0.9, isFaceted: true);

    /// <summary>The picture on the surface, or null.</summary>
    public Texture? Texture { get; }

    /// <summary>How many times the texture repeats in each direction.</summary>
    public double Repeat { get; }

    /// <summary>From 0 (polished) to 1 (matte).</summary>
    public double Roughness { get; }

    /// <summary>From 0 (needs light) to 1 (shines by itself).</summary>
    public double Glow { get; }

    /// <summary>Whether each triangle is shaded flat.</summary>
    public bool IsFaceted { get; }

    /// <summary>Whether only the edges of triangles are drawn.</summary>
    public bool IsWireframe { get; }

    internal void Write(PropertyWriter writer, FrameWriter frame)
    {
        writer.StartObject("material");
        if (Texture is not null)
            writer.Write("textureId", frame.GetTextureId(Texture));
        writer.Write("repeat", Repeat);
        writer.Write("roughness", Roughness);
        writer.Write("glow", Glow);
        writer.Write("isFaceted", IsFaceted);
        writer.Write("isWireframe", IsWireframe);
        writer.EndObject();
    }
}
