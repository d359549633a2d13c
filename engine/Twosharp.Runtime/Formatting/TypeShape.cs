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

    private static readonly Dictionary<string, ShapeKind> LibraryKinds = IndexByName(
        (
            ShapeKind.Collection,
            """
            List`1 HashSet`1 Queue`1 Stack`1 LinkedList`1 SortedSet`1 ArrayList Queue Stack BitArray Grouping`2
            Dictionary`2.KeyCollection Dictionary`2.ValueCollection SortedList`2.KeyList SortedList`2.ValueList
            SortedDictionary`2.KeyCollection SortedDictionary`2.ValueCollection
            ConcurrentQueue`1 ConcurrentStack`1 ImmutableList`1 ImmutableHashSet`1 ImmutableSortedSet`1
            ImmutableQueue`1 ImmutableStack`1 FSharpList`1 FSharpSet`1
            ConcurrentBag`1 ArraySegment`1 Lookup`2 CollectionLookup`2 GroupCollection
            """
        ),
        (
            ShapeKind.Dictionary,
            """
            Dictionary`2 SortedDictionary`2 SortedList`2 OrderedDictionary`2 Hashtable ConcurrentDictionary`2
            ImmutableDictionary`2 ImmutableSortedDictionary`2 FSharpMap`2 ExtraTopLevelOperators.DictImpl`3
            """
        ),
        (ShapeKind.Wrapper, "ReadOnlyCollection`1 ReadOnlyDictionary`2 Collection`1 ImmutableArray`1"),
        (ShapeKind.KeyValuePair, "KeyValuePair`2 DictionaryEntry"),
        (ShapeKind.Fields, "FSharpRef`1"),
        (ShapeKind.Text, "Uri Version Regex Match Group CultureInfo IPAddress FileInfo DirectoryInfo")
    );

    public string[] FieldNames => field ??= Array.ConvertAll(Fields, GetSourceName);

    /// <summary>The text around the fields, by <see cref="ProgramLanguage"/>, once a writer has determined it.</summary>
    public (string Open, string Close)?[] Brackets { get; } = [null, null];

    public static TypeShape Get(Type type)
    {
        if (!Shapes.TryGetValue(type, out var shape))
            Shapes[type] = shape = IsLibraryType(type) ? CreateForLibrary(type) : CreateForProgram(type);
        return shape;
    }

    /// <summary>Returns the name that the source code gives to the member that <paramref name="field"/> stores.</summary>
    public static string GetSourceName(FieldInfo field) =>
        field.Name.IndexOf('>') is > 1 and var end ? field.Name[1..end] : field.Name.Split('@')[0];

    private static Dictionary<string, ShapeKind> IndexByName(params (ShapeKind Kind, string Names)[] groups)
    {
        var kinds = new Dictionary<string, ShapeKind>();
        foreach (var (kind, names) in groups)
        foreach (var name in names.Split(' ', '\n'))
            kinds[name] = kind;
        return kinds;
    }

    private static bool IsLibraryType(Type type) => !Run.IsProgramAssembly(type.Assembly);

    private static TypeShape CreateForLibrary(Type type)
    {
        var name = type.DeclaringType is null ? type.Name : $"{type.DeclaringType.Name}.{type.Name}";
        if (name == "ObservableCollection`1")
            return Get(type.BaseType!);
        if (LibraryKinds.TryGetValue(name, out var kind))
            return new(kind, type.GetFields(DeclaredInstance));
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
        // The one field of an inline array holds only its first element.
        if (type.IsValueType && type.IsDefined(typeof(InlineArrayAttribute), inherit: false))
            return new(ShapeKind.Opaque, []);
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
