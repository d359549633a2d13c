namespace Twosharp.Runtime.Scheduling;

/// <summary>
/// One work item on the stack. A blocking call runs other work items on top of its own, and each of them
/// stands for another thread.
/// </summary>
internal sealed class LogicalThread(LogicalThread? below)
{
    private List<object>? locks;

    /// <summary>The blocked thread that this one runs on top of.</summary>
    public LogicalThread? Below => below;

    /// <summary>The object that the program started, for a work item from <c>Thread.Start</c>.</summary>
    public Thread? Thread { get; set; }

    /// <summary>While the thread is blocked: whether it could continue, without side effects.</summary>
    public Func<bool>? CanContinue { get; set; }

    /// <summary>The time since which the thread could continue, were it not for the threads on top of it.</summary>
    public long? StarvedSince { get; set; }

    /// <summary>The number of semaphores and mutexes that the thread has taken and not released.</summary>
    public int PermitCount { get; set; }

    public bool IsInCriticalSection => PermitCount > 0 || locks?.Exists(IsHeld) == true;

    /// <param name="target">A monitor's object or a <see cref="Lock"/>.</param>
    public void AddLock(object target)
    {
        locks ??= [];
        while (locks.Count > 0 && !IsHeld(locks[^1]))
            locks.RemoveAt(locks.Count - 1);
        if (!HasLock(target))
            locks.Add(target);
    }

    public void RemoveLock(object target) => locks?.RemoveAll(other => ReferenceEquals(other, target));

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
        target is Lock modernLock ? modernLock.IsHeldByCurrentThread : Monitor.IsEntered(target);
}
