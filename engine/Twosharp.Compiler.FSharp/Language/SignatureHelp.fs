module Twosharp.Compiler.FSharp.Language.SignatureHelp

open FSharp.Compiler.EditorServices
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

/// The call of a method, constructor or union case whose parentheses hold the cursor.
type private TupledCall =
    {
        Names: string list
        NameEnd: pos
        ArgumentIndex: int
        ArgumentName: string option
    }

let private tryFindTupledCall (cursor: Cursor) =
    match cursor.File.GetParseResults().FindParameterLocations cursor.Position with
    | Some call ->
        let argumentIndex =
            call.TupleEndLocations[.. call.TupleEndLocations.Length - 2]
            |> Array.filter (Position.posGeq cursor.Position)
            |> Array.length

        Some
            {
                Names = call.LongId
                NameEnd = call.LongIdEndLocation
                ArgumentIndex = argumentIndex
                ArgumentName = Array.tryItem argumentIndex call.NamedParamNames |> Option.flatten
            }
    // The parser recovers no call from an opening parenthesis that nothing follows.
    | None when cursor.LineText.Substring(0, cursor.Position.Column).EndsWith '(' ->
        let name =
            QuickParse.GetPartialLongNameEx(cursor.LineText, cursor.Position.Column - 2)

        Some
            {
                Names = name.QualifyingIdents @ [ name.PartialIdent ]
                NameEnd = Position.mkPos cursor.Position.Line (cursor.Position.Column - 1)
                ArgumentIndex = 0
                ArgumentName = None
            }
        |> Option.filter (fun _ -> name.PartialIdent <> "")
    | None -> None

/// For `Math.Max(1, 2)`, `Point(1, 2)` and `Circle(center, 2.0)`.
let private tryGetTupledCallHelp (cursor: Cursor) (call: TupledCall) =
    let createReply symbols =
        let items =
            symbols |> List.map createItem |> List.sortBy _.Parameters.Count |> Array.ofList

        let activeSignature =
            items
            |> Array.tryFindIndex (fun item -> item.Parameters.Count > call.ArgumentIndex)
            |> Option.defaultValue 0

        let namedParameterIndex =
            items[activeSignature].Parameters
            |> Seq.tryFindIndex (fun parameter -> Some parameter.Name = call.ArgumentName)

        SignatureHelpReply(items, activeSignature, defaultArg namedParameterIndex call.ArgumentIndex)

    cursor.Results.GetMethodsAsSymbols(
        call.NameEnd.Line,
        call.NameEnd.Column,
        cursor.File.GetLine call.NameEnd.Line,
        call.Names
    )
    |> Option.map (List.map _.Symbol >> List.filter takesTuple)
    |> Option.filter (List.isEmpty >> not)
    |> Option.map createReply

/// Splits `f a b` into `f` and its arguments. An infix operator's operands are not arguments.
let rec private splitApplication (expression: SynExpr) arguments =
    match expression with
    | SynExpr.App(isInfix = false; funcExpr = SynExpr.App(isInfix = true)) -> expression, arguments
    | SynExpr.App(isInfix = false; funcExpr = applied; argExpr = argument) ->
        splitApplication applied (argument :: arguments)
    | _ -> expression, arguments

/// Whether `expression` is the applied function, the operator or an argument of its parent.
let private isInApplication (expression: SynExpr) (path: SyntaxNode list) =
    match path with
    | SyntaxNode.SynExpr(SynExpr.App(funcExpr = applied) as parent) :: _ ->
        obj.ReferenceEquals(applied, expression)
        || not (snd (splitApplication parent [])).IsEmpty
    | _ -> false

/// Returns the applications and the lone names around the last character before the cursor, innermost first.
let private getEnclosingApplications (cursor: Cursor) =
    let column =
        cursor.LineText.Substring(0, cursor.Position.Column).TrimEnd().Length - 1

    let character = Position.mkPos cursor.Position.Line (max column 0)

    let contains (range: range) =
        Position.posGeq character range.Start && Position.posLt character range.End

    ([], cursor.File.Tree)
    ||> ParsedInput.fold (fun applications path node ->
        match node with
        | SyntaxNode.SynExpr(SynExpr.Lambda(body = body)) when contains body.Range -> []
        | SyntaxNode.SynExpr(SynExpr.App _ | SynExpr.Ident _ | SynExpr.LongIdent _ as expression) when
            contains expression.Range && not (isInApplication expression path)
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

        let argumentIndex =
            arguments
            |> List.filter (fun argument -> Position.posLt argument.Range.End cursor.Position)
            |> List.length

        cursor.Results.GetSymbolUseAtLocation(
            nameEnd.Line,
            nameEnd.Column,
            cursor.File.GetLine nameEnd.Line,
            List.map (fun (part: Ident) -> part.idText) name
        )
        |> Option.filter (fun symbolUse -> not (takesTuple symbolUse.Symbol))
        |> Option.map (fun symbolUse -> createItem symbolUse.Symbol)
        |> Option.filter (fun item -> argumentIndex < item.Parameters.Count)
        |> Option.map (fun item -> SignatureHelpReply([| item |], 0, argumentIndex))

let getSignatureHelp (cursor: Cursor) =
    let applications = getEnclosingApplications cursor

    List.tryHead applications
    |> Option.bind (tryGetCurriedCallHelp cursor)
    |> Option.orElseWith (fun () -> tryFindTupledCall cursor |> Option.bind (tryGetTupledCallHelp cursor))
    |> Option.orElseWith (fun () -> applications |> List.tryPick (tryGetCurriedCallHelp cursor))
    |> Option.defaultValue (SignatureHelpReply([||], 0, 0))
