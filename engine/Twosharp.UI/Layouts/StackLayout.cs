using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>Arranges views in one column or one row. <see cref="View.Grow"/> shares out the spare room.</summary>
public abstract class StackLayout : Layout
{
    private protected StackLayout(View[] children)
        : base(children) { }

    /// <summary>Where the views sit between the left and right edges.</summary>
    public Alignment HorizontalAlignment
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>Where the views sit between the top and bottom edges.</summary>
    public Alignment VerticalAlignment
    {
        get;
        set => Set(ref field, value);
    }

    /// <inheritdoc/>
    protected override string RendererName => "stack";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        base.WriteProperties(writer);
        writer.Write("isHorizontal", this is HorizontalStackLayout);
        writer.Write("horizontalAlignment", (int)HorizontalAlignment);
        writer.Write("verticalAlignment", (int)VerticalAlignment);
    }
}

/// <summary>Arranges views from top to bottom, each as wide as the stack.</summary>
/// <example><code>new VerticalStackLayout(title, button) { Spacing = 20 }</code></example>
public class VerticalStackLayout : StackLayout
{
    /// <summary>Creates a column of <paramref name="children"/>.</summary>
    public VerticalStackLayout(params View[] children)
        : base(children) => HorizontalAlignment = Alignment.Fill;
}

/// <summary>Arranges views from left to right, centred vertically.</summary>
public class HorizontalStackLayout : StackLayout
{
    /// <summary>Creates a row of <paramref name="children"/>.</summary>
    public HorizontalStackLayout(params View[] children)
        : base(children) => VerticalAlignment = Alignment.Center;
}
