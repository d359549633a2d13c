namespace Twosharp.Compiler.FSharp.Driver

open System
open FSharp.Compiler.CompilerDiagnostics
open FSharp.Compiler.Diagnostics
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.Text
open Twosharp.Compiler
open Twosharp.Compiler.Protocol

/// Collects the compiler's diagnostics for the file at `path`. It formats each one at once, because a
/// message can mention type variables that inference solves later.
type internal DiagnosticCollector(options: FSharpDiagnosticOptions, path: string) =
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

    let convert (diagnostic: PhasedDiagnostic) severity =
        let range =
            match diagnostic.Range with
            | Some range when SourcePaths.isInProject range && range.StartLine > 0 ->
                SourcePaths.toSourceRange range
            | _ -> EngineDiagnostics.GetFileStart path

        if isStackExhausted diagnostic.Exception then
            EngineDiagnostics.CreateNestingTooDeep range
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
