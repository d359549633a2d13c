namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>
/// Gives the tree of a script's types a path of its own, and restores the file's path in the PDB. When two
/// trees share a path, Roslyn visits every type of every reference, which doubles the time of a small build.
/// </summary>
internal sealed class TreePaths : SourceReferenceResolver
{
    private const string TypesSuffix = "<types>";

    public static TreePaths Resolver { get; } = new();

    public static string GetTypesPath(string documentPath) => documentPath + TypesSuffix;

    public static string GetDocumentPath(string treePath) =>
        treePath.EndsWith(TypesSuffix, StringComparison.Ordinal) ? treePath[..^TypesSuffix.Length] : treePath;

    public override string NormalizePath(string path, string? baseFilePath) => GetDocumentPath(path);

    // ProgramLoader resolves #load, so Roslyn never reads a file.
    public override string? ResolveReference(string path, string? baseFilePath) => null;

    public override Stream OpenRead(string resolvedPath) =>
        throw new FileNotFoundException(null, resolvedPath);

    public override bool Equals(object? other) => other is TreePaths;

    public override int GetHashCode() => 0;
}
