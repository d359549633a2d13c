using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.NativeUI;

/// <summary>The platform's own control for choosing a date.</summary>
/// <param name="text">The text beside the control.</param>
public class DatePicker(string text = "") : View
{
    /// <summary>Occurs when <see cref="Date"/> changes, with the new date.</summary>
    public event EventHandler<DateTime>? DateSelected;

    /// <summary>The text beside the control.</summary>
    public string Text
    {
        get;
        set => Set(ref field, value);
    } = text;

    /// <summary>The chosen day, at midnight. It starts as today.</summary>
    public DateTime Date
    {
        get;
        set
        {
            if (Set(ref field, value.Date))
                DateSelected?.Invoke(this, field);
        }
    } = DateTime.Today;

    /// <inheritdoc/>
    protected override string RendererName => "datePicker";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.Write("year", Date.Year);
        writer.Write("month", Date.Month);
        writer.Write("day", Date.Day);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "date" && EventValue.ParseNumbers(value) is [var year, var month, var day])
            Date = new DateTime((int)year, (int)month, (int)day);
    }
}
