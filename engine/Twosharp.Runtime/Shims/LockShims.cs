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

    public static bool TryEnter(object target)
    {
        if (CurrentThread.IsLockedBelow(target))
            return false;
        Enter(target);
        return true;
    }

    public static bool TryEnter(object target, int timeoutMs) => TryEnter(target);

    public static bool TryEnter(object target, TimeSpan timeout) => TryEnter(target);

    public static bool Wait(object target) => Wait(target, Timeout.Infinite);

    public static bool Wait(object target, TimeSpan timeout) => Wait(target, timeout.ToMilliseconds());

    public static bool Wait(object target, int timeoutMs)
    {
        var waiter = Suspension.IsResuming() ? (Waiter)Suspension.RestoreValue()! : BeginWait(target);
        Blocking.WaitUntil(() => !waiter.Queue.Contains(waiter) && !Monitor.IsEntered(target), timeoutMs);
        if (Suspension.IsSuspending())
        {
            Suspension.SaveValue(waiter);
            return false;
        }
        for (var count = 0; count < waiter.EntryCount; count++)
            Enter(target);
        return !waiter.Queue.Remove(waiter);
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
        ArgumentNullException.ThrowIfNull(target, "obj");
        var thread = CurrentThread;
        if (thread.IsLockedBelow(target))
            Blocking.WaitUntil(() => false);
        thread.AddLock(target);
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
}

#pragma warning disable CS9216 // The lock is only tracked as an object, never entered as a monitor.
public static class LockShim
{
    public static void Enter(Lock target)
    {
        MonitorShim.Acquire(target);
        target.Enter();
    }

    public static Lock.Scope EnterScope(Lock target)
    {
        MonitorShim.Acquire(target);
        return target.EnterScope();
    }
}
