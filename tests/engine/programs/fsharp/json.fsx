open System.Text.Json

type Song = { Title: string; Seconds: int }

let json = JsonSerializer.Serialize { Title = "Blue"; Seconds = 180 }
printfn "%s" json
printfn "%d" (JsonDocument.Parse(json).RootElement.GetProperty("Seconds").GetInt32())
