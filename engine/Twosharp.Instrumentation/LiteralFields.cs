using Mono.Cecil;

namespace Twosharp.Instrumentation;

/// <summary>
/// Spare global fields of a program. An edited literal is loaded from one of them, so that its later edits leave
/// the assembly as it is.
/// </summary>
public static class LiteralFields
{
    private const string NamePrefix = "<>literal";
    private const int CountPerType = 4;

    /// <summary>Returns the fields that can hold <paramref name="value"/>. A module initializer would run before they are set.</summary>
    public static IEnumerable<FieldDefinition> FindAll(ModuleDefinition module, object value) =>
        module.Types[0] is { HasMethods: false } globals
            ? globals.Fields.Where(field => field.FieldType.Name == value.GetType().Name)
            : [];

    internal static void Declare(ModuleDefinition module)
    {
        var (fields, types) = (module.Types[0].Fields, module.TypeSystem);
        foreach (var type in new[] { types.Int32, types.Single, types.Double, types.String })
            for (var index = 0; index < CountPerType; index++)
                fields.Add(
                    new FieldDefinition(
                        NamePrefix + fields.Count,
                        FieldAttributes.Assembly | FieldAttributes.Static,
                        type
                    )
                );
    }
}
