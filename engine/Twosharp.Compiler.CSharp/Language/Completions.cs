using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Language;

/// <summary>
/// Lists what can be typed at a position. The caller inserts <see cref="Placeholder"/> there first, so that
/// the parser finds a name even in unfinished code, and the name's parent tells the context.
/// </summary>
internal static class Completions
{
    public const string Placeholder = "__";

    private const string AttributeSuffix = SymbolFinder.AttributeSuffix;

    /// <param name="position">The start of the placeholder.</param>
    /// <param name="extraSymbols">Symbols to offer along with those in scope.</param>
    public static IEnumerable<CompletionItem> Get(
        SemanticModel model,
        int position,
        IEnumerable<ISymbol> extraSymbols
    )
    {
        var token = model.SyntaxTree.GetRoot().FindToken(position, findInsideTrivia: true);
        if (
            !token.IsKind(SyntaxKind.IdentifierToken)
            || !token.Span.Contains(position)
            || token.Parent!.FirstAncestorOrSelf<DirectiveTriviaSyntax>() is not null
        )
            return [];

        return token.Parent switch
        {
            SimpleNameSyntax name => GetForName(model, name, extraSymbols),
            AccessorDeclarationSyntax => Keywords.Accessors,
            SkippedTokensTriviaSyntax => Keywords.AfterExpression,
            // Any other identifier is the name of a declaration, which only the user knows.
            _ => [],
        };
    }

    private static IEnumerable<CompletionItem> GetForName(
        SemanticModel model,
        SimpleNameSyntax name,
        IEnumerable<ISymbol> extraSymbols
    )
    {
        var position = name.SpanStart;
        if (MemberLookup.FindAfterDot(model, name) is { } members)
            return CreateItems(members);
        if (FollowsExpression(name))
            return Keywords.AfterExpression;
        if (MemberLookup.IsNamespaceImport(name))
            return CreateItems(
                    model.LookupNamespacesAndTypes(position).Where(symbol => symbol is INamespaceSymbol)
                )
                .Concat(name.Parent is UsingDirectiveSyntax ? Keywords.AfterUsing : []);
        if (name.Parent is AttributeSyntax)
            return GetAttributes(model, position);
        if (
            name.Parent is MemberDeclarationSyntax declaration
            && declaration.Modifiers.Any(SyntaxKind.OverrideKeyword)
        )
            return OverrideCompletions.Get(model, declaration);

        var initializerItems = MemberLookup.FindInInitializer(model, name) is { } initializable
            ? CreateItems(initializable)
            : null;
        if (initializerItems is not null && !IsInCollectionInitializer(model, name))
            return initializerItems;

        var keywords = GetKeywords(name);
        var isTypeOnly =
            keywords == Keywords.Types
            || keywords == Keywords.Parameters
            || keywords == Keywords.Declarations;
        var symbols = isTypeOnly
            ? model.LookupNamespacesAndTypes(position)
            : FindSymbolsInScope(model, position).Concat(extraSymbols);
        return GetPreferredItems(model, name)
            .Concat(initializerItems ?? [])
            .Concat(CreateItems(symbols))
            .Concat(keywords)
            .DistinctBy(item => item.Label);
    }

    /// <summary>Makes one item of each name, which stands for all its overloads.</summary>
    private static IEnumerable<CompletionItem> CreateItems(IEnumerable<ISymbol> symbols) =>
        symbols
            .GroupBy(symbol => symbol.Name)
            .Where(overloads => IsUserVisible(overloads.First()))
            .Select(overloads =>
                overloads.First() is IMethodSymbol && overloads.Count() is > 1 and var count
                    ? SymbolDescriptions.Describe(overloads.MinBy(CallCandidates.GetComplexity)!) with
                    {
                        OverloadCount = count,
                    }
                    : SymbolDescriptions.Describe(overloads.First())
            );

    private static bool IsEngineNamespace(ISymbol symbol) =>
        symbol is INamespaceSymbol { Name: "Hosting" or "Runtime", ContainingNamespace.Name: "Twosharp" };

    private static bool IsUserVisible(ISymbol symbol) =>
        symbol.CanBeReferencedByName
        && !IsEngineNamespace(symbol)
        && symbol.Name is not (CSharpProgram.ScriptClassName or "Finalize")
        && !symbol.Name.Contains(Placeholder, StringComparison.Ordinal);

    private static IEnumerable<ISymbol> FindSymbolsInScope(SemanticModel model, int position) =>
        model
            .LookupSymbols(position)
            .Where(symbol =>
                symbol switch
                {
                    ILocalSymbol => GetDeclarationSpan(symbol).End < position,
                    IFieldSymbol { ContainingType.IsScriptClass: true } => !GetDeclarationSpan(symbol)
                        .Contains(position),
                    IMethodSymbol => symbol.ContainingType?.SpecialType != SpecialType.System_Object
                        || IsInInstanceMemberOfType(model, position),
                    _ => true,
                }
            );

    private static TextSpan GetDeclarationSpan(ISymbol variable) =>
        variable.DeclaringSyntaxReferences is [var reference]
        && reference.GetSyntax() is VariableDeclaratorSyntax declarator
            ? declarator.Span
            : variable.Locations[0].SourceSpan;

    private static bool IsInInstanceMemberOfType(SemanticModel model, int position) =>
        model.GetEnclosingSymbol(position) is { IsStatic: false, ContainingType.IsScriptClass: false };

    private static IEnumerable<CompletionItem> GetPreferredItems(SemanticModel model, SimpleNameSyntax name)
    {
        foreach (var type in ExpectedTypes.Find(model, name))
        {
            IEnumerable<ISymbol> symbols =
                name.Parent is ObjectCreationExpressionSyntax
                    ? (type is { IsAbstract: false, SpecialType: SpecialType.None } ? [type] : [])
                : type.TypeKind == TypeKind.Enum
                    ? type.GetMembers().Where(member => member is IFieldSymbol { IsConst: true })
                : [];
            foreach (var symbol in symbols)
            {
                var typeName = type.WithNullableAnnotation(NullableAnnotation.None)
                    .ToMinimalDisplayString(model, name.SpanStart);
                var label =
                    symbol is IFieldSymbol
                        ? $"{typeName}.{SymbolDescriptions.EscapeName(symbol.Name)}"
                        : typeName;
                yield return SymbolDescriptions.Describe(symbol) with
                {
                    Label = label,
                    IsPreferred = true,
                };
            }
        }
    }

    private static IEnumerable<CompletionItem> GetAttributes(SemanticModel model, int position) =>
        CreateItems(
                model
                    .LookupNamespacesAndTypes(position)
                    .Where(symbol => symbol is INamespaceSymbol || IsAttribute(symbol as ITypeSymbol))
            )
            .Select(item =>
                item.Label != AttributeSuffix
                && item.Label.EndsWith(AttributeSuffix, StringComparison.Ordinal)
                    ? item with
                    {
                        Label = item.Label[..^AttributeSuffix.Length],
                    }
                    : item
            );

    private static bool IsAttribute(ITypeSymbol? type) =>
        type?.BaseType is { } baseType && (baseType.Name == AttributeSuffix || IsAttribute(baseType));

    private static bool IsInCollectionInitializer(SemanticModel model, SimpleNameSyntax name) =>
        name.Parent is InitializerExpressionSyntax { Parent: { } owner } list
        && !list.Expressions.Any(expression => expression is AssignmentExpressionSyntax)
        && MemberLookup.IsCollection(
            model.GetTypeInfo((owner as AssignmentExpressionSyntax)?.Left ?? owner).Type
        );

    /// <summary>The parser starts something new at such a name, after reporting that a token is missing.</summary>
    private static bool FollowsExpression(SimpleNameSyntax name)
    {
        var first = (FindRecordCall(name) ?? (SyntaxNode)name).GetFirstToken();
        var previous = first.GetPreviousToken();
        return first.GetPreviousToken(includeZeroWidth: true).IsMissing
            && previous.Parent is ExpressionSyntax or ArgumentListSyntax or ForEachStatementSyntax
            && !previous.TrailingTrivia.Any(SyntaxKind.EndOfLineTrivia);
    }

    private static CompletionItem[] GetKeywords(SimpleNameSyntax name)
    {
        // At the start of a statement, the parser cannot tell a type from an expression.
        var owner = name.AncestorsAndSelf()
            .First(node => node is StatementSyntax or MemberDeclarationSyntax or CompilationUnitSyntax);
        var isFirstWord = owner.SpanStart == name.SpanStart || FindRecordCall(name) is not null;
        if (isFirstWord && owner is StatementSyntax)
            return owner.Parent is GlobalStatementSyntax ? Keywords.TopLevel : Keywords.Statements;
        if (
            owner is MemberDeclarationSyntax member
            && (isFirstWord || member.Modifiers.LastOrDefault() == name.Identifier.GetPreviousToken())
        )
            return isFirstWord && owner.Parent is CompilationUnitSyntax
                ? Keywords.TopLevel
                : Keywords.Declarations;

        return name.Parent switch
        {
            ParameterSyntax => Keywords.Parameters,
            PatternSyntax or BinaryExpressionSyntax { RawKind: (int)SyntaxKind.IsExpression } =>
                Keywords.Patterns,
            VariableDeclarationSyntax or ForEachStatementSyntax => Keywords.Expressions,
            _ => SyntaxFacts.IsInTypeOnlyContext(name) ? Keywords.Types : Keywords.Expressions,
        };
    }

    /// <summary>Returns the call around a name that stands alone as a bare expression.</summary>
    private static InvocationExpressionSyntax? FindRecordCall(SimpleNameSyntax name) =>
        name.Parent is ArgumentSyntax { Parent.Parent: InvocationExpressionSyntax call }
        && BareExpression.IsRecordCall(call)
            ? call
            : null;
}
