namespace Twosharp.Instrumentation;

/// <summary>An instrumented assembly with its manifest. Instances are immutable.</summary>
public sealed class InstrumentedProgram
{
    private readonly byte[] assembly;

    internal InstrumentedProgram(byte[] assembly) => this.assembly = assembly;

    /// <summary>Returns the bytes that the runner loads.</summary>
    public byte[] ToPayload() => assembly;
}
