using System.Buffers.Binary;
using System.Reflection;
using System.Reflection.Metadata;
using System.Reflection.Metadata.Ecma335;
using System.Reflection.PortableExecutable;

namespace Twosharp.Compiler.CSharp.Watch;

/// <summary>
/// Makes a copy of an assembly in which everything is public, for Watch expressions to compile against.
/// The offsets of the flags within table rows are those of ECMA-335, partition II, section 22.
/// </summary>
internal static class PublicImage
{
    private const int TypeFlagsOffset = 0;
    private const int FieldFlagsOffset = 0;
    private const int MethodFlagsOffset = 6;

    public static byte[] Create(byte[] image)
    {
        byte[] copy = [.. image];
        using var reader = new PEReader(new MemoryStream(image));
        var metadata = reader.GetMetadataReader();

        void SetAccess(TableIndex table, EntityHandle handle, int flagsOffset, int mask, int access)
        {
            var rowOffset =
                metadata.GetTableMetadataOffset(table)
                + ((MetadataTokens.GetRowNumber(handle) - 1) * metadata.GetTableRowSize(table));
            var flags = copy.AsSpan(reader.PEHeaders.MetadataStartOffset + rowOffset + flagsOffset);
            BinaryPrimitives.WriteUInt16LittleEndian(
                flags,
                (ushort)((BinaryPrimitives.ReadUInt16LittleEndian(flags) & ~mask) | access)
            );
        }

        foreach (var handle in metadata.TypeDefinitions.Skip(1))
        {
            var type = metadata.GetTypeDefinition(handle);
            var access = type.IsNested ? TypeAttributes.NestedPublic : TypeAttributes.Public;
            SetAccess(
                TableIndex.TypeDef,
                handle,
                TypeFlagsOffset,
                (int)TypeAttributes.VisibilityMask,
                (int)access
            );

            // An event's field has the event's name, which would be ambiguous.
            var eventNames = type.GetEvents()
                .Select(@event => metadata.GetEventDefinition(@event).Name)
                .ToList();
            foreach (
                var field in type.GetFields()
                    .Where(field => !eventNames.Contains(metadata.GetFieldDefinition(field).Name))
            )
                SetAccess(
                    TableIndex.Field,
                    field,
                    FieldFlagsOffset,
                    (int)FieldAttributes.FieldAccessMask,
                    (int)FieldAttributes.Public
                );
        }
        foreach (var method in metadata.MethodDefinitions)
            SetAccess(
                TableIndex.MethodDef,
                method,
                MethodFlagsOffset,
                (int)MethodAttributes.MemberAccessMask,
                (int)MethodAttributes.Public
            );
        return copy;
    }
}
