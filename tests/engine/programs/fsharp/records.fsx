type Address = { City: string; Floor: int }
type Person = { Name: string; mutable Age: int; Home: Address }

let ada = { Name = "Ada"; Age = 36; Home = { City = "London"; Floor = 1 } }
let moved = { ada with Home.Floor = 2 }
moved.Age <- 37
printfn "%A" moved
printfn "%b %d" (ada = { moved with Age = 36; Home = ada.Home }) (compare ada moved)
printfn "%A" (List.map _.Home.Floor [ ada; moved ])
