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
    let mutable runningProgram: CheckedProgram option = None

    let sortDiagnostics (program: ParsedProgram) (diagnostics: SourceDiagnostic list) =
        let getFileIndex path =
            program.Files |> List.tryFindIndex (fun file -> file.Path = path)

        diagnostics
        |> List.distinct
        |> List.sortBy (fun diagnostic -> getFileIndex diagnostic.Path, diagnostic.Line, diagnostic.Column)
        |> Array.ofList

    let instrument (program: ParsedProgram) (assembly: ProgramAssembly) =
        let sources = readOnlyDict [ for file in program.Files -> file.Path, file.Text ]
        Instrumenter.Instrument(assembly.Image, assembly.Symbols, ProgramLanguage.FSharp, sources)

    let compile (request: CompileRequest) (loaded: LoadedProgram) =
        let program = loaded.Program

        let withLoadDiagnostics diagnostics =
            sortDiagnostics program (loaded.Diagnostics @ diagnostics)

        let checkedProgram =
            if request.FullBuild then
                workspace.CheckFromScratch program
            else
                workspace.CheckForBuild(
                    program,
                    fun errors ->
                        CompilerWorkerService.EmitEarlyDiagnostics(request, withLoadDiagnostics errors)
                )

        let strategy =
            if checkedProgram.IsReused then
                BuildStrategies.Partial
            else
                BuildStrategies.Full

        let emitted = checkedProgram.Emit()

        match emitted.Output |> Option.map (instrument program) with
        | None -> CompileReply(withLoadDiagnostics emitted.Diagnostics, null, strategy)
        | Some result when isNull result.Program ->
            let errors =
                [
                    for error in result.Errors ->
                        InstrumentationErrors.toDiagnostic (List.last program.Files).Path error
                ]

            CompileReply(withLoadDiagnostics (emitted.Diagnostics @ errors), null, strategy)
        | Some _ when not request.Run -> CompileReply(withLoadDiagnostics emitted.Diagnostics, null, strategy)
        | Some result ->
            runningProgram <- Some checkedProgram
            CompileReply(withLoadDiagnostics emitted.Diagnostics, result.Program.ToPayload(), strategy)

    /// The last successful build that was run.
    member _.RunningProgram = runningProgram

    member _.Build(request: CompileRequest) =
        let loaded = loader.Load(request, reusesTrees = not request.FullBuild)

        if Diagnostics.hasErrors loaded.Diagnostics then
            CompileReply(sortDiagnostics loaded.Program loaded.Diagnostics, null)
        else
            compile request loaded

    member _.Reset() = runningProgram <- None
