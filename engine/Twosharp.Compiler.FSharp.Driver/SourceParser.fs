namespace Twosharp.Compiler.FSharp.Driver

open FSharp.Compiler
open FSharp.Compiler.Diagnostics
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Text

type SourceParser(settings: CompilerSettings) =
    let config =
        CompilerConfiguration.create settings [ "FSharp.Core"; "System.Runtime" ]

    let getLineOffsets (text: string) =
        let offsets = ResizeArray [ 0 ]
        let mutable index = text.IndexOf '\n'

        while index >= 0 do
            offsets.Add(index + 1)
            index <- text.IndexOf('\n', index + 1)

        offsets.ToArray()

    let parseText path (text: string) (source: ISourceText) (role: FileRole) =
        let fileName = SourcePaths.getFileName path
        let position = role.IsLast, role.IsExecutable
        config.diagnosticsOptions.WarnScopeData <- None
        let collector = DiagnosticCollector(config.diagnosticsOptions, path)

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

        tree, collector.TakeDiagnostics()

    let canParseInParts (file: ParsedFile) =
        not (
            file.HasLexerDirectives
            || Mentions.containsAny [ ";;"; "#indent"; "#light" ] file.Text
        )

    member _.Settings = settings

    /// `previous` is an earlier version of the file, whose declarations away from the edit are not parsed again.
    member _.Parse(path: string, text: string, role: FileRole, ?previous: ParsedFile) =
        let source = SourceText.ofString text
        let lineOffsets = getLineOffsets text

        let cleanVersion =
            previous
            |> Option.bind (fun file -> if file.IsClean then Some file else file.CleanVersion)

        let wholeParse = lazy parseText path text source role

        let createFile (tree, diagnostics) =
            let isClean = List.isEmpty diagnostics

            {
                Path = path
                Text = text
                Source = source
                LineOffsets = lineOffsets
                MayCapturePositions = Mentions.mayCapturePositions text
                Role = role
                Defines = settings.Defines
                Tree = tree
                HasErrors = Diagnostics.hasErrors diagnostics
                LazyDiagnostics = if isClean then lazy [] else lazy snd wholeParse.Value
                CleanVersion = if isClean then None else cleanVersion
                IsClean = isClean
                DiagnosticOptions =
                    { config.diagnosticsOptions with
                        WarnScopeData = config.diagnosticsOptions.WarnScopeData
                    }
            }

        let tryParseWindow (file: ParsedFile) omitsEnd =
            ParseWindow.tryCreate file text omitsEnd
            |> Option.bind (fun window ->
                let tree, diagnostics =
                    parseText path window.Text (SourceText.ofString window.Text) role

                window.TryCompleteTree tree
                |> Option.map (fun tree -> createFile (tree, diagnostics)))
            |> Option.filter canParseInParts

        let tryParseEdit (file: ParsedFile) =
            // An error at the end of a window, such as an open comment, may be none in the whole file.
            (if file.LineOffsets.Length = lineOffsets.Length then
                 tryParseWindow file true
             else
                 None)
            |> Option.filter _.IsClean
            |> Option.orElseWith (fun () -> tryParseWindow file false)

        cleanVersion
        |> Option.filter canParseInParts
        |> Option.bind tryParseEdit
        |> Option.defaultWith (fun () -> createFile wholeParse.Value)
