// Lists and pipelines
// Send data through a chain of small steps.

// Try: count to 20.
let numbers = [ 1 .. 10 ]

// |> passes a value to the next step.
let oddSquares =
    numbers
    |> List.filter (fun n -> n % 2 = 1)
    |> List.map (fun n -> n * n)

let total = List.sum oddSquares

// A list never changes. :: makes a new
// one with an extra item in front.
let longer = 0 :: numbers

for square in oddSquares do
    let size = square / 4
    let bar = String.replicate size "█"
    printfn "%3d %s" square bar
