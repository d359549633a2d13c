using Twosharp.Compiler.CSharp.Language;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>What the syntax alone tells about declarations and the code that can use them.</summary>
internal static class Declarations
{
    /// <summary>The class that holds a regular program's top-level statements.</summary>
    public const string TopLevelClassName = "Program";

    /// <summary>The compiler calls members of these names for code that does not mention them.</summary>
    public static readonly HashSet<string> ImplicitlyUsedNames =
    [
        .. """
            Main Add Deconstruct Dispose DisposeAsync GetPinnableReference Length Count Slice ToString
            GetEnumerator GetAsyncEnumerator MoveNext MoveNextAsync Current GetAwaiter GetResult IsCompleted
            Select SelectMany Where Join GroupJoin GroupBy Cast OrderBy OrderByDescending ThenBy ThenByDescending
            AppendLiteral AppendFormatted
            """.Split(' ', '\n'),
    ];

    /// <summary>Returns a tree's top-level members, and those of its namespaces.</summary>
    public static IEnumerable<MemberDeclarationSyntax> GetAll(SyntaxTree tree) =>
        GetAll(tree.GetCompilationUnitRoot().Members);

    public static string GetNamespaceName(MemberDeclarationSyntax member) =>
        member.Parent is CompilationUnitSyntax && member is not BaseNamespaceDeclarationSyntax
            ? ""
            : string.Join(
                '.',
                member
                    .AncestorsAndSelf()
                    .OfType<BaseNamespaceDeclarationSyntax>()
                    .Reverse()
                    .Select(container => container.Name)
            );

    /// <summary>Returns null for a member that is no type.</summary>
    public static string? GetTypeName(MemberDeclarationSyntax member) =>
        (
            (member as BaseTypeDeclarationSyntax)?.Identifier
            ?? (member as DelegateDeclarationSyntax)?.Identifier
        )?.ValueText;

    /// <summary>An attribute is also written without its suffix.</summary>
    public static string[] GetSpellings(string typeName) =>
        typeName.EndsWith(SymbolFinder.AttributeSuffix, StringComparison.Ordinal)
        && typeName != SymbolFinder.AttributeSuffix
            ? [typeName, typeName[..^SymbolFinder.AttributeSuffix.Length]]
            : [typeName];

    /// <summary>Code can use extension members, and the compiler the types of <c>System</c>, without naming them.</summary>
    public static bool IsUsedWithoutName(MemberDeclarationSyntax member) =>
        GetNamespaceName(member).StartsWith("System", StringComparison.Ordinal)
        || (
            member is ClassDeclarationSyntax type
            && type.Modifiers.Any(SyntaxKind.StaticKeyword)
            && type.Members.Any(IsExtension)
        );

    /// <summary>Whether <paramref name="name"/> occurs as a whole word, which may also be in a comment or a string.</summary>
    public static bool Mentions(ReadOnlySpan<char> text, string name)
    {
        for (var start = 0; text[start..].IndexOf(name) is >= 0 and var offset; start += name.Length)
        {
            start += offset;
            if (!IsNamePart(text, start - 1) && !IsNamePart(text, start + name.Length))
                return true;
        }
        return false;
    }

    public static bool MentionsAny(SyntaxNode node, IEnumerable<string> names) =>
        names.Any(name =>
            Declarations.Mentions(
                node.SyntaxTree.GetText().ToString().AsSpan(node.SpanStart, node.Span.Length),
                name
            )
        );

    private static bool IsNamePart(ReadOnlySpan<char> text, int index) =>
        index >= 0 && index < text.Length && SyntaxFacts.IsIdentifierPartCharacter(text[index]);

    private static IEnumerable<MemberDeclarationSyntax> GetAll(SyntaxList<MemberDeclarationSyntax> members) =>
        members.SelectMany(member =>
            member is BaseNamespaceDeclarationSyntax { Members.Count: > 0 } container
                ? GetAll(container.Members)
                : [member]
        );

    private static bool IsExtension(MemberDeclarationSyntax member) =>
        member is ExtensionBlockDeclarationSyntax
        || (
            member is MethodDeclarationSyntax { ParameterList.Parameters: [var first, ..] }
            && first.Modifiers.Any(SyntaxKind.ThisKeyword)
        );
}
