using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A field that opens a list, from which the user chooses one item.</summary>
public class Picker : View
{
    /// <summary>Creates a picker of <paramref name="items"/>, with the first one chosen.</summary>
    public Picker(params string[] items) => Items = items;

    /// <summary>Occurs when <see cref="SelectedIndex"/> changes, with the new index.</summary>
    public event EventHandler<int>? SelectedIndexChanged;

    /// <summary>The choices. Assign a new list to change them.</summary>
    public IReadOnlyList<string> Items
    {
        get;
        set
        {
            ArgumentNullException.ThrowIfNull(value);
            Set(ref field, [.. value]);
            SelectedIndex = Math.Max(SelectedIndex, 0);
        }
    }

    /// <summary>The position of the chosen item, from 0. It is -1 when nothing is chosen.</summary>
    public int SelectedIndex
    {
        get;
        set
        {
            if (Set(ref field, Math.Clamp(value, -1, Items.Count - 1)))
                SelectedIndexChanged?.Invoke(this, field);
        }
    }

    /// <summary>The chosen item, or empty text when nothing is chosen.</summary>
    public string SelectedItem => SelectedIndex < 0 ? "" : Items[SelectedIndex];

    /// <inheritdoc/>
    protected override string RendererName => "picker";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("items", Items);
        writer.Write("selectedIndex", SelectedIndex);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "select")
            SelectedIndex = (int)EventValue.ParseNumber(value);
    }
}
