let measure (word: string) =
    async {
        do! Async.Sleep 1
        return word.Length
    }

[ "one"; "three"; "eleven" ] |> List.map measure |> Async.Parallel |> Async.RunSynchronously |> printfn "%A"

match async { return failwith "broken" } |> Async.Catch |> Async.RunSynchronously with
| Choice1Of2() -> printfn "finished"
| Choice2Of2 error -> printfn "failed: %s" error.Message
