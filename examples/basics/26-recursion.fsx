// Recursion
// A function that calls itself draws a fractal.

open System

// Try: 2, then 4.
let depth = 3

// "rec" lets a function call itself.
let rec makeTriangle level =
    if level = 0 then
        // The simplest case ends the calls.
        [ "^" ]
    else
        // One small triangle on top of two.
        let rows = makeTriangle (level - 1)
        let gap = String(' ', rows.Length)
        [ for row in rows do gap + row + gap
          for row in rows do row + " " + row ]

for row in makeTriangle depth do
    printfn "%s" row
