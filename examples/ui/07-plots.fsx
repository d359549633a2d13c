// Plots
// Line, bar and scatter charts of your data.
#r "Twosharp.Drawing"
open System
open Twosharp.Drawing
open Twosharp.UI

// Try: damping 0.05, or 1000 rolls.
let damping = 0.25
let rolls = 200

let decay t = exp (-damping * t)
let swing t = decay t * cos (3.0 * t)

let spring =
    Plot()
     .AddFunction(swing, 0, 10, "Swing")
     .AddFunction(decay, 0, 10, "Limit")

// The same seed gives the same numbers.
let random = Random 1
let roll () = random.Next(1, 7)
let sums =
    [ for _ in 1..rolls ->
        roll () + roll () ]

let countOf total =
    sums
    |> List.filter ((=) total)
    |> List.length
    |> float

let totals = [ 2..12 ]
let dice =
    Plot().AddBars(
        List.map string totals,
        List.map countOf totals)

// Seeds turn by the golden angle.
let seed index =
    let angle = 2.39996 * float index
    let r = sqrt (float index)
    Point(r * cos angle, r * sin angle)

let seeds = List.init 200 seed
let flower = Plot().AddScatter seeds

let card title (plot: Plot) =
    let label = Label(Text = title)
    label.IsBold <- true
    Card(label, plot)

let content =
    VerticalStackLayout(
        card "A spring" spring,
        card "The sum of two dice" dice,
        card "Sunflower seeds" flower)
App.Show(Page("Plots", content))
