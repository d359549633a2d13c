namespace Twosharp.UI;

/// <summary>The root view. Its children are the stack of pages and the open dialogs.</summary>
internal sealed class Window : View
{
    protected override string RendererName => "window";

    public void ReplacePages(Page page)
    {
        foreach (var previousPage in GetPages())
            ChildViews.Remove(previousPage);
        ChildViews.Add(page);
    }

    public void PopPage()
    {
        if (GetPages() is [_, .., var topPage])
            ChildViews.Remove(topPage);
    }

    protected override void OnEvent(string name, string value)
    {
        if (name == "back")
            PopPage();
    }

    private List<Page> GetPages() => [.. ChildViews.OfType<Page>()];
}
