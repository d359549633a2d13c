let parseAge (text: string) =
    match System.Int32.TryParse text with
    | true, age when age >= 0 -> Ok age
    | true, _ -> Error "negative"
    | false, _ -> Error "not a number"

for text in [ "30"; "-1"; "x" ] do
    printfn "%A" (parseAge text |> Result.map ((+) 1) |> Result.mapError String.length)

printfn "%A" (List.choose (parseAge >> Result.toOption) [ "1"; "a"; "2" ])
printfn "%A %A" (Option.ofObj (null: string)) (ValueSome 1 |> ValueOption.filter ((=) 2))
