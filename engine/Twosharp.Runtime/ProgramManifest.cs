using System.Runtime.InteropServices;

namespace Twosharp.Runtime;

public readonly record struct SourceLocation(int DocumentIndex, int Line, int Column);

/// <summary>The IL offset at which a statement starts. Entries are ordered by offset within a method.</summary>
public readonly record struct StatementOffset(int MethodToken, int Offset, int LocationIndex);

/// <summary>The values of one line are shown in this order.</summary>
public enum SiteKind : byte
{
    Parameter,
    Variable,
    Expression,
    Return,
}

/// <summary>A place in the program that records values.</summary>
/// <param name="TypeCode">The primitive type that a typed recorder has widened, or else <c>Object</c>.</param>
/// <param name="IsOption">Whether null stands for F#'s <c>None</c>.</param>
public sealed record RecordingSite(
    int LocationIndex,
    SiteKind Kind,
    TypeCode TypeCode,
    bool IsInLambda,
    bool IsOption,
    string Label,
    string? WatchExpression
);

/// <summary>What the runner must know about an instrumented assembly. It travels after the PE image.</summary>
/// <param name="EntryPointToken">Zero for a library.</param>
public sealed record ProgramManifest(
    ProgramLanguage Language,
    int EntryPointToken,
    string[] Paths,
    SourceLocation[] Locations,
    RecordingSite[] Sites,
    StatementOffset[] Statements
)
{
    /// <summary>The payload of an assembly that holds the program's earlier files. Its sites precede this one's.</summary>
    public byte[] LibraryPayload { get; init; } = [];

    /// <summary>Returns <paramref name="assembly"/>, this manifest, and the length of the assembly.</summary>
    public byte[] AppendTo(byte[] assembly)
    {
        using var stream = new MemoryStream();
        using var writer = new BinaryWriter(stream);
        writer.Write(assembly);
        writer.Write((byte)Language);
        writer.Write(EntryPointToken);
        writer.Write(Paths.Length);
        foreach (var path in Paths)
            writer.Write(path);
        WriteStructs(writer, Locations);
        writer.Write(Sites.Length);
        foreach (var site in Sites)
        {
            writer.Write(site.LocationIndex);
            writer.Write((byte)site.Kind);
            writer.Write((byte)site.TypeCode);
            writer.Write(site.IsInLambda);
            writer.Write(site.IsOption);
            writer.Write(site.Label);
            writer.Write(site.WatchExpression ?? "");
        }
        WriteStructs(writer, Statements);
        WriteStructs(writer, LibraryPayload);
        writer.Write(assembly.Length);
        return stream.ToArray();
    }

    internal static ProgramManifest Read(byte[] payload)
    {
        using var reader = new BinaryReader(
            new MemoryStream(payload) { Position = GetAssemblyLength(payload) }
        );
        var language = (ProgramLanguage)reader.ReadByte();
        var entryPointToken = reader.ReadInt32();
        var paths = new string[reader.ReadInt32()];
        for (var index = 0; index < paths.Length; index++)
            paths[index] = reader.ReadString();
        var locations = ReadStructs<SourceLocation>(reader);
        var sites = new RecordingSite[reader.ReadInt32()];
        for (var index = 0; index < sites.Length; index++)
            sites[index] = new RecordingSite(
                reader.ReadInt32(),
                (SiteKind)reader.ReadByte(),
                (TypeCode)reader.ReadByte(),
                reader.ReadBoolean(),
                reader.ReadBoolean(),
                reader.ReadString(),
                reader.ReadString() is [_, ..] watchExpression ? watchExpression : null
            );
        return new(language, entryPointToken, paths, locations, sites, ReadStructs<StatementOffset>(reader))
        {
            LibraryPayload = ReadStructs<byte>(reader),
        };
    }

    internal static int GetAssemblyLength(byte[] payload) =>
        BitConverter.ToInt32(payload, payload.Length - sizeof(int));

    private static void WriteStructs<T>(BinaryWriter writer, T[] items)
        where T : struct
    {
        writer.Write(items.Length);
        writer.Write(MemoryMarshal.AsBytes(items.AsSpan()));
    }

    private static T[] ReadStructs<T>(BinaryReader reader)
        where T : struct
    {
        var items = new T[reader.ReadInt32()];
        reader.BaseStream.ReadExactly(MemoryMarshal.AsBytes(items.AsSpan()));
        return items;
    }
}
