namespace Twosharp.Compiler.FSharp.Language

open System
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.EditorServices
open FSharp.Compiler.Text
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

/// A position in a parsed file. The code around it is checked when `Results` is first used.
type Cursor =
    {
        File: ParsedFile
        Position: pos
        Completions: Lazy<CompletionSource>
    }

    member cursor.LineText = cursor.File.GetLine cursor.Position.Line

    member cursor.Results = cursor.Completions.Value.Results

/// Parses and checks as much of a request's program as a language service needs.
type EditorContext(loader: ProgramLoader, workspace: Workspace) =
    /// Later files cannot change the meaning of the file at `path`.
    let loadThroughFile (request: ProgramRequest) path =
        let program = loader.LoadContaining(request, path)
        let fileIndex = program.Files |> List.findIndex (fun file -> file.Path = path)

        { program with
            Files = List.take (fileIndex + 1) program.Files
        }

    let createCursor (request: PositionRequest) stopsAtCursor =
        let program = loadThroughFile request request.Path
        let file = List.last program.Files
        let line = Math.Clamp(request.Line, 1, max 1 (file.Source.GetLineCount()))

        let extent, reuse =
            if stopsAtCursor then
                CheckExtent.ToCursor line, LaterUnitReuse.IfSameSignature
            else
                CheckExtent.ThroughLine line, LaterUnitReuse.Never

        {
            File = file
            Position = Position.mkPos line (Math.Clamp(request.Column - 1, 0, (file.GetLine line).Length))
            Completions =
                lazy workspace.CheckForEditor(program, extent, reuse).GetRegion(file.Path, line).Completions
        }

    /// For requests during typing: the code after the cursor's declaration is not checked.
    member _.GetTypingCursor(request: PositionRequest) = createCursor request true

    member _.GetCursor(request: PositionRequest) = createCursor request false

    /// The symbols in the results may be those of an earlier version of their declarations.
    member _.CheckThroughLine(request: ProgramRequest, path: string, line: int) =
        let program = loadThroughFile request path
        program, workspace.CheckForEditor(program, CheckExtent.ThroughLine line, LaterUnitReuse.IfUnaffected)

    member _.CheckProgram(request: ProgramRequest, path: string) =
        let program = loader.LoadContaining(request, path)
        program, workspace.CheckForEditor(program, CheckExtent.WholeFile, LaterUnitReuse.Never)

module SymbolUses =
    /// Returns the use of the name that contains or ends at the cursor.
    let tryFindAtCursor (cursor: Cursor) =
        let findSmallestUse () =
            cursor.Results.GetAllUsesOfAllSymbolsInFile()
            |> Seq.filter (fun symbolUse -> Range.rangeContainsPos symbolUse.Range cursor.Position)
            |> Seq.sortBy (fun symbolUse -> symbolUse.Range.EndLine, symbolUse.Range.EndColumn)
            |> Seq.tryHead

        QuickParse.GetCompleteIdentifierIsland true cursor.LineText cursor.Position.Column
        |> Option.bind (fun (island, endColumn, isQuoted) ->
            let names =
                if isQuoted then
                    [ island.Trim '`' ]
                else
                    List.ofArray (island.Split '.')

            cursor.Results.GetSymbolUseAtLocation(cursor.Position.Line, endColumn, cursor.LineText, names))
        |> Option.orElseWith findSmallestUse

    /// Returns the range of the symbol's own name, as `map` in `List.map`. Returns None for a use that does not
    /// spell the name, such as the call of a builder's method by `let!`. The code has moved down by `lineShift`
    /// lines since it was checked.
    let tryGetNameRange (file: ParsedFile) lineShift (symbolUse: FSharpSymbolUse) =
        let range = symbolUse.Range
        let lineNumber = range.EndLine + lineShift
        let line = file.GetLine lineNumber

        let start =
            if range.StartLine = range.EndLine then
                range.StartColumn
            else
                0

        let text = line[start .. range.EndColumn - 1]

        let name =
            (SymbolDescriptions.replaceConstructorWithType symbolUse.Symbol).DisplayNameCore

        [ "``" + name + "``"; name ]
        |> List.tryFind (fun spelling -> name <> "" && text.EndsWith(spelling, StringComparison.Ordinal))
        |> Option.map (fun spelling ->
            SourceRange(
                file.Path,
                lineNumber,
                range.EndColumn - spelling.Length + 1,
                lineNumber,
                range.EndColumn + 1
            ))
