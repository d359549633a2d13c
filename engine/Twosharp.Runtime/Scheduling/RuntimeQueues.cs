using System.Reflection;

namespace Twosharp.Runtime.Scheduling;

/// <summary>
/// Takes the thread pool and the timers away from the browser's event loop, so that <see cref="EventLoop"/>
/// alone runs them. .NET has no public way to do this; these private members are those of the pinned
/// single-threaded WebAssembly runtime, and all uses of them are in this file.
/// </summary>
internal static class RuntimeQueues
{
    private const BindingFlags Any =
        BindingFlags.Instance | BindingFlags.Static | BindingFlags.Public | BindingFlags.NonPublic;

    private static readonly Type WorkQueueType = GetThreadingType("ThreadPoolWorkQueue");
    private static readonly Type TimerQueueType = GetThreadingType("TimerQueue");
    private static readonly Type TimerType = GetThreadingType("TimerQueueTimer");
    private static readonly object TimerQueue = (
        (Array)TimerQueueType.GetProperty("Instances", Any)!.GetValue(null)!
    ).GetValue(0)!;

    // The runtime links each new or changed timer into its "short" list. Known timers are kept in the "long" list.
    private static readonly FieldInfo ChangedTimers = TimerQueueType.GetField("_shortTimers", Any)!;
    private static readonly FieldInfo KnownTimers = TimerQueueType.GetField("_longTimers", Any)!;
    private static readonly MethodInfo MoveTimer = TimerQueueType.GetMethod("MoveTimerToCorrectList", Any)!;
    private static readonly MethodInfo DeleteTimer = TimerQueueType.GetMethod("DeleteTimer", Any)!;
    private static readonly FieldInfo TimerStart = TimerType.GetField("_startTicks", Any)!;
    private static readonly FieldInfo TimerDueTime = TimerType.GetField("_dueTime", Any)!;
    private static readonly FieldInfo TimerPeriod = TimerType.GetField("_period", Any)!;

    private static readonly Action<object, Thread> Dispatch = WorkQueueType
        .GetMethod("DispatchWorkItem", Any)!
        .CreateDelegate<Action<object, Thread>>();

    static RuntimeQueues()
    {
        // The runtime requests a browser callback only if it believes that none is pending, or none as early.
        typeof(ThreadPool).GetField("_callbackQueued", Any)!.SetValue(null, true);
        TimerQueueType.GetField("s_shortestDueTimeMs", Any)!.SetValue(null, long.MinValue);
        TimerQueueType.GetField("_currentAbsoluteThreshold", Any)!.SetValue(TimerQueue, long.MaxValue);
        var workQueue = typeof(ThreadPool).GetField("s_workQueue", Any)!.GetValue(null);
        WorkItems = (Queue<object>)WorkQueueType.GetField("workItems", Any)!.GetValue(workQueue)!;
    }

    public static Queue<object> WorkItems { get; }

    public static void Execute(object workItem) => Dispatch(workItem, Thread.CurrentThread);

    /// <summary>Returns the timers that were started or changed since the last call, newest first.</summary>
    public static List<RuntimeTimer>? TakeChangedTimers()
    {
        List<RuntimeTimer>? timers = null;
        while (ChangedTimers.GetValue(TimerQueue) is { } timer)
        {
            MoveTimer.Invoke(TimerQueue, [timer, false]);
            var period = (uint)TimerPeriod.GetValue(timer)!;
            (timers ??= []).Add(
                new RuntimeTimer(
                    timer,
                    (long)TimerStart.GetValue(timer)!,
                    (uint)TimerDueTime.GetValue(timer)!,
                    period == uint.MaxValue ? null : period
                )
            );
        }
        return timers;
    }

    public static bool IsTimerActive(object timer) => (uint)TimerDueTime.GetValue(timer)! != uint.MaxValue;

    public static void StopTimer(object timer) => DeleteTimer.Invoke(TimerQueue, [timer]);

    public static void Clear()
    {
        WorkItems.Clear();
        while ((ChangedTimers.GetValue(TimerQueue) ?? KnownTimers.GetValue(TimerQueue)) is { } timer)
            StopTimer(timer);
    }

    /// <summary>Returns the delegate of a thread that has not started.</summary>
    public static Delegate GetThreadStart(Thread thread)
    {
        var helper = typeof(Thread).GetField("_startHelper", Any)!.GetValue(thread)!;
        return (Delegate)helper.GetType().GetField("_start", Any)!.GetValue(helper)!;
    }

    private static Type GetThreadingType(string name) =>
        typeof(Thread).Assembly.GetType("System.Threading." + name, throwOnError: true)!;
}

/// <param name="WorkItem">Fires the timer when executed.</param>
/// <param name="StartTime">In <see cref="Environment.TickCount64"/> time.</param>
internal sealed record RuntimeTimer(object WorkItem, long StartTime, long DelayMs, long? PeriodMs);
