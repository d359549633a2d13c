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

let dial = Canvas(300, 300, Grow = 1)
dial.TranslateBy(150, 150)
dial.FillColor <- Colors.Surface
dial.FillCircle(0, 0, 148)
dial.FontSize <- 24

// Each mark is drawn at the top, and then
// the canvas is turned for the next one.
dial.StrokeColor <- Colors.SecondaryText
for degrees in 0..markStep..359 do
    let isMajor = degrees % 30 = 0
    let inner = if isMajor then 124.0 else 133.0
    dial.SaveState()
    dial.RotateBy(float degrees)
    dial.DrawLine(0, -140, 0, -inner)
    if degrees % 90 = 0 then
        let name = string "NESW".[degrees / 90]
        dial.DrawString(
            name, 0, -98, Alignment.Center)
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
heading.TextAlignment <- Alignment.Center
let hint = Label("Hold the phone flat")
hint.TextAlignment <- Alignment.Center
hint.TextColor <- Colors.SecondaryText

let content =
    VerticalStackLayout(dial, heading, hint)
App.Show(Page("Compass", content))

// The field points north, so the dial turns
// to follow it.
Sensors.Magnetometer.Start(fun field ->
    let north =
        atan2 (float field.X) (float field.Y)
        |> Double.RadiansToDegrees
    dial.Rotation <- north
    let degrees = int (round (360.0 - north))
    heading.Text <- $"{degrees % 360}°")
