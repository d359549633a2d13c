module Greeter

let greeting =
    printfn "initializing"
    "Hello"

[<EntryPoint>]
let main arguments =
    printfn "%s with %d arguments" greeting arguments.Length
    0
