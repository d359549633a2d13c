open System

[<Flags>]
type Access =
    | Read = 1
    | Write = 2
    | Execute = 4

let granted = Access.Read ||| Access.Execute
printfn "%O %d %b" granted (int granted) (granted.HasFlag Access.Write)
printfn "%A %A" (enum<Access> 2) (Enum.GetNames<Access>())
printfn "%x %o %d" (0xF0 >>> 2) 0o17 (0b1010 ^^^ 0b0110)
