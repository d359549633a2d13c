// Units of measure
// Let the compiler check your physics.

[<Measure>] type km
[<Measure>] type h

let marathon = 42.195<km>

// Try: run it in 3.5 hours.
let time = 2.0<h>

// F# works out that this is in km/h.
let speed = marathon / time

// Remove the // below: adding km to h
// is an error before anything runs.
// let nonsense = marathon + time

let toMoon = 384_400.0<km> / speed
let days = toMoon / 24.0<h>

printfn "%.1f km/h" speed
printfn "%.0f days to the Moon" days
