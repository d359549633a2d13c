using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A switch that is on or off.</summary>
public class Switch : View
{
    /// <summary>Creates the control without text.</summary>
    public Switch() { }

    /// <summary>Creates the control with <paramref name="text"/> beside it.</summary>
    public Switch(string text) => Text = text;

    /// <summary>Occurs when <see cref="IsToggled"/> changes, with the new value.</summary>
    public event EventHandler<bool>? Toggled;

    /// <summary>The text beside the control.</summary>
    public string Text
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <summary>Whether the switch is on.</summary>
    public bool IsToggled
    {
        get;
        set
        {
            if (Set(ref field, value))
                Toggled?.Invoke(this, value);
        }
    }

    /// <inheritdoc/>
    protected override string RendererName => "switch";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.Write("isOn", IsToggled);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "toggle")
            IsToggled = value == "true";
    }
}
