using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>The last successful build, which follows each edit that a shortcut can serve with certainty.</summary>
internal sealed class Baseline(CSharpProgram program, EditableProgram output, List<SourceDiagnostic> warnings)
{
    /// <summary>Each splice may leave unused data and recording sites behind, which a full build discards.</summary>
    private const int MaxSpliceCount = 1000;

    private readonly LiteralPatcher literals = new();
    private readonly Dictionary<string, IncrementalParser> stubParsers = [];
    private INamedTypeSymbol? scriptClass = program.Compilation.ScriptClass;
    private int spliceCount;
    private bool isUsable = SupportsShortcuts(program.Documents);

    public CSharpProgram Program { get; private set; } = program;

    public EditableProgram Output => output;

    private List<SourceDiagnostic> Warnings { get; set; } = warnings;

    /// <summary>Returns the result of building <paramref name="edited"/>, without its assembly, or null when it needs a full build.</summary>
    public async Task<CompileReply?> TryBuildAsync(CSharpProgram edited)
    {
        if (!isUsable || DocumentEdit.Find(Program, edited) is not { } edit || !SupportsShortcuts([edit.New]))
            return null;
        return TryReuse(edited, edit)
            ?? (spliceCount < MaxSpliceCount ? await TryBuildUnitAsync(edited, edit) : null);
    }

    /// <summary>
    /// Caller information puts line numbers and source text into the IL, a file-local type's name depends on its
    /// file, and a type that the program finds by reflection alone can be among those left behind by a splice.
    /// </summary>
    private static bool SupportsShortcuts(IEnumerable<SourceDocument> documents) =>
        !documents.Any(document =>
            document.Content.Contains("CallerLineNumber")
            || document.Content.Contains("CallerArgumentExpression")
            || document.Content.Contains("GetTypes(")
            || document.Trees.Any(tree =>
                tree.GetRoot()
                    .DescendantNodes(node => node is CompilationUnitSyntax or BaseNamespaceDeclarationSyntax)
                    .OfType<MemberDeclarationSyntax>()
                    .Any(ScriptLayouts.IsFileLocal)
            )
        );

    private CompileReply? TryReuse(CSharpProgram edited, DocumentEdit edit)
    {
        if (TokenEdit.Find(edit) is not { } tokens)
            return null;
        if (
            tokens.Literal is { } literal
            && (HasWarningNear(edit, literal.Old) || !literals.TryPatch(output, edited, edit, literal))
        )
            return null;

        edit.MoveManifest(output, tokens.MovePosition);
        Program = edited;
        Warnings = Warnings.ConvertAll(warning => edit.MoveDiagnostic(warning, tokens.MovePosition));
        return new CompileReply(
            Warnings,
            null,
            tokens.Literal is null ? BuildStrategies.Unchanged : BuildStrategies.LiteralPatch
        );
    }

    private bool HasWarningNear(DocumentEdit edit, SyntaxToken token) =>
        edit.Old.GetLineNumber(token.SpanStart) is var line
        && Warnings.Exists(warning =>
            warning.Path == edit.Old.Path && warning.Line <= line && line <= warning.EndLine
        );

    private async Task<CompileReply?> TryBuildUnitAsync(CSharpProgram edited, DocumentEdit edit)
    {
        if (BuildUnit.Find(Program, edited, edit) is not var (oldUnit, newUnit))
            return null;

        var compilation = StubCompilation.Create(edited, newUnit, stubParsers);
        var newScriptClass = newUnit.Kind == BuildUnitKind.TopLevelCode ? compilation.ScriptClass : null;
        if (
            newScriptClass is not null
            && !ScriptMembers.KeepsFunctionsValid(edited, scriptClass!, newScriptClass, output.Module)
        )
            return null;

        var build = new PartialBuild(
            edited,
            newUnit,
            compilation,
            await EmittedAssembly.EmitAsync(compilation)
        );
        if (build.GetDiagnostics() is not { } unitDiagnostics)
            return null;

        var otherWarnings = Warnings
            .Where(warning =>
                !oldUnit.Contains(
                    warning.Path,
                    Program.GetDocument(warning.Path).GetPosition(warning.Line, warning.Column)
                )
            )
            .Select(warning => edit.MoveDiagnostic(warning, edit.MovePosition));
        var diagnostics = DiagnosticConverter.Sort(edited, unitDiagnostics.Concat(otherWarnings));
        if (build.IsSuccess)
        {
            // Stays false if the splice throws.
            isUsable = false;
            if (!build.TrySplice(output, oldUnit, edit))
                return null;
            (Program, Warnings, scriptClass, isUsable) = (
                edited,
                diagnostics,
                newScriptClass ?? scriptClass,
                true
            );
            spliceCount++;
        }
        return new CompileReply(diagnostics, null, BuildStrategies.Partial);
    }
}
