// Plots
// Line, bar and scatter charts of your data.
#r "Twosharp.Drawing"
open System
open Twosharp.Drawing
open Twosharp.UI

// Try: a damping of 0.0, or 1000 rolls.
let damping = 0.25
let rolls = 200

let decay time = exp (-damping * time)
let swing time = decay time * cos (3.0 * time)

let spring =
    Plot()
        .AddFunction(swing, 0, 10, "Position")
        .AddFunction(decay, 0, 10, "Limit")

// The same seed gives the same numbers.
let random = Random 1
let roll () = random.Next(1, 7)
let sums =
    List.init rolls (fun _ -> roll () + roll ())

let countOf total =
    sums |> List.filter ((=) total)
    |> List.length |> float

let totals = [ 2..12 ]
let dice =
    Plot().AddBars(
        List.map string totals,
        List.map countOf totals)

// Seeds turn by the golden angle.
let seed index =
    let angle = 2.39996 * float index
    let radius = sqrt (float index)
    Point(
        radius * cos angle, radius * sin angle)

let flower =
    Plot().AddScatter(List.init 200 seed)

let card (title: string) (plot: Plot) =
    Card(Label(title, IsBold = true), plot)

let content =
    VerticalStackLayout(
        card "A spring" spring,
        card "The sum of two dice" dice,
        card "Sunflower seeds" flower)
App.Show(Page("Plots", content))
