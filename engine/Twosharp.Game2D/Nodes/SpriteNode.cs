using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game2D;

/// <summary>A picture, centred on its position. Its colour recolours a built-in texture.</summary>
public class SpriteNode : Node
{
    /// <summary>Creates a square sprite, <paramref name="size"/> points across.</summary>
    public SpriteNode(Texture texture, double size = 48)
        : this(texture, size, size) { }

    /// <summary>Creates a sprite, stretching <paramref name="texture"/> to the given size in points.</summary>
    public SpriteNode(Texture texture, double width, double height)
    {
        Texture = texture;
        Width = width;
        Height = height;
        color = texture.DefaultColor;
    }

    /// <summary>The picture. Change it to animate the sprite.</summary>
    public Texture Texture
    {
        get;
        set => SetAppearance(ref field, value ?? throw new ArgumentNullException(nameof(Texture)));
    }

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

    internal override string Kind => "sprite";

    internal override Collider GetCollider() =>
        Texture.IsRound
            ? new CircleCollider(Math.Min(Width, Height) / 2)
            : PolygonCollider.CreateBox(Width, Height);

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.Write("textureId", frame.GetTextureId(Texture));
        writer.Write("width", Width);
        writer.Write("height", Height);
    }
}
