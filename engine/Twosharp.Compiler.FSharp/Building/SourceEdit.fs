namespace Twosharp.Compiler.FSharp.Building

open System
open FSharp.Compiler.Text
open FSharp.Compiler.Tokenization
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Instrumentation

/// A token that is not a comment or white space. A string counts as one token.
type CodeToken =
    {
        Start: pos
        Text: string
        Kind: FSharpTokenCharKind
    }

    member token.EndColumn = token.Start.Column + token.Text.Length

/// An edit that leaves a file's structure as it was: it changes only comments, spacing and literals.
type SourceEdit =
    {
        /// The old and the new form of each token in the edited lines, in order.
        TokenPairs: (CodeToken * CodeToken) list
        FirstLine: int
        /// The first line of the old text after the edit, and how far it moved.
        FollowingLine: int
        LineShift: int
    }

    member edit.ChangedTokens =
        edit.TokenPairs
        |> List.filter (fun (oldToken, newToken) -> oldToken.Text <> newToken.Text)

    member edit.MovesCode =
        edit.LineShift <> 0
        || edit.TokenPairs
           |> List.exists (fun (oldToken, newToken) -> not (Position.posEq oldToken.Start newToken.Start))

    member edit.MovePosition(position: SourcePosition) =
        let isAtOrBefore (token: CodeToken, _) =
            token.Start.Line = position.Line && token.Start.Column < position.Column

        if position.Line < edit.FirstLine then
            position
        elif position.Line >= edit.FollowingLine then
            SourcePosition(position.Line + edit.LineShift, position.Column)
        else
            match List.tryFindBack isAtOrBefore edit.TokenPairs with
            | Some(oldToken, newToken) when position.Column > oldToken.EndColumn ->
                SourcePosition(newToken.Start.Line, position.Column + newToken.EndColumn - oldToken.EndColumn)
            | Some(oldToken, newToken) ->
                SourcePosition(
                    newToken.Start.Line,
                    position.Column + newToken.Start.Column - oldToken.Start.Column
                )
            | None -> position

module SourceEdit =
    /// Lexing more lines than this costs about as much as compiling the units that changed.
    [<Literal>]
    let private MaximumLineCount = 30

    let private getCodeTokens lineNumber (line: SourceTokens.TokenizedLine) =
        let addToken (tokens: CodeToken list) (token: FSharpTokenInfo) =
            let text = line.Text[token.LeftColumn .. token.RightColumn]

            match token.CharClass, tokens with
            | (FSharpTokenCharKind.Comment | FSharpTokenCharKind.LineComment), _ -> tokens
            | FSharpTokenCharKind.WhiteSpace, _ when text.Trim ' ' = "" -> tokens
            | FSharpTokenCharKind.String, previous :: earlier when
                previous.Kind = FSharpTokenCharKind.String
                && previous.EndColumn = token.LeftColumn
                ->
                { previous with
                    Text = previous.Text + text
                }
                :: earlier
            | kind, _ ->
                {
                    Start = Position.mkPos lineNumber token.LeftColumn
                    Text = text
                    Kind = kind
                }
                :: tokens

        line.Tokens |> List.fold addToken [] |> List.rev

    /// Returns the tokens of each line that has code, or None if a string or a directive spans lines.
    let private tryGetCodeLines (file: ParsedFile) state firstLine (texts: string[]) =
        // The empty line tells whether the last one ends in code.
        let lines, endState =
            SourceTokens.tokenizeLines file.Defines state [ yield! texts; "" ]

        if
            lines
            |> List.exists (fun line ->
                line.Start = SourceTokens.InText || line.Text.TrimStart().StartsWith '#')
        then
            None
        else
            let codeLines =
                lines
                |> List.mapi (fun index -> getCodeTokens (firstLine + index))
                |> List.filter (List.isEmpty >> not)

            // The other bits of the state hold the position of an open comment.
            Some(codeLines, endState.OtherBits)

    /// Whether the lines have the same indentation and tokens, apart from literals. Space between two tokens
    /// can change the meaning (`f -1`, `f - 1`), but its width cannot.
    let private haveSameShape (oldTokens: CodeToken list) (newTokens: CodeToken list) =
        let getAdjacency tokens =
            [
                for left: CodeToken, right in List.pairwise tokens -> left.EndColumn = right.Start.Column
            ]

        let isLiteral (token: CodeToken) =
            token.Kind = FSharpTokenCharKind.Literal
            || token.Kind = FSharpTokenCharKind.String

        oldTokens.Head.Start.Column = newTokens.Head.Start.Column
        && getAdjacency oldTokens = getAdjacency newTokens
        && List.forall2
            (fun (oldToken: CodeToken) newToken ->
                oldToken.Text = newToken.Text || (isLiteral oldToken && isLiteral newToken))
            oldTokens
            newTokens

    /// A token that moves sideways may be what the next line is aligned with. It is not if that line starts
    /// further left, by more than the offside rule allows an infix operator.
    let private keepsAlignment (file: ParsedFile) (oldTokens: CodeToken list) (newTokens: CodeToken list) =
        let rec getNextCodeLine line =
            let text = file.GetLine line

            if
                line <= file.Source.GetLineCount()
                && (String.IsNullOrWhiteSpace text || text.TrimStart().StartsWith "//")
            then
                getNextCodeLine (line + 1)
            else
                text

        match
            List.zip oldTokens newTokens
            |> List.tryFind (fun (oldToken, newToken) -> oldToken.Start.Column <> newToken.Start.Column)
        with
        | None -> true
        | Some(oldToken, newToken) ->
            let nextLine = getNextCodeLine (oldToken.Start.Line + 1)
            let code = nextLine.TrimStart()

            let operatorLength =
                if code = "" || Char.IsLetter code[0] then
                    0
                else
                    (code + " ").IndexOf ' ' + 1

            not (code.StartsWith "(*" || code.StartsWith '#')
            && nextLine.Length - code.Length + operatorLength <
                min oldToken.Start.Column newToken.Start.Column

    /// Halves the range, because comparing a span is far faster than an interpreted loop over its characters.
    let rec private getCommonSuffixLength (left: string) (right: string) minimum maximum =
        let middle = (minimum + maximum + 1) / 2

        if minimum = maximum then
            minimum
        elif
            left
                .AsSpan(left.Length - middle, middle - minimum)
                .SequenceEqual(right.AsSpan(right.Length - middle, middle - minimum))
        then
            getCommonSuffixLength left right middle maximum
        else
            getCommonSuffixLength left right minimum (middle - 1)

    /// Returns the number of the first line that differs, and the old and the new lines up to the last that does.
    let private getEditedLines (file: ParsedFile) (newText: string) =
        let oldText = file.Text

        let searchResult =
            Array.BinarySearch(file.LineOffsets, oldText.AsSpan().CommonPrefixLength(newText.AsSpan()))

        let firstLine =
            if searchResult >= 0 then
                searchResult + 1
            else
                ~~~searchResult

        let start = file.LineOffsets[firstLine - 1]

        let suffixLength =
            getCommonSuffixLength oldText newText 0 (min oldText.Length newText.Length - start)

        let startsLine (text: string) =
            suffixLength = text.Length || text[text.Length - suffixLength - 1] = '\n'

        let getLines (text: string) =
            let lineEnd =
                if startsLine oldText && startsLine newText then
                    text.Length - suffixLength - 1
                else
                    match text.IndexOf('\n', text.Length - suffixLength) with
                    | -1 -> text.Length
                    | index -> index

            if lineEnd < start then
                [||]
            else
                text.Substring(start, lineEnd - start).Split '\n' |> Array.map _.TrimEnd('\r')

        firstLine, getLines oldText, getLines newText

    let private tryMatchLines (file: ParsedFile) firstLine (oldLines: string[]) (newLines: string[]) =
        let state = SourceTokens.getStateAtLine file firstLine

        match
            tryGetCodeLines file state firstLine oldLines, tryGetCodeLines file state firstLine newLines
        with
        | Some(oldCode, oldEnd), Some(newCode, newEnd) when
            oldEnd = newEnd
            && oldCode.Length = newCode.Length
            && List.forall2
                (fun oldTokens newTokens ->
                    haveSameShape oldTokens newTokens && keepsAlignment file oldTokens newTokens)
                oldCode
                newCode
            ->
            Some
                {
                    TokenPairs = List.zip (List.concat oldCode) (List.concat newCode)
                    FirstLine = firstLine
                    FollowingLine = firstLine + oldLines.Length
                    LineShift = newLines.Length - oldLines.Length
                }
        | _ -> None

    /// Returns None unless `newText` certainly has the structure of `file`, which must have no syntax error.
    let tryCreate (file: ParsedFile) (newText: string) =
        match getEditedLines file newText with
        | firstLine, oldLines, newLines when max oldLines.Length newLines.Length <= MaximumLineCount ->
            tryMatchLines file firstLine oldLines newLines
        | _ -> None
