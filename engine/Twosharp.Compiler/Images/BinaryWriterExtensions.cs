namespace Twosharp.Compiler.Images;

internal static class BinaryWriterExtensions
{
    public static int RoundUp(long value, int alignment) =>
        (int)((value + alignment - 1) / alignment * alignment);

    public static void Align(this BinaryWriter writer, int alignment) =>
        writer.Write(new byte[RoundUp(writer.BaseStream.Position, alignment) - writer.BaseStream.Position]);

    /// <summary>Writes 32-bit <paramref name="values"/> at <paramref name="position"/>, and returns to the end.</summary>
    public static void Overwrite(this BinaryWriter writer, long position, params ReadOnlySpan<long> values)
    {
        writer.BaseStream.Position = position;
        foreach (var value in values)
            writer.Write((int)value);
        writer.Seek(0, SeekOrigin.End);
    }
}
