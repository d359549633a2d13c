using System.Diagnostics;

namespace Twosharp.Runtime;

internal enum InterruptionKind
{
    Paused,
    Crashed,
    Exited,
    InputRequired,
}

/// <summary>Unwinds the program's stack. Instrumented code cannot catch it.</summary>
internal sealed class RunInterruptedException(InterruptionKind kind, string message) : Exception(message)
{
    public InterruptionKind Kind => kind;

    /// <summary>Whether the interrupted code was started by Watch, so that the program continues.</summary>
    public bool IsIsolated { get; } = Guard.IsIsolated.Value;

    /// <summary>Replaces the stack trace when that has no line of the user's.</summary>
    public StackFrame[]? OutermostFrames { get; set; }

    public static bool IsCauseOf(Exception? exception) =>
        exception is not null
        && (exception is RunInterruptedException || IsCauseOf(exception.InnerException));
}
