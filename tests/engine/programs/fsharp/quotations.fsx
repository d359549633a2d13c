open Microsoft.FSharp.Quotations
open Microsoft.FSharp.Quotations.Patterns

[<ReflectedDefinition>]
let increment value = value + 1

let rec describe (expression: Expr) =
    match expression with
    | Value(value, _) -> string value
    | Var variable -> variable.Name
    | Lambda(parameter, body) -> $"{parameter.Name} => {describe body}"
    | Call(_, DerivedPatterns.MethodWithReflectedDefinition body, _) -> describe body
    | Call(_, method, arguments) -> method.Name + string (List.map describe arguments)
    | _ -> "?"

printfn "%s" (describe <@ fun x -> x * 2 @>)
printfn "%s" (describe <@ increment 1 @>)
