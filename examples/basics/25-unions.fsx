// Unions
// A type that is one of several cases.

// Each case can carry its own data.
// Try: add "| Square of float". F# then
// shows where you have to handle it.
type Shape =
    | Circle of radius: float
    | Rectangle of w: float * h: float

let getArea shape =
    match shape with
    | Circle r -> System.Math.PI * r * r
    | Rectangle(w, h) -> w * h

let shapes =
    [ Circle 1.5; Rectangle(2.0, 3.0) ]
let areas = List.map getArea shapes

// Option is a union: Some x, or None.
let large =
    shapes
    |> List.tryFind (fun shape ->
        getArea shape > 7.0)

match large with
| Some s -> printfn "%A is large" s
| None -> printfn "They are all small"
