using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Watch;

/// <summary>What the Watch expressions of one build share: the program as a reference, and its usings.</summary>
internal sealed class WatchScope
{
    private static readonly CSharpCompilationOptions Options = new(
        OutputKind.DynamicallyLinkedLibrary,
        allowUnsafe: true,
        warningLevel: 0,
        concurrentBuild: false
    );

    private readonly CSharpCompilation emptyCompilation;

    public WatchScope(SuccessfulBuild build)
    {
        Build = build;
        var program = build.Program.Compilation;
        emptyCompilation = CSharpCompilation.Create(
            WatchSource.TypeName,
            references:
            [
                .. program.References,
                MetadataReferences.Create(PublicImage.Create(build.Output.Assembly)),
            ],
            options: Options
        );
        ScriptMembers =
        [
            .. (
                emptyCompilation.GetTypeByMetadataName(CSharpProgram.ScriptClassName)?.GetMembers() ?? []
            ).Where(member => !member.IsStatic && member.CanBeReferencedByName),
        ];

        var imports = program.SyntaxTrees.SelectMany(tree => GetUsings(program, tree));
        FileUsings = string.Concat(
            imports.DistinctBy(import => import.Key).Select(import => import.Directive)
        );

        var entryType = program.GetEntryPoint(CancellationToken.None)?.ContainingType;
        var entryTypeName = entryType is { IsScriptClass: true }
            ? $"global::{entryType.Name}"
            : GetFullName(entryType);
        ProgramUsings =
            string.Concat(
                GetNamespacesWithTypes(program.Assembly.GlobalNamespace)
                    .Select(member => $"using {GetFullName(member)};")
            ) + (entryType is null ? "" : $"using static {entryTypeName};");
    }

    public SuccessfulBuild Build { get; }

    /// <summary>The script's top-level variables and functions, which are members of its instance.</summary>
    public IReadOnlyList<ISymbol> ScriptMembers { get; }

    /// <summary>The using directives of all the program's files.</summary>
    public string FileUsings { get; }

    /// <summary>Directives for the program's own namespaces and for the static members of its entry class.</summary>
    public string ProgramUsings { get; }

    public CSharpCompilation CreateCompilation(string source) =>
        emptyCompilation.AddSyntaxTrees(
            CSharpSyntaxTree.ParseText(
                source,
                new CSharpParseOptions(LanguageVersion.Latest, DocumentationMode.None)
            )
        );

    private static string? GetFullName(ISymbol? symbol) =>
        symbol?.ToDisplayString(SymbolDisplayFormat.FullyQualifiedFormat);

    private static IEnumerable<(string Key, string Directive)> GetUsings(
        CSharpCompilation program,
        SyntaxTree tree
    )
    {
        var directives = tree.GetRoot()
            .DescendantNodes(node => node is CompilationUnitSyntax or BaseNamespaceDeclarationSyntax)
            .OfType<UsingDirectiveSyntax>();
        foreach (var directive in directives)
        {
            // A name inside a namespace may be relative to it.
            var target =
                directive.Parent is CompilationUnitSyntax
                    ? directive.NamespaceOrType.ToString()
                    : GetFullName(
                        program.GetSemanticModel(tree).GetSymbolInfo(directive.NamespaceOrType).Symbol
                    );
            yield return (
                directive.Alias?.Name.ToString() ?? target!,
                $"using {directive.StaticKeyword} {directive.Alias} {target};"
            );
        }
    }

    private static IEnumerable<INamespaceSymbol> GetNamespacesWithTypes(INamespaceSymbol container) =>
        container
            .GetNamespaceMembers()
            .SelectMany(member =>
                GetNamespacesWithTypes(member).Concat(member.GetTypeMembers().IsEmpty ? [] : [member])
            );
}
