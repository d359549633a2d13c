namespace Twosharp.Hosting;

/// <summary>Sends messages to the worker's JavaScript, also while a call is still running.</summary>
public static class WorkerEvents
{
    /// <summary>Receives each event's JSON synchronously. The worker sets it at startup.</summary>
    public static Action<string>? Listener { get; set; }

    public static void Emit(string json) => Listener?.Invoke(json);
}
