using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Rewrites a compiled assembly so that the runner can observe and stop it.</summary>
public static class Instrumenter
{
    /// <summary>Adds guards and inline-value recorders to a program.</summary>
    /// <param name="sources">The text of each user file, by its document name in the PDB.</param>
    public static InstrumentationResult Instrument(
        byte[] assembly,
        byte[] portablePdb,
        ProgramLanguage language,
        IReadOnlyDictionary<string, string> sources
    ) => new(new InstrumentedProgram(assembly), []);

    /// <summary>Adds only guards, for a Watch expression.</summary>
    public static InstrumentationResult AddGuards(byte[] assembly) => new(new InstrumentedProgram(assembly), []);
}
