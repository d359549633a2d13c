let factorial count = List.fold (*) 1I [ 1I .. bigint (count: int) ]
printfn "%A" (factorial 25)
printfn "%M" (0.1M + 0.2M)
printfn "%d %d" (System.Int64.MaxValue / 7L) (255uy + 3uy)

try
    Checked.(+) System.Int32.MaxValue 1 |> printfn "%d"
with :? System.OverflowException ->
    printfn "overflow"
