type Thermometer() =
    let changed = Event<int>()

    [<CLIEvent>]
    member _.Changed = changed.Publish

    member _.Report degrees = changed.Trigger degrees

let thermometer = Thermometer()

let subscription =
    thermometer.Changed
    |> Observable.filter (fun degrees -> degrees > 0)
    |> Observable.pairwise
    |> Observable.subscribe (printfn "%A")

List.iter thermometer.Report [ 3; -1; 5; 8 ]
subscription.Dispose()
thermometer.Report 9
