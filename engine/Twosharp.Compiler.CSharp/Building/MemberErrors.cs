using Twosharp.Compiler.CSharp.Incremental;

namespace Twosharp.Compiler.CSharp.Building;

/// <summary>Checks some members of a program without binding the others or generating code.</summary>
internal static class MemberErrors
{
    /// <summary>Returns the innermost members of <paramref name="tree"/> that touch <paramref name="span"/>.</summary>
    public static IEnumerable<MemberDeclarationSyntax> FindMembers(SyntaxTree tree, TextSpan span) =>
        tree.GetRoot()
            .DescendantNodes(span, IsContainer)
            .OfType<MemberDeclarationSyntax>()
            .Where(member => !IsContainer(member) && member.Span.IntersectsWith(span));

    public static List<Diagnostic> Find(
        Compilation compilation,
        IEnumerable<MemberDeclarationSyntax> members
    ) =>
        [
            .. members
                // All top-level code is bound together.
                .GroupBy(member => BuildUnit.IsTopLevelCode(member) ? member.Parent! : member)
                .SelectMany(group =>
                    compilation
                        .GetSemanticModel(group.Key.SyntaxTree)
                        .GetDiagnostics(TextSpan.FromBounds(group.First().SpanStart, group.Last().Span.End))
                )
                .Where(diagnostic => diagnostic.Severity == DiagnosticSeverity.Error),
        ];

    private static bool IsContainer(SyntaxNode node) =>
        node
            is CompilationUnitSyntax
                or BaseNamespaceDeclarationSyntax
                or TypeDeclarationSyntax { Members: [_, ..] };
}
