namespace Twosharp.Compiler.FSharp.Driver

open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Text
open Twosharp.Compiler.Protocol

/// The files of a program in compilation order, with everything else that determines its build.
type ParsedProgram =
    {
        Settings: CompilerSettings
        Frameworks: string list
        IsScript: bool
        Files: ParsedFile list
    }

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

type ProgramAssembly = { Image: byte[]; Symbols: byte[] }

module internal UnitResults =
    /// As in the check of a whole file, an inference error suppresses the final checks of all its units.
    let getCheckDiagnostics (nodes: UnitNode list) =
        nodes
        |> List.groupBy _.Source.Path
        |> List.collect (fun (_, fileNodes) ->
            match fileNodes |> List.collect _.Unit.InferenceDiagnostics with
            | diagnostics when Diagnostics.hasErrors diagnostics -> diagnostics
            | diagnostics -> diagnostics @ List.collect _.Unit.FinalDiagnostics fileNodes)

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
    internal
    (environment: BuildEnvironment, programUnits: GeneratedUnit list, file: ParsedFile, unit: CheckedUnit) =
    member _.Diagnostics =
        file.Diagnostics @ unit.InferenceDiagnostics @ unit.FinalDiagnostics

    member _.Results = unit.Results.Value

    member dependent.Emit(assemblyName: string) =
        if Diagnostics.hasErrors dependent.Diagnostics then
            {
                Diagnostics = dependent.Diagnostics
                Output = None
            }
        else
            let backEnd = (List.last programUnits).StateAfter

            let generated =
                CodeGeneration.generate environment backEnd LastFile assemblyName file.Tree false unit

            UnitResults.writeAssembly unit (dependent.Diagnostics @ generated.Diagnostics) (fun () ->
                AssemblyWriter.writeDependentAssembly environment assemblyName programUnits generated)

type CheckedProgram internal (environment: BuildEnvironment, nodes: UnitNode list, isReused: bool) =
    let lastUnit = (List.last nodes).Unit
    let dependentState = lazy WatchScope.createState environment nodes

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

    /// Returns the results of the region that holds `line`.
    member _.GetResults(path: string, line: int) =
        (nodes |> List.findBack (fun node -> node.Source.Path = path && node.FirstLine <= line)).Unit.Results.Value

    /// Generates the program's assembly. The result also has the diagnostics of the check.
    member _.Emit() =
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

            let image, symbols =
                AssemblyWriter.writeProgram environment hasOwnEntryPoint (List.map _.Generated.Value nodes)

            { Image = image; Symbols = symbols })

    /// Checks `file` in the scope at the end of this program, which must have been emitted.
    member _.CheckDependentFile(file: ParsedFile) =
        let unit =
            CheckedUnit.check environment dependentState.Value file.HasErrors file file.Tree

        DependentFile(environment, List.map _.Generated.Value nodes, file, unit)

/// Checks programs for builds and for language services, which share the imported references and the units.
type Workspace() =
    /// The open project's, and one for an example or a guide's sample beside it.
    [<Literal>]
    let CacheCount = 2

    let environmentFactory = EnvironmentFactory()
    let mutable caches: UnitCache list = []

    let getCache (program: ParsedProgram) =
        let isForProgram (cache: UnitCache) =
            cache.Environment.Settings = program.Settings
            && cache.Environment.Frameworks = program.Frameworks

        let cache =
            caches
            |> List.tryFind isForProgram
            |> Option.defaultWith (fun () ->
                UnitCache(environmentFactory.Create(program.Settings, program.Frameworks)))

        caches <- cache :: List.except [ cache ] caches |> List.truncate CacheCount
        cache

    let defaultOptions =
        {
            DividesLastFile = true
            LastLine = None
            OnErrors = ignore
        }

    let check (cache: UnitCache) program options =
        let earlierFirstNodes = cache.FirstNodes
        let nodes = cache.Check(program.Files, program.IsScript, options)
        nodes, CheckedProgram(cache.Environment, nodes, List.contains nodes.Head earlierFirstNodes)

    /// Checks whole files, without reading or changing what earlier checks left for reuse.
    member _.CheckFromScratch(program: ParsedProgram) =
        check
            (UnitCache((getCache program).Environment))
            program
            { defaultOptions with
                DividesLastFile = false
            }
        |> snd

    /// `onErrors` receives the diagnostics so far, once, when there is an error and code remains to be checked.
    member workspace.CheckForBuild(program: ParsedProgram, onErrors: SourceDiagnostic list -> unit) =
        let hasReportedErrors = ref false

        let reportErrors nodes =
            if not hasReportedErrors.Value then
                hasReportedErrors.Value <- true
                onErrors (UnitResults.getCheckDiagnostics (List.rev nodes))

        let nodes, checkedProgram =
            check
                (getCache program)
                program
                { defaultOptions with
                    OnErrors = reportErrors
                }

        let groups = nodes |> List.filter _.Source.Group.IsSome

        // An error from the final checks suppresses some of the other final checks throughout its file.
        let needsWholeFile =
            groups.Length > 1
            && groups
               |> List.exists (fun node -> Diagnostics.hasErrors node.Unit.FinalDiagnostics)
            && not (
                groups
                |> List.exists (fun node -> Diagnostics.hasErrors node.Unit.InferenceDiagnostics)
            )

        if needsWholeFile then
            reportErrors (List.rev nodes)
            workspace.CheckFromScratch program
        else
            checkedProgram

    /// Checks a program that may have syntax errors, through `lastLine` of its last file if that is given.
    member _.CheckForEditor(program: ParsedProgram, lastLine: int option) =
        check
            (getCache program)
            program
            { defaultOptions with
                LastLine = lastLine
            }
        |> snd
