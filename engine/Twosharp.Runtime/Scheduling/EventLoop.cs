namespace Twosharp.Runtime.Scheduling;

/// <summary>
/// Runs a program's tasks, timers and events on the one thread. A blocking call that cannot be suspended runs the
/// loop again further up the stack, and continues only after everything above it has returned or been suspended.
/// </summary>
internal sealed class EventLoop(Run run, Journal journal)
{
    /// <summary>How long the loop works before the worker may receive messages again.</summary>
    private const int SliceMs = 12;

    /// <summary>How long a due timer waits for queued work, which logically precedes it.</summary>
    private const int TimerToleranceMs = 250;

    public const string DeadlockMessage =
        "This call would wait forever: nothing else in the program can run. Twosharp runs threads one at a time, so two threads cannot wait for each other. Use async and await instead.";
    private const string DeviceWaitMessage =
        "A device call cannot finish while the program is blocked. Await it instead of waiting for its result.";
    public const string StarvedMessage =
        "Program paused: Twosharp runs threads one at a time, and this one keeps another from continuing. Let its loop await Task.Delay.";

    private static readonly ExecutionContext DefaultContext = ExecutionContext.Capture()!;

    /// <summary>A type or an interned string outlives the run, and so would the state of its monitor.</summary>
    private readonly HashSet<object> abandonedMonitors = new(ReferenceEqualityComparer.Instance);

    public TimerSchedule Timers { get; } = new();

    public List<SuspendedThread> SuspendedThreads { get; } = [];

    /// <summary>The threads whose current or next wait throws <see cref="ThreadInterruptedException"/>.</summary>
    public HashSet<Thread?> InterruptedThreads { get; } = [];

    /// <summary>The number of work items that have started on an empty stack. Messages arrive only between them.</summary>
    public long TurnCount { get; private set; }

    /// <summary>Null between work items.</summary>
    public LogicalThread? CurrentThread { get; private set; }

    private bool HasOtherWork => RuntimeQueues.WorkItems.Count > 0 || SuspendedThreads.Count > 0;

    /// <summary>Runs work until none is ready or the slice is over.</summary>
    public void RunSlice()
    {
        var endTime = Environment.TickCount64 + SliceMs;
        while (RunNext(includesQueuedWork: true) && Environment.TickCount64 < endTime)
            run.ReportEntryPointResult();
        // A thread that is resumed before its wait is over crashes at that wait.
        if (SuspendedThreads.Count > 0 && !run.ExpectsEvents && GetDelay() is null)
            TryResume(thread => thread.IsMain);
    }

    public void Clear()
    {
        Timers.Clear();
        SuspendedThreads.Clear();
        foreach (var target in abandonedMonitors)
            while (Monitor.IsEntered(target))
                Monitor.Exit(target);
    }

    /// <summary>Returns the delay until work is ready, or null when the program waits only for events.</summary>
    public long? GetDelay()
    {
        if (
            RuntimeQueues.WorkItems.Count > 0
            || journal.IsReplaying
            || SuspendedThreads.Exists(thread => thread.Wait.IsOver)
        )
            return 0;
        return Timers.Peek() is { } alarm ? Math.Max(0, alarm.DueTime - Timers.Now) : null;
    }

    /// <summary>Runs <paramref name="action"/> as a work item. An exception in it crashes the program.</summary>
    public void Execute(Action action) => ExecuteWorkItem(action);

    /// <param name="work">An <see cref="Action"/> for the main thread, a timer or an item from the thread pool's queue.</param>
    private void ExecuteWorkItem(object work)
    {
        var context = ExecutionContext.Capture() ?? DefaultContext;
        var synchronizationContext = SynchronizationContext.Current;
        if (CurrentThread is null)
            TurnCount++;
        var thread = CurrentThread = new LogicalThread(CurrentThread, isMain: work is Action);
        ExecutionContext.Restore(DefaultContext);
        SynchronizationContext.SetSynchronizationContext(null);
        run.RestartTimeLimit();
        Exception? failure = null;
        try
        {
            if (work is Action action)
                action();
            else
                ResumableTasks.Execute(work);
        }
        catch (Exception exception)
        {
            failure = exception;
            Suspension.RevokePermit();
        }
        thread.CollectEnteredMonitors(abandonedMonitors);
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

    /// <param name="isInterrupted">Ends the sleep early.</param>
    public void Sleep(long durationMs, Func<bool> isInterrupted)
    {
        if (Suspension.TryWait(isInterrupted, durationMs))
            return;
        var thread = CurrentThread!;
        if (!thread.IsInCriticalSection && !(HasOtherWork && CallStack.HoldsImplicitLock()))
        {
            // Only the lowest thread starts others: each would hold up every sleeper below it until it returned.
            WaitUntil(isInterrupted, durationMs, includesQueuedWork: thread.Below is null || durationMs < 0);
            return;
        }
        var endTime = Timers.Now + durationMs;
        if (journal.IsReplaying)
            Timers.SkipTo(endTime);
        do Idle();
        while (Timers.Now < endTime);
        Timers.AdvanceLogicalTime();
    }

    /// <summary>Blocks until <paramref name="condition"/> holds, and returns false on a timeout or a suspension.</summary>
    /// <param name="condition">Has no side effects, because it is also evaluated from other threads' waits.</param>
    /// <param name="timeoutMs">Negative for no timeout.</param>
    public bool WaitUntil(
        Func<bool> condition,
        long timeoutMs = Timeout.Infinite,
        bool includesQueuedWork = true
    )
    {
        if (Suspension.TryWait(condition, timeoutMs))
            return condition();
        if (condition())
            return true;
        var thread = CurrentThread!;
        var startTime = Timers.Now;
        var wait = thread.Wait = BeginWait(condition, timeoutMs);
        try
        {
            do
            {
                CheckLimits(thread);
                if (RunNext(includesQueuedWork))
                    continue;
                var hasTimers = Timers.Peek() is not null;
                if (
                    wait.Timeout is null
                    && run.HasPendingCalls
                    && (!hasTimers || Timers.Now - startTime > Guard.TimeLimitMs)
                )
                    throw new InvalidOperationException(DeviceWaitMessage);
                if (!hasTimers && !TryResume(suspended => suspended.Wait.IsOver))
                    Guard.Interrupt(InterruptionKind.Crashed, DeadlockMessage);
                Idle();
            } while (!wait.IsOver);
            return condition();
        }
        finally
        {
            wait.Timeout?.IsFinished = true;
            thread.Wait = null;
            run.RestartTimeLimit();
        }
    }

    public Wait BeginWait(Func<bool> condition, long timeoutMs)
    {
        var wait = new Wait(condition, timeoutMs < 0 ? null : Timers.AddAlarm(timeoutMs));
        run.RunFlushes();
        return wait;
    }

    /// <summary>Runs one thread, work item, timer or replayed event. Returns false when none is ready.</summary>
    private bool RunNext(bool includesQueuedWork)
    {
        if (TryResumeReadyThread())
            return true;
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
        // An event between the end of a sleep and its thread's turn would be replayed after that turn.
        else
            TryResumeReadyThread();
        return true;
    }

    private bool TryResumeReadyThread() =>
        SuspendedThreads.Count > 0 && TryResume(thread => thread.CanResumeAbove(CurrentThread));

    private bool TryResume(Predicate<SuspendedThread> isSelected)
    {
        if (SuspendedThreads.Find(isSelected) is not { } thread)
            return false;
        SuspendedThreads.Remove(thread);
        Execute(() => Suspension.Resume(thread));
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
        for (var blocked = thread.Below; blocked is not null; blocked = blocked.Below)
            CheckStarvation(blocked.Wait);
        CheckStarvation(SuspendedThreads.Find(suspended => suspended.IsMain)?.Wait);
    }

    private void CheckStarvation(Wait? wait)
    {
        if (run.HasTimeLimit && wait?.IsStarved(Timers.Now) == true)
            Guard.Interrupt(InterruptionKind.Paused, StarvedMessage);
    }
}
