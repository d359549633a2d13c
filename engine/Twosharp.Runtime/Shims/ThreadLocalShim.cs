using System.Runtime.CompilerServices;
using Twosharp.Runtime.Scheduling;

namespace Twosharp.Runtime.Shims;

/// <summary>The main thread keeps its value in the <see cref="ThreadLocal{T}"/>, and the other threads keep theirs here.</summary>
public static class ThreadLocalShim<T>
{
    private static readonly ConditionalWeakTable<ThreadLocal<T>, Dictionary<Thread, T>> ValuesByInstance = [];

    private static bool IsMainThread => ThreadIdentities.CurrentThread == ThreadIdentities.MainThread;

    public static T GetValue(ThreadLocal<T> local)
    {
        if (IsMainThread)
            return local.Value!;
        var values = GetOtherValues(local);
        if (!values.TryGetValue(ThreadIdentities.CurrentThread, out var value))
            SetValue(local, value = GetFactory(local) is { } factory ? factory() : default!);
        return value;
    }

    public static void SetValue(ThreadLocal<T> local, T value)
    {
        if (IsMainThread)
            local.Value = value;
        else
            GetOtherValues(local)[ThreadIdentities.CurrentThread] = value;
    }

    public static bool GetIsValueCreated(ThreadLocal<T> local) =>
        IsMainThread
            ? local.IsValueCreated
            : GetOtherValues(local).ContainsKey(ThreadIdentities.CurrentThread);

    /// <summary>A desktop lists the newest value first.</summary>
    public static IList<T> GetValues(ThreadLocal<T> local) =>
        [.. GetOtherValues(local).Values.Reverse(), .. local.Values];

    private static Dictionary<Thread, T> GetOtherValues(ThreadLocal<T> local)
    {
        // Throws when the instance has been disposed.
        _ = local.IsValueCreated;
        return ValuesByInstance.GetOrCreateValue(local);
    }

    [UnsafeAccessor(UnsafeAccessorKind.Field, Name = "_valueFactory")]
    private static extern ref Func<T>? GetFactory(ThreadLocal<T> local);
}
