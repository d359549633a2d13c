using Twosharp.Compiler.Protocol;

namespace Twosharp.Compiler;

/// <summary>The diagnostics that Twosharp adds to those of the compilers.</summary>
public static class EngineDiagnostics
{
    /// <summary>Returns the error for <paramref name="reference"/>, or null when it is bundled.</summary>
    public static SourceDiagnostic? CheckReference(string reference, SourceRange range)
    {
        if (BundledAssemblies.FindAssemblyName(reference) is not null)
            return null;

        var isPackage = reference.TrimStart().StartsWith("nuget:", StringComparison.OrdinalIgnoreCase);
        var refusal = isPackage
            ? "Packages can't be downloaded, because Twosharp works offline"
            : "Outside assemblies can't be loaded";
        var frameworks = string.Join(", ", BundledAssemblies.FrameworkNames);
        return CreateError(
            range,
            "TWO001",
            $"{refusal}: \"{reference}\" isn't bundled with Twosharp. You can use the .NET standard library and {frameworks}."
        );
    }

    /// <summary>Returns the errors for the project's references, placed at the start of <paramref name="path"/>.</summary>
    public static SourceDiagnostic[] CheckProjectReferences(ProgramRequest request, string path) =>
        [
            .. request
                .References.Select(reference => CheckReference(reference, GetFileStart(path)))
                .OfType<SourceDiagnostic>(),
        ];

    public static SourceDiagnostic CreateNestingTooDeep(SourceRange range) =>
        CreateError(
            range,
            "TWO002",
            "This code is nested too deeply to compile. Split it into smaller expressions or functions."
        );

    public static SourceDiagnostic CreateLoadedFileNotFound(string path, SourceRange range) =>
        CreateError(range, "TWO003", $"Can't load \"{path}\": this project has no such source file.");

    /// <summary>Tells the user where to raise the version that <paramref name="message"/> calls too low.</summary>
    public static string AppendVersionAdvice(string message, string langVersion) =>
        $"{message} Change the project's language version to {langVersion}.";

    public static SourceRange GetFileStart(string path) => new(path, 1, 1, 1, 1);

    private static SourceDiagnostic CreateError(SourceRange range, string code, string message) =>
        SourceDiagnostic.Create(range, Severities.Error, code, message);
}
