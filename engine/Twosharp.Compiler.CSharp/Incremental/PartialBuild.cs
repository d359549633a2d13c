using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Instrumentation;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>One unit, compiled among stubs.</summary>
internal sealed class PartialBuild(
    CSharpProgram program,
    BuildUnit unit,
    CSharpCompilation compilation,
    EmittedAssembly emitted
)
{
    public bool IsSuccess => emitted.IsSuccess;

    /// <summary>Returns the unit's diagnostics, or null when a full build might report others.</summary>
    public List<SourceDiagnostic>? GetDiagnostics()
    {
        var diagnostics = new List<SourceDiagnostic>();
        foreach (var diagnostic in emitted.Diagnostics.Where(DiagnosticConverter.IsShown))
        {
            var isError = diagnostic.Severity == DiagnosticSeverity.Error;
            if (
                program.FindDocument(diagnostic.Location.SourceTree) is { } document
                && GetSpan(document, diagnostic.Location) is var span
                && unit.Contains(document.Path, span.Start)
            )
                diagnostics.Add(DiagnosticConverter.Convert(document, diagnostic, span));
            else if (isError)
                return null;
        }
        var mayNeedOtherLayout =
            !IsSuccess && ScriptLayouts.ChooseFallback(program, emitted.Diagnostics) is not null;
        return
            mayNeedOtherLayout
            || emitted.Diagnostics.Any(MayNameTopLevelLocal)
            || diagnostics.Count > DiagnosticConverter.MaxDiagnosticCount
            ? null
            : diagnostics;
    }

    /// <summary>Returns false when the unit cannot be spliced. <paramref name="target"/> is then unusable.</summary>
    public bool TrySplice(EditableProgram target, BuildPlan plan)
    {
        try
        {
            return target.TryReplaceMethods(
                () => Splice(target.Module, plan.OldUnit),
                plan.OldUnit.CreateLineFilter(),
                () => plan.MoveManifest(target),
                program.GetCompiledSources()
            );
        }
        // Cecil throws ArgumentException when kept code refers to a member that the splice removed.
        catch (Exception exception) when (exception is SpliceException or ArgumentException)
        {
            return false;
        }
    }

    private ModuleChange Splice(Mono.Cecil.ModuleDefinition target, BuildUnit oldUnit)
    {
        var stub = Instrumenter.ReadModule(emitted.Image, emitted.Pdb);
        if (unit.Kind == BuildUnitKind.Types)
            return TypeSplicer.Splice(
                stub,
                target,
                [.. oldUnit.Members.Concat(unit.Members).Select(BuildUnit.GetOwnerName)]
            );

        var replacesFields = unit.Kind == BuildUnitKind.TopLevelCode && compilation.ScriptClass is not null;
        return MethodSplicer.Splice(stub, target, GetMethods(), replacesFields);
    }

    private static TextSpan GetSpan(SourceDocument document, Location location)
    {
        var lineSpan = location.GetLineSpan();
        int GetPosition(LinePosition position) =>
            document.GetPosition(new SourcePosition(position.Line + 1, position.Character + 1));
        return TextSpan.FromBounds(
            GetPosition(lineSpan.StartLinePosition),
            GetPosition(lineSpan.EndLinePosition)
        );
    }

    /// <summary>With the top-level statements present, such a name gets a more specific error.</summary>
    private bool MayNameTopLevelLocal(Diagnostic diagnostic)
    {
        if (
            diagnostic.Id != "CS0103"
            || unit.Kind == BuildUnitKind.TopLevelCode
            || program.Compilation.ScriptClass is not null
        )
            return false;
        var name = diagnostic.Location.SourceTree!.GetText().ToString(diagnostic.Location.SourceSpan);
        return program
            .Compilation.SyntaxTrees.SelectMany(tree =>
                tree.GetCompilationUnitRoot().Members.OfType<GlobalStatementSyntax>()
            )
            .Any(statement =>
                statement.ToString().Contains(name)
                && statement.DescendantTokens().Any(token => token.Text == name)
            );
    }

    private List<IMethodSymbol> GetMethods()
    {
        if (unit.Kind == BuildUnitKind.TopLevelCode)
            return
            [
                compilation.ScriptClass is { } script
                    ? ScriptMembers.GetInitializer(script)
                    : compilation.GetEntryPoint(CancellationToken.None)!,
            ];

        var original = unit.Members[0];
        var start = original.SyntaxTree.GetLineSpan(original.Span).StartLinePosition;
        var tree = compilation.SyntaxTrees.First(stub => stub.FilePath == original.SyntaxTree.FilePath);
        var member = tree.GetRoot()
            .FindToken(tree.GetText().Lines.GetPosition(start))
            .Parent!.FirstAncestorOrSelf<MemberDeclarationSyntax>()!;

        var model = compilation.GetSemanticModel(tree);
        IMethodSymbol?[] methods = model.GetDeclaredSymbol(
            unit.Kind == BuildUnitKind.Constructors ? member.Parent! : member
        ) switch
        {
            INamedTypeSymbol type => [.. type.Constructors.Where(MethodSplicer.IsEmitted)],
            IPropertySymbol property => [property.GetMethod, property.SetMethod],
            IEventSymbol @event => [@event.AddMethod, @event.RemoveMethod],
            var method => [(IMethodSymbol?)method],
        };
        return [.. methods.OfType<IMethodSymbol>()];
    }
}
