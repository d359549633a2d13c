let stock = Map [ "nails", 30; "bolts", 12 ] |> Map.add "screws" 0
let restocked = stock |> Map.change "screws" (Option.map ((+) 5))
printfn "%A" (Map.filter (fun _ count -> count < 20) restocked)
printfn "%A %A" (stock.TryFind "glue") (Map.minKeyValue stock)
let evens = set [ 0..2..10 ]
printfn "%A %A" (Set.intersect evens (set [ 0..3..10 ])) (evens - set [ 0; 10 ])
