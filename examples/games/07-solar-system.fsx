// Solar system
// Drag to fly around planets and their moons.
#r "Twosharp.Game3D"
open Twosharp.Game3D
open Twosharp.Scenes
open Twosharp.UI

// Try: let a year pass in 2 seconds.
let year = 10.0

let scene = Scene(HasStars = true)
scene.Background <- Color(5, 6, 15)
scene.Camera.MoveTo(0, 20, 15)

let sun = SphereNode 1.6
sun.Color <- Colors.Gold
sun.Material <- Material.Glowing
let light = PointLight()
light.CastsShadows <- false
scene.Add(sun, light, AmbientLight 0.45)

// See-through shells make a halo.
for radius in [ 1.75; 2.0 ] do
    let halo = SphereNode radius
    halo.Opacity <- 0.2
    halo.Color <- Colors.Orange
    halo.Material <- Material.Glowing
    sun.Add halo

let spin seconds =
    Actions.RotateBy(0, 360, 0, seconds)

// A child of a turning node orbits it.
let orbit centre distance years node =
    let arm = Node()
    arm.RotationY <- distance * 250.0
    arm.Add(node: Node)
    node.X <- distance
    let time = years * year
    arm.Run(Actions.Forever(spin time))
    (centre: Node).Add arm

let add radius distance years color =
    let planet = SphereNode(radius)
    planet.Color <- color
    orbit sun distance years planet

    let path = TorusNode(distance, 0.02)
    path.Material <- Material.Glowing
    path.Opacity <- 0.25
    scene.Add path
    planet

// Radius, distance, years per orbit.
let mercury =
    add 0.2 2.4 0.24 Colors.Gray
let venus = add 0.4 3.2 0.6 Colors.Gold
let earth = add 0.5 4.4 1.0 Colors.Blue
let mars = add 0.35 5.6 1.9 Colors.Red
let jupiter = add 0.9 7 12 Colors.Orange
let saturn = add 0.7 9 29 Colors.Gold

orbit earth 0.75 0.08 (SphereNode 0.13)
let bands = Material Texture.Stripes
jupiter.Material <- bands
saturn.Material <- bands

let rings = TorusNode(1.15, 0.25)
rings.ScaleY <- 0.05
rings.RotationZ <- 25
saturn.Add rings

scene.Show()
