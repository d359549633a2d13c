// Turtle tree
// A function that calls itself grows a tree.
#r "Twosharp.Drawing"
open Twosharp.Drawing
open Twosharp.UI

// Try: depth 5, or shrink 0.8.
let depth = 9
let shrink = 0.74

let canvas = Canvas(360, 400, Grow = 1)
let turtle = Turtle(canvas)
let leaf = Colors.Lime
let bark = Colors.Brown

// A branch is a line with two smaller
// branches at its end.
let rec branch level length angle =
    let start = turtle.Position
    let age = float level / float depth
    turtle.PenSize <- 1. + 9. * age ** 2
    turtle.PenColor <-
        Color.Lerp(leaf, bark, age)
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

let slider = Slider(5, 90, 24)
slider.Increment <- 1
slider.AccessibilityLabel <- "Angle"
slider.ValueChanged.Add draw
draw slider.Value

let hint = Label "Drag to bend the tree"
hint.TextColor <- Colors.SecondaryText
hint.TextAlignment <- Alignment.Center

let content =
    VerticalStackLayout(
        canvas, slider, hint)
App.Show(Page("Tree", content))
