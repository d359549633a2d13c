using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Rewrites a compiled assembly so that the runner can observe and stop it.</summary>
public static class Instrumenter
{
    /// <summary>Adds only guards, for a Watch expression.</summary>
    public static InstrumentationResult AddGuards(byte[] assembly) =>
        Instrument(
            ConstructorArgumentRecorder.InsertRecorders(ReadModule(assembly, null)),
            ProgramLanguage.CSharp,
            new Dictionary<string, string>()
        );

    /// <summary>Whether a program that calls this library method must be instrumented as one module.</summary>
    public static bool NeedsWholeProgram(string typeName, string methodName) =>
        CallRedirector.AffectsOtherMethods(typeName, methodName);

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

    public static byte[] WriteModule(ModuleDefinition module)
    {
        using var output = new MemoryStream();
        module.Write(output);
        return output.ToArray();
    }

    /// <summary>
    /// Applies a <see cref="MethodRewrite"/> to all of <paramref name="module"/>, whose tokens and IL offsets are
    /// then those of the result.
    /// </summary>
    public static InstrumentationResult Instrument(
        ModuleDefinition module,
        ProgramLanguage language,
        IReadOnlyDictionary<string, string> sources,
        int firstSiteIndex = 0
    )
    {
        var methods = module.GetTypes().SelectMany(type => type.Methods);
        var rewrite = new MethodRewrite(module, language, sources, methods, firstSiteIndex);
        if (rewrite.Errors.Count > 0)
            return new InstrumentationResult(null, rewrite.Errors);

        if (language == ProgramLanguage.FSharp)
            StaticState.MakeFSharpValuesWritable(module);
        LiteralFields.Declare(module);
        var image = WriteModule(module);
        var manifest = rewrite.CreateManifest() with
        {
            StaticFieldTokens = StaticState.FindFieldTokens(module, language),
        };
        return new InstrumentationResult(new InstrumentedProgram(image, manifest), []);
    }
}
