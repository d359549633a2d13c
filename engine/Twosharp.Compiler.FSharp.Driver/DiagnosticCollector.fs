namespace Twosharp.Compiler.FSharp.Driver

open System
open FSharp.Compiler.CompilerDiagnostics
open FSharp.Compiler.Diagnostics
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text
open Twosharp.Compiler
open Twosharp.Compiler.Protocol

/// Collects the compiler's diagnostics for the file at `path`. It formats each one at once, because a
/// message can mention type variables that inference solves later.
type internal DiagnosticCollector(options: FSharpDiagnosticOptions, path: string, ?tree: ParsedInput) =
    inherit DiagnosticsLogger("Twosharp")

    [<Literal>]
    let FeatureNotInLanguageVersion = 3350

    let diagnostics = ResizeArray<SourceDiagnostic>()
    let mutable errorCount = 0

    /// The compiler continues a deep recursion on a new thread, which this runtime cannot start.
    let rec isStackExhausted (error: exn) =
        match error with
        | :? PlatformNotSupportedException
        | :? InsufficientExecutionStackException -> true
        | WrappedError(inner, _) -> isStackExhausted inner
        | _ -> not (isNull error.InnerException) && isStackExhausted error.InnerException

    /// The later phases report an exhausted stack without a position. The longest declaration is the likely cause.
    let findLongestDeclarationStart () =
        match tree with
        | Some(ParsedInput.ImplFile input) ->
            [
                for SynModuleOrNamespace(decls = declarations) in input.Contents do
                    yield! List.map (fun (declaration: SynModuleDecl) -> declaration.Range) declarations
            ]
            |> List.sortByDescending (fun range -> range.EndLine - range.StartLine, range.EndColumn)
            |> List.tryHead
            |> Option.map (fun range -> SourcePaths.toSourceRange range.StartRange)
        | _ -> None

    let convert (diagnostic: PhasedDiagnostic) severity =
        let range =
            match diagnostic.Range with
            | Some range when SourcePaths.isInProject range && range.StartLine > 0 ->
                SourcePaths.toSourceRange range
            | _ -> EngineDiagnostics.GetFileStart path

        if isStackExhausted diagnostic.Exception then
            findLongestDeclarationStart ()
            |> Option.defaultValue range
            |> EngineDiagnostics.CreateNestingTooDeep
        else
            let message =
                diagnostic.FormatCore(flattenErrors = false, suggestNames = true).Trim()

            let advisedMessage =
                if diagnostic.Number = FeatureNotInLanguageVersion then
                    EngineDiagnostics.AppendVersionAdvice(message, "latest")
                else
                    message

            SourceDiagnostic.Create(range, severity, "FS" + diagnostic.Number.ToString "D4", advisedMessage)

    override _.ErrorCount = errorCount

    override _.DiagnosticSink diagnostic =
        match diagnostic.AdjustSeverity options with
        | FSharpDiagnosticSeverity.Hidden -> ()
        | FSharpDiagnosticSeverity.Info -> diagnostics.Add(convert diagnostic Severities.Info)
        | FSharpDiagnosticSeverity.Warning -> diagnostics.Add(convert diagnostic Severities.Warning)
        | FSharpDiagnosticSeverity.Error ->
            errorCount <- errorCount + 1
            diagnostics.Add(convert diagnostic Severities.Error)

    /// Returns the diagnostics collected since the previous call.
    member _.TakeDiagnostics() =
        let taken = List.ofSeq diagnostics
        diagnostics.Clear()
        taken

    /// Runs a compiler phase. Returns None when an error, which is then collected, aborts it.
    member collector.RunPhase(phase: BuildPhase, range: range, action: unit -> 'Result) : 'Result option =
        use _ = new CompilationGlobalsScope(collector, phase)

        try
            Some(action ())
        with error ->
            stopProcessingRecovery error range
            None

module Diagnostics =
    let hasErrors (diagnostics: SourceDiagnostic list) = diagnostics |> List.exists _.IsError
