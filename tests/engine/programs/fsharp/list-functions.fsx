let numbers = [ 3; 1; 4; 1; 5; 9; 2; 6 ]
let total = List.sum numbers // => 31
printfn "%d %A" total (numbers |> List.distinct |> List.sortDescending)
printfn "%A" (numbers |> List.groupBy (fun number -> number % 3))
printfn "%A" (numbers |> List.scan (+) 0 |> List.windowed 8)
printfn "%A" (numbers |> List.partition ((<) 3) ||> List.allPairs |> List.truncate 3)
printfn "%A" (List.unfold (fun value -> if value > 20 then None else Some(value, value * 2)) 1)
