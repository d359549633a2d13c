open System

printf "Name: "
let name = Console.ReadLine()
let total = Console.ReadLine().Split ' ' |> Array.sumBy int
printfn $"Hello {name}, the total is {total}"
