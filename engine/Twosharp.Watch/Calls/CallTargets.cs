using static Twosharp.Watch.Calls.SourceNames;

namespace Twosharp.Watch.Calls;

/// <summary>Finds what New instance can construct and what Call method can call, in the running program.</summary>
internal static class CallTargets
{
    private const BindingFlags DeclaredStatic =
        BindingFlags.Static | BindingFlags.Public | BindingFlags.NonPublic | BindingFlags.DeclaredOnly;

    private static readonly Type[] LibraryTypes =
    [
        typeof(List<>),
        typeof(Dictionary<,>),
        typeof(HashSet<>),
        typeof(System.Text.StringBuilder),
        typeof(Random),
        typeof(DateTime),
    ];

    public static IEnumerable<CallTarget> ListTypes()
    {
        var types = GetProgramTypes();
        var scriptType = FindScriptType(types);
        return types
            .Where(type =>
                !IsScriptType(type, scriptType) && !type.IsEnum && !type.IsSubclassOf(typeof(Delegate))
            )
            .Concat(LibraryTypes)
            .Select(type => CreateTypeTarget(type, scriptType, Callables.ListConstructors(type)));
    }

    /// <summary>Lists the instances made in Watch, the script's functions and variables, and the types with static methods.</summary>
    public static IEnumerable<CallTarget> ListReceivers(IEnumerable<(string Name, object? Value)> instances)
    {
        var types = GetProgramTypes();
        var scriptType = FindScriptType(types);
        var objects = instances
            .Where(instance => instance.Value is not null)
            .Select(instance => (instance.Name, Type: instance.Value!.GetType()));
        var variables = types
            .SelectMany(type => ListVariables(type, scriptType))
            .Where(variable => !variable.Type.IsPrimitive);
        return objects
            .Concat(variables)
            .Select(variable => new CallTarget(
                variable.Name,
                FormatType(variable.Type),
                [],
                Callables.ListMethods(variable.Type, BindingFlags.Instance)
            ))
            .Concat(types.GroupBy(type => type.FullName).Select(CreateStaticTarget));

        CallTarget CreateStaticTarget(IEnumerable<Type> parts)
        {
            var scope = IsScriptType(parts.First(), scriptType)
                ? BindingFlags.Static | BindingFlags.Instance
                : BindingFlags.Static;
            return CreateTypeTarget(
                parts.First(),
                scriptType,
                [.. parts.SelectMany(part => Callables.ListMethods(part, scope))]
            );
        }
    }

    private static Type[] GetProgramTypes() =>
        [
            .. Run
                .Current.ProgramAssemblies.SelectMany(assembly => assembly.GetTypes())
                .Where(IsDeclaredInSource),
        ];

    /// <summary>Returns the type whose members are in scope unqualified: a C# script's class, or the only F# module.</summary>
    private static Type? FindScriptType(Type[] types) =>
        Run.Current.ScriptInstance?.GetType()
        ?? (
            types.Where(type => !type.IsNested).DistinctBy(type => type.FullName).ToArray() is [var only]
            && GetFSharpKind(only) == FSharpKind.Module
                ? only
                : null
        );

    private static CallTarget CreateTypeTarget(Type type, Type? scriptType, Callable[] callables)
    {
        var description = GetFSharpKind(type) switch
        {
            _ when IsScriptType(type, scriptType) => "top-level functions",
            FSharpKind.Union => "union",
            FSharpKind.Record => "record",
            FSharpKind.Module => "module",
            _ => type.IsValueType ? "struct" : "class",
        };
        return new CallTarget(
            GetTypeName(type, scriptType),
            description,
            Array.ConvertAll(type.GetGenericArguments(), FormatType),
            callables
        );
    }

    private static IEnumerable<(string Name, Type Type)> ListVariables(Type type, Type? scriptType)
    {
        if (type.IsEnum || type.ContainsGenericParameters || GetFSharpKind(type) == FSharpKind.Union)
            return [];
        var scope = IsScriptType(type, scriptType) ? DeclaredStatic | BindingFlags.Instance : DeclaredStatic;
        var prefix = IsScriptType(type, scriptType) ? "" : $"{GetTypeName(type, scriptType)}.";
        var fields = type.GetFields(scope).Where(field => !field.IsLiteral && IsDeclaredInSource(field));
        var properties = type.GetProperties(scope).Where(IsDeclaredInSource);
        return fields
            .Select(field => (prefix + field.Name, field.FieldType))
            .Concat(properties.Select(property => (prefix + property.Name, property.PropertyType)));
    }
}
