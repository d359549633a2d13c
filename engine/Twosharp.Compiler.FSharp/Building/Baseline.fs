namespace Twosharp.Compiler.FSharp.Building

open System.Collections.Generic
open Twosharp.Compiler
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol
open Twosharp.Instrumentation

type SuccessfulBuild =
    {
        Strategy: string
        Diagnostics: SourceDiagnostic list
        Program: InstrumentedProgram
    }

/// The last successful compilation. It serves every later request that differs from it only in comments,
/// spacing and patchable literals.
type Baseline
    (
        request: CompileRequest,
        program: ParsedProgram,
        checkedProgram: CheckedProgram,
        diagnostics: SourceDiagnostic list,
        output: ProgramOutput
    ) =
    let getSourceFiles (request: ProgramRequest) =
        request.Files
        |> Array.filter (fun file -> SourceFiles.isScript file.Path || SourceFiles.isProjectSource file.Path)

    let getConfiguration (request: ProgramRequest) =
        let options = request.Options

        request.LangVersion,
        request.References,
        request.EntryPath,
        (options.AssemblyName, options.OutputKind, options.Nullable, options.DefineConstants),
        getSourceFiles request |> Array.map _.Path

    /// Whether a line or column number can end up in the program or in a message.
    let dependsOnPositions =
        program.MayCapturePositions || Mentions.dependsOnPositions diagnostics

    /// Spares the search while a number is dragged.
    let literalsByPosition =
        Dictionary<string * int * int, PatchableLiteral option>(HashIdentity.Structural)

    /// The values that `output` holds now, for the literals that were patched.
    let patchedValues = Dictionary<PatchableLiteral, obj>(HashIdentity.Reference)

    let tryGetReplacement (file: ParsedFile) (oldToken: CodeToken, newToken: CodeToken) =
        let key = file.Path, oldToken.Start.Line, oldToken.Start.Column

        if not (literalsByPosition.ContainsKey key) then
            literalsByPosition[key] <-
                PatchableLiterals.tryFind checkedProgram file (program.IsScript || file.Role.IsLast) oldToken

        literalsByPosition[key]
        |> Option.bind (fun literal ->
            // The parser joins a sign to the number that follows it.
            let sign =
                file.GetLine(oldToken.Start.Line)[literal.Range.StartColumn .. oldToken.Start.Column - 1]

            // Without space before it, a new sign would be a subtraction.
            if oldToken.Text.StartsWith '-' = newToken.Text.StartsWith '-' then
                PatchableLiterals.tryParseReplacement literal (sign + newToken.Text)
                |> Option.map (fun value -> literal, value)
            else
                None)

    let tryPatch (literal: PatchableLiteral, newValue: obj) =
        let range = SourcePaths.toSourceRange literal.Range
        let oldValue = patchedValues.GetValueOrDefault(literal, literal.Value)
        let declaration = literal.DeclarationRange

        let isInDeclaration (start: SourcePosition) =
            start.Line >= declaration.StartLine && start.Line <= declaration.EndLine

        let assembly = output.GetAssemblyAt(range.Path, range.Line)

        let isPatched =
            oldValue.Equals newValue
            || assembly.TryReplaceLiteral(range.Path, isInDeclaration, oldValue, newValue)

        if isPatched then
            patchedValues[literal] <- newValue

        isPatched

    /// Gives `output` the values of `replacements`, and every other literal its original value.
    let tryApply (replacements: (PatchableLiteral * obj) list) =
        let isReplaced literal =
            replacements
            |> List.exists (fun (replaced, _) -> obj.ReferenceEquals(replaced, literal))

        [
            for literal in patchedValues.Keys do
                if not (isReplaced literal) then
                    literal, literal.Value
        ]
        @ replacements
        |> List.forall tryPatch

    let moveDiagnostic path (edit: SourceEdit) (diagnostic: SourceDiagnostic) =
        if diagnostic.Path = path then
            let start = edit.MovePosition(SourcePosition(diagnostic.Line, diagnostic.Column))

            let finish =
                edit.MovePosition(SourcePosition(diagnostic.EndLine, diagnostic.EndColumn))

            let range = SourceRange(path, start.Line, start.Column, finish.Line, finish.Column)
            SourceDiagnostic.Create(range, diagnostic.Severity, diagnostic.Code, diagnostic.Message)
        else
            diagnostic

    let tryFollowEdit (file: ParsedFile) (edit: SourceEdit) =
        let changedTokens = edit.ChangedTokens

        if dependsOnPositions && (edit.MovesCode || not changedTokens.IsEmpty) then
            None
        else
            let replacements = List.choose (tryGetReplacement file) changedTokens

            if replacements.Length = changedTokens.Length && tryApply replacements then
                Some
                    {
                        Strategy =
                            if replacements.IsEmpty then
                                BuildStrategies.Unchanged
                            else
                                BuildStrategies.LiteralPatch
                        Diagnostics = List.map (moveDiagnostic file.Path edit) diagnostics
                        Program =
                            if edit.MovesCode then
                                output.Combine
                                    _.MovePositions(file.Path, fun position -> edit.MovePosition position)
                            else
                                output.Combine id
                    }
            else
                None

    member _.CheckedProgram = checkedProgram

    member _.Output = output

    member _.TryBuild(newRequest: CompileRequest) =
        let getNewText (file: ParsedFile) =
            newRequest.Files
            |> Array.tryFind (fun source -> source.Path = file.Path)
            |> Option.fold (fun _ -> SourceFiles.getText) file.Text

        if getConfiguration newRequest <> getConfiguration request then
            None
        else
            match program.Files |> List.filter (fun file -> getNewText file <> file.Text) with
            | [] when tryApply [] ->
                Some
                    {
                        Strategy = BuildStrategies.Unchanged
                        Diagnostics = diagnostics
                        Program = output.Combine id
                    }
            | [ file ] when not file.HasConditionalCode ->
                SourceEdit.tryCreate file (getNewText file) |> Option.bind (tryFollowEdit file)
            | _ -> None
