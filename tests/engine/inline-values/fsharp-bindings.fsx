let sq x = x * x // => x = 4 → 16
sq 4 // => 16
let first, second = 1, "two" // => first = 1, second = "two"
let mutable total = 0 // => 0
for i in 0 .. 99 do // => i = 0, 1, 2 … 99 (100×)
    total <- total + i // => total = 0, 1, 3 … 4950 (100×)
for i in 1 .. 2 .. 5 do // => i = 1, 3, 5
    ()
for word in [ "a"; "b" ] do // => word = "a", "b"
    printfn "%s" word // =>

let rec factorial n product = // => n = 5, 4, 3, 2, 1; product = 1, 5, 20, 60, 120
    if n <= 1 then product // => 120
    else factorial (n - 1) (product * n)
factorial 5 1 // => 120

let describe count = // => count = 2
    let size = // => "many"
        if count > 1 then
            "many"
        else
            "one"
    match count with
    | 0 -> "none"
    | other -> size + string other // => other = 2 → "many2"
describe 2 // => "many2"

let classify pair =
    match pair with
    | 0, _ -> "zero" // =>
    | a, b when a > b && b > 0 -> "descending" // => a = 2, b = 1 → "descending"
    | c, _ when (c < 0) -> // => c = -1
        "negative"
    | _ -> "other"
List.map classify [ 2, 1; -1, 0; 1, 2 ] // => ["descending"; "negative"; "other"]
let getSign = function
    | 0 -> "zero"
    | n when n < 0 -> "negative" // => n = -1 → "negative"
    | _ -> "positive"
getSign -1 // => "negative"
match total with // => "large"
| small when small < 10 -> "small" // =>
| _ -> "large" // =>

if total > 0 then // => "positive"
    "positive"
else
    "negative" // =>

let evens = // => [2; 4]
    [ 1; 2; 3 ] // => [1; 2; 3]
    |> List.map (fun x -> x + 1) // => [2; 3; 4]
    |> List.filter (fun x -> x % 2 = 0) // => x = 2, 3, 4 → true, false, true

let scores = [| 1; 2 |] // => [|1; 2|]
scores[0] <- 5 // => 5

type Counter(start: int) = // => start = 1
    let mutable count = start // => 1
    member _.Add step = // => step = 2
        count <- count + step // => 3
let counter = Counter 1 // => Counter { count = 1 }
counter.Add 2

let computation = async {
    let! value = async { return 1 } // => 1
    let next = value + 1 // => 2
    return next }
Async.RunSynchronously computation // => 2

let increment, negate = (fun n -> n + 1), (fun n -> -n) // => n = 1 → 2, n = 5 → -5
increment 1 + negate 5 // => -3

type ListBuilder() =
    member _.Bind(items, next) = List.collect next items
    member _.Return item = [ item ]
let sums = ListBuilder() {
    let! left = [ 1 ] // => 1
    let! right = [ 2 ] // => 2
    do! [ () ] // =>
    return left + right }

let summing = task {
    let mutable sum = 0 // => 0
    for i in 1 .. 3 do
        do! System.Threading.Tasks.Task.Delay 1
        sum <- sum + i // => sum = 1, 3, 6
    return sum }
summing.Result // => 6

let agent = MailboxProcessor<AsyncReplyChannel<int>>.Start(fun inbox ->
    let rec loop () = async {
        let! reply = inbox.Receive() // => AsyncReplyChannel<int>
        reply.Reply 1
        return! loop () }
    loop ())
agent.PostAndReply id // => 1

// A tail call has no result to show, so a lone input keeps its name.
let greet name = sprintf "Hi %s" name // => name = "Ann"
greet "Ann" // => "Hi Ann"
let report count =
    match count with
    | Some n -> sprintf "got %d" (n * 2) // => n = 4
    | None -> "nothing" // =>
report (Some 4) // => "got 8"
