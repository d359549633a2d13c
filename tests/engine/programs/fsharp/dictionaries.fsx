open System.Collections.Generic

let counts = SortedDictionary<char, int>()

for letter in "mississippi" do
    counts[letter] <- counts.GetValueOrDefault letter + 1

for KeyValue(letter, count) in counts do
    printf "%c%d " letter count

let queue = Queue [ 1; 2 ]
queue.Enqueue 3
let capitals = dict [ "Peru", "Lima"; "Mali", "Bamako" ]
printfn "%d %s %b" (queue.Dequeue()) capitals["Peru"] (HashSet([ 1; 1 ]).Add 1)
