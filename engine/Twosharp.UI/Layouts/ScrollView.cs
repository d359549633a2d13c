using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>
/// Scrolls content that is larger than the view. A page already scrolls, so use this for one part of a page.
/// Without a height, a vertical one takes the spare room.
/// </summary>
/// <param name="content">The view to scroll.</param>
public class ScrollView(View content) : ContentView(content)
{
    /// <summary>Whether the content scrolls sideways instead of up and down.</summary>
    public bool IsHorizontal
    {
        get;
        set => Set(ref field, value);
    }

    /// <inheritdoc/>
    protected override string RendererName => "scroll";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer) =>
        writer.Write("isHorizontal", IsHorizontal);
}
