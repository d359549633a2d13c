let mutable total = 0

for step in 1..100000 do
    total <- total + step % 3

let remainder = total % 7 + 3
let label = string total
printfn "%d %s" remainder label
