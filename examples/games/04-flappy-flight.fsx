// Flappy flight
// Tap to flap between the pipes.
#r "Twosharp.Game2D"
open Twosharp.Game2D
open Twosharp.Scenes
open Twosharp.UI

// Try: a wider gap or a stronger flap.
let gap = 180.0
let flap = 400.0

let scene = Scene(GravityY = -1300.0)
scene.Background <- Colors.Blue
scene.Horizon <- Color.FromHex "#BFE6FF"
let random = System.Random()

for x, y in [ 70, 470; 290, 250 ] do
    let cloud = SpriteNode Texture.Cloud
    cloud.Scale <- 2.4
    cloud.MoveTo(float x, float y)
    cloud.Opacity <- 0.8
    scene.Add cloud

let grass = RectangleNode(360, 60)
grass.Color <- Colors.Lime
grass.MoveTo(180, 30)
grass.ZIndex <- 1
grass.Body <- Body.Static()

let bird = SpriteNode(Texture.Bird, 44)
bird.Body <- Body.Dynamic()
let label = LabelNode("", 32)
label.ZIndex <- 1
label.MoveTo(180, 560)
scene.Add(grass, bird, label)

let mutable score = 0

let makePipe w h =
    SpriteNode(Texture.Pipe, w, h)

// side is 1 above the gap, -1 below.
let addPipe middle side =
    let pipe = makePipe 64.0 500.0
    pipe.Name <- "pipe"
    pipe.X <- 400
    let offset = gap / 2.0 + 250.0
    pipe.Y <- middle + side * offset
    let rim = makePipe 74.0 26.0
    rim.Y <- side * -237.0
    pipe.Add rim
    // A sensor is felt, but not solid.
    pipe.Body <- Body.Sensor()
    pipe.Run(
        Actions.MoveBy(-450, 0, 3),
        Actions.Remove())
    scene.Add pipe
    pipe

let addPipes () =
    let middle = random.Next(230, 450)
    addPipe middle 1.0 |> ignore
    let low = addPipe middle -1.0
    // By then, the bird has passed.
    low.Run(
        Actions.Wait 2.3,
        Actions.Call(fun () ->
            score <- score + 1
            label.Text <- string score
            scene.Play Sound.Coin))

let reset () =
    for pipe in scene.FindAll "pipe" do
        pipe.Remove()
    bird.MoveTo(100, 340)
    score <- 0
    label.Text <- "0"

let jump () =
    if scene.IsPaused then reset ()
    scene.IsPaused <- false
    // There is no way over the pipes.
    if bird.Y < 600 then
        bird.Body.SetVelocity(0, flap)
    scene.Play Sound.Jump

bird.OnContact(fun _ ->
    scene.IsPaused <- true
    label.Text <-
        $"Score {score}\nTap to retry"
    scene.Play Sound.Lose)

scene.OnUpdate(fun _ ->
    let rise = bird.Body.VelocityY
    bird.Rotation <- rise / 15.0)

scene.OnTouchDown(fun _ -> jump ())
scene.OnKeyDown(fun _ -> jump ())
scene.Every(1.6, addPipes)

reset ()
label.Text <- "Tap to flap"
scene.IsPaused <- true
scene.Show()
