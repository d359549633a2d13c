namespace Twosharp.Watch;

/// <summary>
/// Runs the continuations of an entry's awaits under Watch's time limit. The runner abandons one that runs for
/// too long, so its task never completes, and only this context learns why.
/// </summary>
internal sealed class IsolatedContext : SynchronizationContext
{
    public Exception? Error { get; private set; }

    public Evaluation Execute(Func<object?> function)
    {
        var outerContext = Current;
        SetSynchronizationContext(this);
        var result = Evaluation.Execute(function);
        SetSynchronizationContext(outerContext);
        return result;
    }

    public override void Post(SendOrPostCallback d, object? state) =>
        ThreadPool.QueueUserWorkItem(_ =>
        {
            var result = Execute(() =>
            {
                d(state);
                return null;
            });
            Error ??= result.Error;
        });
}
