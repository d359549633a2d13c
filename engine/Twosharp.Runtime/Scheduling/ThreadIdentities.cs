namespace Twosharp.Runtime.Scheduling;

/// <summary>
/// The threads as one run sees them. Each is an unstarted <see cref="Thread"/>: changes to the real one would outlive
/// the run, and setting its priority ends the runtime.
/// </summary>
internal sealed class ThreadIdentities
{
    private readonly Thread mainThread = new(() => { });
    private readonly List<Thread> poolThreads = [];
    private readonly Dictionary<Thread, int> ids = [];

    public static Thread MainThread => Current.mainThread;

    public static Thread CurrentThread =>
        Run.Current.Loop.CurrentThread is { } item
            ? item.Thread ??= item.IsMain ? MainThread : Current.GetIdlePoolThread(Run.Current.Loop)
            : MainThread;

    private static ThreadIdentities Current => Run.Current.GetState<ThreadIdentities>();

    public static bool IsPoolThread(Thread thread) => Current.poolThreads.Contains(thread);

    /// <summary>Counts from 1 in each run, unlike the runtime's own ids.</summary>
    public static int GetId(Thread thread)
    {
        var ids = Current.ids;
        ids.TryAdd(MainThread, 1);
        ids.TryAdd(thread, ids.Count + 1);
        return ids[thread];
    }

    /// <summary>Whether <paramref name="thread"/> is blocked or suspended.</summary>
    public static bool IsWaiting(Thread thread) => ListWaitingThreads(Run.Current.Loop).Contains(thread);

    private static IEnumerable<Thread?> ListWaitingThreads(EventLoop loop)
    {
        foreach (var suspended in loop.SuspendedThreads)
            yield return suspended.Thread;
        for (var blocked = loop.CurrentThread?.Below; blocked is not null; blocked = blocked.Below)
            yield return blocked.Thread;
    }

    private Thread GetIdlePoolThread(EventLoop loop)
    {
        if (poolThreads.Except(ListWaitingThreads(loop)).FirstOrDefault() is { } idleThread)
            return idleThread;
        poolThreads.Add(new Thread(() => { }) { Name = ".NET TP Worker", IsBackground = true });
        return poolThreads[^1];
    }
}
