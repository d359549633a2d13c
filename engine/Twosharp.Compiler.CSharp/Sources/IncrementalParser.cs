namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Parses successive versions of one text, reusing the nodes that an edit left alone.</summary>
internal sealed class IncrementalParser(string path)
{
    private SyntaxTree? tree;

    public SyntaxTree Parse(string content, CSharpParseOptions options)
    {
        if (tree is null || !tree.Options.Equals(options))
            return tree = CSharpSyntaxTree.ParseText(new EditedText(content), options, path);
        if (tree.GetText().ToString() == content)
            return tree;

        tree = tree.WithChangedText(new EditedText(content));
        // After a reused node, Roslyn reports a missing token at the next token, which may be on a later line.
        if (FindErrorSpan(tree.GetRoot()) is { } errorSpan)
            tree = tree.WithChangedText(new EditedText(content) { ReparsedSpan = errorSpan });
        return tree;
    }

    /// <summary>Returns the span from the token before the first error to the end of the last one.</summary>
    private static TextSpan? FindErrorSpan(SyntaxNode root)
    {
        if (!root.ContainsDiagnostics)
            return null;
        var spans = root.GetDiagnostics()
            .Select(diagnostic => diagnostic.Location.SourceSpan)
            .DefaultIfEmpty(root.FullSpan)
            .ToList();
        var previousToken = root.FindToken(spans.Min(span => span.Start)).GetPreviousToken();
        return TextSpan.FromBounds(previousToken.FullSpan.Start, spans.Max(span => span.End));
    }
}
