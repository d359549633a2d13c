namespace Twosharp.Compiler.FSharp.Driver

open Twosharp.Compiler.Protocol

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
            && not cache.Environment.IsDamaged

        let cache =
            caches
            |> List.tryFind isForProgram
            |> Option.defaultWith (fun () ->
                UnitCache(environmentFactory.Create(program.Settings, program.Frameworks)))

        caches <- cache :: List.except [ cache ] caches |> List.truncate CacheCount
        cache

    let buildOptions =
        { CheckOptions.Create(CheckExtent.WholeFile, LaterUnitReuse.IfUnaffected) with
            IsForBuild = true
        }

    let check (cache: UnitCache) program options =
        let units, isReused = cache.Check(program, options)
        units, CheckedProgram(cache, program, units, isReused)

    /// Checks whole files, without reading or changing what earlier checks left for reuse.
    member _.CheckFromScratch(program: ParsedProgram) =
        check
            (UnitCache((getCache program).Environment))
            program
            { buildOptions with
                DividesLastFile = false
            }
        |> snd

    /// `onErrors` receives the diagnostics so far, once, when there is an error and code remains to be checked.
    member workspace.CheckForBuild(program: ParsedProgram, onErrors: SourceDiagnostic list -> unit) =
        let hasReportedErrors = ref false

        let reportErrors units =
            if not (hasReportedErrors.Value || ProgramUnits.mayHaveStaleMessages units) then
                hasReportedErrors.Value <- true
                onErrors (ProgramUnits.getCheckDiagnostics units)

        let units, checkedProgram =
            check
                (getCache program)
                program
                { buildOptions with
                    OnErrors = reportErrors
                }

        let groups =
            [
                for unit in units do
                    if unit.Node.Source.IsGroup then
                        unit.Node.Unit
            ]

        // An error from the final checks suppresses some of the other final checks throughout its file.
        let needsWholeFile =
            groups.Length > 1
            && groups
               |> List.exists (fun group -> Diagnostics.hasErrors group.FinalDiagnostics)
            && not (
                groups
                |> List.exists (fun group -> Diagnostics.hasErrors group.InferenceDiagnostics)
            )

        if needsWholeFile then
            reportErrors units
            workspace.CheckFromScratch program
        else
            checkedProgram

    /// Checks a program that may have syntax errors.
    member _.CheckForEditor(program: ParsedProgram, extent: CheckExtent, reuse: LaterUnitReuse) =
        check (getCache program) program (CheckOptions.Create(extent, reuse)) |> snd
