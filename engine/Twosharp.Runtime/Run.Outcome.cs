namespace Twosharp.Runtime;

// The ways in which a program returns, crashes, pauses or comes to wait for input.
public sealed partial class Run
{
    private const int MaximumErrorLength = 1000;

    /// <summary>The exception that crashes the program once the stack has unwound.</summary>
    private Exception? unhandledException;

    internal void ReportEntryPointResult()
    {
        if (
            entryPointTask is not { IsCompleted: true } task
            || (task.IsCompletedSuccessfully && ForegroundThreadCount > 0)
        )
            return;
        entryPointTask = null;
        int? exitCode = null;
        Loop.Execute(() =>
        {
            task.GetAwaiter().GetResult();
            var result = task is Task<int> withCode
                ? withCode.Result
                : (task as Task<object>)?.Result as int?;
            ProcessExit?.Invoke();
            exitCode = result ?? Environment.ExitCode;
        });
        RunFlushes();
        if (exitCode is not null && !hasEnded && !Journal.IsReplaying)
            SendExitCode(exitCode.Value);
    }

    internal void ReportUnhandledException(Exception exception)
    {
        if (hasEnded)
            return;
        unhandledException = exception;
        Guard.RequestInterruption(InterruptionKind.Crashed, "");
    }

    /// <summary>Called once the stack has unwound to the event loop.</summary>
    internal void HandleInterruption(RunInterruptedException interruption)
    {
        SendHeartbeat(Guard.TimeLimitMs);
        if (hasEnded || interruption.IsIsolated)
            return;
        switch (interruption.Kind)
        {
            case InterruptionKind.InputRequired when !isWaitingForInput:
                isWaitingForInput = true;
                SendAllOutput();
                RunnerEvents.Emit("inputRequested", interruption.Message);
                break;
            case InterruptionKind.Exited:
                SendExitCode(Environment.ExitCode);
                End("stopped", null, []);
                break;
            case InterruptionKind.Crashed when unhandledException is not null:
                Crash(unhandledException);
                break;
            case InterruptionKind.Paused
                when Loop.SuspendedThreads.Exists(thread => thread.IsMain && thread.Wait.Timeout is not null):
                End("paused", Scheduling.EventLoop.StarvedMessage, Program.GetUserFrames(interruption));
                break;
            case InterruptionKind.Crashed or InterruptionKind.Paused:
                var state = interruption.Kind == InterruptionKind.Paused ? "paused" : "crashed";
                End(state, interruption.Message, Program.GetUserFrames(interruption));
                break;
        }
    }

    /// <summary>Ends the runtime without unwinding the stack. The crash has no line, because only unwinding yields IL offsets.</summary>
    internal void CrashAndExit(string error)
    {
        // The next run must not reach this worker before the news of its end.
        Shims.ProcessChanges.ReportChange();
        if (!hasEnded)
            End("crashed", error, []);
        Environment.Exit(1);
    }

    private void Crash(Exception exception)
    {
        var frames = Program.GetUserFrames(exception);
        // These wrappers add nothing to their inner exception, except a line when library code threw that one.
        while (
            exception
                is TypeInitializationException
                    or AggregateException
                    or System.Reflection.TargetInvocationException
            && exception.InnerException is { } inner
        )
        {
            exception = inner;
            if (Program.GetUserFrames(inner) is [_, ..] innerFrames)
                frames = innerFrames;
        }
        if (HasTimeLimit && exception is TimeoutException && ProcessState.IsDefaultRegexTimeout(exception))
        {
            End("paused", Guard.PausedMessage, frames);
            return;
        }

        // An exception's message and the handlers are the user's code.
        var message = "";
        Loop.Execute(() =>
        {
            var timeLimit = TimeSpan.FromMilliseconds(HeartbeatIntervalMs * 4);
            message = InvokeIsolated(() => exception.Message, timeLimit).Value;
            InvokeIsolated(() => UnhandledException?.DynamicInvoke(exception), timeLimit);
        });
        var error =
            exception is OutOfMemoryException ? OutOfMemoryMessage
            : OutsideAssemblies.IsFailedLoad(exception) ? OutsideAssemblies.RefusalMessage
            : $"{exception.GetType().Name}: {message}";
        End("crashed", Formatting.ValueFormatter.Truncate(error, MaximumErrorLength), frames);
    }

    private void SendExitCode(int exitCode)
    {
        SendAllOutput();
        RunnerEvents.Emit(
            "entryPointReturned",
            exitCode.ToString(System.Globalization.CultureInfo.InvariantCulture)
        );
    }

    private void End(string state, string? error, List<UserFrame> frames)
    {
        hasEnded = true;
        entryPointTask = null;
        Loop.Clear();
        Journal.EndReplay();
        SendAllOutput();
        var fields = new List<string?> { "ended", state, error?.Replace(RunnerEvents.Separator, ' ') };
        foreach (var frame in frames)
            fields.AddRange(frame.Method, frame.Path, frame.Line.ToString());
        RunnerEvents.Emit([.. fields]);
    }
}
