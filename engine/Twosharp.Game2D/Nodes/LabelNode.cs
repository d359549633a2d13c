using Twosharp.Scenes;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Game2D;

/// <summary>Text in a scene, such as a score. Screen readers read it too.</summary>
public class LabelNode : Node
{
    /// <summary>Creates white text with a font size in points.</summary>
    public LabelNode(string text = "", double fontSize = 24) => (Text, FontSize) = (text, fontSize);

    /// <summary>The text. It can have several lines; the first 1,000 characters are drawn.</summary>
    public string Text
    {
        get;
        set => SetAppearance(ref field, value ?? "");
    }

    /// <summary>The font size in points, up to 1,000.</summary>
    public double FontSize
    {
        get;
        set => SetAppearance(ref field, Guard.RequireRange(value, 0, 1000, nameof(FontSize)));
    }

    /// <summary>Which part of the text is at the node's position: its start, its centre (the default) or its end.</summary>
    public Alignment Alignment
    {
        get;
        set => SetAppearance(ref field, value);
    } = Alignment.Center;

    internal override string Kind => "label";

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.Write("text", Text.Length > SceneLimits.TextLength ? Text[..SceneLimits.TextLength] : Text);
        writer.Write("fontSize", FontSize);
        writer.WriteUnescaped(
            "alignment",
            Alignment switch
            {
                Alignment.Start => "left",
                Alignment.End => "right",
                _ => "center",
            }
        );
    }
}
