/// Finds a symbol's description, definition and references, and renames it.
module Twosharp.Compiler.FSharp.Language.Navigation

open FSharp.Compiler.Symbols
open FSharp.Compiler.Syntax
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

let private tryFindSymbol (context: EditorContext) request =
    context.GetCursor request |> SymbolUses.tryFindAtCursor |> Option.map _.Symbol

let getSymbol (context: EditorContext) (request: PositionRequest) =
    let createItem (symbol: FSharpSymbol) =
        let description = SymbolDescriptions.describe symbol

        SymbolItem(
            (SymbolDescriptions.replaceConstructorWithType symbol).DisplayNameCore,
            SymbolDescriptions.getKind symbol,
            SymbolDescriptions.tryGetDeclaration symbol
            |> Option.map SourcePaths.toSourceRange
            |> Option.toObj,
            Signature = description.Signature,
            DocumentationId = description.DocumentationId,
            DocumentationXml = description.DocumentationXml
        )

    SymbolReply(tryFindSymbol context request |> Option.map createItem |> Option.toObj)

let private findReferences (program: ParsedProgram, checkedProgram: CheckedProgram) (symbol: FSharpSymbol) =
    [
        for file in program.Files do
            yield!
                checkedProgram.Regions
                |> List.filter (fun region -> region.Lines.Path = file.Path)
                |> Seq.collect
                    _.Results.GetUsesOfSymbolInFile(SymbolDescriptions.replaceConstructorWithType symbol)
                |> Seq.choose (SymbolUses.tryGetNameRange file 0)
                |> Seq.distinct
                |> Seq.sortBy (fun range -> range.Line, range.Column)
    ]

let private findReferencesAtCursor (context: EditorContext) (request: PositionRequest) =
    match tryFindSymbol context request with
    | Some symbol -> findReferences (context.CheckProgram(request, request.Path)) symbol
    | None -> []

let getReferences context request =
    ReferencesReply(findReferencesAtCursor context request |> Array.ofList)

let private replaceNames (references: SourceRange list) (newName: string) (file: ProgramFile) =
    let lines = (SourceFiles.getText file).Split '\n'

    for range in List.rev references do
        if range.Path = file.Path then
            lines[range.Line - 1] <-
                lines[range.Line - 1]
                    .Remove(range.Column - 1, range.EndColumn - range.Column)
                    .Insert(range.Column - 1, newName)

    ProgramFile(file.Path, String.concat "\n" lines)

/// Whether the renamed program has a new error, or the name now means the symbol in other places than before.
let private changesMeaning (context: EditorContext) (request: RenameRequest) (references: SourceRange list) =
    let countErrors (programRequest: ProgramRequest) =
        let program, checkedProgram = context.CheckProgram(programRequest, request.Path)

        (program.Files |> List.collect _.Diagnostics) @ checkedProgram.Diagnostics
        |> List.filter _.IsError
        |> List.length

    let first = references |> List.find (fun range -> range.Path = request.Path)

    let renamed =
        PositionRequest(
            LangVersion = request.LangVersion,
            Files = Array.map (replaceNames references request.NewName) request.Files,
            References = request.References,
            EntryPath = request.EntryPath,
            Options = request.Options,
            Path = first.Path,
            Line = first.Line,
            Column = first.Column + 1
        )

    let getLines = List.map (fun (range: SourceRange) -> range.Path, range.Line)

    countErrors request < countErrors renamed
    || getLines (findReferencesAtCursor context renamed) <> getLines references

let private isValidName (name: string) =
    let isQuoted =
        name.Length > 4
        && name.StartsWith "``"
        && name.EndsWith "``"
        && not (name.Contains '\n')

    isQuoted || PrettyNaming.IsIdentifierName name

let getRenameEdits (context: EditorContext) (request: RenameRequest) =
    let refuse reason = RenameEditsReply([||], reason)
    let references = findReferencesAtCursor context request

    match
        tryFindSymbol context request
        |> Option.map SymbolDescriptions.replaceConstructorWithType
    with
    | Some symbol when (SymbolDescriptions.tryGetDeclaration symbol).IsNone ->
        refuse $"\"{symbol.DisplayName}\" belongs to a library, so it can't be renamed."
    | Some symbol when references |> List.exists (fun range -> range.Path = request.Path) ->
        if not (isValidName request.NewName) then
            refuse $"\"{request.NewName}\" isn't a valid F# name."
        elif changesMeaning context request references then
            refuse
                $"Renaming \"{symbol.DisplayName}\" to \"{request.NewName}\" would cause an error or change what the code means."
        else
            RenameEditsReply([| for range in references -> TextEdit.Create(range, request.NewName) |], null)
    | _ -> refuse "There is no name to rename at the cursor."
