type Message =
    | Add of int
    | GetTotal of AsyncReplyChannel<int>

let agent =
    MailboxProcessor.Start(fun inbox ->
        let rec loop total =
            async {
                match! inbox.Receive() with
                | Add amount -> return! loop (total + amount)
                | GetTotal reply ->
                    reply.Reply total
                    return! loop total
            }

        loop 0)

for amount in 1..4 do
    agent.Post(Add amount)

printfn "%d" (agent.PostAndReply GetTotal)
