namespace Twosharp.Runtime.Scheduling;

/// <summary>
/// Runs a program's tasks, timers and events on the one thread. A blocking call runs the loop again further
/// up the stack, so a blocked caller continues only after everything that started during its wait has returned.
/// </summary>
internal sealed class EventLoop(Run run, Journal journal)
{
    /// <summary>How long the loop works before the worker may receive messages again.</summary>
    private const int SliceMs = 12;

    /// <summary>How long a due timer waits for queued work, which logically precedes it.</summary>
    private const int TimerToleranceMs = 250;

    private const string DeadlockMessage =
        "This call would wait forever: nothing else in the program can run. Twosharp runs threads one at a time, so two threads cannot wait for each other. Use async and await instead.";
    private const string DeviceWaitMessage =
        "A device call cannot finish while the program is blocked. Await it instead of waiting for its result.";
    private const string StarvedMessage =
        "Program paused: Twosharp runs threads one at a time, and this one keeps another from continuing. Use async and await instead.";

    private static readonly ExecutionContext DefaultContext = ExecutionContext.Capture()!;

    public TimerSchedule Timers { get; } = new();

    /// <summary>Null between work items.</summary>
    public LogicalThread? CurrentThread { get; private set; }

    /// <summary>Runs work until none is ready or the slice is over.</summary>
    public void RunSlice()
    {
        var endTime = Environment.TickCount64 + SliceMs;
        while (RunNext(includesQueuedWork: true) && Environment.TickCount64 < endTime)
            run.ReportEntryPointResult();
    }

    /// <summary>Returns the delay until work is ready, or null when the program waits only for events.</summary>
    public long? GetDelay()
    {
        if (RuntimeQueues.WorkItems.Count > 0 || journal.IsReplaying)
            return 0;
        return Timers.Peek() is { } alarm ? Math.Max(0, alarm.DueTime - Timers.Now) : null;
    }

    /// <summary>Runs <paramref name="action"/> as a work item. An exception in it crashes the program.</summary>
    public void Execute(Action action) => ExecuteWorkItem(action);

    /// <param name="work">An <see cref="Action"/>, a timer or an item from the thread pool's queue.</param>
    private void ExecuteWorkItem(object work)
    {
        var context = ExecutionContext.Capture() ?? DefaultContext;
        var synchronizationContext = SynchronizationContext.Current;
        var thread = CurrentThread = new LogicalThread(CurrentThread);
        ExecutionContext.Restore(DefaultContext);
        SynchronizationContext.SetSynchronizationContext(null);
        run.RestartTimeLimit();
        Exception? failure = null;
        try
        {
            if (work is Action action)
                action();
            else
                RuntimeQueues.Execute(work);
        }
        catch (Exception exception)
        {
            failure = exception;
        }
        CurrentThread = thread.Below;
        ExecutionContext.Restore(context);
        SynchronizationContext.SetSynchronizationContext(synchronizationContext);

        if (failure is not null && !Guard.IsInterrupted() && !RunInterruptedException.IsCauseOf(failure))
            run.ReportUnhandledException(failure);
        if (CurrentThread is not null)
            Guard.ThrowIfInterrupted();
        else if (Guard.TakeInterruption() is { } interruption)
            run.HandleInterruption(interruption);
    }

    public void Sleep(long durationMs)
    {
        var thread = CurrentThread!;
        if (!thread.IsInCriticalSection)
        {
            // Only the lowest thread starts others: each would hold up every sleeper below it until it returned.
            WaitUntil(() => false, durationMs, includesQueuedWork: thread.Below is null || durationMs < 0);
            return;
        }
        var endTime = Timers.Now + durationMs;
        if (journal.IsReplaying)
            Timers.SkipTo(endTime);
        do Idle();
        while (Timers.Now < endTime);
        Timers.AdvanceLogicalTime();
    }

    /// <summary>Blocks until <paramref name="condition"/> holds, and returns false if the timeout came first.</summary>
    /// <param name="condition">Has no side effects, because it is also evaluated from other threads' waits.</param>
    /// <param name="timeoutMs">Negative for no timeout.</param>
    public bool WaitUntil(
        Func<bool> condition,
        long timeoutMs = Timeout.Infinite,
        bool includesQueuedWork = true
    )
    {
        if (condition())
            return true;
        var thread = CurrentThread!;
        var timeout = timeoutMs < 0 ? null : Timers.AddAlarm(timeoutMs);
        var startTime = Timers.Now;
        thread.CanContinue = () => timeout?.IsFinished == true || condition();
        run.RunFlushes();
        try
        {
            do
            {
                CheckLimits(thread);
                if (RunNext(includesQueuedWork))
                    continue;
                var hasTimers = Timers.Peek() is not null;
                if (
                    timeout is null
                    && run.HasPendingCalls
                    && (!hasTimers || Timers.Now - startTime > Guard.TimeLimitMs)
                )
                    throw new InvalidOperationException(DeviceWaitMessage);
                if (!hasTimers)
                    Guard.Interrupt(InterruptionKind.Crashed, DeadlockMessage);
                Idle();
            } while (!thread.CanContinue());
            return condition();
        }
        finally
        {
            timeout?.IsFinished = true;
            thread.CanContinue = null;
            thread.StarvedSince = null;
            run.RestartTimeLimit();
        }
    }

    /// <summary>Runs one work item, timer or replayed event. Returns false when none is ready.</summary>
    private bool RunNext(bool includesQueuedWork)
    {
        var alarm = Timers.Peek();
        var workItems = RuntimeQueues.WorkItems;
        if (includesQueuedWork && workItems.Count > 0 && !(Timers.Now - alarm?.DueTime > TimerToleranceMs))
        {
            ExecuteWorkItem(workItems.Dequeue());
            return true;
        }
        if (journal.TakeDueEvent(alarm is null ? long.MaxValue : Timers.FiredCount) is { } replayed)
        {
            run.Deliver(replayed);
            return true;
        }
        if (alarm is not null && journal.IsReplaying)
            Timers.SkipTo(alarm.DueTime);
        if (alarm is null || alarm.DueTime > Timers.Now)
            return false;
        if (Timers.Fire() is { } timer)
            ExecuteWorkItem(timer);
        return true;
    }

    /// <summary>A worker cannot block without shared memory, so waiting is polling.</summary>
    private void Idle()
    {
        run.RunFlushes();
        run.RestartTimeLimit();
        run.ReportProgress(Environment.TickCount64);
        CheckLimits(CurrentThread!);
    }

    private void CheckLimits(LogicalThread thread)
    {
        if (run.IsOutOfTimeWhileWaiting)
            Guard.Interrupt(InterruptionKind.Paused, Guard.PausedMessage);
        for (var blocked = thread.Below; blocked is not null && run.HasTimeLimit; blocked = blocked.Below)
        {
            blocked.StarvedSince =
                blocked.CanContinue?.Invoke() == true ? blocked.StarvedSince ?? Timers.Now : null;
            if (Timers.Now - blocked.StarvedSince > Guard.TimeLimitMs)
                Guard.Interrupt(InterruptionKind.Paused, StarvedMessage);
        }
    }
}
