using System.Reflection;
using System.Runtime.Loader;
using Twosharp.Hosting;

namespace Twosharp.Runtime;

/// <summary>Holds assemblies of the user's code, which can refer to <paramref name="dependencies"/>.</summary>
internal sealed class ProgramLoadContext(LoadedImage[] dependencies) : AssemblyLoadContext
{
    public Assembly LoadPayload(byte[] payload) =>
        AssemblyLoader.Load(this, new MemoryStream(payload, 0, ProgramManifest.GetAssemblyLength(payload)));

    protected override Assembly? Load(AssemblyName assemblyName) =>
        Array.Find(dependencies, image => image.Name == assemblyName.Name)?.Assembly;
}
