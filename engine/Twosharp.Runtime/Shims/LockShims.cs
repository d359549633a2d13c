using Twosharp.Runtime.Scheduling;

namespace Twosharp.Runtime.Shims;

// Locks are reentrant on the one real thread, so these shims track which logical thread holds each.

public static class MonitorShim
{
    private static LogicalThread CurrentThread => Run.Current.Loop.CurrentThread!;

    public static void Enter(object target)
    {
        Acquire(target);
        Monitor.Enter(target);
    }

    public static void Enter(object target, ref bool isTaken)
    {
        Acquire(target);
        Monitor.Enter(target, ref isTaken);
    }

    public static bool TryEnter(object target) => TryAcquire(target) && Monitor.TryEnter(target);

    public static bool TryEnter(object target, int timeoutMs) => TryEnter(target);

    public static bool TryEnter(object target, TimeSpan timeout) => TryEnter(target);

    public static void TryEnter(object target, ref bool isTaken) => isTaken = TryEnter(target);

    public static void TryEnter(object target, int timeoutMs, ref bool isTaken) => isTaken = TryEnter(target);

    public static void TryEnter(object target, TimeSpan timeout, ref bool isTaken) =>
        isTaken = TryEnter(target);

    public static bool Wait(object target) => Wait(target, Timeout.Infinite);

    public static bool Wait(object target, TimeSpan timeout) => Wait(target, timeout.ToMilliseconds());

    public static bool Wait(object target, int timeoutMs)
    {
        ArgumentOutOfRangeException.ThrowIfLessThan(timeoutMs, Timeout.Infinite, "millisecondsTimeout");
        var waiter = Suspension.IsResuming() ? (Waiter)Suspension.RestoreValue()! : BeginWait(target);
        var isInterrupted = Blocking.CreateInterruptCheck();
        // An interrupted thread enters the monitor again before it throws.
        Run.Current.Loop.WaitUntil(
            () => (!waiter.Queue.Contains(waiter) || isInterrupted()) && !Monitor.IsEntered(target),
            timeoutMs
        );
        if (Suspension.IsSuspending())
        {
            Suspension.SaveValue(waiter);
            return false;
        }
        for (var count = 0; count < waiter.EntryCount; count++)
            Enter(target);
        var wasPulsed = !waiter.Queue.Remove(waiter);
        Blocking.ThrowIfInterrupted();
        return wasPulsed;
    }

    /// <summary>Wakes the newest waiter, because of blocked ones only the top of the stack can continue.</summary>
    public static void Pulse(object target)
    {
        if (GetWaiters(target) is [_, ..] waiters)
            waiters.RemoveAt(waiters.Count - 1);
    }

    public static void PulseAll(object target) => GetWaiters(target).Clear();

    internal static void Acquire(object target)
    {
        if (!TryAcquire(target))
            Blocking.WaitUntil(() => false);
    }

    /// <summary>A holder further down the stack cannot continue before the caller returns, so a timeout would not help.</summary>
    internal static bool TryAcquire(object target)
    {
        ArgumentNullException.ThrowIfNull(target, "obj");
        var thread = CurrentThread;
        if (thread.IsLockedBelow(target))
            return false;
        thread.AddLock(target);
        return true;
    }

    private static Waiter BeginWait(object target)
    {
        var waiter = new Waiter(GetWaiters(target));
        waiter.Queue.Add(waiter);
        for (; Monitor.IsEntered(target); waiter.EntryCount++)
            Monitor.Exit(target);
        CurrentThread.RemoveLock(target);
        return waiter;
    }

    private static List<Waiter> GetWaiters(object target)
    {
        if (!Monitor.IsEntered(target))
            throw new SynchronizationLockException();
        var waiters = Run.Current.GetState<Waiters>();
        waiters.TryAdd(target, []);
        return waiters[target];
    }

    /// <param name="queue">Holds the waiter until it is pulsed.</param>
    private sealed class Waiter(List<Waiter> queue)
    {
        public List<Waiter> Queue => queue;
        public int EntryCount { get; set; }
    }

    private sealed class Waiters() : Dictionary<object, List<Waiter>>(ReferenceEqualityComparer.Instance);
}

public static class ReaderWriterLockSlimShim
{
    public static void EnterReadLock(ReaderWriterLockSlim target)
    {
        MonitorShim.Acquire(target);
        target.EnterReadLock();
    }

    public static void EnterUpgradeableReadLock(ReaderWriterLockSlim target)
    {
        MonitorShim.Acquire(target);
        target.EnterUpgradeableReadLock();
    }

    public static void EnterWriteLock(ReaderWriterLockSlim target)
    {
        MonitorShim.Acquire(target);
        target.EnterWriteLock();
    }

    public static bool TryEnterReadLock(ReaderWriterLockSlim target, int timeoutMs) =>
        MonitorShim.TryAcquire(target) && target.TryEnterReadLock(timeoutMs);

    public static bool TryEnterReadLock(ReaderWriterLockSlim target, TimeSpan timeout) =>
        MonitorShim.TryAcquire(target) && target.TryEnterReadLock(timeout);

    public static bool TryEnterUpgradeableReadLock(ReaderWriterLockSlim target, int timeoutMs) =>
        MonitorShim.TryAcquire(target) && target.TryEnterUpgradeableReadLock(timeoutMs);

    public static bool TryEnterUpgradeableReadLock(ReaderWriterLockSlim target, TimeSpan timeout) =>
        MonitorShim.TryAcquire(target) && target.TryEnterUpgradeableReadLock(timeout);

    public static bool TryEnterWriteLock(ReaderWriterLockSlim target, int timeoutMs) =>
        MonitorShim.TryAcquire(target) && target.TryEnterWriteLock(timeoutMs);

    public static bool TryEnterWriteLock(ReaderWriterLockSlim target, TimeSpan timeout) =>
        MonitorShim.TryAcquire(target) && target.TryEnterWriteLock(timeout);
}

#pragma warning disable CS9216 // The lock is only tracked as an object, never entered as a monitor.
public static class LockShim
{
    public static void Enter(Lock target)
    {
        MonitorShim.Acquire(target);
        target.Enter();
    }

    public static bool TryEnter(Lock target) => MonitorShim.TryAcquire(target) && target.TryEnter();

    public static bool TryEnter(Lock target, int timeoutMs) => TryEnter(target);

    public static bool TryEnter(Lock target, TimeSpan timeout) => TryEnter(target);

    public static Lock.Scope EnterScope(Lock target)
    {
        MonitorShim.Acquire(target);
        return target.EnterScope();
    }
}
