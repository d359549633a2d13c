namespace Twosharp.Runtime;

// The time and memory limits, and the sending of output while the program runs.
public sealed partial class Run
{
    private const int OutputIntervalMs = 30;
    private const int HeartbeatIntervalMs = 250;

    /// <summary>Leaves room within the runner's 512 MiB for the runtime, and for reporting the failure.</summary>
    private const long MaximumLiveBytes = 340L << 20;
    private const string OutOfMemoryMessage =
        "Out of memory: the program needs more than the 512 MiB that Twosharp allows.";

    private long nextOutputTime;
    private long nextHeartbeatTime = Environment.TickCount64 + HeartbeatIntervalMs;
    private bool hasUnsentValues;

    /// <summary>The end of the time limit of <see cref="InvokeIsolated"/>, which waiting does not extend.</summary>
    private long? isolatedDeadline;

    internal bool HasTimeLimit => request.HasTimeLimit;
    internal bool IsOutOfTimeWhileWaiting =>
        isolatedDeadline is { } deadline && Environment.TickCount64 >= deadline;

    /// <summary>
    /// Runs code for Watch, which records no inline values. An exception or a timeout in it is returned, and
    /// does not stop the program; a timeout is a <see cref="TimeoutException"/>.
    /// </summary>
    public (T? Value, Exception? Error) InvokeIsolated<T>(Func<T> function, TimeSpan timeLimit)
    {
        var (outerDeadline, outerHistories, wasIsolated) = (
            isolatedDeadline,
            Recorder.Histories,
            Guard.IsIsolated.Value
        );
        isolatedDeadline = Environment.TickCount64 + (long)timeLimit.TotalMilliseconds;
        Recorder.Histories = InlineValues.DiscardedHistories;
        Guard.IsIsolated.Value = true;
        RestartTimeLimit();
        (T? Value, Exception? Error) result;
        try
        {
            result = (function(), null);
        }
        catch (Exception exception)
        {
            result = (default, exception);
        }
        (isolatedDeadline, Recorder.Histories, Guard.IsIsolated.Value) = (
            outerDeadline,
            outerHistories,
            wasIsolated
        );
        RestartTimeLimit();
        return Guard.TakeInterruption() switch
        {
            null => result,
            { Kind: InterruptionKind.Paused } => (
                default,
                new TimeoutException("It ran for too long: possible infinite loop.")
            ),
            var interruption => (default, new InvalidOperationException(interruption.Message)),
        };
    }

    /// <summary>Call before the worker's JavaScript hands control to the program.</summary>
    internal static void BeginSlice() =>
        current?.nextHeartbeatTime = Environment.TickCount64 + HeartbeatIntervalMs;

    /// <summary>Runs the work that is ready and sends its output. Returns the delay until the next slice is due, or null.</summary>
    internal long? RunSlice()
    {
        Loop.RunSlice();
        RunFlushes();
        ReportEntryPointResult();
        var now = Environment.TickCount64;
        SendDueOutput(now);

        var delayMs = Loop.GetDelay();
        if (!Output.HasPendingOutput && !hasUnsentValues)
            return delayMs;
        var sendTime = Output.HasPendingOutput
            ? nextOutputTime
            : Math.Max(nextOutputTime, InlineValues.NextSendTime);
        return Math.Min(delayMs ?? long.MaxValue, Math.Max(0, sendTime - now));
    }

    /// <summary>The program has yielded, or is about to run.</summary>
    internal void RestartTimeLimit()
    {
        hasUnsentValues = true;
        Guard.StartCountdown(
            isolatedDeadline ?? (HasTimeLimit ? Environment.TickCount64 + Guard.TimeLimitMs : long.MaxValue)
        );
    }

    /// <summary>Called often while the program computes or waits, when the worker cannot return to its JavaScript.</summary>
    internal void ReportProgress(long now)
    {
        hasUnsentValues = true;
        if (now < nextOutputTime)
            return;
        SendDueOutput(now);
        var isHeartbeatDue = now >= nextHeartbeatTime;
        if (isHeartbeatDue)
            SendHeartbeat(Guard.Deadline - now);
        var fileBytes = isHeartbeatDue ? ProcessState.GetFileBytes() : 0;
        if (
            GC.GetTotalMemory(false) + fileBytes > MaximumLiveBytes
            && GC.GetTotalMemory(true) + fileBytes > MaximumLiveBytes
        )
            Guard.Interrupt(InterruptionKind.Crashed, OutOfMemoryMessage);
    }

    /// <summary>Tells the host that the runner needs no outside help for another <paramref name="remainingMs"/>.</summary>
    private void SendHeartbeat(long remainingMs)
    {
        nextHeartbeatTime = Environment.TickCount64 + HeartbeatIntervalMs;
        RunnerEvents.Emit("heartbeat", Math.Clamp(remainingMs, 0, Guard.TimeLimitMs).ToString());
    }

    private void SendDueOutput(long now)
    {
        if (now < nextOutputTime)
            return;
        nextOutputTime = now + OutputIntervalMs;
        Output.FlushWithinBudget(now);
        if (hasUnsentValues && !Journal.IsReplaying && now >= InlineValues.NextSendTime)
            SendInlineValues();
    }

    private void SendAllOutput()
    {
        Output.Flush();
        SendInlineValues();
    }

    private void SendInlineValues()
    {
        hasUnsentValues = false;
        InlineValues.SendChanges();
    }
}
