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
        Run.Current.Loop.WaitUntil(() => condition() || cancellationToken.IsCancellationRequested, timeoutMs);
        if (condition())
            return true;
        cancellationToken.ThrowIfCancellationRequested();
        return false;
    }

    public static int ToMilliseconds(this TimeSpan timeout) =>
        (int)Math.Min(timeout.TotalMilliseconds, int.MaxValue);
}
