namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>A script's members, divided into top-level code and types. Positions are in the user's text.</summary>
internal sealed record ScriptParts(
    CompilationUnitSyntax Root,
    IReadOnlyList<MemberDeclarationSyntax> Code,
    IReadOnlyList<MemberDeclarationSyntax> Types,
    IReadOnlyList<BareExpression> BareExpressions
)
{
    /// <summary>Null for a script that only declares types.</summary>
    public int? CodeStart =>
        Code.Take(1)
            .Select(member => (int?)member.SpanStart)
            .Concat(TopLevelExpressions.Select(expression => (int?)expression.Span.Start))
            .Min();

    private IEnumerable<BareExpression> TopLevelExpressions =>
        BareExpressions.Where(expression => !IsInType(expression.Span.Start));

    public static ScriptParts Create(
        CompilationUnitSyntax root,
        IReadOnlyList<BareExpression> bareExpressions
    )
    {
        var members = root.Members.ToLookup(ScriptLayouts.IsTypeOrNamespace);
        return new ScriptParts(root, [.. members[false]], [.. members[true]], bareExpressions);
    }

    /// <summary>Returns the compiled text with the types blanked.</summary>
    public string GetCodeText(char[] script, IReadOnlyList<Insertion> insertions)
    {
        char[] characters = [.. script];
        foreach (var node in Types.Concat<SyntaxNode>(Root.AttributeLists))
            TextBlanking.BlankNode(characters, node);
        return ApplyInsertions(characters, insertions, isTypesText: false);
    }

    /// <summary>Returns the compiled text with the top-level code blanked.</summary>
    public string GetTypesText(char[] script, IReadOnlyList<Insertion> insertions)
    {
        char[] characters = [.. script];
        foreach (
            var node in Code.Concat<SyntaxNode>(
                Root.Usings.Where(directive => directive.GlobalKeyword != default)
            )
        )
            TextBlanking.BlankNode(characters, node);
        foreach (var expression in TopLevelExpressions)
            TextBlanking.Blank(characters, expression.StatementSpan);
        return ApplyInsertions(characters, insertions, isTypesText: true);
    }

    private string ApplyInsertions(
        char[] characters,
        IReadOnlyList<Insertion> insertions,
        bool isTypesText
    ) =>
        Insertion.Apply(new string(characters), insertions, insertion =>
            insertion.Kind == InsertionKind.Usings || IsInType(insertion.Offset) == isTypesText
        );

    private bool IsInType(int offset) => Types.Any(type => type.SpanStart < offset && offset < type.Span.End);
}
