using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A bar that shows how much of something is done.</summary>
public class ProgressBar : View
{
    /// <summary>From 0 (empty) to 1 (full).</summary>
    public double Progress
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The colour of the filled part.</summary>
    public Color ProgressColor
    {
        get;
        set => Set(ref field, value);
    } = Colors.Accent;

    /// <inheritdoc/>
    protected override string RendererName => "progressBar";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("progress", Progress);
        writer.Write("color", ProgressColor);
    }
}
