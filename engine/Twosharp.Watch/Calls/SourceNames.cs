namespace Twosharp.Watch.Calls;

/// <summary>The kinds that F#'s <c>CompilationMappingAttribute</c> records in its low five bits.</summary>
internal enum FSharpKind
{
    None = 0,
    Union = 1,
    Record = 2,
    Module = 7,
    UnionCase = 8,
}

/// <summary>Recovers from metadata what the user's source code declared.</summary>
internal static class SourceNames
{
    private const int FSharpKindMask = 31;

    public static bool IsFSharp => Run.Current.Language == ProgramLanguage.FSharp;

    public static CustomAttributeData? FindAttribute(
        IEnumerable<CustomAttributeData> attributes,
        string name
    ) => attributes.FirstOrDefault(attribute => attribute.AttributeType.Name == name);

    public static FSharpKind GetFSharpKind(MemberInfo member) =>
        (FSharpKind)(
            (
                FindAttribute(member.CustomAttributes, "CompilationMappingAttribute")
                    ?.ConstructorArguments[0]
                    .Value as int?
                ?? 0
            ) & FSharpKindMask
        );

    public static bool IsDeclaredInSource(MemberInfo member) =>
        member.Name.AsSpan().IndexOfAny("<@$|.") < 0
        && FindAttribute(member.CustomAttributes, "CompilerGeneratedAttribute") is null
        && (member is not Type type || IsSourceType(type));

    public static string GetMethodName(MethodInfo method) =>
        FindAttribute(method.CustomAttributes, "CompilationSourceNameAttribute")
            ?.ConstructorArguments[0]
            .Value as string
        ?? method.Name;

    /// <summary>Compares names, because an F# module can have a class in each of the program's assemblies.</summary>
    public static bool IsScriptType(Type type, Type? scriptType) =>
        scriptType is not null && type.FullName == scriptType.FullName;

    /// <summary>Returns a name that a Watch expression can use. It is empty for <paramref name="scriptType"/>.</summary>
    public static string GetTypeName(Type type, Type? scriptType)
    {
        if (IsScriptType(type, scriptType))
            return "";
        var name = type.Name.Split('`')[0];
        var hasSuffix =
            GetFSharpKind(type) == FSharpKind.Module
            && FindAttribute(type.CustomAttributes, "CompilationRepresentationAttribute") is not null;
        if (hasSuffix && name.EndsWith("Module", StringComparison.Ordinal))
            name = name[..^"Module".Length];
        var container = type.DeclaringType is { } outer ? GetTypeName(outer, scriptType) : type.Namespace;
        return string.IsNullOrEmpty(container) ? name : $"{container}.{name}";
    }

    public static string FormatType(Type type) => TypeNames.Format(type, Run.Current.Language);

    /// <summary>The classes inside a union are its cases and tags.</summary>
    private static bool IsSourceType(Type type) =>
        type.DeclaringType is { } outer
            ? IsDeclaredInSource(outer) && GetFSharpKind(outer) != FSharpKind.Union
            : type.Namespace?.StartsWith('<') != true
                && type.Namespace?.StartsWith("System.", StringComparison.Ordinal) != true;
}
