open Microsoft.FSharp.Reflection

type Suit =
    | Hearts
    | Spades

type Card = { Rank: int; Suit: Suit }

printfn "%A" [ for case in FSharpType.GetUnionCases typeof<Suit> -> case.Name ]
printfn "%A" [ for field in FSharpType.GetRecordFields typeof<Card> -> field.Name, field.PropertyType.Name ]
printfn "%A" (FSharpValue.MakeRecord(typeof<Card>, [| box 7; Spades |]))
printfn "%s %s" (nameof Hearts) typedefof<list<_>>.Name
