namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Parses successive versions of one text, reusing the nodes that an edit left alone.</summary>
internal sealed class IncrementalParser(string path)
{
    private SyntaxTree? tree;

    public SyntaxTree Parse(string content, CSharpParseOptions options)
    {
        if (tree is not null && tree.Options.Equals(options))
        {
            if (tree.GetText().ToString() == content)
                return tree;
            tree = tree.WithChangedText(new EditedText(content));
            // After a reused node, Roslyn reports a missing token at the next token, which may be on a later line.
            if (!tree.GetRoot().ContainsDiagnostics)
                return tree;
        }
        return tree = CSharpSyntaxTree.ParseText(new EditedText(content), options, path);
    }
}
