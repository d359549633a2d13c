module Twosharp.Compiler.FSharp.Language.Completion

open System
open System.Runtime.CompilerServices
open System.Security
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.EditorServices
open FSharp.Compiler.Symbols
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text
open FSharp.Compiler.Tokenization
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

/// Formatting the signatures costs more than finding the symbols.
let private itemsByDefinition = ConditionalWeakTable<obj, CompletionItem>()

let private keywordItems =
    lazy
        [
            for keyword, description in FSharpKeywords.KeywordsWithDescription do
                if Char.IsLetter keyword[0] then
                    let summary = "<summary>" + SecurityElement.Escape description + "</summary>"
                    CompletionItem(keyword, "keyword", Signature = keyword, DocumentationXml = summary)
        ]

let private familiarTypeNames =
    [ "String"; "Double"; "Int32"; "Char"; "Boolean"; "Object" ]

/// Returns the overload that a reader most likely means: `Max` of floats, not of native integers.
let private getTypicalOverload (symbol: FSharpSymbol) =
    let getTypeRank (parameter: FSharpParameter) =
        let parameterType = parameter.Type.StripAbbreviations()

        let name =
            if parameterType.HasTypeDefinition then
                parameterType.TypeDefinition.CompiledName
            else
                ""

        familiarTypeNames
        |> List.tryFindIndex ((=) name)
        |> Option.defaultValue familiarTypeNames.Length

    let getRank (overload: FSharpMemberOrFunctionOrValue) =
        let ranks =
            overload.CurriedParameterGroups
            |> Seq.concat
            |> Seq.map getTypeRank
            |> List.ofSeq

        List.contains familiarTypeNames.Length ranks, ranks.Length, List.sum ranks

    match symbol with
    | :? FSharpMemberOrFunctionOrValue as method when SymbolInternals.getOverloadCount method > 1 ->
        method.GetOverloads false
        |> Option.fold (fun _ overloads -> Seq.minBy getRank overloads :> FSharpSymbol) symbol
    | _ -> symbol

let private createItem (listedSymbol: FSharpSymbol) =
    let symbol =
        SymbolDescriptions.replaceConstructorWithType listedSymbol |> getTypicalOverload

    let description = SymbolDescriptions.describe symbol
    let label = symbol.DisplayNameCore
    let overloadCount = SymbolInternals.getOverloadCount listedSymbol

    CompletionItem(
        label,
        SymbolDescriptions.getKind symbol,
        Signature = description.Signature,
        DocumentationId = description.DocumentationId,
        DocumentationXml = description.DocumentationXml,
        InsertText =
            (if symbol.DisplayName = label then
                 null
             else
                 symbol.DisplayName),
        OverloadCount =
            (if overloadCount > 1 then
                 Nullable overloadCount
             else
                 Nullable())
    )

let private getItem (symbol: FSharpSymbol) =
    match SymbolInternals.tryGetDefinition symbol with
    | Some definition -> itemsByDefinition.GetValue(definition, fun _ -> createItem symbol)
    | None -> createItem symbol

let private removeAttributeSuffix (item: CompletionItem) =
    let suffix = "Attribute"

    if
        item.Label.Length > suffix.Length
        && item.Label.EndsWith(suffix, StringComparison.Ordinal)
    then
        CompletionItem(
            item.Label.Remove(item.Label.Length - suffix.Length),
            item.Kind,
            Signature = item.Signature,
            DocumentationId = item.DocumentationId,
            DocumentationXml = item.DocumentationXml
        )
    else
        item

/// Whether the cursor follows a character of a comment, a string, a number or excluded code.
let private isInText (cursor: Cursor) =
    let state = SourceTokens.getStateAtLine cursor.File cursor.Position.Line

    let line =
        SourceTokens.tokenizeLines cursor.File.Defines state [ cursor.LineText ]
        |> fst
        |> List.head

    match
        line.Tokens
        |> List.tryFindBack (fun token -> token.LeftColumn < cursor.Position.Column)
        |> Option.map _.ColorClass
    with
    | Some FSharpTokenColorKind.Comment
    | Some FSharpTokenColorKind.String
    | Some FSharpTokenColorKind.Number
    | Some FSharpTokenColorKind.InactiveCode -> true
    | Some _ -> false
    | None -> line.Start <> SourceTokens.InCode

/// Returns the position at which the compiler looks up the scope for a completion at the cursor.
let private getScopePosition (cursor: Cursor) =
    let column = cursor.Position.Column

    if column >= cursor.LineText.Length then
        cursor.Position
    elif cursor.LineText[column] = '.' then
        Position.mkPos cursor.Position.Line (column + 1)
    else
        Position.mkPos cursor.Position.Line (max 0 (column - 1))

let private listItems (cursor: Cursor) =
    let name =
        QuickParse.GetPartialLongNameEx(cursor.LineText, cursor.Position.Column - 1)

    let context =
        ParsedInput.TryGetCompletionContext(cursor.Position, cursor.File.Tree, cursor.LineText)

    let isQualified =
        name.LastDotPos.IsSome
        || not name.QualifyingIdents.IsEmpty
        || ParsedInput.TryFindExpressionASTLeftOfDotLeftOfCursor(cursor.Position, cursor.File.Tree).IsSome

    // The compiler has rules of its own for the position after a dot and for type parameters.
    let listsWholeScope =
        context.IsNone
        && not isQualified
        && not (cursor.LineText.Substring(0, cursor.Position.Column).TrimEnd().EndsWith '.')
        && not (name.PartialIdent.StartsWith '\'')

    let symbols =
        if listsWholeScope then
            cursor.Completions.Value.ListNamesInScope(getScopePosition cursor)
        else
            cursor.Completions.Value.PrepareMemberLists cursor.Position.Line

            cursor.Results.GetDeclarationListSymbols(
                Some(cursor.File.GetParseResults()),
                cursor.Position.Line,
                cursor.LineText,
                name
            )
            |> List.map (fun (uses: FSharpSymbolUse list) -> uses.Head.Symbol)

    let items =
        symbols
        |> List.filter (fun symbol -> not (PrettyNaming.IsActivePatternName symbol.DisplayNameCore))
        |> List.map getItem
        |> List.distinctBy _.Label

    match context with
    | Some CompletionContext.AttributeApplication -> List.map removeAttributeSuffix items
    | None
    | Some(CompletionContext.ParameterList _) when not isQualified -> items @ keywordItems.Value
    | _ -> items

let getCompletions (cursor: Cursor) =
    CompletionsReply(
        if isInText cursor then
            [||]
        else
            Array.ofList (listItems cursor)
    )
