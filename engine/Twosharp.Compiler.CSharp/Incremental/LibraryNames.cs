using System.Reflection;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>Tells in which assemblies of the standard library a name lookup can find something.</summary>
internal static class LibraryNames
{
    /// <summary>A name of a type or of a possible extension method, with the last segment of its namespace.</summary>
    private sealed record Entry(string AssemblyName, string NamespaceSegment);

    private static readonly Dictionary<string, List<Entry>> EntriesByName = CreateIndex();

    /// <summary>Code can reach a member of a namespace only if it also names that namespace, at least in a using.</summary>
    public static IEnumerable<string> FindAssemblyNames(HashSet<string> identifiers) =>
        identifiers
            .Where(EntriesByName.ContainsKey)
            .SelectMany(name => EntriesByName[name])
            .Where(entry => identifiers.Contains(entry.NamespaceSegment))
            .Select(entry => entry.AssemblyName);

    private static Dictionary<string, List<Entry>> CreateIndex()
    {
        var index = new Dictionary<string, List<Entry>>();
        void Add(string name, Entry entry)
        {
            if (!index.TryGetValue(name, out var entries))
                index[name] = [entry];
            else if (entries[^1] != entry)
                entries.Add(entry);
        }

        // One assembly is enough to make a namespace exist, so the core library has the first claim to each.
        var namespaces = new HashSet<string>();
        foreach (
            var assemblyName in BundledAssemblies.StandardLibraryNames.OrderBy(name =>
                name != "System.Runtime"
            )
        )
        {
            var metadata = MetadataReferences.GetReader(assemblyName);
            foreach (
                var type in metadata
                    .TypeDefinitions.Select(metadata.GetTypeDefinition)
                    .Where(type => !type.Namespace.IsNil)
            )
            {
                var segments = metadata.GetString(type.Namespace).Split('.');
                for (
                    var count = segments.Length;
                    count > 0 && namespaces.Add(string.Join('.', segments[..count]));
                    count--
                )
                    Add(segments[count - 1], new Entry(assemblyName, segments[Math.Max(count - 2, 0)]));

                var entry = new Entry(assemblyName, segments[^1]);
                foreach (var name in Declarations.GetSpellings(metadata.GetString(type.Name).Split('`')[0]))
                    Add(name, entry);
                if (type.Attributes.HasFlag(TypeAttributes.Abstract | TypeAttributes.Sealed))
                    foreach (var method in type.GetMethods())
                        Add(metadata.GetString(metadata.GetMethodDefinition(method).Name), entry);
            }
        }
        return index;
    }
}
