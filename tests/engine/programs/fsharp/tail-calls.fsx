let rec sumTo total count = if count = 0 then total else sumTo (total + int64 count) (count - 1)

let rec isEven number = number = 0 || isOdd (number - 1)
and isOdd number = number <> 0 && isEven (number - 1)

let rec countWith continuation count =
    if count = 0 then continuation 0 else countWith (fun total -> continuation (total + 1)) (count - 1)

printfn "%d %b %d" (sumTo 0L 50_000) (isEven 5_001) (countWith id 2_000)
