using System.Collections.Immutable;

namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Finds the methods, constructors or indexers that an argument list could be for.</summary>
internal static class CallCandidates
{
    public static IEnumerable<ISymbol> Find(SemanticModel model, SyntaxNode argumentList)
    {
        var candidates = argumentList.Parent switch
        {
            InvocationExpressionSyntax call => FindMethods(model, call.Expression),
            BaseObjectCreationExpressionSyntax creation => GetConstructors(GetCreatedType(model, creation)),
            AttributeSyntax attribute => GetConstructors(model.GetTypeInfo(attribute).Type),
            ElementAccessExpressionSyntax access => GetIndexers(model.GetTypeInfo(access.Expression).Type),
            ConstructorInitializerSyntax or PrimaryConstructorBaseTypeSyntax => GetConstructors(
                SymbolFinder.GetBestSymbol(model.GetSymbolInfo(argumentList.Parent))?.ContainingType
            ),
            _ => [],
        };
        return candidates.Where(candidate => model.IsAccessible(argumentList.SpanStart, candidate));
    }

    public static ImmutableArray<IParameterSymbol> GetParameters(ISymbol candidate) =>
        candidate is IPropertySymbol indexer ? indexer.Parameters : ((IMethodSymbol)candidate).Parameters;

    /// <summary>Orders overloads by their number of parameters, and then by how familiar the first one's type is.</summary>
    public static (int, int) GetComplexity(ISymbol candidate)
    {
        if (
            candidate is not (IMethodSymbol or IPropertySymbol)
            || GetParameters(candidate) is not [var first, ..] parameters
        )
            return (0, 0);
        var isFamiliar =
            first.Type.SpecialType
            is SpecialType.System_Int32
                or SpecialType.System_Double
                or SpecialType.System_String;
        return (parameters.Length, isFamiliar ? 0 : 1 + ((first.Type as INamedTypeSymbol)?.Arity ?? 0));
    }

    public static IParameterSymbol? FindParameter(ISymbol candidate, int argumentIndex, NameColonSyntax? name)
    {
        var parameters = GetParameters(candidate);
        if (name is not null)
            return parameters.FirstOrDefault(parameter => parameter.Name == name.Name.Identifier.ValueText);
        return argumentIndex < parameters.Length
            ? parameters[argumentIndex]
            : parameters.LastOrDefault(parameter => parameter.IsParams);
    }

    private static IEnumerable<ISymbol> FindMethods(SemanticModel model, ExpressionSyntax callee)
    {
        if (model.GetTypeInfo(callee).Type is INamedTypeSymbol { DelegateInvokeMethod: { } invoke })
            return [invoke];

        var methods = model.GetMemberGroup(callee).OfType<IMethodSymbol>();
        if (callee is not MemberAccessExpressionSyntax access)
            return methods;
        var isStaticCall = model.GetSymbolInfo(access.Expression).Symbol is ITypeSymbol;
        return methods.Where(method => method.IsStatic == isStaticCall);
    }

    private static ITypeSymbol? GetCreatedType(
        SemanticModel model,
        BaseObjectCreationExpressionSyntax creation
    ) =>
        creation is ObjectCreationExpressionSyntax { Type: var type }
            ? SymbolFinder.GetBestSymbol(model.GetSymbolInfo(type)) as ITypeSymbol
            : ExpectedTypes.Find(model, creation).FirstOrDefault();

    private static IEnumerable<ISymbol> GetConstructors(ITypeSymbol? type) =>
        (type as INamedTypeSymbol)?.InstanceConstructors ?? [];

    private static IEnumerable<ISymbol> GetIndexers(ITypeSymbol? type) =>
        type is null
            ? []
            : type.GetMembers()
                .Where(member => member is IPropertySymbol { IsIndexer: true })
                .Concat(GetIndexers(type.BaseType));
}
