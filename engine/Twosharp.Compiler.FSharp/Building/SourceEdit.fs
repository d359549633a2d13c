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
        let lines, _ = SourceTokens.tokenizeLines file.Defines state [ yield! texts; "" ]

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

            Some(codeLines, (List.last lines).Start)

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

    let private splitLines (text: string) = text.Replace("\r\n", "\n").Split '\n'

    /// Returns None unless `newText` certainly has the structure of `file`, which must have no syntax error.
    let tryCreate (file: ParsedFile) (newText: string) =
        let oldLines, newLines = splitLines file.Text, splitLines newText
        let commonCount = min oldLines.Length newLines.Length

        let countWhile limit isSame =
            let mutable count = 0

            while count < limit && isSame count do
                count <- count + 1

            count

        let prefixCount =
            countWhile commonCount (fun index -> oldLines[index] = newLines[index])

        let suffixCount =
            countWhile (commonCount - prefixCount) (fun index ->
                oldLines[oldLines.Length - 1 - index] = newLines[newLines.Length - 1 - index])

        let state = SourceTokens.getStateAtLine file (prefixCount + 1)

        let tryGetEditedLines (lines: string[]) =
            tryGetCodeLines file state (prefixCount + 1) lines[prefixCount .. lines.Length - suffixCount - 1]

        match tryGetEditedLines oldLines, tryGetEditedLines newLines with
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
                    FirstLine = prefixCount + 1
                    FollowingLine = oldLines.Length - suffixCount + 1
                    LineShift = newLines.Length - oldLines.Length
                }
        | _ -> None
