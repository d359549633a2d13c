using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>How much a button stands out.</summary>
public enum ButtonStyle
{
    /// <summary>Filled with the accent colour, for the main action.</summary>
    Primary,

    /// <summary>Filled with grey.</summary>
    Secondary,

    /// <summary>Text only.</summary>
    Plain,
}

/// <summary>A button that runs code when it is tapped.</summary>
/// <example><code>new Button("Add", () => count++)</code></example>
public class Button : View
{
    /// <summary>Creates a button without text.</summary>
    public Button() { }

    /// <summary>Creates a button that shows <paramref name="text"/>.</summary>
    public Button(string text) => Text = text;

    /// <summary>Creates a button that shows <paramref name="text"/> and calls <paramref name="onClick"/> when tapped.</summary>
    public Button(string text, Action onClick)
        : this(text) => Clicked += (_, _) => onClick();

    /// <summary>Occurs when the button is tapped.</summary>
    public event EventHandler? Clicked;

    /// <summary>The text on the button.</summary>
    public string Text
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <summary>The name of an Ionicons icon to show before the text, such as <c>"add"</c> or <c>"trash-outline"</c>.</summary>
    public string Icon
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <summary>How much the button stands out.</summary>
    public ButtonStyle Style
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The size of the text in points.</summary>
    public double FontSize
    {
        get;
        set => Set(ref field, value);
    } = 17;

    /// <summary>The colour of the text. While it is transparent, the default, a colour that suits the background is used.</summary>
    public Color TextColor
    {
        get;
        set => Set(ref field, value);
    }

    /// <inheritdoc/>
    protected override string RendererName => "button";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.Write("icon", Icon);
        writer.Write("variant", (int)Style);
        writer.Write("fontSize", FontSize);
        if (TextColor.A != 0)
            writer.Write("textColor", TextColor);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "click")
            Clicked?.Invoke(this, EventArgs.Empty);
    }
}
