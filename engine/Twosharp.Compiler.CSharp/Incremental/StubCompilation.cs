using System.Text;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// Reduces a program to one unit and the declarations that it may depend on, without their bodies. A type or a
/// script's variable is needed if its name occurs anywhere in the text of what is needed.
/// </summary>
internal sealed class StubCompilation
{
    private readonly CSharpProgram program;
    private readonly BuildUnit unit;
    private readonly HashSet<SyntaxNode> unitMembers;
    private readonly HashSet<SyntaxNode> needed = [];
    private readonly Dictionary<SyntaxTree, string> textsByTree = [];

    private StubCompilation(CSharpProgram program, BuildUnit unit)
    {
        this.program = program;
        this.unit = unit;
        unitMembers = [.. unit.Members];
    }

    /// <summary>The unit's code has the same lines and columns in the result as in <paramref name="program"/>.</summary>
    /// <param name="parsers">Keeps the stubs' trees between builds.</param>
    public static CSharpCompilation Create(
        CSharpProgram program,
        BuildUnit unit,
        Dictionary<string, IncrementalParser> parsers,
        StubReferences references
    )
    {
        var texts = new StubCompilation(program, unit).FindNeededTexts();
        var original = program.Compilation;

        SyntaxTree Parse(string path, string text, CSharpParseOptions options) =>
            (
                parsers.TryGetValue(path, out var parser)
                    ? parser
                    : parsers[path] = new IncrementalParser(path)
            ).Parse(text, options);

        var trees = original
            .SyntaxTrees.Where(texts.ContainsKey)
            .Select(tree => Parse(tree.FilePath, texts[tree], (CSharpParseOptions)tree.Options))
            .ToList();
        var namespaces = original
            .SyntaxTrees.SelectMany(Declarations.GetAll)
            .Select(Declarations.GetNamespaceName)
            .Distinct()
            .Where(name => name.Length > 0);
        if (
            string.Concat(namespaces.Select(name => $"namespace {name} {{ }}\n")) is
            { Length: > 0 } namespacesText
        )
            trees.Add(Parse("<namespaces>", namespacesText, program.Settings.ParseOptions));

        var hasTopLevelCode = trees.Exists(tree =>
            tree.Options.Kind == SourceCodeKind.Script
            || tree.GetCompilationUnitRoot().Members.Any(SyntaxKind.GlobalStatement)
        );
        var options =
            hasTopLevelCode
            || (unit.Kind == BuildUnitKind.Types && unit.Members.Any(CompilationFactory.DeclaresMain))
                ? original.Options
                : original.Options.WithOutputKind(OutputKind.DynamicallyLinkedLibrary);
        return references.GetEmptyCompilation(original, trees).WithOptions(options).AddSyntaxTrees(trees);
    }

    private static IEnumerable<string> GetNames(MemberDeclarationSyntax member) =>
        member switch
        {
            _ when Declarations.GetTypeName(member) is { } typeName => Declarations.GetSpellings(typeName),
            FieldDeclarationSyntax { Declaration: { Type.IsVar: true } declaration } =>
                declaration.Variables.Select(variable => variable.Identifier.ValueText),
            GlobalStatementSyntax { SyntaxTree.Options.Kind: SourceCodeKind.Regular } =>
            [
                Declarations.TopLevelClassName,
            ],
            _ => [],
        };

    private static bool AffectsOtherFiles(CompilationUnitSyntax root) =>
        root.AttributeLists.Count > 0 || root.Usings.Any(directive => directive.GlobalKeyword != default);

    /// <summary>In a script, <c>out var x</c> and patterns declare members too.</summary>
    private static bool DeclaresExpressionVariable(MemberDeclarationSyntax member) =>
        member
            .DescendantNodes(node => node is not (BlockSyntax or AnonymousFunctionExpressionSyntax))
            .Any(node => node is SingleVariableDesignationSyntax)
        || member is GlobalStatementSyntax { Statement: LabeledStatementSyntax };

    /// <summary>A stub is mostly blanks, through which each of a large program's names would be searched.</summary>
    private static string RemoveBlankLines(string text)
    {
        var result = new StringBuilder();
        var rest = text.AsSpan();
        while (rest.IndexOfAnyExcept(' ', '\r', '\n') is >= 0 and var start)
        {
            rest = rest[start..];
            var lineLength = rest.IndexOf('\n') is >= 0 and var end ? end + 1 : rest.Length;
            result.Append(rest[..lineLength]);
            rest = rest[lineLength..];
        }
        return result.ToString();
    }

    private Dictionary<SyntaxTree, string> FindNeededTexts()
    {
        var trees = program.Compilation.SyntaxTrees;
        var isInScript = unit.Members.Any(member => member.SyntaxTree.Options.Kind == SourceCodeKind.Script);
        var usableTrees = trees
            .Where(tree => isInScript || tree.Options.Kind == SourceCodeKind.Regular)
            .ToList();
        var candidates = usableTrees.SelectMany(Declarations.GetAll).ToList();

        needed.UnionWith(unit.Members.SelectMany(member => member.AncestorsAndSelf()));
        needed.UnionWith(candidates.Where(Declarations.IsUsedWithoutName));
        if (!isInScript && unit.Kind == BuildUnitKind.TopLevelCode)
            needed.UnionWith(
                candidates.Where(member => GetNames(member).Contains(Declarations.TopLevelClassName))
            );
        if (isInScript && unit.Kind != BuildUnitKind.TopLevelCode)
            needed.UnionWith(
                candidates.Where(member =>
                    BuildUnit.IsTopLevelCode(member) && DeclaresExpressionVariable(member)
                )
            );

        var changedTrees = needed
            .Select(node => node.SyntaxTree)
            .Concat(
                usableTrees.Where(tree =>
                    tree.Options.Kind == SourceCodeKind.Script
                    || AffectsOtherFiles(tree.GetCompilationUnitRoot())
                )
            )
            .ToHashSet();
        while (changedTrees.Count > 0)
        {
            foreach (var tree in changedTrees)
                textsByTree[tree] = CreateText(tree);

            var searchedText = string.Concat(changedTrees.Select(GetSearchedText).Select(RemoveBlankLines));
            var named = candidates.FindAll(member =>
                !needed.Contains(member) && GetNames(member).Any(searchedText.Contains)
            );
            needed.UnionWith(named);
            changedTrees = [.. named.Select(member => member.SyntaxTree)];
        }
        return textsByTree;
    }

    /// <summary>A script's stub declares all its variables, so only the names in its other code count as uses.</summary>
    private string GetSearchedText(SyntaxTree tree) =>
        tree.Options.Kind == SourceCodeKind.Script && unit.Kind != BuildUnitKind.TopLevelCode
            ? CreateText(tree, omitsUnusedVariables: true)
            : textsByTree[tree];

    private string CreateText(SyntaxTree tree, bool omitsUnusedVariables = false)
    {
        var text = new StubText(tree);
        var isScript = tree.Options.Kind == SourceCodeKind.Script;
        foreach (var member in Declarations.GetAll(tree).Where(member => !unitMembers.Contains(member)))
        {
            var isNeeded = needed.Contains(member);
            if (isScript && isNeeded && member is GlobalStatementSyntax or FieldDeclarationSyntax)
                continue;
            if (member is GlobalStatementSyntax)
                text.Remove(member, isNeeded ? "{}" : "");
            else if (
                !isNeeded
                && (
                    !isScript
                    || (
                        omitsUnusedVariables
                        && member is FieldDeclarationSyntax { Declaration.Type.IsVar: true }
                    )
                )
            )
                text.Remove(member);
            else
                RemoveBodies(text, member);
        }
        return text.ToString();
    }

    /// <summary>The fields for a primary constructor's parameters count among the members, and so shift the unit's ordinal.</summary>
    private bool MayCaptureParameter(MemberDeclarationSyntax member) =>
        member.Parent == unit.Members[0].Parent
        && member is not BaseTypeDeclarationSyntax
        && member.Parent is TypeDeclarationSyntax { ParameterList: { } list } and not RecordDeclarationSyntax
        && list.Parameters.Any(parameter => member.ToString().Contains(parameter.Identifier.Text));

    private void RemoveBodies(StubText text, MemberDeclarationSyntax member)
    {
        if (member is not TypeDeclarationSyntax type)
            text.RemoveBody(member);
        else
            foreach (
                var child in type.Members.Where(child =>
                    !unitMembers.Contains(child) && !MayCaptureParameter(child)
                )
            )
                RemoveBodies(text, child);
    }
}
