using System.Reflection;
using System.Runtime.InteropServices.JavaScript;
using System.Runtime.Loader;
using System.Runtime.Versioning;
using Twosharp.Hosting;

namespace Twosharp.Worker;

/// <summary>
/// Connects a worker's JavaScript to its <see cref="IWorkerService"/>. Only numbers, strings and byte arrays
/// cross the boundary: a marshalled task or delegate would keep state in JavaScript, which a memory snapshot
/// does not hold.
/// </summary>
[SupportedOSPlatform("browser")]
public static partial class Bridge
{
    private const string ModuleName = "bridge";

    private static IWorkerService? service;

    /// <summary>Required of an executable, and never called.</summary>
    public static void Main() { }

    /// <summary>
    /// Calls each import once. The first call of an import binds it in JavaScript, so it must precede the
    /// restoration of a snapshot. JavaScript ignores these calls.
    /// </summary>
    [JSExport]
    public static void BindImports()
    {
        ReadAssembly("");
        EmitEvent("");
        CompleteCall(0, "", null);
        FailCall(0, "");
    }

    [JSExport]
    public static void CreateService(string typeName)
    {
        AssemblyLoadContext.Default.Resolving += LoadAssembly;
        WorkerEvents.Listener = EmitEvent;
        var serviceType = Type.GetType(typeName, throwOnError: true)!;
        service = (IWorkerService)Activator.CreateInstance(serviceType)!;
    }

    [JSExport]
    public static void BeginCall(int callId, string method, string json, byte[] payload) =>
        _ = RunCallAsync(callId, method, json, payload);

    [JSExport]
    public static void CollectGarbage() => GC.Collect();

    private static async Task RunCallAsync(int callId, string method, string json, byte[] payload)
    {
        try
        {
            // A continuation posted to a program's synchronization context would be lost with that program.
            var reply = await service!.HandleAsync(method, json, payload).ConfigureAwait(false);
            CompleteCall(callId, reply.Json, reply.Payload);
        }
        catch (Exception exception)
        {
            FailCall(callId, exception.ToString());
        }
    }

    private static Assembly? LoadAssembly(AssemblyLoadContext context, AssemblyName name) =>
        ReadAssembly(name.Name ?? "") is { } image
            ? AssemblyLoader.Load(context, new MemoryStream(image))
            : null;

    [JSImport("readAssembly", ModuleName)]
    private static partial byte[]? ReadAssembly(string name);

    [JSImport("emitEvent", ModuleName)]
    private static partial void EmitEvent(string json);

    [JSImport("completeCall", ModuleName)]
    private static partial void CompleteCall(int callId, string json, byte[]? payload);

    [JSImport("failCall", ModuleName)]
    private static partial void FailCall(int callId, string error);
}
