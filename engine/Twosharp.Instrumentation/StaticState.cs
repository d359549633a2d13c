using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Finds what a run leaves behind in a loaded assembly, so that the next run can use the same one.</summary>
public static class StaticState
{
    /// <summary>Returns the static fields to clear, or null when clearing fields is not as good as a new load.</summary>
    public static int[]? FindFieldTokens(ModuleDefinition module, ProgramLanguage language)
    {
        var tokens = new List<int>();
        bool TryAddFields(TypeDefinition type)
        {
            foreach (var field in type.Fields.ToArray())
            {
                if (!field.IsStatic || field.IsLiteral || field.HasFieldRVA || IsCache(field, language))
                    continue;
                if (type.HasGenericParameters)
                    return false;
                tokens.Add(field.MetadataToken.ToInt32());
            }
            foreach (var method in type.Methods.ToArray())
                if (
                    method.Name == "Finalize"
                    || (method.Name == ".cctor" && !OnlyFillsCaches(method, language))
                )
                    return false;
            return !MayBeCachedByLibrary(type)
                && (!type.HasNestedTypes || type.NestedTypes.All(TryAddFields));
        }
        return module.Types.All(TryAddFields) ? [.. tokens] : null;
    }

    /// <summary>
    /// F# marks a module's values as read-only, yet assigns them after the static constructor. The interpreter
    /// takes such a field for a constant, even when it optimizes a method before the assignment.
    /// </summary>
    internal static void MakeFSharpValuesWritable(ModuleDefinition module)
    {
        foreach (var field in module.GetTypes().SelectMany(type => type.Fields))
            if (field.IsStatic && !field.HasFieldRVA && !IsCache(field, ProgramLanguage.FSharp))
                field.IsInitOnly = false;
    }

    /// <summary>
    /// The compilers keep delegates, closures without variables and union cases without fields in these.
    /// F# touches <c>init@</c> only to trigger the initialization of its class.
    /// </summary>
    private static bool IsCache(FieldReference field, ProgramLanguage language) =>
        field.Name is ['<', '>' or (>= '0' and <= '9'), ..] or "@_instance" or "init@"
        || (
            language == ProgramLanguage.FSharp && field.Name.StartsWith("_unique_", StringComparison.Ordinal)
        );

    private static bool OnlyFillsCaches(MethodDefinition method, ProgramLanguage language) =>
        method.Body.Instructions.All(instruction =>
            instruction.OpCode.Code switch
            {
                Code.Nop or Code.Ldc_I4 or Code.Pop or Code.Ret => true,
                Code.Ldsfld or Code.Stsfld => IsCache((FieldReference)instruction.Operand, language),
                Code.Newobj => instruction.Next.OpCode.Code == Code.Stsfld,
                _ => instruction.Operand
                    is MethodReference { Name: nameof(Guard.EnterMethod), IsDefinition: false },
            }
        );

    /// <summary>A serializer creates a type's attributes and converters only once.</summary>
    private static bool MayBeCachedByLibrary(TypeDefinition type) =>
        type.BaseType is { } baseType
        && (
            baseType.Name == nameof(Attribute)
            || (
                baseType.Namespace.StartsWith("System.", StringComparison.Ordinal)
                && !baseType.Namespace.StartsWith("System.Collections", StringComparison.Ordinal)
            )
        );
}
