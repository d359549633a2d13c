using Twosharp.UI.Rendering;

namespace Twosharp.UI;

public abstract partial class View
{
    private ViewTree? tree;
    private ViewCollection? childViews;
    private int id;
    private int lastEventSequence;

    /// <summary>The view that contains this one, or null.</summary>
    public View? Parent { get; internal set; }

    /// <summary>The name of the app's renderer for this view.</summary>
    protected abstract string RendererName { get; }

    /// <summary>Identifies this view in the current run.</summary>
    protected internal int Id => id != 0 ? id : id = ViewTree.Current.CreateViewId();

    /// <summary>Whether the view is part of what the program shows.</summary>
    protected internal bool IsAttached => tree is not null;

    /// <summary>Whether a page that shows only this view leaves out its padding.</summary>
    protected internal virtual bool IsEdgeToEdge => false;

    /// <summary>The views inside this one.</summary>
    protected internal ViewCollection ChildViews => childViews ??= new ViewCollection(this);

    internal bool IsDirty { get; set; }

    /// <summary>Returns a snapshot of this view and the views inside it, which Watch draws.</summary>
    public string CreatePreview()
    {
        List<View> views = [this];
        for (var index = 0; index < views.Count; index++)
        {
            views[index].PrepareToWrite();
            if (views[index].childViews is { } children)
                views.AddRange(children);
        }
        // A snapshot numbers its views itself, so that watching a view never changes the ids of a run.
        var ids = new Dictionary<View, int>(ReferenceEqualityComparer.Instance);
        foreach (var view in views)
            ids.Add(view, ids.Count + 1);
        return ViewTree.CreatePatch(this, views, view => ids[view]);
    }

    /// <summary>Writes all the properties that the view's renderer needs.</summary>
    protected virtual void WriteProperties(PropertyWriter writer) { }

    /// <summary>Handles an event that the view's renderer sent.</summary>
    protected virtual void OnEvent(string name, string value) { }

    /// <summary>Called when the view becomes part of what the program shows.</summary>
    protected virtual void OnAttached() { }

    /// <summary>Called when the view is no longer part of what the program shows.</summary>
    protected virtual void OnDetached() { }

    /// <summary>Called before a changed view is sent, to bring its child views up to date.</summary>
    protected internal virtual void PrepareToWrite() { }

    /// <summary>Sends the view to the app again when the program next sleeps, awaits or returns.</summary>
    protected internal void Invalidate() => tree?.MarkDirty(this);

    /// <summary>Assigns a property's field and invalidates the view. Returns whether the value changed.</summary>
    protected bool Set<T>(ref T storage, T value)
    {
        if (EqualityComparer<T>.Default.Equals(storage, value))
            return false;
        storage = value;
        Invalidate();
        return true;
    }

    internal void Attach(ViewTree viewTree)
    {
        tree = viewTree;
        viewTree.Register(Id, this);
        Invalidate();
        for (var index = 0; index < childViews?.Count; index++)
            childViews[index].Attach(viewTree);
        OnAttached();
    }

    internal void AttachChild(View child)
    {
        child.Parent = this;
        if (tree is not null)
            child.Attach(tree);
        Invalidate();
    }

    internal void DetachChild(View child)
    {
        child.Parent = null;
        child.Detach();
        Invalidate();
    }

    private void Detach()
    {
        if (tree is null)
            return;
        tree.Unregister(Id);
        tree = null;
        for (var index = 0; index < childViews?.Count; index++)
            childViews[index].Detach();
        OnDetached();
    }

    internal void ReceiveEvent(int sequence, string name, string value)
    {
        // The app shows the user's input until a patch acknowledges its sequence number. Other events carry 0.
        if (sequence != 0)
            Set(ref lastEventSequence, sequence);
        if (!TryRaiseGesture(name, value))
            OnEvent(name, value);
    }

    internal void WriteNode(PropertyWriter writer, Func<View, int> getId)
    {
        writer.StartObject(null);
        writer.Write("id", getId(this));
        writer.WriteUnescaped("type", RendererName);
        WriteNumber(writer, "sequence", lastEventSequence, 0);
        writer.StartObject("style");
        WriteStyle(writer);
        writer.EndObject();
        writer.StartObject("properties");
        WriteProperties(writer);
        writer.EndObject();
        writer.StartArray("childIds");
        for (var index = 0; index < childViews?.Count; index++)
            writer.Write(null, getId(childViews[index]));
        writer.EndArray();
        writer.EndObject();
    }
}
