using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Formatting;

/// <summary>Writes a type's name as its language would, without namespaces or enclosing types.</summary>
public static class TypeNames
{
    private static readonly Dictionary<Type, string[]> Keywords = new()
    {
        [typeof(bool)] = ["bool", "bool"],
        [typeof(char)] = ["char", "char"],
        [typeof(sbyte)] = ["sbyte", "sbyte"],
        [typeof(byte)] = ["byte", "byte"],
        [typeof(short)] = ["short", "int16"],
        [typeof(ushort)] = ["ushort", "uint16"],
        [typeof(int)] = ["int", "int"],
        [typeof(uint)] = ["uint", "uint32"],
        [typeof(long)] = ["long", "int64"],
        [typeof(ulong)] = ["ulong", "uint64"],
        [typeof(nint)] = ["nint", "nativeint"],
        [typeof(nuint)] = ["nuint", "unativeint"],
        [typeof(float)] = ["float", "float32"],
        [typeof(double)] = ["double", "float"],
        [typeof(decimal)] = ["decimal", "decimal"],
        [typeof(string)] = ["string", "string"],
        [typeof(object)] = ["object", "obj"],
        [typeof(void)] = ["void", "unit"],
    };

    public static string Format(Type type, ProgramLanguage language)
    {
        if (Keywords.TryGetValue(type, out var keywords))
            return keywords[(int)language];
        var isFSharp = language == ProgramLanguage.FSharp;
        if (type.IsGenericParameter)
            return isFSharp ? "'" + type.Name : type.Name;
        if (IsAnonymous(type))
            return isFSharp ? "anonymous record" : "anonymous type";
        var name = type.Name.Split('`')[0];
        return isFSharp ? FormatFSharp(type, name) : FormatCSharp(type, name);
    }

    internal static bool IsAnonymous(Type type) =>
        type.Name.StartsWith("<>f__AnonymousType", StringComparison.Ordinal);

    private static string FormatCSharp(Type type, string name)
    {
        if (type.IsByRef)
            return "ref " + Format(type.GetElementType()!, ProgramLanguage.CSharp);
        if (type.IsArray)
            return $"{Format(type.GetElementType()!, ProgramLanguage.CSharp)}[{new string(',', type.GetArrayRank() - 1)}]";
        var arguments = Array.ConvertAll(type.GetGenericArguments(), argument =>
            Format(argument, ProgramLanguage.CSharp)
        );
        return (name, arguments) switch
        {
            (_, []) => name,
            ("Nullable", [var underlying]) => underlying + "?",
            ("ValueTuple", [_, _, ..]) => $"({string.Join(", ", arguments)})",
            _ => $"{name}<{string.Join(", ", arguments)}>",
        };
    }

    private static string FormatFSharp(Type type, string name)
    {
        if (type.IsByRef)
            return $"byref<{Format(type.GetElementType()!, ProgramLanguage.FSharp)}>";
        if (type.IsArray)
            return FormatFSharpOperand(type.GetElementType()!)
                + (type.IsSZArray ? " array" : $" array{type.GetArrayRank()}d");
        if (type.IsNested && type.BaseType?.Name == type.DeclaringType!.Name && UnionCases.IsUnion(type))
            return Format(type.BaseType, ProgramLanguage.FSharp);
        var types = type.GetGenericArguments();
        var operands = Array.ConvertAll(types, FormatFSharpOperand);
        return (name, operands) switch
        {
            ("Unit", []) => "unit",
            ("BigInteger", []) => "bigint",
            (_, []) => name,
            ("FSharpList", [var item]) => item + " list",
            ("FSharpOption", [var item]) => item + " option",
            ("FSharpValueOption", [var item]) => item + " voption",
            ("FSharpRef", [var item]) => item + " ref",
            ("IEnumerable", [var item]) => item + " seq",
            ("FSharpFunc", [_, _, ..]) => string.Join(" -> ", operands),
            ("Tuple", _) => string.Join(" * ", operands),
            ("ValueTuple", _) => $"struct ({string.Join(" * ", operands)})",
            _ =>
                $"{GetFSharpAbbreviation(type, name)}<{string.Join(", ", types.Select(argument => Format(argument, ProgramLanguage.FSharp)))}>",
        };
    }

    private static string GetFSharpAbbreviation(Type type, string name) =>
        type.Namespace switch
        {
            "System.Collections.Generic" when name == "List" => "ResizeArray",
            not null when type.Namespace.StartsWith("Microsoft.FSharp", StringComparison.Ordinal) =>
                name.Replace("FSharp", ""),
            _ => name,
        };

    private static string FormatFSharpOperand(Type type)
    {
        var name = Format(type, ProgramLanguage.FSharp);
        var isInfix = type.Name == "FSharpFunc`2" || (type.IsClass && typeof(ITuple).IsAssignableFrom(type));
        return isInfix ? $"({name})" : name;
    }
}
