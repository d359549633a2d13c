using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>The text of one user file.</summary>
internal sealed class SourceDocument(int index, string path, string text)
{
    private string[] Lines => field ??= text.Replace("\r\n", "\n").Split('\n', '\r');

    public int Index => index;
    public string Path => path;
    public bool IsCSharp => path is [.., '.', 'c', 's'] or [.., '.', 'c', 's', 'x'];

    public static Dictionary<string, SourceDocument> CreateAll(IReadOnlyDictionary<string, string> sources)
    {
        var documents = new Dictionary<string, SourceDocument>();
        foreach (var (path, text) in sources)
            documents[path] = new SourceDocument(documents.Count, path, text);
        return documents;
    }

    /// <summary>Returns the text of <paramref name="line"/> (from 1), or "" for a line outside the file.</summary>
    public string GetLine(int line) => line >= 1 && line <= Lines.Length ? Lines[line - 1] : "";

    /// <summary>Returns the location of the first non-blank character of <paramref name="line"/>.</summary>
    public SourceLocation GetLineStart(int line) => new(index, line, GetIndentation(line) + 1);

    public int GetIndentation(int line)
    {
        var lineText = GetLine(line);
        return lineText.Length - lineText.AsSpan().TrimStart().Length;
    }
}

/// <summary>A visible sequence point in a user file.</summary>
internal sealed class Statement(SourceDocument document, SequencePoint point, Instruction firstInstruction)
{
    public SourceDocument Document => document;
    public SequencePoint Point => point;
    public Instruction FirstInstruction { get; set; } = firstInstruction;
    public int Line => point.StartLine;
    public SourceLocation Location => new(document.Index, point.StartLine, point.StartColumn);

    /// <summary>The next statement in the method's IL.</summary>
    public Statement? Next { get; set; }

    /// <summary>The part of the statement that is on its first line.</summary>
    public string Text => field ??= ReadText();

    /// <summary>The statement's first line from where the statement starts.</summary>
    public string RestOfLine => document.GetLine(Line)[Prefix.Length..];

    /// <summary>The text that precedes the statement on its first line.</summary>
    public string Prefix
    {
        get
        {
            var lineText = document.GetLine(Line);
            return lineText[..Math.Clamp(point.StartColumn - 1, 0, lineText.Length)];
        }
    }

    /// <summary>Whether the statement starts the <c>when</c> condition of a pattern.</summary>
    public bool IsGuard => Prefix.TrimEnd(' ', '(').EndsWith(" when", StringComparison.Ordinal);

    private string ReadText()
    {
        var lineText = document.GetLine(Line);
        var start = Math.Clamp(point.StartColumn - 1, 0, lineText.Length);
        var end = point.EndLine == Line ? point.EndColumn - 1 : lineText.Length;
        return lineText[start..Math.Clamp(end, start, lineText.Length)];
    }
}
