using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Language;
using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Compiler.CSharp.Watch;

namespace Twosharp.Compiler.CSharp;

/// <summary>Serves all requests from one set of parsed files.</summary>
internal sealed class CSharpCompiler : ILanguageCompiler
{
    private readonly ProgramLoader loader = new();
    private readonly ProgramBuilder builder;
    private WatchScope? watchScope;

    public CSharpCompiler() => builder = new ProgramBuilder(loader);

    public Task WarmUpAsync(WarmUpClient client) => WarmUp.RunAsync(client);

    public Task<CompileReply> CompileAsync(CompileRequest request) => builder.BuildAsync(request);

    public Task<CompileWatchReply> CompileWatchAsync(WatchRequest request) =>
        Task.FromResult(WatchCompiler.Compile(GetWatchScope(), request));

    public Task<CompletionsReply> GetWatchCompletionsAsync(WatchRequest request) =>
        Task.FromResult(
            builder.RunningBuild is null
                ? new CompletionsReply([])
                : WatchCompiler.GetCompletions(GetWatchScope(), request)
        );

    public Task<CompletionsReply> GetCompletionsAsync(PositionRequest request)
    {
        ProgramFile InsertPlaceholder(ProgramFile file) =>
            file.Path == request.Path
                ? file with
                {
                    Content = file.Content.Insert(
                        new EditedText(file.Content).GetOffset(request.Line, request.Column),
                        Completions.Placeholder
                    ),
                }
                : file;

        var (program, document, position) = Locate(
            request with
            {
                Files = [.. request.Files.Select(InsertPlaceholder)],
            }
        );
        var model = program.Compilation.GetSemanticModel(document.GetTreeAt(position));
        return Task.FromResult(new CompletionsReply([.. Completions.Get(model, position, [])]));
    }

    public Task<SignatureHelpReply> GetSignatureHelpAsync(PositionRequest request)
    {
        var (program, document, position) = Locate(request);
        return Task.FromResult(
            SignatureHelp.Get(program.Compilation.GetSemanticModel(document.GetTreeAt(position)), position)
        );
    }

    public Task<SymbolReply> GetSymbolAsync(PositionRequest request)
    {
        var (program, document, position) = Locate(request);
        if (new SymbolFinder(program).Resolve(SymbolFinder.FindName(document, position)) is not { } symbol)
            return Task.FromResult(new SymbolReply(null));

        var description = SymbolDescriptions.Describe(symbol);
        var name = symbol is IMethodSymbol { MethodKind: MethodKind.Constructor }
            ? symbol.ContainingType.Name
            : symbol.Name;
        var definition = symbol
            .OriginalDefinition.Locations.Select(program.GetRange)
            .FirstOrDefault(range => range is not null);
        var item = new SymbolItem(name, description.Kind, definition)
        {
            Signature = description.Signature,
            DocumentationId = description.DocumentationId,
            DocumentationXml = description.DocumentationXml,
        };
        return Task.FromResult(new SymbolReply(item));
    }

    public Task<ReferencesReply> GetReferencesAsync(PositionRequest request)
    {
        var (program, document, position) = Locate(request);
        var finder = new SymbolFinder(program);
        var references = finder.Resolve(SymbolFinder.FindName(document, position)) is { } symbol
            ? finder.FindReferences(symbol)
            : [];
        return Task.FromResult(
            new ReferencesReply([
                .. references.Select(reference => program.GetRange(reference.Token.GetLocation())!),
            ])
        );
    }

    public Task<RenameEditsReply> GetRenameEditsAsync(RenameRequest request) =>
        Task.FromResult(Renaming.Rename(loader, request));

    public Task<QuickFixesReply> GetQuickFixesAsync(PositionRequest request)
    {
        var (program, document, position) = Locate(request);
        return Task.FromResult(new QuickFixesReply([.. UsingFixes.Get(program, document, position)]));
    }

    public Task<SemanticTokensReply> GetSemanticTokensAsync(SemanticTokensRequest request)
    {
        var program = loader.LoadForFile(request, request.Path);
        return Task.FromResult(
            new SemanticTokensReply(
                SemanticTokens.Get(
                    program,
                    program.GetDocument(request.Path),
                    request.StartLine,
                    request.EndLine
                )
            )
        );
    }

    private (CSharpProgram Program, SourceDocument Document, int Position) Locate(PositionRequest request)
    {
        var program = loader.LoadForFile(request, request.Path);
        var document = program.GetDocument(request.Path);
        return (program, document, document.GetPosition(request.Line, request.Column));
    }

    private WatchScope GetWatchScope()
    {
        var build = builder.RunningBuild
            ?? throw new InvalidOperationException("Watch requires a successful build.");
        return watchScope?.Build == build ? watchScope : watchScope = new WatchScope(build);
    }
}
