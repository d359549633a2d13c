using Twosharp.Compiler.Protocol;

namespace Twosharp.Compiler;

/// <summary>Finds files in a request. Paths are relative to the project and separated by <c>/</c>.</summary>
public static class ProgramFiles
{
    public static bool HasExtension(string path, string extension) =>
        path.EndsWith(extension, StringComparison.OrdinalIgnoreCase);

    /// <summary>
    /// Returns the script to run: the file at the entry path, or else the first script of a program that
    /// has no project source files. Returns null for a project.
    /// </summary>
    public static ProgramFile? FindEntryScript(
        ProgramRequest request,
        string scriptExtension,
        string sourceExtension
    )
    {
        var scripts = request.Files.Where(file => HasExtension(file.Path, scriptExtension)).ToList();
        if (scripts.Find(file => file.Path == request.EntryPath) is { } entry)
            return entry;
        return request.Files.Any(file => HasExtension(file.Path, sourceExtension))
            ? null
            : scripts.FirstOrDefault();
    }

    /// <summary>
    /// Returns the file that <c>#load "<paramref name="loadPath"/>"</c> means in the file at
    /// <paramref name="fromPath"/>. Backslashes and letter case are tolerated, as on Windows.
    /// </summary>
    public static ProgramFile? FindLoadedFile(ProgramRequest request, string fromPath, string loadPath)
    {
        var segments = fromPath.Split('/')[..^1].ToList();
        foreach (var segment in loadPath.Split(['/', '\\'], StringSplitOptions.RemoveEmptyEntries))
        {
            if (segment == ".." && segments.Count > 0)
                segments.RemoveAt(segments.Count - 1);
            else if (segment != ".")
                segments.Add(segment);
        }

        var path = string.Join('/', segments);
        return Array.Find(request.Files, file => file.Path == path)
            ?? Array.Find(request.Files, file => file.Path.Equals(path, StringComparison.OrdinalIgnoreCase));
    }
}
