let primes = [| 2; 3; 5; 7; 11; 13 |]
primes[0] <- 1
printfn "%A %A %A" primes[1..3] primes[..1] primes[4..]
let grid = Array2D.init 3 3 (fun row column -> row * 3 + column)
printfn "%A" grid
printfn "%A" grid[1, *]
Array.sortInPlaceBy (fun value -> -value) primes
printfn "%A" (Array.chunkBySize 4 primes)
