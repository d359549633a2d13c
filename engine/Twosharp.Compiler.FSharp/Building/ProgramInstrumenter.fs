namespace Twosharp.Compiler.FSharp.Building

open System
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

/// The instrumented form of `ProgramImages`.
type ProgramOutput =
    {
        Executable: EditableProgram
        Library: EditableProgram option
    }

    /// Returns the program for the runner, after `change` has been applied to each assembly.
    member output.Combine(change: InstrumentedProgram -> InstrumentedProgram) =
        let executable = change output.Executable.Program

        match output.Library with
        | Some library -> executable.WithLibrary(change library.Program)
        | None -> executable

module ProgramLayout =
    /// Below this many characters, writing the earlier files again costs less than linking to them.
    [<Literal>]
    let private MinimumLibraryLength = 3000

    /// Whether the files before the last one get an assembly of their own, which an edit of the last file then
    /// leaves as it is. They do not if the program might notice that it is two assemblies.
    let separatesLibrary (program: ParsedProgram) =
        let mentionsAny (words: string list) (file: ParsedFile) =
            words
            |> List.exists (fun word -> file.Text.Contains(word, StringComparison.Ordinal))

        let lastFile = List.last program.Files

        List.sumBy _.Text.Length program.Files - lastFile.Text.Length
        >= MinimumLibraryLength
        // Reflection and quotations name assemblies.
        && not (
            program.Files
            |> List.exists (
                mentionsAny
                    [
                        "Assembl"
                        "Type.GetType"
                        "FullName"
                        "<@"
                        "ReflectedDefinition"
                        "Quotations"
                        "IsByRefLike"
                    ]
            )
        )
        // Constants and attribute arguments name types in a form that is not linked.
        && not (mentionsAny [ "Literal"; "DefaultParameterValue"; "typeof"; "typedefof" ] lastFile)

type ProgramInstrumenter() =
    /// The last library, with its output before any literal was patched.
    let mutable lastLibrary: (AssemblyImage * EditableProgram * InstrumentedProgram) option =
        None

    let instrumentAssembly (program: ParsedProgram) firstSiteIndex (assembly: AssemblyImage) =
        let sources = readOnlyDict [ for file in program.Files -> file.Path, file.Text ]
        let definition = Instrumenter.ReadModule(assembly.Image, assembly.Symbols)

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
            Ok(EditableProgram(definition, result.Program))

    let instrumentLibrary program assembly =
        match lastLibrary with
        | Some(image, library, original) when
            image = assembly && obj.ReferenceEquals(library.Program, original)
            ->
            Ok library
        | _ ->
            let result = instrumentAssembly program 0 assembly

            lastLibrary <-
                result
                |> Result.toOption
                |> Option.map (fun library -> assembly, library, library.Program)

            result

    member _.Instrument(program: ParsedProgram, images: ProgramImages) =
        let addExecutable (library: EditableProgram option) =
            let firstSiteIndex =
                library
                |> Option.fold (fun _ library -> library.Program.Manifest.Sites.Length) 0

            instrumentAssembly program firstSiteIndex images.Executable
            |> Result.map (fun executable ->
                {
                    Executable = executable
                    Library = library
                })

        match images.Library with
        | Some library -> instrumentLibrary program library |> Result.bind (Some >> addExecutable)
        | None -> addExecutable None
