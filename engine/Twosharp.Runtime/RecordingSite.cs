namespace Twosharp.Runtime;

/// <summary>The values of one line are shown in this order.</summary>
public enum SiteKind : byte
{
    /// <summary>An input of its line: a parameter, or a variable of an F# match rule.</summary>
    Parameter,
    Variable,
    Expression,
    Return,
}

/// <summary>A place in the program that records values.</summary>
/// <param name="TypeCode">The primitive type that a typed recorder has widened, or else <c>Object</c>.</param>
/// <param name="IsOption">Whether null stands for F#'s <c>None</c>.</param>
/// <param name="TupleNames">The declared names of the value's tuple elements, separated by commas.</param>
public sealed record RecordingSite(
    SiteKind Kind,
    TypeCode TypeCode,
    bool IsInLambda,
    bool IsOption,
    string Label,
    string? WatchExpression,
    string TupleNames
)
{
    /// <summary>What the host needs in order to show the site's values.</summary>
    internal string EventFields =>
        field ??= string.Join(
            RunnerEvents.Separator,
            ((int)Kind).ToString(),
            IsInLambda.ToString(),
            Label,
            WatchExpression
        );

    public void Write(BinaryWriter writer)
    {
        writer.Write((byte)Kind);
        writer.Write((byte)TypeCode);
        writer.Write(IsInLambda);
        writer.Write(IsOption);
        writer.Write(Label);
        writer.Write(WatchExpression ?? "");
        writer.Write(TupleNames);
    }

    internal static RecordingSite Read(BinaryReader reader) =>
        new(
            (SiteKind)reader.ReadByte(),
            (TypeCode)reader.ReadByte(),
            reader.ReadBoolean(),
            reader.ReadBoolean(),
            reader.ReadString(),
            reader.ReadString() is [_, ..] watchExpression ? watchExpression : null,
            reader.ReadString()
        );
}
