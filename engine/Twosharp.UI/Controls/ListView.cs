using System.Collections.Specialized;
using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>
/// A scrolling list that creates views only for the rows on screen, so it can hold 100,000 items.
/// Without a height, it takes the spare room.
/// </summary>
/// <typeparam name="T">The type of the items.</typeparam>
/// <example><code>new ListView&lt;string&gt;(names, name => new Label(name))</code></example>
public class ListView<T> : View
{
    private const int MaximumItemCount = 100_000;
    private const int InitialRowCount = 24;

    private readonly Func<T, View> createRow;

    /// <summary>A copy of the items, or null when they must be read again.</summary>
    private T[]? items;
    private EventHandler<T>? itemTapped;
    private int firstRowIndex;
    private int requestedFirstIndex;
    private int requestedRowCount = InitialRowCount;

    /// <summary>Creates a list that shows each item as text.</summary>
    public ListView(IEnumerable<T> itemsSource)
        : this(itemsSource, item => new Label(item?.ToString() ?? "") { MaxLines = 1 }) { }

    /// <summary>Creates a list that calls <paramref name="createRow"/> for each item that scrolls into view.</summary>
    public ListView(IEnumerable<T> itemsSource, Func<T, View> createRow)
    {
        ArgumentNullException.ThrowIfNull(createRow);
        this.createRow = createRow;
        ItemsSource = itemsSource;
    }

    /// <summary>Occurs when a row is tapped, with its item.</summary>
    public event EventHandler<T>? ItemTapped
    {
        add => Set(ref itemTapped, itemTapped + value);
        remove => Set(ref itemTapped, itemTapped - value);
    }

    /// <summary>
    /// The items. The list follows an <c>ObservableCollection</c> by itself; after changing any other
    /// collection, call <see cref="Refresh"/>.
    /// </summary>
    public IEnumerable<T> ItemsSource
    {
        get;
        set
        {
            ArgumentNullException.ThrowIfNull(value);
            if (field is INotifyCollectionChanged previous)
                previous.CollectionChanged -= OnCollectionChanged;
            if (value is INotifyCollectionChanged next)
                next.CollectionChanged += OnCollectionChanged;
            field = value;
            Refresh();
        }
    }

    /// <summary>The height of every row, in points.</summary>
    public double RowHeight
    {
        get;
        set => Set(ref field, value);
    } = 52;

    /// <summary>The text to show when there are no items.</summary>
    public string EmptyText
    {
        get;
        set => Set(ref field, value);
    } = "";

    /// <inheritdoc/>
    protected override string RendererName => "list";

    /// <summary>Reads the items again and recreates the rows on screen.</summary>
    public void Refresh()
    {
        items = null;
        Invalidate();
    }

    /// <inheritdoc/>
    protected internal override void PrepareToWrite()
    {
        var rows = ChildViews;
        if (items is null)
            rows.Clear();
        var currentItems = items ??= ReadItems();
        var first = Math.Clamp(requestedFirstIndex, 0, Math.Max(0, currentItems.Length - requestedRowCount));
        var end = Math.Min(currentItems.Length, first + requestedRowCount);

        for (; rows.Count > 0 && firstRowIndex < first; firstRowIndex++)
            rows.RemoveAt(0);
        while (rows.Count > 0 && firstRowIndex + rows.Count > end)
            rows.RemoveAt(rows.Count - 1);
        if (rows.Count == 0)
            firstRowIndex = first;
        while (firstRowIndex > first)
            rows.Insert(0, createRow(currentItems[--firstRowIndex]));
        for (var index = firstRowIndex + rows.Count; index < end; index++)
            rows.Add(createRow(currentItems[index]));
    }

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("itemCount", items?.Length ?? 0);
        writer.Write("firstIndex", firstRowIndex);
        writer.Write("rowHeight", RowHeight);
        writer.Write("emptyText", EmptyText);
        writer.Write("handlesItemTap", itemTapped is not null);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name == "range")
        {
            var range = EventValue.ParseNumbers(value);
            Set(ref requestedFirstIndex, (int)range[0]);
            Set(ref requestedRowCount, (int)range[1]);
        }
        else if (
            name == "itemTap"
            && (int)EventValue.ParseNumber(value) is var index
            && index < items?.Length
        )
        {
            itemTapped?.Invoke(this, items[index]);
        }
    }

    private T[] ReadItems()
    {
        var result = ItemsSource.Take(MaximumItemCount + 1).ToArray();
        return result.Length <= MaximumItemCount
            ? result
            : throw new InvalidOperationException($"A ListView holds at most {MaximumItemCount} items.");
    }

    private void OnCollectionChanged(object? sender, NotifyCollectionChangedEventArgs arguments) => Refresh();
}
