using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>A value to record, and where in the IL it is available.</summary>
internal sealed class Observation(
    SiteKind kind,
    string label,
    TypeReference type,
    SourceLocation location,
    Instruction instruction
)
{
    public SiteKind Kind => kind;
    public string Label => label;
    public TypeReference Type => type;
    public SourceLocation Location => location;
    public Instruction Instruction { get; set; } = instruction;
    public Placement Placement { get; set; } = Placement.Before;

    /// <summary>The code that pushes the value. When null, the value is on top of the stack.</summary>
    public List<Instruction>? Load { get; set; }

    public string? WatchExpression { get; init; }
}

internal enum Placement
{
    Before,
    After,
    Prologue,

    /// <summary>The value is copied from the stack before the instruction, and recorded after it.</summary>
    Around,
}
