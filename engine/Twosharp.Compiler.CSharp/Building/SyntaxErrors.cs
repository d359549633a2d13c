using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Building;

/// <summary>Finds the errors that need no binding. As in <c>csc</c>, a build that has one goes no further.</summary>
internal static class SyntaxErrors
{
    private const string UnexpectedCharacterCode = "CS1056";

    public static List<SourceDiagnostic> Find(CSharpProgram program)
    {
        if (
            program.Documents.Select(FindDeepNesting).FirstOrDefault(range => range is not null) is
            { } deepRange
        )
            return [EngineDiagnostics.CreateNestingTooDeep(deepRange)];

        var parserErrors = program
            .Documents.SelectMany(document => document.Trees)
            .SelectMany(tree => tree.GetDiagnostics())
            .Where(diagnostic => diagnostic.Severity == DiagnosticSeverity.Error);
        List<SourceDiagnostic> errors =
        [
            .. program.LoadErrors,
            .. DiagnosticConverter.Convert(program, parserErrors),
            .. program.Documents.Select(FindMissingLastSemicolon).OfType<SourceDiagnostic>(),
        ];

        // The other errors on the line of a stray character, such as a curly quote, only follow from it.
        var strayLines = errors
            .Where(error => error.Code == UnexpectedCharacterCode)
            .Select(error => (error.Path, error.Line))
            .ToHashSet();
        errors.RemoveAll(error =>
            error.Code != UnexpectedCharacterCode && strayLines.Contains((error.Path, error.Line))
        );
        return DiagnosticConverter.Sort(program, errors);
    }

    private static SourceRange? FindDeepNesting(SourceDocument document) =>
        (
            document.DeepBracketOffset
            ?? document
                .Trees.Select(NestingLimits.FindDeepNode)
                .FirstOrDefault(node => node is not null)
                ?.SpanStart
        )
            is { } position
            ? document.GetRange(new TextSpan(position, 1))
            : null;

    /// <summary>Script mode accepts a last statement without its semicolon, but only a bare expression may lack it.</summary>
    private static SourceDiagnostic? FindMissingLastSemicolon(SourceDocument document) =>
        document.Trees[0].GetCompilationUnitRoot().Members.LastOrDefault()
            is { ContainsDiagnostics: false } member
        && member.GetLastToken(includeZeroWidth: true).IsMissing
            ? DiagnosticConverter.CreateSemicolonExpected(
                document.GetRange(new TextSpan(member.GetLastToken().Span.End, 0))
            )
            : null;
}
