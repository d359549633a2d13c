// Focus timer
// A countdown with a ring that empties.
#r "Twosharp.Drawing"
open System
open Twosharp.Drawing
open Twosharp.UI

// Try: 0.1 minutes, to see how it ends.
let minutes = 25.0

let total = TimeSpan.FromMinutes minutes
let second = TimeSpan.FromSeconds 1.0
let mutable remaining = total

let canvas = Canvas(300, 300, Grow = 1)
canvas.StrokeSize <- 16
canvas.FontSize <- 60

let draw () =
    let time = remaining.ToString @"mm\:ss"
    let sweep = 360.0 * (remaining / total)
    canvas.Clear()
    canvas.StrokeColor <- Colors.Surface
    canvas.DrawCircle(150, 150, 130)
    canvas.StrokeColor <- Colors.Red
    canvas.DrawArc(150, 150, 130, 0, sweep)
    canvas.DrawString(
        time, 150, 171, Alignment.Center)
    canvas.AccessibilityLabel <- time

let start = Button("Start", Height = 56)
let mutable isRunning = false

let setRunning value =
    isRunning <- value
    start.Text <-
        if value then "Pause" else "Start"

let reset () =
    remaining <- total
    setRunning false
    draw ()

let tick () =
    if isRunning then
        remaining <- remaining - second
        draw ()
    if remaining <= TimeSpan.Zero then
        reset ()
        App.DisplayAlertAsync "Take a break"
        |> ignore

// The timer calls tick once a second.
let timer = App.StartTimer(second, tick)
start.Clicked.Add(fun _ ->
    setRunning (not isRunning))

let again = Button("Reset", reset)
again.Style <- ButtonStyle.Secondary
draw ()

let keys = Grid(2, again, start)
let content = VerticalStackLayout(canvas, keys)
App.Show(Page("Focus", content))
