using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A screen with a title. It scrolls when its content does not fit.</summary>
public class Page : ContentView
{
    /// <summary>Creates a page. Show it with <see cref="App.Show"/> or <see cref="App.Push"/>.</summary>
    public Page(string title, View content)
    {
        ArgumentNullException.ThrowIfNull(content);
        Title = title;
        Content = content;
        Padding = content.IsEdgeToEdge ? 0 : 16;
    }

    /// <summary>The heading above the content. An empty title shows no heading.</summary>
    public string Title
    {
        get;
        set => Set(ref field, value);
    }

    /// <inheritdoc/>
    protected override string RendererName => "page";

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer) => writer.Write("title", Title);
}
