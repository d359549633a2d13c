[<Struct>]
type Tally =
    val mutable Count: int
    member this.Increment() = this.Count <- this.Count + 1

[<Struct>]
type Reading =
    | Celsius of celsius: float
    | Missing

let mutable original = Tally()
original.Increment()
let mutable copy = original
copy.Increment()
let struct (left, right) = struct (original.Count, copy.Count)
printfn "%d %d %A" left right [ Celsius 21.5; Missing ]
