using System.Diagnostics;
using Twosharp.Hosting;

namespace Twosharp.Runtime;

/// <summary>Refuses assemblies that are neither bundled nor compiled from the program.</summary>
public static class OutsideAssemblies
{
    public const string RefusalMessage =
        "Twosharp cannot load outside assemblies. Programs can use the standard library and the bundled frameworks.";

    /// <param name="takesArray">Whether the method's first parameter is an array.</param>
    public static bool IsLoader(string? typeName, string methodName, bool takesArray) =>
        (typeName, methodName) switch
        {
            ("Assembly" or "AppDomain", "Load") => takesArray,
            ("Assembly", "LoadFrom" or "LoadFile" or "UnsafeLoadFrom" or "LoadModule") => true,
            ("AppDomain", "ExecuteAssembly" or "CreateInstanceFrom" or "CreateInstanceFromAndUnwrap") => true,
            ("Activator", "CreateInstanceFrom") => true,
            (
                "AssemblyLoadContext",
                "LoadFromStream"
                    or "LoadFromAssemblyPath"
                    or "LoadFromNativeImagePath"
            ) => true,
            _ => false,
        };

    /// <summary>
    /// Handles <see cref="AppDomain.AssemblyLoad"/>, which the runtime raises inside every load, however the loader
    /// was called. A handler cannot cancel the load and the assembly cannot be unloaded, so this one ends the runtime.
    /// </summary>
    internal static void RefuseLoad(object? sender, AssemblyLoadEventArgs arguments)
    {
        if (!AssemblyLoader.IsLoading && !arguments.LoadedAssembly.IsDynamic)
            Run.Current.CrashAndExit(RefusalMessage);
    }

    /// <summary>Whether a loader threw <paramref name="exception"/> for a missing file or an invalid image, which raises no event.</summary>
    internal static bool IsFailedLoad(Exception exception) =>
        exception is BadImageFormatException or IOException
        && Array.Exists(new StackTrace(exception).GetFrames(), frame =>
            frame.GetMethod() is { } method
            && !Run.IsProgramAssembly(method.Module.Assembly)
            && IsLoader(
                method.DeclaringType?.Name,
                method.Name,
                method.GetParameters() is [{ ParameterType.IsArray: true }, ..]
            )
        );
}
