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
    internal static SiteHistory[] Histories = null!;

    // Inlining makes a recorder several times faster, but adds its variables to the caller's frame, which
    // limits the depth of recursion. So only the numbers inside a loop use the inlined forms.

    [MethodImpl(MethodImplOptions.AggressiveInlining)]
    public static void RecordIntegerInLoop(long value, int siteIndex)
    {
        var history = Histories[siteIndex];
        history.LastInteger = value;
        if (++history.Count <= SiteHistory.FirstValueCount)
            history.KeepLastValue();
    }

    [MethodImpl(MethodImplOptions.AggressiveInlining)]
    public static void RecordFloatInLoop(double value, int siteIndex)
    {
        var history = Histories[siteIndex];
        history.LastFloat = value;
        if (++history.Count <= SiteHistory.FirstValueCount)
            history.KeepLastValue();
    }

    [MethodImpl(MethodImplOptions.NoInlining)]
    public static void RecordInteger(long value, int siteIndex) => RecordIntegerInLoop(value, siteIndex);

    [MethodImpl(MethodImplOptions.NoInlining)]
    public static void RecordFloat(double value, int siteIndex) => RecordFloatInLoop(value, siteIndex);

    [MethodImpl(MethodImplOptions.NoInlining)]
    public static void RecordObject(object? value, int siteIndex)
    {
        var history = Histories[siteIndex];
        history.LastObject = value;
        if (++history.Count <= SiteHistory.FirstValueCount)
            history.KeepLastValue();
    }

    /// <summary>Records a struct, or a value of a generic parameter's type.</summary>
    public static void RecordValue<T>(T value, int siteIndex)
    {
        var history = Histories[siteIndex];
        if (history.LastObject is not ValueCell<T> cell)
            history.LastObject = cell = new ValueCell<T>();
        cell.Value = value;
        if (++history.Count <= SiteHistory.FirstValueCount)
            history.KeepLastValue();
    }

    public static void RecordSpan<T>(Span<T> value, int siteIndex) => RecordReadOnlySpan<T>(value, siteIndex);

    /// <summary>A span cannot be stored, so its first elements are copied.</summary>
    public static void RecordReadOnlySpan<T>(ReadOnlySpan<T> value, int siteIndex)
    {
        var cell =
            Histories[siteIndex].LastObject as SpanCell<T> ?? new SpanCell<T>(new T[MaximumSpanLength]);
        cell.Length = Math.Min(value.Length, MaximumSpanLength);
        value[..cell.Length].CopyTo(cell.Buffer);
        RecordObject(cell, siteIndex);
    }
}
