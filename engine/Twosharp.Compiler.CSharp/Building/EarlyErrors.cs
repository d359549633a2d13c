using Twosharp.Compiler.CSharp.Incremental;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Building;

/// <summary>
/// Roslyn reports nothing until it has bound and generated every method. Most errors are in the members just
/// edited, so those are checked before a full build.
/// </summary>
internal static class EarlyErrors
{
    /// <summary>The build binds the members again, so the check is made only for a small share of the program.</summary>
    private const double MaxCheckedShare = 0.25;

    /// <param name="previous">The program of the request before.</param>
    public static List<SourceDiagnostic> Find(CSharpProgram previous, CSharpProgram program)
    {
        var members = program
            .Documents.SelectMany(document => FindEditedMembers(previous, document))
            .ToList();
        if (members.Sum(GetBoundLength) > program.Length * MaxCheckedShare)
            return [];

        var errors = MemberErrors.Find(program.Compilation, members);
        return ScriptLayouts.ChooseFallback(program, errors) is null
            ? DiagnosticConverter.Convert(program, errors)
            : [];
    }

    private static IEnumerable<MemberDeclarationSyntax> FindEditedMembers(
        CSharpProgram previous,
        SourceDocument document
    )
    {
        var previousContent = previous.FindDocument(document.Path)?.CompiledContent ?? "";
        if (previousContent == document.CompiledContent)
            return [];

        var change = EditedText.FindChange(previousContent, document.CompiledContent);
        var span = new TextSpan(change.Span.Start, change.NewLength);
        return document.Trees.SelectMany(tree => MemberErrors.FindMembers(tree, span));
    }

    /// <summary>All top-level code is bound together.</summary>
    private static int GetBoundLength(MemberDeclarationSyntax member) =>
        BuildUnit.IsTopLevelCode(member)
            ? member
                .SyntaxTree.GetCompilationUnitRoot()
                .Members.Where(BuildUnit.IsTopLevelCode)
                .Sum(code => code.Span.Length)
            : member.Span.Length;
}
