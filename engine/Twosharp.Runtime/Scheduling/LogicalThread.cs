namespace Twosharp.Runtime.Scheduling;

/// <summary>
/// One work item on the stack. A blocking call runs other work items on top of its own, and each of them
/// stands for another thread.
/// </summary>
internal sealed class LogicalThread(LogicalThread? below, bool isMain)
{
    private List<object>? locks;

    /// <summary>The blocked thread that this one runs on top of.</summary>
    public LogicalThread? Below => below;

    /// <summary>Whether the work item runs the entry point or an event's handlers, and not work of the thread pool.</summary>
    public bool IsMain { get; private set; } = isMain;

    /// <summary>The thread that the program sees. Null until it starts one or asks <see cref="ThreadIdentities"/>.</summary>
    public Thread? Thread { get; set; }

    /// <summary>Null unless the thread is blocked.</summary>
    public Wait? Wait { get; set; }

    /// <summary>Whether the thread is blocked only because a replay has not reached its console input yet.</summary>
    public bool IsReadingInput { get; set; }

    /// <summary>The number of mutexes, and of semaphores with no permit left, that the thread has taken and not released.</summary>
    public int PermitCount { get; set; }

    public bool IsInCriticalSection => PermitCount > 0 || locks?.Exists(IsHeld) == true;

    /// <summary>Makes this work item the continuation of <paramref name="suspended"/>.</summary>
    public void Continue(LogicalThread suspended) => (IsMain, Thread) = (suspended.IsMain, suspended.Thread);

    /// <param name="target">A monitor's object, a <see cref="Lock"/> or a <see cref="ReaderWriterLockSlim"/>.</param>
    public void AddLock(object target)
    {
        locks ??= [];
        while (locks.Count > 0 && !IsHeld(locks[^1]))
            locks.RemoveAt(locks.Count - 1);
        if (!HasLock(target))
            locks.Add(target);
    }

    public void RemoveLock(object target) => locks?.RemoveAll(other => ReferenceEquals(other, target));

    /// <summary>Adds the objects whose monitors the thread has not exited to <paramref name="targets"/>.</summary>
    public void CollectEnteredMonitors(HashSet<object> targets)
    {
        for (var index = 0; index < locks?.Count; index++)
            if (Monitor.IsEntered(locks[index]))
                targets.Add(locks[index]);
    }

    public bool IsLockedBelow(object target) =>
        below is not null && ((below.HasLock(target) && IsHeld(target)) || below.IsLockedBelow(target));

    private bool HasLock(object target)
    {
        for (var index = 0; index < locks?.Count; index++)
            if (ReferenceEquals(locks[index], target))
                return true;
        return false;
    }

    private static bool IsHeld(object target) =>
        target switch
        {
            Lock modernLock => modernLock.IsHeldByCurrentThread,
            ReaderWriterLockSlim shared => shared.IsReadLockHeld
                || shared.IsUpgradeableReadLockHeld
                || shared.IsWriteLockHeld,
            _ => Monitor.IsEntered(target),
        };
}
