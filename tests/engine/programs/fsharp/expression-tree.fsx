type Expression =
    | Number of float
    | Add of Expression * Expression
    | Multiply of left: Expression * right: Expression

let rec evaluate =
    function
    | Number value -> value
    | Add(left, right) -> evaluate left + evaluate right
    | Multiply(left = Number 0.0) -> 0.0
    | Multiply(left, right) -> evaluate left * evaluate right

let tree = Add(Number 1.5, Multiply(Number 2.0, Number 4.0))
let result = evaluate tree // => 9.5
printfn "%A = %g" tree result
printfn "%b" tree.IsAdd
