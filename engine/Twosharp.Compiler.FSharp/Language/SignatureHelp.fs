module Twosharp.Compiler.FSharp.Language.SignatureHelp

open FSharp.Compiler.Symbols
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text
open Twosharp.Compiler.Protocol

let private createItem (symbol: FSharpSymbol) =
    let description = SymbolDescriptions.describe symbol

    SignatureItem(
        Array.ofList description.Parameters,
        Signature = description.Signature,
        DocumentationId = description.DocumentationId,
        DocumentationXml = description.DocumentationXml
    )

let private takesTuple (symbol: FSharpSymbol) =
    match symbol with
    | :? FSharpMemberOrFunctionOrValue as value -> SymbolDescriptions.hasTupledParameters value
    | :? FSharpUnionCase as case -> case.HasFields
    | _ -> false

/// For `Math.Max(1, 2)`, `Point(1, 2)` and `Circle(center, 2.0)`.
let private tryGetTupledCallHelp (cursor: Cursor) =
    let createReply (call: FSharp.Compiler.EditorServices.ParameterLocations) symbols =
        let items = symbols |> List.map createItem |> List.sortBy _.Parameters.Count |> Array.ofList

        let argumentIndex =
            call.TupleEndLocations[.. call.TupleEndLocations.Length - 2]
            |> Array.filter (Position.posGeq cursor.Position)
            |> Array.length

        let activeSignature =
            items |> Array.tryFindIndex (fun item -> item.Parameters.Count > argumentIndex) |> Option.defaultValue 0

        let namedParameterIndex =
            Array.tryItem argumentIndex call.NamedParamNames
            |> Option.flatten
            |> Option.bind (fun name -> items[activeSignature].Parameters |> Seq.tryFindIndex (fun parameter -> parameter.Name = name))

        SignatureHelpReply(items, activeSignature, defaultArg namedParameterIndex argumentIndex)

    cursor.File.GetParseResults().FindParameterLocations cursor.Position
    |> Option.bind (fun call ->
        let nameEnd = call.LongIdEndLocation

        cursor.Results.GetMethodsAsSymbols(nameEnd.Line, nameEnd.Column, cursor.File.GetLine nameEnd.Line, call.LongId)
        |> Option.map (List.map _.Symbol >> List.filter takesTuple)
        |> Option.filter (List.isEmpty >> not)
        |> Option.map (createReply call))

/// Splits `f a b` into `f` and its arguments. An infix operator's operands are not arguments.
let rec private splitApplication (expression: SynExpr) arguments =
    match expression with
    | SynExpr.App(isInfix = false; funcExpr = SynExpr.App(isInfix = true)) -> expression, arguments
    | SynExpr.App(isInfix = false; funcExpr = applied; argExpr = argument) -> splitApplication applied (argument :: arguments)
    | _ -> expression, arguments

let private isInApplication (path: SyntaxNode list) =
    match path with
    | SyntaxNode.SynExpr(SynExpr.App _ as parent) :: _ -> not (snd (splitApplication parent [])).IsEmpty
    | _ -> false

/// Returns the applications and the lone names around the last character before the cursor, innermost first.
let private getEnclosingApplications (cursor: Cursor) =
    let column = cursor.LineText.Substring(0, cursor.Position.Column).TrimEnd().Length - 1
    let character = Position.mkPos cursor.Position.Line (max column 0)

    let contains (range: range) =
        Position.posGeq character range.Start && Position.posLt character range.End

    ([], cursor.File.Tree)
    ||> ParsedInput.fold (fun applications path node ->
        match node with
        | SyntaxNode.SynExpr(SynExpr.Lambda(body = body)) when contains body.Range -> []
        | SyntaxNode.SynExpr(SynExpr.App _ | SynExpr.Ident _ | SynExpr.LongIdent _ as expression) when
            contains expression.Range && not (isInApplication path)
            ->
            splitApplication expression [] :: applications
        | _ -> applications)

/// For `List.map f items`.
let private tryGetCurriedCallHelp (cursor: Cursor) (applied: SynExpr, arguments: SynExpr list) =
    let name =
        match applied with
        | SynExpr.Ident name -> [ name ]
        | SynExpr.LongIdent(longDotId = name)
        | SynExpr.DotGet(longDotId = name) -> name.LongIdent
        | _ -> []

    if name.IsEmpty || Position.posGeq applied.Range.End cursor.Position then
        None
    else
        let nameEnd = applied.Range.End
        let argumentIndex = arguments |> List.filter (fun argument -> Position.posLt argument.Range.End cursor.Position) |> List.length

        cursor.Results.GetSymbolUseAtLocation(nameEnd.Line, nameEnd.Column, cursor.File.GetLine nameEnd.Line, List.map (fun (part: Ident) -> part.idText) name)
        |> Option.filter (fun symbolUse -> not (takesTuple symbolUse.Symbol))
        |> Option.map (fun symbolUse -> createItem symbolUse.Symbol)
        |> Option.filter (fun item -> argumentIndex < item.Parameters.Count)
        |> Option.map (fun item -> SignatureHelpReply([| item |], 0, argumentIndex))

let getSignatureHelp (cursor: Cursor) =
    getEnclosingApplications cursor
    |> List.tryHead
    |> Option.bind (tryGetCurriedCallHelp cursor)
    |> Option.orElseWith (fun () -> tryGetTupledCallHelp cursor)
    |> Option.orElseWith (fun () -> getEnclosingApplications cursor |> List.tryPick (tryGetCurriedCallHelp cursor))
    |> Option.defaultValue (SignatureHelpReply([||], 0, 0))
