namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Removes code from a text without moving what remains.</summary>
internal static class TextBlanking
{
    /// <summary>Replaces all but the line breaks in <paramref name="span"/> with spaces.</summary>
    public static void Blank(char[] characters, TextSpan span)
    {
        var end = span.End;
        for (var index = span.Start; index < end; index++)
        {
            if (characters[index] is not ('\n' or '\r' or '\u0085' or '\u2028' or '\u2029'))
                characters[index] = ' ';
        }
    }

    /// <summary>Blanks <paramref name="node"/> except for its directives, which may pair with others outside it.</summary>
    public static void BlankNode(char[] characters, SyntaxNode node)
    {
        var start = node.SpanStart;
        foreach (var directive in GetDirectives(node).Where(directive => node.Span.Contains(directive.Span)))
        {
            Blank(characters, TextSpan.FromBounds(start, directive.SpanStart));
            start = directive.FullSpan.End;
        }
        Blank(characters, TextSpan.FromBounds(start, Math.Max(start, node.Span.End)));
    }

    public static IEnumerable<DirectiveTriviaSyntax> GetDirectives(SyntaxNode node) =>
        node.ContainsDirectives
            ? node.DescendantTrivia(child => child.ContainsDirectives)
                .Where(trivia => trivia.IsDirective)
                .Select(trivia => (DirectiveTriviaSyntax)trivia.GetStructure()!)
            : [];
}
