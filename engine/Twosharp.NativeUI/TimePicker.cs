using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.NativeUI;

/// <summary>The platform's own control for choosing a time of day.</summary>
/// <param name="text">The text beside the control.</param>
public class TimePicker(string text = "") : View
{
    /// <summary>Occurs when <see cref="Time"/> changes, with the new time.</summary>
    public event EventHandler<TimeSpan>? TimeSelected;

    /// <summary>The text beside the control.</summary>
    public string Text
    {
        get;
        set => Set(ref field, value);
    } = text;

    /// <summary>The chosen time since midnight, under 24 hours. It starts as noon.</summary>
    public TimeSpan Time
    {
        get;
        set
        {
            ArgumentOutOfRangeException.ThrowIfLessThan(value, TimeSpan.Zero, nameof(Time));
            ArgumentOutOfRangeException.ThrowIfGreaterThanOrEqual(value, TimeSpan.FromDays(1), nameof(Time));
            if (Set(ref field, value))
                TimeSelected?.Invoke(this, value);
        }
    } = TimeSpan.FromHours(12);

    /// <inheritdoc/>
    protected override string RendererName => "timePicker";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.Write("hour", Time.Hours);
        writer.Write("minute", Time.Minutes);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "time" && EventValue.ParseNumbers(value) is [var hour, var minute])
            Time = new TimeSpan((int)hour, (int)minute, 0);
    }
}
