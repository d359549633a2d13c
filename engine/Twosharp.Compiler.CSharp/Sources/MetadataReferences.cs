using System.Runtime.InteropServices;

namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Reads each bundled assembly once, so that all compilations share its symbols.</summary>
internal static class MetadataReferences
{
    private const string RuntimeAssemblyName = "Twosharp.Runtime";

    private static readonly Dictionary<string, PortableExecutableReference> ReferencesByName = [];

    // An assembly that only forwards types adds nothing to a program, but each reference slows name lookup.
    private static readonly Lazy<MetadataReference[]> Standard = new(() =>
        [
            .. BundledAssemblies
                .StandardLibraryNames.Append(RuntimeAssemblyName)
                .Select(Get)
                .Where(DefinesTypes),
        ]
    );

    public static IEnumerable<MetadataReference> GetAll(IEnumerable<string> frameworkNames) =>
        Standard.Value.Concat(frameworkNames.Select(Get));

    public static PortableExecutableReference Get(string assemblyName)
    {
        if (!ReferencesByName.TryGetValue(assemblyName, out var reference))
            ReferencesByName[assemblyName] = reference = Create(
                File.ReadAllBytes(BundledAssemblies.GetPath(assemblyName))
            );
        return reference;
    }

    public static PortableExecutableReference Create(byte[] image) =>
        MetadataReference.CreateFromImage(ImmutableCollectionsMarshal.AsImmutableArray(image));

    private static bool DefinesTypes(PortableExecutableReference reference) =>
        ((AssemblyMetadata)reference.GetMetadata()).GetModules()[0].GetMetadataReader().TypeDefinitions.Count
        > 1;
}
