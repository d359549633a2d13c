using System.Collections;

namespace Twosharp.Watch.Tree;

/// <summary>Keeps what the user's expansions produced, so that a refresh repeats no code that has effects.</summary>
internal sealed class EvaluationCache
{
    private const int ComparedTextLength = 500;

    private readonly Dictionary<string, (object Owner, Evaluation Result)> properties = [];
    private readonly Dictionary<string, SequenceReader> sequences = [];

    public Evaluation ReadProperty(string path, PropertyNode property)
    {
        var isCached =
            properties.TryGetValue(path, out var cached) && IsSameValue(cached.Owner, property.Owner);
        if (!isCached || (cached.Result.IsQuick && Repeatability.IsRepeatable(property.Getter)))
            properties[path] = cached = (
                property.Owner,
                Evaluation.Execute(() =>
                    property.Getter.Invoke(property.Owner, BindingFlags.DoNotWrapExceptions, null, null, null)
                )
            );
        return cached.Result;
    }

    /// <summary>A collapsed property runs again when it is next expanded.</summary>
    public void ForgetProperty(string path) => properties.Remove(path);

    /// <param name="path">That of the sequence's first page, which all its pages share.</param>
    public SequenceReader GetReader(string path, IEnumerable sequence)
    {
        if (!sequences.TryGetValue(path, out var reader) || !IsSameValue(reader.Sequence, sequence))
            sequences[path] = reader = new SequenceReader(sequence);
        return reader;
    }

    /// <summary>Each read of a struct gives a new box, so structs are compared by their fields.</summary>
    private static bool IsSameValue(object first, object second) =>
        ReferenceEquals(first, second)
        || (first is ValueType && first.GetType() == second.GetType() && Format(first) == Format(second));

    private static string Format(object value) =>
        ValueFormatter.Format(value, Run.Current.Language, ComparedTextLength);
}

/// <summary>Enumerates a lazy sequence once, and only as far as the user has asked.</summary>
internal sealed class SequenceReader(IEnumerable sequence)
{
    private IEnumerator? enumerator;

    public IEnumerable Sequence => sequence;
    public List<object?> Items { get; } = [];
    public Exception? Error { get; private set; }
    public bool HasEnded { get; private set; }

    public void ReadUpTo(int count)
    {
        if (HasEnded || Items.Count >= count)
            return;
        Error = Evaluation
            .Execute(() =>
            {
                enumerator ??= sequence.GetEnumerator();
                while (Items.Count < count && enumerator.MoveNext())
                    Items.Add(enumerator.Current);
                return null;
            })
            .Error;
        HasEnded = Items.Count < count;
    }
}
