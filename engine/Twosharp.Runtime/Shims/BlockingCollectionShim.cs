using System.Collections.Concurrent;
using System.Diagnostics.CodeAnalysis;

namespace Twosharp.Runtime.Shims;

public static class BlockingCollectionShim<T>
{
    public static void Add(BlockingCollection<T> collection, T item) => Add(collection, item, default);

    public static void Add(BlockingCollection<T> collection, T item, CancellationToken token)
    {
        bool CanAdd() => collection.Count != collection.BoundedCapacity || collection.IsAddingCompleted;
        if (Blocking.WaitUntil(CanAdd, Timeout.Infinite, token))
            collection.Add(item, token);
    }

    public static T Take(BlockingCollection<T> collection) => Take(collection, default);

    public static T Take(BlockingCollection<T> collection, CancellationToken token) =>
        TryTake(collection, out var item, Timeout.Infinite, token) || Suspension.IsSuspending()
            ? item!
            : collection.Take(token);

    public static bool TryTake(
        BlockingCollection<T> collection,
        [MaybeNullWhen(false)] out T item,
        TimeSpan timeout
    ) => TryTake(collection, out item, timeout.ToMilliseconds(), default);

    public static bool TryTake(
        BlockingCollection<T> collection,
        [MaybeNullWhen(false)] out T item,
        int timeoutMs
    ) => TryTake(collection, out item, timeoutMs, default);

    public static bool TryTake(
        BlockingCollection<T> collection,
        [MaybeNullWhen(false)] out T item,
        int timeoutMs,
        CancellationToken token
    )
    {
        Blocking.WaitUntil(() => collection.Count > 0 || collection.IsCompleted, timeoutMs, token);
        return collection.TryTake(out item);
    }

    public static IEnumerable<T> GetConsumingEnumerable(BlockingCollection<T> collection) =>
        GetConsumingEnumerable(collection, default);

    public static IEnumerable<T> GetConsumingEnumerable(
        BlockingCollection<T> collection,
        CancellationToken token
    )
    {
        while (TryTake(collection, out var item, Timeout.Infinite, token))
            yield return item;
    }
}
