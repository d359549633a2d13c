using System.Globalization;
using System.Reflection;

namespace Twosharp.Runtime.Shims;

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
}

/// <summary>Refuses through reflection what instrumentation refuses in a direct call.</summary>
public static class MethodBaseShim
{
    public static object? Invoke(MethodBase method, object? target, object?[]? arguments) =>
        Invoke(method, target, BindingFlags.Default, null, arguments, null);

    public static object? Invoke(
        MethodBase method,
        object? target,
        BindingFlags flags,
        Binder? binder,
        object?[]? arguments,
        CultureInfo? culture
    ) =>
        OutsideAssemblies.IsLoader(method.DeclaringType?.Name, method.Name, arguments is [Array, ..])
        && !Run.IsProgramAssembly(method.Module.Assembly)
            ? throw new NotSupportedException(OutsideAssemblies.RefusalMessage)
            : method.Invoke(target, flags, binder, arguments, culture);
}
