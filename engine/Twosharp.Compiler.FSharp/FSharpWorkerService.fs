namespace Twosharp.Compiler.FSharp

open System.Threading.Tasks
open Twosharp.Compiler
open Twosharp.Compiler.FSharp.Building
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

type FSharpCompiler() =
    let loader = ProgramLoader()
    let workspace = Workspace()
    let builder = ProgramBuilder(loader, workspace)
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

        member _.GetWatchCompletionsAsync _ = Task.FromResult(CompletionsReply [||])
        member _.GetCompletionsAsync _ = Task.FromResult(CompletionsReply [||])

        member _.GetSignatureHelpAsync _ =
            Task.FromResult(SignatureHelpReply([||], 0, 0))

        member _.GetSymbolAsync _ = Task.FromResult(SymbolReply null)
        member _.GetReferencesAsync _ = Task.FromResult(ReferencesReply [||])

        member _.GetRenameEditsAsync _ =
            Task.FromResult(RenameEditsReply([||], null))

        member _.GetQuickFixesAsync _ = Task.FromResult(QuickFixesReply [||])

        member _.GetSemanticTokensAsync _ =
            Task.FromResult(SemanticTokensReply [||])

type FSharpWorkerService() =
    inherit CompilerWorkerService(FSharpCompiler())
