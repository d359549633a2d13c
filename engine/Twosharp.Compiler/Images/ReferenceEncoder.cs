using System.Reflection.Metadata;
using System.Reflection.Metadata.Ecma335;
using Mono.Cecil;
using Mono.Cecil.Cil;
using GenericParameter = Mono.Cecil.GenericParameter;
using MemberReference = Mono.Cecil.MemberReference;
using TypeReference = Mono.Cecil.TypeReference;
using TypeSpecification = Mono.Cecil.TypeSpecification;

namespace Twosharp.Compiler.Images;

/// <summary>Gives tokens to the operands of new method bodies. A row may repeat one of the original image.</summary>
/// <param name="handlesByContent">The rows that earlier edits added to the same image.</param>
internal sealed class ReferenceEncoder(
    MetadataExtension metadata,
    Dictionary<string, Handle> handlesByContent
)
{
    private readonly Dictionary<MemberReference, EntityHandle> handlesByReference = [];

    /// <summary>Whether an operand belongs to an assembly that the image does not reference.</summary>
    public bool NeedsNewAssembly { get; private set; }

    public Handle GetUserString(string text) =>
        handlesByContent.TryGetValue('"' + text, out var handle)
            ? handle
            : handlesByContent['"' + text] = metadata.AddUserString(text);

    public EntityHandle GetHandle(MemberReference reference) =>
        handlesByReference.TryGetValue(reference, out var handle)
            ? handle
            : handlesByReference[reference] = CreateHandle(reference);

    public EntityHandle GetCallSite(CallSite site) =>
        GetRow(TableIndex.StandAloneSig, 0, null, signature => WriteMethod(signature, site));

    public StandaloneSignatureHandle GetLocals(IEnumerable<VariableDefinition> locals) =>
        (StandaloneSignatureHandle)GetRow(TableIndex.StandAloneSig, 0, null, signature =>
        {
            signature.WriteByte((byte)SignatureKind.LocalVariables);
            WriteTypeList(signature, [.. locals.Select(local => local.VariableType)]);
        });

    private EntityHandle CreateHandle(MemberReference reference) =>
        reference switch
        {
            { IsDefinition: true } => MetadataTokens.EntityHandle(reference.MetadataToken.ToInt32()),
            TypeSpecification or GenericParameter => GetRow(TableIndex.TypeSpec, 0, null, signature =>
                WriteType(signature, (TypeReference)reference)
            ),
            TypeReference type => GetTypeRow(type),
            GenericInstanceMethod instance => GetRow(
                TableIndex.MethodSpec,
                CodedIndex.MethodDefOrRef(GetHandle(instance.ElementMethod)),
                null,
                signature =>
                {
                    signature.WriteByte((byte)SignatureKind.MethodSpecification);
                    WriteTypeList(signature, instance.GenericArguments.ToArray());
                }
            ),
            _ => GetRow(
                TableIndex.MemberRef,
                CodedIndex.MemberRefParent(GetHandle(reference.DeclaringType)),
                reference.Name,
                signature => WriteMember(signature, reference)
            ),
        };

    private EntityHandle GetTypeRow(TypeReference type)
    {
        var scope = type.IsNested
            ? GetHandle(type.DeclaringType)
            : MetadataTokens.EntityHandle(type.Scope.MetadataToken.ToInt32());
        NeedsNewAssembly |= scope.IsNil;
        var scopeIndex = CodedIndex.ResolutionScope(scope);
        var content = $"{scopeIndex} {type.Namespace} {type.Name}";
        if (!handlesByContent.TryGetValue(content, out var handle))
            handlesByContent[content] = handle = metadata.AddRow(
                TableIndex.TypeRef,
                scopeIndex,
                metadata.AddString(type.Name),
                metadata.AddString(type.Namespace)
            );
        return (EntityHandle)handle;
    }

    private EntityHandle GetRow(
        TableIndex table,
        int codedIndex,
        string? name,
        Action<BlobBuilder> writeSignature
    )
    {
        var builder = new BlobBuilder();
        writeSignature(builder);
        var signature = builder.ToArray();
        var content = $"{(int)table}:{codedIndex}:{name}:{Convert.ToHexString(signature)}";
        if (!handlesByContent.TryGetValue(content, out var handle))
            handlesByContent[content] = handle = name is null
                ? metadata.AddRow(table, codedIndex, metadata.AddBlob(signature))
                : metadata.AddRow(table, codedIndex, metadata.AddString(name), metadata.AddBlob(signature));
        return (EntityHandle)handle;
    }

    private void WriteMember(BlobBuilder signature, MemberReference member)
    {
        if (member is FieldReference field)
        {
            signature.WriteByte((byte)SignatureKind.Field);
            WriteType(signature, field.FieldType);
        }
        else
        {
            WriteMethod(signature, (MethodReference)member);
        }
    }

    private void WriteMethod(BlobBuilder signature, IMethodSignature method)
    {
        var arity = (method as MethodReference)?.GenericParameters.Count ?? 0;
        var convention = new SignatureHeader((byte)method.CallingConvention).CallingConvention;
        new BlobEncoder(signature).MethodSignature(convention, arity, method.HasThis);
        signature.WriteCompressedInteger(method.Parameters.Count);
        WriteType(signature, method.ReturnType);
        foreach (var parameter in method.Parameters)
            WriteType(signature, parameter.ParameterType);
    }

    private void WriteTypeList(BlobBuilder signature, TypeReference[] types)
    {
        signature.WriteCompressedInteger(types.Length);
        foreach (var type in types)
            WriteType(signature, type);
    }

    private void WriteType(BlobBuilder signature, TypeReference type)
    {
        signature.WriteByte(
            type is ArrayType { IsVector: true } ? (byte)SignatureTypeCode.SZArray : (byte)type.MetadataType
        );
        switch (type)
        {
            case GenericParameter parameter:
                signature.WriteCompressedInteger(parameter.Position);
                break;
            case GenericInstanceType instance:
                WriteType(signature, instance.ElementType);
                WriteTypeList(signature, instance.GenericArguments.ToArray());
                break;
            case ArrayType { IsVector: false } array:
                WriteType(signature, array.ElementType);
                new ArrayShapeEncoder(signature).Shape(array.Rank, sizes: [], lowerBounds: default);
                break;
            case IModifierType modified:
                WriteTypeIndex(signature, modified.ModifierType);
                WriteType(signature, modified.ElementType);
                break;
            case TypeSpecification specification:
                WriteType(signature, specification.ElementType);
                break;
            case { MetadataType: MetadataType.Class or MetadataType.ValueType }:
                WriteTypeIndex(signature, type);
                break;
        }
    }

    private void WriteTypeIndex(BlobBuilder signature, TypeReference type) =>
        signature.WriteCompressedInteger(CodedIndex.TypeDefOrRefOrSpec(GetHandle(type)));
}
