using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>An instrumented assembly with its manifest.</summary>
/// <param name="Assembly">The PE image. It holds no source positions.</param>
public sealed record InstrumentedProgram(byte[] Assembly, ProgramManifest Manifest)
{
    /// <summary>Returns the bytes that the runner loads: the PE image, then the manifest.</summary>
    public byte[] ToPayload() => Manifest.AppendTo(Assembly);

    /// <summary>Adds the assembly that this one references, which was instrumented with the preceding site indexes.</summary>
    public InstrumentedProgram WithLibrary(InstrumentedProgram library) =>
        this with
        {
            Manifest = Manifest with { LibraryPayload = library.ToPayload() },
        };

    /// <summary>
    /// Moves the positions in <paramref name="path"/> after an edit to comments or spacing. The edit must
    /// not join or split lines of code, because the values of one line share their sites.
    /// </summary>
    public InstrumentedProgram MovePositions(string path, Func<SourcePosition, SourcePosition> move)
    {
        var documentIndex = Array.IndexOf(Manifest.Paths, path);
        var locations = (SourceLocation[])Manifest.Locations.Clone();
        foreach (ref var location in locations.AsSpan())
        {
            if (location.DocumentIndex != documentIndex)
                continue;
            var position = move(new SourcePosition(location.Line, location.Column));
            location = new SourceLocation(documentIndex, position.Line, position.Column);
        }
        return new InstrumentedProgram(Assembly, Manifest with { Locations = locations });
    }
}
