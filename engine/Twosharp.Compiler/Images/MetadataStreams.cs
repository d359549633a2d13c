using System.Buffers.Binary;
using System.Reflection.Metadata;
using System.Text;

namespace Twosharp.Compiler.Images;

/// <param name="HeaderOffset">Where the metadata root holds the stream's offset, size and name.</param>
internal sealed record MetadataStream(string Name, int HeaderOffset, ReadOnlyMemory<byte> Content)
{
    public BlobBuilder Added { get; } = new();
}

/// <summary>The table stream and the heaps of an assembly's metadata. See ECMA-335, partition II, section 24.2.1.</summary>
internal sealed class MetadataStreams
{
    private const string TableStreamName = "#~";
    private const int VersionLengthOffset = 12;

    private readonly ReadOnlyMemory<byte> root;
    private readonly List<MetadataStream> streams = [];

    public MetadataStreams(ReadOnlyMemory<byte> metadata)
    {
        int ReadInt32(int offset) => BinaryPrimitives.ReadInt32LittleEndian(metadata.Span[offset..]);

        // The version is followed by 16 bits of flags and the 16-bit stream count.
        var position = VersionLengthOffset + sizeof(int) + ReadInt32(VersionLengthOffset);
        var streamCount = ReadInt32(position) >> 16;
        position += sizeof(int);
        while (streams.Count < streamCount)
        {
            var content = metadata.Slice(ReadInt32(position), ReadInt32(position + sizeof(int)));
            var nameOffset = position + (2 * sizeof(int));
            var nameLength = metadata.Span[nameOffset..].IndexOf((byte)0);
            var name = Encoding.ASCII.GetString(metadata.Span.Slice(nameOffset, nameLength));
            streams.Add(new MetadataStream(name, position, content));
            position = BinaryWriterExtensions.RoundUp(nameOffset + nameLength + 1, sizeof(int));
        }
        root = metadata[..position];
    }

    public MetadataStream? Find(string name) => streams.Find(stream => stream.Name == name);

    /// <param name="writeTables">Receives the old table stream, and writes the new one.</param>
    public void WriteTo(BinaryWriter writer, Action<ReadOnlyMemory<byte>> writeTables)
    {
        var output = writer.BaseStream;
        var rootStart = output.Position;
        writer.Write(root.Span);
        foreach (var stream in streams)
        {
            var start = output.Position;
            if (stream.Name == TableStreamName)
                writeTables(stream.Content);
            else
                writer.Write(stream.Content.Span);
            stream.Added.WriteContentTo(output);
            writer.Align(sizeof(int));
            writer.Overwrite(rootStart + stream.HeaderOffset, start - rootStart, output.Position - start);
        }
    }
}
