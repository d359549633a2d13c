using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Shims;

public static class SemaphoreSlimShim
{
    public static void Wait(SemaphoreSlim semaphore) => Wait(semaphore, Timeout.Infinite, default);

    public static void Wait(SemaphoreSlim semaphore, CancellationToken token) =>
        Wait(semaphore, Timeout.Infinite, token);

    public static bool Wait(SemaphoreSlim semaphore, int timeoutMs) => Wait(semaphore, timeoutMs, default);

    public static bool Wait(SemaphoreSlim semaphore, TimeSpan timeout) =>
        Wait(semaphore, timeout.ToMilliseconds(), default);

    public static bool Wait(SemaphoreSlim semaphore, TimeSpan timeout, CancellationToken token) =>
        Wait(semaphore, timeout.ToMilliseconds(), token);

    public static bool Wait(SemaphoreSlim semaphore, int timeoutMs, CancellationToken token)
    {
        if (!Blocking.WaitUntil(() => semaphore.CurrentCount > 0, timeoutMs, token))
            return false;
        if (semaphore.CurrentCount == 1)
            Permits.Take();
        return semaphore.WaitAsync(0, CancellationToken.None).Result;
    }

    public static int Release(SemaphoreSlim semaphore)
    {
        Permits.Return();
        return semaphore.Release();
    }
}

public static class ManualResetEventSlimShim
{
    public static void Wait(ManualResetEventSlim signal) => Wait(signal, Timeout.Infinite, default);

    public static void Wait(ManualResetEventSlim signal, CancellationToken token) =>
        Wait(signal, Timeout.Infinite, token);

    public static bool Wait(ManualResetEventSlim signal, int timeoutMs) => Wait(signal, timeoutMs, default);

    public static bool Wait(ManualResetEventSlim signal, TimeSpan timeout) =>
        Wait(signal, timeout.ToMilliseconds(), default);

    public static bool Wait(ManualResetEventSlim signal, TimeSpan timeout, CancellationToken token) =>
        Wait(signal, timeout.ToMilliseconds(), token);

    public static bool Wait(ManualResetEventSlim signal, int timeoutMs, CancellationToken token) =>
        Blocking.WaitUntil(() => signal.IsSet, timeoutMs, token);
}

public static class CountdownEventShim
{
    public static void Wait(CountdownEvent countdown) => Wait(countdown, Timeout.Infinite, default);

    public static void Wait(CountdownEvent countdown, CancellationToken token) =>
        Wait(countdown, Timeout.Infinite, token);

    public static bool Wait(CountdownEvent countdown, int timeoutMs) => Wait(countdown, timeoutMs, default);

    public static bool Wait(CountdownEvent countdown, TimeSpan timeout) =>
        Wait(countdown, timeout.ToMilliseconds(), default);

    public static bool Wait(CountdownEvent countdown, TimeSpan timeout, CancellationToken token) =>
        Wait(countdown, timeout.ToMilliseconds(), token);

    public static bool Wait(CountdownEvent countdown, int timeoutMs, CancellationToken token) =>
        Blocking.WaitUntil(() => countdown.IsSet, timeoutMs, token);
}

public static class WaitHandleShim
{
    public static bool WaitOne(WaitHandle handle) => WaitOne(handle, Timeout.Infinite);

    public static bool WaitOne(WaitHandle handle, TimeSpan timeout) =>
        WaitOne(handle, timeout.ToMilliseconds());

    public static bool WaitOne(WaitHandle handle, TimeSpan timeout, bool exitContext) =>
        WaitOne(handle, timeout);

    public static bool WaitOne(WaitHandle handle, int timeoutMs, bool exitContext) =>
        WaitOne(handle, timeoutMs);

    public static bool WaitOne(WaitHandle handle, int timeoutMs)
    {
        var isAcquired = WaitAny([handle], timeoutMs) == 0;
        if (isAcquired && (handle is Mutex || (handle is Semaphore && !IsSignaled(handle))))
            Permits.Take();
        return isAcquired;
    }

    public static int WaitAny(WaitHandle[] handles) => WaitAny(handles, Timeout.Infinite);

    public static int WaitAny(WaitHandle[] handles, TimeSpan timeout) =>
        WaitAny(handles, timeout.ToMilliseconds());

    public static int WaitAny(WaitHandle[] handles, int timeoutMs) =>
        Blocking.WaitUntil(() => Array.Exists(handles, IsSignaled), timeoutMs)
            ? WaitHandle.WaitAny(handles, 0)
            : WaitHandle.WaitTimeout;

    public static bool WaitAll(WaitHandle[] handles) => WaitAll(handles, Timeout.Infinite);

    public static bool WaitAll(WaitHandle[] handles, TimeSpan timeout) =>
        WaitAll(handles, timeout.ToMilliseconds());

    public static bool WaitAll(WaitHandle[] handles, int timeoutMs) =>
        Blocking.WaitUntil(() => Array.TrueForAll(handles, IsSignaled), timeoutMs)
        && WaitHandle.WaitAll(handles, 0);

    /// <summary>Testing a handle acquires it, so a success is undone.</summary>
    private static bool IsSignaled(WaitHandle handle)
    {
        if (!handle.WaitOne(0))
            return false;
        (handle as EventWaitHandle)?.Set();
        (handle as Semaphore)?.Release();
        (handle as Mutex)?.ReleaseMutex();
        return true;
    }
}

public static class MutexShim
{
    public static void ReleaseMutex(Mutex mutex)
    {
        Permits.Return();
        mutex.ReleaseMutex();
    }
}

public static class SemaphoreShim
{
    public static int Release(Semaphore semaphore)
    {
        Permits.Return();
        return semaphore.Release();
    }
}

public static class BarrierShim
{
    /// <summary>The upper half of a barrier's private counts is the number of participants that have arrived.</summary>
    private const int OneArrival = 1 << 16;

    public static void SignalAndWait(Barrier barrier)
    {
        var phase = Suspension.IsResuming() ? (long)Suspension.RestoreValue()! : Signal(barrier);
        Blocking.WaitUntil(() => barrier.CurrentPhaseNumber != phase);
        if (Suspension.IsSuspending())
            Suspension.SaveValue(phase);
    }

    /// <summary>Returns the phase in which the caller has arrived. Only the last to arrive can signal without blocking.</summary>
    private static long Signal(Barrier barrier)
    {
        var phase = barrier.CurrentPhaseNumber;
        if (barrier.ParticipantsRemaining > 1)
            GetCounts(barrier) += OneArrival;
        else
            barrier.SignalAndWait();
        return phase;
    }

    [UnsafeAccessor(UnsafeAccessorKind.Field, Name = "_currentTotalCount")]
    private static extern ref int GetCounts(Barrier barrier);
}

/// <summary>A thread that holds the last permit does not start others while it sleeps: they would wait for it forever.</summary>
internal static class Permits
{
    public static void Take() => Run.Current.Loop.CurrentThread!.PermitCount++;

    public static void Return()
    {
        if (Run.Current.Loop.CurrentThread is { PermitCount: > 0 } thread)
            thread.PermitCount--;
    }
}
