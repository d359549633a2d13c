using System.Runtime.CompilerServices;
using Twosharp.Runtime.InlineValues;

namespace Twosharp.Runtime;

/// <summary>
/// Receives inline values from instrumented code. After a site's first few values, a call only counts and
/// overwrites the last value, and allocates nothing.
/// </summary>
public static class Recorder
{
    private const int MaximumSpanLength = 100;

    /// <summary>The current run's histories, by site index.</summary>
    internal static SiteHistory?[] Histories = null!;

    /// <summary>For a number inside a loop, instrumented code updates the history itself, which is faster than a call.</summary>
    [MethodImpl(MethodImplOptions.AggressiveInlining)]
    public static SiteHistory GetHistory(int siteIndex) => Histories[siteIndex] ?? AddHistory(siteIndex);

    // An inlined recorder would add its variables to the caller's frame, and so limit the depth of recursion.

    [MethodImpl(MethodImplOptions.NoInlining)]
    public static void RecordInteger(long value, int siteIndex)
    {
        var history = GetHistory(siteIndex);
        history.LastInteger = value;
        history.Count++;
        if (!history.HasFirstValues)
            history.KeepLastValue();
    }

    [MethodImpl(MethodImplOptions.NoInlining)]
    public static void RecordFloat(double value, int siteIndex)
    {
        var history = GetHistory(siteIndex);
        history.LastFloat = value;
        history.Count++;
        if (!history.HasFirstValues)
            history.KeepLastValue();
    }

    [MethodImpl(MethodImplOptions.NoInlining)]
    public static void RecordObject(object? value, int siteIndex)
    {
        var history = GetHistory(siteIndex);
        history.LastObject = value;
        history.Count++;
        if (!history.HasFirstValues)
            history.KeepLastValue();
    }

    /// <summary>Records a struct, or a value of a generic parameter's type.</summary>
    public static void RecordValue<T>(T value, int siteIndex)
    {
        var history = GetHistory(siteIndex);
        if (history.LastObject is not ValueCell<T> cell)
            history.LastObject = cell = new ValueCell<T>();
        cell.Value = value;
        history.Count++;
        if (!history.HasFirstValues)
            history.KeepLastValue();
    }

    public static void RecordSpan<T>(Span<T> value, int siteIndex) => RecordReadOnlySpan<T>(value, siteIndex);

    /// <summary>A span cannot be stored, so its first elements are copied.</summary>
    public static void RecordReadOnlySpan<T>(ReadOnlySpan<T> value, int siteIndex)
    {
        var cell =
            GetHistory(siteIndex).LastObject as SpanCell<T> ?? new SpanCell<T>(new T[MaximumSpanLength]);
        cell.Length = Math.Min(value.Length, MaximumSpanLength);
        value[..cell.Length].CopyTo(cell.Buffer);
        RecordObject(cell, siteIndex);
    }

    [MethodImpl(MethodImplOptions.NoInlining)]
    private static SiteHistory AddHistory(int siteIndex) =>
        Run.Current.InlineValues.AddHistory(Histories, siteIndex);
}
