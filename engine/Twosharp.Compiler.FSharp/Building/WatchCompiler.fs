namespace Twosharp.Compiler.FSharp.Building

open System
open FSharp.Compiler.Symbols
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text
open Twosharp.Compiler
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol
open Twosharp.Instrumentation

/// The module that evaluates a Watch expression. Line `ExpressionLine` of `Text` starts the expression.
type WatchSource = { Text: string; ExpressionLine: int }

module WatchSource =
    [<Literal>]
    let Path = "TwosharpWatch.fsx"

    [<Literal>]
    let ResultName = "watch result"

    [<Literal>]
    let InstancesName = "watch instances"

    [<Literal>]
    let Indentation = 8

    let create (request: WatchRequest) =
        let header =
            [
                "module TwosharpWatch"
                $"let Evaluate (_: obj, ``{InstancesName}``: obj[]) : obj ="
                for index, instance in Array.indexed request.Instances do
                    let name = PrettyNaming.NormalizeIdentifierBackticks instance.Name
                    $"    let {name} : {instance.TypeName} = Operators.unbox ``{InstancesName}``.[{index}]"
                $"    let ``{ResultName}`` ="
            ]

        let lines =
            [
                yield! header
                for line in request.Expression.Split '\n' do
                    String(' ', Indentation) + line
                $"    Operators.box ``{ResultName}``"
            ]

        {
            Text = String.concat "\n" lines
            ExpressionLine = header.Length + 1
        }

    /// Returns the position in the source of the character at `request.Offset`.
    let getCursor (source: WatchSource) (request: WatchRequest) =
        let lines =
            request.Expression.Substring(0, Math.Clamp(request.Offset, 0, request.Expression.Length)).Split
                '\n'

        Position.mkPos (source.ExpressionLine + lines.Length - 1) (Indentation + (Array.last lines).Length)

    let removeOwnNames (reply: CompletionsReply) =
        CompletionsReply
            [|
                for item in reply.Items do
                    if item.Label <> InstancesName then
                        item
            |]

    /// Moves `diagnostic` to its position in the expression.
    let locateInExpression (source: WatchSource) (diagnostic: SourceDiagnostic) =
        let getLine line =
            max 1 (line - source.ExpressionLine + 1)

        let getColumn column = max 1 (column - Indentation)

        let range =
            SourceRange(
                "",
                getLine diagnostic.Line,
                getColumn diagnostic.Column,
                getLine diagnostic.EndLine,
                getColumn diagnostic.EndColumn
            )

        SourceDiagnostic.Create(range, diagnostic.Severity, diagnostic.Code, diagnostic.Message)

/// Compiles Watch expressions as if they followed the last declaration of a built program.
type WatchCompiler() =
    let mutable parser: SourceParser option = None
    let mutable assemblyCount = 0

    /// Names every type in full, so that the name means the same in any later expression.
    let getTypeName (source: WatchSource) (dependent: DependentFile) =
        let nameEnd = "    let ````".Length + WatchSource.ResultName.Length

        match
            dependent.Results.GetSymbolUseAtLocation(
                source.ExpressionLine - 1,
                nameEnd,
                "",
                [ WatchSource.ResultName ]
            )
        with
        | Some symbolUse ->
            match
                (symbolUse.Symbol :?> FSharpMemberOrFunctionOrValue).FullType.Format symbolUse.DisplayContext
            with
            | "unit" -> "void"
            | typeName -> typeName
        | None -> "obj"

    member _.Check(program: CheckedProgram, source: WatchSource, needsAllNames: bool) =
        if not (parser |> Option.exists (fun current -> current.Settings = program.Settings)) then
            parser <- Some(SourceParser program.Settings)

        let file =
            parser.Value.Parse(WatchSource.Path, source.Text, { IsLast = true; IsExecutable = false })

        file, program.CheckDependentFile(file, needsAllNames)

    member compiler.Compile(program: CheckedProgram, request: WatchRequest) =
        let source = WatchSource.create request
        let file, dependent = compiler.Check(program, source, needsAllNames = false)
        assemblyCount <- assemblyCount + 1

        let createReply diagnostics typeName assembly =
            CompileWatchReply(
                diagnostics |> List.map (WatchSource.locateInExpression source) |> Array.ofList,
                typeName,
                assembly
            )

        if file.HasErrors then
            createReply file.Diagnostics "" null
        else
            let emitted = dependent.Emit("TwosharpWatch" + string assemblyCount)

            match emitted.Output |> Option.map Instrumenter.AddGuards with
            | None -> createReply emitted.Diagnostics "" null
            | Some result when isNull result.Program ->
                createReply (InstrumentationErrors.toDiagnostics "" result) "" null
            | Some result ->
                createReply emitted.Diagnostics (getTypeName source dependent) (result.Program.ToPayload())
