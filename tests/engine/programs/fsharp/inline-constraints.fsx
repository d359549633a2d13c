let inline average (values: ^Number list) =
    LanguagePrimitives.DivideByInt (List.sum values) values.Length

let inline getLength (value: ^Owner) = (^Owner: (member Length: int) value)

let inline twice ([<InlineIfLambda>] transform) value = transform (transform value)

printfn "%A %A" (average [ 1.0; 2.0 ]) (average [ 1M; 4M ])
printfn "%d %d" (getLength "four") (getLength [ 1; 2 ])
printfn "%d" (twice ((*) 3) 2)
