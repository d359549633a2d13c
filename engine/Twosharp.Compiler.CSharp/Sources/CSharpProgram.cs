namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>A request's C# files, parsed and gathered into a compilation.</summary>
/// <param name="Documents">The user's files, in compilation order.</param>
/// <param name="MainDocument">The entry script or the first file. It gets the diagnostics that have no location.</param>
/// <param name="LoadErrors">Refused references and missing files.</param>
internal sealed record CSharpProgram(
    IReadOnlyList<SourceDocument> Documents,
    SourceDocument MainDocument,
    SourceSettings Settings,
    CSharpCompilation Compilation,
    IReadOnlyList<SourceDiagnostic> LoadErrors
)
{
    /// <summary>The class whose members are a script's top-level variables and functions.</summary>
    public const string ScriptClassName = "TwosharpScript";

    /// <summary>The number of characters in all files.</summary>
    public int Length => Documents.Sum(document => document.Content.Length);

    /// <summary>Returns null for generated code.</summary>
    public SourceDocument? FindDocument(SyntaxTree? tree) =>
        tree is null ? null : FindDocument(TreePaths.GetDocumentPath(tree.FilePath));

    public SourceDocument? FindDocument(string path) =>
        Documents.FirstOrDefault(document => document.Path == path);

    public SourceDocument GetDocument(string path) =>
        FindDocument(path)
        ?? throw new ArgumentException($"The program has no C# file at '{path}'.", nameof(path));

    public Dictionary<string, string> GetCompiledSources() =>
        Documents.ToDictionary(document => document.Path, document => document.CompiledContent);

    /// <summary>Returns null for a location that the user did not write.</summary>
    public SourceRange? GetRange(Location location) =>
        FindDocument(location.SourceTree) is { } document
        && document.FindInsertion(location.SourceSpan.Start) is null
            ? document.GetRange(location.SourceSpan)
            : null;
}
