using System.Runtime.InteropServices;

namespace Twosharp.Runtime;

public readonly record struct SourceLocation(int DocumentIndex, int Line, int Column);

/// <summary>The IL offset at which a statement starts. The entries of a method are adjacent, and ordered by offset.</summary>
public readonly record struct StatementOffset(int MethodToken, int Offset, SourceLocation Location);

/// <param name="DataOffset">Where <see cref="ProgramManifest.SiteData"/> holds the site's <see cref="RecordingSite"/>.</param>
public readonly record struct SiteEntry(int DataOffset, SourceLocation Location);

/// <summary>An edited literal, which the IL loads from a static field.</summary>
/// <param name="Value">The field's value, as text in the invariant culture.</param>
public sealed record LiteralField(int FieldToken, string Value);

/// <summary>
/// What the runner must know about an instrumented assembly. It travels after the PE image. All that grows with
/// the program is in arrays of structs, which are copied without interpreting any code per element.
/// </summary>
/// <param name="EntryPointToken">Zero for a library.</param>
/// <param name="FirstSiteIndex">The index by which the IL refers to the first of <paramref name="Sites"/>.</param>
public sealed record ProgramManifest(
    ProgramLanguage Language,
    int EntryPointToken,
    string[] Paths,
    int FirstSiteIndex,
    SiteEntry[] Sites,
    byte[] SiteData,
    StatementOffset[] Statements
)
{
    /// <summary>The fields whose clearing makes the loaded assembly as new, or null when it must be loaded again.</summary>
    public int[]? StaticFieldTokens { get; init; }

    public LiteralField[] Literals { get; init; } = [];

    /// <summary>The payloads of the assemblies with the program's earlier code, in order. Their sites precede this one's.</summary>
    public byte[][] LibraryPayloads { get; init; } = [];

    /// <summary>Returns <paramref name="assembly"/>, this manifest, and the length of the assembly.</summary>
    public byte[] AppendTo(byte[] assembly)
    {
        var writer = SharedWriter.Instance;
        writer.BaseStream.SetLength(0);
        writer.Write(assembly);
        writer.Write((byte)Language);
        writer.Write(EntryPointToken);
        writer.Write(Paths.Length);
        foreach (var path in Paths)
            WriteStructs<char>(writer, path);
        writer.Write(FirstSiteIndex);
        WriteStructs<SiteEntry>(writer, Sites);
        WriteStructs<byte>(writer, SiteData);
        WriteStructs<StatementOffset>(writer, Statements);
        writer.Write(StaticFieldTokens is not null);
        if (StaticFieldTokens is not null)
            WriteStructs<int>(writer, StaticFieldTokens);
        writer.Write(Literals.Length);
        foreach (var literal in Literals)
        {
            writer.Write(literal.FieldToken);
            WriteStructs<char>(writer, literal.Value);
        }
        writer.Write(LibraryPayloads.Length);
        foreach (var payload in LibraryPayloads)
            WriteStructs<byte>(writer, payload);
        writer.Write(assembly.Length);
        return ((MemoryStream)writer.BaseStream).ToArray();
    }

    internal static ProgramManifest Read(byte[] payload)
    {
        using var reader = new BinaryReader(
            new MemoryStream(payload) { Position = GetAssemblyLength(payload) }
        );
        return new(
            (ProgramLanguage)reader.ReadByte(),
            reader.ReadInt32(),
            ReadObjects(reader, ReadText),
            reader.ReadInt32(),
            ReadStructs<SiteEntry>(reader),
            ReadStructs<byte>(reader),
            ReadStructs<StatementOffset>(reader)
        )
        {
            StaticFieldTokens = reader.ReadBoolean() ? ReadStructs<int>(reader) : null,
            Literals = ReadObjects(reader, reader => new LiteralField(reader.ReadInt32(), ReadText(reader))),
            LibraryPayloads = ReadObjects(reader, ReadStructs<byte>),
        };
    }

    internal static int GetAssemblyLength(byte[] payload) =>
        BitConverter.ToInt32(payload, payload.Length - sizeof(int));

    private static void WriteStructs<T>(BinaryWriter writer, ReadOnlySpan<T> items)
        where T : struct
    {
        writer.Write(items.Length);
        writer.Write(MemoryMarshal.AsBytes(items));
    }

    private static T[] ReadStructs<T>(BinaryReader reader)
        where T : struct
    {
        var items = new T[reader.ReadInt32()];
        reader.BaseStream.ReadExactly(MemoryMarshal.AsBytes(items.AsSpan()));
        return items;
    }

    private static string ReadText(BinaryReader reader) => new(ReadStructs<char>(reader));

    private static T[] ReadObjects<T>(BinaryReader reader, Func<BinaryReader, T> readItem)
    {
        var items = new T[reader.ReadInt32()];
        for (var index = 0; index < items.Length; index++)
            items[index] = readItem(reader);
        return items;
    }

    /// <summary>Growing a new buffer for each payload would soon cause a full garbage collection.</summary>
    private static class SharedWriter
    {
        public static readonly BinaryWriter Instance = new(new MemoryStream());
    }
}
