using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Resolves names to symbols, and symbols to the names that refer to them.</summary>
internal sealed class SymbolFinder(CSharpProgram program)
{
    public const string AttributeSuffix = "Attribute";

    private readonly Dictionary<SyntaxTree, SemanticModel> modelsByTree = [];

    public static ISymbol? GetBestSymbol(SymbolInfo info) =>
        info.Symbol ?? info.CandidateSymbols.FirstOrDefault();

    /// <summary>Returns the name or type keyword that <paramref name="position"/> is in or just behind.</summary>
    public static SyntaxToken FindName(SourceDocument document, int position)
    {
        var root = document.GetTreeAt(position).GetRoot();
        return new[] { root.FindToken(position), root.FindToken(Math.Max(position - 1, 0)) }.FirstOrDefault(
            token =>
                (token.IsKind(SyntaxKind.IdentifierToken) || token.Parent is PredefinedTypeSyntax)
                && token.Span.IntersectsWith(position)
                && document.FindInsertion(token.SpanStart) is null
        );
    }

    /// <summary>Returns the symbols that share a name by necessity: a member with its overrides and implementations.</summary>
    public static IEnumerable<ISymbol> GetLinkedSymbols(ISymbol symbol)
    {
        symbol = symbol switch
        {
            IMethodSymbol
            {
                MethodKind: MethodKind.Constructor or MethodKind.StaticConstructor or MethodKind.Destructor
            } => symbol.ContainingType,
            IMethodSymbol method => method.ReducedFrom ?? method.PartialDefinitionPart ?? method,
            IParameterSymbol { ContainingSymbol: IMethodSymbol { ReducedFrom: { } extension } } parameter =>
                extension.Parameters[parameter.Ordinal + 1],
            _ => symbol,
        };
        yield return symbol.OriginalDefinition;

        ISymbol? parent = symbol switch
        {
            IMethodSymbol method => method.OverriddenMethod
                ?? method.ExplicitInterfaceImplementations.FirstOrDefault(),
            IPropertySymbol property => property.OverriddenProperty
                ?? property.ExplicitInterfaceImplementations.FirstOrDefault(),
            IEventSymbol @event => @event.OverriddenEvent
                ?? @event.ExplicitInterfaceImplementations.FirstOrDefault(),
            IParameterSymbol
            {
                ContainingSymbol: IMethodSymbol { MethodKind: MethodKind.Constructor },
                ContainingType.IsRecord: true
            } => symbol
                .ContainingType.GetMembers(symbol.Name)
                .FirstOrDefault(member => member.Locations.SequenceEqual(symbol.Locations)),
            _ => null,
        };
        foreach (
            var linked in (parent is null ? [] : GetLinkedSymbols(parent)).Concat(
                GetImplementedMembers(symbol)
            )
        )
            yield return linked.OriginalDefinition;
    }

    private SemanticModel GetModel(SyntaxTree tree) =>
        modelsByTree.TryGetValue(tree, out var model)
            ? model
            : modelsByTree[tree] = program.Compilation.GetSemanticModel(tree);

    public ISymbol? Resolve(SyntaxToken token)
    {
        if (token.Parent is not { } node)
            return null;

        var model = GetModel(node.SyntaxTree);
        if (node is not (SimpleNameSyntax or PredefinedTypeSyntax))
            return model.GetDeclaredSymbol(node);

        var symbol = node.Parent switch
        {
            NameEqualsSyntax { Parent: UsingDirectiveSyntax or AnonymousObjectMemberDeclaratorSyntax } =>
                model.GetDeclaredSymbol(node.Parent.Parent),
            _ => GetBestSymbol(model.GetSymbolInfo(node)),
        };
        var isAlias =
            symbol is INamespaceOrTypeSymbol
            && symbol.Name != token.ValueText
            && node is IdentifierNameSyntax;
        return (isAlias ? model.GetAliasInfo(node) : null) ?? symbol;
    }

    /// <summary>Returns the declarations and uses of <paramref name="symbol"/> and of the symbols linked to it.</summary>
    public List<(SyntaxToken Token, ISymbol Symbol)> FindReferences(ISymbol symbol)
    {
        var linked = GetLinkedSymbols(symbol).ToHashSet(SymbolEqualityComparer.Default);
        var name = GetLinkedSymbols(symbol).First().Name.Split('.')[^1];
        var candidates = FindTokens(name)
            .Select(token => (Token: token, Symbol: Resolve(token)!))
            .Where(candidate => candidate.Symbol is not null)
            .ToList();

        // A class that implements two interfaces links their members, and so their other implementations.
        for (var count = 0; count != linked.Count; )
        {
            count = linked.Count;
            foreach (
                var symbols in candidates
                    .Select(candidate => GetLinkedSymbols(candidate.Symbol))
                    .Where(linked.Overlaps)
            )
                linked.UnionWith(symbols);
        }
        return candidates.FindAll(candidate => linked.Overlaps(GetLinkedSymbols(candidate.Symbol)));
    }

    private static IEnumerable<ISymbol> GetImplementedMembers(ISymbol symbol) =>
        symbol is IMethodSymbol or IPropertySymbol or IEventSymbol && symbol.ContainingType is { } type
            ? type
                .AllInterfaces.SelectMany(candidate => candidate.GetMembers(symbol.Name))
                .Where(member =>
                    SymbolEqualityComparer.Default.Equals(
                        type.FindImplementationForInterfaceMember(member)?.OriginalDefinition,
                        symbol.OriginalDefinition
                    )
                )
            : [];

    /// <summary>Searches the text first, which is far quicker than visiting every token.</summary>
    private IEnumerable<SyntaxToken> FindTokens(string name)
    {
        var shortName =
            name.Length > AttributeSuffix.Length && name.EndsWith(AttributeSuffix, StringComparison.Ordinal)
                ? name[..^AttributeSuffix.Length]
                : name;
        foreach (var document in program.Documents.Where(_ => shortName.Length > 0))
        {
            var text = document.CompiledContent;
            var index = text.IndexOf(shortName, StringComparison.Ordinal);
            for (; index >= 0; index = text.IndexOf(shortName, index + 1, StringComparison.Ordinal))
            {
                var token = FindName(document, index + 1);
                if (token.ValueText == name || token.ValueText == shortName)
                {
                    yield return token;
                    index = token.Span.End - 1;
                }
            }
        }
    }
}
