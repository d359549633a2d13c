using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Shims;

public static class TaskShim
{
    public static void Wait(Task task) => Wait(task, Timeout.Infinite, default);

    public static void Wait(Task task, CancellationToken token) => Wait(task, Timeout.Infinite, token);

    public static bool Wait(Task task, int timeoutMs) => Wait(task, timeoutMs, default);

    public static bool Wait(Task task, TimeSpan timeout) => Wait(task, timeout.ToMilliseconds(), default);

    public static bool Wait(Task task, TimeSpan timeout, CancellationToken token) =>
        Wait(task, timeout.ToMilliseconds(), token);

    public static bool Wait(Task task, int timeoutMs, CancellationToken token) =>
        WaitAll([task], timeoutMs, token);

    public static void WaitAll(Task[] tasks) => WaitAll(tasks, Timeout.Infinite, default);

    public static void WaitAll(ReadOnlySpan<Task> tasks) => WaitAll(tasks.ToArray());

    public static void WaitAll(IEnumerable<Task> tasks, CancellationToken token) =>
        WaitAll([.. tasks], Timeout.Infinite, token);

    public static void WaitAll(Task[] tasks, CancellationToken token) =>
        WaitAll(tasks, Timeout.Infinite, token);

    public static bool WaitAll(Task[] tasks, int timeoutMs) => WaitAll(tasks, timeoutMs, default);

    public static bool WaitAll(Task[] tasks, TimeSpan timeout) =>
        WaitAll(tasks, timeout.ToMilliseconds(), default);

    public static bool WaitAll(Task[] tasks, int timeoutMs, CancellationToken token)
    {
        var completedCount = 0;
        bool AreCompleted()
        {
            while (completedCount < tasks.Length && tasks[completedCount].IsCompleted)
                completedCount++;
            return completedCount == tasks.Length;
        }
        if (!Blocking.WaitUntil(AreCompleted, timeoutMs, token))
            return false;
        // The tasks are complete, so this only throws their exceptions.
        Task.WaitAll(tasks);
        return true;
    }

    public static int WaitAny(Task[] tasks) => WaitAny(tasks, Timeout.Infinite, default);

    public static int WaitAny(Task[] tasks, CancellationToken token) =>
        WaitAny(tasks, Timeout.Infinite, token);

    public static int WaitAny(Task[] tasks, int timeoutMs) => WaitAny(tasks, timeoutMs, default);

    public static int WaitAny(Task[] tasks, TimeSpan timeout) =>
        WaitAny(tasks, timeout.ToMilliseconds(), default);

    public static int WaitAny(Task[] tasks, int timeoutMs, CancellationToken token)
    {
        Blocking.WaitUntil(
            () => tasks.Length == 0 || Array.Exists(tasks, task => task.IsCompleted),
            timeoutMs,
            token
        );
        return Array.FindIndex(tasks, task => task.IsCompleted);
    }
}

public static class TaskShim<T>
{
    public static T? GetResult(Task<T> task) => TaskShim.Wait(task, Timeout.Infinite) ? task.Result : default;
}

public static class ValueTaskShim<T>
{
    public static T GetResult(ref ValueTask<T> task) =>
        task.IsCompleted ? task.Result : task.AsTask().WaitForCompletion().GetAwaiter().GetResult();
}

// Every await calls GetResult on a completed awaiter, so these shims keep that path short.

public static class TaskAwaiterShim
{
    public static void GetResult(ref TaskAwaiter awaiter)
    {
        if (!awaiter.IsCompleted)
            Awaiters.WaitForCompletion(awaiter);
        awaiter.GetResult();
    }
}

public static class TaskAwaiterShim<T>
{
    public static T GetResult(ref TaskAwaiter<T> awaiter)
    {
        if (!awaiter.IsCompleted)
            Awaiters.WaitForCompletion(awaiter);
        return awaiter.GetResult();
    }
}

public static class ValueTaskAwaiterShim
{
    public static void GetResult(ref ValueTaskAwaiter awaiter)
    {
        if (!awaiter.IsCompleted)
            Awaiters.WaitForCompletion(awaiter);
        awaiter.GetResult();
    }
}

public static class ValueTaskAwaiterShim<T>
{
    public static T GetResult(ref ValueTaskAwaiter<T> awaiter)
    {
        if (!awaiter.IsCompleted)
            Awaiters.WaitForCompletion(awaiter);
        return awaiter.GetResult();
    }
}

public static class ConfiguredTaskAwaiterShim
{
    public static void GetResult(ref ConfiguredTaskAwaitable.ConfiguredTaskAwaiter awaiter)
    {
        if (!awaiter.IsCompleted)
            Awaiters.WaitForCompletion(awaiter);
        awaiter.GetResult();
    }
}

public static class ConfiguredTaskAwaiterShim<T>
{
    public static T GetResult(ref ConfiguredTaskAwaitable<T>.ConfiguredTaskAwaiter awaiter)
    {
        if (!awaiter.IsCompleted)
            Awaiters.WaitForCompletion(awaiter);
        return awaiter.GetResult();
    }
}

internal static class Awaiters
{
    public static void WaitForCompletion(INotifyCompletion awaiter)
    {
        var isCompleted = false;
        awaiter.OnCompleted(() => isCompleted = true);
        Blocking.WaitUntil(() => isCompleted);
    }

    public static Task<T> WaitForCompletion<T>(this Task<T> task)
    {
        Blocking.WaitUntil(() => task.IsCompleted);
        return task;
    }
}
