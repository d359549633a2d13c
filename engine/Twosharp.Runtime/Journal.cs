using System.Diagnostics;

namespace Twosharp.Runtime;

/// <summary>A line of console input when <c>Channel</c> is null, and otherwise a <c>programEvent</c>.</summary>
internal sealed record ExternalEvent(string? Channel, string Payload, string? CallId = null);

/// <summary>
/// Records what a run takes from outside. A worker cannot block for console input, so the runner abandons the
/// run at an unanswered read, and when the line arrives it replays the journal to reach that read again.
/// </summary>
/// <param name="isEnabled">False for a program that cannot read input, so that a game's frames take no memory.</param>
internal sealed class Journal(Lazy<bool> isEnabled)
{
    private const int MaximumEventCount = 20_000;
    private const int MaximumClockReadingCount = 200_000;

    private readonly List<(ExternalEvent Event, long FiredTimerCount)> events = [];
    private readonly List<long> clockReadings = [];
    private int replayedEventCount;
    private int replayedClockReadingCount;

    /// <summary>While true, the program repeats what it has already done, and its output is discarded.</summary>
    public bool IsReplaying => replayedEventCount < events.Count;

    public bool CanReplay { get; private set; } = true;

    public void RecordEvent(ExternalEvent externalEvent, long firedTimerCount)
    {
        CanReplay &= externalEvent.Channel is null || (isEnabled.Value && events.Count < MaximumEventCount);
        if (!CanReplay)
            return;
        if (!IsReplaying)
            replayedEventCount++;
        events.Add((externalEvent, firedTimerCount));
    }

    public void EndReplay() => replayedEventCount = events.Count;

    public void Rewind() => replayedEventCount = replayedClockReadingCount = 0;

    /// <summary>Returns the next event to replay, if it arrived before more than <paramref name="firedTimerCount"/> timers had fired.</summary>
    public ExternalEvent? TakeDueEvent(long firedTimerCount) =>
        IsReplaying && events[replayedEventCount].FiredTimerCount <= firedTimerCount
            ? events[replayedEventCount++].Event
            : null;

    /// <summary>Returns the time in UTC ticks. It never goes backwards.</summary>
    public long ReadClock()
    {
        // A replay does not repeat what Watch has evaluated.
        if (isEnabled.Value && Guard.IsIsolated.Value)
            return MonotonicClock.GetTicks();
        if (IsReplaying && replayedClockReadingCount < clockReadings.Count)
            return clockReadings[replayedClockReadingCount++];
        var ticks = MonotonicClock.GetTicks();
        if (isEnabled.Value && clockReadings.Count < MaximumClockReadingCount)
            clockReadings.Add(ticks);
        replayedClockReadingCount = clockReadings.Count;
        return ticks;
    }

    private MonotonicClock MonotonicClock => field ??= new();
}

/// <summary>The time of day, with the resolution of a stopwatch.</summary>
internal sealed class MonotonicClock
{
    private long startTicks = DateTime.UtcNow.Ticks;
    private readonly long startTimestamp = Stopwatch.GetTimestamp();

    public long GetTicks()
    {
        var elapsedTicks = Stopwatch.GetElapsedTime(startTimestamp).Ticks;
        // A stopwatch stands still while the device sleeps.
        var lagTicks = DateTime.UtcNow.Ticks - startTicks - elapsedTicks;
        if (lagTicks > TimeSpan.TicksPerSecond)
            startTicks += lagTicks;
        return startTicks + elapsedTicks;
    }
}
