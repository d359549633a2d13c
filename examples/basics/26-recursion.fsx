// Recursion
// A function that calls itself draws a fractal.

// Try: 2, then 4.
let depth = 3

// "rec" lets a function call itself.
let rec triangle level =
    if level = 0 then
        // This case ends the calls.
        [ "^" ]
    else
        // One triangle on top of two.
        let top = triangle (level - 1)
        let gap = "".PadLeft top.Length
        [ for r in top do gap + r + gap
          for r in top do r + " " + r ]

for row in triangle depth do
    printfn "%s" row
