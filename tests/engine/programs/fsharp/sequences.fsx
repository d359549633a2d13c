let fibonacci = Seq.unfold (fun (current, next) -> Some(current, (next, current + next))) (0, 1)
printfn "%A" (fibonacci |> Seq.takeWhile ((>) 50) |> Seq.toList)

let rec countDown start =
    seq {
        if start > 0 then
            yield start
            yield! countDown (start - 1)
    }

printfn "%A" (countDown 10)
printfn "%A" (Seq.initInfinite id |> Seq.zip [ 'a' .. 'c' ] |> Seq.toArray)
