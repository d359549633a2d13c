namespace Twosharp.Compiler.FSharp.Driver

open Twosharp.Compiler.Protocol

/// The files of a program in compilation order, with everything else that determines its build.
type ParsedProgram =
    {
        Settings: CompilerSettings
        Frameworks: string list
        IsScript: bool
        Files: ParsedFile list
    }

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
