namespace Twosharp.Compiler.FSharp

open System.Collections.Generic
open FSharp.Compiler.Syntax
open Twosharp.Compiler
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

type LoadedProgram =
    {
        Program: ParsedProgram
        /// The errors in references and `#load` directives.
        DirectiveDiagnostics: SourceDiagnostic list
    }

    /// Includes the syntax errors.
    member loaded.Diagnostics =
        loaded.DirectiveDiagnostics
        @ (loaded.Program.Files |> List.collect _.Diagnostics)

module SourceFiles =
    let isScript (path: string) = ProgramFiles.HasExtension(path, ".fsx")

    let isProjectSource (path: string) =
        ProgramFiles.HasExtension(path, ".fs")
        || ProgramFiles.HasExtension(path, ".fsi")

    /// The lexer knows neither a byte order mark nor lines that end in a carriage return alone.
    let getText (file: ProgramFile) =
        let text = file.Content.TrimStart '\uFEFF'

        if text.Contains '\n' then
            text
        else
            text.Replace('\r', '\n')

/// Finds a request's source files in compilation order and parses those that changed.
type ProgramLoader() =
    let frameworkDefines =
        [
            "DEBUG"
            "TRACE"
            "NET"
            "NET10_0"
            "NETCOREAPP"
            for version in 5..10 do
                $"NET{version}_0_OR_GREATER"
        ]

    let mutable parser: SourceParser option = None
    let filesByPath = Dictionary<string, ParsedFile>()

    let getSettings (request: ProgramRequest) isScript =
        let isVersion4 = request.LangVersion = "4"

        {
            Language =
                {
                    Version = if isVersion4 then "4.7" else "latest"
                    IsNullableEnabled = request.Options.Nullable = "enable" && not isVersion4
                }
            Defines =
                [
                    if isScript then
                        "INTERACTIVE"
                    else
                        "COMPILED"
                        yield! frameworkDefines
                    if not (isNull request.Options.DefineConstants) then
                        yield! request.Options.DefineConstants
                ]
            AssemblyName = request.Options.AssemblyName |> Option.ofObj |> Option.defaultValue "Program"
        }

    let getParser settings =
        if not (parser |> Option.exists (fun current -> current.Settings = settings)) then
            filesByPath.Clear()
            parser <- Some(SourceParser settings)

        parser.Value

    let parseFile settings reusesTrees role (file: ProgramFile) =
        let parser = getParser settings
        let text = SourceFiles.getText file

        match filesByPath.TryGetValue file.Path with
        | _ when not reusesTrees -> parser.Parse(file.Path, text, role)
        | true, parsed when parsed.Text = text && parsed.Role = role -> parsed
        | isKnown, parsed ->
            let previous = if isKnown && parsed.Role = role then Some parsed else None
            filesByPath[file.Path] <- parser.Parse(file.Path, text, role, ?previous = previous)
            filesByPath[file.Path]

    /// Returns the name, the argument and its range for each argument of the file's top-level directives.
    let getDirectiveArguments (file: ParsedFile) =
        let directives =
            [
                match file.Tree with
                | ParsedInput.ImplFile input -> yield! input.HashDirectives
                | ParsedInput.SigFile _ -> ()

                for declaration in SourceOutline.getDeclarations file do
                    match declaration with
                    | SynModuleDecl.HashDirective(directive, _) -> directive
                    | _ -> ()
            ]

        [
            for ParsedHashDirective(name, arguments, _) in directives do
                for argument in arguments do
                    match argument with
                    | ParsedHashDirectiveArgument.String(value, _, range) ->
                        name, value, SourcePaths.toSourceRange range
                    | _ -> ()
        ]

    let load (request: ProgramRequest) (entryScript: ProgramFile option) reusesTrees =
        let settings = getSettings request entryScript.IsSome
        let isExecutable = request.Options.OutputKind <> "library"
        let files = ResizeArray<ParsedFile>()
        let references = ResizeArray request.References
        let diagnostics = ResizeArray<SourceDiagnostic>()
        let visitedPaths = HashSet<string>()

        let rec addFile isLast (source: ProgramFile) =
            if visitedPaths.Add source.Path then
                let file =
                    parseFile
                        settings
                        reusesTrees
                        {
                            IsLast = isLast
                            IsExecutable = isExecutable
                        }
                        source

                List.iter (applyDirective file.Path) (getDirectiveArguments file)
                files.Add file

        and applyDirective path (name, argument, range) =
            match name with
            | "r"
            | "reference"
            | "load" when not (SourceFiles.isScript path) ->
                let message =
                    $"#{name} can be used only in a script (.fsx). A project lists its files and references in its settings."

                diagnostics.Add(SourceDiagnostic.Create(range, Severities.Error, "FS0076", message))
            | "r"
            | "reference" ->
                references.Add argument

                EngineDiagnostics.CheckReference(argument, range)
                |> Option.ofObj
                |> Option.iter diagnostics.Add
            | "load" ->
                match ProgramFiles.FindLoadedFile(request, path, argument) |> Option.ofObj with
                | Some loaded when SourceFiles.isScript loaded.Path || SourceFiles.isProjectSource loaded.Path ->
                    addFile false loaded
                | _ -> diagnostics.Add(EngineDiagnostics.CreateLoadedFileNotFound(argument, range))
            | _ -> ()

        let sources =
            match
                entryScript,
                request.Files
                |> Array.filter (fun file -> SourceFiles.isProjectSource file.Path)
            with
            | Some script, _ -> [| script |]
            | None, [||] -> [| ProgramFile("Program.fs", "") |]
            | None, projectSources -> projectSources

        sources
        |> Array.iteri (fun index source -> addFile (index = sources.Length - 1) source)

        diagnostics.AddRange(EngineDiagnostics.CheckProjectReferences(request, (Array.last sources).Path))

        if reusesTrees then
            for path in filesByPath.Keys |> Seq.filter (visitedPaths.Contains >> not) |> Array.ofSeq do
                filesByPath.Remove path |> ignore

        {
            Program =
                {
                    Settings = settings
                    Frameworks = BundledAssemblies.ResolveFrameworks references |> List.ofArray
                    IsScript = entryScript.IsSome
                    Files = List.ofSeq files
                }
            DirectiveDiagnostics = List.ofSeq diagnostics
        }

    let findEntryScript request =
        ProgramFiles.FindEntryScript(request, ".fsx", ".fs") |> Option.ofObj

    member _.Load(request: ProgramRequest, reusesTrees: bool) =
        load request (findEntryScript request) reusesTrees

    /// Loads the program that the file at `path` belongs to. A file outside the build counts as a script.
    member loader.LoadContaining(request: ProgramRequest, path: string) =
        let program = loader.Load(request, reusesTrees = true).Program

        if program.Files |> List.exists (fun file -> file.Path = path) then
            program
        else
            match request.Files |> Array.tryFind (fun file -> file.Path = path) with
            | Some file -> (load request (Some file) true).Program
            | None -> invalidArg (nameof path) $"The program has no file '{path}'."
