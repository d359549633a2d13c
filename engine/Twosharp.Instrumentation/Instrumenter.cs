using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Rewrites a compiled assembly so that the runner can observe and stop it.</summary>
public static class Instrumenter
{
    /// <summary>Adds guards and inline-value recorders to a program.</summary>
    /// <param name="sources">The text of each user file, by its document name in the PDB.</param>
    public static InstrumentationResult Instrument(
        byte[] assembly,
        byte[] portablePdb,
        ProgramLanguage language,
        IReadOnlyDictionary<string, string> sources
    ) => Instrument(ReadModule(assembly, portablePdb), language, sources);

    /// <summary>Adds only guards, for a Watch expression.</summary>
    public static InstrumentationResult AddGuards(byte[] assembly) =>
        Instrument(
            ConstructorArgumentRecorder.InsertRecorders(ReadModule(assembly, null)),
            ProgramLanguage.CSharp,
            new Dictionary<string, string>()
        );

    public static ModuleDefinition ReadModule(byte[] assembly, byte[]? portablePdb)
    {
        var parameters = new ReaderParameters { AssemblyResolver = ReferenceResolver.Instance };
        if (portablePdb is not null)
        {
            parameters.SymbolReaderProvider = new PortablePdbReaderProvider();
            parameters.SymbolStream = new MemoryStream(portablePdb);
        }
        return ModuleDefinition.ReadModule(new MemoryStream(assembly), parameters);
    }

    /// <summary>
    /// Rewrites <paramref name="module"/> in place. Afterwards its tokens and IL offsets are those of the
    /// result, its original instructions keep their identity, and each <c>ldc.i4</c> has the long form.
    /// </summary>
    /// <param name="methods">The methods to rewrite and to describe in the manifest, when the others are already instrumented.</param>
    /// <param name="firstSiteIndex">The index that the IL uses for the manifest's first site.</param>
    public static InstrumentationResult Instrument(
        ModuleDefinition module,
        ProgramLanguage language,
        IReadOnlyDictionary<string, string> sources,
        IEnumerable<MethodDefinition>? methods = null,
        int firstSiteIndex = 0
    )
    {
        var documents = SourceDocument.CreateAll(sources);
        var bodies = new List<MethodCode>();
        foreach (var method in methods ?? module.GetTypes().SelectMany(type => type.Methods))
            if (method.HasBody)
                bodies.Add(new MethodCode(method, documents));

        var runtime = new RuntimeReferences(module);
        var manifest = new ManifestBuilder(module, language, [.. sources.Keys], firstSiteIndex);
        var recorders = new RecorderInserter(language, runtime, manifest, bodies);
        var calls = new CallRedirector(runtime);
        foreach (var body in bodies)
        {
            GuardInserter.InsertGuards(body, runtime);
            recorders.InsertRecorders(body);
            ConversionRedirector.RedirectConversions(body, runtime);
            calls.RedirectCalls(body);
            body.ApplyInsertions();
        }
        if (calls.Errors.Count > 0)
            return new InstrumentationResult(null, calls.Errors);

        using var output = new MemoryStream();
        module.Write(output);
        return new InstrumentationResult(
            new InstrumentedProgram(output.ToArray(), manifest.Build(bodies)),
            []
        );
    }
}
