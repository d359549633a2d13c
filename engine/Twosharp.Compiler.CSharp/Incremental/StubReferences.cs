using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// The references that a program's stubs have needed so far. Roslyn searches every reference for each type that
/// it knows and for each imported namespace, which with the whole library is a third of a partial build.
/// </summary>
internal sealed class StubReferences
{
    /// <summary>The compiler uses these without the code naming them.</summary>
    private static readonly string[] CoreAssemblyNames =
    [
        "System.Runtime",
        "System.Collections",
        "System.Memory",
        "System.Runtime.InteropServices",
        "System.Threading",
    ];

    private readonly HashSet<string> assemblyNames = [];
    private readonly HashSet<string> identifiers = [];
    private readonly Dictionary<string, string> scannedTextsByPath = [];
    private CSharpCompilation? template;

    /// <summary>Returns <paramref name="original"/> without trees, and with the references that <paramref name="trees"/> can use.</summary>
    public CSharpCompilation GetEmptyCompilation(CSharpCompilation original, List<SyntaxTree> trees)
    {
        var (identifierCount, assemblyCount) = (identifiers.Count, assemblyNames.Count);
        trees.ForEach(AddIdentifiers);
        if (template is not null && identifiers.Count == identifierCount)
            return template;

        var frameworkNames = original
            .References.Select(GetName)
            .Except(BundledAssemblies.StandardLibraryNames);
        AddAssemblies([
            .. CoreAssemblyNames,
            .. frameworkNames,
            .. LibraryNames.FindAssemblyNames(identifiers),
        ]);
        if (identifiers.Contains("dynamic"))
            AddAssemblies(["Microsoft.CSharp"]);
        if (template is null || assemblyNames.Count > assemblyCount)
            template = original
                .RemoveAllSyntaxTrees()
                .WithReferences(
                    original.References.Where(reference => assemblyNames.Contains(GetName(reference)))
                );
        return template;
    }

    private static string GetName(MetadataReference reference) => reference.Display!;

    /// <summary>Scans the part of <paramref name="tree"/> that differs from the last stub of its file.</summary>
    private void AddIdentifiers(SyntaxTree tree)
    {
        var text = tree.GetText().ToString();
        var change = EditedText.FindChange(scannedTextsByPath.GetValueOrDefault(tree.FilePath, ""), text);
        scannedTextsByPath[tree.FilePath] = text;

        // Words are read without the parser, because an edit can turn a comment or a string elsewhere into code.
        var position = change.Span.Start;
        while (position > 0 && SyntaxFacts.IsIdentifierPartCharacter(text[position - 1]))
            position--;
        for (
            var end = Math.Min(change.Span.Start + change.NewLength + 1, text.Length);
            position < end;
            position++
        )
        {
            var start = position;
            while (position < text.Length && SyntaxFacts.IsIdentifierPartCharacter(text[position]))
                position++;
            // A query expression calls the methods of the same classes as Select does.
            if (position > start)
                identifiers.Add(text[start..position] is not "from" and var word ? word : "Select");
        }
    }

    private void AddAssemblies(string[] names)
    {
        // Programs use only one method of the runtime, which needs none of its dependencies.
        foreach (var name in names)
            if (assemblyNames.Add(name) && name != MetadataReferences.RuntimeAssemblyName)
                AddAssemblies(BundledAssemblies.GetDependencies(name));
    }
}
