using System.Collections.ObjectModel;

namespace Twosharp.UI;

/// <summary>The views inside another view. Adding a view that is somewhere else moves it here.</summary>
public sealed class ViewCollection : Collection<View>
{
    private readonly View owner;

    internal ViewCollection(View owner) => this.owner = owner;

    /// <summary>Adds several views at the end.</summary>
    public void AddRange(IEnumerable<View> views)
    {
        ArgumentNullException.ThrowIfNull(views);
        // The copy allows views to be another collection, which shrinks as its views move here.
        foreach (var view in views.ToArray())
            Add(view);
    }

    /// <summary>Inserts a view, after removing it from its previous parent.</summary>
    protected override void InsertItem(int index, View view)
    {
        ArgumentNullException.ThrowIfNull(view);
        for (var ancestor = owner; ancestor is not null; ancestor = ancestor.Parent)
        {
            if (ancestor == view)
                throw new InvalidOperationException($"A {view.GetType().Name} cannot be inside itself.");
        }
        view.Parent?.ChildViews.Remove(view);
        base.InsertItem(Math.Min(index, Count), view);
        owner.AttachChild(view);
    }

    /// <summary>Replaces a view.</summary>
    protected override void SetItem(int index, View view)
    {
        RemoveItem(index);
        InsertItem(index, view);
    }

    /// <summary>Removes a view.</summary>
    protected override void RemoveItem(int index)
    {
        var view = this[index];
        base.RemoveItem(index);
        owner.DetachChild(view);
    }

    /// <summary>Removes every view.</summary>
    protected override void ClearItems()
    {
        while (Count > 0)
            RemoveItem(Count - 1);
    }
}
