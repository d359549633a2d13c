using System.Buffers.Binary;
using System.Reflection.Metadata;
using System.Reflection.Metadata.Ecma335;
using System.Reflection.PortableExecutable;
using System.Runtime.InteropServices;
using Mono.Cecil.Cil;
using FieldDefinition = Mono.Cecil.FieldDefinition;
using MethodDefinition = Mono.Cecil.MethodDefinition;

namespace Twosharp.Compiler.Images;

internal static class LiteralRedirector
{
    private const int HeaderFormatMask = 3;
    private const int TinyHeaderFormat = 2;
    private const int TinyHeaderSize = 1;
    private const int FatHeaderSize = 12;

    /// <summary>Returns a copy of <paramref name="image"/> in which <paramref name="load"/> reads <paramref name="field"/> instead of its constant.</summary>
    public static byte[] RedirectToField(
        byte[] image,
        MethodDefinition method,
        Instruction load,
        FieldDefinition field
    )
    {
        using var reader = new PEReader(ImmutableCollectionsMarshal.AsImmutableArray(image));
        var handle = MetadataTokens.MethodDefinitionHandle((int)method.MetadataToken.RID);
        var address = reader.GetMetadataReader().GetMethodDefinition(handle).RelativeVirtualAddress;
        reader.PEHeaders.TryGetDirectoryOffset(new DirectoryEntry(address, 1), out var bodyOffset);
        var headerSize =
            (image[bodyOffset] & HeaderFormatMask) == TinyHeaderFormat ? TinyHeaderSize : FatHeaderSize;

        byte[] copy = [.. image];
        var instruction = copy.AsSpan(bodyOffset + headerSize + load.Offset, load.GetSize());
        instruction.Fill((byte)ILOpCode.Nop);
        instruction[0] = (byte)ILOpCode.Ldsfld;
        BinaryPrimitives.WriteInt32LittleEndian(instruction[1..], field.MetadataToken.ToInt32());
        return copy;
    }
}
