let acquire name =
    printfn "open %s" name

    { new System.IDisposable with
        member _.Dispose() = printfn "close %s" name
    }

let work () =
    use _outer = acquire "outer"
    use _inner = acquire "inner"
    failwith "interrupted"

try
    work ()
with Failure message ->
    printfn "%s" message
