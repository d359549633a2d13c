using System.Reflection;
using Twosharp.Hosting;
using Twosharp.Runtime.Consoles;
using Twosharp.Runtime.InlineValues;
using Twosharp.Runtime.Scheduling;
using Twosharp.Runtime.Shims;

namespace Twosharp.Runtime;

/// <summary>One execution of a program. Its objects stay usable after it crashes or pauses, until the next one starts.</summary>
public sealed partial class Run
{
    private static Run? current;

    private readonly RunRequest request;
    private readonly FrameworkServices services;

    /// <summary>The entry point's task, from its start until its result is reported.</summary>
    private Task? entryPointTask;
    private bool hasEnded;
    private bool isWaitingForInput;

    private Run(RunRequest request, Journal journal)
    {
        this.request = request;
        Journal = journal;
        Program = new LoadedProgram(request.Payload, current?.Program);
        Loop = new EventLoop(this, journal);
        Output = new ConsoleOutput(journal);
        Input = new ConsoleInput(this, request.RecordedInput);
        services = new FrameworkServices(request.RunId, journal);
        InlineValues = new InlineValueTable(Program.Images);
    }

    /// <summary>The latest run. A replay of console input replaces it with a new instance.</summary>
    public static Run Current => current ?? throw new InvalidOperationException("No program has started.");

    public ProgramLanguage Language => Program.Manifest.Language;
    public Assembly ProgramAssembly => Program.Assembly;

    /// <summary>A C# program is one assembly. An F# program is a chain of them that ends with <see cref="ProgramAssembly"/>.</summary>
    public IReadOnlyList<Assembly> ProgramAssemblies => Program.Images.ConvertAll(image => image.Assembly);

    /// <summary>The object whose fields are a C# script's top-level variables, or null for other programs.</summary>
    public object? ScriptInstance => Program.ScriptInstance;

    internal LoadedProgram Program { get; }
    internal Journal Journal { get; }
    internal EventLoop Loop { get; }
    internal ConsoleOutput Output { get; }
    internal ConsoleInput Input { get; }
    internal InlineValueTable InlineValues { get; }

    internal bool HasPendingCalls => services.HasPendingCalls;

    /// <summary>Whether something outside the program can still give it work.</summary>
    internal bool ExpectsEvents => isWaitingForInput || HasPendingCalls || services.HasSubscribers;

    /// <summary>As on a desktop, the program has not finished while a foreground thread is alive.</summary>
    internal int ForegroundThreadCount { get; set; }

    internal Action<Exception>? UnhandledException { get; set; }
    internal Action? ProcessExit { get; set; }

    /// <summary>Whether <paramref name="assembly"/> holds the user's code, of this run or an earlier one.</summary>
    public static bool IsProgramAssembly(Assembly assembly) => LoadedProgram.IsProgramAssembly(assembly);

    /// <summary>Loads an instrumented assembly so that it binds to this run's program.</summary>
    public Assembly LoadAssembly(byte[] payload) => Program.LoadAssembly(payload);

    /// <summary>Does the one-time work of the first <see cref="Start(RunRequest)"/> ahead of it.</summary>
    internal static void PrepareProcess()
    {
        if (current is not null)
            return;
        ProcessState.Reset(new Dictionary<string, byte[]>());
        new TimerSchedule().Peek();
        Console.SetOut(TextWriter.Null);
    }

    internal static void Start(RunRequest request) =>
        Start(request, new Journal(new Lazy<bool>(() => ConsoleInput.MayBeReadBy(request.Payload))));

    /// <summary>Ends the current run, if there is one.</summary>
    internal static void Stop()
    {
        if (current is null)
            return;
        current.hasEnded = true;
        current.Loop.Execute(current.services.DisposeStates);
        current.Loop.Clear();
    }

    internal T GetState<T>()
        where T : class, new() => services.GetState<T>();

    internal void Receive(ExternalEvent externalEvent)
    {
        if (hasEnded)
            return;
        Journal.RecordEvent(externalEvent, Loop.Timers.FiredCount);
        if (externalEvent.Channel is null && isWaitingForInput)
            Replay();
        else if (!Journal.IsReplaying)
            Deliver(externalEvent);
    }

    internal void Deliver(ExternalEvent externalEvent)
    {
        Loop.Timers.AdvanceLogicalTime();
        if (externalEvent.Channel is null)
            Input.AddLine(externalEvent.Payload);
        else
            Loop.Execute(() => services.Dispatch(externalEvent));
        // In a replay no slice ends between two events, and each must be flushed as it was the first time.
        RunFlushes();
    }

    internal void RunFlushes()
    {
        if (services.HasPendingFlushes && !hasEnded)
            Loop.Execute(services.RunFlushes);
    }

    /// <summary>Returns once <see cref="Input"/> has a line, which only a replay can provide. Otherwise unwinds the reader.</summary>
    internal void WaitForInput(string kind)
    {
        if (Guard.IsIsolated.Value)
            throw new InvalidOperationException("Watch cannot read console input.");
        RunFlushes();
        var thread = Loop.CurrentThread!;
        thread.IsReadingInput = true;
        Loop.WaitUntil(() => Input.HasInput || !Journal.IsReplaying);
        thread.IsReadingInput = false;
        if (!Input.HasInput)
            Guard.Interrupt(InterruptionKind.InputRequired, kind);
    }

    internal void ReportInputConsumed(string line)
    {
        RestartTimeLimit();
        Output.AdvanceCursor(line);
        if (Journal.IsReplaying)
            return;
        Output.Flush();
        RunnerEvents.Emit("inputConsumed", line);
    }

    private static void Start(RunRequest request, Journal journal)
    {
        PrepareProcess();
        Stop();
        ProcessState.Reset(request.DataFiles);
        var run = current = new Run(request, journal);
        ProgramRun.Current = run.services;
        Recorder.Histories = run.InlineValues.Histories;
        RandomShim.SeedSharedGenerators(request.Seed, run.Language);
        if (run.Language == ProgramLanguage.FSharp)
            ProcessState.ResetFSharpCancellation();
        Assembly.SetEntryAssembly(run.ProgramAssembly);
        Console.SetOut(new ConsoleWriter(run.Output, isError: false));
        Console.SetError(new ConsoleWriter(run.Output, isError: true));
        Console.SetIn(run.Input);
        run.Loop.Execute(run.InvokeEntryPoint);
        run.ReportEntryPointResult();
    }

    private void InvokeEntryPoint()
    {
        object? result = null;
        Suspension.Invoke(
            Program.EntryPoint,
            () => result = Program.InvokeEntryPoint(),
            () => entryPointTask = result as Task ?? Task.FromResult(result),
            isMain: true
        );
    }

    private void Replay()
    {
        if (!Journal.CanReplay)
        {
            End(
                "crashed",
                "The program has handled too many events to read console input now. Use a text field instead.",
                []
            );
            return;
        }
        // The replay discards what this run has written.
        Output.Flush();
        Journal.Rewind();
        Start(request, Journal);
    }
}
