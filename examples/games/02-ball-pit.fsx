// Ball pit
// Drag to pour bouncing balls over the pegs.
#r "Twosharp.Game2D"
open Twosharp.Game2D
open Twosharp.Scenes
open Twosharp.UI

// Try: 0.0 is clay and 0.95 is rubber.
let bounce = 0.55

let scene = Scene()
scene.Horizon <- Colors.Indigo
let random = System.Random()
scene.AddWalls(top = false)

// A static body never falls.
for row in 0..3 do
    for column in 0 .. 3 - row % 2 do
        let peg = CircleNode(7.0)
        let shift = 45 + row % 2 * 45
        let x = shift + column * 90
        let y = 240 + row * 75
        peg.MoveTo(float x, float y)
        peg.Body <- Body.Static()
        scene.Add peg

let drop x y =
    let size = random.Next(22, 36)
    let ball =
        SpriteNode(Texture.Ball, size)
    let hue = scene.Time * 90.0
    ball.Color <-
        Color.FromHsl(hue, 0.85, 0.6)
    ball.X <- x + random.NextDouble()
    ball.Y <- y

    // A dynamic body falls and bounces.
    ball.Body <- Body.Dynamic(bounce)
    ball.Run(
        Actions.Wait 8.0,
        Actions.FadeOut 0.3,
        Actions.Remove())
    scene.Add ball

scene.Every(0.1, fun () ->
    // Every finger pours its own balls.
    for touch in scene.Touches do
        drop touch.X touch.Y)

scene.Every(0.25, fun () ->
    let sway = 120.0 * sin scene.Time
    drop (180.0 + sway) 670.0)

scene.Show()
