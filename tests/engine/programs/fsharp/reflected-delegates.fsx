open System

type Named() =
    override _.ToString() = "named"
    static member Join(first: string, second: string) = $"[{first}|{second}]"

let describe = typeof<obj>.GetMethod("ToString").CreateDelegate<Func<obj, string>>()
let join = Delegate.CreateDelegate(typeof<Func<string, string>>, null, typeof<Named>.GetMethod "Join")
let apply (target: Func<'T, string>) (argument: 'T) = target.Invoke argument
printfn "%s %s" (apply describe (Named())) (apply (join :?> Func<string, string>) "b")
printfn "%s %s" (FuncConvert.FromFunc describe (Named())) (FuncConvert.FromFunc(join :?> Func<string, string>) "b")
try printfn "%s" (box 1 :?> string) with error -> printfn "%s" error.Message
