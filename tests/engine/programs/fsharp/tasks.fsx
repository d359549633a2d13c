open System.Threading.Tasks

let sumSlowly count =
    task {
        let mutable total = 0

        for number in 1..count do
            do! Task.Delay 1
            total <- total + number

        return total
    }

printfn "%A" (Task.WhenAll(sumSlowly 3, sumSlowly 4).Result)
printfn "%d" (sumSlowly 2 |> Async.AwaitTask |> Async.RunSynchronously)
