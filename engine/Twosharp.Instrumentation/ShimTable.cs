using System.Reflection;
using Mono.Cecil;
using Twosharp.Runtime.Shims;

namespace Twosharp.Instrumentation;

/// <summary>
/// Finds the shim of a library method. The shims of the type <c>X</c> are the public methods of
/// <c>Twosharp.Runtime.Shims.XShim</c>; accessors and constructors are named as in <see cref="GetShimName"/>.
/// </summary>
internal static class ShimTable
{
    private static readonly Dictionary<string, ShimClass?> ClassesByTypeName = [];

    public static Type? FindShim(TypeReference type, MethodReference callee)
    {
        if (!IsLibraryType(type))
            return null;
        // A type that is nested in a generic type has no arity in its name.
        var name = type.DeclaringType?.Name.EndsWith('1') == true ? type.Name + "`1" : type.Name;
        if (!ClassesByTypeName.TryGetValue(name, out var shimClass))
            ClassesByTypeName[name] = shimClass = LoadShimClass(name);
        var shimName = GetShimName(callee.Name);
        if (shimClass?.Names.Contains(shimName) != true)
            return null;

        var parameterNames = callee.Parameters.Select(parameter => GetTypeKey(parameter.ParameterType));
        if (callee.HasThis && callee.Name != ".ctor")
            parameterNames = parameterNames.Prepend(IsStruct(type) ? type.Name + "&" : type.Name);
        return shimClass.Signatures.Contains(GetSignature(shimName, parameterNames)) ? shimClass.Type : null;
    }

    /// <summary>Maps <c>.ctor</c> to <c>Create</c>, and an accessor such as <c>get_X</c> to <c>GetX</c>.</summary>
    public static string GetShimName(string methodName) =>
        methodName switch
        {
            ".ctor" => "Create",
            ['g', 'e', 't', '_', .. var property] => "Get" + property,
            ['s', 'e', 't', '_', .. var property] => "Set" + property,
            ['a', 'd', 'd', '_', .. var eventName] => "Add" + eventName,
            ['r', 'e', 'm', 'o', 'v', 'e', '_', .. var eventName] => "Remove" + eventName,
            _ => methodName,
        };

    /// <summary>Whether the type is one of the structs that have instance shims. A type reference does not always say.</summary>
    public static bool IsStruct(TypeReference type) =>
        type.Name.Contains("Awaiter") || type.Name is "ValueTask`1" or "SpinWait";

    private static bool IsLibraryType(TypeReference type) =>
        type.Scope.Name is "netstandard" or "mscorlib" or "FSharp.Core"
        || type.Scope.Name.StartsWith("System.", StringComparison.Ordinal);

    private static ShimClass? LoadShimClass(string typeName)
    {
        var arityIndex = typeName.IndexOf('`');
        var shimName = typeName.Insert(arityIndex < 0 ? typeName.Length : arityIndex, "Shim");
        if (!shimName.All(character => char.IsAsciiLetterOrDigit(character) || character == '`'))
            return null;
        var type = typeof(Network).Assembly.GetType($"{typeof(Network).Namespace}.{shimName}");
        if (type is null)
            return null;
        var methods = type.GetMethods(BindingFlags.Public | BindingFlags.Static);
        var signatures = methods.Select(method =>
            GetSignature(
                method.Name,
                method.GetParameters().Select(parameter => GetTypeKey(parameter.ParameterType))
            )
        );
        return new ShimClass(type, [.. methods.Select(method => method.Name)], [.. signatures]);
    }

    private static string GetSignature(string name, IEnumerable<string> parameterNames) =>
        $"{name}({string.Join(',', parameterNames)})";

    private static string GetTypeKey(Type type) =>
        (type.GetElementType() ?? type).IsGenericParameter ? "T" : type.Name;

    private static string GetTypeKey(TypeReference type) =>
        type.GetElementType().IsGenericParameter ? "T" : type.Name;

    private sealed record ShimClass(Type Type, HashSet<string> Names, HashSet<string> Signatures);
}
