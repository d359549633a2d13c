using Twosharp.Instrumentation;

namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>
/// One of the user's files with the syntax trees that stand for it. The trees hold the compiled text: the
/// user's, with insertions. Both have the same lines, and all trees of a document have the same positions.
/// </summary>
internal sealed class SourceDocument(string path, string content, IReadOnlyList<Insertion> insertions)
{
    private readonly EditedText userText = new(content);

    private EditedText CompiledText => field ??= insertions.Count == 0 ? userText : new(CompiledContent);

    public string Path => path;

    public string Content => content;

    public string CompiledContent => field ??= Insertion.Apply(content, insertions);

    /// <summary>One tree, or for a script the tree of its top-level code followed by that of its types.</summary>
    public required IReadOnlyList<SyntaxTree> Trees { get; init; }

    public ScriptOutline? Script { get; init; }

    /// <summary>Set when the text has too many open brackets to be parsed.</summary>
    public int? DeepBracketOffset { get; init; }

    /// <summary>Returns the tree whose code is at <paramref name="position"/> of the compiled text.</summary>
    public SyntaxTree GetTreeAt(int position) =>
        Trees.Count > 1 && Trees[1].GetCompilationUnitRoot().Members.Any(member => IsInside(member, position))
            ? Trees[1]
            : Trees[0];

    public int GetOffset(int line, int column) => userText.GetOffset(line, column);

    /// <summary>Converts the user's line and column to a position in the compiled text.</summary>
    public int GetPosition(int line, int column) => GetPosition(GetOffset(line, column));

    /// <summary>Converts an offset in the user's text to a position in the compiled text.</summary>
    public int GetPosition(int offset) =>
        offset
        + insertions
            .Where(insertion =>
                insertion.Offset < offset
                || (insertion.Offset == offset && insertion.Kind < InsertionKind.BareExpressionEnd)
            )
            .Sum(insertion => insertion.Text.Length);

    /// <summary>Converts a line and column of the compiled text, as a PDB has them, to a position in it.</summary>
    public int GetPosition(SourcePosition compiled) => CompiledText.GetOffset(compiled.Line, compiled.Column);

    public SourcePosition GetCompiledPosition(int position)
    {
        var linePosition = CompiledText.Lines.GetLinePosition(position);
        return new SourcePosition(linePosition.Line + 1, linePosition.Character + 1);
    }

    /// <summary>Returns the line, counted from 1, of a position in the compiled text.</summary>
    public int GetLineNumber(int position) => CompiledText.Lines.IndexOf(position) + 1;

    /// <summary>Converts a span of the compiled text to the user's lines and columns.</summary>
    public SourceRange GetRange(TextSpan span) =>
        GetUserRange(TextSpan.FromBounds(Locate(span.Start).Offset, Locate(span.End).Offset));

    /// <summary>Converts a span of the user's text to lines and columns.</summary>
    public SourceRange GetUserRange(TextSpan span)
    {
        var (start, end) = (
            userText.Lines.GetLinePosition(span.Start),
            userText.Lines.GetLinePosition(span.End)
        );
        return new SourceRange(path, start.Line + 1, start.Character + 1, end.Line + 1, end.Character + 1);
    }

    /// <summary>Returns the insertion that covers <paramref name="position"/> of the compiled text, if any.</summary>
    public Insertion? FindInsertion(int position) => Locate(position).Insertion;

    private static bool IsInside(MemberDeclarationSyntax member, int position) =>
        position >= member.SpanStart
        && (position < member.Span.End || member.GetLastToken(includeZeroWidth: true).IsMissing);

    private (int Offset, Insertion? Insertion) Locate(int position)
    {
        foreach (var insertion in insertions)
        {
            if (position < insertion.Offset)
                break;
            if (position < insertion.Offset + insertion.Text.Length)
                return (insertion.Offset, insertion);
            position -= insertion.Text.Length;
        }
        return (position, null);
    }
}
