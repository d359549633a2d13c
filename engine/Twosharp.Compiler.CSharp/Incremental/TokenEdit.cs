using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

internal readonly record struct TokenPair(SyntaxToken Old, SyntaxToken New);

/// <summary>An edit that keeps every token on its line of code, and changes the text of at most one literal.</summary>
internal sealed class TokenEdit(DocumentEdit edit, List<TokenPair> pairs, TokenPair? literal)
{
    /// <summary>Null for an edit to comments and spacing alone.</summary>
    public TokenPair? Literal => literal;

    public static TokenEdit? Find(DocumentEdit edit)
    {
        var pairs = new List<TokenPair>();
        if (
            !edit.IsEmpty
            && !edit
                .Old.Trees.Zip(edit.New.Trees)
                .All(trees => TryPairTokens(edit, trees.First, trees.Second, pairs))
        )
            return null;

        pairs.Sort((left, right) => left.Old.SpanStart - right.Old.SpanStart);
        var code = pairs.FindAll(pair => !pair.Old.IsKind(SyntaxKind.EndOfFileToken));
        if (!code.Zip(code.Skip(1)).All(neighbors => KeepsLayout(edit, neighbors.First, neighbors.Second)))
            return null;

        return pairs.FindAll(pair => pair.Old.Text != pair.New.Text) switch
        {
            [] => new TokenEdit(edit, pairs, null),
            [{ New.Parent: LiteralExpressionSyntax } pair]
                when !IsQuotedByCompiler(pair.New) && !IsInAssignmentTarget(pair.New) => new TokenEdit(
                edit,
                pairs,
                pair
            ),
            _ => null,
        };
    }

    /// <summary>Maps a position of the old compiled text, which keeps its distance from the token that it is in.</summary>
    public int MovePosition(int position) =>
        pairs.FindLast(pair => pair.Old.Span.Contains(position)) is { Old.RawKind: not 0 } found
            ? Math.Min(found.New.SpanStart + position - found.Old.SpanStart, found.New.Span.End - 1)
            : edit.MovePosition(position);

    /// <summary>Pairs the tokens from the last one before the edit to the first one behind it.</summary>
    private static bool TryPairTokens(
        DocumentEdit edit,
        SyntaxTree oldTree,
        SyntaxTree newTree,
        List<TokenPair> pairs
    )
    {
        var (oldToken, newToken) = (
            FindTokenBefore(oldTree, edit.OldSpan.Start),
            FindTokenBefore(newTree, edit.NewSpan.Start)
        );
        if (oldToken.Span.End < edit.OldSpan.Start && oldToken.Span != newToken.Span)
            return false;

        while (oldToken.RawKind == newToken.RawKind)
        {
            pairs.Add(new TokenPair(oldToken, newToken));
            if (
                oldToken.IsKind(SyntaxKind.EndOfFileToken)
                || (
                    oldToken.SpanStart > edit.OldSpan.End
                    && newToken.SpanStart == oldToken.SpanStart + edit.LengthChange
                )
            )
                return true;
            (oldToken, newToken) = (GetNextToken(oldToken), GetNextToken(newToken));
        }
        return false;
    }

    private static SyntaxToken FindTokenBefore(SyntaxTree tree, int position)
    {
        var token = tree.GetRoot().FindToken(position);
        while (token.Span.End >= position && token.GetPreviousToken() is { RawKind: not 0 } previous)
            token = previous;
        return token;
    }

    private static SyntaxToken GetNextToken(SyntaxToken token) =>
        token.GetNextToken() is { RawKind: not 0 } next
            ? next
            : token.SyntaxTree!.GetCompilationUnitRoot().EndOfFileToken;

    /// <summary>Inline values are gathered by line, and labelled with the text of an assignment's target.</summary>
    private static bool KeepsLayout(DocumentEdit edit, TokenPair first, TokenPair second)
    {
        if (first.Old.Span == second.Old.Span)
            return true;

        var oldGap = edit.Old.CompiledContent.AsSpan()[first.Old.Span.End..second.Old.SpanStart];
        var newGap = edit.New.CompiledContent.AsSpan()[first.New.Span.End..second.New.SpanStart];
        if (oldGap.SequenceEqual(newGap))
            return true;
        if (
            oldGap.ContainsAny('\n', '\r') != newGap.ContainsAny('\n', '\r')
            || IsQuotedByCompiler(second.New)
        )
            return false;

        // A statement's label comes from the first of its lines, comments included.
        var statement = second.New.Parent!.FirstAncestorOrSelf<StatementSyntax>();
        var isInsideStatement =
            statement is not null and not BlockSyntax && statement.SpanStart <= first.New.SpanStart;
        return !isInsideStatement
            || (!IsInAssignmentTarget(second.New) && oldGap.IsWhiteSpace() && newGap.IsWhiteSpace());
    }

    private static bool IsInAssignmentTarget(SyntaxToken token) =>
        token
            .Parent!.AncestorsAndSelf()
            .TakeWhile(node => node is not StatementSyntax)
            .Any(node =>
                node is AssignmentExpressionSyntax assignment
                    ? assignment.Left.Span.Contains(token.Span)
                    : BareExpressions.IsAssignment(node)
            );

    /// <summary>These library methods receive the source text of an argument, through <c>CallerArgumentExpression</c>.</summary>
    private static bool IsQuotedByCompiler(SyntaxToken token) =>
        token
            .Parent!.Ancestors()
            .OfType<InvocationExpressionSyntax>()
            .Any(call =>
                call.ArgumentList.Span.Contains(token.Span)
                && call.Expression.GetLastToken().Text is var name
                && (name == "Assert" || name.StartsWith("ThrowIf", StringComparison.Ordinal))
            );
}
