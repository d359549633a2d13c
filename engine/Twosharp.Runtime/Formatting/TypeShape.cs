using System.Collections;
using System.Reflection;
using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Formatting;

internal enum ShapeKind
{
    /// <summary>Only the type's name is shown.</summary>
    Opaque,

    /// <summary>A library type whose <c>ToString</c> cannot reach the user's code.</summary>
    Text,
    Collection,
    Dictionary,

    /// <summary>A collection that forwards to its first field, which may hold a collection of the user's.</summary>
    Wrapper,
    KeyValuePair,
    Tuple,
    Union,
    Fields,

    /// <summary>A query or iterator, which runs the user's code when it is enumerated.</summary>
    LazySequence,
}

/// <summary>How the values of a type can be read without running the user's code.</summary>
internal sealed record TypeShape(ShapeKind Kind, FieldInfo[] Fields)
{
    public const BindingFlags DeclaredInstance =
        BindingFlags.Instance | BindingFlags.Public | BindingFlags.NonPublic | BindingFlags.DeclaredOnly;

    private static readonly Dictionary<Type, TypeShape> Shapes = [];

    public static TypeShape Get(Type type)
    {
        if (!Shapes.TryGetValue(type, out var shape))
            Shapes[type] = shape = IsLibraryType(type) ? CreateForLibrary(type) : CreateForProgram(type);
        return shape;
    }

    /// <summary>Returns the name that the source code gives to the member that <paramref name="field"/> stores.</summary>
    public static string GetSourceName(FieldInfo field) =>
        field.Name.IndexOf('>') is > 1 and var end ? field.Name[1..end] : field.Name.Split('@')[0];

    private static bool IsLibraryType(Type type) => !Run.IsProgramAssembly(type.Assembly);

    private static TypeShape CreateForLibrary(Type type)
    {
        var name = type.DeclaringType is null ? type.Name : $"{type.DeclaringType.Name}.{type.Name}";
        switch (name.Split('`')[0])
        {
            case "Dictionary" or "SortedDictionary" or "SortedList" or "OrderedDictionary" when type.IsNested:
                return new(
                    type.Name.EndsWith("Enumerator", StringComparison.Ordinal)
                        ? ShapeKind.Opaque
                        : ShapeKind.Collection,
                    []
                );
            case "Dictionary"
            or "SortedDictionary"
            or "SortedList"
            or "OrderedDictionary"
            or "Hashtable" when !type.IsNested:
            case "ConcurrentDictionary"
            or "ImmutableDictionary"
            or "ImmutableSortedDictionary"
            or "FSharpMap" when !type.IsNested:
                return new(ShapeKind.Dictionary, []);
            case "List"
            or "HashSet"
            or "Queue"
            or "Stack"
            or "LinkedList"
            or "SortedSet"
            or "ArrayList"
            or "BitArray" when !type.IsNested:
            case "ConcurrentQueue"
            or "ConcurrentStack"
            or "ImmutableList"
            or "ImmutableHashSet"
            or "ImmutableSortedSet" when !type.IsNested:
            case "ImmutableQueue"
            or "ImmutableStack"
            or "FSharpList"
            or "FSharpSet"
            or "Grouping" when !type.IsNested:
                return new(ShapeKind.Collection, []);
            case "ReadOnlyCollection"
            or "ReadOnlyDictionary"
            or "Collection"
            or "ImmutableArray" when !type.IsNested:
                return new(ShapeKind.Wrapper, type.GetFields(DeclaredInstance));
            case "ExtraTopLevelOperators.DictImpl":
                return new(ShapeKind.Dictionary, []);
            case "ObservableCollection":
                return Get(type.BaseType!);
            case "KeyValuePair" or "DictionaryEntry":
                return new(ShapeKind.KeyValuePair, type.GetFields(DeclaredInstance));
            case "FSharpRef":
                return new(ShapeKind.Fields, type.GetFields(DeclaredInstance));
            case "Uri"
            or "Version"
            or "Regex"
            or "Match"
            or "Group"
            or "CultureInfo"
            or "IPAddress"
            or "FileInfo"
            or "DirectoryInfo":
                return new(type.IsNested ? ShapeKind.Opaque : ShapeKind.Text, []);
        }
        if (typeof(ITuple).IsAssignableFrom(type))
            return new(ShapeKind.Tuple, []);
        if (UnionCases.IsUnion(type))
            return new(ShapeKind.Union, []);
        if (type.IsValueType && !type.IsGenericType && type.GetMethod("ToString", [])!.DeclaringType == type)
            return new(ShapeKind.Text, []);
        return new(
            typeof(IEnumerator).IsAssignableFrom(type) || IsQuery(type)
                ? ShapeKind.LazySequence
                : ShapeKind.Opaque,
            []
        );
    }

    private static bool IsQuery(Type type) => !type.IsVisible && typeof(IEnumerable).IsAssignableFrom(type);

    private static TypeShape CreateForProgram(Type type)
    {
        if (UnionCases.IsUnion(type))
            return new(ShapeKind.Union, []);
        if (type.Name.StartsWith("<>z__ReadOnly", StringComparison.Ordinal))
            return new(
                type.Name.Contains("Single") ? ShapeKind.Collection : ShapeKind.Wrapper,
                type.GetFields(DeclaredInstance)
            );
        var isGenerated = type.Name.Contains(">d__", StringComparison.Ordinal) || type.Name.Contains('@');
        if (isGenerated)
            return new(
                typeof(IEnumerable).IsAssignableFrom(type) ? ShapeKind.LazySequence : ShapeKind.Opaque,
                []
            );

        var fields = new List<FieldInfo>();
        var declaresEnumerator = false;
        var current = type;
        for (; !IsLibraryType(current); current = current.BaseType!)
        {
            fields.InsertRange(0, Array.FindAll(current.GetFields(DeclaredInstance), IsShown));
            declaresEnumerator |=
                typeof(IEnumerable).IsAssignableFrom(current)
                && Array.Exists(current.GetMethods(DeclaredInstance), method =>
                    method.Name.EndsWith("GetEnumerator", StringComparison.Ordinal)
                );
        }
        var inheritsCollection =
            current.IsGenericType
            && Get(current).Kind is ShapeKind.Collection or ShapeKind.Dictionary or ShapeKind.Wrapper;
        return inheritsCollection && !declaresEnumerator ? Get(current) : new(ShapeKind.Fields, [.. fields]);
    }

    private static bool IsShown(FieldInfo field) =>
        !field.FieldType.IsSubclassOf(typeof(Delegate))
        && !field.FieldType.IsPointer
        && !field.FieldType.IsFunctionPointer
        && !field.Name.StartsWith("init@", StringComparison.Ordinal);
}
