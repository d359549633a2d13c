using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Instrumentation;
using TypeParts = System.Linq.ILookup<string, Microsoft.CodeAnalysis.CSharp.Syntax.MemberDeclarationSyntax>;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// Plans the build of whole types: those whose text an edit changed, those that mention a member whose signature
/// it changed, and those that derive from them. Types of one simple name count as one, and so does all top-level code.
/// </summary>
internal sealed class ChangedTypes(CSharpProgram oldProgram, CSharpProgram newProgram)
{
    /// <summary>Beyond this share of the program, a full build is as quick.</summary>
    private const double MaxRebuiltShare = 0.6;

    private readonly TypeParts oldParts = GetParts(oldProgram);
    private readonly TypeParts newParts = GetParts(newProgram);

    /// <summary>Returns null when <paramref name="edits"/> need a full build.</summary>
    public BuildPlan? CreatePlan(List<DocumentEdit> edits)
    {
        if (
            edits.Exists(edit => GetOutline(edit.Old) != GetOutline(edit.New))
            || FindRebuiltNames() is not { } names
        )
            return null;

        var (oldUnit, newUnit) = (CreateUnit(oldParts, names), CreateUnit(newParts, names));
        if (
            newUnit.Members.Count == 0
            || newUnit.Members.Sum(member => member.Span.Length) > newProgram.Length * MaxRebuiltShare
            || !CanRebuild(oldProgram, oldUnit)
            || !CanRebuild(newProgram, newUnit)
        )
            return null;

        var shifts = edits.ToDictionary(edit => edit.New.Path, edit => GetLineShifts(edit, names));
        int GetShift(string path, int line) =>
            shifts.GetValueOrDefault(path)?.FindLast(entry => entry.OldLine <= line).Shift ?? 0;
        return new BuildPlan(
            oldUnit,
            newUnit,
            program =>
            {
                foreach (var path in shifts.Keys)
                    program.MovePositions(path, position =>
                        position with
                        {
                            Line = position.Line + GetShift(path, position.Line),
                        }
                    );
            },
            diagnostic =>
                diagnostic with
                {
                    Line = diagnostic.Line + GetShift(diagnostic.Path, diagnostic.Line),
                    EndLine = diagnostic.EndLine + GetShift(diagnostic.Path, diagnostic.Line),
                }
        );
    }

    private static TypeParts GetParts(CSharpProgram program) =>
        program
            .Compilation.SyntaxTrees.SelectMany(Declarations.GetAll)
            .Where(member => member is not BaseNamespaceDeclarationSyntax)
            .ToLookup(BuildUnit.GetOwnerName);

    private static BuildUnit CreateUnit(TypeParts parts, HashSet<string> names) =>
        new(BuildUnitKind.Types, [.. names.SelectMany(name => parts[name])]);

    /// <summary>Returns a file's usings, attributes and namespace headers, with their positions.</summary>
    private static string GetOutline(SourceDocument document) =>
        string.Concat(
            document
                .Trees.SelectMany(tree =>
                    tree.GetRoot()
                        .DescendantTokens(node =>
                            node is BaseNamespaceDeclarationSyntax or not MemberDeclarationSyntax
                        )
                )
                .Where(token => token.Kind() is not (SyntaxKind.CloseBraceToken or SyntaxKind.EndOfFileToken))
                .Select(token => $"{token} {token.SpanStart} ")
        );

    private static bool IsUnchanged(MemberDeclarationSyntax oldPart, MemberDeclarationSyntax newPart) =>
        oldPart == newPart
        || (GetContext(oldPart) == GetContext(newPart) && oldPart.ToString() == newPart.ToString());

    /// <summary>Describes where <paramref name="part"/> stands, except for its line.</summary>
    private static (string Path, int Column, string Namespace) GetContext(MemberDeclarationSyntax part) =>
        (
            part.SyntaxTree.FilePath,
            part.GetLocation().GetLineSpan().StartLinePosition.Character,
            Declarations.GetNamespaceName(part)
        );

    private static bool DerivesFromAny(MemberDeclarationSyntax part, IEnumerable<string> typeNames) =>
        part.DescendantNodes(node => node is TypeDeclarationSyntax)
            .Any(node => node is BaseListSyntax && Declarations.MentionsAny(node, typeNames));

    /// <summary>Inline values are gathered by line, so a type must not share one.</summary>
    private static bool CanRebuild(CSharpProgram program, BuildUnit unit) =>
        unit
            .Members.Select(member => program.FindDocument(member.SyntaxTree))
            .OfType<SourceDocument>()
            .Distinct()
            .All(document =>
                document
                    .Trees.SelectMany(Declarations.GetAll)
                    .Where(ScriptLayouts.IsTypeOrNamespace)
                    .All(type => BuildUnit.HasOwnLines(document, type))
            );

    private HashSet<string>? FindRebuiltNames()
    {
        var names = oldParts
            .Concat(newParts)
            .Select(parts => parts.Key)
            .Distinct()
            .Where(name =>
                oldParts[name].Count() != newParts[name].Count()
                || oldParts[name].Zip(newParts[name], IsUnchanged).Contains(false)
            )
            .ToHashSet();
        List<MemberDeclarationSyntax> GetTypes(TypeParts parts) =>
            [.. names.SelectMany(name => parts[name]).Where(ScriptLayouts.IsTypeOrNamespace)];

        var (oldTypes, newTypes) = (GetTypes(oldParts), GetTypes(newParts));
        if (
            SignatureChanges.FindNames(oldTypes, newTypes, newProgram) is not { } removedNames
            || SignatureChanges.FindNames(newTypes, oldTypes, oldProgram) is not { } addedNames
        )
            return null;

        var memberNames = removedNames.Union(addedNames).ToList();
        names.UnionWith(FindNames(part => Declarations.MentionsAny(part, memberNames)));
        AddDerivedTypes(names);
        return names;
    }

    private List<string> FindNames(Func<MemberDeclarationSyntax, bool> isSelected) =>
        [.. newParts.Where(parts => parts.Any(isSelected)).Select(parts => parts.Key)];

    private void AddDerivedTypes(HashSet<string> names)
    {
        var aliases = newProgram
            .Compilation.SyntaxTrees.SelectMany(tree =>
                tree.GetRoot()
                    .DescendantNodes(node => node is CompilationUnitSyntax or BaseNamespaceDeclarationSyntax)
            )
            .Select(node => (node as UsingDirectiveSyntax)?.Alias?.Name.Identifier.ValueText)
            .OfType<string>()
            .ToList();
        for (var added = names.ToList(); added.Count > 0; )
        {
            var baseNames = added
                .SelectMany(name => newParts[name])
                .SelectMany(part => part.DescendantNodesAndSelf(node => node is TypeDeclarationSyntax))
                .OfType<TypeDeclarationSyntax>()
                .Select(type => type.Identifier.ValueText)
                .Concat(aliases)
                .ToList();
            added = FindNames(part => DerivesFromAny(part, baseNames)).FindAll(names.Add);
        }
    }

    /// <summary>Returns by how many lines each kept declaration of a file has moved, in their old order.</summary>
    private List<(int OldLine, int Shift)> GetLineShifts(DocumentEdit edit, HashSet<string> rebuiltNames) =>
        [
            .. oldParts
                .Where(parts => !rebuiltNames.Contains(parts.Key))
                .SelectMany(parts => parts.Zip(newParts[parts.Key]))
                .Where(pair => edit.Old.Trees.Contains(pair.First.SyntaxTree))
                .Select(pair =>
                    (
                        Old: edit.Old.GetLineNumber(pair.First.SpanStart),
                        New: edit.New.GetLineNumber(pair.Second.SpanStart)
                    )
                )
                .Select(lines => (lines.Old, lines.New - lines.Old))
                .Order(),
        ];
}
