namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Parses successive versions of one text, reusing the nodes that an edit left alone.</summary>
internal sealed class IncrementalParser(string path)
{
    private SyntaxTree? tree;

    public SyntaxTree Parse(string content, CSharpParseOptions options)
    {
        if (tree is null || !tree.Options.Equals(options))
            tree = CSharpSyntaxTree.ParseText(new EditedText(content), options, path);
        else if (tree.GetText().ToString() != content)
            tree = tree.WithChangedText(new EditedText(content));
        return tree;
    }
}
