namespace Twosharp.Compiler.FSharp.Driver

/// Checks programs, and keeps the units of at most three checks for reuse.
type internal UnitCache(environment: BuildEnvironment) =
    let compilerCaches = CompilerCaches environment.Globals
    let mutable lastBuild: ProgramUnit[] = [||]
    let mutable lastCheck: ProgramUnit[] = [||]

    /// Completion divides a file in other places than a build does.
    let mutable lastCursorCheck: ProgramUnit[] = [||]

    let isKept index (unit: ProgramUnit) =
        [ lastBuild; lastCheck; lastCursorCheck ]
        |> List.exists (fun units -> index < units.Length && units[index].Node = unit.Node)

    member _.Environment = environment

    /// Returns the units of `program` in order, and whether any of them was reused.
    member _.Check(program: ParsedProgram, options: CheckOptions) =
        let runCheck options firstAttempt =
            UnitCheck(environment, program, options, lastBuild, [ lastCheck; lastCursorCheck; firstAttempt ])
                .Run()

        let units =
            match runCheck options [||] with
            | units when options.IsForBuild && ProgramUnits.mayHaveStaleMessages (List.ofArray units) ->
                runCheck
                    { options with
                        Reuse = LaterUnitReuse.Never
                    }
                    units
            | units -> units

        let keptFlags = Array.mapi isKept units

        if Array.contains false keptFlags then
            compilerCaches.Trim()

            if options.Extent.IsToCursor then
                lastCursorCheck <- units
            else
                lastCheck <- units

        List.ofArray units, Array.contains true keptFlags

    /// Records that every one of `units` was generated without an error.
    member _.RecordBuild(units: ProgramUnit list) =
        lastBuild <- Array.ofList units
        lastCheck <- [||]
