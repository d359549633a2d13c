type Vector(x: float, y: float) =
    member _.X = x
    member _.Y = y
    member val Label = "vector" with get, set
    member _.Item with get index = if index = 0 then x else y
    member _.Scale(?factor: float) = Vector(x * defaultArg factor 2.0, y * defaultArg factor 2.0)
    static member (+)(left: Vector, right: Vector) = Vector(left.X + right.X, left.Y + right.Y)
    override this.ToString() = $"{this.Label}({x}, {y})"

let (<.>) (left: Vector) (right: Vector) = left.X * right.X + left.Y * right.Y
let east = Vector(1.0, 0.0, Label = "east")
printfn "%O %O %O" east (east + east.Scale()) (east.Scale(factor = 0.5))
printfn "%g %g" (east <.> east) east[1]
