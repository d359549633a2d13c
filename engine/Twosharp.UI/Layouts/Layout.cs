using System.Collections;
using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A view that arranges other views.</summary>
public abstract class Layout : View, IEnumerable<View>
{
    private protected Layout(IEnumerable<View> children) => Children.AddRange(children);

    /// <summary>The views inside. Changing the collection updates the screen.</summary>
    public ViewCollection Children => ChildViews;

    /// <summary>The gap between two neighbouring views, in points.</summary>
    public double Spacing
    {
        get;
        set => Set(ref field, value);
    } = 12;

    /// <summary>Adds <paramref name="view"/> at the end.</summary>
    public void Add(View view) => Children.Add(view);

    IEnumerator<View> IEnumerable<View>.GetEnumerator() => Children.GetEnumerator();

    IEnumerator IEnumerable.GetEnumerator() => Children.GetEnumerator();

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer) => writer.Write("spacing", Spacing);
}
