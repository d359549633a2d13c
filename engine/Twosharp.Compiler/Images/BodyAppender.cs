using System.Reflection.Metadata;
using System.Reflection.PortableExecutable;
using System.Runtime.InteropServices;
using MethodDefinition = Mono.Cecil.MethodDefinition;

namespace Twosharp.Compiler.Images;

/// <summary>
/// Gives methods of a written image new bodies, at a cost that depends on those methods alone. Cecil can only
/// encode a whole module. The bodies go at the end of the last section, followed by a copy of the metadata with
/// the references that they need. One instance serves the successive versions of one written image.
/// </summary>
internal sealed class BodyAppender(int originalLength)
{
    // Offsets within the headers. See ECMA-335, partition II, section 25.
    private const int ImageSizeOffset = 56;
    private const int SectionHeaderSize = 40;
    private const int SectionExtentOffset = 8;
    private const int MetadataDirectoryOffset = 8;

    /// <summary>Replaced bodies stay in the image, until they take this many bytes.</summary>
    private const int MaxAppendedCodeSize = 128 * 1024;

    private readonly Dictionary<string, Handle> handlesByContent = [];
    private readonly BinaryWriter writer = new(new MemoryStream());

    /// <summary>The length of the current image without its appended metadata.</summary>
    private int codeEnd = originalLength;
    private int appendedCodeSize;

    /// <summary>Returns null, and is then unusable, when the module has to be written instead.</summary>
    /// <param name="methods">Methods whose tokens, like those of all definitions in their module, are those of <paramref name="image"/>.</param>
    public byte[]? TryAppend(byte[] image, IEnumerable<MethodDefinition> methods)
    {
        using var reader = new PEReader(ImmutableCollectionsMarshal.AsImmutableArray(image));
        var headers = reader.PEHeaders;
        var section = headers.SectionHeaders[^1];
        int GetAddress(int position) => position - section.PointerToRawData + section.VirtualAddress;

        var metadata = new MetadataExtension(
            reader.GetMetadataReader(),
            image.AsMemory(headers.MetadataStartOffset, headers.MetadataSize)
        );
        var references = new ReferenceEncoder(metadata, handlesByContent);
        var code = new BlobBuilder();
        var encoder = new BodyEncoder(code, references);
        var addressesByRow = methods.ToDictionary(
            method => (int)method.MetadataToken.RID,
            method => GetAddress(codeEnd + encoder.AddBody(method.Body))
        );
        code.Align(sizeof(int));
        appendedCodeSize += code.Count;
        if (!metadata.KeepsLayout || references.NeedsNewAssembly || appendedCodeSize > MaxAppendedCodeSize)
            return null;

        var output = (MemoryStream)writer.BaseStream;
        output.SetLength(0);
        writer.Write(image, 0, codeEnd);
        code.WriteContentTo(output);
        codeEnd += code.Count;
        metadata.WriteTo(writer, addressesByRow);
        writer.Overwrite(
            headers.CorHeaderStartOffset + MetadataDirectoryOffset,
            GetAddress(codeEnd),
            output.Length - codeEnd
        );
        ExtendLastSection(headers);
        return output.ToArray();
    }

    private void ExtendLastSection(PEHeaders headers)
    {
        var section = headers.SectionHeaders[^1];
        writer.Align(headers.PEHeader!.FileAlignment);
        var size = writer.BaseStream.Length - section.PointerToRawData;
        var sectionHeaderStart =
            headers.PEHeaderStartOffset
            + headers.CoffHeader.SizeOfOptionalHeader
            + ((headers.SectionHeaders.Length - 1) * SectionHeaderSize);

        // The virtual size, the address and the size in the file.
        writer.Overwrite(sectionHeaderStart + SectionExtentOffset, size, section.VirtualAddress, size);
        writer.Overwrite(
            headers.PEHeaderStartOffset + ImageSizeOffset,
            BinaryWriterExtensions.RoundUp(section.VirtualAddress + size, headers.PEHeader.SectionAlignment)
        );
    }
}
