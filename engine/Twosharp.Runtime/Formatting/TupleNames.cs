using System.Reflection;
using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Formatting;

/// <summary>The element names of the C# tuples in one value. Only its declaration has them, not its type.</summary>
public sealed class TupleNames
{
    /// <summary>A type that the declaration names in two ways has no names here.</summary>
    private readonly Dictionary<Type, string?[]> namesByType = [];

    /// <summary>Returns null unless <paramref name="names"/> fits the type of <paramref name="value"/>.</summary>
    /// <param name="names">In the order of <see cref="TupleElementNamesAttribute"/>.</param>
    public static TupleNames? Create(object? value, string?[] names)
    {
        var result = new TupleNames();
        return value is not null && result.AddNames(value.GetType(), names, 0) == names.Length
            ? result
            : null;
    }

    /// <summary>Returns the names that <paramref name="field"/> declares for its <paramref name="value"/>.</summary>
    public static TupleNames? Create(object? value, FieldInfo field) =>
        ContainsTuple(field.FieldType)
        && field.GetCustomAttribute<TupleElementNamesAttribute>() is { } attribute
            ? Create(value, [.. attribute.TransformNames])
            : null;

    public string? FindName(Type tupleType, int index) =>
        namesByType.TryGetValue(tupleType, out var names) && names is [_, ..] && names[index] is [_, ..] name
            ? name
            : null;

    /// <summary>Returns the index of the first name that follows those of <paramref name="type"/>.</summary>
    private int AddNames(Type type, string?[] names, int start)
    {
        var end = start + CountElements(type);
        if (end > start && end <= names.Length)
        {
            var ownNames = names[start..end];
            namesByType[type] = namesByType.GetValueOrDefault(type, ownNames).SequenceEqual(ownNames)
                ? ownNames
                : [];
        }
        foreach (var argument in GetArguments(type))
            end = AddNames(argument, names, end);
        return end;
    }

    /// <summary>A tuple of more than seven elements nests the rest in its eighth.</summary>
    private static int CountElements(Type type) =>
        !type.Name.StartsWith("ValueTuple`", StringComparison.Ordinal) ? 0
        : type.GenericTypeArguments is { Length: 8 } arguments ? 7 + CountElements(arguments[7])
        : type.GenericTypeArguments.Length;

    private static bool ContainsTuple(Type type) =>
        CountElements(type) > 0 || Array.Exists(GetArguments(type), ContainsTuple);

    private static Type[] GetArguments(Type type) =>
        type.IsArray ? [type.GetElementType()!] : type.GenericTypeArguments;
}
