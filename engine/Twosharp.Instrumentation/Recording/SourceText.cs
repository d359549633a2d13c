using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Reads from source text what the PDB does not hold: where a name is declared, and what a statement assigns to.</summary>
internal static class SourceText
{
    private const int MaximumHeaderLineCount = 12;
    private const int MaximumBindingLineCount = 300;

    private static readonly string[] BindingKeywords =
    [
        "let",
        "use",
        "for",
        "and",
        "with",
        "fun",
        "function",
    ];

    private static int IndexOfWord(string text, string word, int startIndex = 0)
    {
        for (
            var index = text.IndexOf(word, startIndex, StringComparison.Ordinal);
            index >= 0;
            index = text.IndexOf(word, index + 1, StringComparison.Ordinal)
        )
        {
            var end = index + word.Length;
            if (
                (index == 0 || !IsWordCharacter(text[index - 1]))
                && (end == text.Length || !IsWordCharacter(text[end]))
            )
                return index;
        }
        return -1;
    }

    public static bool ContainsWord(string text, string word) => IndexOfWord(text, word) >= 0;

    /// <summary>Whether <c>=</c> follows an occurrence of <paramref name="name"/>, or the tuple that it is in.</summary>
    public static bool IsAssigned(string text, string name)
    {
        for (var index = IndexOfWord(text, name); index >= 0; index = IndexOfWord(text, name, index + 1))
            if (text.AsSpan(index + name.Length).TrimStart() is ['='] or ['=', not ('=' or '>'), ..])
                return true;
        return GetAssignmentTarget(text) is [.., ')'] target && ContainsWord(target, name);
    }

    /// <summary>Returns the target of an assignment, increment or decrement, or null for another statement.</summary>
    public static string? GetAssignmentTarget(string statement)
    {
        var depth = 0;
        for (var index = 0; index < statement.Length; index++)
        {
            var character = statement[index];
            var next = index + 1 < statement.Length ? statement[index + 1] : ' ';
            if (character is '(' or '[' or '{')
                depth++;
            else if (character is ')' or ']' or '}')
                depth--;
            else if (depth > 0)
                continue;
            else if (character == '=' && next is '=' or '>')
                return null;
            else if (character == '=' || (character == '<' && next == '-'))
                return statement.AsSpan(0, index).TrimEnd(" +-*/%&|^<>?:").ToString();
            else if (character is '+' or '-' && next == character)
                return statement.AsSpan().Trim(" +-;").ToString();
        }
        return null;
    }

    /// <summary>Finds the line that declares the parameter <paramref name="name"/>, at or above a position.</summary>
    public static SourceLocation? FindParameter(SourceDocument document, int line, int column, string name)
    {
        for (var current = line; current >= Math.Max(1, line - MaximumHeaderLineCount); current--)
            if (DeclaresParameter(GetCode(document, current, current == line ? column : int.MaxValue), name))
                return document.GetLineStart(current);
        return null;
    }

    /// <summary>
    /// Finds the F# binding of <paramref name="name"/> that a store initialises. F# emits the store after the
    /// bound expression, under the sequence point of its last branch or of an earlier statement.
    /// </summary>
    public static SourceLocation? FindBinding(Statement? previous, Statement? next, string name)
    {
        if (previous is not null && (next?.Document != previous.Document || !Follows(next, previous)))
            next = null;
        if ((next ?? previous)?.Document is not { } document)
            return null;
        var (line, column) = next is null
            ? (previous!.Point.EndLine, previous.Point.EndColumn)
            : (next.Line, next.Point.StartColumn);
        // A binding that is indented further than the next statement is out of scope there.
        var maximumIndentation = next is null ? int.MaxValue : document.GetIndentation(line);

        for (var current = line; current >= Math.Max(1, line - MaximumBindingLineCount); current--)
        {
            var text = document.GetLine(current);
            if (
                text.Contains(name, StringComparison.Ordinal)
                && (current == previous?.Line || document.GetIndentation(current) <= maximumIndentation)
                && IndexOfBinding(GetCode(document, current, current == line ? column : int.MaxValue), name)
                    is >= 0
                        and var index
            )
                return new SourceLocation(document.Index, current, index + 1);
        }
        return null;
    }

    /// <summary>Whether <paramref name="name"/> occurs in <paramref name="code"/> other than before a member access.</summary>
    private static bool DeclaresParameter(string code, string name)
    {
        for (var index = IndexOfWord(code, name); index >= 0; index = IndexOfWord(code, name, index + 1))
            if (!code.AsSpan(index + name.Length).StartsWith('.'))
                return true;
        return false;
    }

    private static bool Follows(Statement statement, Statement other) =>
        statement.Line > other.Point.EndLine
        || (statement.Line == other.Point.EndLine && statement.Point.StartColumn >= other.Point.EndColumn);

    /// <summary>Finds <paramref name="name"/> in the pattern of a binding, loop or match rule.</summary>
    private static int IndexOfBinding(string code, string name)
    {
        for (var index = IndexOfWord(code, name); index >= 0; index = IndexOfWord(code, name, index + 1))
        {
            var prefix = code[..index];
            var patternStart =
                Math.Max(prefix.LastIndexOf('='), prefix.LastIndexOf("->", StringComparison.Ordinal)) + 1;
            var pattern = prefix[patternStart..];
            if (ContainsWord(pattern, "in") || ContainsWord(pattern, "when"))
                continue;
            if (pattern.Contains("| ", StringComparison.Ordinal))
                return index;
            foreach (var keyword in BindingKeywords)
                if (ContainsWord(pattern, keyword))
                    return index;
        }
        return -1;
    }

    /// <summary>Returns the text of a line before <paramref name="column"/>, without a line comment.</summary>
    private static string GetCode(SourceDocument document, int line, int column)
    {
        var text = document.GetLine(line);
        var commentIndex = text.IndexOf("//", StringComparison.Ordinal);
        return text[..Math.Clamp(column - 1, 0, commentIndex < 0 ? text.Length : commentIndex)];
    }

    private static bool IsWordCharacter(char character) =>
        char.IsLetterOrDigit(character) || character == '_';
}
