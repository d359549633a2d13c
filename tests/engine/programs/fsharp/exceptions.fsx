exception OutOfStock of item: string * missing: int

let attempt action =
    try
        try
            action ()
        finally
            printf "checked: "
    with
    | OutOfStock(item, missing) when missing > 1 -> printfn "%d %s missing" missing item
    | :? System.DivideByZeroException -> printfn "division by zero"
    | error -> printfn "%s" error.Message

attempt (fun () -> raise (OutOfStock("pens", 3)))
attempt (fun () -> printfn "%d" (1 / List.length []))
attempt (fun () -> invalidArg "size" "Too large.")
