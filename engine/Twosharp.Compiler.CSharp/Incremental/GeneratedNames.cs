using System.Globalization;
using System.Text.RegularExpressions;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// Reads the names that Roslyn gives to lambdas, local functions, closures and state machines. Each holds the
/// ordinal of its method: the method's index among the members of its type.
/// </summary>
internal static partial class GeneratedNames
{
    /// <summary>The nested class that holds a type's non-capturing lambdas.</summary>
    public const string LambdaContainer = "<>c";

    /// <summary>The nested class that holds a type's delegates of static methods.</summary>
    public const string DelegateContainer = "<>O";

    public const string DataContainer = "<PrivateImplementationDetails>";

    public static int? GetOrdinal(string name) =>
        name.StartsWith('<') && OrdinalPattern().Match(name) is { Success: true } match
            ? int.Parse(match.Groups[1].ValueSpan, CultureInfo.InvariantCulture)
            : null;

    /// <summary>Whether the name comes from a counter, and so may mean something else in another compilation.</summary>
    public static bool IsNumbered(string name) =>
        GetOrdinal(name) is not null
        || name.StartsWith("<>n__", StringComparison.Ordinal)
        || name.StartsWith("<>f__AnonymousDelegate", StringComparison.Ordinal);

    [GeneratedRegex(@"(?:\||>c__DisplayClass|>[bcdoO9]__)([0-9]+)")]
    private static partial Regex OrdinalPattern();
}
