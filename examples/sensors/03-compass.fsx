// Compass
// Find north with the magnetic field.
#r "Twosharp.Devices"
#r "Twosharp.Drawing"
open System
open Twosharp.Devices
open Twosharp.Drawing
open Twosharp.UI

// Try: a mark every 30 degrees.
let markStep = 5
let center = Alignment.Center

let dial = Canvas(300, 300, Grow = 1)
dial.TranslateBy(150, 150)
dial.FillColor <- Colors.Surface
dial.FillCircle(0, 0, 148)
dial.FontSize <- 24
dial.StrokeColor <- Colors.SecondaryText

// The canvas turns, so that each mark
// can be drawn at the top.
for angle in 0..markStep..359 do
    dial.SaveState()
    dial.RotateBy(float angle)
    dial.DrawLine(0, -140, 0, -133)
    if angle % 30 = 0 then
        dial.DrawLine(0, -140, 0, -124)
    if angle % 90 = 0 then
        let name = "NESW".[angle / 90]
        dial.DrawString(
            string name, 0, -98, center)
    dial.RestoreState()

let drawNeedle color (tip: float) =
    dial.FillColor <- color
    DrawingPath()
        .MoveTo(-13, 0)
        .LineTo(0, tip)
        .LineTo(13, 0)
    |> dial.FillPath

drawNeedle Colors.Red -84.0
drawNeedle Colors.Gray 84.0

let heading = Label("0°", FontSize = 56)
heading.TextAlignment <- center
let hint = Label "Hold the phone flat"
hint.TextAlignment <- center
hint.TextColor <- Colors.SecondaryText

let content =
    VerticalStackLayout(
        dial, heading, hint)
App.Show(Page("Compass", content))

// The field points north, so the dial
// turns to follow it.
Sensors.Magnetometer.Start(fun field ->
    let north =
        atan2 field.X field.Y
        |> float
        |> Double.RadiansToDegrees
    dial.Rotation <- north
    let angle = int (360.5 - north)
    heading.Text <- $"{angle % 360}°")
