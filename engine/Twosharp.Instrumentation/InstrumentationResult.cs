namespace Twosharp.Instrumentation;

/// <summary>A position in a source file. Both numbers start at 1.</summary>
public readonly record struct SourcePosition(int Line, int Column);

/// <summary>An error for a call that Twosharp refuses. <c>Path</c> is empty when the call has no source position.</summary>
public sealed record InstrumentationError(
    string Path,
    SourcePosition Start,
    SourcePosition End,
    string Code,
    string Message
);

/// <summary><c>Program</c> is null when there are errors.</summary>
public sealed record InstrumentationResult(
    InstrumentedProgram? Program,
    IReadOnlyList<InstrumentationError> Errors
);
