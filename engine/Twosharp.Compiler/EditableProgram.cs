using System.Buffers.Binary;
using System.Reflection.Metadata;
using System.Reflection.Metadata.Ecma335;
using System.Reflection.PortableExecutable;
using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation;
using Twosharp.Runtime;
using MethodDefinition = Mono.Cecil.MethodDefinition;
using ModuleDefinition = Mono.Cecil.ModuleDefinition;

namespace Twosharp.Compiler;

/// <summary>An instrumented program that can follow small edits of its source without being built again.</summary>
/// <param name="module">The module that <paramref name="program"/> was written from.</param>
public sealed class EditableProgram(ModuleDefinition module, InstrumentedProgram program)
{
    public ModuleDefinition Module => module;

    public InstrumentedProgram Program { get; private set; } = program;

    private ProgramManifest Manifest => Program.Manifest;

    /// <summary>Moves the positions in <paramref name="path"/> after an edit that joined or split no line of code.</summary>
    public void MovePositions(string path, Func<SourcePosition, SourcePosition> move) =>
        Program = Program.MovePositions(path, move);

    /// <summary>
    /// Replaces a constant in the statements of <paramref name="path"/> whose start <paramref name="isSelected"/> accepts.
    /// Returns false, and changes nothing, unless they load <paramref name="oldValue"/> exactly once. The caller must be
    /// certain that the compiler loads the literal there as written, and that nothing else depended on its value.
    /// </summary>
    /// <param name="oldValue">An <c>int</c>, <c>float</c>, <c>double</c> or <c>string</c>, as the IL holds it.</param>
    public bool TryReplaceLiteral(
        string path,
        Func<SourcePosition, bool> isSelected,
        object oldValue,
        object newValue
    )
    {
        if (
            FindInstructions(path, isSelected)
                .Where(found => LoadsLiteral(found.Instruction, oldValue))
                .ToList()
            is not [var (method, load)]
        )
            return false;

        load.Operand = newValue;
        Program = new InstrumentedProgram(
            newValue is string ? WriteModule() : PatchNumber(method, load),
            Manifest
        );
        return true;
    }

    /// <summary>
    /// Lets <paramref name="replaceMethods"/> change the module, and instruments the methods that it returns.
    /// After an exception or an error this instance is unusable.
    /// </summary>
    /// <param name="isReplaced">Selects the positions of the code that is replaced.</param>
    /// <param name="moveOthers">Called to move the remaining positions, before the new ones are added.</param>
    /// <returns>Whether instrumentation accepted the methods.</returns>
    public bool TryReplaceMethods(
        Func<IReadOnlyCollection<MethodDefinition>> replaceMethods,
        Func<string, int, bool> isReplaced,
        Action moveOthers,
        IReadOnlyDictionary<string, string> sources
    )
    {
        // The IL refers to sites by index, so only the unused ones at the end can be dropped.
        var siteCount =
            1
            + Array.FindLastIndex(Manifest.Sites, site =>
                Manifest.Locations[site.LocationIndex] is var location
                && !isReplaced(Manifest.Paths[location.DocumentIndex], location.Line)
            );
        moveOthers();

        var oldMethods = GetMethods().ToArray();
        var oldTokens = Array.ConvertAll(oldMethods, method => method.MetadataToken.ToInt32());
        var newMethods = replaceMethods();
        if (
            Instrumenter.Instrument(module, Manifest.Language, sources, newMethods, siteCount).Program
            is not { } added
        )
            return false;

        var keptMethods = GetMethods().Except(newMethods).ToHashSet();
        var newTokensByRow = new int[oldMethods.Length + 1];
        for (var index = 0; index < oldMethods.Length; index++)
            newTokensByRow[GetRow(oldTokens[index])] = keptMethods.Contains(oldMethods[index])
                ? oldMethods[index].MetadataToken.ToInt32()
                : 0;

        Program = new InstrumentedProgram(
            added.Assembly,
            MergeManifests(siteCount, newTokensByRow, added.Manifest)
        );
        return true;
    }

    private static int GetRow(int token) => token & 0xFFFFFF;

    // A constant just before a call to the recorder is a site's index.
    private static bool LoadsLiteral(Instruction instruction, object value) =>
        instruction.OpCode.Code is Code.Ldc_I4 or Code.Ldc_R4 or Code.Ldc_R8 or Code.Ldstr
        && value.Equals(instruction.Operand)
        && instruction.Next.Operand
            is not MethodReference
            {
                DeclaringType: { Name: nameof(Recorder), Namespace: "Twosharp.Runtime" }
            };

    private IEnumerable<MethodDefinition> GetMethods() => module.GetTypes().SelectMany(type => type.Methods);

    private IEnumerable<(MethodDefinition Method, Instruction Instruction)> FindInstructions(
        string path,
        Func<SourcePosition, bool> isSelected
    )
    {
        var documentIndex = Array.IndexOf(Manifest.Paths, path);
        var (statements, locations) = (Manifest.Statements, Manifest.Locations);
        for (var index = 0; index < statements.Length; index++)
        {
            var statement = statements[index];
            var location = locations[statement.LocationIndex];
            if (
                location.DocumentIndex != documentIndex
                || !isSelected(new SourcePosition(location.Line, location.Column))
            )
                continue;

            var isLast =
                index + 1 == statements.Length || statements[index + 1].MethodToken != statement.MethodToken;
            var endOffset = isLast ? int.MaxValue : statements[index + 1].Offset;
            var method = GetMethods()
                .First(candidate => candidate.MetadataToken.ToInt32() == statement.MethodToken);
            foreach (var instruction in method.Body.Instructions)
            {
                if (instruction.Offset >= statement.Offset && instruction.Offset < endOffset)
                    yield return (method, instruction);
            }
        }
    }

    private byte[] WriteModule()
    {
        using var stream = new MemoryStream();
        module.Write(stream);
        return stream.ToArray();
    }

    /// <summary>Overwrites the operand in a copy of the image, which is far quicker than writing the module.</summary>
    private byte[] PatchNumber(MethodDefinition method, Instruction load)
    {
        const int tinyHeaderFormat = 2,
            tinyHeaderSize = 1,
            fatHeaderSize = 12;

        byte[] image = [.. Program.Assembly];
        using var reader = new PEReader(new MemoryStream(image));
        var handle = MetadataTokens.MethodDefinitionHandle(GetRow(method.MetadataToken.ToInt32()));
        var address = reader.GetMetadataReader().GetMethodDefinition(handle).RelativeVirtualAddress;
        reader.PEHeaders.TryGetDirectoryOffset(new DirectoryEntry(address, 1), out var bodyOffset);

        var headerSize = (image[bodyOffset] & 3) == tinyHeaderFormat ? tinyHeaderSize : fatHeaderSize;
        var operand = image.AsSpan(bodyOffset + headerSize + load.Offset + load.OpCode.Size);
        if (load.Operand is double number)
            BinaryPrimitives.WriteDoubleLittleEndian(operand, number);
        else
            BinaryPrimitives.WriteInt32LittleEndian(
                operand,
                load.Operand as int? ?? BitConverter.SingleToInt32Bits((float)load.Operand)
            );
        return image;
    }

    private ProgramManifest MergeManifests(int siteCount, int[] newTokensByRow, ProgramManifest added)
    {
        var locations = new List<SourceLocation>(added.Locations);
        var sites = new List<RecordingSite>();
        var statements = new List<StatementOffset>(added.Statements);
        foreach (var site in Manifest.Sites.AsSpan(0, siteCount))
        {
            sites.Add(site with { LocationIndex = locations.Count });
            locations.Add(Manifest.Locations[site.LocationIndex]);
        }
        foreach (var statement in Manifest.Statements)
        {
            if (newTokensByRow[GetRow(statement.MethodToken)] is not 0 and var token)
            {
                statements.Add(new StatementOffset(token, statement.Offset, locations.Count));
                locations.Add(Manifest.Locations[statement.LocationIndex]);
            }
        }
        return added with
        {
            Locations = [.. locations],
            Sites = [.. sites, .. added.Sites],
            Statements = [.. statements],
        };
    }
}
