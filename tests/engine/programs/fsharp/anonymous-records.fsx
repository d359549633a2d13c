let book = {| Title = "Emma"; Year = 1815 |}
let reissue = {| book with Year = 2003; Pages = 474 |}
let corner = struct {| X = 1; Y = 2 |}
printfn "%A" book
printfn "%A" reissue
printfn "%b %d" (book = {| Year = 1815; Title = "Emma" |}) (corner.X + corner.Y)
