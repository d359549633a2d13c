/// Finds what source text may depend on, without checking it. A match in a comment or a string counts too.
module Twosharp.Compiler.FSharp.Driver.Mentions

open System
open FSharp.Compiler.Syntax
open FSharp.Compiler.TypedTree
open Twosharp.Compiler.Protocol

/// Any code counts as a mention of this name.
[<Literal>]
let internal ImplicitName = ""

/// Code can use a member, an operator or an active pattern without spelling its compiled name.
let internal getName (value: Val) =
    if
        not value.IsMember
        && PrettyNaming.IsIdentifierName value.LogicalName
        && not (PrettyNaming.IsLogicalOpName value.LogicalName)
    then
        value.LogicalName
    else
        ImplicitName

/// Returns the offset of the first mention of `name` at or after `startOffset`.
let rec internal tryFindName (text: string) startOffset (name: string) =
    let offset = text.IndexOf(name, startOffset, StringComparison.Ordinal)

    let isLetterAt index =
        index >= 0 && index < text.Length && Char.IsLetter text[index]

    if offset < 0 then
        None
    elif
        name <> ImplicitName
        && (isLetterAt (offset - 1) || isLetterAt (offset + name.Length))
    then
        tryFindName text (offset + 1) name
    else
        Some offset

let internal containsName (names: string list) startOffset (text: string) =
    names |> List.exists (tryFindName text startOffset >> Option.isSome)

let internal containsAny (fragments: string list) (text: string) =
    fragments
    |> List.exists (fun fragment -> text.Contains(fragment, StringComparison.Ordinal))

/// Whether a program that includes `text` can hold line or column numbers of any of its files.
let internal mayCapturePositions =
    containsAny
        [
            "__LINE__"
            "CallerLineNumber"
            "#nowarn"
            "#line"
            "<@"
            "ReflectedDefinition"
            "query"
            "Expression<"
        ]

let internal citesPosition (diagnostic: SourceDiagnostic) =
    diagnostic.Message.Contains SourcePaths.ProjectDirectory

/// Whether the code that has `diagnostics` must be compiled again after it has moved. An incomplete match
/// throws an exception that holds its position.
let dependsOnPositions (diagnostics: SourceDiagnostic list) =
    diagnostics
    |> List.exists (fun diagnostic ->
        diagnostic.Code = "FS0025"
        || diagnostic.Code = "FS0104"
        || citesPosition diagnostic)
