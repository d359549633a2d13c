using Twosharp.Compiler.Protocol;

namespace Twosharp.Compiler;

/// <summary>What a language provides to <see cref="CompilerWorkerService"/>.</summary>
public interface ILanguageCompiler
{
    /// <summary>
    /// Exercises the compiler, so that the memory snapshot holds it warm. Requests go through
    /// <paramref name="client"/> in order to warm their serializers too.
    /// </summary>
    Task WarmUpAsync(WarmUpClient client);

    Task<CompileReply> CompileAsync(CompileRequest request);

    /// <summary>Compiles one expression against the last successful build that was run.</summary>
    Task<CompileWatchReply> CompileWatchAsync(WatchRequest request);

    Task<CompletionsReply> GetWatchCompletionsAsync(WatchRequest request);

    Task<CompletionsReply> GetCompletionsAsync(PositionRequest request);

    Task<SignatureHelpReply> GetSignatureHelpAsync(PositionRequest request);

    Task<SymbolReply> GetSymbolAsync(PositionRequest request);

    Task<ReferencesReply> GetReferencesAsync(PositionRequest request);

    Task<RenameEditsReply> GetRenameEditsAsync(RenameRequest request);

    Task<QuickFixesReply> GetQuickFixesAsync(PositionRequest request);

    Task<SemanticTokensReply> GetSemanticTokensAsync(SemanticTokensRequest request);
}
