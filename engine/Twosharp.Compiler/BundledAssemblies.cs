using System.Reflection.Metadata;
using System.Reflection.PortableExecutable;

namespace Twosharp.Compiler;

/// <summary>The assemblies that a program may reference. They are recognised by name, never loaded from a path.</summary>
public static class BundledAssemblies
{
    private const string FSharpCore = "FSharp.Core";

    private static readonly Lazy<string[]> Names = new(() =>
        [
            .. Directory
                .GetFiles(ReferenceDirectory, "*.dll")
                .Select(path => Path.GetFileNameWithoutExtension(path))
                .Order(StringComparer.Ordinal),
        ]
    );

    private static readonly Dictionary<string, string[]> DependenciesByName = [];

    /// <summary>The frameworks that a project or an <c>#r</c> directive can name.</summary>
    public static IReadOnlyList<string> FrameworkNames { get; } =
    [
        "Twosharp.UI",
        "Twosharp.NativeUI",
        "Twosharp.Drawing",
        "Twosharp.Game2D",
        "Twosharp.Game3D",
        "Twosharp.Devices",
    ];

    public static string ReferenceDirectory =>
        Environment.GetEnvironmentVariable("TWOSHARP_REFERENCES") ?? "/references";

    /// <summary>The assemblies of .NET's standard library, which every program references.</summary>
    public static IEnumerable<string> StandardLibraryNames =>
        Names.Value.Where(name => name != FSharpCore && !IsFrameworkPart(name));

    public static string GetPath(string assemblyName) =>
        Path.Combine(ReferenceDirectory, assemblyName + ".dll");

    /// <summary>
    /// Returns the bundled assembly that <paramref name="reference"/> names, or null for an outside one.
    /// Letter case, a <c>.dll</c> extension and the version part of a display name do not matter.
    /// </summary>
    public static string? FindAssemblyName(string reference)
    {
        var simpleName = reference.Split(',')[0].Trim();
        if (simpleName.EndsWith(".dll", StringComparison.OrdinalIgnoreCase))
            simpleName = simpleName[..^".dll".Length];

        return FrameworkNames
            .Concat(Names.Value.Where(name => !IsFrameworkPart(name)))
            .FirstOrDefault(name => name.Equals(simpleName, StringComparison.OrdinalIgnoreCase));
    }

    /// <summary>
    /// Returns the frameworks among <paramref name="references"/> and those they depend on, in ordinal order.
    /// Other references are ignored.
    /// </summary>
    public static string[] ResolveFrameworks(IEnumerable<string> references)
    {
        var resolved = new SortedSet<string>(StringComparer.Ordinal);
        var pending = new Stack<string>(references.Select(FindAssemblyName).OfType<string>());
        while (pending.TryPop(out var name))
        {
            if (!IsFrameworkPart(name) || !resolved.Add(name))
                continue;
            foreach (var dependency in GetDependencies(name))
                pending.Push(dependency);
        }
        return [.. resolved];
    }

    private static bool IsFrameworkPart(string name) =>
        name.StartsWith("Twosharp.", StringComparison.Ordinal) || name == "Jitter2";

    /// <summary>Returns the bundled assemblies that the one called <paramref name="name"/> references.</summary>
    public static string[] GetDependencies(string name)
    {
        if (DependenciesByName.TryGetValue(name, out var dependencies))
            return dependencies;

        using var image = new PEReader(File.OpenRead(GetPath(name)));
        var metadata = image.GetMetadataReader();
        return DependenciesByName[name] = [
            .. metadata
                .AssemblyReferences.Select(handle =>
                    metadata.GetString(metadata.GetAssemblyReference(handle).Name)
                )
                .Where(Names.Value.Contains),
        ];
    }
}
