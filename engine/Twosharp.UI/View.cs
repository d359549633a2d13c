using Twosharp.Hosting;
using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>
/// Anything that can be shown on screen. Show one with <see cref="App.Show"/>. Setting a property
/// updates the screen.
/// </summary>
public abstract partial class View : IPreviewable
{
    private double transitionMilliseconds;

    /// <summary>The width in points. At 0, the default, the layout decides.</summary>
    public double Width
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The height in points. At 0, the default, the layout decides.</summary>
    public double Height
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>This view's share of the spare room in a stack: 0 takes none, and 2 takes twice as much as 1.</summary>
    public double Grow
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>How many columns this view covers in a <see cref="Grid"/>.</summary>
    public int ColumnSpan
    {
        get;
        set => Set(ref field, value);
    } = 1;

    /// <summary>The space around the view.</summary>
    public Thickness Margin
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The space between the view's edge and its content.</summary>
    public Thickness Padding
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The colour behind the view's content.</summary>
    public Color BackgroundColor
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The radius of the view's corners, in points.</summary>
    public double CornerRadius
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>From 0 (invisible) to 1 (solid).</summary>
    public double Opacity
    {
        get;
        set => Set(ref field, value);
    } = 1;

    /// <summary>The clockwise rotation in degrees.</summary>
    public double Rotation
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>The magnification: 1 is the normal size.</summary>
    public double Scale
    {
        get;
        set => Set(ref field, value);
    } = 1;

    /// <summary>How far the view is moved to the right of its position in the layout, in points.</summary>
    public double TranslationX
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>How far the view is moved below its position in the layout, in points.</summary>
    public double TranslationY
    {
        get;
        set => Set(ref field, value);
    }

    /// <summary>Whether the view is shown. A hidden view takes no room.</summary>
    public bool IsVisible
    {
        get;
        set => Set(ref field, value);
    } = true;

    /// <summary>Whether the view and the views inside it respond to touch.</summary>
    public bool IsEnabled
    {
        get;
        set => Set(ref field, value);
    } = true;

    /// <summary>What a screen reader says for this view.</summary>
    public string AccessibilityLabel
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <summary>Animates <see cref="Opacity"/>. The task completes when the animation ends.</summary>
    public Task FadeToAsync(double opacity, int milliseconds = 250) =>
        AnimateAsync(() => Opacity = opacity, milliseconds);

    /// <summary>Animates <see cref="Scale"/>. The task completes when the animation ends.</summary>
    public Task ScaleToAsync(double scale, int milliseconds = 250) =>
        AnimateAsync(() => Scale = scale, milliseconds);

    /// <summary>Animates <see cref="Rotation"/>. The task completes when the animation ends.</summary>
    public Task RotateToAsync(double degrees, int milliseconds = 250) =>
        AnimateAsync(() => Rotation = degrees, milliseconds);

    /// <summary>Animates <see cref="TranslationX"/> and <see cref="TranslationY"/>. The task completes when the animation ends.</summary>
    public Task TranslateToAsync(double x, double y, int milliseconds = 250) =>
        AnimateAsync(() => (TranslationX, TranslationY) = (x, y), milliseconds);

    private Task AnimateAsync(Action setTarget, int milliseconds)
    {
        ArgumentOutOfRangeException.ThrowIfNegative(milliseconds);
        setTarget();
        transitionMilliseconds = IsAttached && IsDirty ? milliseconds : 0;
        return Task.Delay(milliseconds);
    }

    /// <summary>Writes the properties that every view has, omitting those at their defaults.</summary>
    private void WriteStyle(PropertyWriter writer)
    {
        WriteNumber(writer, "width", Width, 0);
        WriteNumber(writer, "height", Height, 0);
        WriteNumber(writer, "grow", Grow, 0);
        WriteNumber(writer, "columnSpan", ColumnSpan, 1);
        WriteNumber(writer, "cornerRadius", CornerRadius, 0);
        WriteNumber(writer, "opacity", Opacity, 1);
        WriteNumber(writer, "rotation", Rotation, 0);
        WriteNumber(writer, "scale", Scale, 1);
        WriteNumber(writer, "translationX", TranslationX, 0);
        WriteNumber(writer, "translationY", TranslationY, 0);
        WriteNumber(writer, "transitionMs", transitionMilliseconds, 0);
        WriteThickness(writer, "margin", Margin);
        WriteThickness(writer, "padding", Padding);
        WriteFlag(writer, "isHidden", !IsVisible);
        WriteFlag(writer, "isDisabled", !IsEnabled);
        WriteFlag(writer, "handlesTap", tapped is not null);
        WriteFlag(writer, "handlesLongPress", longPressed is not null);
        WriteFlag(writer, "handlesDrag", dragged is not null);
        if (BackgroundColor.A != 0)
            writer.Write("backgroundColor", BackgroundColor);
        if (!string.IsNullOrEmpty(AccessibilityLabel))
            writer.Write("accessibilityLabel", AccessibilityLabel);
        transitionMilliseconds = 0;
    }

    private static void WriteNumber(PropertyWriter writer, string name, double value, double defaultValue)
    {
        if (value != defaultValue)
            writer.Write(name, value);
    }

    private static void WriteFlag(PropertyWriter writer, string name, bool value)
    {
        if (value)
            writer.Write(name, true);
    }

    private static void WriteThickness(PropertyWriter writer, string name, Thickness value)
    {
        if (value is { Left: 0, Top: 0, Right: 0, Bottom: 0 })
            return;
        writer.StartArray(name);
        writer.Write(null, value.Left);
        writer.Write(null, value.Top);
        writer.Write(null, value.Right);
        writer.Write(null, value.Bottom);
        writer.EndArray();
    }
}
