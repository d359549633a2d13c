using System.Globalization;
using System.Text.RegularExpressions;
using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Instrumentation;

namespace Twosharp.Compiler.CSharp.Building;

/// <summary>Restates Roslyn's diagnostics in terms of the text that the user wrote.</summary>
internal static partial class DiagnosticConverter
{
    /// <summary>More than a person reads: a file of binary data can have an error in each character.</summary>
    public const int MaxDiagnosticCount = 500;

    private const string NestingTooDeepCode = "CS8078";

    public static bool IsShown(Diagnostic diagnostic) =>
        diagnostic.Severity != DiagnosticSeverity.Hidden && !diagnostic.IsSuppressed;

    public static List<SourceDiagnostic> Convert(
        CSharpProgram program,
        IEnumerable<Diagnostic> diagnostics
    ) =>
        Sort(
            program,
            diagnostics
                .Where(IsShown)
                .OrderByDescending(diagnostic => diagnostic.Severity)
                .Take(MaxDiagnosticCount)
                .Select(diagnostic => Convert(program, diagnostic))
        );

    public static SourceDiagnostic Convert(CSharpProgram program, InstrumentationError error)
    {
        var range = program.FindDocument(error.Path) is { } document
            ? document.GetRange(
                TextSpan.FromBounds(document.GetPosition(error.Start), document.GetPosition(error.End))
            )
            : EngineDiagnostics.GetFileStart(program.MainDocument.Path);
        return SourceDiagnostic.Create(range, Severities.Error, error.Code, error.Message);
    }

    /// <summary>Orders by file and position, and removes what both trees of a script report.</summary>
    public static List<SourceDiagnostic> Sort(
        CSharpProgram program,
        IEnumerable<SourceDiagnostic> diagnostics
    )
    {
        var paths = program.Documents.Select(document => document.Path).ToList();
        return
        [
            .. diagnostics
                .Distinct()
                .OrderBy(diagnostic => paths.IndexOf(diagnostic.Path))
                .ThenBy(diagnostic => diagnostic.Line)
                .ThenBy(diagnostic => diagnostic.Column)
                .ThenBy(diagnostic => diagnostic.Code + diagnostic.Message, StringComparer.Ordinal),
        ];
    }

    public static SourceDiagnostic Convert(Diagnostic diagnostic, SourceRange range)
    {
        if (diagnostic.Id == NestingTooDeepCode)
            return EngineDiagnostics.CreateNestingTooDeep(range);

        var message = diagnostic
            .GetMessage(CultureInfo.InvariantCulture)
            .Replace(CSharpProgram.ScriptClassName + ".", "");
        message = MissingNamespaces.ReplaceSuggestion(diagnostic, message);
        if (RequiredVersionPattern().Match(message) is { Success: true } match)
            message = EngineDiagnostics.AppendVersionAdvice(
                message,
                match.Groups[1].Value == "7" ? "7" : "latest"
            );

        var severity = diagnostic.Severity switch
        {
            DiagnosticSeverity.Error => Severities.Error,
            DiagnosticSeverity.Warning => Severities.Warning,
            _ => Severities.Info,
        };
        return SourceDiagnostic.Create(range, severity, diagnostic.Id, message);
    }

    public static SourceDiagnostic CreateSemicolonExpected(SourceRange range) =>
        SourceDiagnostic.Create(range, Severities.Error, "CS1002", "; expected");

    /// <param name="span">The diagnostic's span in the document's compiled text.</param>
    public static SourceDiagnostic Convert(SourceDocument document, Diagnostic diagnostic, TextSpan span) =>
        diagnostic.Id == "CS0411"
        && document.FindInsertion(span.Start) is { Kind: InsertionKind.BareExpressionStart } insertion
            ? ConvertValuelessExpression(document, insertion)
            : Convert(diagnostic, document.GetRange(span));

    private static SourceDiagnostic Convert(CSharpProgram program, Diagnostic diagnostic) =>
        program.FindDocument(diagnostic.Location.SourceTree) is { } document
            ? Convert(document, diagnostic, diagnostic.Location.SourceSpan)
            : Convert(diagnostic, EngineDiagnostics.GetFileStart(program.MainDocument.Path));

    /// <summary>A bare expression without a type is what C# takes it for: an unfinished or invalid statement.</summary>
    private static SourceDiagnostic ConvertValuelessExpression(SourceDocument document, Insertion insertion)
    {
        var expression = document.Script!.BareExpressions.First(expression =>
            expression.Span.Start == insertion.Offset
        );
        return expression.HasSemicolon
            ? SourceDiagnostic.Create(
                document.GetUserRange(expression.Span),
                Severities.Error,
                "CS0201",
                "Only assignment, call, increment, decrement, await, and new object expressions can be used as a statement"
            )
            : CreateSemicolonExpected(document.GetUserRange(new TextSpan(expression.Span.End, 0)));
    }

    [GeneratedRegex(@"(?:use|update to) language version '?(\d+)")]
    private static partial Regex RequiredVersionPattern();
}
