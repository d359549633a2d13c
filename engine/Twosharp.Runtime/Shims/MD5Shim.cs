using System.Numerics;
using System.Runtime.InteropServices;
using System.Security.Cryptography;

namespace Twosharp.Runtime.Shims;

/// <summary>The WebAssembly runtime has no MD5 (RFC 1321), which tutorials and puzzles use.</summary>
public static class MD5Shim
{
    private const int BlockLength = 64;

    private static readonly int[] Shifts = [7, 12, 17, 22, 5, 9, 14, 20, 4, 11, 16, 23, 6, 10, 15, 21];
    private static readonly uint[] Sines =
    [
        .. Enumerable.Range(1, 64).Select(step => (uint)(Math.Abs(Math.Sin(step)) * 4294967296.0)),
    ];

    public static MD5 Create() => new BufferingMD5();

    public static byte[] HashData(byte[] source) => HashData((ReadOnlySpan<byte>)source);

    public static byte[] HashData(ReadOnlySpan<byte> source)
    {
        // The message is padded with a 1 bit, zeros and its length in bits. WebAssembly is little-endian, as MD5 is.
        var message = new byte[((source.Length + sizeof(long)) / BlockLength + 1) * BlockLength];
        source.CopyTo(message);
        message[source.Length] = 0x80;
        MemoryMarshal.Write(message.AsSpan(^sizeof(long)), source.Length * 8L);

        uint[] state = [0x67452301, 0xEFCDAB89, 0x98BADCFE, 0x10325476];
        for (var offset = 0; offset < message.Length; offset += BlockLength)
            AddBlock(state, MemoryMarshal.Cast<byte, uint>(message.AsSpan(offset, BlockLength)));
        return MemoryMarshal.AsBytes(state.AsSpan()).ToArray();
    }

    private static void AddBlock(uint[] state, ReadOnlySpan<uint> words)
    {
        var (a, b, c, d) = (state[0], state[1], state[2], state[3]);
        for (var step = 0; step < 64; step++)
        {
            var round = step / 16;
            var (mix, wordIndex) = round switch
            {
                0 => ((b & c) | (~b & d), step),
                1 => ((d & b) | (~d & c), 5 * step + 1),
                2 => (b ^ c ^ d, 3 * step + 5),
                _ => (c ^ (b | ~d), 7 * step),
            };
            var sum = a + mix + Sines[step] + words[wordIndex % 16];
            (a, d, c, b) = (d, c, b, b + BitOperations.RotateLeft(sum, Shifts[round * 4 + step % 4]));
        }
        (state[0], state[1], state[2], state[3]) = (state[0] + a, state[1] + b, state[2] + c, state[3] + d);
    }

    private sealed class BufferingMD5 : MD5
    {
        private readonly MemoryStream message = new();

        public override void Initialize() => message.SetLength(0);

        protected override void HashCore(byte[] array, int ibStart, int cbSize) =>
            message.Write(array, ibStart, cbSize);

        protected override byte[] HashFinal() => MD5Shim.HashData(message.ToArray());
    }
}
