namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Derives each compilation from the one before, which keeps its bound references.</summary>
internal sealed class CompilationFactory
{
    // The first two concern assembly versions, and the SDK hides them too. The others say that a field or an
    // event is unused: they depend on every method body, so a build of one body could not keep them right.
    private static readonly KeyValuePair<string, ReportDiagnostic>[] SuppressedWarnings =
    [
        .. new[] { "CS1701", "CS1702", "CS0067", "CS0169", "CS0414", "CS0649", "CS9113" }.Select(code =>
            KeyValuePair.Create(code, ReportDiagnostic.Suppress)
        ),
    ];

    private static readonly CSharpCompilationOptions DefaultOptions = new(
        OutputKind.ConsoleApplication,
        scriptClassName: CSharpProgram.ScriptClassName,
        warningLevel: 10,
        specificDiagnosticOptions: SuppressedWarnings,
        sourceReferenceResolver: TreePaths.Resolver,
        concurrentBuild: false
    );

    private (CSharpCompilation Compilation, string[] Frameworks)? last;

    public CSharpCompilation Create(
        ProgramRequest request,
        SourceSettings settings,
        bool isScript,
        SyntaxTree[] trees,
        string[] frameworks
    )
    {
        var name = string.IsNullOrWhiteSpace(request.Options.AssemblyName)
            ? "Program"
            : request.Options.AssemblyName;
        var options = DefaultOptions
            .WithOutputKind(GetOutputKind(request.Options, trees))
            .WithAllowUnsafe(request.Options.AllowUnsafeBlocks ?? isScript)
            .WithNullableContextOptions(GetNullableContext(request.Options, settings));

        var compilation =
            last is { } cached
            && cached.Compilation.AssemblyName == name
            && cached.Frameworks.SequenceEqual(frameworks)
                ? ReplaceTrees(
                    cached.Compilation.Options.Equals(options)
                        ? cached.Compilation
                        : cached.Compilation.WithOptions(options),
                    trees
                )
                : CSharpCompilation.Create(name, trees, MetadataReferences.GetAll(frameworks), options);
        last = (compilation, frameworks);
        return compilation;
    }

    private static CSharpCompilation ReplaceTrees(CSharpCompilation compilation, SyntaxTree[] trees)
    {
        var oldTrees = compilation.SyntaxTrees;
        var hasSameFiles =
            oldTrees.Length == trees.Length
            && oldTrees
                .Zip(trees)
                .All(pair =>
                    pair.First.FilePath == pair.Second.FilePath
                    && pair.First.Options.Equals(pair.Second.Options)
                );
        if (!hasSameFiles)
            return compilation.RemoveAllSyntaxTrees().AddSyntaxTrees(trees);

        for (var index = 0; index < trees.Length; index++)
            compilation = compilation.ReplaceSyntaxTree(oldTrees[index], trees[index]);
        return compilation;
    }

    private static OutputKind GetOutputKind(CompilerOptions options, SyntaxTree[] trees)
    {
        var isExecutable = options.OutputKind is null
            ? trees.Any(tree => tree.GetCompilationUnitRoot().Members.Any(HasEntryPoint))
            : options.OutputKind == "executable";
        return isExecutable ? OutputKind.ConsoleApplication : OutputKind.DynamicallyLinkedLibrary;
    }

    private static bool HasEntryPoint(MemberDeclarationSyntax member) =>
        !ScriptLayouts.IsTypeOrNamespace(member) || DeclaresMain(member);

    public static bool DeclaresMain(MemberDeclarationSyntax member) =>
        member switch
        {
            BaseNamespaceDeclarationSyntax container => container.Members.Any(DeclaresMain),
            TypeDeclarationSyntax container => container.Members.Any(DeclaresMain),
            MethodDeclarationSyntax method => method.Identifier.ValueText == "Main"
                && method.Modifiers.Any(SyntaxKind.StaticKeyword),
            _ => false,
        };

    private static NullableContextOptions GetNullableContext(
        CompilerOptions options,
        SourceSettings settings
    ) =>
        settings.ParseOptions.LanguageVersion < LanguageVersion.CSharp8
            ? NullableContextOptions.Disable
            : options.Nullable switch
            {
                "enable" => NullableContextOptions.Enable,
                "disable" => NullableContextOptions.Disable,
                "warnings" => NullableContextOptions.Warnings,
                // Code pasted from before and after C# 8 both compile without warnings under this default.
                _ => NullableContextOptions.Annotations,
            };
}
