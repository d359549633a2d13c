open System

let swap (left: byref<int>) (right: byref<int>) =
    let previous = left
    left <- right
    right <- previous

let sum (values: ReadOnlySpan<int>) =
    let mutable total = 0

    for value in values do
        total <- total + value

    total

let mutable first = 1
let mutable second = 2
swap &first &second
printfn "%d %d %d" first second (sum (ReadOnlySpan([| 1; 2; 3; 4 |], 1, 2)))
