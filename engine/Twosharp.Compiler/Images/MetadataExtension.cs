using System.Numerics;
using System.Reflection.Metadata;
using System.Reflection.Metadata.Ecma335;

namespace Twosharp.Compiler.Images;

/// <summary>
/// Rows and heap entries to add after those of existing metadata, whose tokens and offsets stay valid.
/// The layout is that of ECMA-335, partition II, section 24.2.
/// </summary>
internal sealed class MetadataExtension(MetadataReader reader, ReadOnlyMemory<byte> metadata)
{
    /// <summary>Below this row count no index of a table is four bytes wide. Above it, widths change at powers of two.</summary>
    private const int SmallTableRowCount = 1 << 11;
    private const int SmallHeapSize = 1 << 16;

    private readonly MetadataStreams streams = new(metadata);
    private readonly BlobBuilder?[] addedRows = new BlobBuilder?[(int)TableIndex.GenericParamConstraint + 1];

    /// <summary>False when the additions need a heap that is absent, or wider columns than the existing rows have.</summary>
    public bool KeepsLayout { get; private set; } = true;

    /// <summary>A value with the width of its column.</summary>
    public readonly record struct Column(int Value, int Width);

    public Column AddString(string text)
    {
        var entry = new BlobBuilder(text.Length + 1);
        entry.WriteUTF8(text);
        entry.WriteByte(0);
        // A ModuleRef row is one string index.
        return new Column(AddToHeap("#Strings", entry), reader.GetTableRowSize(TableIndex.ModuleRef));
    }

    public Column AddBlob(byte[] content)
    {
        var entry = new BlobBuilder(content.Length + sizeof(int));
        entry.WriteCompressedInteger(content.Length);
        entry.WriteBytes(content);
        // A TypeSpec row is one blob index.
        return new Column(AddToHeap("#Blob", entry), reader.GetTableRowSize(TableIndex.TypeSpec));
    }

    public UserStringHandle AddUserString(string text)
    {
        var entry = new BlobBuilder();
        entry.WriteUserString(text);
        return MetadataTokens.UserStringHandle(AddToHeap("#US", entry));
    }

    /// <summary>Adds a row that consists of <paramref name="codedIndex"/>, if the table has one, and then heap indexes.</summary>
    public EntityHandle AddRow(TableIndex table, int codedIndex, params ReadOnlySpan<Column> heapIndexes)
    {
        var rows = addedRows[(int)table] ??= new BlobBuilder();
        var codedIndexWidth = reader.GetTableRowSize(table);
        foreach (var column in heapIndexes)
            codedIndexWidth -= column.Width;
        if (codedIndexWidth > 0)
            rows.WriteReference(codedIndex, isSmall: codedIndexWidth == sizeof(short));
        foreach (var column in heapIndexes)
            rows.WriteReference(column.Value, isSmall: column.Width == sizeof(short));

        var rowCount = GetRowCount(table);
        KeepsLayout &= rowCount < SmallTableRowCount || !BitOperations.IsPow2(rowCount);
        return MetadataTokens.EntityHandle(table, rowCount);
    }

    /// <summary>Writes the extended metadata, in which methods have the bodies at <paramref name="addressesByRow"/>.</summary>
    public void WriteTo(BinaryWriter writer, Dictionary<int, int> addressesByRow) =>
        streams.WriteTo(writer, tables => WriteTables(writer, tables.Span, addressesByRow));

    private int GetRowCount(TableIndex table) =>
        reader.GetTableRowCount(table)
        + (addedRows[(int)table] is { } rows ? rows.Count / reader.GetTableRowSize(table) : 0);

    private int AddToHeap(string name, BlobBuilder entry)
    {
        if (streams.Find(name) is not { } heap)
        {
            KeepsLayout = false;
            return 0;
        }
        var offset = heap.Content.Length + heap.Added.Count;
        entry.WriteContentTo(heap.Added);
        KeepsLayout &= offset < SmallHeapSize || heap.Content.Length > SmallHeapSize;
        return offset;
    }

    private void WriteTables(
        BinaryWriter writer,
        ReadOnlySpan<byte> oldStream,
        Dictionary<int, int> addressesByRow
    )
    {
        var tables = new List<TableIndex>();
        var presenceMask = 0L;
        for (var index = 0; index < addedRows.Length; index++)
        {
            if (GetRowCount((TableIndex)index) == 0)
                continue;
            tables.Add((TableIndex)index);
            presenceMask |= 1L << index;
        }

        // The header holds the version and heap flags, the presence mask, and the mask of sorted tables.
        writer.Write(oldStream[..8]);
        writer.Write(presenceMask);
        writer.Write(oldStream[16..24]);
        foreach (var table in tables)
            writer.Write(GetRowCount(table));

        foreach (var table in tables)
        {
            var (start, rowSize) = (writer.BaseStream.Position, reader.GetTableRowSize(table));
            if (reader.GetTableRowCount(table) is > 0 and var rowCount)
                writer.Write(metadata.Span.Slice(reader.GetTableMetadataOffset(table), rowCount * rowSize));
            addedRows[(int)table]?.WriteContentTo(writer.BaseStream);
            if (table == TableIndex.MethodDef)
                foreach (var (row, address) in addressesByRow)
                    writer.Overwrite(start + ((row - 1) * rowSize), address);
        }
    }
}
