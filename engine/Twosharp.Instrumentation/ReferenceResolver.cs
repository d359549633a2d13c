using Mono.Cecil;

namespace Twosharp.Instrumentation;

/// <summary>Reads reference assemblies on demand. Cecil needs them only for constants of an enum type.</summary>
internal sealed class ReferenceResolver : IAssemblyResolver
{
    private readonly Dictionary<string, AssemblyDefinition> assemblies = [];

    public static ReferenceResolver Instance { get; } = new();

    public AssemblyDefinition Resolve(AssemblyNameReference name)
    {
        if (assemblies.TryGetValue(name.Name, out var assembly))
            return assembly;
        var directory = Environment.GetEnvironmentVariable("TWOSHARP_REFERENCES") ?? "/references";
        var image = new MemoryStream(File.ReadAllBytes(Path.Combine(directory, name.Name + ".dll")));
        var parameters = new ReaderParameters { AssemblyResolver = this };
        return assemblies[name.Name] = AssemblyDefinition.ReadAssembly(image, parameters);
    }

    public AssemblyDefinition Resolve(AssemblyNameReference name, ReaderParameters parameters) =>
        Resolve(name);

    public void Dispose() { }
}
