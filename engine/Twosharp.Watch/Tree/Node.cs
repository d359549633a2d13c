namespace Twosharp.Watch.Tree;

/// <summary>A row of a value tree.</summary>
internal abstract record Node(string Name)
{
    public bool IsPrivate { get; init; }

    /// <summary>When null, the row has those of its parent.</summary>
    public TupleNames? TupleNames { get; init; }
}

/// <param name="DeclaredType">Tells F#'s <c>None</c> from null.</param>
internal sealed record ValueNode(string Name, object? Value, Type? DeclaredType = null) : Node(Name);

/// <param name="Kind">A node kind of the protocol.</param>
internal sealed record TextNode(string Name, string Kind, string Text) : Node(Name);

internal sealed record ErrorNode(string Name, Exception Error) : Node(Name);

/// <summary>A property, whose getter runs only once the row is expanded, unless it is plain data.</summary>
internal sealed record PropertyNode(string Name, object Owner, MethodInfo Getter) : Node(Name)
{
    /// <summary>The bundled frameworks' getters of structs and strings only read, so they show as fields do.</summary>
    public bool IsPlainData =>
        (Getter.ReturnType.IsValueType || Getter.ReturnType == typeof(string))
        && Getter.Module.Assembly.FullName!.StartsWith("Twosharp.", StringComparison.Ordinal)
        && !Run.IsProgramAssembly(Getter.Module.Assembly);
}

/// <summary>Items of a collection that are read only once the row is expanded.</summary>
internal sealed record RangeNode(string Name, object Collection, int Start, int Count) : Node(Name);

/// <summary>A page of a lazy sequence, which is enumerated only once the row is expanded.</summary>
internal sealed record SequenceNode(string Name, System.Collections.IEnumerable Sequence, int Start)
    : Node(Name);
