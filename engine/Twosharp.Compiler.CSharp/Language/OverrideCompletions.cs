namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Offers the inherited members that can follow <c>override</c>, each with its signature.</summary>
internal static class OverrideCompletions
{
    public static IEnumerable<CompletionItem> Get(SemanticModel model, MemberDeclarationSyntax declaration)
    {
        if (
            declaration.Parent is not TypeDeclarationSyntax typeSyntax
            || model.GetDeclaredSymbol(typeSyntax) is not { } type
        )
            yield break;

        var seenSignatures = type.GetMembers()
            .Where(member => !member.IsImplicitlyDeclared)
            .Select(GetSignature)
            .ToHashSet();
        for (var baseType = type.BaseType; baseType is not null; baseType = baseType.BaseType)
        {
            foreach (
                var member in baseType
                    .GetMembers()
                    .Where(member =>
                        member is IPropertySymbol or IMethodSymbol { MethodKind: MethodKind.Ordinary }
                    )
            )
            {
                var isOverridable =
                    (member.IsVirtual || member.IsAbstract || member.IsOverride) && !member.IsSealed;
                if (seenSignatures.Add(GetSignature(member)) && isOverridable)
                    yield return SymbolDescriptions.Describe(member) with
                    {
                        InsertText = GetSignature(member),
                    };
            }
        }
    }

    private static string GetSignature(ISymbol member) =>
        member.ToDisplayString(SymbolDescriptions.MemberFormat);
}
