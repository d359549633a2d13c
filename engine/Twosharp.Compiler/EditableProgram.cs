using System.Globalization;
using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Compiler.Images;
using Twosharp.Instrumentation;
using Twosharp.Instrumentation.Suspending;
using Twosharp.Runtime;

namespace Twosharp.Compiler;

/// <param name="Methods">The methods that have a new body.</param>
/// <param name="KeepsDefinitions">Whether the module has the same types and members as before, with the same tokens.</param>
public sealed record ModuleChange(List<MethodDefinition> Methods, bool KeepsDefinitions);

/// <summary>An instrumented program that can follow small edits of its source without being built again.</summary>
/// <param name="module">The module that <paramref name="program"/> was written from.</param>
public sealed class EditableProgram(ModuleDefinition module, InstrumentedProgram program)
{
    /// <summary>In the module these instructions load their current constants, and in the image a field.</summary>
    private readonly Dictionary<Instruction, FieldDefinition> fieldsByLiteral = [];
    private BodyAppender appender = new(program.Assembly.Length);
    private List<MethodDefinition>? resumableMethods;
    private Dictionary<int, MethodDefinition>? methodsByToken;

    public ModuleDefinition Module => module;

    public InstrumentedProgram Program { get; private set; } = program;

    private ProgramManifest Manifest => Program.Manifest;

    private Dictionary<int, MethodDefinition> MethodsByToken =>
        methodsByToken ??= module.GetTypes().SelectMany(type => type.Methods).ToDictionary(GetToken);

    /// <summary>Moves the positions in <paramref name="path"/> after an edit that joined or split no line of code.</summary>
    public void MovePositions(string path, Func<SourcePosition, SourcePosition> move) =>
        Program = Program.MovePositions(path, move);

    /// <summary>
    /// Replaces a constant in the statements of <paramref name="path"/> whose start <paramref name="isSelected"/> accepts.
    /// Returns false, and changes nothing, unless they load <paramref name="oldValue"/> exactly once. The caller must be
    /// certain that the compiler loads the literal there as written, and that nothing else depended on its value.
    /// </summary>
    /// <param name="oldValue">An <c>int</c>, <c>float</c>, <c>double</c> or <c>string</c>, as the IL holds it.</param>
    public bool TryReplaceLiteral(
        string path,
        Func<SourcePosition, bool> isSelected,
        object oldValue,
        object newValue
    )
    {
        if (
            FindInstructions(path, isSelected)
                .Where(found => LoadsLiteral(found.Instruction, oldValue))
                .ToList()
            is not [var (method, load)]
        )
            return false;

        load.Operand = newValue;
        var image = fieldsByLiteral.ContainsKey(load) ? Program.Assembly : RedirectLiteral(method, load);
        Program = new InstrumentedProgram(image, Manifest with { Literals = GetLiterals() });
        return true;
    }

    /// <summary>
    /// Lets <paramref name="changeModule"/> replace methods, and instruments them.
    /// After an exception or an error this instance is unusable.
    /// </summary>
    /// <param name="isReplaced">Selects the positions of the code that is replaced.</param>
    /// <param name="moveOthers">Called to move the remaining positions, before the new ones are added.</param>
    /// <returns>Whether instrumentation accepted the methods.</returns>
    public bool TryReplaceMethods(
        Func<ModuleChange> changeModule,
        Func<string, int, bool> isReplaced,
        Action moveOthers,
        IReadOnlyDictionary<string, string> sources
    )
    {
        // The IL refers to sites by index, so only the unused ones at the end can be dropped.
        var siteCount =
            1
            + Array.FindLastIndex(Manifest.Sites, site =>
                !isReplaced(Manifest.Paths[site.Location.DocumentIndex], site.Location.Line)
            );
        moveOthers();

        var oldMethodsByToken = MethodsByToken;
        resumableMethods ??= [.. oldMethodsByToken.Values.Where(SuspensionPoints.IsResumable)];
        var change = changeModule();
        var rewrite = new MethodRewrite(
            module,
            Manifest.Language,
            sources,
            change.Methods,
            Manifest.FirstSiteIndex + siteCount
        );
        // The callers of a method that has become resumable must be instrumented again.
        bool HasBecomeResumable(MethodDefinition method) =>
            SuspensionPoints.IsResumable(method)
            && !resumableMethods.Contains(method)
            && oldMethodsByToken.ContainsValue(method);
        if (rewrite.Errors.Count > 0 || change.Methods.Any(HasBecomeResumable))
            return false;
        resumableMethods = [.. resumableMethods.Union(change.Methods).Where(SuspensionPoints.IsResumable)];

        var appendedImage = change.KeepsDefinitions
            ? appender.TryAppend(Program.Assembly, change.Methods)
            : null;
        var image = appendedImage ?? WriteModule();
        foreach (var method in change.Methods)
            MethodsByToken[GetToken(method)] = method;

        var replacedTokens = change.Methods.Select(GetToken).ToHashSet();
        int? FindKeptToken(int oldToken)
        {
            var token = appendedImage is null ? FindToken(oldMethodsByToken[oldToken]) : oldToken;
            return token is null || replacedTokens.Contains(token.Value) ? null : token;
        }

        var manifest = ManifestMerger.Merge(Manifest, siteCount, FindKeptToken, rewrite.CreateManifest()) with
        {
            Literals = GetLiterals(),
            StaticFieldTokens = appendedImage is null
                ? StaticState.FindFieldTokens(module, Manifest.Language)
                : Manifest.StaticFieldTokens,
        };
        Program = new InstrumentedProgram(image, manifest);
        return true;
    }

    private static int GetToken(IMemberDefinition member) => member.MetadataToken.ToInt32();

    // A constant just before a call to the recorder is a site's index.
    private static bool LoadsLiteral(Instruction instruction, object value) =>
        instruction.OpCode.Code is Code.Ldc_I4 or Code.Ldc_R4 or Code.Ldc_R8 or Code.Ldstr
        && value.Equals(instruction.Operand)
        && instruction.Next.Operand
            is not MethodReference
            {
                DeclaringType: { Name: nameof(Recorder), Namespace: "Twosharp.Runtime" }
            };

    /// <summary>Returns null for a method that has been removed from the module.</summary>
    private int? FindToken(MethodDefinition method) =>
        MethodsByToken.GetValueOrDefault(GetToken(method)) == method ? GetToken(method) : null;

    private List<(MethodDefinition Method, Instruction Instruction)> FindInstructions(
        string path,
        Func<SourcePosition, bool> isSelected
    )
    {
        var found = new List<(MethodDefinition, Instruction)>();
        var documentIndex = Array.IndexOf(Manifest.Paths, path);
        var statements = Manifest.Statements;
        for (var index = 0; index < statements.Length; index++)
        {
            var location = statements[index].Location;
            if (
                location.DocumentIndex != documentIndex
                || !isSelected(new SourcePosition(location.Line, location.Column))
            )
                continue;

            var (methodToken, startOffset, _) = statements[index];
            var isLast = index + 1 == statements.Length || statements[index + 1].MethodToken != methodToken;
            var endOffset = isLast ? int.MaxValue : statements[index + 1].Offset;
            var method = MethodsByToken[methodToken];
            foreach (var instruction in method.Body.Instructions.ToArray())
                if (instruction.Offset >= startOffset && instruction.Offset < endOffset)
                    found.Add((method, instruction));
        }
        return found;
    }

    private byte[] RedirectLiteral(MethodDefinition method, Instruction load)
    {
        var freeFields = LiteralFields.FindAll(module, load.Operand).Except(fieldsByLiteral.Values);
        if (freeFields.FirstOrDefault() is not { } field)
            return WriteModule();
        fieldsByLiteral[load] = field;
        return LiteralRedirector.RedirectToField(Program.Assembly, method, load, field);
    }

    private LiteralField[] GetLiterals() =>
        [
            .. fieldsByLiteral.Select(pair => new LiteralField(
                GetToken(pair.Value),
                Convert.ToString(pair.Key.Operand, CultureInfo.InvariantCulture)!
            )),
        ];

    /// <summary>Returns an image without appended bodies or redirected literals. Tokens may change.</summary>
    private byte[] WriteModule()
    {
        var image = Instrumenter.WriteModule(module);
        fieldsByLiteral.Clear();
        (appender, methodsByToken) = (new BodyAppender(image.Length), null);
        return image;
    }
}
