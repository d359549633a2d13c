namespace Twosharp.Runtime.Scheduling;

/// <summary>A pending timer, or the end of a sleep or of a timeout.</summary>
internal sealed class Alarm(RuntimeTimer? timer)
{
    public RuntimeTimer? Timer => timer;
    public long DueTime { get; set; }
    public long LogicalDueTime { get; set; }

    /// <summary>True once the alarm has fired for the last time, or was cancelled.</summary>
    public bool IsFinished { get; set; }
}

/// <summary>
/// Orders timers by a logical clock that stands still while code runs. Interpreted code is slow enough to
/// reorder timers that are milliseconds apart; this way they fire in the order that they have on a desktop.
/// </summary>
internal sealed class TimerSchedule
{
    private const int MaximumLagMs = 250;

    private readonly PriorityQueue<Alarm, (long LogicalDueTime, long Sequence)> queue = new();
    private readonly Dictionary<object, Alarm> alarmsByTimer = [];
    private long sequence;
    private long logicalTime;
    private long skippedMs;

    /// <summary>Real time in milliseconds, plus the time that a replay has skipped.</summary>
    public long Now => Environment.TickCount64 + skippedMs;

    public long FiredCount { get; private set; }

    public Alarm AddAlarm(long delayMs)
    {
        AdoptTimers();
        return Add(new Alarm(null), Now, delayMs);
    }

    /// <summary>Returns the alarm that fires next, whether or not it is due.</summary>
    public Alarm? Peek()
    {
        AdoptTimers();
        while (queue.TryPeek(out var alarm, out _))
        {
            if (!alarm.IsFinished && alarm.Timer is { } timer && !RuntimeQueues.IsTimerActive(timer.WorkItem))
                Finish(alarm);
            if (!alarm.IsFinished)
                return alarm;
            queue.Dequeue();
        }
        return null;
    }

    /// <summary>Removes the alarm that <see cref="Peek"/> returned, and returns its work item, if it has one.</summary>
    public object? Fire()
    {
        var alarm = queue.Dequeue();
        FiredCount++;
        logicalTime = Math.Max(logicalTime, alarm.LogicalDueTime);
        // A periodic timer that is behind drops the ticks that it has missed.
        if (alarm.Timer?.PeriodMs is { } periodMs)
            Add(alarm, Math.Max(alarm.DueTime, Now - MaximumLagMs), periodMs);
        else
            Finish(alarm);
        return alarm.Timer?.WorkItem;
    }

    public void SkipTo(long time) => skippedMs += Math.Max(0, time - Now);

    /// <summary>Lets the logical clock catch up with time that has passed without a timer firing.</summary>
    public void AdvanceLogicalTime()
    {
        var remainingMs = Math.Max(0, Peek()?.DueTime - Now ?? 0);
        logicalTime = Math.Max(logicalTime, Peek()?.LogicalDueTime - remainingMs ?? 0);
    }

    public void Clear()
    {
        RuntimeQueues.Clear();
        queue.Clear();
        alarmsByTimer.Clear();
    }

    private void AdoptTimers()
    {
        if (RuntimeQueues.TakeChangedTimers() is not { } timers)
            return;
        timers.Reverse();
        var now = Now;
        foreach (var timer in timers)
        {
            if (alarmsByTimer.TryGetValue(timer.WorkItem, out var replaced))
                replaced.IsFinished = true;
            alarmsByTimer[timer.WorkItem] = Add(
                new Alarm(timer),
                timer.StartTime + skippedMs,
                timer.DelayMs,
                now
            );
        }
    }

    private Alarm Add(Alarm alarm, long startTime, long delayMs, long? now = null)
    {
        logicalTime = Math.Max(logicalTime, (now ?? Now) - (queue.Count == 0 ? 0 : MaximumLagMs));
        alarm.DueTime = startTime + delayMs;
        alarm.LogicalDueTime = logicalTime + delayMs;
        queue.Enqueue(alarm, (alarm.LogicalDueTime, sequence++));
        return alarm;
    }

    private void Finish(Alarm alarm)
    {
        alarm.IsFinished = true;
        if (alarm.Timer is not { } timer)
            return;
        RuntimeQueues.StopTimer(timer.WorkItem);
        alarmsByTimer.Remove(timer.WorkItem);
    }
}
