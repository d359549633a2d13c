namespace Twosharp.Compiler.FSharp.Driver

open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Text
open Twosharp.Compiler.Protocol

type LineRange =
    {
        Path: string
        FirstLine: int
        LastLine: int
    }

/// The check results for some lines of a file.
type CheckedRegion =
    {
        Lines: LineRange
        /// The number of lines by which the code has moved down from its positions in `Results`.
        LineShift: int
        Completions: CompletionSource
    }

    member region.Results: FSharpCheckFileResults = region.Completions.Results

/// `Output` is None when `Diagnostics` holds an error.
type EmitResult<'Output> =
    {
        Diagnostics: SourceDiagnostic list
        Output: 'Output option
    }

/// One of the assemblies of a program, each of which refers only to those before it.
type ProgramAssembly =
    {
        /// It stays the same object, with the line numbers of its first build, while its code is unchanged.
        Image: AssemblyImage
        /// The current lines of each of its units.
        UnitLines: LineRange list
    }

module internal EmitResult =
    /// Calls `write` unless `diagnostics` holds an error.
    let create (unit: CheckedUnit) diagnostics (write: unit -> 'Output) =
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
    (
        environment: BuildEnvironment,
        program: AssemblyImage list,
        nodes: UnitNode list,
        file: ParsedFile,
        unit: CheckedUnit
    ) =
    member _.Diagnostics = file.Diagnostics @ unit.Diagnostics

    member _.Results = unit.Completions.Results

    member _.Completions = unit.Completions

    /// Returns the PE image.
    member dependent.Emit(assemblyName: string) =
        if Diagnostics.hasErrors dependent.Diagnostics then
            {
                Diagnostics = dependent.Diagnostics
                Output = None
            }
        else
            let backEnd = nodes |> List.map _.Generated.Value.StateAfter |> List.last

            let generated =
                CodeGeneration.generate
                    environment
                    backEnd
                    (StaticFieldTable())
                    LastFile
                    assemblyName
                    file.Tree
                    false
                    unit

            EmitResult.create unit (dependent.Diagnostics @ generated.Diagnostics) (fun () ->
                AssemblyWriter.writeDependentLibrary environment program assemblyName generated)

type CheckedProgram
    internal (cache: UnitCache, program: ParsedProgram, units: ProgramUnit list, isReused: bool) =
    let environment = cache.Environment
    let lastUnit = (List.last units).Node.Unit
    let mutable images: AssemblyImage list = []

    let createScopeAtEnd (units: ProgramUnit list) =
        let nodes = List.map _.Original units
        nodes, WatchScope.createState environment nodes

    /// The scope that later units were compiled in. It is out of date for the `ChangedNames` of the units.
    let reusedScope = lazy createScopeAtEnd units

    let exactScope =
        lazy
            (cache.Check(program, CheckOptions.Create(CheckExtent.WholeFile, LaterUnitReuse.Never))
             |> fst
             |> createScopeAtEnd)

    let getLines (unit: ProgramUnit) =
        {
            Path = unit.Path
            FirstLine = unit.FirstLine
            LastLine = unit.LastLine
        }

    let getRegion (unit: ProgramUnit) =
        {
            Lines = getLines unit
            LineShift = unit.LineShift
            Completions = unit.Node.Unit.Completions
        }

    let getMissingImplementations () =
        let collector = DiagnosticCollector(lastUnit.DiagnosticOptions, lastUnit.Path)

        collector.RunPhase(
            BuildPhase.TypeCheck,
            Range.range0,
            fun () -> CheckClosedInputSetFinish([], lastUnit.StateAfter)
        )
        |> ignore

        collector.TakeDiagnostics()

    let rec generate diagnostics (remainingUnits: ProgramUnit list) =
        match remainingUnits with
        | unit :: laterUnits when not (Diagnostics.hasErrors diagnostics) ->
            generate (diagnostics @ ProgramUnits.getDiagnostics _.Generated.Value.Diagnostics unit) laterUnits
        | _ -> diagnostics

    /// Whether the check took any unit from an earlier one.
    member _.IsReused = isReused

    member _.Settings = environment.Settings

    member _.Diagnostics = ProgramUnits.getCheckDiagnostics units

    member _.Regions = List.map getRegion units

    member _.GetRegion(path: string, line: int) =
        units
        |> List.findBack (fun unit -> unit.Path = path && unit.FirstLine <= line)
        |> getRegion

    /// Generates the program. The result also has the diagnostics of the check. With `previousImages`, which are
    /// those of the last build, the program may become several assemblies.
    member checkedProgram.Emit(previousImages: AssemblyImage list option) =
        let diagnostics =
            generate (checkedProgram.Diagnostics @ getMissingImplementations ()) units

        EmitResult.create lastUnit diagnostics (fun () ->
            cache.RecordBuild units

            let assemblies =
                match previousImages with
                | Some previous ->
                    AssemblyLayout.divideProgram (previous |> List.map _.Contents.Units) (Array.ofList units)
                | None -> [ units ]

            images <- AssemblyWriter.writeProgram environment (defaultArg previousImages []) assemblies

            List.map2
                (fun image units ->
                    {
                        Image = image
                        UnitLines = List.map getLines units
                    })
                images
                assemblies)

    /// Checks `file` in the scope at the end of this program, which must have been emitted. Without
    /// `needsAllNames`, that scope is certain only for the names that `file` mentions.
    member _.CheckDependentFile(file: ParsedFile, needsAllNames: bool) =
        let nodes, state =
            match List.collect _.ChangedNames units with
            | _ :: _ as names when needsAllNames || Mentions.containsName names 0 file.Text ->
                exactScope.Value
            | _ -> reusedScope.Value

        DependentFile(
            environment,
            images,
            nodes,
            file,
            CheckedUnit.check environment state file.HasErrors file file.Tree
        )
