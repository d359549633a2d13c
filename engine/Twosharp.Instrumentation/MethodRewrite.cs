using Mono.Cecil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Instrumentation.Suspending;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>
/// Instruments methods in place. Their original instructions keep their identity, and each branch and
/// <c>ldc.i4</c> gets its long form.
/// </summary>
public sealed class MethodRewrite
{
    private readonly List<MethodCode> bodies = [];
    private readonly ManifestBuilder manifest;

    /// <param name="sources">The text of each user file, by its document name in the PDB.</param>
    /// <param name="firstSiteIndex">The index that the IL uses for the manifest's first site.</param>
    public MethodRewrite(
        ModuleDefinition module,
        ProgramLanguage language,
        IReadOnlyDictionary<string, string> sources,
        IEnumerable<MethodDefinition> methods,
        int firstSiteIndex
    )
    {
        var documents = SourceDocument.CreateAll(sources);
        foreach (var method in methods)
            if (method.HasBody)
                bodies.Add(new MethodCode(method, documents));

        var runtime = new RuntimeReferences(module);
        manifest = new ManifestBuilder(module, language, [.. sources.Keys], firstSiteIndex);
        var recorders = new RecorderInserter(language, runtime, manifest, bodies);
        var calls = new CallRedirector(runtime);
        foreach (var body in bodies)
        {
            GuardInserter.InsertGuards(body, runtime);
            ThreadStaticInserter.InsertSwitches(body, runtime);
            recorders.InsertRecorders(body);
            ConversionRedirector.RedirectConversions(body, runtime);
            calls.RedirectCalls(body);
        }
        SuspensionInserter.InsertSuspensions(bodies, calls.RepeatableWaits, manifest.EntryPoint, runtime);
        foreach (var body in bodies)
            body.ApplyInsertions();
        Errors = calls.Errors;
    }

    public IReadOnlyList<InstrumentationError> Errors { get; }

    /// <summary>Describes the rewritten methods. Call it once they are encoded, when their tokens and offsets are final.</summary>
    public ProgramManifest CreateManifest() => manifest.Build(bodies);
}
