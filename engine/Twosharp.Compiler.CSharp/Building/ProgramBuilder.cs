using Twosharp.Compiler.CSharp.Incremental;
using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Instrumentation;
using Twosharp.Runtime;

namespace Twosharp.Compiler.CSharp.Building;

/// <summary>A program that compiled, with its instrumented assembly.</summary>
internal sealed record SuccessfulBuild(CSharpProgram Program, InstrumentedProgram Output);

/// <summary>Builds each request by the cheapest route that gives the result of a full build.</summary>
internal sealed class ProgramBuilder(ProgramLoader sharedLoader)
{
    private Baseline? baseline;
    private CSharpProgram? lastBoundProgram;

    /// <summary>The last successful build that was sent to the runner.</summary>
    public SuccessfulBuild? RunningBuild { get; private set; }

    public async Task<CompileReply> BuildAsync(CompileRequest request)
    {
        var loader = request.FullBuild ? new ProgramLoader() : sharedLoader;
        var program = loader.Load(request);
        if (SyntaxErrors.Find(program) is { Count: > 0 } syntaxErrors)
            return new CompileReply(syntaxErrors, null);

        var (reply, result) =
            !request.FullBuild && await TryShortcutAsync(request, program) is { } shortcut
                ? (shortcut, baseline)
                : await BuildFullyAsync(program, layout => loader.Load(request, layout));
        if (result is null || reply.Diagnostics.Any(diagnostic => diagnostic.IsError))
            return reply;

        baseline = request.FullBuild ? baseline : result;
        if (!request.Run)
            return reply;

        RunningBuild = new SuccessfulBuild(result.Program, result.Output.Program);
        return reply with { Assembly = RunningBuild.Output.ToPayload() };
    }

    /// <summary>Before it returns null for a full build, reports the errors that can be found sooner.</summary>
    private async Task<CompileReply?> TryShortcutAsync(CompileRequest request, CSharpProgram program)
    {
        var previous = lastBoundProgram ?? program;
        lastBoundProgram = program;
        if (baseline is not null && await baseline.TryBuildAsync(program) is { } reply)
            return reply;
        if (EarlyErrors.Find(previous, program) is [_, ..] errors)
            CompilerWorkerService.EmitEarlyDiagnostics(request, errors);
        return null;
    }

    /// <param name="loadWithLayout">Loads the program again for a second attempt. Null in that attempt.</param>
    private static async Task<(CompileReply, Baseline?)> BuildFullyAsync(
        CSharpProgram program,
        Func<ScriptLayout, CSharpProgram>? loadWithLayout
    )
    {
        var emitted = await EmittedAssembly.EmitAsync(program.Compilation);
        if (
            !emitted.IsSuccess
            && loadWithLayout is not null
            && ScriptLayouts.ChooseFallback(program, emitted.Diagnostics) is { } layout
        )
            return await BuildFullyAsync(loadWithLayout(layout), null);

        var diagnostics = DiagnosticConverter.Convert(program, emitted.Diagnostics);
        if (!emitted.IsSuccess)
            return (new CompileReply(diagnostics, null), null);

        var module = Instrumenter.ReadModule(emitted.Image, emitted.Pdb);
        var result = Instrumenter.Instrument(module, ProgramLanguage.CSharp, program.GetCompiledSources());
        diagnostics.AddRange(result.Errors.Select(error => DiagnosticConverter.Convert(program, error)));
        return (
            new CompileReply(diagnostics, null),
            result.Program is null
                ? null
                : new Baseline(program, new EditableProgram(module, result.Program), diagnostics)
        );
    }
}
