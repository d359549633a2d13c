// Objects
// Classes keep state behind their members.

type PiggyBank(goal: int) =
    // Only a mutable value can change.
    let mutable coins = 0

    member _.Coins = coins
    member _.IsFull = coins >= goal

    member _.Add(amount) =
        coins <- coins + amount

// Try: save up for something bigger.
let bank = PiggyBank(50)

let mutable week = 0
while not bank.IsFull do
    week <- week + 1
    bank.Add(week * 2)
    printfn "%d: %d" week bank.Coins

// Add bank to Watch to look inside it.
let saved = bank.Coins
