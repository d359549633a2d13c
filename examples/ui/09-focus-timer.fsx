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
let mutable rest = total

let ring = Canvas(300, 300, Grow = 1)
ring.TranslateBy(150, 150)
ring.StrokeSize <- 16
ring.FontSize <- 60

let draw () =
    let time = rest.ToString @"mm\:ss"
    let sweep = 360.0 * (rest / total)
    ring.Clear()
    ring.StrokeColor <- Colors.Surface
    ring.DrawCircle(0, 0, 130)
    ring.StrokeColor <- Colors.Red
    ring.DrawArc(0, 0, 130, 0, sweep)
    ring.DrawString(
        time, 0, 21, Alignment.Center)
    ring.AccessibilityLabel <- time

let start = Button("Start", Height = 56)
let mutable isRunning = false

let setRunning on =
    isRunning <- on
    start.Text <-
        if on then "Pause" else "Start"

let reset () =
    rest <- total
    setRunning false
    draw ()

let tick () =
    if isRunning then
        rest <- rest - second
        draw ()
    if rest <= TimeSpan.Zero then
        reset ()
        App.DisplayAlertAsync "Break!"
        |> ignore

// The timer calls tick once a second.
let timer = App.StartTimer(second, tick)
start.Clicked.Add(fun _ ->
    setRunning (not isRunning))

let again = Button("Reset", reset)
again.Style <- ButtonStyle.Secondary
draw ()

let keys = Grid(2, again, start)
let content =
    VerticalStackLayout(ring, keys)
App.Show(Page("Focus", content))
