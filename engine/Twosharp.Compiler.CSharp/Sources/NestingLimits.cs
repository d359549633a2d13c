namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>
/// Refuses nesting at which Roslyn would overflow the stack, or take minutes. Parts of its parser recurse
/// without a guard, so brackets are counted before parsing.
/// </summary>
internal static class NestingLimits
{
    private const int MaxBracketDepth = 200;
    private const int MaxTreeDepth = 1000;

    /// <summary>Returns the offset of the first bracket that is too deep.</summary>
    public static int? FindDeepBracket(string content)
    {
        // The quick count includes brackets in strings and comments, so the lexer has to confirm it.
        if (FindDeepBracket(content.AsSpan()) is null)
            return null;

        var code = new char[content.Length];
        foreach (var token in SyntaxFactory.ParseTokens(content).Where(token => token.Span.Length == 1))
            code[token.SpanStart] = token.Text[0];
        return FindDeepBracket(code);
    }

    /// <summary>Returns a node that is too deep, such as a term of a very long sum.</summary>
    public static SyntaxNode? FindDeepNode(SyntaxTree tree)
    {
        var pending = new Stack<(SyntaxNode Node, int Depth)>([(tree.GetRoot(), 0)]);
        while (pending.TryPop(out var entry))
        {
            if (entry.Depth > MaxTreeDepth)
                return entry.Node;

            // Each level takes about one character at least, so short nodes need no visit.
            foreach (
                var child in entry
                    .Node.ChildNodes()
                    .Where(child => entry.Depth + child.FullSpan.Length > MaxTreeDepth)
            )
                pending.Push((child, entry.Depth + 1));
        }
        return null;
    }

    private static int? FindDeepBracket(ReadOnlySpan<char> text)
    {
        var (depth, angleDepth) = (0, 0);
        for (var index = 0; index < text.Length; index++)
        {
            switch (text[index])
            {
                case '(' or '[' or '{' when ++depth > MaxBracketDepth:
                case '<' when ++angleDepth > MaxBracketDepth:
                    return index;
                case ')' or ']' or '}':
                    (depth, angleDepth) = (Math.Max(depth - 1, 0), 0);
                    break;
                case '>' or ';' or '=' or '&' or '|' or ':':
                    angleDepth = 0;
                    break;
            }
        }
        return null;
    }
}
