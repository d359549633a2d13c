using System.Diagnostics;
using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Shims;

// Clocks are read through the journal, so that a replay sees the same times.

public static class DateTimeShim
{
    public static DateTime GetUtcNow() => new(Run.Current.Journal.ReadClock(), DateTimeKind.Utc);

    public static DateTime GetNow() => GetUtcNow().ToLocalTime();

    public static DateTime GetToday() => GetNow().Date;
}

public static class DateTimeOffsetShim
{
    public static DateTimeOffset GetUtcNow() => DateTimeShim.GetUtcNow();

    public static DateTimeOffset GetNow() => GetUtcNow().ToLocalTime();
}

public static class StopwatchShim
{
    private static readonly ConditionalWeakTable<Stopwatch, Measurement> Measurements = [];

    public static Stopwatch StartNew()
    {
        var stopwatch = new Stopwatch();
        Start(stopwatch);
        return stopwatch;
    }

    public static void Start(Stopwatch stopwatch)
    {
        stopwatch.Start();
        Measurements.GetOrCreateValue(stopwatch).StartTicks ??= Run.Current.Journal.ReadClock();
    }

    public static void Stop(Stopwatch stopwatch)
    {
        var elapsed = GetElapsed(stopwatch);
        stopwatch.Stop();
        Measurements.AddOrUpdate(stopwatch, new Measurement { EarlierTicks = elapsed.Ticks });
    }

    public static void Reset(Stopwatch stopwatch)
    {
        stopwatch.Reset();
        Measurements.Remove(stopwatch);
    }

    public static void Restart(Stopwatch stopwatch)
    {
        Reset(stopwatch);
        Start(stopwatch);
    }

    public static TimeSpan GetElapsed(Stopwatch stopwatch)
    {
        if (!Measurements.TryGetValue(stopwatch, out var measurement))
            return stopwatch.Elapsed;
        var runningTicks = measurement.StartTicks is { } startTicks
            ? Run.Current.Journal.ReadClock() - startTicks
            : 0;
        return new TimeSpan(measurement.EarlierTicks + runningTicks);
    }

    public static long GetElapsedMilliseconds(Stopwatch stopwatch) =>
        GetElapsed(stopwatch).Ticks / TimeSpan.TicksPerMillisecond;

    public static long GetElapsedTicks(Stopwatch stopwatch) =>
        (long)(GetElapsed(stopwatch).TotalSeconds * Stopwatch.Frequency);

    private sealed class Measurement
    {
        public long EarlierTicks { get; init; }
        public long? StartTicks { get; set; }
    }
}
