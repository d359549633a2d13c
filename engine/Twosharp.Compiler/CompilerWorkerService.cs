using System.Text.Json;
using Twosharp.Compiler.Protocol;
using Twosharp.Hosting;

namespace Twosharp.Compiler;

/// <summary>Translates between the worker's JSON calls and a language's compiler.</summary>
public class CompilerWorkerService(ILanguageCompiler compiler) : IWorkerService
{
    private readonly FileContents fileContents = new();

    public async Task<WorkerReply> HandleAsync(string method, string json, byte[] payload)
    {
        object? reply = method switch
        {
            "warmUp" => await WarmUpAsync(),
            "compile" => await compiler.CompileAsync(Read<CompileRequest>(json)),
            "compileWatch" => await compiler.CompileWatchAsync(Read<WatchRequest>(json)),
            "getWatchCompletions" => await compiler.GetWatchCompletionsAsync(Read<WatchRequest>(json)),
            "getCompletions" => await compiler.GetCompletionsAsync(Read<PositionRequest>(json)),
            "getSignatureHelp" => await compiler.GetSignatureHelpAsync(Read<PositionRequest>(json)),
            "getSymbol" => await compiler.GetSymbolAsync(Read<PositionRequest>(json)),
            "getReferences" => await compiler.GetReferencesAsync(Read<PositionRequest>(json)),
            "getRenameEdits" => await compiler.GetRenameEditsAsync(Read<RenameRequest>(json)),
            "getQuickFixes" => await compiler.GetQuickFixesAsync(Read<PositionRequest>(json)),
            "getSemanticTokens" => await compiler.GetSemanticTokensAsync(Read<SemanticTokensRequest>(json)),
            _ => throw new ArgumentException($"Unknown compiler method '{method}'.", nameof(method)),
        };

        var assembly = (reply as CompileReply)?.Assembly ?? (reply as CompileWatchReply)?.Assembly;
        return new WorkerReply(reply is null ? "{}" : Write(reply), assembly);
    }

    /// <summary>Reports errors while the rest of <paramref name="request"/>'s build is still running.</summary>
    public static void EmitEarlyDiagnostics(
        CompileRequest request,
        IReadOnlyList<SourceDiagnostic> diagnostics
    ) => WorkerEvents.Emit(Write(new EarlyDiagnosticsEvent(request.BuildId, diagnostics)));

    private async Task<object?> WarmUpAsync()
    {
        await compiler.WarmUpAsync(new WarmUpClient(this));
        return null;
    }

    private T Read<T>(string json)
    {
        var request = (T?)JsonSerializer.Deserialize(json, typeof(T), ProtocolJson.Default)
            ?? throw new JsonException($"Expected a {typeof(T).Name}, but the JSON is null.");
        if (request is ProgramRequest program)
            program.Files = fileContents.Restore(program.Files);
        return request;
    }

    private static string Write(object reply) =>
        JsonSerializer.Serialize(reply, reply.GetType(), ProtocolJson.Default);
}
