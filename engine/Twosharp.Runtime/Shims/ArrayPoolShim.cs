using System.Buffers;

namespace Twosharp.Runtime.Shims;

/// <summary>Gives each run a pool of its own, because a pooled array keeps its contents.</summary>
public static class ArrayPoolShim<T>
{
    private const int MaximumArraysPerBucket = 32;

    public static ArrayPool<T> GetShared() => Run.Current.GetState<RunPool>().Pool;

    private sealed class RunPool
    {
        public ArrayPool<T> Pool { get; } = ArrayPool<T>.Create(Array.MaxLength, MaximumArraysPerBucket);
    }
}
