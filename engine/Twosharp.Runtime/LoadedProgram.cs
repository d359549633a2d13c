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
        Assembly = LoadAssembly(payload);
    }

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
    public List<UserFrame> GetUserFrames(Exception exception)
    {
        var frames = new List<UserFrame>();
        foreach (var frame in new StackTrace(exception).GetFrames())
        {
            if (frame.GetMethod() is not { } method || method.Module.Assembly != Assembly)
                continue;
            if (FindLocation(method.MetadataToken, frame.GetILOffset()) is not { } location)
                continue;
            frames.Add(
                new UserFrame(
                    MethodNames.Format(method),
                    Manifest.Paths[location.DocumentIndex],
                    location.Line
                )
            );
            if (frames.Count == MaximumFrameCount)
                break;
        }
        return frames;
    }

    private SourceLocation? FindLocation(int methodToken, int offset)
    {
        SourceLocation? location = null;
        foreach (var statement in Manifest.Statements)
            if (statement.MethodToken == methodToken && (location is null || statement.Offset <= offset))
                location = Manifest.Locations[statement.LocationIndex];
        return location;
    }

    private sealed class ProgramLoadContext : AssemblyLoadContext;
}
