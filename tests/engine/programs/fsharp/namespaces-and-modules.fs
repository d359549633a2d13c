namespace Shop

type Item = { Name: string; Cents: int }

[<RequireQualifiedAccess>]
module Item =
    let private taxPercent = 20
    let getPrice item = item.Cents + item.Cents * taxPercent / 100

module Program =
    [<EntryPoint>]
    let main _ =
        printfn "%d %s" (Item.getPrice { Name = "pen"; Cents = 150 }) typeof<Item>.FullName
        0
