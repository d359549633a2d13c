/// Splits lines of source text into tokens, without parsing them.
module Twosharp.Compiler.FSharp.SourceTokens

open System
open FSharp.Compiler.Text
open FSharp.Compiler.Tokenization
open Twosharp.Compiler.FSharp.Driver

type LineStart =
    | InCode
    | InComment
    /// Inside a string or excluded code.
    | InText

type TokenizedLine =
    {
        Text: string
        Tokens: FSharpTokenInfo list
        Start: LineStart
    }

let private getLineStart state =
    match FSharpLineTokenizer.ColorStateOfLexState state with
    | FSharpTokenizerColorState.InitialState
    | FSharpTokenizerColorState.Token -> InCode
    | FSharpTokenizerColorState.Comment -> InComment
    | _ -> InText

/// Returns the tokenized lines and the lexer's state after them.
let tokenizeLines (defines: string list) (state: FSharpTokenizerLexState) (lines: string list) =
    let tokenizer = FSharpSourceTokenizer(defines, None, None, None)

    let tokenizeLine startState text =
        let lineTokenizer = tokenizer.CreateLineTokenizer text

        let rec scan tokens state =
            match lineTokenizer.ScanToken state with
            | Some token, nextState -> scan (token :: tokens) nextState
            | None, endState -> List.rev tokens, endState

        let tokens, endState = scan [] startState

        {
            Text = text
            Tokens = tokens
            Start = getLineStart startState
        },
        endState

    List.mapFold tokenizeLine state lines

/// Returns the lexer's state at the start of `line`. It lexes only the enclosing top-level declaration.
let getStateAtLine (file: ParsedFile) line =
    let startsItsLine (range: range) =
        file.GetLine(range.StartLine).AsSpan(0, range.StartColumn).IsWhiteSpace()

    let firstLine =
        SourceOutline.getDeclarations file
        |> List.tryFindBack (fun declaration ->
            declaration.Range.StartLine <= line && startsItsLine declaration.Range)
        |> Option.fold (fun _ declaration -> declaration.Range.StartLine) 1

    tokenizeLines
        file.Defines
        FSharpTokenizerLexState.Initial
        [ for earlierLine in firstLine .. line - 1 -> file.GetLine earlierLine ]
    |> snd
