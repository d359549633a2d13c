using Mono.Cecil;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// The emptied definitions of types that are being replaced. Other types refer to these objects, so a new
/// definition with the same signature must be the same object.
/// </summary>
internal sealed class RecycledDefinitions
{
    private readonly Dictionary<string, IMemberDefinition> definitionsBySignature = [];

    public void AddTypes(IEnumerable<TypeDefinition> types)
    {
        // Emptying a type changes the full names of all that is in it, so the signatures are read first.
        var definitions = types.SelectMany(GetSelfAndMembers).ToList();
        foreach (var definition in definitions)
            definitionsBySignature[GetSignature(definition)] = definition;
        definitions.ForEach(Clear);
    }

    public T? Find<T>(T source)
        where T : class, IMemberDefinition =>
        definitionsBySignature.Count > 0
        && definitionsBySignature.Remove(GetSignature(source), out var recycled)
            ? (T)recycled
            : null;

    private static IEnumerable<IMemberDefinition> GetSelfAndMembers(TypeDefinition type) =>
        [type, .. type.Fields, .. type.Methods, .. type.NestedTypes.SelectMany(GetSelfAndMembers)];

    private static string GetSignature(IMemberDefinition definition) =>
        definition is MethodDefinition { HasGenericParameters: true } method
            ? $"{method.FullName} {string.Join(',', method.GenericParameters)}"
            : definition.FullName;

    private static void Clear(IMemberDefinition definition)
    {
        if (definition is MethodDefinition method)
        {
            method.Body = null;
            method.Parameters.Clear();
            method.Overrides.Clear();
        }
        else if (definition is TypeDefinition type)
        {
            type.Interfaces.Clear();
            type.Properties.Clear();
            type.Events.Clear();
            type.Fields.Clear();
            type.Methods.Clear();
            type.NestedTypes.Clear();
        }
    }
}
