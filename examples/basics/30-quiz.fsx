// Quiz
// Ask questions and read the answers.

open System

// Try: add a question of your own.
let questions =
    [ "What is 6 × 7?", "42"
      "Which planet is red?", "mars"
      "F# names a value with?", "let" ]

let ask (question, answer) =
    printfn "%s" question
    // The program waits for a line.
    let line = Console.ReadLine()
    let reply = line.Trim().ToLower()
    if reply = answer then
        printfn "Right!"
        1
    else
        printfn "It's %s." answer
        0

let score = List.sumBy ask questions
printfn $"{score} of {questions.Length}"
