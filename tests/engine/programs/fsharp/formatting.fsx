printfn "[%5d] [%-5d] [%05d] [%+d]" 42 42 42 42
printfn "[%8.3f] [%e] [%g] [%.0f]" 3.14159 12345.678 0.00001 2.5
printfn "[%10s] [%-10s] [%c] [%b] [%%]" "right" "left" 'c' true
printfn "%A" (1, "two", 3.0, '4', [ Some 5; None ], 6L, 7.0f)
printfn "%A" [ 1..120 ]
let price = 1234.5
printfn $"{price:F2} %.1f{price} {{braces}} {[ 1; 2 ]}"
Printf.kprintf (fun text -> printfn "%d" text.Length) "%s-%d" "ab" 12
