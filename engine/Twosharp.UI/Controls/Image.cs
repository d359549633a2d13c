using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>How an image fits a view of another shape.</summary>
public enum Aspect
{
    /// <summary>The whole image shows, with empty space beside it if needed.</summary>
    AspectFit,

    /// <summary>The image covers the view, and its edges are cut off if needed.</summary>
    AspectFill,

    /// <summary>The image is stretched to the view's shape.</summary>
    Fill,
}

/// <summary>Shows an image file of the project, or a bitmap. Without a height, it takes the spare room.</summary>
public class Image : View
{
    /// <summary>Shows a PNG or JPEG file of the project.</summary>
    public Image(string path)
        : this(ImageSource.FromFile(path)) { }

    /// <summary>Shows <paramref name="source"/>, and follows its changes.</summary>
    public Image(ImageSource source) => Source = source;

    /// <summary>The pixels to show.</summary>
    public ImageSource Source
    {
        get;
        set
        {
            ArgumentNullException.ThrowIfNull(value);
            if (IsAttached)
            {
                field.Changed -= OnSourceChanged;
                value.Changed += OnSourceChanged;
            }
            Set(ref field, value);
        }
    }

    /// <summary>How the image fits the view.</summary>
    public Aspect Aspect
    {
        get;
        set => Set(ref field, value);
    }

    /// <inheritdoc/>
    protected override string RendererName => "image";

    /// <inheritdoc/>
    protected override void OnAttached() => Source.Changed += OnSourceChanged;

    /// <inheritdoc/>
    protected override void OnDetached() => Source.Changed -= OnSourceChanged;

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.WriteUnescaped("uri", Source.ToDataUri());
        writer.Write("aspect", (int)Aspect);
    }

    private void OnSourceChanged(object? sender, EventArgs arguments) => Invalidate();
}
