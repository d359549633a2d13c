using System.Reflection.Metadata;
using System.Runtime.InteropServices;

namespace Twosharp.Compiler.CSharp.Sources;

/// <summary>Reads each bundled assembly once, so that all compilations share its symbols.</summary>
internal static class MetadataReferences
{
    public const string RuntimeAssemblyName = "Twosharp.Runtime";

    private static readonly Dictionary<string, PortableExecutableReference> ReferencesByName = [];

    // An assembly that only forwards types adds nothing to a program, but each reference slows name lookup.
    private static readonly Lazy<MetadataReference[]> Standard = new(() =>
        [
            .. BundledAssemblies
                .StandardLibraryNames.Append(RuntimeAssemblyName)
                .Where(name => GetReader(name).TypeDefinitions.Count > 1)
                .Select(Get),
        ]
    );

    public static IEnumerable<MetadataReference> GetAll(IEnumerable<string> frameworkNames) =>
        Standard.Value.Concat(frameworkNames.Select(Get));

    public static PortableExecutableReference Get(string assemblyName)
    {
        if (!ReferencesByName.TryGetValue(assemblyName, out var reference))
            ReferencesByName[assemblyName] = reference = Create(
                File.ReadAllBytes(BundledAssemblies.GetPath(assemblyName)),
                assemblyName
            );
        return reference;
    }

    public static PortableExecutableReference Create(byte[] image, string? displayName = null) =>
        MetadataReference.CreateFromImage(
            ImmutableCollectionsMarshal.AsImmutableArray(image),
            filePath: displayName
        );

    public static MetadataReader GetReader(string assemblyName) =>
        ((AssemblyMetadata)Get(assemblyName).GetMetadata()).GetModules()[0].GetMetadataReader();
}
