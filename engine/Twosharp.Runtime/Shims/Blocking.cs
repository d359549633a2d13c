namespace Twosharp.Runtime.Shims;

/// <summary>The wait that all blocking shims share: it runs the program's other work meanwhile.</summary>
internal static class Blocking
{
    /// <summary>Returns false if the timeout came first, or if the caller is being suspended.</summary>
    /// <param name="condition">Has no side effects.</param>
    public static bool WaitUntil(
        Func<bool> condition,
        int timeoutMs = Timeout.Infinite,
        CancellationToken cancellationToken = default
    )
    {
        ArgumentOutOfRangeException.ThrowIfLessThan(timeoutMs, Timeout.Infinite, "millisecondsTimeout");
        var isInterrupted = CreateInterruptCheck();
        Run.Current.Loop.WaitUntil(
            () => condition() || cancellationToken.IsCancellationRequested || isInterrupted(),
            timeoutMs
        );
        if (condition())
            return true;
        ThrowIfInterrupted();
        cancellationToken.ThrowIfCancellationRequested();
        return false;
    }

    /// <summary>Returns a condition that holds once <see cref="Thread.Interrupt"/> has been called for the calling thread.</summary>
    public static Func<bool> CreateInterruptCheck()
    {
        var loop = Run.Current.Loop;
        var caller = loop.CurrentThread!;
        return () => loop.InterruptedThreads.Count > 0 && loop.InterruptedThreads.Contains(caller.Thread);
    }

    public static void ThrowIfInterrupted()
    {
        var loop = Run.Current.Loop;
        if (loop.InterruptedThreads.Remove(loop.CurrentThread!.Thread))
            throw new ThreadInterruptedException();
    }

    public static int ToMilliseconds(this TimeSpan timeout) =>
        (int)Math.Min(timeout.TotalMilliseconds, int.MaxValue);
}
