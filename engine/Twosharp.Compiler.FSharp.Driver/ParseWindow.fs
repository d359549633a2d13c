namespace Twosharp.Compiler.FSharp.Driver

open System
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text

/// The top-level declarations around an edit, which can be parsed without the others.
type internal ParseWindow =
    {
        /// The file's text, with empty lines in place of the declarations before the window and without those after it.
        Text: string
        /// Adds the other declarations to the tree of `Text`. Returns None if the window's edges have moved.
        TryCompleteTree: ParsedInput -> ParsedInput option
    }

module internal ParseWindow =
    let private tryGetRoot (tree: ParsedInput) =
        match tree with
        | ParsedInput.ImplFile input ->
            match input.Contents with
            | [ SynModuleOrNamespace(decls = _ :: _ as declarations; range = range) ] ->
                Some(Array.ofList declarations, range)
            | _ -> None
        | ParsedInput.SigFile _ -> None

    let private hasNoCode (file: ParsedFile) line =
        let text = file.GetLine(line).TrimStart()
        text = "" || text.StartsWith("//", StringComparison.Ordinal)

    /// Whether `text` is unchanged through the start of the first token of `first`, which sets the offside line.
    let private keepsOffsideLine (file: ParsedFile) (text: string) (first: SynModuleDecl) =
        seq { first.Range.StartLine .. first.Range.EndLine }
        |> Seq.tryFind (hasNoCode file >> not)
        |> Option.exists (fun line ->
            let offset = file.LineOffsets[line - 1]

            file.Text[offset] <> ' '
            && text.AsSpan().StartsWith(file.Text.AsSpan(0, offset + 1), StringComparison.Ordinal))

    /// Whether only empty lines and line comments separate `declaration`, which starts its line, from `previous`.
    let private isBoundary (file: ParsedFile) (previous: SynModuleDecl) (declaration: SynModuleDecl) =
        (declaration.IsLet || declaration.IsTypes || declaration.IsExpr)
        && not previous.IsAttributes
        && declaration.Range.StartColumn = 0
        && declaration.Range.StartLine > previous.Range.EndLine
        && List.forall (hasNoCode file) [ previous.Range.EndLine + 1 .. declaration.Range.StartLine - 1 ]

    /// Returns the window for the edit from `file`, which has no diagnostics, to `text`. It starts with an
    /// unchanged declaration. With `omitsEnd`, which requires an unchanged line count, it also ends with one.
    let tryCreate (file: ParsedFile) (text: string) omitsEnd =
        match tryGetRoot file.Tree with
        | Some(declarations, rootRange) when
            declarations[0].Range.StartColumn = 0
            && keepsOffsideLine file text declarations[0]
            ->
            let getLineOffset line = file.GetOffset(Position.mkPos line 0)
            let getLineBefore index = declarations[index - 1].Range.EndLine

            let startsAtBoundary index =
                isBoundary file declarations[index - 1] declarations[index]

            let editOffset = file.Text.AsSpan().CommonPrefixLength(text.AsSpan())

            let precedesEdit index =
                Array.tryItem declarations[index].Range.EndLine file.LineOffsets
                |> Option.exists (fun offset -> offset <= editOffset)

            let followsEdit index =
                // The line break before the declaration must be unchanged too.
                text
                    .AsSpan()
                    .EndsWith(
                        file.Text.AsSpan(getLineOffset (getLineBefore index + 1) - 1),
                        StringComparison.Ordinal
                    )

            let leadingIndexes, trailingIndexes =
                [ 1 .. declarations.Length - 1 ] |> List.partition precedesEdit

            let start =
                leadingIndexes |> List.tryFindBack startsAtBoundary |> Option.defaultValue 0

            let finish =
                trailingIndexes
                |> List.tryFind (fun index ->
                    omitsEnd
                    && index > 1
                    && followsEdit (index - 1)
                    && startsAtBoundary (index - 1)
                    && startsAtBoundary index)

            let endOffset =
                match finish with
                | Some index -> getLineOffset (getLineBefore index + 1) + text.Length - file.Text.Length
                | None -> text.Length

            let windowText =
                if start = 0 then
                    text[.. endOffset - 1]
                else
                    let firstLine = declarations[0].Range.StartLine

                    // A documentation comment would belong to the window's first declaration.
                    text[.. getLineOffset firstLine - 1].Replace("///", "// ")
                    + String('\n', getLineBefore start + 1 - firstLine)
                    + text[getLineOffset (getLineBefore start + 1) .. endOffset - 1]

            let tryCompleteTree (tree: ParsedInput) =
                match tryGetRoot tree with
                | Some(parsed, range) when
                    (start = 0
                     || Position.posEq parsed[0].Range.Start declarations[start].Range.Start)
                    && finish
                       |> Option.forall (fun index ->
                           Range.equals (Array.last parsed).Range declarations[index - 1].Range)
                    ->
                    let following = declarations[defaultArg finish declarations.Length ..]
                    let rootEnd = if finish.IsSome then rootRange.End else range.End

                    (if start = 0 then tree else file.Tree)
                    |> Declarations.mapRoots (fun _ (_, range) ->
                        [ yield! declarations[.. start - 1]; yield! parsed; yield! following ],
                        Range.withEnd rootEnd range)
                    |> Some
                | _ -> None

            if finish.IsNone && (start = 0 || omitsEnd) then
                None
            else
                Some
                    {
                        Text = windowText
                        TryCompleteTree = tryCompleteTree
                    }
        | _ -> None
