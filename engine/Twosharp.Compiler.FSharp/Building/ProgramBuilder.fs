namespace Twosharp.Compiler.FSharp.Building

open Twosharp.Compiler
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol
open Twosharp.Instrumentation
open Twosharp.Runtime

module InstrumentationErrors =
    let toDiagnostic (defaultPath: string) (error: InstrumentationError) =
        let range =
            if error.Path = "" then
                EngineDiagnostics.GetFileStart defaultPath
            else
                SourceRange(
                    error.Path,
                    error.Start.Line,
                    error.Start.Column,
                    error.End.Line,
                    error.End.Column
                )

        SourceDiagnostic.Create(range, Severities.Error, error.Code, error.Message)

/// Builds programs, doing only the work that an edit makes necessary.
type ProgramBuilder(loader: ProgramLoader, workspace: Workspace) =
    let mutable baseline: Baseline option = None
    let mutable runningProgram: CheckedProgram option = None

    let sortDiagnostics (program: ParsedProgram) (diagnostics: SourceDiagnostic list) =
        let getFileIndex path =
            program.Files |> List.tryFindIndex (fun file -> file.Path = path)

        diagnostics
        |> List.distinct
        |> List.sortBy (fun diagnostic -> getFileIndex diagnostic.Path, diagnostic.Line, diagnostic.Column)

    let instrument (program: ParsedProgram) (assembly: ProgramAssembly) =
        let sources = readOnlyDict [ for file in program.Files -> file.Path, file.Text ]
        let definition = Instrumenter.ReadModule(assembly.Image, assembly.Symbols)
        let result = Instrumenter.Instrument(definition, ProgramLanguage.FSharp, sources)

        if isNull result.Program then
            Error [ for error in result.Errors -> InstrumentationErrors.toDiagnostic (List.last program.Files).Path error ]
        else
            Ok(EditableProgram(definition, result.Program))

    let succeed (request: CompileRequest) checkedProgram (build: SuccessfulBuild) =
        if request.Run then
            runningProgram <- Some checkedProgram

        CompileReply(Array.ofList build.Diagnostics, (if request.Run then build.Program.ToPayload() else null), build.Strategy)

    let compile (request: CompileRequest) (loaded: LoadedProgram) =
        let program = loaded.Program

        let withLoadDiagnostics diagnostics =
            sortDiagnostics program (loaded.Diagnostics @ diagnostics)

        let emitEarlyErrors errors =
            CompilerWorkerService.EmitEarlyDiagnostics(request, Array.ofList (withLoadDiagnostics errors))

        let checkedProgram =
            if request.FullBuild then workspace.CheckFromScratch program else workspace.CheckForBuild(program, emitEarlyErrors)

        let strategy = if checkedProgram.IsReused then BuildStrategies.Partial else BuildStrategies.Full
        let emitted = checkedProgram.Emit()

        match emitted.Output |> Option.fold (fun _ -> instrument program) (Error []) with
        | Error errors -> CompileReply(Array.ofList (withLoadDiagnostics (emitted.Diagnostics @ errors)), null, strategy)
        | Ok output ->
            let diagnostics = withLoadDiagnostics emitted.Diagnostics

            if not request.FullBuild then
                baseline <- Some(Baseline(request, program, checkedProgram, diagnostics, output))

            succeed request checkedProgram { Strategy = strategy; Diagnostics = diagnostics; Program = output.Program }

    /// The last successful build that was run.
    member _.RunningProgram = runningProgram

    member _.Build(request: CompileRequest) =
        match (if request.FullBuild then None else baseline |> Option.bind _.TryBuild(request)) with
        | Some build -> succeed request baseline.Value.CheckedProgram build
        | None ->
            let loaded = loader.Load(request, reusesTrees = not request.FullBuild)

            if Diagnostics.hasErrors loaded.Diagnostics then
                CompileReply(Array.ofList (sortDiagnostics loaded.Program loaded.Diagnostics), null)
            else
                compile request loaded

    member _.Reset() =
        baseline <- None
        runningProgram <- None
