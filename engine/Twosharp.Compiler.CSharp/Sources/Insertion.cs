using System.Text;

namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>In the order that insertions take at one offset.</summary>
internal enum InsertionKind
{
    Usings,
    MainMethodStart,
    BareExpressionStart,
    Receiver,
    BareExpressionEnd,
    MainMethodEnd,
    Stub,
}

/// <summary>Text that is compiled as if it stood at an offset of the user's text. It moves no code to another line.</summary>
internal sealed record Insertion(int Offset, string Text, InsertionKind Kind)
{
    /// <summary>
    /// Applies <paramref name="insertions"/>, which are ordered by offset. One that
    /// <paramref name="isIncluded"/> rejects becomes spaces, so that all results have the same positions.
    /// </summary>
    public static string Apply(
        string content,
        IReadOnlyList<Insertion> insertions,
        Func<Insertion, bool>? isIncluded = null
    )
    {
        if (insertions.Count == 0)
            return content;

        var builder = new StringBuilder();
        var start = 0;
        foreach (var insertion in insertions)
        {
            builder.Append(content, start, insertion.Offset - start);
            builder.Append(
                isIncluded?.Invoke(insertion) ?? true
                    ? insertion.Text
                    : new string(' ', insertion.Text.Length)
            );
            start = insertion.Offset;
        }
        return builder.Append(content, start, content.Length - start).ToString();
    }
}
