namespace Twosharp.Compiler.FSharp.Building

open Twosharp.Compiler
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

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

    let succeed (request: CompileRequest) checkedProgram (build: SuccessfulBuild) =
        if request.Run then
            runningProgram <- Some checkedProgram

        CompileReply(
            Array.ofList build.Diagnostics,
            (if request.Run then build.Program.ToPayload() else null),
            build.Strategy
        )

    let compile (request: CompileRequest) (loaded: LoadedProgram) =
        let program = loaded.Program

        let withLoadDiagnostics diagnostics =
            sortDiagnostics program (loaded.Diagnostics @ diagnostics)

        let emitEarlyErrors errors =
            CompilerWorkerService.EmitEarlyDiagnostics(request, Array.ofList (withLoadDiagnostics errors))

        let checkedProgram =
            if request.FullBuild then
                workspace.CheckFromScratch program
            else
                workspace.CheckForBuild(program, emitEarlyErrors)

        let strategy =
            if checkedProgram.IsReused then
                BuildStrategies.Partial
            else
                BuildStrategies.Full

        let previous =
            if request.FullBuild then
                None
            else
                Some(baseline |> Option.fold (fun _ baseline -> baseline.Output.Assemblies) [])

        let emitted = checkedProgram.Emit(previous |> Option.map (List.map _.Written.Image))

        let instrument =
            ProgramInstrumenter.instrumentProgram program (defaultArg previous [])

        match emitted.Output |> Option.fold (fun _ -> instrument) (Error []) with
        | Error errors ->
            CompileReply(Array.ofList (withLoadDiagnostics (emitted.Diagnostics @ errors)), null, strategy)
        | Ok output ->
            let diagnostics = withLoadDiagnostics emitted.Diagnostics

            if not request.FullBuild then
                baseline <- Some(Baseline(request, program, checkedProgram, diagnostics, output))

            succeed
                request
                checkedProgram
                {
                    Strategy = strategy
                    Diagnostics = diagnostics
                    Program = output.Combine id
                }

    /// The last successful build that was run.
    member _.RunningProgram = runningProgram

    member _.Build(request: CompileRequest) =
        match
            (if request.FullBuild then
                 None
             else
                 baseline |> Option.bind _.TryBuild(request))
        with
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
