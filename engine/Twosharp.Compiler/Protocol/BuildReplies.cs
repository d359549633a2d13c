using System.Text.Json.Serialization;

namespace Twosharp.Compiler.Protocol;

/// <summary>Lines and columns start at 1, and the end is exclusive.</summary>
public sealed record SourceRange(string Path, int Line, int Column, int EndLine, int EndColumn);

public static class Severities
{
    public const string Error = "error";
    public const string Warning = "warning";
    public const string Info = "info";
}

public sealed record SourceDiagnostic(
    string Path,
    int Line,
    int Column,
    int EndLine,
    int EndColumn,
    string Severity,
    string Code,
    string Message
)
{
    [JsonIgnore]
    public bool IsError => Severity == Severities.Error;

    public static SourceDiagnostic Create(SourceRange range, string severity, string code, string message) =>
        new(range.Path, range.Line, range.Column, range.EndLine, range.EndColumn, severity, code, message);
}

/// <summary>The values of <see cref="CompileReply.Strategy"/>: how much work a build did.</summary>
public static class BuildStrategies
{
    public const string Full = "full";
    public const string Unchanged = "unchanged";
    public const string LiteralPatch = "literalPatch";
    public const string Partial = "partial";
}

/// <param name="Assembly">The instrumented assembly, or null when there is nothing to run.</param>
public sealed record CompileReply(
    IReadOnlyList<SourceDiagnostic> Diagnostics,
    [property: JsonIgnore] byte[]? Assembly,
    string Strategy = BuildStrategies.Full
);

/// <param name="TypeName">The expression's static type as source text, or <c>void</c>.</param>
public sealed record CompileWatchReply(
    IReadOnlyList<SourceDiagnostic> Diagnostics,
    string TypeName,
    [property: JsonIgnore] byte[]? Assembly
);

/// <summary>Errors that are known before the reply to <c>compile</c>.</summary>
public sealed record EarlyDiagnosticsEvent(string? BuildId, IReadOnlyList<SourceDiagnostic> Diagnostics)
{
    public string Type => "diagnostics";
}
