// Quiz
// Ask questions and read the answers.

// Try: add a question of your own.
let questions =
    [ "What is 6 × 7?", "42"
      "Which planet is red?", "mars"
      "Which word names a value in F#?", "let" ]

let ask (question, answer) =
    printfn "%s" question
    // The program waits here for a line.
    let reply = System.Console.ReadLine()
    if reply.Trim().ToLower() = answer then
        printfn "Right!"
        1
    else
        printfn "It's %s." answer
        0

let score = List.sumBy ask questions
printfn "%d out of %d" score questions.Length
