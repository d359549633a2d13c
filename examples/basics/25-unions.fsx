// Unions
// A type that is one of several cases.

// Each case can carry its own data.
// Try: add "| Square of float". The compiler
// then shows where you have to handle it.
type Shape =
    | Circle of radius: float
    | Rectangle of width: float * height: float

let getArea shape =
    match shape with
    | Circle r -> System.Math.PI * r * r
    | Rectangle(w, h) -> w * h

let shapes = [ Circle 1.5; Rectangle(2.0, 3.0) ]
let areas = List.map getArea shapes

// Option is a union too: Some value, or None.
let large =
    List.tryFind (fun s -> getArea s > 7) shapes

match large with
| Some shape -> printfn "%A is large" shape
| None -> printfn "They are all small"
