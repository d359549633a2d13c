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
        if (!states.TryAdd(thread, ThreadState.Running))
            throw new ThreadStateException("Thread is running or terminated; it cannot restart.");
        var start = RuntimeQueues.GetThreadStart(thread);
        var foregroundCount = thread.IsBackground ? 0 : 1;
        run.ForegroundThreadCount += foregroundCount;
        ThreadPool.QueueUserWorkItem(_ =>
        {
            run.Loop.CurrentThread!.Thread = thread;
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
        GetThreadState(thread) == ThreadState.Unstarted
            ? throw new ThreadStateException("Thread has not been started.")
            : Blocking.WaitUntil(() => !GetIsAlive(thread), timeoutMs);

    public static void Sleep(TimeSpan duration) => Sleep(duration.ToMilliseconds());

    public static void Sleep(int durationMs)
    {
        ArgumentOutOfRangeException.ThrowIfLessThan(durationMs, Timeout.Infinite, "millisecondsTimeout");
        Run.Current.Loop.Sleep(durationMs);
    }

    /// <summary>A desktop makes about 25,000 iterations in a millisecond, while its other threads run.</summary>
    public static void SpinWait(int iterationCount) => Sleep(Math.Max(0, iterationCount) / 25_000);

    public static bool Yield()
    {
        Sleep(0);
        return true;
    }

    public static Thread GetCurrentThread() => Run.Current.Loop.CurrentThread?.Thread ?? Thread.CurrentThread;

    public static bool GetIsAlive(Thread thread) => GetThreadState(thread) == ThreadState.Running;

    public static ThreadState GetThreadState(Thread thread) =>
        thread == Thread.CurrentThread
            ? ThreadState.Running
            : Run.Current.GetState<ThreadStates>().GetValueOrDefault(thread, ThreadState.Unstarted);

    public static CultureInfo GetCurrentCulture(Thread thread) => CultureInfo.CurrentCulture;

    public static void SetCurrentCulture(Thread thread, CultureInfo culture) =>
        CultureInfo.CurrentCulture = culture;

    private sealed class ThreadStates : Dictionary<Thread, ThreadState>;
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
    public static void SpinUntil(Func<bool> condition) => Blocking.WaitUntil(condition);

    public static bool SpinUntil(Func<bool> condition, int timeoutMs) =>
        Blocking.WaitUntil(condition, timeoutMs);

    public static bool SpinUntil(Func<bool> condition, TimeSpan timeout) =>
        SpinUntil(condition, timeout.ToMilliseconds());
}
