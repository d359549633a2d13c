using System.Collections;

namespace Twosharp.Watch.Tree;

/// <summary>Reads the standard collections, whose enumeration runs none of the user's code.</summary>
internal static class Collections
{
    public const int PageSize = 100;

    private const int KeyTextLength = 40;

    /// <summary>Returns the standard collection that <paramref name="value"/> is or wraps, or null.</summary>
    public static object? Find(object? value)
    {
        if (value is null or Array)
            return value;
        var shape = TypeShape.Get(value.GetType());
        return shape.Kind switch
        {
            ShapeKind.Collection or ShapeKind.Dictionary => value,
            ShapeKind.Wrapper => Find(shape.Fields[0].GetValue(value)),
            _ => null,
        };
    }

    public static int GetCount(object collection)
    {
        if (collection is ICollection counted)
            return counted.Count;
        var type = collection.GetType();
        return (type.GetProperty("Count") ?? type.GetProperty("Length"))?.GetValue(collection) as int?
            ?? ((IEnumerable)collection).Cast<object>().Count();
    }

    public static IEnumerable<object?> GetItems(object collection, int start, int count) =>
        collection is IList list and not Array { Rank: > 1 }
            ? Enumerable.Range(start, Math.Clamp(list.Count - start, 0, count)).Select(index => list[index])
            : ((IEnumerable)collection).Cast<object?>().Skip(start).Take(count);

    /// <summary>Lists at most <see cref="PageSize"/> rows: the items themselves, or ranges of them.</summary>
    public static IEnumerable<Node> ListRange(object collection, int start, int count)
    {
        if (count <= PageSize)
            return GetItems(collection, start, count)
                .Select((item, index) => CreateItemNode(collection, item, start + index));
        long rangeSize = PageSize;
        while (rangeSize * PageSize < count)
            rangeSize *= PageSize;
        return Enumerable
            .Range(0, (int)((count + rangeSize - 1) / rangeSize))
            .Select(index =>
                (
                    Start: (int)(start + index * rangeSize),
                    Count: (int)Math.Min(rangeSize, count - index * rangeSize)
                )
            )
            .Select(range => new RangeNode(
                $"[{range.Start} … {range.Start + range.Count - 1}]",
                collection,
                range.Start,
                range.Count
            ));
    }

    private static ValueNode CreateItemNode(object collection, object? item, int index)
    {
        if (collection is Array { Rank: > 1 } array)
            return new ValueNode($"[{FormatIndices(array, index)}]", item);
        if (item is null || TypeShape.Get(collection.GetType()).Kind != ShapeKind.Dictionary)
        {
            var type = collection.GetType();
            return new ValueNode(
                $"[{index}]",
                item,
                type.GetElementType() ?? type.GenericTypeArguments.LastOrDefault()
            );
        }
        var fields = TypeShape.Get(item.GetType()).Fields;
        var keyText = ValueFormatter.Format(fields[0].GetValue(item), Run.Current.Language, KeyTextLength);
        return new ValueNode($"[{keyText}]", fields[1].GetValue(item), fields[1].FieldType);
    }

    private static string FormatIndices(Array array, int flatIndex)
    {
        var indices = new int[array.Rank];
        for (var dimension = array.Rank - 1; dimension >= 0; dimension--)
            (flatIndex, indices[dimension]) = Math.DivRem(flatIndex, array.GetLength(dimension));
        return string.Join(", ", indices);
    }
}
