using Mono.Cecil;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>A script's top-level code declares its variables, so editing it can affect the script's functions.</summary>
internal static class ScriptMembers
{
    public static IMethodSymbol GetInitializer(INamedTypeSymbol script) =>
        script.GetMembers().OfType<IMethodSymbol>().First(method => method.Name == "<Initialize>");

    /// <summary>Whether the functions compiled for <paramref name="oldScript"/> are right for <paramref name="newScript"/>.</summary>
    public static bool KeepsFunctionsValid(
        CSharpProgram program,
        INamedTypeSymbol oldScript,
        INamedTypeSymbol newScript,
        ModuleDefinition module
    )
    {
        var functions = program
            .Compilation.SyntaxTrees.Where(tree => tree.Options.Kind == SourceCodeKind.Script)
            .SelectMany(tree => tree.GetCompilationUnitRoot().Members)
            .Where(member => !BuildUnit.IsTopLevelCode(member));
        var functionsText = string.Join('\n', functions);

        IEnumerable<string> DescribeMentionedFields(INamedTypeSymbol script) =>
            script
                .GetMembers()
                .OfType<IFieldSymbol>()
                .Where(field => functionsText.Contains(field.Name))
                .Select(field =>
                    $"{field.IsReadOnly} {field.IsVolatile} {field.Type.ToDisplayString()} {field.Name}"
                );

        static IEnumerable<int> GetMethodOrdinals(INamedTypeSymbol script) =>
            script
                .GetMembers()
                .Index()
                .Where(entry => entry.Item is IMethodSymbol)
                .Select(entry => entry.Index);

        static int GetInitializerOrdinal(INamedTypeSymbol script) =>
            script.GetMembers().IndexOf(GetInitializer(script), 0, SymbolEqualityComparer.Default);

        return DescribeMentionedFields(oldScript).SequenceEqual(DescribeMentionedFields(newScript))
            && GetInitializerOrdinal(oldScript) == GetInitializerOrdinal(newScript)
            && (
                GetMethodOrdinals(oldScript).SequenceEqual(GetMethodOrdinals(newScript))
                || !MethodSplicer.HasOtherGeneratedMembers(
                    module.GetType(CSharpProgram.ScriptClassName),
                    GetInitializerOrdinal(oldScript)
                )
            );
    }
}
