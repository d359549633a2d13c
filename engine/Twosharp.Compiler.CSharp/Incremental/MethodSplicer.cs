using Mono.Cecil;
using Mono.Collections.Generic;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>Replaces methods of the last assembly, with all that was generated for them, by those of a stub assembly.</summary>
internal static class MethodSplicer
{
    /// <param name="methods">Methods of one type, from the compilation of <paramref name="stub"/>.</param>
    /// <param name="replacesFields">True for a script's top-level code, which declares the script's fields.</param>
    /// <exception cref="SpliceException">The splice is impossible, and <paramref name="target"/> is damaged.</exception>
    public static ModuleChange Splice(
        ModuleDefinition stub,
        ModuleDefinition target,
        IReadOnlyList<IMethodSymbol> methods,
        bool replacesFields
    )
    {
        var mapper = new ReferenceMapper(target);
        var copier = new DefinitionCopier(mapper, target.TypeSystem.Object);
        var typeSymbol = methods[0].ContainingType;
        var type = FindType(stub, typeSymbol);
        var targetType = mapper.MapDefinition(type);

        if (
            !type
                .Fields.Select(field => field.Name)
                .SequenceEqual(targetType.Fields.Select(field => field.Name)) && !typeSymbol.IsScriptClass
        )
            throw new SpliceException($"The bodies of {type.FullName} declare other fields than before.");

        var members = typeSymbol.GetMembers();
        var ordinals = methods
            .Select(method => members.IndexOf(method, 0, SymbolEqualityComparer.Default))
            .ToList();
        bool IsOwned(MemberReference member) =>
            GeneratedNames.GetOrdinal(member.Name) is { } ordinal && ordinals.Contains(ordinal);

        // All methods share the delegate container and number its fields, so the spliced ones get their own.
        FindNested(type, GeneratedNames.DelegateContainer)?.Name += $"__{ordinals[0]}";

        var replaced = new ReplacedMembers();
        var targetLambdas = FindNested(targetType, GeneratedNames.LambdaContainer);
        foreach (var container in new[] { targetType, targetLambdas }.OfType<TypeDefinition>())
            replaced.AddMembers(container, IsOwned);
        if (replacesFields)
            replaced.AddMembers(targetType, member => member is FieldDefinition);

        RemoveMembers(targetType, IsOwned);
        copier.DeclareMembers(type, targetType, IsOwned);
        SpliceLambdas(type, targetType, copier, IsOwned);
        copier.DeclareNewData(stub, target);
        if (replacesFields)
            ReplaceFields(type, targetType, copier);

        foreach (var method in methods)
        {
            var source = FindMethod(type, method);
            copier.ReplaceBody(source, (MethodDefinition)mapper.Map(source));
        }
        var newMethods = copier.Complete();
        return new ModuleChange(newMethods, replaced.TryTransferTokens(copier.Copies));
    }

    /// <summary>Whether methods other than the one with <paramref name="ordinal"/> have generated members.</summary>
    public static bool HasOtherGeneratedMembers(TypeDefinition type, int ordinal) =>
        type
            .NestedTypes.Concat<MemberReference>(type.Methods)
            .Concat(FindNested(type, GeneratedNames.LambdaContainer)?.Methods ?? [])
            .Any(member => (GeneratedNames.GetOrdinal(member.Name) ?? ordinal) != ordinal);

    private static TypeDefinition FindType(ModuleDefinition module, INamedTypeSymbol symbol) =>
        symbol.ContainingType is { } parent
            ? FindNested(FindType(module, parent), symbol.MetadataName)!
            : module.GetType(
                symbol.ContainingNamespace.IsGlobalNamespace
                    ? ""
                    : GetNamespaceName(symbol.ContainingNamespace),
                symbol.MetadataName
            );

    private static string GetNamespaceName(INamespaceSymbol symbol) =>
        symbol.ContainingNamespace.IsGlobalNamespace
            ? symbol.Name
            : $"{GetNamespaceName(symbol.ContainingNamespace)}.{symbol.Name}";

    private static TypeDefinition? FindNested(TypeDefinition type, string name) =>
        type.NestedTypes.FirstOrDefault(nested => nested.Name == name);

    /// <summary>Overloads are emitted in the order of their symbols.</summary>
    private static MethodDefinition FindMethod(TypeDefinition type, IMethodSymbol symbol)
    {
        var overloads = symbol
            .ContainingType.GetMembers()
            .OfType<IMethodSymbol>()
            .Where(other => other.MetadataName == symbol.MetadataName && IsEmitted(other))
            .ToList();
        var definitions = type.Methods.Where(method => method.Name == symbol.MetadataName).ToList();
        return definitions.Count == overloads.Count
            ? definitions[overloads.FindIndex(other => SymbolEqualityComparer.Default.Equals(other, symbol))]
            : throw new SpliceException($"The overloads of {symbol.MetadataName} differ from their symbols.");
    }

    /// <summary>A struct's implicit constructor exists only as a symbol.</summary>
    public static bool IsEmitted(IMethodSymbol method) =>
        method
            is not {
                IsImplicitlyDeclared: true,
                MethodKind: MethodKind.Constructor,
                Parameters: [],
                ContainingType.IsValueType: true
            };

    private static void SpliceLambdas(
        TypeDefinition type,
        TypeDefinition targetType,
        DefinitionCopier copier,
        Func<MemberReference, bool> isOwned
    )
    {
        var targetLambdas = FindNested(targetType, GeneratedNames.LambdaContainer);
        if (targetLambdas is not null)
            RemoveMembers(targetLambdas, isOwned);
        if (FindNested(type, GeneratedNames.LambdaContainer) is not { } lambdas)
            return;

        if (targetLambdas is null)
            copier.DeclareType(lambdas, targetType.NestedTypes, member =>
                isOwned(member) || !GeneratedNames.IsNumbered(member.Name)
            );
        else
            copier.DeclareMembers(lambdas, targetLambdas, isOwned);
    }

    private static void ReplaceFields(TypeDefinition type, TypeDefinition targetType, DefinitionCopier copier)
    {
        var fieldsByName = type.Fields.ToDictionary(field => field.Name);
        RemoveAll(targetType.Fields, field => !fieldsByName.ContainsKey(field.Name));
        foreach (var field in targetType.Fields)
        {
            fieldsByName.Remove(field.Name, out var source);
            copier.ReplaceField(source!, field);
        }
        copier.DeclareMembers(type, targetType, member =>
            member is FieldDefinition && fieldsByName.ContainsKey(member.Name)
        );
    }

    private static void RemoveMembers(TypeDefinition type, Func<MemberReference, bool> isRemoved)
    {
        RemoveAll(type.NestedTypes, isRemoved);
        RemoveAll(type.Fields, isRemoved);
        RemoveAll(type.Methods, isRemoved);
    }

    private static void RemoveAll<T>(Collection<T> members, Func<T, bool> isRemoved)
    {
        foreach (var member in members.Where(isRemoved).ToList())
            members.Remove(member);
    }
}
