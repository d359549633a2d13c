[<Measure>]
type m

[<Measure>]
type s

let getSpeed (distance: float<m>) (time: float<s>) = distance / time
let speed = getSpeed 100.0<m> 8.0<s>
printfn "%.1f %A" speed (sqrt (speed * speed) * 2.0<s>)
