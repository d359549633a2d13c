/// Splits lines of source text into tokens, without parsing them.
module Twosharp.Compiler.FSharp.SourceTokens

open FSharp.Compiler.Tokenization

type TokenizedLine =
    {
        Text: string
        Tokens: FSharpTokenInfo list
        /// False when the line starts inside a comment, a string or excluded code.
        StartsInCode: bool
    }

/// The first of `lines` must start in code.
let tokenizeLines (defines: string list) (lines: string list) =
    let tokenizer = FSharpSourceTokenizer(defines, None, None, None)

    let tokenizeLine (startState: FSharpTokenizerLexState) text =
        let lineTokenizer = tokenizer.CreateLineTokenizer text

        let rec scan tokens state =
            match lineTokenizer.ScanToken state with
            | Some token, nextState -> scan (token :: tokens) nextState
            | None, endState -> List.rev tokens, endState

        let tokens, endState = scan [] startState

        let startsInCode =
            match FSharpLineTokenizer.ColorStateOfLexState startState with
            | FSharpTokenizerColorState.InitialState
            | FSharpTokenizerColorState.Token -> true
            | _ -> false

        {
            Text = text
            Tokens = tokens
            StartsInCode = startsInCode
        },
        endState

    lines |> List.mapFold tokenizeLine FSharpTokenizerLexState.Initial |> fst
