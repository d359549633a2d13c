namespace Twosharp.Hosting;

/// <summary>The .NET side of one worker: a compiler or the runner.</summary>
public interface IWorkerService
{
    /// <summary>Handles one call from the worker's JavaScript.</summary>
    /// <param name="method">The operation, such as <c>compile</c>.</param>
    /// <param name="json">The operation's arguments.</param>
    /// <param name="payload">Binary input, such as an assembly. Empty when the operation has none.</param>
    Task<WorkerReply> HandleAsync(string method, string json, byte[] payload);
}

/// <summary>The result of <see cref="IWorkerService.HandleAsync"/>.</summary>
public sealed record WorkerReply(string Json, byte[]? Payload = null);
