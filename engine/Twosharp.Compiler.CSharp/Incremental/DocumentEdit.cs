using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Instrumentation;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>The difference between two versions of a file, as one stretch of its compiled text.</summary>
internal sealed class DocumentEdit(SourceDocument oldDocument, SourceDocument newDocument)
{
    private readonly TextChangeRange change = EditedText.FindChange(
        oldDocument.CompiledContent,
        newDocument.CompiledContent
    );

    public SourceDocument Old => oldDocument;

    public SourceDocument New => newDocument;

    public TextSpan OldSpan => change.Span;

    public TextSpan NewSpan => new(change.Span.Start, change.NewLength);

    public int LengthChange => change.NewLength - change.Span.Length;

    public bool IsEmpty => OldSpan.IsEmpty && NewSpan.IsEmpty;

    /// <summary>Returns at least one edit, or null when the programs differ in their files, settings or directives.</summary>
    public static List<DocumentEdit>? FindAll(CSharpProgram oldProgram, CSharpProgram newProgram)
    {
        var (oldCompilation, newCompilation) = (oldProgram.Compilation, newProgram.Compilation);
        var hasSameSettings =
            oldCompilation.AssemblyName == newCompilation.AssemblyName
            && oldCompilation.Options.Equals(newCompilation.Options)
            && oldCompilation.ExternalReferences.SequenceEqual(newCompilation.ExternalReferences)
            && oldCompilation.SyntaxTrees.Length == newCompilation.SyntaxTrees.Length
            && oldCompilation
                .SyntaxTrees.Zip(newCompilation.SyntaxTrees)
                .All(pair => IsSameFile(newProgram, pair.First, pair.Second));
        if (!hasSameSettings)
            return null;

        var edits = oldProgram
            .Documents.Zip(newProgram.Documents)
            .Where(pair => pair.First.Content != pair.Second.Content)
            .DefaultIfEmpty((First: oldProgram.MainDocument, Second: newProgram.MainDocument))
            .Select(pair => new DocumentEdit(pair.First, pair.Second))
            .ToList();
        return edits.TrueForAll(edit => edit.KeepsDirectives()) ? edits : null;
    }

    /// <summary>Maps a position outside the edit. One inside goes to the edit's start.</summary>
    public int MovePosition(int position) =>
        position >= OldSpan.End ? position + LengthChange : Math.Min(position, OldSpan.Start);

    /// <summary>Applies <paramref name="move"/>, which maps offsets in the compiled text, to the program's manifest.</summary>
    public void MoveManifest(EditableProgram program, Func<int, int> move)
    {
        var (firstLine, lastLine) = (Old.GetLineNumber(OldSpan.Start), Old.GetLineNumber(OldSpan.End));
        var lineCountChange = New.GetLineNumber(NewSpan.End) - lastLine;
        program.MovePositions(New.Path, position => position.Line < firstLine ? position
            : position.Line > lastLine ? new SourcePosition(position.Line + lineCountChange, position.Column)
            : New.GetCompiledPosition(move(Old.GetPosition(position))));
    }

    public SourceDiagnostic MoveDiagnostic(SourceDiagnostic diagnostic, Func<int, int> move)
    {
        var hasLocation = diagnostic is not { Line: 1, Column: 1, EndLine: 1, EndColumn: 1 };
        if (diagnostic.Path != New.Path || !hasLocation)
            return diagnostic;

        var (start, end) = (
            Old.GetPosition(diagnostic.Line, diagnostic.Column),
            Old.GetPosition(diagnostic.EndLine, diagnostic.EndColumn)
        );
        var range = New.GetRange(
            TextSpan.FromBounds(move(start), end > start ? move(end - 1) + 1 : move(start))
        );
        return SourceDiagnostic.Create(range, diagnostic.Severity, diagnostic.Code, diagnostic.Message);
    }

    private static bool IsSameFile(CSharpProgram program, SyntaxTree oldTree, SyntaxTree newTree) =>
        oldTree == newTree
        || (
            oldTree.FilePath == newTree.FilePath
            && oldTree.Options.Equals(newTree.Options)
            && program.FindDocument(newTree) is not null
        );

    private bool KeepsDirectives()
    {
        var oldDirectives = TextBlanking.GetDirectives(Old.Trees[0].GetRoot()).ToList();
        var newDirectives = TextBlanking.GetDirectives(New.Trees[0].GetRoot()).ToList();
        return oldDirectives.Count == newDirectives.Count
            && oldDirectives
                .Zip(newDirectives)
                .All(pair =>
                    pair.First is not LineOrSpanDirectiveTriviaSyntax
                    && MovePosition(pair.First.SpanStart) == pair.Second.SpanStart
                    && pair.First.ToString() == pair.Second.ToString()
                );
    }
}
