let createCounter step =
    let count = ref 0

    fun () ->
        count.Value <- count.Value + step
        count.Value

let byTwo = createCounter 2
let addThenDouble = (+) 1 >> (*) 2
printfn "%d %d %d" (byTwo ()) (byTwo ()) (addThenDouble 4)
printfn "%A" ([ for offset in 1..3 -> (+) offset ] |> List.map (fun add -> add 10))
