namespace Twosharp.Compiler.FSharp

open System.Threading.Tasks
open Twosharp.Compiler
open Twosharp.Compiler.FSharp.Building
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.FSharp.Language

type FSharpCompiler() =
    let loader = ProgramLoader()
    let workspace = Workspace()
    let builder = ProgramBuilder(loader, workspace)
    let context = EditorContext(loader, workspace)
    let watchCompiler = WatchCompiler()

    let getRunningProgram () =
        builder.RunningProgram
        |> Option.defaultWith (fun () -> invalidOp "Watch needs a successful build, and there is none.")

    interface ILanguageCompiler with
        member _.WarmUpAsync client =
            task {
                do! WarmUp.run client
                builder.Reset()
            }

        member _.CompileAsync request = Task.FromResult(builder.Build request)

        member _.CompileWatchAsync request =
            Task.FromResult(watchCompiler.Compile(getRunningProgram (), request))

        member _.GetWatchCompletionsAsync request =
            let source = WatchSource.create request

            let file, dependent =
                watchCompiler.Check(getRunningProgram (), source, needsAllNames = true)

            let cursor =
                {
                    File = file
                    Position = WatchSource.getCursor source request
                    Completions = lazy dependent.Completions
                }

            Completion.getCompletions cursor
            |> WatchSource.removeOwnNames
            |> Task.FromResult

        member _.GetCompletionsAsync request =
            context.GetTypingCursor request |> Completion.getCompletions |> Task.FromResult

        member _.GetSignatureHelpAsync request =
            context.GetTypingCursor request
            |> SignatureHelp.getSignatureHelp
            |> Task.FromResult

        member _.GetSymbolAsync request =
            Task.FromResult(Navigation.getSymbol context request)

        member _.GetReferencesAsync request =
            Task.FromResult(Navigation.getReferences context request)

        member _.GetRenameEditsAsync request =
            Task.FromResult(Navigation.getRenameEdits context request)

        member _.GetQuickFixesAsync request =
            Task.FromResult(OpenFixes.getQuickFixes context request)

        member _.GetSemanticTokensAsync request =
            Task.FromResult(SemanticTokens.getSemanticTokens context request)

type FSharpWorkerService() =
    inherit CompilerWorkerService(FSharpCompiler())
