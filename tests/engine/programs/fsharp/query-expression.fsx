let people = [ "Ann", 31; "Bob", 17; "Cy", 45 ]

query {
    for name, age in people do
        where (age >= 18)
        sortByDescending age
        select name
}
|> Seq.iter (printfn "%s")
