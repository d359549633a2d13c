using System.Globalization;
using System.Reflection;
using System.Text.RegularExpressions;

namespace Twosharp.Runtime;

/// <summary>The state that programs share because they run in one process.</summary>
internal static class ProcessState
{
    private const string WorkingDirectory = "/project";

    private static readonly CultureInfo InitialCulture = CultureInfo.CurrentCulture;
    private static readonly CultureInfo InitialUICulture = CultureInfo.CurrentUICulture;

    /// <summary>The directories of the runtime, which are neither emptied nor counted.</summary>
    private static readonly string[] SystemDirectories = ["/dev", "/proc", "/usr"];
    private static readonly string[] WritableDirectories = [WorkingDirectory, "/tmp", "/home"];

    static ProcessState()
    {
        AppContext.SetData("APP_CONTEXT_BASE_DIRECTORY", WorkingDirectory + "/");
        // A regular expression that backtracks without end has no guards in it.
        AppContext.SetData("REGEX_DEFAULT_MATCH_TIMEOUT", TimeSpan.FromMilliseconds(Guard.TimeLimitMs));
        AppDomain.CurrentDomain.AssemblyLoad += OutsideAssemblies.RefuseLoad;
    }

    /// <summary>Restores the state of a new process whose working directory holds <paramref name="dataFiles"/>.</summary>
    public static void Reset(IReadOnlyDictionary<string, byte[]> dataFiles)
    {
        CultureInfo.DefaultThreadCurrentCulture = InitialCulture;
        CultureInfo.DefaultThreadCurrentUICulture = InitialUICulture;
        Environment.ExitCode = 0;

        Directory.SetCurrentDirectory("/");
        foreach (var path in GetProgramPaths())
        {
            if (Directory.Exists(path))
                Directory.Delete(path, recursive: true);
            else
                File.Delete(path);
        }
        foreach (var path in WritableDirectories)
            Directory.CreateDirectory(path);
        Directory.SetCurrentDirectory(WorkingDirectory);
        foreach (var (path, content) in dataFiles)
        {
            Directory.CreateDirectory(Path.GetDirectoryName(Path.GetFullPath(path))!);
            File.WriteAllBytes(path, content);
        }
    }

    /// <summary>Replaces <c>Async.DefaultCancellationToken</c>. Cancelling it would run the handlers of earlier runs.</summary>
    public static void ResetFSharpCancellation() =>
        Type.GetType("Microsoft.FSharp.Control.AsyncPrimitives, FSharp.Core")!
            .GetProperty("defaultCancellationTokenSource", BindingFlags.NonPublic | BindingFlags.Static)!
            .SetValue(null, new CancellationTokenSource());

    public static bool IsDefaultRegexTimeout(Exception exception) =>
        exception is RegexMatchTimeoutException { MatchTimeout.TotalMilliseconds: Guard.TimeLimitMs };

    /// <summary>Returns the size of all files, which are held outside the .NET heap.</summary>
    public static long GetFileBytes() =>
        GetProgramPaths()
            .SelectMany(path =>
                Directory.Exists(path) ? Directory.GetFiles(path, "*", SearchOption.AllDirectories) : [path]
            )
            .Sum(path => new FileInfo(path).Length);

    private static string[] GetProgramPaths() =>
        Array.FindAll(Directory.GetFileSystemEntries("/"), path =>
            Array.IndexOf(SystemDirectories, path) < 0
        );
}
