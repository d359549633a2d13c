using System.Buffers;
using System.Text;
using System.Text.Json;
using Twosharp.Hosting;
using Twosharp.Watch.Calls;
using Twosharp.Watch.Tree;

namespace Twosharp.Watch;

/// <summary>Serves the engine host's Watch calls inside the running program. The runner finds it by name.</summary>
public static class WatchService
{
    public static Task<WorkerReply> HandleAsync(string method, string json, byte[] payload)
    {
        using var document = JsonDocument.Parse(json);
        var request = document.RootElement;
        var session = Run.Current.GetState<Session>();
        var runToken = request.GetProperty("runToken").GetInt32();
        if (method == "watchBegin")
            session.RunToken = runToken;

        var buffer = new ArrayBufferWriter<byte>();
        using var writer = new Utf8JsonWriter(buffer);
        // A call that was meant for the previous run must not call a method in this one.
        if (runToken == session.RunToken)
            Dispatch(method, request, payload, session, writer);
        else
            writer.WriteNullValue();
        writer.Flush();
        return Task.FromResult(new WorkerReply(Encoding.UTF8.GetString(buffer.WrittenSpan)));
    }

    private static void Dispatch(
        string method,
        JsonElement request,
        byte[] payload,
        Session session,
        Utf8JsonWriter writer
    )
    {
        switch (method)
        {
            case "watchBegin":
                writer.WriteBooleanValue(true);
                break;
            case "watchEvaluate":
                var instances = ReadInstances(request, session).Select(instance => instance.Value).ToArray();
                var entry = new Entry(
                    Run.Current.LoadAssembly(payload),
                    request.GetProperty("typeName").GetString()!,
                    instances
                );
                session.Entries[GetEntryId(request)] = entry;
                WriteTree(entry, request, writer);
                break;
            case "watchRead":
                var existingEntry = session.Entries[GetEntryId(request)];
                existingEntry.Refresh();
                WriteTree(existingEntry, request, writer);
                break;
            case "watchRemove":
                writer.WriteBooleanValue(session.Entries.Remove(GetEntryId(request)));
                break;
            case "watchGetConstructors":
                CallTarget.WriteAll(CallTargets.ListTypes(), writer);
                break;
            case "watchGetMethods":
                CallTarget.WriteAll(CallTargets.ListReceivers(ReadInstances(request, session)), writer);
                break;
            default:
                throw new ArgumentException($"Watch has no method named {method}.", nameof(method));
        }
    }

    private static string GetEntryId(JsonElement element) => element.GetProperty("entryId").GetString()!;

    private static IEnumerable<(string Name, object? Value)> ReadInstances(
        JsonElement request,
        Session session
    ) =>
        request
            .GetProperty("instances")
            .EnumerateArray()
            .Select(instance =>
                (instance.GetProperty("name").GetString()!, session.Entries[GetEntryId(instance)].Value)
            );

    private static void WriteTree(Entry entry, JsonElement request, Utf8JsonWriter writer)
    {
        var expansions = request
            .GetProperty("expansions")
            .EnumerateObject()
            .ToDictionary(property => property.Name, property => property.Value.GetBoolean());
        new TreeWriter(writer, entry.Cache, expansions).WriteRoot(entry.GetRoot());
    }

    private sealed class Session
    {
        public int? RunToken { get; set; }
        public Dictionary<string, Entry> Entries { get; } = [];
    }
}
