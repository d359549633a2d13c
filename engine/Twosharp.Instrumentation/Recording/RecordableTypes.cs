using Mono.Cecil;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Decides which static types have inline values.</summary>
internal static class RecordableTypes
{
    private const GenericParameterAttributes AllowsRefStruct = (GenericParameterAttributes)0x20;

    private static readonly Dictionary<string, bool> IsRefStructByName = [];

    /// <summary>Returns the code of a primitive type that fits a typed recorder, or else <see cref="TypeCode.Object"/>.</summary>
    public static TypeCode GetPrimitiveCode(TypeReference type) =>
        type.MetadataType is >= MetadataType.Boolean and <= MetadataType.Double
            ? TypeCode.Boolean + (type.MetadataType - MetadataType.Boolean)
            : TypeCode.Object;

    public static bool IsRecordable(TypeReference type) =>
        (type.IsArray || !HasNothingToShow(type.GetElementType())) && CanBeBoxed(type);

    public static bool CanBeBoxed(TypeReference type)
    {
        type = GenericTypes.RemoveModifiers(type);
        if (type is GenericParameter parameter)
            return (parameter.Attributes & AllowsRefStruct) == 0;
        if (
            type.MetadataType
            is MetadataType.Void
                or MetadataType.ByReference
                or MetadataType.Pointer
                or MetadataType.FunctionPointer
                or MetadataType.Pinned
                or MetadataType.TypedByReference
        )
            return false;
        return !(type.IsValueType && IsRefStruct(type.GetElementType()));
    }

    /// <summary>Functions and computations that have not run.</summary>
    private static bool HasNothingToShow(TypeReference type) =>
        type.Namespace switch
        {
            "System" => type.Name.Split('`')[0] is "Func" or "Action" or "Predicate",
            "Microsoft.FSharp.Core" => type.Name is "Unit" or "FSharpFunc`2" or "FSharpTypeFunc",
            "Microsoft.FSharp.Control" => type.Name is "FSharpAsync`1" or "AsyncReturn",
            "Microsoft.FSharp.Core.CompilerServices" => true,
            _ => false,
        };

    /// <summary>A ref struct cannot be stored, so recording one would be invalid IL.</summary>
    private static bool IsRefStruct(TypeReference type)
    {
        if (type is TypeDefinition definition)
            return definition.CustomAttributes.Any(attribute =>
                attribute.AttributeType.Name == "IsByRefLikeAttribute"
            );
        // The F# compiler moves files to a library image only when they declare no ref struct.
        if (type.Scope.Name.EndsWith(".Library", StringComparison.Ordinal))
            return false;
        var name = $"{type.FullName.Replace('/', '+')}, {type.Scope.Name}";
        if (!IsRefStructByName.TryGetValue(name, out var isRefStruct))
            IsRefStructByName[name] = isRefStruct = Type.GetType(name)?.IsByRefLike ?? true;
        return isRefStruct;
    }
}
