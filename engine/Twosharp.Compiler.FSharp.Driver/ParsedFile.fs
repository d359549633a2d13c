namespace Twosharp.Compiler.FSharp.Driver

open System
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.Diagnostics
open FSharp.Compiler.Syntax
open FSharp.Compiler.SyntaxTrivia
open FSharp.Compiler.Text
open Twosharp.Compiler.Protocol

/// A file's position in the program, which decides whether it needs a module declaration.
type FileRole = { IsLast: bool; IsExecutable: bool }

[<ReferenceEquality>]
type ParsedFile =
    {
        Path: string
        Text: string
        Source: ISourceText
        /// The offset in `Text` at which each line starts.
        LineOffsets: int[]
        MayCapturePositions: bool
        Role: FileRole
        Defines: string list
        Tree: ParsedInput
        HasErrors: bool
        /// A message can cite earlier code, so it takes a parse of the whole file.
        LazyDiagnostics: Lazy<SourceDiagnostic list>
        /// If the file has diagnostics, its last version without any.
        CleanVersion: ParsedFile option
        IsClean: bool
        /// The warning options, with the scopes of the file's `#nowarn` directives.
        DiagnosticOptions: FSharpDiagnosticOptions
    }

    member file.Diagnostics = file.LazyDiagnostics.Value

    /// Returns the text of a line, counted from 1, or an empty string past the end.
    member file.GetLine(line: int) =
        if line >= 1 && line <= file.Source.GetLineCount() then
            file.Source.GetLineString(line - 1)
        else
            ""

    member file.GetOffset(position: pos) =
        if position.Line > file.LineOffsets.Length then
            file.Text.Length
        else
            min file.Text.Length (file.LineOffsets[max 0 (position.Line - 1)] + position.Column)

    member file.GetText(start: pos, finish: pos) =
        file.Text[file.GetOffset start .. file.GetOffset finish - 1]

    member file.Trivia =
        match file.Tree with
        | ParsedInput.ImplFile input -> input.Trivia
        | ParsedInput.SigFile input -> input.Trivia

    member file.HasConditionalCode = not file.Trivia.ConditionalDirectives.IsEmpty

    member file.WarningDirectives =
        [
            for WarnDirectiveTrivia.Nowarn range | WarnDirectiveTrivia.Warnon range in
                file.Trivia.WarnDirectives -> file.GetLine range.StartLine
        ]

    /// Whether the file may have a directive that the lexer applies to the lines after it.
    member file.HasLexerDirectives =
        file.HasConditionalCode
        || not file.Trivia.WarnDirectives.IsEmpty
        || file.Text.StartsWith("# ", StringComparison.Ordinal)
        || Mentions.containsAny [ "#line"; "\n# " ] file.Text

    member file.GetParseResults() =
        FSharpParseFileResults([||], file.Tree, file.HasErrors, [||])

/// The files of a program in compilation order, with everything else that determines its build.
type ParsedProgram =
    {
        Settings: CompilerSettings
        Frameworks: string list
        IsScript: bool
        Files: ParsedFile list
    }

    /// Whether a line or column number can end up in the program.
    member program.MayCapturePositions = program.Files |> List.exists _.MayCapturePositions
