using System.Collections.Immutable;
using System.Text;

namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>
/// Source text that can tell the incremental parser how it differs from another. It has a constant
/// checksum, because nothing reads the PDB's checksums and hashing is slow in the interpreter.
/// </summary>
internal sealed class EditedText(string content) : SourceText(ConstantChecksum)
{
    private static readonly ImmutableArray<byte> ConstantChecksum = [.. new byte[20]];

    /// <summary>The part to parse again, when the text itself has not changed.</summary>
    public TextSpan? ReparsedSpan { get; init; }

    public override Encoding Encoding => Encoding.UTF8;

    public override int Length => content.Length;

    public override char this[int position] => content[position];

    /// <summary>Returns the smallest single replacement that turns one text into the other.</summary>
    public static TextChangeRange FindChange(string oldContent, string newContent)
    {
        var start = oldContent.AsSpan().CommonPrefixLength(newContent);
        var (oldEnd, newEnd) = (oldContent.Length, newContent.Length);
        while (oldEnd > start && newEnd > start && oldContent[oldEnd - 1] == newContent[newEnd - 1])
        {
            oldEnd--;
            newEnd--;
        }
        return new TextChangeRange(TextSpan.FromBounds(start, oldEnd), newEnd - start);
    }

    /// <summary>Returns the offset of a line and column that start at 1, or the nearest one that exists.</summary>
    public int GetOffset(int line, int column)
    {
        var textLine = Lines[Math.Clamp(line - 1, 0, Lines.Count - 1)];
        return textLine.Start + Math.Clamp(column - 1, 0, textLine.End - textLine.Start);
    }

    public override IReadOnlyList<TextChangeRange> GetChangeRanges(SourceText oldText) =>
        [
            ReparsedSpan is { } span
                ? new TextChangeRange(span, span.Length)
                : FindChange(oldText.ToString(), content),
        ];

    public override void CopyTo(int sourceIndex, char[] destination, int destinationIndex, int count) =>
        content.CopyTo(sourceIndex, destination, destinationIndex, count);

    public override string ToString() => content;

    public override string ToString(TextSpan span) => content.Substring(span.Start, span.Length);
}
