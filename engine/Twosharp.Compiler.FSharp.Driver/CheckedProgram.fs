namespace Twosharp.Compiler.FSharp.Driver

open System.Runtime.CompilerServices
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Text
open Twosharp.Compiler.Protocol

/// The check results for some lines of a file.
type CheckedRegion =
    {
        Path: string
        FirstLine: int
        LastLine: int
        Results: Lazy<FSharpCheckFileResults>
    }

/// `Output` is None when `Diagnostics` holds an error.
type EmitResult<'Output> =
    {
        Diagnostics: SourceDiagnostic list
        Output: 'Output option
    }

type ProgramImages =
    {
        Executable: AssemblyImage
        /// The files before the last one, if they have an assembly of their own. It stays the same object
        /// until one of them changes.
        Library: AssemblyImage option
    }

module internal UnitResults =
    /// As in the check of a whole file, an inference error suppresses the final checks of all its units.
    let getCheckDiagnostics (nodes: UnitNode list) =
        nodes
        |> List.groupBy _.Source.Path
        |> List.collect (fun (_, fileNodes) ->
            match fileNodes |> List.collect _.Unit.InferenceDiagnostics with
            | diagnostics when Diagnostics.hasErrors diagnostics -> diagnostics
            | diagnostics -> diagnostics @ List.collect _.Unit.FinalDiagnostics fileNodes)

    let private librariesByLastUnit =
        ConditionalWeakTable<GeneratedUnit, AssemblyContents * AssemblyImage>()

    let getLibrary (environment: BuildEnvironment) (units: GeneratedUnit list) =
        let write _ =
            let contents =
                AssemblyWriter.collectContents
                    environment
                    (environment.Settings.AssemblyName + ".Library")
                    []
                    units

            contents, AssemblyWriter.writeLibrary environment contents

        librariesByLastUnit.GetValue(List.last units, ConditionalWeakTable.CreateValueCallback write)

    /// Calls `write` unless `diagnostics` holds an error.
    let writeAssembly (unit: CheckedUnit) diagnostics (write: unit -> 'Output) =
        let collector = DiagnosticCollector(unit.DiagnosticOptions, unit.Path)

        let output =
            if Diagnostics.hasErrors diagnostics then
                None
            else
                collector.RunPhase(BuildPhase.Output, Range.range0, write)

        {
            Diagnostics = diagnostics @ collector.TakeDiagnostics()
            Output = output |> Option.filter (fun _ -> collector.ErrorCount = 0)
        }

/// A file that was checked at the end of a built program, and compiles to an assembly of its own.
type DependentFile
    internal (environment: BuildEnvironment, program: AssemblyContents, file: ParsedFile, unit: CheckedUnit) =
    member _.Diagnostics =
        file.Diagnostics @ unit.InferenceDiagnostics @ unit.FinalDiagnostics

    member _.Results = unit.Results.Value

    member _.Completions = unit.Completions

    member dependent.Emit(assemblyName: string) =
        if Diagnostics.hasErrors dependent.Diagnostics then
            {
                Diagnostics = dependent.Diagnostics
                Output = None
            }
        else
            let backEnd = (List.last program.Units).StateAfter

            let generated =
                CodeGeneration.generate environment backEnd LastFile assemblyName file.Tree false unit

            UnitResults.writeAssembly unit (dependent.Diagnostics @ generated.Diagnostics) (fun () ->
                AssemblyWriter.collectContents
                    environment
                    assemblyName
                    (program :: program.Dependencies)
                    [ generated ]
                |> AssemblyWriter.writeLibrary environment)

type CheckedProgram internal (environment: BuildEnvironment, nodes: UnitNode list, isReused: bool) =
    let lastUnit = (List.last nodes).Unit
    let dependentState = lazy WatchScope.createState environment nodes
    let mutable emittedContents: AssemblyContents option = None

    let getMissingImplementations () =
        let collector = DiagnosticCollector(lastUnit.DiagnosticOptions, lastUnit.Path)

        collector.RunPhase(
            BuildPhase.TypeCheck,
            Range.range0,
            fun () -> CheckClosedInputSetFinish([], lastUnit.StateAfter)
        )
        |> ignore

        collector.TakeDiagnostics()

    /// Whether the check took any unit from an earlier one.
    member _.IsReused = isReused

    member _.Settings = environment.Settings

    member _.Diagnostics = UnitResults.getCheckDiagnostics nodes

    member _.Regions =
        [
            for node in nodes ->
                {
                    Path = node.Source.Path
                    FirstLine = node.FirstLine
                    LastLine = node.LastLine
                    Results = node.Unit.Results
                }
        ]

    /// Returns the completion source of the region that holds `line`.
    member _.GetCompletionSource(path: string, line: int) =
        (nodes
         |> List.findBack (fun node -> node.Source.Path = path && node.FirstLine <= line))
            .Unit.Completions

    member program.GetResults(path: string, line: int) =
        program.GetCompletionSource(path, line).Results

    /// Generates the program. The result also has the diagnostics of the check.
    member _.Emit(separatesLibrary: bool) =
        let rec generate diagnostics (remainingNodes: UnitNode list) =
            match remainingNodes with
            | node :: laterNodes when not (Diagnostics.hasErrors diagnostics) ->
                generate (diagnostics @ node.Generated.Value.Diagnostics) laterNodes
            | _ -> diagnostics

        let diagnostics =
            generate (UnitResults.getCheckDiagnostics nodes @ getMissingImplementations ()) nodes

        UnitResults.writeAssembly lastUnit diagnostics (fun () ->
            let hasOwnEntryPoint =
                lastUnit.Implementation |> Option.exists _.HasExplicitEntryPoint

            let libraryNodes, ownNodes =
                nodes
                |> List.partition (fun node -> separatesLibrary && node.Source.Kind <> LastFile)

            let library =
                if libraryNodes.IsEmpty then
                    None
                else
                    Some(UnitResults.getLibrary environment (List.map _.Generated.Value libraryNodes))

            let contents =
                List.map _.Generated.Value ownNodes
                |> AssemblyWriter.collectContents
                    environment
                    environment.Settings.AssemblyName
                    (library |> Option.map fst |> Option.toList)

            emittedContents <- Some contents

            {
                Executable = AssemblyWriter.writeExecutable environment hasOwnEntryPoint contents
                Library = Option.map snd library
            })

    /// Checks `file` in the scope at the end of this program, which must have been emitted.
    member _.CheckDependentFile(file: ParsedFile) =
        let unit =
            CheckedUnit.check environment dependentState.Value file.HasErrors file file.Tree

        DependentFile(environment, emittedContents.Value, file, unit)
