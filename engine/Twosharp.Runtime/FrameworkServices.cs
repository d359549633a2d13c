using Twosharp.Hosting;

namespace Twosharp.Runtime;

/// <summary>Connects the bundled frameworks to the app for one run.</summary>
/// <param name="runId">Keeps the call ids of different runs apart. A replay uses the same one.</param>
internal sealed class FrameworkServices(string runId, Journal journal) : IProgramRun
{
    private readonly Dictionary<string, Action<string>> handlers = [];
    private readonly Dictionary<string, TaskCompletionSource<string>> pendingCalls = [];
    private readonly Dictionary<Type, object> states = [];
    private readonly Queue<Action> flushes = new();
    private int callCount;
    private bool isDisposed;

    public bool HasPendingCalls => pendingCalls.Count > 0;
    public bool HasSubscribers => handlers.Count > 0;
    public bool HasPendingFlushes => flushes.Count > 0;

    public void Send(string channel, string payload) => Emit(channel, null, payload);

    public void Subscribe(string channel, Action<string> handler)
    {
        // The handler sees the subscriber's culture and async-local values.
        var context = ExecutionContext.Capture();
        handlers[channel] =
            handlers.GetValueOrDefault(channel)
            + (
                payload =>
                {
                    if (context is not null)
                        ExecutionContext.Restore(context);
                    handler(payload);
                }
            );
    }

    public Task<string> CallAsync(string channel, string payload)
    {
        var callId = $"{runId}-{++callCount}";
        var completion = pendingCalls[callId] = new TaskCompletionSource<string>();
        Emit(channel, callId, payload);
        return completion.Task;
    }

    public void ScheduleFlush(Action flush) => flushes.Enqueue(flush);

    public T GetState<T>()
        where T : class, new()
    {
        if (!states.TryGetValue(typeof(T), out var state))
            states[typeof(T)] = state = new T();
        return (T)state;
    }

    public void Dispatch(ExternalEvent programEvent)
    {
        if (programEvent.CallId is null)
            handlers.GetValueOrDefault(programEvent.Channel!)?.Invoke(programEvent.Payload);
        else if (pendingCalls.Remove(programEvent.CallId, out var completion))
            completion.SetResult(programEvent.Payload);
    }

    public void RunFlushes()
    {
        while (flushes.TryDequeue(out var flush))
            flush();
    }

    /// <summary>Nothing is sent from here on: the app resets its side when the run state changes.</summary>
    public void DisposeStates()
    {
        isDisposed = true;
        foreach (var state in states.Values.ToArray())
            (state as IDisposable)?.Dispose();
    }

    private void Emit(string channel, string? callId, string payload)
    {
        if (!journal.IsReplaying && !isDisposed)
            RunnerEvents.Emit("programMessage", channel, callId, payload);
    }
}
