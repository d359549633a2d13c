type Tree<'Key when 'Key: comparison> =
    | Leaf
    | Node of Tree<'Key> * 'Key * Tree<'Key>

let rec insert tree key =
    match tree with
    | Leaf -> Node(Leaf, key, Leaf)
    | Node(left, own, right) when key < own -> Node(insert left key, own, right)
    | Node(left, own, right) when key > own -> Node(left, own, insert right key)
    | unchanged -> unchanged

let rec toList tree =
    [
        match tree with
        | Leaf -> ()
        | Node(left, key, right) ->
            yield! toList left
            yield key
            yield! toList right
    ]

[ "pear"; "fig"; "apple"; "fig" ] |> List.fold insert Leaf |> toList |> printfn "%A"
