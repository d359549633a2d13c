using System.Runtime.CompilerServices;

namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Describes symbols for completion, signature help and the Docs panel.</summary>
internal static class SymbolDescriptions
{
    public static readonly SymbolDisplayFormat TypeFormat = new(
        typeQualificationStyle: SymbolDisplayTypeQualificationStyle.NameOnly,
        genericsOptions: SymbolDisplayGenericsOptions.IncludeTypeParameters,
        miscellaneousOptions: SymbolDisplayMiscellaneousOptions.UseSpecialTypes
            | SymbolDisplayMiscellaneousOptions.EscapeKeywordIdentifiers
            | SymbolDisplayMiscellaneousOptions.IncludeNullableReferenceTypeModifier
    );

    public static readonly SymbolDisplayFormat MemberFormat = TypeFormat
        .WithMemberOptions(
            SymbolDisplayMemberOptions.IncludeType
                | SymbolDisplayMemberOptions.IncludeParameters
                | SymbolDisplayMemberOptions.IncludeRef
                | SymbolDisplayMemberOptions.IncludeConstantValue
        )
        .WithParameterOptions(
            SymbolDisplayParameterOptions.IncludeType
                | SymbolDisplayParameterOptions.IncludeName
                | SymbolDisplayParameterOptions.IncludeModifiers
                | SymbolDisplayParameterOptions.IncludeDefaultValue
        )
        .WithLocalOptions(
            SymbolDisplayLocalOptions.IncludeType | SymbolDisplayLocalOptions.IncludeConstantValue
        );

    private static readonly SymbolDisplayFormat DeclarationFormat = new(
        typeQualificationStyle: SymbolDisplayTypeQualificationStyle.NameAndContainingTypesAndNamespaces,
        genericsOptions: SymbolDisplayGenericsOptions.IncludeTypeParameters,
        kindOptions: SymbolDisplayKindOptions.IncludeTypeKeyword
            | SymbolDisplayKindOptions.IncludeNamespaceKeyword
    );

    // Formatting takes most of a completion's time, and library symbols are the same in every compilation.
    private static readonly ConditionalWeakTable<ISymbol, CompletionItem> ItemsByDefinition = [];

    /// <summary>Returns the symbol's description, labelled with its name.</summary>
    public static CompletionItem Describe(ISymbol symbol) =>
        symbol.IsDefinition
        && symbol.Kind != SymbolKind.Namespace
        && symbol.Locations is [{ IsInMetadata: true }]
            ? ItemsByDefinition.GetValue(symbol, CreateItem)
            : CreateItem(symbol);

    public static string GetKind(ISymbol symbol) =>
        symbol switch
        {
            IAliasSymbol alias => GetKind(alias.Target),
            INamespaceSymbol => "namespace",
            ITypeSymbol { TypeKind: TypeKind.Struct } => "struct",
            ITypeSymbol { TypeKind: TypeKind.Interface } => "interface",
            ITypeSymbol { TypeKind: TypeKind.Enum } => "enum",
            ITypeSymbol { TypeKind: TypeKind.Delegate } => "delegate",
            ITypeParameterSymbol => "typeParameter",
            ITypeSymbol => "class",
            IMethodSymbol => "method",
            IPropertySymbol => "property",
            IEventSymbol => "event",
            IFieldSymbol { ContainingType.TypeKind: TypeKind.Enum } => "enumMember",
            IFieldSymbol { IsConst: true } or ILocalSymbol { IsConst: true } => "constant",
            IFieldSymbol { ContainingType.Name: not Sources.CSharpProgram.ScriptClassName } => "field",
            IParameterSymbol => "parameter",
            _ => "local",
        };

    public static string EscapeName(string name) =>
        SyntaxFacts.GetKeywordKind(name) == SyntaxKind.None ? name : "@" + name;

    private static CompletionItem CreateItem(ISymbol symbol)
    {
        var described = (symbol as IAliasSymbol)?.Target ?? symbol;
        var definition = ((described as IMethodSymbol)?.ReducedFrom ?? described).OriginalDefinition;
        var isInSource =
            definition is not INamespaceSymbol && definition.Locations.Any(location => location.IsInSource);
        var format = described is INamespaceSymbol or INamedTypeSymbol ? DeclarationFormat : MemberFormat;
        return new CompletionItem(EscapeName(symbol.Name), GetKind(symbol))
        {
            Signature = OmitInferredTypeArguments(described, described.ToDisplayString(format)),
            DocumentationId = isInSource ? null : definition.GetDocumentationCommentId(),
            DocumentationXml = isInSource ? GetDocumentationXml(definition) : null,
        };
    }

    /// <summary>The receiver of an extension method fixes some type arguments: <c>Select&lt;int, TResult&gt;</c>.</summary>
    private static string OmitInferredTypeArguments(ISymbol symbol, string signature)
    {
        if (symbol is not IMethodSymbol { ReducedFrom: not null, IsGenericMethod: true } method)
            return signature;

        var start =
            signature.LastIndexOf($" {method.Name}<", StringComparison.Ordinal) + 1 + method.Name.Length;
        var end = signature.IndexOf(">(", start, StringComparison.Ordinal) + 1;
        var openNames = method
            .TypeArguments.OfType<ITypeParameterSymbol>()
            .Select(parameter => parameter.Name)
            .ToList();
        return signature[..start]
            + (openNames.Count == 0 ? "" : $"<{string.Join(", ", openNames)}>")
            + signature[end..];
    }

    /// <summary>Reads the <c>///</c> lines itself, so that builds need not parse documentation comments.</summary>
    private static string? GetDocumentationXml(ISymbol symbol)
    {
        const string marker = "///";
        var lines = symbol
            .DeclaringSyntaxReferences.Select(reference => reference.GetSyntax())
            .Select(node => node is VariableDeclaratorSyntax ? node.Parent!.Parent! : node)
            .SelectMany(node => node.GetLeadingTrivia())
            .Where(trivia => trivia.IsKind(SyntaxKind.SingleLineCommentTrivia))
            .Select(trivia => trivia.ToString())
            .Where(comment => comment.StartsWith(marker, StringComparison.Ordinal))
            .Select(comment => comment[marker.Length..])
            .ToList();
        return lines.Count == 0 ? null : string.Join('\n', lines);
    }
}
