using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp;

internal sealed class CSharpCompiler : ILanguageCompiler
{
    private readonly ProgramLoader loader = new();
    private readonly ProgramBuilder builder;

    public CSharpCompiler() => builder = new ProgramBuilder(loader);

    public Task WarmUpAsync(WarmUpClient client) =>
        client.SendAsync("compile", new CompileRequest { Files = [new("Main.csx", "var x = 1;")] });

    public Task<CompileReply> CompileAsync(CompileRequest request) => builder.BuildAsync(request);

    public Task<CompileWatchReply> CompileWatchAsync(WatchRequest request) =>
        throw new NotImplementedException();

    public Task<CompletionsReply> GetWatchCompletionsAsync(WatchRequest request) =>
        throw new NotImplementedException();

    public Task<CompletionsReply> GetCompletionsAsync(PositionRequest request) =>
        throw new NotImplementedException();

    public Task<SignatureHelpReply> GetSignatureHelpAsync(PositionRequest request) =>
        throw new NotImplementedException();

    public Task<SymbolReply> GetSymbolAsync(PositionRequest request) => throw new NotImplementedException();

    public Task<ReferencesReply> GetReferencesAsync(PositionRequest request) =>
        throw new NotImplementedException();

    public Task<RenameEditsReply> GetRenameEditsAsync(RenameRequest request) =>
        throw new NotImplementedException();

    public Task<QuickFixesReply> GetQuickFixesAsync(PositionRequest request) =>
        throw new NotImplementedException();

    public Task<SemanticTokensReply> GetSemanticTokensAsync(SemanticTokensRequest request) =>
        throw new NotImplementedException();
}
