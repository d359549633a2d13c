open System
open System.Text.RegularExpressions

let sentence = "The quick brown fox"
printfn "%s|%s" sentence[4..8] (String(sentence |> Seq.rev |> Seq.toArray))
printfn "%s" (sentence.Split ' ' |> Array.map (String.map Char.ToUpper) |> String.concat "_")
printfn "%s" (Regex.Replace(sentence, @"\b(\w)(\w*)", "$2$1ay"))
printfn "%s" """A "quoted" \n stays"""
printfn "%A %d" "ab"B "naïve 😀".Length
