open System.Runtime.CompilerServices

type System.String with
    member text.Shout() = text.ToUpper() + "!"

[<Extension>]
type SequenceExtensions =
    [<Extension>]
    static member Second(items: 'Item seq) = Seq.item 1 items

module List =
    let everyOther items = items |> List.indexed |> List.filter (fun (index, _) -> index % 2 = 0) |> List.map snd

printfn "%s %d %A" ("hey".Shout()) ([ 7; 8 ].Second()) (List.everyOther [ 1..5 ])
