using System.Collections;
using System.Diagnostics;
using System.Reflection;
using System.Runtime.CompilerServices;
using System.Runtime.ExceptionServices;

namespace Twosharp.Runtime.Shims;

public static class EnvironmentShim
{
    public static void Exit(int exitCode)
    {
        Environment.ExitCode = exitCode;
        var handlers = Run.Current.ProcessExit;
        Run.Current.ProcessExit = null;
        handlers?.Invoke();
        Guard.Interrupt(InterruptionKind.Exited, "Environment.Exit was called.");
    }

    public static void FailFast(string? message) =>
        Guard.Interrupt(InterruptionKind.Crashed, $"Process terminated. {message}");

    public static void FailFast(string? message, Exception? exception) => FailFast(message);

    public static long GetTickCount64() =>
        Run.Current.Journal.ReadClock() / TimeSpan.TicksPerMillisecond % int.MaxValue;

    public static int GetTickCount() => (int)GetTickCount64();

    public static int GetCurrentManagedThreadId() =>
        ThreadShim.GetManagedThreadId(ThreadShim.GetCurrentThread());

    public static void SetEnvironmentVariable(string name, string? value)
    {
        Run.Current.GetState<SavedVariables>();
        Environment.SetEnvironmentVariable(name, value);
    }

    private sealed class SavedVariables : IDisposable
    {
        private readonly IDictionary values = Environment.GetEnvironmentVariables();

        public void Dispose()
        {
            foreach (string name in Environment.GetEnvironmentVariables().Keys)
                Environment.SetEnvironmentVariable(name, null);
            foreach (string name in values.Keys)
                Environment.SetEnvironmentVariable(name, (string?)values[name]);
        }
    }
}

public static class AppContextShim
{
    public static void SetData(string name, object? value)
    {
        Run.Current.GetState<SavedData>().TryAdd(name, AppContext.GetData(name));
        AppContext.SetData(name, value);
    }

    private sealed class SavedData : Dictionary<string, object?>, IDisposable
    {
        public void Dispose()
        {
            foreach (var (name, value) in this)
                AppContext.SetData(name, value);
        }
    }
}

public static class AppDomainShim
{
    public static void SetData(AppDomain domain, string name, object? value) =>
        AppContextShim.SetData(name, value);

    public static Assembly[] GetAssemblies(AppDomain domain) =>
        Array.FindAll(domain.GetAssemblies(), assembly =>
            assembly.IsDynamic || !Run.IsProgramAssembly(assembly) || Run.Current.Program.Contains(assembly)
        );

    public static void AddProcessExit(AppDomain domain, EventHandler handler) =>
        Run.Current.ProcessExit += () => handler(domain, EventArgs.Empty);

    public static void AddUnhandledException(AppDomain domain, UnhandledExceptionEventHandler handler) =>
        Run.Current.UnhandledException += exception =>
            handler(domain, new UnhandledExceptionEventArgs(exception, isTerminating: true));

    public static void AddFirstChanceException(
        AppDomain domain,
        EventHandler<FirstChanceExceptionEventArgs> handler
    ) => Run.Current.GetState<FirstChanceSubscription>().Handlers += handler;

    public static void RemoveFirstChanceException(
        AppDomain domain,
        EventHandler<FirstChanceExceptionEventArgs> handler
    ) => Run.Current.GetState<FirstChanceSubscription>().Handlers -= handler;

    private sealed class FirstChanceSubscription : IDisposable
    {
        public FirstChanceSubscription() => AppDomain.CurrentDomain.FirstChanceException += Forward;

        public EventHandler<FirstChanceExceptionEventArgs>? Handlers { get; set; }

        public void Dispose() => AppDomain.CurrentDomain.FirstChanceException -= Forward;

        private void Forward(object? sender, FirstChanceExceptionEventArgs arguments)
        {
            if (Guard.IsInterrupted() || arguments.Exception is RunInterruptedException)
                return;
            try
            {
                Handlers?.Invoke(sender, arguments);
            }
            catch (RunInterruptedException)
            {
                // An exception from this event ends the runtime. The program's next guard throws it again.
            }
        }
    }
}

/// <summary>A failed assertion would otherwise end the runtime.</summary>
public static class DebugShim
{
    public static void Assert(bool condition) => Assert(condition, null);

    public static void Assert(bool condition, string? message)
    {
        if (!condition)
            Fail(message);
    }

    public static void Assert(bool condition, ref Debug.AssertInterpolatedStringHandler message)
    {
        if (!condition)
            Fail(ToStringAndClear(ref message));
    }

    public static void Assert(bool condition, string? message, string? detail)
    {
        if (!condition)
            Fail(message, detail);
    }

    public static void Assert(
        bool condition,
        ref Debug.AssertInterpolatedStringHandler message,
        ref Debug.AssertInterpolatedStringHandler detail
    )
    {
        if (!condition)
            Fail(ToStringAndClear(ref message), ToStringAndClear(ref detail));
    }

    public static void Assert(bool condition, string? message, string detailFormat, object?[] arguments) =>
        Assert(condition, message, string.Format(detailFormat, arguments));

    public static void Fail(string? message, string? detail) => Fail($"{message} {detail}");

    public static void Fail(string? message) =>
        Guard.Interrupt(InterruptionKind.Crashed, $"Assertion failed. {message}".TrimEnd());

    /// <summary>The handler has no public member that returns its text.</summary>
    [UnsafeAccessor(UnsafeAccessorKind.Method)]
    private static extern string ToStringAndClear(ref Debug.AssertInterpolatedStringHandler handler);
}

public static class TraceShim
{
    public static void Assert(bool condition) => DebugShim.Assert(condition);

    public static void Assert(bool condition, string? message) => DebugShim.Assert(condition, message);

    public static void Assert(bool condition, string? message, string? detail) =>
        DebugShim.Assert(condition, message, detail);

    public static void Fail(string? message) => DebugShim.Fail(message);

    public static void Fail(string? message, string? detail) => DebugShim.Fail(message, detail);

    public static TraceListenerCollection GetListeners() => Run.Current.GetState<RunListeners>().Listeners;

    private sealed class RunListeners : IDisposable
    {
        public TraceListenerCollection Listeners => Trace.Listeners;

        public void Dispose() => Listeners.Clear();
    }
}
