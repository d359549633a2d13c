using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.NativeUI;

/// <summary>One command of a <see cref="Menu"/>.</summary>
/// <param name="Text">The command's name.</param>
/// <param name="OnClick">Runs when the user chooses the command.</param>
/// <param name="IsDestructive">Whether the command shows in red because it deletes something.</param>
public sealed record MenuItem(string Text, Action OnClick, bool IsDestructive = false);

/// <summary>A button that opens the platform's own menu.</summary>
/// <param name="text">The text on the button.</param>
/// <param name="items">The menu's commands.</param>
public class Menu(string text, params MenuItem[] items) : View
{
    /// <summary>The text on the button.</summary>
    public string Text
    {
        get;
        set => Set(ref field, value);
    } = text;

    /// <summary>The menu's commands. Assign a new list to change them.</summary>
    public IReadOnlyList<MenuItem> Items
    {
        get;
        set => Set(ref field, [.. value]);
    } = [.. items];

    /// <inheritdoc/>
    protected override string RendererName => "menu";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("text", Text);
        writer.StartArray("items");
        foreach (var item in Items)
        {
            writer.StartObject(null);
            writer.Write("text", item.Text);
            writer.Write("isDestructive", item.IsDestructive);
            writer.EndObject();
        }
        writer.EndArray();
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "command")
            Items.ElementAtOrDefault((int)EventValue.ParseNumber(value))?.OnClick();
    }
}
