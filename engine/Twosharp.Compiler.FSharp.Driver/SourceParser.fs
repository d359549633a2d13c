namespace Twosharp.Compiler.FSharp.Driver

open FSharp.Compiler
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.Diagnostics
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text
open Twosharp.Compiler.Protocol

/// A file's position in the program, which decides whether it needs a module declaration.
type FileRole = { IsLast: bool; IsExecutable: bool }

[<ReferenceEquality>]
type ParsedFile =
    {
        Path: string
        Text: string
        Source: ISourceText
        Role: FileRole
        Defines: string list
        Tree: ParsedInput
        Diagnostics: SourceDiagnostic list
        /// The warning options, with the scopes of the file's `#nowarn` directives.
        DiagnosticOptions: FSharpDiagnosticOptions
    }

    member file.HasErrors = Diagnostics.hasErrors file.Diagnostics

    /// Returns the text of a line, counted from 1, or an empty string past the end.
    member file.GetLine(line: int) =
        if line >= 1 && line <= file.Source.GetLineCount() then
            file.Source.GetLineString(line - 1)
        else
            ""

    member file.GetParseResults() =
        FSharpParseFileResults([||], file.Tree, file.HasErrors, [||])

type SourceParser(settings: CompilerSettings) =
    let config =
        CompilerConfiguration.create settings [ "FSharp.Core"; "System.Runtime" ]

    member _.Settings = settings

    member _.Parse(path: string, text: string, role: FileRole) =
        let fileName = SourcePaths.getFileName path
        let source = SourceText.ofString text
        let position = role.IsLast, role.IsExecutable
        let options = config.diagnosticsOptions
        options.WarnScopeData <- None
        let collector = DiagnosticCollector(options, path)

        let parse () =
            ParseOneInputSourceText(
                config,
                Lexhelp.LexResourceManager(),
                fileName,
                position,
                collector,
                source
            )
            |> LongSequences.flatten
            |> Submissions.allowRedefinitions text source

        let tree =
            collector.RunPhase(BuildPhase.Parse, Range.range0, parse)
            |> Option.defaultWith (fun () -> EmptyParsedInput(fileName, position))

        {
            Path = path
            Text = text
            Source = source
            Role = role
            Defines = settings.Defines
            Tree = tree
            Diagnostics = collector.TakeDiagnostics()
            DiagnosticOptions =
                { options with
                    WarnScopeData = options.WarnScopeData
                }
        }
