using System.Collections.Immutable;
using System.Security.Cryptography;
using Microsoft.CodeAnalysis.Emit;

namespace Twosharp.Compiler.CSharp.Building;

/// <summary>Roslyn's output, before instrumentation. The arrays are empty when there are errors.</summary>
internal sealed record EmittedAssembly(
    bool IsSuccess,
    ImmutableArray<Diagnostic> Diagnostics,
    byte[] Image,
    byte[] Pdb
)
{
    private static readonly EmitOptions Options = new(
        debugInformationFormat: DebugInformationFormat.PortablePdb,
        pdbChecksumAlgorithm: default(HashAlgorithmName)
    );

    public static async Task<EmittedAssembly> EmitAsync(CSharpCompilation compilation)
    {
        // The PDB writer waits for tasks. The runtime has one thread, so it can run them only from the thread pool.
        await Task.Yield();

        using var image = new MemoryStream();
        using var pdb = new MemoryStream();
        var result = compilation.Emit(image, pdb, options: Options);
        return new EmittedAssembly(result.Success, result.Diagnostics, image.ToArray(), pdb.ToArray());
    }
}
