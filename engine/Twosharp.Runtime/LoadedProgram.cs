using System.Diagnostics;
using System.Reflection;
using System.Runtime.Loader;
using Twosharp.Runtime.Formatting;

namespace Twosharp.Runtime;

internal sealed record UserFrame(string Method, string Path, int Line);

/// <summary>The assemblies of one run, with their static fields in the initial state.</summary>
internal sealed class LoadedProgram
{
    private const int MaximumFrameCount = 20;

    private ProgramLoadContext? watchContext;

    /// <param name="previous">The program of the run before, which must have ended.</param>
    public LoadedProgram(byte[] payload, LoadedProgram? previous)
    {
        AddImages(payload, previous?.Images ?? []);
        (Assembly, Manifest) = (Images[^1].Assembly, Images[^1].Manifest);
    }

    /// <summary>The program's assemblies, in the order of their site indexes. The last has the entry point.</summary>
    public List<LoadedImage> Images { get; } = [];

    public ProgramManifest Manifest { get; }
    public Assembly Assembly { get; }
    public object? ScriptInstance { get; private set; }

    /// <summary>Null for a library.</summary>
    public MethodBase? EntryPoint =>
        field ??=
            Manifest.EntryPointToken == 0
                ? null
                : Assembly.ManifestModule.ResolveMethod(Manifest.EntryPointToken);

    public static bool IsProgramAssembly(Assembly assembly) =>
        assembly.IsDynamic || AssemblyLoadContext.GetLoadContext(assembly) is ProgramLoadContext;

    public bool Contains(Assembly assembly) =>
        FindImage(assembly) is not null || AssemblyLoadContext.GetLoadContext(assembly) == watchContext;

    public Assembly LoadAssembly(byte[] payload) =>
        (watchContext ??= new ProgramLoadContext([.. Images])).LoadPayload(payload);

    /// <summary>Returns what the entry point returns: nothing, an exit code, or a task of either.</summary>
    public object? InvokeEntryPoint()
    {
        if (EntryPoint is not { } method)
            return null;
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
                || FindImage(method.Module.Assembly)?.Manifest is not { } manifest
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
                location = statement.Location;
        return location;
    }

    private LoadedImage? FindImage(Assembly assembly) => Images.Find(image => image.Assembly == assembly);

    /// <summary>Returns whether every image was reused. One that is new makes those that depend on it new too.</summary>
    private bool AddImages(byte[] payload, List<LoadedImage> previousImages, bool hasSameDependencies = true)
    {
        var manifest = ProgramManifest.Read(payload);
        foreach (var library in manifest.LibraryPayloads)
            hasSameDependencies = AddImages(library, previousImages, hasSameDependencies);
        var isReused =
            hasSameDependencies
            && Images.Count < previousImages.Count
            && previousImages[Images.Count].TryReset(payload, manifest);
        Images.Add(isReused ? previousImages[Images.Count] : new LoadedImage(payload, manifest, [.. Images]));
        return isReused;
    }
}
