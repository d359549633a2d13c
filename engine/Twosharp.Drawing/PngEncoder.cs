using System.Buffers.Binary;
using System.IO.Compression;

namespace Twosharp.Drawing;

/// <summary>
/// Writes RGBA pixels as a PNG file. The runtime's zlib is native code; managed PNG libraries compress in
/// the interpreter, which is too slow for a bitmap that changes while the user watches.
/// </summary>
internal static class PngEncoder
{
    private const byte BitsPerChannel = 8;
    private const byte RgbaColorType = 6;
    private const byte NoFilter = 0;

    private static readonly uint[] CrcTable = CreateCrcTable();

    public static byte[] Encode(byte[] pixels, int width, int height)
    {
        byte[] header = [0, 0, 0, 0, 0, 0, 0, 0, BitsPerChannel, RgbaColorType, 0, 0, 0];
        BinaryPrimitives.WriteInt32BigEndian(header, width);
        BinaryPrimitives.WriteInt32BigEndian(header.AsSpan(4), height);

        using var file = new MemoryStream();
        file.Write([0x89, 0x50, 0x4E, 0x47, 0x0D, 0x0A, 0x1A, 0x0A]);
        WriteChunk(file, [.. "IHDR"u8, .. header]);
        WriteChunk(file, [.. "IDAT"u8, .. CompressRows(pixels, width * 4, height)]);
        WriteChunk(file, [.. "IEND"u8]);
        return file.ToArray();
    }

    private static byte[] CompressRows(byte[] pixels, int rowLength, int rowCount)
    {
        var rows = new byte[(rowLength + 1) * rowCount];
        for (var row = 0; row < rowCount; row++)
        {
            rows[row * (rowLength + 1)] = NoFilter;
            Buffer.BlockCopy(pixels, row * rowLength, rows, row * (rowLength + 1) + 1, rowLength);
        }
        using var compressed = new MemoryStream();
        using (var zlib = new ZLibStream(compressed, CompressionLevel.Fastest))
            zlib.Write(rows);
        return compressed.ToArray();
    }

    private static void WriteChunk(Stream file, byte[] typeAndData)
    {
        var crc = uint.MaxValue;
        var table = CrcTable;
        foreach (var value in typeAndData)
            crc = table[(byte)(crc ^ value)] ^ (crc >> 8);
        WriteUInt32(file, (uint)typeAndData.Length - 4);
        file.Write(typeAndData);
        WriteUInt32(file, ~crc);
    }

    private static void WriteUInt32(Stream file, uint value)
    {
        Span<byte> bytes = stackalloc byte[4];
        BinaryPrimitives.WriteUInt32BigEndian(bytes, value);
        file.Write(bytes);
    }

    private static uint[] CreateCrcTable()
    {
        var table = new uint[256];
        for (var index = 0u; index < table.Length; index++)
        {
            var crc = index;
            for (var bit = 0; bit < 8; bit++)
                crc = (crc & 1) == 1 ? 0xEDB88320 ^ (crc >> 1) : crc >> 1;
            table[index] = crc;
        }
        return table;
    }
}
