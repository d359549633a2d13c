namespace Twosharp.Compiler.FSharp.Building

open System.Collections.Generic
open System.Runtime.CompilerServices
open Twosharp.Compiler
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol
open Twosharp.Instrumentation
open Twosharp.Runtime

module InstrumentationErrors =
    let toDiagnostics (defaultPath: string) (result: InstrumentationResult) =
        [
            for error in result.Errors ->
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
        ]

type InstrumentedAssembly =
    {
        /// The image with the lines that its PDB names, and the text of the files at that time.
        Written: ProgramAssembly
        Sources: IReadOnlyDictionary<string, string>
        FirstSiteIndex: int
        /// The lines of the units in the manifests of `Unpatched` and `Editable`.
        UnitLines: LineRange list
        Unpatched: InstrumentedProgram
        Editable: EditableProgram
    }

/// Serializing unchanged libraries for each build would soon cause a full garbage collection.
module private LibraryPayloads =
    let private payloads = ConditionalWeakTable<InstrumentedProgram, byte[]>()

    let get (library: InstrumentedProgram) =
        payloads.GetValue(library, _.ToPayload())

type ProgramOutput =
    {
        Assemblies: InstrumentedAssembly list
    }

    member output.GetAssemblyAt(path: string, line: int) =
        let startsAtOrBefore (lines: LineRange) =
            lines.Path = path && lines.FirstLine <= line

        (output.Assemblies
         |> List.findBack (fun assembly -> List.exists startsAtOrBefore assembly.UnitLines))
            .Editable

    /// Returns the program for the runner, after `change` has been applied to each assembly.
    member output.Combine(change: InstrumentedProgram -> InstrumentedProgram) =
        let programs =
            [| for assembly in output.Assemblies -> change assembly.Editable.Program |]

        (Array.last programs).WithLibraries(Array.map LibraryPayloads.get programs[.. programs.Length - 2])

module ProgramInstrumenter =
    /// The IL holds the indexes of its recording sites. This many unused ones precede an assembly's, so that it
    /// stays valid while the assembly before it grows.
    [<Literal>]
    let private SpareSiteCount = 64

    let private instrumentAssembly
        (program: ParsedProgram)
        (written: ProgramAssembly)
        sources
        firstSiteIndex
        =
        let definition = Instrumenter.ReadModule(written.Image.Image, written.Image.Symbols)

        let result =
            Instrumenter.Instrument(
                definition,
                ProgramLanguage.FSharp,
                sources,
                firstSiteIndex = firstSiteIndex
            )

        if isNull result.Program then
            Error(InstrumentationErrors.toDiagnostics (List.last program.Files).Path result)
        else
            Ok
                {
                    Written = written
                    Sources = sources
                    FirstSiteIndex = firstSiteIndex
                    UnitLines = written.UnitLines
                    Unpatched = result.Program
                    Editable = EditableProgram(definition, result.Program)
                }

    /// Only the units of the last file can move.
    let private moveUnits (unitLines: LineRange list) (assembly: InstrumentedAssembly) =
        if unitLines = assembly.UnitLines then
            assembly
        else
            let newLines = Dictionary<int, int>()

            for oldLines, currentLines in List.zip assembly.UnitLines unitLines do
                if oldLines <> currentLines then
                    for line in oldLines.FirstLine .. oldLines.LastLine do
                        newLines[line] <- line + currentLines.FirstLine - oldLines.FirstLine

            let moved =
                assembly.Unpatched.MovePositions(
                    (List.last unitLines).Path,
                    fun position ->
                        SourcePosition(
                            newLines.GetValueOrDefault(position.Line, position.Line),
                            position.Column
                        )
                )

            { assembly with
                UnitLines = unitLines
                Unpatched = moved
                Editable = EditableProgram(assembly.Editable.Module, moved)
            }

    /// Instruments those of `assemblies` that `previous`, the output of the last build, does not hold in a usable form.
    let instrumentProgram
        (program: ParsedProgram)
        (previous: InstrumentedAssembly list)
        (assemblies: ProgramAssembly list)
        =
        let sources = readOnlyDict [ for file in program.Files -> file.Path, file.Text ]

        let addAssembly (assembly: ProgramAssembly) (earlier: InstrumentedAssembly list) =
            let freeSiteIndex, firstSiteIndex =
                match earlier with
                | last :: _ ->
                    let index = last.FirstSiteIndex + last.Unpatched.Manifest.Sites.Length
                    index, index + SpareSiteCount
                | [] -> 0, 0

            match previous |> List.tryFind (fun kept -> kept.Written.Image = assembly.Image) with
            | Some kept when
                kept.FirstSiteIndex >= freeSiteIndex
                && obj.ReferenceEquals(kept.Editable.Program, kept.Unpatched)
                ->
                Ok kept
            | Some kept -> instrumentAssembly program kept.Written kept.Sources firstSiteIndex
            | None -> instrumentAssembly program assembly sources firstSiteIndex
            |> Result.map (fun instrumented -> moveUnits assembly.UnitLines instrumented :: earlier)

        assemblies
        |> List.fold (fun earlier assembly -> Result.bind (addAssembly assembly) earlier) (Ok [])
        |> Result.map (fun instrumented -> { Assemblies = List.rev instrumented })
