// Pattern matching
// Pick a case by the shape of a value.

// Try: play with 7 instead of 5.
let buzz = 5

// The first pattern that fits wins.
// _ fits anything.
let say n =
    match n % 3, n % buzz with
    | 0, 0 -> "FizzBuzz"
    | 0, _ -> "Fizz"
    | _, 0 -> "Buzz"
    | _ -> string n

let fifteen = say 15

// Patterns can take a list apart, too.
let describe names =
    match names with
    | [] -> "Nobody is here"
    | [ one ] -> $"{one} is alone"
    | first :: rest ->
        $"{first} + {rest.Length} more"

let party = describe [ "Ada"; "Bo" ]

for n in 1..15 do
    printf "%s " (say n)
