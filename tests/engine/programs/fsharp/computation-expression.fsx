type MaybeBuilder() =
    member _.Bind(value, next) = Option.bind next value
    member _.Return value = Some value
    member _.MergeSources(left, right) = Option.map2 (fun first second -> first, second) left right

let maybe = MaybeBuilder()
let divide dividend divisor = if divisor = 0 then None else Some(dividend / divisor)

let calculate divisor =
    maybe {
        let! first = divide 100 divisor
        and! second = divide 9 3
        return first + second
    }

printfn "%A %A" (calculate 5) (calculate 0)
