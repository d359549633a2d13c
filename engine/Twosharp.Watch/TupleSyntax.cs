namespace Twosharp.Watch;

/// <summary>Reads element names from a C# type such as <c>List&lt;(string Name, int Age)&gt;</c>.</summary>
internal static class TupleSyntax
{
    /// <summary>Returns the names in the order that <see cref="TupleNames"/> expects.</summary>
    public static string?[] ParseNames(string typeName)
    {
        var tuples = new List<List<string?>>();
        // Null stands for a bracket that is not a tuple's.
        var openBrackets = new Stack<List<string?>?>();
        var nameStart = 0;
        foreach (var (index, character) in typeName.Index())
        {
            if (character is ',' or ')' && openBrackets.TryPeek(out var names))
                names?.Add(nameStart > 0 ? typeName[nameStart..index] : null);
            if (character == '(')
                tuples.Add([]);
            if (character is '(' or '<' or '[')
                openBrackets.Push(character == '(' ? tuples[^1] : null);
            else if (character is ')' or '>' or ']')
                openBrackets.TryPop(out _);
            if (!char.IsLetterOrDigit(character) && character != '_')
                nameStart = character == ' ' && typeName[index - 1] != ',' ? index + 1 : 0;
        }
        return [.. tuples.SelectMany(names => names)];
    }
}
