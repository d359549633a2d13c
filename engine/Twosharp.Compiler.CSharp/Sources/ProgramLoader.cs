namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Turns requests into programs, parsing only what changed since the last request.</summary>
internal sealed class ProgramLoader
{
    private static readonly string GlobalUsings = string.Concat(
        SourceSettings.ImplicitNamespaces.Select(name => $"global using global::{name};\n")
    );

    private readonly CompilationFactory compilations = new();
    private readonly IncrementalParser usingsParser = new("<usings>");
    private readonly IncrementalParser argumentsParser = new("<arguments>");
    private readonly IncrementalParser mainCallParser = new("<main>");
    private readonly Dictionary<string, DocumentParser> parsersByPath = [];

    /// <summary>Loads the program in which the file at <paramref name="path"/> is edited.</summary>
    public CSharpProgram LoadForFile(ProgramRequest request, string path)
    {
        var program = Load(request);
        return program.FindDocument(path) is null ? Load(request with { EntryPath = path }) : program;
    }

    /// <param name="layout">Overrides the layout that the syntax of each script suggests.</param>
    public CSharpProgram Load(ProgramRequest request, ScriptLayout? layout = null)
    {
        foreach (var path in parsersByPath.Keys.Except(request.Files.Select(file => file.Path)).ToList())
            parsersByPath.Remove(path);

        var entryScript = ProgramFiles.FindEntryScript(request, ".csx", ".cs");
        var settings = SourceSettings.Create(request, isScript: entryScript is not null);
        var documents = new List<SourceDocument>();
        var errors = new List<SourceDiagnostic>();
        var visitedPaths = new HashSet<string>();

        void AddFile(ProgramFile file)
        {
            if (!visitedPaths.Add(file.Path))
                return;
            var document = GetParser(file.Path).Parse(file.Content, settings, layout);
            foreach (var load in document.Script?.Loads ?? [])
            {
                if (
                    ProgramFiles.FindLoadedFile(request, file.Path, load.Argument) is { } loaded
                    && IsSource(loaded)
                )
                    AddFile(loaded);
                else
                    errors.Add(
                        EngineDiagnostics.CreateLoadedFileNotFound(
                            load.Argument,
                            document.GetUserRange(load.Span)
                        )
                    );
            }
            documents.Add(document);
        }

        var rootFiles = entryScript is null
            ? request.Files.Where(file => ProgramFiles.HasExtension(file.Path, ".cs"))
            : [entryScript];
        foreach (var file in rootFiles.DefaultIfEmpty(new ProgramFile("Program.cs", "")))
            AddFile(file);

        var mainDocument = entryScript is null ? documents[0] : documents[^1];
        errors.AddRange(EngineDiagnostics.CheckProjectReferences(request, mainDocument.Path));
        errors.AddRange(documents.SelectMany(CheckReferences));

        var scriptReferences = documents.SelectMany(document => document.Script?.References ?? []);
        var frameworks = BundledAssemblies.ResolveFrameworks(
            request.References.Concat(scriptReferences.Select(reference => reference.Argument))
        );
        var compilation = compilations.Create(
            request,
            settings,
            entryScript is not null,
            [.. GetTrees(documents, settings)],
            frameworks
        );
        return new CSharpProgram(documents, mainDocument, settings, compilation, errors);
    }

    private static bool IsSource(ProgramFile file) =>
        ProgramFiles.HasExtension(file.Path, ".cs") || ProgramFiles.HasExtension(file.Path, ".csx");

    private static IEnumerable<SourceDiagnostic> CheckReferences(SourceDocument document) =>
        (document.Script?.References ?? [])
            .Select(reference =>
                EngineDiagnostics.CheckReference(reference.Argument, document.GetUserRange(reference.Span))
            )
            .OfType<SourceDiagnostic>();

    private DocumentParser GetParser(string path) =>
        parsersByPath.TryGetValue(path, out var parser)
            ? parser
            : parsersByPath[path] = new DocumentParser(path);

    private IEnumerable<SyntaxTree> GetTrees(List<SourceDocument> documents, SourceSettings settings)
    {
        var trees = documents.SelectMany(document => document.Trees).ToList();
        var scriptTrees = trees.FindAll(tree => tree.Options.Kind == SourceCodeKind.Script);
        var scriptMembers = scriptTrees.SelectMany(tree => tree.GetCompilationUnitRoot().Members).ToList();

        if (settings.HasImplicitUsings && settings.SupportsGlobalUsings)
            yield return usingsParser.Parse(GlobalUsings, settings.ParseOptions);
        if (
            scriptTrees.Exists(tree => tree.GetText().ToString().Contains("args"))
            && !scriptMembers.Exists(DeclaresArguments)
        )
            yield return argumentsParser.Parse("string[] args = new string[0];", settings.ScriptParseOptions);
        foreach (var tree in trees)
            yield return tree;
        foreach (
            var disposal in documents
                .Select(document => document.Script?.Disposal)
                .OfType<SyntaxTree>()
                .Reverse()
        )
            yield return disposal;
        if (GetMainCall(scriptMembers) is { } mainCall)
            yield return mainCallParser.Parse(mainCall, settings.ScriptParseOptions);
    }

    private static bool DeclaresArguments(MemberDeclarationSyntax member) =>
        member is FieldDeclarationSyntax field
        && field.Declaration.Variables.Any(variable => variable.Identifier.Text == "args");

    /// <summary>Returns the statement that runs a top-level <c>Main</c>, in a script that has no statements.</summary>
    private static string? GetMainCall(List<MemberDeclarationSyntax> scriptMembers)
    {
        var main = scriptMembers
            .OfType<MethodDeclarationSyntax>()
            .FirstOrDefault(method => method.Identifier.Text == "Main");
        if (
            main is null
            || main.ParameterList.Parameters.Count > 1
            || scriptMembers.Exists(member => member is GlobalStatementSyntax)
        )
            return null;

        var returnType = main.ReturnType.ToString();
        var arguments = main.ParameterList.Parameters.Count == 1 ? "new string[0]" : "";
        return $"{(returnType.Contains("int") ? "return " : "")}{(returnType.Contains("Task") ? "await " : "")}Main({arguments});";
    }
}
