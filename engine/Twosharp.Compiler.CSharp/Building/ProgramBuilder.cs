using Twosharp.Compiler.CSharp.Sources;
using Twosharp.Instrumentation;
using Twosharp.Runtime;

namespace Twosharp.Compiler.CSharp.Building;

/// <summary>A program that compiled, with its uninstrumented assembly.</summary>
internal sealed record SuccessfulBuild(CSharpProgram Program, byte[] Image);

internal sealed class ProgramBuilder(ProgramLoader loader)
{
    /// <summary>The last successful build that was sent to the runner.</summary>
    public SuccessfulBuild? RunningBuild { get; private set; }

    public async Task<CompileReply> BuildAsync(CompileRequest request, ScriptLayout? layout = null)
    {
        var program = loader.Load(request, layout);
        if (SyntaxErrors.Find(program) is { Count: > 0 } syntaxErrors)
            return new CompileReply(syntaxErrors, null);

        var emitted = await EmittedAssembly.EmitAsync(program.Compilation);
        if (
            !emitted.IsSuccess
            && layout is null
            && ScriptLayouts.ChooseFallback(program, emitted.Diagnostics) is { } fallback
        )
            return await BuildAsync(request, fallback);

        var diagnostics = DiagnosticConverter.Convert(program, emitted.Diagnostics);
        if (!emitted.IsSuccess)
            return new CompileReply(diagnostics, null);

        var sources = program.Documents.ToDictionary(
            document => document.Path,
            document => document.CompiledContent
        );
        var result = Instrumenter.Instrument(emitted.Image, emitted.Pdb, ProgramLanguage.CSharp, sources);
        diagnostics.AddRange(result.Errors.Select(error => DiagnosticConverter.Convert(program, error)));
        if (result.Program is null || !request.Run)
            return new CompileReply(diagnostics, null);

        RunningBuild = new SuccessfulBuild(program, emitted.Image);
        return new CompileReply(diagnostics, result.Program.ToPayload());
    }
}
