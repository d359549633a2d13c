let answer =
    lazy
        (printfn "computing"
         6 * 7)

printfn "%b" answer.IsValueCreated
printfn "%d %d" answer.Value (answer.Force())

let cached =
    seq {
        for number in 1..2 do
            printfn "yielding %d" number
            number
    }
    |> Seq.cache

printfn "%d %d" (Seq.sum cached) (Seq.length cached)
