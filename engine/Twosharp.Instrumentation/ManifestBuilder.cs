using Mono.Cecil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Collects what the runner must know about a program besides its IL.</summary>
internal sealed class ManifestBuilder(
    ModuleDefinition module,
    ProgramLanguage language,
    string[] paths,
    int firstSiteIndex
)
{
    private readonly List<SiteEntry> sites = [];
    private readonly BinaryWriter siteWriter = new(new MemoryStream());
    private readonly Dictionary<string, int> siteIndexes = [];

    /// <summary>The method that starts the program, or null for a library.</summary>
    public MethodDefinition? EntryPoint { get; } = FindEntryPoint(module);

    /// <summary>The class whose fields are a C# script's top-level variables.</summary>
    public TypeDefinition? ScriptClass => EntryPoint is { IsStatic: false } ? EntryPoint.DeclaringType : null;

    /// <summary>Returns the index of a site. Sites of one line that are otherwise equal are one site.</summary>
    /// <param name="lambdaName">Tells apart the lambdas of one line. Empty outside a lambda.</param>
    public int AddSite(SourceLocation location, RecordingSite site, string lambdaName)
    {
        var key =
            $"{location.DocumentIndex}:{location.Line}:{(int)site.Kind}:{(int)site.TypeCode}:{lambdaName}:{site.Label}";
        if (siteIndexes.TryGetValue(key, out var index))
            return index;
        sites.Add(new SiteEntry((int)siteWriter.BaseStream.Position, location));
        site.Write(siteWriter);
        return siteIndexes[key] = firstSiteIndex + sites.Count - 1;
    }

    /// <summary>Call after the module is written, when its tokens and offsets are final.</summary>
    public ProgramManifest Build(List<MethodCode> bodies)
    {
        var statements = new List<StatementOffset>();
        foreach (var body in bodies)
        {
            var token = body.Method.MetadataToken.ToInt32();
            foreach (var statement in body.Statements)
                statements.Add(
                    new StatementOffset(token, statement.FirstInstruction.Offset, statement.Location)
                );
        }
        var entryPointToken = EntryPoint?.MetadataToken.ToInt32() ?? 0;
        return new ProgramManifest(
            language,
            entryPointToken,
            paths,
            firstSiteIndex,
            [.. sites],
            ((MemoryStream)siteWriter.BaseStream).ToArray(),
            [.. statements]
        );
    }

    private static MethodDefinition? FindEntryPoint(ModuleDefinition module)
    {
        foreach (var type in module.Types)
        foreach (var method in type.Methods)
            if (method.Name == "<Initialize>")
                return method;
        if (module.EntryPoint is not { Name: "<Main>" } wrapper)
            return module.EntryPoint;
        // The compiler's wrapper around an asynchronous Main blocks on the task of the method that it calls first.
        return wrapper
            .Body.Instructions.Select(instruction => instruction.Operand)
            .OfType<MethodDefinition>()
            .First();
    }
}
