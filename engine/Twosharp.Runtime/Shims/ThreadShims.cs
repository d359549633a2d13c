using System.Globalization;
using Twosharp.Runtime.Scheduling;

namespace Twosharp.Runtime.Shims;

/// <summary>A started thread is a work item: it runs when its starter next waits, sleeps or returns.</summary>
public static class ThreadShim
{
    public static void Start(Thread thread) => Start(thread, null);

    public static void Start(Thread thread, object? argument)
    {
        var run = Run.Current;
        var states = run.GetState<ThreadStates>();
        if (GetLifeState(thread) != ThreadState.Unstarted)
            throw new ThreadStateException("Thread is running or terminated; it cannot restart.");
        states[thread] = ThreadState.Running;
        var start = RuntimeQueues.GetThreadStart(thread);
        var foregroundCount = thread.IsBackground ? 0 : 1;
        run.ForegroundThreadCount += foregroundCount;
        ThreadPool.QueueUserWorkItem(_ =>
        {
            run.Loop.CurrentThread!.Thread = thread;
            run.GetState<StartActions>().GetValueOrDefault(thread)?.Invoke();
            Suspension.Invoke(Suspension.FindTarget(start), CallStart, EndThread);
        });

        void CallStart()
        {
            (start as ThreadStart)?.Invoke();
            (start as ParameterizedThreadStart)?.Invoke(argument);
        }

        void EndThread()
        {
            states[thread] = ThreadState.Stopped;
            run.ForegroundThreadCount -= foregroundCount;
        }
    }

    public static void Join(Thread thread) => Join(thread, Timeout.Infinite);

    public static bool Join(Thread thread, TimeSpan timeout) => Join(thread, timeout.ToMilliseconds());

    public static bool Join(Thread thread, int timeoutMs) =>
        GetLifeState(thread) == ThreadState.Unstarted
            ? throw new ThreadStateException("Thread has not been started.")
            : Blocking.WaitUntil(() => !GetIsAlive(thread), timeoutMs);

    public static void Sleep(TimeSpan duration) => Sleep(duration.ToMilliseconds());

    public static void Sleep(int durationMs)
    {
        ArgumentOutOfRangeException.ThrowIfLessThan(durationMs, Timeout.Infinite, "millisecondsTimeout");
        Run.Current.Loop.Sleep(durationMs, Blocking.CreateInterruptCheck());
        Blocking.ThrowIfInterrupted();
    }

    /// <summary>A desktop makes about 25,000 iterations in a millisecond, while its other threads run.</summary>
    public static void SpinWait(int iterationCount) => Sleep(Math.Max(0, iterationCount) / 25_000);

    public static bool Yield()
    {
        Sleep(0);
        return true;
    }

    public static Thread GetCurrentThread() => ThreadIdentities.CurrentThread;

    public static int GetManagedThreadId(Thread thread) => ThreadIdentities.GetId(thread);

    public static bool GetIsThreadPoolThread(Thread thread) => ThreadIdentities.IsPoolThread(thread);

    public static bool GetIsAlive(Thread thread) => GetLifeState(thread) == ThreadState.Running;

    public static ThreadState GetThreadState(Thread thread)
    {
        var state = ThreadIdentities.IsWaiting(thread) ? ThreadState.WaitSleepJoin : GetLifeState(thread);
        return thread.IsBackground && state != ThreadState.Stopped ? state | ThreadState.Background : state;
    }

    public static void Interrupt(Thread thread) => Run.Current.Loop.InterruptedThreads.Add(thread);

    public static CultureInfo GetCurrentCulture(Thread thread) => CultureInfo.CurrentCulture;

    public static void SetCurrentCulture(Thread thread, CultureInfo culture) =>
        RunOnThread(thread, () => CultureInfo.CurrentCulture = culture);

    public static CultureInfo GetCurrentUICulture(Thread thread) => CultureInfo.CurrentUICulture;

    public static void SetCurrentUICulture(Thread thread, CultureInfo culture) =>
        RunOnThread(thread, () => CultureInfo.CurrentUICulture = culture);

    /// <param name="thread">The current thread, or one that runs <paramref name="action"/> when it starts.</param>
    private static void RunOnThread(Thread thread, Action action)
    {
        var startActions = Run.Current.GetState<StartActions>();
        if (thread == GetCurrentThread())
            action();
        else
            startActions[thread] = startActions.GetValueOrDefault(thread) + action;
    }

    private static ThreadState GetLifeState(Thread thread) =>
        Run.Current.GetState<ThreadStates>().TryGetValue(thread, out var state) ? state
        : thread == ThreadIdentities.MainThread || GetIsThreadPoolThread(thread) ? ThreadState.Running
        : ThreadState.Unstarted;

    private sealed class ThreadStates : Dictionary<Thread, ThreadState>;

    private sealed class StartActions : Dictionary<Thread, Action>;
}

public static class ThreadPoolShim
{
    public static bool QueueUserWorkItem(WaitCallback callback) => QueueUserWorkItem(callback, null);

    public static bool QueueUserWorkItem(WaitCallback callback, object? state)
    {
        ArgumentNullException.ThrowIfNull(callback, "callBack");
        return ThreadPool.QueueUserWorkItem(_ =>
            Suspension.Invoke(Suspension.FindTarget(callback), () => callback(state), onReturn: null)
        );
    }
}

public static class SpinWaitShim
{
    public static void SpinOnce(ref SpinWait spinner)
    {
        spinner.SpinOnce(sleep1Threshold: Timeout.Infinite);
        ThreadShim.Yield();
    }

    public static void SpinUntil(Func<bool> condition) => Blocking.WaitUntil(condition);

    public static bool SpinUntil(Func<bool> condition, int timeoutMs) =>
        Blocking.WaitUntil(condition, timeoutMs);

    public static bool SpinUntil(Func<bool> condition, TimeSpan timeout) =>
        SpinUntil(condition, timeout.ToMilliseconds());
}

public static class ParallelEnumerableShim
{
    /// <summary>The partitions of some operators wait for each other inside the library, so a query keeps to one.</summary>
    public static ParallelQuery<T> WithDegreeOfParallelism<T>(
        ParallelQuery<T> source,
        int degreeOfParallelism
    ) => source.WithDegreeOfParallelism(Math.Min(degreeOfParallelism, 1));
}
