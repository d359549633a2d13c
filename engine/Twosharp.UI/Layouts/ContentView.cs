namespace Twosharp.UI;

/// <summary>A view that holds one other view. Derive from it to make a reusable view of your own.</summary>
public class ContentView : View
{
    /// <summary>Creates a view without content.</summary>
    public ContentView() { }

    /// <summary>Creates a view around <paramref name="content"/>.</summary>
    public ContentView(View content) => Content = content;

    /// <summary>The view inside, or null.</summary>
    public View? Content
    {
        get => ChildViews.Count > 0 ? ChildViews[0] : null;
        set
        {
            ChildViews.Clear();
            if (value is not null)
                ChildViews.Add(value);
        }
    }

    /// <inheritdoc/>
    protected override string RendererName => "content";
}
