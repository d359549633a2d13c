let (|Even|Odd|) number = if number % 2 = 0 then Even else Odd

let (|Integer|_|) (text: string) =
    match System.Int32.TryParse text with
    | true, value -> Some value
    | _ -> None

let (|MultipleOf|_|) divisor number = if number % divisor = 0 then Some() else None

for word in [ "15"; "4"; "7"; "seven" ] do
    match word with
    | Integer(MultipleOf 3 & MultipleOf 5) -> printfn "FizzBuzz"
    | Integer Even -> printfn "even"
    | Integer(Odd as number) -> printfn "odd %d" number
    | other -> printfn "%s is no number" other
