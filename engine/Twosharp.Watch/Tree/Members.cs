using System.Collections;
using System.Runtime.CompilerServices;

namespace Twosharp.Watch.Tree;

/// <summary>Lists the rows under a value. It runs none of the user's code.</summary>
internal static class Members
{
    private const BindingFlags PublicInstance = BindingFlags.Instance | BindingFlags.Public;

    public static bool HasChildren(object? value) => value is not null && ListChildren(value).Any();

    public static IEnumerable<Node> ListChildren(object value, TupleNames? tupleNames = null)
    {
        var type = value.GetType();
        if (
            type.IsPrimitive
            || value is string or decimal or Enum or Delegate or Pointer
            || type.Name.Contains('@') && value is not IEnumerable
        )
            return [];
        if (Collections.Find(value) is { } collection)
            return ListProgramFields(value)
                .Concat(Collections.ListRange(collection, 0, Collections.GetCount(collection)));
        if (value is ITuple tuple && !Run.IsProgramAssembly(type.Assembly))
            return Enumerable
                .Range(0, tuple.Length)
                .Select(index => new ValueNode(
                    tupleNames?.FindName(type, index) ?? $"Item{index + 1}",
                    tuple[index]
                ));
        var shape = TypeShape.Get(type);
        return shape.Kind switch
        {
            ShapeKind.Union => UnionCases
                .GetCase(value)
                .Fields.Select(field => CreateFieldNode(value, field, field.Name.TrimStart('_'))),
            ShapeKind.KeyValuePair =>
            [
                CreateFieldNode(value, shape.Fields[0], "Key"),
                CreateFieldNode(value, shape.Fields[1], "Value"),
            ],
            ShapeKind.LazySequence => ListSequence(value),
            _ => ListFields(value)
                .Concat(ListProperties(value))
                .DistinctBy(node => node.Name)
                .Concat(ListSequence(value)),
        };
    }

    /// <summary>Lists every field of the user's types, and the public fields of a library's.</summary>
    private static IEnumerable<ValueNode> ListFields(object value)
    {
        var publicFields = value
            .GetType()
            .GetFields(PublicInstance)
            .Where(field =>
                CanRead(field.FieldType) && !Run.IsProgramAssembly(field.DeclaringType!.Assembly)
            );
        var fields = ListProgramFields(value)
            .Concat(publicFields.Select(field => CreateFieldNode(value, field, field.Name.TrimEnd('@'))))
            .ToList();
        // A primary constructor's parameter has no field unless a member uses it, so such a type may have none.
        return fields.Count > 0
            ? fields
            : ConstructorArguments
                .Get(value)
                .Select(argument => new ValueNode(argument.Name, argument.Value));
    }

    private static IEnumerable<ValueNode> ListProgramFields(object value) =>
        ListProgramTypes(value.GetType())
            .Reverse()
            .SelectMany(type => type.GetFields(TypeShape.DeclaredInstance))
            .Where(field =>
                CanRead(field.FieldType)
                && !field.Name.StartsWith("init@", StringComparison.Ordinal)
                && !field.Name.StartsWith("<>", StringComparison.Ordinal)
            )
            .Select(field => CreateProgramFieldNode(value, field));

    private static ValueNode CreateProgramFieldNode(object owner, FieldInfo field)
    {
        var name = TypeShape.GetSourceName(field);
        var backsPublicProperty =
            name != field.Name
            && field.DeclaringType!.GetProperties(PublicInstance).Any(property => property.Name == name);
        return CreateFieldNode(owner, field, name) with
        {
            IsPrivate = !field.IsPublic && !backsPublicProperty,
        };
    }

    private static IEnumerable<Type> ListProgramTypes(Type type)
    {
        for (var current = type; Run.IsProgramAssembly(current.Assembly); current = current.BaseType!)
            yield return current;
    }

    private static ValueNode CreateFieldNode(object owner, FieldInfo field, string name)
    {
        var value = field.GetValue(owner);
        return new(name, value, field.FieldType) { TupleNames = TupleNames.Create(value, field) };
    }

    private static IEnumerable<Node> ListProperties(object value) =>
        ListProgramTypes(value.GetType())
            .SelectMany(type => type.GetProperties(TypeShape.DeclaredInstance))
            .Concat(value.GetType().GetProperties(PublicInstance))
            .Where(property =>
                property.GetMethod?.GetParameters() is []
                && CanRead(property.PropertyType)
                && property.Name != "EqualityContract"
            )
            .Select(property => new PropertyNode(property.Name.Split('.')[^1], value, property.GetMethod!)
            {
                IsPrivate = !property.GetMethod!.IsPublic,
            });

    private static IEnumerable<Node> ListSequence(object value) =>
        value is IEnumerable sequence ? [new SequenceNode("Items", sequence, 0)] : [];

    private static bool CanRead(Type type) =>
        type is { IsByRefLike: false, IsPointer: false, IsFunctionPointer: false };
}
