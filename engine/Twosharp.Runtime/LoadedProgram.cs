using System.Diagnostics;
using System.Reflection;
using System.Runtime.Loader;
using Twosharp.Runtime.Formatting;

namespace Twosharp.Runtime;

internal sealed record UserFrame(string Method, string Path, int Line);

/// <summary>One load of an instrumented assembly. Each has its own static fields.</summary>
internal sealed class LoadedProgram
{
    private const int MaximumFrameCount = 20;

    private readonly ProgramLoadContext context = new();

    public LoadedProgram(byte[] payload)
    {
        Manifest = ProgramManifest.Read(payload);
        if (Manifest.LibraryPayload is [_, ..] library)
            Images.Add((LoadAssembly(library), ProgramManifest.Read(library)));
        Assembly = LoadAssembly(payload);
        Images.Add((Assembly, Manifest));
    }

    /// <summary>The program's assemblies, in the order of their site indexes. The last has the entry point.</summary>
    public List<(Assembly Assembly, ProgramManifest Manifest)> Images { get; } = [];

    public ProgramManifest Manifest { get; }
    public Assembly Assembly { get; }
    public object? ScriptInstance { get; private set; }

    public static bool IsProgramAssembly(Assembly assembly) =>
        assembly.IsDynamic || AssemblyLoadContext.GetLoadContext(assembly) is ProgramLoadContext;

    public bool Contains(Assembly assembly) => AssemblyLoadContext.GetLoadContext(assembly) == context;

    public Assembly LoadAssembly(byte[] payload) =>
        context.LoadFromStream(new MemoryStream(payload, 0, ProgramManifest.GetAssemblyLength(payload)));

    /// <summary>Returns what the entry point returns: nothing, an exit code, or a task of either.</summary>
    public object? InvokeEntryPoint()
    {
        if (Manifest.EntryPointToken == 0)
            return null;
        var method = Assembly.ManifestModule.ResolveMethod(Manifest.EntryPointToken)!;
        if (!method.IsStatic)
            ScriptInstance = Activator.CreateInstance(method.DeclaringType!, nonPublic: true);
        object[] arguments = method.GetParameters().Length == 0 ? [] : [Array.Empty<string>()];
        return method.Invoke(ScriptInstance, BindingFlags.DoNotWrapExceptions, null, arguments, null);
    }

    /// <summary>Returns the innermost frames of <paramref name="exception"/> that have a line in the user's files.</summary>
    public List<UserFrame> GetUserFrames(Exception exception) =>
        GetUserFrames(
            (exception as RunInterruptedException)?.OutermostFrames ?? new StackTrace(exception).GetFrames()
        );

    public List<UserFrame> GetUserFrames(StackFrame[] stackFrames)
    {
        var frames = new List<UserFrame>();
        foreach (var frame in stackFrames)
        {
            if (
                frame.GetMethod() is not { } method
                || Images.Find(image => image.Assembly == method.Module.Assembly).Manifest is not { } manifest
            )
                continue;
            if (FindLocation(manifest, method.MetadataToken, frame.GetILOffset()) is not { } location)
                continue;
            frames.Add(
                new UserFrame(
                    MethodNames.Format(method),
                    manifest.Paths[location.DocumentIndex],
                    location.Line
                )
            );
            if (frames.Count == MaximumFrameCount)
                break;
        }
        return frames;
    }

    private static SourceLocation? FindLocation(ProgramManifest manifest, int methodToken, int offset)
    {
        SourceLocation? location = null;
        foreach (var statement in manifest.Statements)
            if (statement.MethodToken == methodToken && (location is null || statement.Offset <= offset))
                location = manifest.Locations[statement.LocationIndex];
        return location;
    }

    private sealed class ProgramLoadContext : AssemblyLoadContext;
}
