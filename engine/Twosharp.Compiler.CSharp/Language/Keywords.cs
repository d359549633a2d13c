namespace Twosharp.Compiler.CSharp.Language;

/// <summary>The keywords that completion offers in each kind of context.</summary>
internal static class Keywords
{
    public static readonly CompletionItem[] Types = Create(
        "bool byte char decimal double dynamic float int long object sbyte short string uint ulong ushort"
    );

    public static readonly CompletionItem[] Expressions =
    [
        .. Types,
        .. Create(
            "async await base checked default delegate false from nameof new null out ref sizeof stackalloc this throw true typeof unchecked var"
        ),
    ];

    public static readonly CompletionItem[] Statements =
    [
        .. Expressions,
        .. Create(
            "break case catch const continue do else finally fixed for foreach goto if lock return static switch try unsafe using void while yield"
        ),
    ];

    public static readonly CompletionItem[] Declarations =
    [
        .. Types,
        .. Create(
            "abstract async class const delegate enum event explicit extern implicit interface internal namespace new operator override partial private protected public readonly record required sealed static struct unsafe using virtual void volatile"
        ),
    ];

    public static readonly CompletionItem[] TopLevel =
    [
        .. Statements.UnionBy(Declarations, item => item.Label),
    ];

    public static readonly CompletionItem[] Parameters = [.. Types, .. Create("in out params ref this")];

    public static readonly CompletionItem[] Patterns = [.. Expressions, .. Create("not")];

    public static readonly CompletionItem[] Accessors = Create("get init internal private protected set");

    public static readonly CompletionItem[] AfterUsing = Create("static var");

    public static readonly CompletionItem[] AfterExpression = Create(
        "and as ascending by descending equals from group in into is join let on or orderby select switch when where with"
    );

    private static CompletionItem[] Create(string keywords) =>
        [.. keywords.Split(' ').Select(keyword => new CompletionItem(keyword, "keyword"))];
}
