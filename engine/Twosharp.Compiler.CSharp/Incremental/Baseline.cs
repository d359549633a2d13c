using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>The last successful build, which follows each edit that a shortcut can serve with certainty.</summary>
internal sealed class Baseline(CSharpProgram program, EditableProgram output, List<SourceDiagnostic> warnings)
{
    /// <summary>Each splice may leave unused data and recording sites behind, which a full build discards.</summary>
    private const int MaxSpliceCount = 1000;

    /// <summary>
    /// Caller information puts line numbers and source text into the IL, a type that is found by reflection alone
    /// can be among those left behind by a splice, and the members of a builder type are used without their names.
    /// </summary>
    private static readonly string[] UnsupportedWords =
    [
        "CallerLineNumber",
        "CallerArgumentExpression",
        "GetTypes(",
        "AsyncMethodBuilder",
        "CollectionBuilder",
    ];

    /// <summary>These warnings about a <c>Main</c> method depend on the other candidates for the entry point.</summary>
    private static readonly string[] EntryPointWarningCodes = ["CS0028", "CS0402", "CS7022", "CS8892"];

    private readonly LiteralPatcher literals = new();
    private readonly Dictionary<string, IncrementalParser> stubParsers = [];
    private readonly StubReferences stubReferences = new();
    private INamedTypeSymbol? scriptClass = program.Compilation.ScriptClass;
    private int spliceCount;
    private bool isUsable =
        SupportsShortcuts(program.Documents)
        && !warnings.Exists(warning => EntryPointWarningCodes.Contains(warning.Code));

    public CSharpProgram Program { get; private set; } = program;

    public EditableProgram Output => output;

    private List<SourceDiagnostic> Warnings { get; set; } = warnings;

    /// <summary>Returns the result of building <paramref name="edited"/>, without its assembly, or null when it needs a full build.</summary>
    public async Task<CompileReply?> TryBuildAsync(CSharpProgram edited)
    {
        if (
            !isUsable
            || DocumentEdit.FindAll(Program, edited) is not { } edits
            || !SupportsShortcuts(edits.Select(edit => edit.New))
        )
            return null;

        var reply = edits is [var edit]
            ? TryReuse(edited, edit)
                ?? await TryBuildUnitAsync(edited, BuildUnit.CreatePlan(Program, edited, edit))
            : null;
        return reply is null && isUsable
            ? await TryBuildUnitAsync(edited, new ChangedTypes(Program, edited).CreatePlan(edits))
            : reply;
    }

    /// <summary>A file-local type's name depends on its file.</summary>
    private static bool SupportsShortcuts(IEnumerable<SourceDocument> documents) =>
        !documents.Any(document =>
            UnsupportedWords.Any(document.Content.Contains)
            || document.Trees.SelectMany(Declarations.GetAll).Any(ScriptLayouts.IsFileLocal)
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

    private async Task<CompileReply?> TryBuildUnitAsync(CSharpProgram edited, BuildPlan? plan)
    {
        if (plan is not { OldUnit: var oldUnit, NewUnit: var newUnit } || spliceCount == MaxSpliceCount)
            return null;

        var compilation = StubCompilation.Create(edited, newUnit, stubParsers, stubReferences);
        var newScriptClass = newUnit.Kind is BuildUnitKind.TopLevelCode or BuildUnitKind.Types
            ? compilation.ScriptClass
            : null;
        if (
            newScriptClass is not null
            && newUnit.Kind == BuildUnitKind.TopLevelCode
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
            .Select(plan.MoveDiagnostic);
        var diagnostics = DiagnosticConverter.Sort(edited, unitDiagnostics.Concat(otherWarnings));
        if (build.IsSuccess)
        {
            // Stays false if the splice throws.
            isUsable = false;
            if (!build.TrySplice(output, plan))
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
