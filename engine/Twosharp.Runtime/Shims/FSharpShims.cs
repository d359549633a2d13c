using System.Runtime.ExceptionServices;
using Microsoft.FSharp.Control;
using Microsoft.FSharp.Core;

namespace Twosharp.Runtime.Shims;

// FSharp.Core is not instrumented, so the members that exit, block or register a wait inside it are replaced whole.

public static class OperatorsShim
{
    public static T Lock<TLock, T>(TLock target, FSharpFunc<Unit, T> action)
        where TLock : class
    {
        MonitorShim.Acquire(target);
        return Operators.Lock(target, action);
    }

    public static T? Exit<T>(int exitCode)
    {
        EnvironmentShim.Exit(exitCode);
        return default;
    }
}

public static class FSharpAsyncShim
{
    public static T RunSynchronously<T>(
        FSharpAsync<T> computation,
        FSharpOption<int>? timeoutMs,
        FSharpOption<CancellationToken>? token
    )
    {
        var source = CancellationTokenSource.CreateLinkedTokenSource(
            token?.Value ?? FSharpAsync.DefaultCancellationToken
        );
        Func<T>? getResult = null;
        void Fail(Exception exception) =>
            getResult = () =>
            {
                ExceptionDispatchInfo.Throw(exception);
                return default;
            };
        FSharpAsync.StartWithContinuations(
            computation,
            FuncConvert.FromAction<T>(value => getResult = () => value),
            FuncConvert.FromAction<Exception>(Fail),
            FuncConvert.FromAction<OperationCanceledException>(Fail),
            source.Token
        );
        Guard.ThrowIfInterrupted();
        if (Blocking.WaitUntil(() => getResult is not null, timeoutMs?.Value ?? Timeout.Infinite))
            return getResult!();
        source.Cancel();
        throw new TimeoutException();
    }

    public static FSharpAsync<FSharpAsync<T>> StartChild<T>(
        FSharpAsync<T> computation,
        FSharpOption<int>? timeoutMs
    ) =>
        timeoutMs is null
            ? FSharpAsync.StartChild(computation, null)
            : Asyncs.Bind(FSharpAsync.StartChild(computation, null), child =>
                Asyncs.Return(
                    Asyncs.GetOrTimeOut(
                        Asyncs.StartWithTimeout(child, timeoutMs.Value),
                        "The operation has timed out."
                    )
                )
            );

    public static FSharpAsync<Unit> SwitchToNewThread() => FSharpAsync.SwitchToThreadPool();

    public static FSharpAsync<bool> AwaitWaitHandle(WaitHandle handle, FSharpOption<int>? timeoutMs) =>
        Asyncs.PollUntil(() => handle.WaitOne(0), timeoutMs?.Value ?? Timeout.Infinite);
}

public static class FSharpMailboxProcessorShim<TMessage>
{
    /// <summary>With a token, the agent waits for messages on a wait handle, which needs a thread of its own.</summary>
    public static FSharpMailboxProcessor<TMessage> Start(
        FSharpFunc<FSharpMailboxProcessor<TMessage>, FSharpAsync<Unit>> body,
        FSharpOption<CancellationToken>? token
    )
    {
        var agent = Create(body, token);
        agent.Start();
        return agent;
    }

    public static FSharpMailboxProcessor<TMessage> Create(
        FSharpFunc<FSharpMailboxProcessor<TMessage>, FSharpAsync<Unit>> body,
        FSharpOption<CancellationToken>? token
    ) =>
        new(
            token is null
                ? body
                : FuncConvert.FromFunc(
                    (FSharpMailboxProcessor<TMessage> agent) =>
                        Asyncs.WithCancellation(body.Invoke(agent), token.Value)
                ),
            null
        );

    public static TReply PostAndReply<TReply>(
        FSharpMailboxProcessor<TMessage> agent,
        FSharpFunc<FSharpAsyncReplyChannel<TReply>, TMessage> buildMessage,
        FSharpOption<int>? timeoutMs
    ) => FSharpAsyncShim.RunSynchronously(PostAndAsyncReply(agent, buildMessage, timeoutMs), null, null);

    public static FSharpOption<TReply>? TryPostAndReply<TReply>(
        FSharpMailboxProcessor<TMessage> agent,
        FSharpFunc<FSharpAsyncReplyChannel<TReply>, TMessage> buildMessage,
        FSharpOption<int>? timeoutMs
    ) => FSharpAsyncShim.RunSynchronously(PostAndTryAsyncReply(agent, buildMessage, timeoutMs), null, null);

    public static FSharpAsync<TReply> PostAndAsyncReply<TReply>(
        FSharpMailboxProcessor<TMessage> agent,
        FSharpFunc<FSharpAsyncReplyChannel<TReply>, TMessage> buildMessage,
        FSharpOption<int>? timeoutMs
    ) =>
        Asyncs.GetOrTimeOut(
            PostAndTryAsyncReply(agent, buildMessage, timeoutMs),
            "MailboxProcessor.PostAndReply timed out."
        );

    public static FSharpAsync<FSharpOption<TReply>?> PostAndTryAsyncReply<TReply>(
        FSharpMailboxProcessor<TMessage> agent,
        FSharpFunc<FSharpAsyncReplyChannel<TReply>, TMessage> buildMessage,
        FSharpOption<int>? timeoutMs
    ) =>
        Asyncs.StartWithTimeout(
            agent.PostAndAsyncReply(buildMessage, Timeout.Infinite),
            timeoutMs?.Value ?? agent.DefaultTimeout
        );

    public static FSharpAsync<TMessage> Receive(
        FSharpMailboxProcessor<TMessage> agent,
        FSharpOption<int>? timeoutMs
    ) =>
        (timeoutMs?.Value ?? agent.DefaultTimeout) < 0
            ? agent.Receive(timeoutMs)
            : Asyncs.GetOrTimeOut(TryReceive(agent, timeoutMs), "Mailbox.Receive timed out.");

    public static FSharpAsync<FSharpOption<TMessage>?> TryReceive(
        FSharpMailboxProcessor<TMessage> agent,
        FSharpOption<int>? timeoutMs
    ) =>
        Asyncs.Bind(
            Asyncs.PollUntil(() => agent.CurrentQueueLength > 0, timeoutMs?.Value ?? agent.DefaultTimeout),
            hasMessage =>
                hasMessage ? agent.TryReceive(Timeout.Infinite) : Asyncs.Return<FSharpOption<TMessage>?>(null)
        );
}

internal static class Asyncs
{
    private const int PollIntervalMs = 5;

    private static FSharpAsyncBuilder Builder => ExtraTopLevelOperators.DefaultAsyncBuilder;

    public static FSharpAsync<T> Return<T>(T value) => Builder.Return(value);

    public static FSharpAsync<TResult> Bind<T, TResult>(
        FSharpAsync<T> computation,
        Func<T, FSharpAsync<TResult>> next
    ) => Builder.Bind(computation, FuncConvert.FromFunc(next));

    public static FSharpAsync<T> GetOrTimeOut<T>(FSharpAsync<FSharpOption<T>?> computation, string message) =>
        Bind(computation, option => Return((option ?? throw new TimeoutException(message)).Value));

    /// <summary>Starts <paramref name="computation"/> now. The result is None if <paramref name="timeoutMs"/> passes first.</summary>
    public static FSharpAsync<FSharpOption<T>?> StartWithTimeout<T>(FSharpAsync<T> computation, int timeoutMs)
    {
        var task = FSharpAsync.StartImmediateAsTask(computation, null);
        return Bind(FSharpAsync.AwaitTask(Task.WhenAny(task, Task.Delay(timeoutMs))), first =>
            Return(first == task ? FSharpOption<T>.Some(task.GetAwaiter().GetResult()) : null)
        );
    }

    /// <summary>Gives false if <paramref name="timeoutMs"/>, when not negative, passes first.</summary>
    public static FSharpAsync<bool> PollUntil(Func<bool> condition, int timeoutMs) =>
        Builder.Delay(
            FuncConvert.FromFunc(() =>
            {
                if (condition())
                    return Return(true);
                // A caller that polls in a loop must let the work that it waits for run.
                if (timeoutMs == 0)
                    return Bind(FSharpAsync.SwitchToThreadPool(), _ => Return(false));
                var remainingMs = timeoutMs < 0 ? timeoutMs : Math.Max(0, timeoutMs - PollIntervalMs);
                return Bind(FSharpAsync.Sleep(PollIntervalMs), _ => PollUntil(condition, remainingMs));
            })
        );

    /// <summary>Runs <paramref name="computation"/> under <paramref name="token"/>, and completes normally when it is cancelled.</summary>
    public static FSharpAsync<Unit> WithCancellation(
        FSharpAsync<Unit> computation,
        CancellationToken token
    ) =>
        FSharpAsync.FromContinuations(
            FuncConvert.FromAction<
                Tuple<
                    FSharpFunc<Unit, Unit>,
                    FSharpFunc<Exception, Unit>,
                    FSharpFunc<OperationCanceledException, Unit>
                >
            >(continuations =>
                FSharpAsync.StartWithContinuations(
                    computation,
                    continuations.Item1,
                    continuations.Item2,
                    FuncConvert.FromAction<OperationCanceledException>(_ =>
                        continuations.Item1.Invoke(null!)
                    ),
                    token
                )
            )
        );
}
