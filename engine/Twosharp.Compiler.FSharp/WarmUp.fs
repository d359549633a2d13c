/// Runs the compiler's common paths once, so that the memory snapshot holds them ready.
module Twosharp.Compiler.FSharp.WarmUp

open Twosharp.Compiler
open Twosharp.Compiler.Protocol

let private script =
    """open System
open System.Collections.Generic

/// A point in the plane.
type Point = { X: float; Y: float }

type Shape =
    | Circle of center: Point * radius: float
    | Segment of Point * Point
    | Empty

type ICounter =
    abstract Next: unit -> int

type Counter(start: int) =
    let mutable count = start
    member val Name = "counter" with get, set
    override this.ToString() = $"{this.Name}: %d{count}"

    interface ICounter with
        member _.Next() =
            count <- count + 1
            count

[<AbstractClass>]
type Holder<'Item>(item: 'Item) =
    abstract Label: string
    member _.Item = item

type TextHolder() =
    inherit Holder<string>("text")
    static let prefix = "a"
    override this.Label = prefix + this.Item[1..]

[<Struct>]
type Size = { Width: int }

exception NegativeValue of int

let (|Even|Odd|) number = if number % 2 = 0 then Even else Odd
let square x = x * x

let measure shape =
    match shape with
    | Circle(_, radius) when radius > 0.0 -> Math.PI * radius ** 2.0
    | Segment({ X = left }, right) -> abs (right.X - left)
    | _ -> 0.0

let rec sum total numbers =
    match numbers with
    | [] -> total
    | first :: rest -> sum (total + first) rest

let squares = [ 1..10 ] |> List.map square |> List.filter (fun value -> value > 3)
let names = [| "a"; "b" |] |> Array.mapi (fun index name -> name.ToUpper() + string index)
let pairs = seq { for index in 0..3 -> index, {| Root = sqrt (float index) |} } |> Map.ofSeq
let cells = [ for row, column in [ 1, 2 ] do if row <> column then yield min row column ]
let table = Dictionary<string, int>()

for name in names do
    table[name] <- name.Length

let mutable remaining = 3

while remaining > 0 do
    remaining <- remaining - 1

let delayed =
    async {
        do! Async.Sleep 1
        return Some 1L
    }

let started = task { return! delayed }

try
    match sum 0 squares with
    | Even -> printfn "%s %A" (String.Join(", ", names)) pairs
    | Odd -> raise (NegativeValue 1)
with NegativeValue value ->
    Console.WriteLine("{0}", value)

square 4
"""

/// Each ends at the cursor. The items of these lists stay cached.
let private completionPrefixes =
    [
        "open System\nopen System.Collections.Generic\nlet x = "
        "open System\nMath."
        "open System\nConsole."
        "open System\nString."
        "\"text\"."
        for moduleName in [ "List"; "Array"; "Seq"; "Map"; "Set"; "Option"; "Result"; "Async"; "System" ] do
            moduleName + "."
    ]

let private createFiles text = [| ProgramFile("Main.fsx", text) |]

let private createPositionRequest (textBefore: string) textAfter =
    let lines = textBefore.Split '\n'

    PositionRequest(
        Files = createFiles (textBefore + textAfter),
        Path = "Main.fsx",
        Line = lines.Length,
        Column = (Array.last lines).Length + 1
    )

let private getRequests () : (string * obj) list =
    [
        for text in
            [
                script
                script.Replace("let mutable remaining", "let step = 1\nlet mutable remaining")
                script + "square true\n"
                script + "let ("
            ] do
            "compile", CompileRequest(Files = createFiles text)

        "getSemanticTokens",
        SemanticTokensRequest(Files = createFiles script, Path = "Main.fsx", StartLine = 1, EndLine = 100)
        "getSymbol", createPositionRequest (script + "squ") "are 5"
        "getSignatureHelp", createPositionRequest (script + "Math.Max(1, ") ")"
        "getSignatureHelp", createPositionRequest (script + "List.map ") ""
        "getQuickFixes", createPositionRequest "let text = " "StringBuilder()"

        for prefix in completionPrefixes do
            "getCompletions", createPositionRequest prefix ""

        for text in
            [
                "let x = 2 + 3\n"
                "let x = 2 + 40\n"
                "// Sum\nlet x = 2 + 40\n"
                "let x = 2\nprintfn \"%d\" x\n"
            ] do
            "compile", CompileRequest(Files = createFiles text)

        "compileWatch", WatchRequest(Expression = "x + 1")
    ]

let run (client: WarmUpClient) =
    task {
        for method, request in getRequests () do
            let! _ = client.SendAsync(method, request)
            ()
    }
