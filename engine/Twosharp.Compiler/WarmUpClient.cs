using System.Text.Json;
using Twosharp.Compiler.Protocol;
using Twosharp.Hosting;

namespace Twosharp.Compiler;

/// <summary>Sends requests to a compiler as the host does, through JSON.</summary>
public sealed class WarmUpClient(IWorkerService service)
{
    public Task<WorkerReply> SendAsync(string method, object request) =>
        service.HandleAsync(
            method,
            JsonSerializer.Serialize(request, request.GetType(), ProtocolJson.Default),
            []
        );
}
