using System.Text.Json;

namespace Twosharp.Watch.Tree;

/// <summary>Writes the visible rows of one entry as the protocol's <c>WatchNode</c>.</summary>
/// <param name="expansions">The rows that the user has expanded or collapsed, by path.</param>
internal sealed class TreeWriter(
    Utf8JsonWriter writer,
    EvaluationCache cache,
    Dictionary<string, bool> expansions
)
{
    private const int RootTextLength = 400;
    private const int TextLength = 160;

    /// <summary>A root with at most this many rows starts expanded, unless it is a collection.</summary>
    private const int AutomaticRowCount = 12;

    private static ProgramLanguage Language => Run.Current.Language;

    public void WriteRoot(Node root)
    {
        if (
            root is ValueNode { Value: { } value }
            && Run.IsProgramAssembly(value.GetType().Assembly)
            && Collections.Find(value) is null
        )
            expansions.TryAdd("", Members.ListChildren(value).Count() is > 0 and <= AutomaticRowCount);
        WriteNode(root, "");
    }

    private void WriteNode(Node node, string path)
    {
        var isExpanded = expansions.GetValueOrDefault(path);
        writer.WriteStartObject();
        writer.WriteString("path", path);
        writer.WriteString("name", node.Name);
        if (node.IsPrivate)
            writer.WriteBoolean("isPrivate", true);
        var children = node switch
        {
            ValueNode value => WriteValue(value, isRoot: path == ""),
            TextNode text => WriteSummary(text.Kind, text.Text, null),
            ErrorNode error => WriteSummary("error", Evaluation.FormatError(error.Error), null),
            PropertyNode property => WriteProperty(property, path, isExpanded),
            RangeNode range => WriteSummary("range", "", () =>
                Collections.ListRange(range.Collection, range.Start, range.Count)
            ),
            SequenceNode page => WriteSummary(isExpanded ? "range" : "deferred", "", () =>
                ListPage(page, path)
            ),
            _ => throw new ArgumentException($"Unknown node type {node.GetType()}.", nameof(node)),
        };
        writer.WriteBoolean("isExpandable", children is not null);
        if (isExpanded && children is not null)
            WriteChildren(
                children().Select(child => child with { TupleNames = child.TupleNames ?? node.TupleNames }),
                path
            );
        writer.WriteEndObject();
    }

    private void WriteChildren(IEnumerable<Node> children, string path)
    {
        writer.WriteStartArray("children");
        // Keys can look alike and a field can hide another, so a name alone is not unique.
        foreach (var (index, child) in children.ToList().Index())
            WriteNode(child, $"{path}/{index}:{child.Name.Replace('/', '_')}");
        writer.WriteEndArray();
    }

    /// <summary>Returns <paramref name="listChildren"/>, which is null for a row that cannot expand.</summary>
    private Func<IEnumerable<Node>>? WriteSummary(
        string kind,
        string text,
        Func<IEnumerable<Node>>? listChildren
    )
    {
        writer.WriteString("kind", kind);
        writer.WriteString("text", text);
        return listChildren;
    }

    private Func<IEnumerable<Node>>? WriteValue(ValueNode node, bool isRoot)
    {
        if (node.Value is not { } value)
            return WriteSummary("value", node.DeclaredType?.Name == "FSharpOption`1" ? "None" : "null", null);
        if (!IsImplementationType(value.GetType()))
            writer.WriteString("typeName", TypeNames.Format(value.GetType(), Language));
        Previews.Write(writer, value, isRoot);
        var text = ValueFormatter.Format(
            value,
            Language,
            isRoot ? RootTextLength : TextLength,
            node.TupleNames
        );
        return WriteSummary(
            "value",
            text,
            Members.HasChildren(value) ? () => Members.ListChildren(value, node.TupleNames) : null
        );
    }

    /// <summary>True for the class behind a closure or a lazy sequence, whose name no source code has.</summary>
    private static bool IsImplementationType(Type type) =>
        type.Name.Contains('@')
        || type.Name.Contains(">d__", StringComparison.Ordinal)
        || (TypeShape.Get(type).Kind == ShapeKind.LazySequence && !Run.IsProgramAssembly(type.Assembly));

    private Func<IEnumerable<Node>>? WriteProperty(PropertyNode property, string path, bool isExpanded)
    {
        // A deferred row stays expandable after it ran, so that the user can collapse it.
        Func<IEnumerable<Node>>? listNothing = property.IsPlainData ? null : () => [];
        if (!isExpanded && !property.IsPlainData)
        {
            cache.ForgetProperty(path);
            return WriteSummary("deferred", "", listNothing);
        }
        var result = cache.ReadProperty(path, property);
        return result.Error is { } error
            ? WriteSummary("error", Evaluation.FormatError(error), listNothing)
            : WriteValue(
                new ValueNode(property.Name, result.Value, property.Getter.ReturnType),
                isRoot: false
            ) ?? listNothing;
    }

    /// <summary>Each page ends in a row for the next, because a lazy sequence has no known length.</summary>
    private List<Node> ListPage(SequenceNode page, string path)
    {
        var pageIndex = page.Start / Collections.PageSize;
        var reader = cache.GetReader(string.Join('/', path.Split('/')[..^pageIndex]), page.Sequence);
        var end = page.Start + Collections.PageSize;
        reader.ReadUpTo(end);
        List<Node> rows =
        [
            .. reader
                .Items.Index()
                .Take(page.Start..end)
                .Select(item => new ValueNode($"[{item.Index}]", item.Item)),
        ];
        if (reader.Items.Count >= end)
            rows.Add(new SequenceNode("More items", page.Sequence, end));
        else if (reader.Error is { } error)
            rows.Add(new ErrorNode($"[{reader.Items.Count}]", error));
        else if (rows.Count == 0)
            rows.Add(new TextNode("", "range", "No items"));
        return rows;
    }
}
