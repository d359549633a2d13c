using System.Reflection;

namespace Twosharp.Runtime.Formatting;

/// <summary>Reads F# unions from their compiled form. F#'s own reflection would call the program's <c>Tag</c> getter.</summary>
public static class UnionCases
{
    private const BindingFlags Static =
        BindingFlags.Static | BindingFlags.Public | BindingFlags.NonPublic | BindingFlags.DeclaredOnly;

    private static readonly Dictionary<Type, UnionLayout> Layouts = [];

    /// <summary>Whether <paramref name="type"/> is a union, or the subclass for one of its cases.</summary>
    public static bool IsUnion(Type type)
    {
        var union = GetUnionType(type);
        return (
                union.GetProperty("Tag", TypeShape.DeclaredInstance) is not null
                || union.GetMethod("GetTag", Static) is not null
            )
            && union
                .GetCustomAttributesData()
                .Any(attribute =>
                    attribute.AttributeType.Name == "CompilationMappingAttribute" && IsSumType(attribute)
                );
    }

    public static UnionCase GetCase(object value)
    {
        var type = value.GetType();
        if (!Layouts.TryGetValue(type, out var layout))
            Layouts[type] = layout = new UnionLayout(type.GetField("_tag", TypeShape.DeclaredInstance), []);
        var tag = layout.TagField is null ? -1 : (int)layout.TagField.GetValue(value)!;
        if (!layout.CasesByTag.TryGetValue(tag, out var unionCase))
            layout.CasesByTag[tag] = unionCase = FindCase(type, tag);
        return unionCase;
    }

    private static Type GetUnionType(Type type) =>
        type.IsNested && type.BaseType?.Name == type.DeclaringType!.Name ? type.BaseType : type;

    /// <summary>The low five bits of <c>SourceConstructFlags</c> are the kind, and 1 is <c>SumType</c>.</summary>
    private static bool IsSumType(CustomAttributeData attribute) =>
        ((int)attribute.ConstructorArguments[0].Value! & 31) == 1;

    private static UnionCase FindCase(Type type, int tag)
    {
        var fields = Array.FindAll(type.GetFields(TypeShape.DeclaredInstance), field => field.Name != "_tag");
        if (GetUnionType(type) != type)
            return new UnionCase(type.Name.TrimStart('_'), fields);

        var factories = type.GetMethods(Static);
        if (tag < 0)
        {
            // The union has one case, or null represents its other case.
            var name = Array
                .Find(factories, method => method.Name.StartsWith("New", StringComparison.Ordinal))
                ?.Name[3..]
                ?? Array
                    .Find(type.GetFields(Static), field =>
                        field.Name.StartsWith("_unique_", StringComparison.Ordinal)
                    )
                    ?.Name[8..]
                ?? (type.Name == "FSharpOption`1" ? "Some" : type.Name);
            return new UnionCase(name, fields);
        }

        var tags = type.GetNestedType("Tags", BindingFlags.Public | BindingFlags.NonPublic)?.GetFields(Static)
            ?? [];
        var caseName = Array.Find(tags, field => Equals(field.GetRawConstantValue(), tag))?.Name ?? type.Name;
        // A struct union has the fields of all its cases. The parameters of a case's factory name its own.
        var parameters = Array.Find(factories, method => method.Name == "New" + caseName)?.GetParameters()
            ?? [];
        return new UnionCase(
            caseName,
            [
                .. parameters.SelectMany(parameter =>
                    fields.Where(field => field.Name.TrimStart('_') == parameter.Name!.TrimStart('_'))
                ),
            ]
        );
    }

    private sealed record UnionLayout(FieldInfo? TagField, Dictionary<int, UnionCase> CasesByTag);
}

public sealed record UnionCase(string Name, FieldInfo[] Fields);
