open System

[<CustomEquality; CustomComparison>]
type Word =
    | Word of string

    member word.Key = let (Word text) = word in text.ToLowerInvariant()
    override word.GetHashCode() = word.Key.Length

    override word.Equals other =
        match other with
        | :? Word as otherWord -> word.Key = otherWord.Key
        | _ -> false

    interface IComparable with
        member word.CompareTo other = compare word.Key (other :?> Word).Key

printfn "%b" (Word "Hi" = Word "hI")
printfn "%A" (set [ Word "b"; Word "A"; Word "B" ] |> Set.count)
