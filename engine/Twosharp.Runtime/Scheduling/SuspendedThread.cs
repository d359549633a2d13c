using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Scheduling;

/// <summary>The state of a thread that <see cref="Suspension"/> has taken off the stack.</summary>
internal sealed class SuspendedThread(EventLoop loop, Wait wait) : INotifyCompletion
{
    private readonly LogicalThread origin = loop.CurrentThread!;
    private readonly ExecutionContext? executionContext = ExecutionContext.Capture();
    private readonly SynchronizationContext? synchronizationContext = SynchronizationContext.Current;

    public Wait Wait => wait;

    public Thread? Thread => origin.Thread;

    /// <summary>The variables of the thread's methods, with those of its first method on top.</summary>
    public Stack<object?> Values { get; } = new();

    /// <summary>Whether the thread runs the program's entry point.</summary>
    public bool IsMain { get; set; }

    public Action? Continuation { get; private set; }

    /// <summary>Schedules <paramref name="continuation"/> for the end of the wait.</summary>
    public void OnCompleted(Action continuation)
    {
        Continuation = continuation;
        loop.SuspendedThreads.Add(this);
    }

    /// <summary>The main thread is likely to wait for the others, which cannot continue while it blocks above them.</summary>
    public bool CanResumeAbove(LogicalThread? top) =>
        (!IsMain || top is null or { IsReadingInput: true } || top == origin.Below) && wait.IsOver;

    public void ContinueOn(LogicalThread thread)
    {
        thread.Continue(origin);
        if (executionContext is not null)
            ExecutionContext.Restore(executionContext);
        SynchronizationContext.SetSynchronizationContext(synchronizationContext);
        if (!wait.IsOver)
            Guard.Interrupt(InterruptionKind.Crashed, EventLoop.DeadlockMessage);
        wait.Timeout?.IsFinished = true;
    }
}
