using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A box that is ticked or empty.</summary>
public class CheckBox : View
{
    /// <summary>Creates the control without text.</summary>
    public CheckBox() { }

    /// <summary>Creates the control with <paramref name="text"/> beside it.</summary>
    public CheckBox(string text) => Text = text;

    /// <summary>Occurs when <see cref="IsChecked"/> changes, with the new value.</summary>
    public event EventHandler<bool>? CheckedChanged;

    /// <summary>The text beside the control.</summary>
    public string Text
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <summary>Whether the box is ticked.</summary>
    public bool IsChecked
    {
        get;
        set
        {
            if (Set(ref field, value))
                CheckedChanged?.Invoke(this, value);
        }
    }

    /// <inheritdoc/>
    protected override string RendererName => "checkBox";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.Write("isOn", IsChecked);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "toggle")
            IsChecked = value == "true";
    }
}
