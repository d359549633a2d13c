// Turtle tree
// A function that calls itself grows a tree.
#r "Twosharp.Drawing"
open Twosharp.Drawing
open Twosharp.UI

// Try: a depth of 5, or a shrink of 0.8.
let depth = 9
let shrink = 0.74

let canvas = Canvas(360, 400, Grow = 1)
let turtle = Turtle(canvas)

// A branch is a line with two smaller
// branches at its end.
let rec branch level length angle =
    let start = turtle.Position
    let age = float level / float depth
    turtle.PenSize <- 1.0 + 9.0 * age * age
    turtle.PenColor <-
        Color.Lerp(
            Colors.Lime, Colors.Brown, age)
    turtle.Forward length
    if level > 1 then
        let next = length * shrink
        turtle.Left angle
        branch (level - 1) next angle
        turtle.Right(2.0 * angle)
        branch (level - 1) next angle
        turtle.Left angle
    turtle.Position <- start

let draw angle =
    canvas.Clear()
    turtle.Position <- Point(180, 380)
    branch depth 84.0 angle

let slider = Slider(5, 90, 24, Increment = 1)
slider.AccessibilityLabel <- "Angle"
slider.ValueChanged.Add draw
draw slider.Value

let hint = Label("Drag to bend the branches")
hint.TextColor <- Colors.SecondaryText
hint.TextAlignment <- Alignment.Center

let content =
    VerticalStackLayout(canvas, slider, hint)
App.Show(Page("Tree", content))
