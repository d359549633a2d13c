using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>An instrumented assembly with its manifest.</summary>
/// <param name="Assembly">The PE image. It holds no source positions.</param>
public sealed record InstrumentedProgram(byte[] Assembly, ProgramManifest Manifest)
{
    /// <summary>Returns the bytes that the runner loads: the PE image, then the manifest.</summary>
    public byte[] ToPayload() => Manifest.AppendTo(Assembly);

    /// <summary>Adds the assemblies that this one references, which were instrumented with the preceding site indexes.</summary>
    public InstrumentedProgram WithLibraries(byte[][] payloads) =>
        this with
        {
            Manifest = Manifest with { LibraryPayloads = payloads },
        };

    /// <summary>
    /// Moves the positions in <paramref name="path"/> after an edit to comments or spacing. The edit must
    /// not join or split lines of code, because the values of one line share their sites.
    /// </summary>
    public InstrumentedProgram MovePositions(string path, Func<SourcePosition, SourcePosition> move)
    {
        var documentIndex = Array.IndexOf(Manifest.Paths, path);
        SourceLocation Move(SourceLocation location)
        {
            var position = move(new SourcePosition(location.Line, location.Column));
            return new SourceLocation(documentIndex, position.Line, position.Column);
        }

        SiteEntry[] sites = [.. Manifest.Sites];
        foreach (ref var site in sites.AsSpan())
            if (site.Location.DocumentIndex == documentIndex)
                site = new SiteEntry(site.DataOffset, Move(site.Location));

        StatementOffset[] statements = [.. Manifest.Statements];
        foreach (ref var statement in statements.AsSpan())
            if (statement.Location.DocumentIndex == documentIndex)
                statement = new StatementOffset(
                    statement.MethodToken,
                    statement.Offset,
                    Move(statement.Location)
                );

        return new InstrumentedProgram(Assembly, Manifest with { Sites = sites, Statements = statements });
    }
}
