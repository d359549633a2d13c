using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>Finds the names through which other types can notice that an edit changed declarations.</summary>
internal static class SignatureChanges
{
    /// <summary>
    /// Returns the names of the signatures that <paramref name="types"/> have and <paramref name="otherTypes"/>
    /// lack, or null when one of them can matter to code that does not mention it.
    /// </summary>
    /// <param name="otherProgram">The version of the program that has <paramref name="otherTypes"/>.</param>
    public static List<string>? FindNames(
        IEnumerable<MemberDeclarationSyntax> types,
        IEnumerable<MemberDeclarationSyntax> otherTypes,
        CSharpProgram otherProgram
    )
    {
        // A list, because a signature that is duplicated counts as added.
        var otherSignatures = otherTypes.SelectMany(GetSelfAndMembers).Select(GetSignature).ToList();
        var names = new List<string>();

        bool TryAddNames(MemberDeclarationSyntax member)
        {
            if (otherSignatures.Remove(GetSignature(member)))
                return member is not TypeDeclarationSyntax type || type.Members.All(TryAddNames);
            if (member.ToString().Contains("ModuleInitializer"))
                return false;
            if (Declarations.GetTypeName(member) is { } typeName)
                return member is not ExtensionBlockDeclarationSyntax
                    && !Declarations.IsUsedWithoutName(member)
                    && !CompilationFactory.DeclaresMain(member)
                    && !Declarations.GetSpellings(typeName).Any(name => Mentions(otherProgram, name));
            if (GetVisibleNames(member) is not { } memberNames)
                return false;
            names.AddRange(memberNames);
            return true;
        }
        return types.All(TryAddNames) && !names.Exists(Declarations.ImplicitlyUsedNames.Contains)
            ? names
            : null;
    }

    private static bool Mentions(CSharpProgram program, string name) =>
        program.Documents.Any(document => Declarations.Mentions(document.Content, name));

    private static IEnumerable<MemberDeclarationSyntax> GetSelfAndMembers(MemberDeclarationSyntax member) =>
        member
            .DescendantNodesAndSelf(node => node is TypeDeclarationSyntax)
            .OfType<MemberDeclarationSyntax>();

    /// <summary>Returns the tokens of <paramref name="member"/> without bodies and members, after those of its containers.</summary>
    private static string GetSignature(MemberDeclarationSyntax member)
    {
        // A constant's value is compiled into its users. Bodies decide which of a struct's parameters are fields.
        var includesBodies =
            member.Modifiers.Any(SyntaxKind.ConstKeyword)
            || member is StructDeclarationSyntax { ParameterList: not null };
        var tokens = member.DescendantTokens(node =>
            node == member
            || includesBodies
            || !(BuildUnit.IsBody(node) || node is MemberDeclarationSyntax { Parent: TypeDeclarationSyntax })
        );
        var containers = member
            .Ancestors()
            .OfType<TypeDeclarationSyntax>()
            .Select(type => $"{type.Identifier}{type.TypeParameterList}");
        return $"{Declarations.GetNamespaceName(member)} {string.Join(' ', containers)}: {string.Join(' ', tokens)}";
    }

    private static IEnumerable<string>? GetVisibleNames(MemberDeclarationSyntax member)
    {
        var modifiers = member.Modifiers;
        var isInStruct =
            member.Parent!.Kind() is SyntaxKind.StructDeclaration or SyntaxKind.RecordStructDeclaration;
        var names = member switch
        {
            MethodDeclarationSyntax method => [method.Identifier.ValueText],
            _ when isInStruct
                    || modifiers.Any(SyntaxKind.ConstKeyword)
                    || modifiers.Any(SyntaxKind.RequiredKeyword) => null,
            PropertyDeclarationSyntax property => [property.Identifier.ValueText],
            BaseFieldDeclarationSyntax field => field.Declaration.Variables.Select(variable =>
                variable.Identifier.ValueText
            ),
            _ => null,
        };
        var isPrivate =
            member.Parent is not InterfaceDeclarationSyntax
            && !CompilationFactory.DeclaresMain(member)
            && !modifiers.Any(modifier =>
                modifier.Kind()
                    is SyntaxKind.PublicKeyword
                        or SyntaxKind.InternalKeyword
                        or SyntaxKind.ProtectedKeyword
            );
        return isPrivate && names is not null ? [] : names;
    }
}
