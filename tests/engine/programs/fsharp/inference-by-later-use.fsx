let square x = x * x
let history = ResizeArray()
let mutable latest = None

let describe (label: string) (value: float) =
    let rounded = System.Math.Round(value, 2)
    let comparison = if rounded > 10.0 then "large" else "small"
    sprintf "%s is %s at %.2f" label comparison rounded

let separator = String.replicate 20 "-"
let heading = "Squares".ToUpperInvariant().PadLeft(14)
printfn "%s\n%s" heading separator

history.Add(square 1.5)
latest <- Some(describe "the square" history[0])
printfn "%A" latest
