module Twosharp.Compiler.FSharp.Language.SemanticTokens

open System
open FSharp.Compiler.CodeAnalysis
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

let private tryGetTokenKind symbolKind =
    match symbolKind with
    | "namespace" -> None
    | "method"
    | "parameter"
    | "local" -> Some symbolKind
    | "property"
    | "field"
    | "event"
    | "constant"
    | "enumMember" -> Some "property"
    | _ -> Some "type"

let private tryCreateToken (file: ParsedFile) lineShift (symbolUse: FSharpSymbolUse) =
    let isName (range: SourceRange) =
        let first = (file.GetLine range.Line)[range.Column - 1]
        Char.IsLetter first || first = '_' || first = '`'

    SymbolUses.tryGetNameRange file lineShift symbolUse
    |> Option.filter isName
    |> Option.bind (fun range ->
        tryGetTokenKind (SymbolDescriptions.getKind symbolUse.Symbol)
        |> Option.map (fun kind ->
            SemanticToken(range.Line, range.Column, range.EndColumn - range.Column, kind)))

let getSemanticTokens (context: EditorContext) (request: SemanticTokensRequest) =
    let program, checkedProgram =
        context.CheckThroughLine(request, request.Path, request.EndLine)

    let file = List.last program.Files

    let overlapsRequest firstLine lastLine =
        firstLine <= request.EndLine && lastLine >= request.StartLine

    let getTokens (region: CheckedRegion) =
        region.Results.GetAllUsesOfAllSymbolsInFile()
        |> Seq.filter (fun symbolUse ->
            let line = symbolUse.Range.EndLine + region.LineShift
            overlapsRequest line line)
        |> Seq.choose (tryCreateToken file region.LineShift)

    checkedProgram.Regions
    |> Seq.filter (fun { Lines = lines } ->
        lines.Path = request.Path && overlapsRequest lines.FirstLine lines.LastLine)
    |> Seq.collect getTokens
    |> Seq.distinctBy (fun token -> token.Line * 65536 + token.Column)
    |> Seq.sortBy (fun token -> token.Line * 65536 + token.Column)
    |> Array.ofSeq
    |> SemanticTokensReply
