using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Language;

internal static class SemanticTokens
{
    /// <summary>Classifies the names on the lines from <paramref name="startLine"/> to <paramref name="endLine"/>, inclusive.</summary>
    public static List<SemanticToken> Get(
        CSharpProgram program,
        SourceDocument document,
        int startLine,
        int endLine
    )
    {
        var start = document.GetPosition(startLine, 1);
        var span = TextSpan.FromBounds(
            start,
            Math.Max(start, document.GetPosition(endLine, document.Content.Length + 1))
        );
        var finder = new SymbolFinder(program);
        var tokens = new List<SemanticToken>();
        foreach (var token in document.Trees.SelectMany(tree => tree.GetRoot().DescendantTokens(span)))
        {
            if (!token.IsKind(SyntaxKind.IdentifierToken) || token.IsMissing || !span.Contains(token.Span))
                continue;
            if (
                token.Text is "var" or "dynamic"
                || document.FindInsertion(token.SpanStart) is not null
                || GetKind(finder.Resolve(token)) is not { } kind
            )
                continue;
            var range = document.GetRange(token.Span);
            tokens.Add(new SemanticToken(range.Line, range.Column, token.Span.Length, kind));
        }
        return [.. tokens.Distinct().OrderBy(token => token.Line).ThenBy(token => token.Column)];
    }

    private static string? GetKind(ISymbol? symbol) =>
        symbol switch
        {
            IAliasSymbol alias => GetKind(alias.Target),
            ITypeSymbol
            or IMethodSymbol
            {
                MethodKind: MethodKind.Constructor or MethodKind.StaticConstructor or MethodKind.Destructor
            } => "type",
            IMethodSymbol => "method",
            ILocalSymbol or IRangeVariableSymbol or IFieldSymbol { ContainingType.IsScriptClass: true } =>
                "local",
            IPropertySymbol or IFieldSymbol or IEventSymbol => "property",
            IParameterSymbol => "parameter",
            _ => null,
        };
}
