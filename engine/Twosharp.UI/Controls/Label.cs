using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>Shows text.</summary>
public class Label : View
{
    /// <summary>Creates an empty label.</summary>
    public Label() { }

    /// <summary>Creates a label that shows <paramref name="text"/>.</summary>
    public Label(string text) => Text = text;

    /// <summary>The text to show.</summary>
    public string Text
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <summary>The size of the text in points.</summary>
    public double FontSize
    {
        get;
        set => Set(ref field, value);
    } = 17;

    /// <summary>The colour of the text.</summary>
    public Color TextColor
    {
        get;
        set => Set(ref field, value);
    } = Colors.Text;

    /// <summary>Whether the text is bold.</summary>
    public bool IsBold
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>Whether the text is italic.</summary>
    public bool IsItalic
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>Whether a line is drawn through the text.</summary>
    public bool IsStrikethrough
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>Whether every character has the same width, as in code.</summary>
    public bool IsMonospaced
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>Where each line sits between the label's left and right edges.</summary>
    public Alignment TextAlignment
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The number of lines after which the text is cut off. At 0, the default, there is no limit.</summary>
    public int MaxLines
    {
        get;
        set => Set(ref field, value);
    }

    /// <inheritdoc/>
    protected override string RendererName => "label";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.Write("fontSize", FontSize);
        writer.Write("textColor", TextColor);
        writer.Write("isBold", IsBold);
        writer.Write("isItalic", IsItalic);
        writer.Write("isStrikethrough", IsStrikethrough);
        writer.Write("isMonospaced", IsMonospaced);
        writer.Write("textAlignment", (int)TextAlignment);
        writer.Write("maxLines", MaxLines);
    }
}
