namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Finds the members that can follow a dot or start an initializer.</summary>
internal static class MemberLookup
{
    /// <summary>Returns null when <paramref name="name"/> does not follow a dot.</summary>
    public static IEnumerable<ISymbol>? FindAfterDot(SemanticModel model, SimpleNameSyntax name)
    {
        var position = name.SpanStart;
        switch (name.Parent)
        {
            // The dot of `1.` is most likely the start of a fraction.
            case MemberAccessExpressionSyntax { Expression: LiteralExpressionSyntax { Token.Value: int } }:
                return [];
            case MemberAccessExpressionSyntax { Expression: BaseExpressionSyntax }:
                return model.LookupBaseMembers(position).Where(IsInstanceMember);
            case MemberAccessExpressionSyntax { Expression: IdentifierNameSyntax receiverName }
                when receiverName != name:
                return FindAfterName(model, receiverName);
            case MemberAccessExpressionSyntax access when access.Name == name:
                var symbol = SymbolFinder.GetBestSymbol(model.GetSymbolInfo(access.Expression));
                return FindMembers(model, position, symbol, () => model.GetTypeInfo(access.Expression).Type);
            case MemberBindingExpressionSyntax binding:
                var receiver = binding
                    .Ancestors()
                    .OfType<ConditionalAccessExpressionSyntax>()
                    .First(access => access.WhenNotNull.Span.Contains(position));
                return FindInstanceMembers(
                    model,
                    position,
                    ExpectedTypes.UnwrapNullable(model.GetTypeInfo(receiver.Expression).Type)
                );
            case QualifiedNameSyntax qualified when qualified.Right == name:
                return FindAfterQualifier(model, qualified);
            default:
                return null;
        }
    }

    /// <summary>Returns null when <paramref name="name"/> starts no member of an initializer or a property pattern.</summary>
    public static IEnumerable<ISymbol>? FindInInitializer(SemanticModel model, SimpleNameSyntax name)
    {
        var entry = name.Parent switch
        {
            AssignmentExpressionSyntax assignment when assignment.Left == name => assignment,
            ConstantPatternSyntax { Parent: SubpatternSyntax { ExpressionColon: null } subpattern } =>
                subpattern,
            _ => (SyntaxNode)name,
        };
        var type = entry.Parent switch
        {
            InitializerExpressionSyntax
            {
                Parent: BaseObjectCreationExpressionSyntax or WithExpressionSyntax
            } list => model.GetTypeInfo(list.Parent!).Type,
            InitializerExpressionSyntax { Parent: AssignmentExpressionSyntax outer } => model
                .GetTypeInfo(outer.Left)
                .Type,
            PropertyPatternClauseSyntax { Parent: { } pattern } => model.GetTypeInfo(pattern).ConvertedType,
            _ => null,
        };
        if (type is null)
            return null;

        var usedNames = entry
            .Parent!.ChildNodes()
            .Where(other => other != entry)
            .Select(other => other.GetFirstToken().ValueText)
            .ToHashSet();
        var members = model
            .LookupSymbols(name.SpanStart, type)
            .Where(member =>
                member is IFieldSymbol or IPropertySymbol
                && !member.IsStatic
                && !usedNames.Contains(member.Name)
            );
        return entry is SubpatternSyntax
            ? members
            : members.Where(member => IsInitializable(model, name.SpanStart, member));
    }

    public static bool IsCollection(ITypeSymbol? type) =>
        type is { SpecialType: SpecialType.None }
        && type.AllInterfaces.Any(candidate =>
            candidate.SpecialType == SpecialType.System_Collections_IEnumerable
        );

    /// <summary>An unfinished <c>list.</c> above another statement parses as the type of a declaration.</summary>
    private static IEnumerable<ISymbol> FindAfterQualifier(SemanticModel model, QualifiedNameSyntax qualified)
    {
        var position = qualified.SpanStart;
        var mayBeExpression =
            qualified.Parent
            is VariableDeclarationSyntax
                or LocalFunctionStatementSyntax
                or MethodDeclarationSyntax
                or IncompleteMemberSyntax
                or BinaryExpressionSyntax;
        if (!mayBeExpression)
        {
            return model.GetSymbolInfo(qualified.Left).Symbol is INamespaceOrTypeSymbol container
                ? model
                    .LookupNamespacesAndTypes(position, container)
                    .Where(member => member is INamespaceSymbol || !IsNamespaceImport(qualified))
                : [];
        }

        return FindAfterName(model, qualified.Left);
    }

    /// <summary>Binds only the name, which is much quicker than binding the unfinished statement around it.</summary>
    private static IEnumerable<ISymbol> FindAfterName(SemanticModel model, NameSyntax name)
    {
        var position = name.SpanStart;
        var left = SyntaxFactory.ParseExpression(name.ToString());
        const SpeculativeBindingOption option = SpeculativeBindingOption.BindAsExpression;
        var symbol = SymbolFinder.GetBestSymbol(model.GetSpeculativeSymbolInfo(position, left, option));
        return FindMembers(model, position, symbol, () =>
            model.GetSpeculativeTypeInfo(position, left, option).Type
        );
    }

    public static bool IsNamespaceImport(NameSyntax name) =>
        name.Parent
            is UsingDirectiveSyntax { Alias: null, StaticKeyword.RawKind: 0 }
                or BaseNamespaceDeclarationSyntax;

    private static IEnumerable<ISymbol> FindMembers(
        SemanticModel model,
        int position,
        ISymbol? symbol,
        Func<ITypeSymbol?> getType
    )
    {
        if (symbol is INamespaceOrTypeSymbol container)
            return FindStaticMembers(model, position, container);

        // In `Color Color { get; }`, the name `Color` stands for both the property and its type.
        var type = getType();
        var members = FindInstanceMembers(model, position, type);
        return type is not null && symbol?.Name == type.Name
            ? members.Concat(FindStaticMembers(model, position, type))
            : members;
    }

    private static IEnumerable<ISymbol> FindStaticMembers(
        SemanticModel model,
        int position,
        INamespaceOrTypeSymbol container
    ) =>
        model
            .LookupStaticMembers(position, container)
            .Where(member =>
                member.ContainingType?.SpecialType
                    is not (SpecialType.System_Object or SpecialType.System_Enum)
                || SymbolEqualityComparer.Default.Equals(member.ContainingType, container)
            );

    private static IEnumerable<ISymbol> FindInstanceMembers(
        SemanticModel model,
        int position,
        ITypeSymbol? type
    ) =>
        type is null or { TypeKind: TypeKind.Error } or { SpecialType: SpecialType.System_Void }
            ? []
            : model
                .LookupSymbols(position, type, includeReducedExtensionMethods: true)
                .Where(IsInstanceMember);

    private static bool IsInstanceMember(ISymbol member) => !member.IsStatic && member is not ITypeSymbol;

    private static bool IsInitializable(SemanticModel model, int position, ISymbol member) =>
        member switch
        {
            IPropertySymbol { SetMethod: { } setter } when model.IsAccessible(position, setter) => true,
            IPropertySymbol property => IsCollection(property.Type),
            IFieldSymbol field => !field.IsReadOnly || IsCollection(field.Type),
            _ => false,
        };
}
