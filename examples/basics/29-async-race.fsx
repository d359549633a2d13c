// Async race
// Run several jobs at the same time.

// async { } is work that has not begun.
// do! waits, and lets others run.
let race name (msPerLap: int) =
    async {
        for lap in 1..3 do
            do! Async.Sleep msPerLap
            printfn $"{name}: lap {lap}"
        return name, msPerLap * 3
    }

// Try: give the snail a chance.
let results =
    [ race "Hare" 110
      race "Tortoise" 170
      race "Snail" 290 ]
    |> Async.Parallel
    |> Async.RunSynchronously

let winner, ms = Array.minBy snd results
printfn "%s wins in %d ms!" winner ms
