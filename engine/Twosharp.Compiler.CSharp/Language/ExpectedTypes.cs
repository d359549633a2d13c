namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Infers the types that would fit where an unfinished expression stands.</summary>
internal static class ExpectedTypes
{
    public static IEnumerable<INamedTypeSymbol> Find(SemanticModel model, ExpressionSyntax expression) =>
        FindCandidates(model, expression)
            .Select(UnwrapNullable)
            .OfType<INamedTypeSymbol>()
            .Where(type => type.TypeKind != TypeKind.Error)
            .Distinct<INamedTypeSymbol>(SymbolEqualityComparer.Default);

    public static ITypeSymbol? UnwrapNullable(ITypeSymbol? type) =>
        type is INamedTypeSymbol { OriginalDefinition.SpecialType: SpecialType.System_Nullable_T } nullable
            ? nullable.TypeArguments[0]
            : type;

    private static IEnumerable<ITypeSymbol?> FindCandidates(SemanticModel model, SyntaxNode node)
    {
        ITypeSymbol? GetType(ExpressionSyntax expression) => model.GetTypeInfo(expression).Type;

        return node.Parent switch
        {
            EqualsValueClauseSyntax { Parent: { } declaration } =>
            [
                GetValueType(model.GetDeclaredSymbol(declaration)),
            ],
            AssignmentExpressionSyntax assignment when assignment.Right == node => [GetType(assignment.Left)],
            BinaryExpressionSyntax binary when binary.Right == node => [GetType(binary.Left)],
            IsPatternExpressionSyntax test => [GetType(test.Expression)],
            SwitchLabelSyntax { Parent.Parent: SwitchStatementSyntax statement } =>
            [
                GetType(statement.Expression),
            ],
            SwitchExpressionArmSyntax { Parent: SwitchExpressionSyntax owner } arm => arm.Pattern == node
                ? [GetType(owner.GoverningExpression)]
                : FindCandidates(model, owner),
            ReturnStatementSyntax or ArrowExpressionClauseSyntax =>
            [
                GetValueType(model.GetEnclosingSymbol(node.SpanStart)),
            ],
            ArgumentSyntax { Parent: BaseArgumentListSyntax list } argument => CallCandidates
                .Find(model, list)
                .Select(candidate =>
                    CallCandidates
                        .FindParameter(candidate, list.Arguments.IndexOf(argument), argument.NameColon)
                        ?.Type
                ),
            ConditionalExpressionSyntax conditional when conditional.Condition != node => FindCandidates(
                model,
                conditional
            ),
            ObjectCreationExpressionSyntax or ParenthesizedExpressionSyntax or PatternSyntax =>
                FindCandidates(model, node.Parent),
            _ => [],
        };
    }

    private static ITypeSymbol? GetValueType(ISymbol? symbol) =>
        symbol switch
        {
            ILocalSymbol local => local.Type,
            IFieldSymbol field => field.Type,
            IPropertySymbol property => property.Type,
            IParameterSymbol parameter => parameter.Type,
            IMethodSymbol { IsAsync: true, ReturnType: INamedTypeSymbol task } =>
                task.TypeArguments.FirstOrDefault(),
            IMethodSymbol method => method.ReturnType,
            _ => null,
        };
}
