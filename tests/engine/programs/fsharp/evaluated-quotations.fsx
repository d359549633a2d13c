open System.Linq
open Microsoft.FSharp.Linq.RuntimeHelpers

let evaluate quotation =
    LeafExpressionConverter.EvaluateQuotation quotation

printfn "%A %A %A" (evaluate <@ sin 1.0 @>) (evaluate <@ sqrt 4.0f @>) (evaluate <@ int 3.5M @>)
printfn "%A" (evaluate <@ List.map (fun x -> x * 2.0) [ 1.5; 2.5 ] @>)
printfn "%A" (evaluate <@ List.map (fun x -> List.map (fun y -> x * y) [ 1L; 2L ]) [ 3L; 4L ] @>)
printfn "%A" ([ 1.0; 4.0 ].AsQueryable().Select(fun x -> sqrt x) |> Seq.toList)

query {
    for row in [ [ 1.5M; 2.5M ]; [ 4.0M ] ] do
        select (List.map (fun x -> x * 2.0M) row)
}
|> Seq.toList
|> printfn "%A"
