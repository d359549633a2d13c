using System.Diagnostics.CodeAnalysis;
using System.Runtime.CompilerServices;

namespace Twosharp.Runtime;

/// <summary>
/// The checks in instrumented code. They count down to a poll of the clock and the stack. Once the program is
/// interrupted, every check throws until the stack has unwound to the event loop.
/// </summary>
public static class Guard
{
    internal const int TimeLimitMs = 5000;
    internal const string PausedMessage = "Program paused: possible infinite loop";

    private const string StackOverflowMessage =
        "Stack overflow: the calls are nested too deeply. Check that the recursion has a base case and reaches it.";

    /// <summary>
    /// At most 8 calls pass between two polls. The runtime's stack reserve of 56 KB must cover them, and with inlined
    /// library code, such as an interpolated string's, one call takes nearly 4 KB.
    /// </summary>
    private const int CallCost = MaximumInterval / 8;
    private const int MaximumInterval = 4096;
    private const int MaximumLoopBatch = 256;

    /// <summary>How long a program that is out of time may continue in order to reach its loop, which is the line to report.</summary>
    private const int LoopSearchMs = 100;

    private static int countdown;
    private static int interval;
    private static long lastPollTime;
    private static RunInterruptedException? interruption;

    /// <summary>In <see cref="Environment.TickCount64"/> time.</summary>
    internal static long Deadline { get; set; }

    internal static AsyncLocal<bool> IsIsolated => Isolation.Flag;

    [MethodImpl(MethodImplOptions.AggressiveInlining)]
    public static void EnterMethod()
    {
        if ((countdown -= CallCost) < 0)
            Poll(LoopSearchMs);
    }

    /// <summary>Returns the number of iterations that the caller counts down by itself before it calls again.</summary>
    [MethodImpl(MethodImplOptions.NoInlining)]
    public static int RepeatLoop()
    {
        if (countdown <= 0)
            Poll(0);
        var iterationCount = countdown < MaximumLoopBatch ? countdown : MaximumLoopBatch;
        countdown -= iterationCount;
        return iterationCount;
    }

    public static void EnterCatch(object exception)
    {
        ThrowIfInterrupted();
        // A task has stored the interruption of an earlier work item.
        if (RunInterruptedException.IsCauseOf(exception as Exception))
            throw new RunInterruptedException(InterruptionKind.InputRequired, "");
    }

    public static bool IsInterrupted() => interruption is not null;

    internal static void ThrowIfInterrupted()
    {
        // A new exception keeps the stack trace of the first one intact.
        if (interruption is not null)
            throw new RunInterruptedException(interruption.Kind, interruption.Message);
    }

    [DoesNotReturn]
    internal static void Interrupt(InterruptionKind kind, string message = "")
    {
        ThrowIfInterrupted();
        throw RequestInterruption(kind, message);
    }

    /// <summary>Makes the next check throw.</summary>
    internal static RunInterruptedException RequestInterruption(InterruptionKind kind, string message)
    {
        countdown = 0;
        return interruption = new RunInterruptedException(kind, message);
    }

    /// <summary>Returns the pending interruption, and lets instrumented code run again.</summary>
    internal static RunInterruptedException? TakeInterruption()
    {
        var taken = interruption;
        interruption = null;
        return taken;
    }

    internal static void StartCountdown(long deadline)
    {
        Deadline = deadline;
        countdown = 0;
        interval = 1;
    }

    [MethodImpl(MethodImplOptions.NoInlining)]
    private static void Poll(int graceMs)
    {
        countdown = 0;
        ThrowIfInterrupted();
        if (!RuntimeHelpers.TryEnsureSufficientExecutionStack())
            InterruptForStackOverflow();

        var now = Environment.TickCount64;
        if (now == lastPollTime)
        {
            countdown = interval = interval < MaximumInterval ? interval * 2 : interval;
            if (now < Deadline)
                return;
        }
        else if (now - lastPollTime > 10)
        {
            // Iterations that spend their time in library code need a poll each.
            interval = 1;
        }
        lastPollTime = now;
        countdown = now < Deadline ? interval : 0;
        if (now - graceMs >= Deadline)
            Interrupt(InterruptionKind.Paused, PausedMessage);
        Run.Current.ReportProgress(now);
    }

    [DoesNotReturn]
    private static void InterruptForStackOverflow()
    {
        var overflow = RequestInterruption(InterruptionKind.Crashed, StackOverflowMessage);
        // An exception's trace holds only the innermost frames, and they may all be compiler-generated.
        var program = Run.Current.Program;
        if (program.GetUserFrames(CallStack.CaptureInnermostFrames()).Count == 0)
            overflow.OutermostFrames = CallStack.CaptureOutermostFrames();
        throw overflow;
    }

    /// <summary>Kept apart so that <see cref="Guard"/> has no static constructor, which would slow every check.</summary>
    private static class Isolation
    {
        public static readonly AsyncLocal<bool> Flag = new();
    }
}
