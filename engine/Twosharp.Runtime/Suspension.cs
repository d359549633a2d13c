using System.Reflection;
using System.Runtime.CompilerServices;
using Twosharp.Runtime.Scheduling;

namespace Twosharp.Runtime;

/// <summary>
/// Takes a waiting thread off the one stack, so that other threads and the worker's messages get their turn.
/// The blocking call returns at once, and each resumable method up to the thread's first saves its variables and
/// returns. To resume, the first method is called again: each restores its variables and repeats its call.
/// A permit, passed from each caller to its direct callee, proves that the stack holds only resumable methods.
/// </summary>
public static class Suspension
{
    private const nint WaitPermit = -1;

    /// <summary>The handle of the method that is about to be called, or <see cref="WaitPermit"/>, or zero.</summary>
    private static nint permit;

    /// <summary>The thread whose variables are being saved or restored. No other code runs meanwhile.</summary>
    private static SuspendedThread? thread;

    public static void PermitCall(bool isPermitted, RuntimeMethodHandle callee) =>
        permit = isPermitted ? callee.Value : 0;

    public static void PermitWait(bool isPermitted) => permit = isPermitted ? WaitPermit : 0;

    public static void RevokePermit() => permit = 0;

    public static bool TakePermit(RuntimeMethodHandle method) => TakePermit(method.Value);

    /// <summary>Called after each permitted call.</summary>
    public static bool IsSuspending()
    {
        RevokePermit();
        return thread is not null;
    }

    /// <summary>Called on entry to a resumable method.</summary>
    public static bool IsResuming() => thread is not null;

    public static void SaveValue(object? value) => thread!.Values.Push(value);

    public static object? RestoreValue() => thread!.Values.Pop();

    /// <typeparam name="TMachine">The state machine's own type. For another, the builder would start a second task.</typeparam>
    public static void AwaitResumption<TMachine>(ref AsyncTaskMethodBuilder builder, TMachine machine)
        where TMachine : IAsyncStateMachine
    {
        var awaiter = TakeThread(isMain: true);
        builder.AwaitOnCompleted(ref awaiter, ref machine);
    }

    public static void AwaitResumption<TMachine>(ref AsyncTaskMethodBuilder<int> builder, TMachine machine)
        where TMachine : IAsyncStateMachine => AwaitResumption<TMachine, int>(ref builder, machine);

    public static void AwaitResumption<TMachine>(ref AsyncTaskMethodBuilder<object> builder, TMachine machine)
        where TMachine : IAsyncStateMachine => AwaitResumption<TMachine, object>(ref builder, machine);

    /// <summary>Runs the first method of a thread.</summary>
    /// <param name="method">Null for code that must not be suspended.</param>
    /// <param name="callMethod">Calls <paramref name="method"/> and no other user code, on each resumption too.</param>
    internal static void Invoke(MethodBase? method, Action callMethod, Action? onReturn, bool isMain = false)
    {
        permit = method?.MethodHandle.Value ?? 0;
        callMethod();
        if (IsSuspending())
            TakeThread(isMain).OnCompleted(() => Invoke(method, callMethod, onReturn, isMain));
        else
            onReturn?.Invoke();
    }

    internal static void Resume(SuspendedThread suspended)
    {
        thread = suspended;
        suspended.Continuation!();
    }

    /// <summary>Returns the one compiled method that <paramref name="start"/> calls, or null.</summary>
    internal static MethodBase? FindTarget(Delegate start) =>
        start is { HasSingleTarget: true, Method.DeclaringType: not null } ? start.Method : null;

    /// <summary>Begins a suspension, or ends it when the call is repeated. Returns false when the caller must block.</summary>
    internal static bool TryWait(Func<bool> condition, long timeoutMs)
    {
        if (!TakePermit(WaitPermit))
            return false;
        var loop = Run.Current.Loop;
        if (thread is { } resumed)
        {
            thread = null;
            resumed.ContinueOn(loop.CurrentThread!);
            return true;
        }
        if (loop.CurrentThread!.IsInCriticalSection || condition())
            return false;
        thread = new SuspendedThread(loop, loop.BeginWait(condition, timeoutMs));
        return true;
    }

    private static bool TakePermit(nint expected)
    {
        var isPermitted = permit == expected;
        RevokePermit();
        return isPermitted;
    }

    private static void AwaitResumption<TMachine, TResult>(
        ref AsyncTaskMethodBuilder<TResult> builder,
        TMachine machine
    )
        where TMachine : IAsyncStateMachine
    {
        var awaiter = TakeThread(isMain: true);
        builder.AwaitOnCompleted(ref awaiter, ref machine);
    }

    private static SuspendedThread TakeThread(bool isMain)
    {
        var suspended = thread!;
        (thread, suspended.IsMain) = (null, isMain);
        return suspended;
    }
}
