// Solar system
// Drag to fly around planets and their moons.
#r "Twosharp.Game3D"
open Twosharp.Game3D
open Twosharp.Scenes
open Twosharp.UI

// Try: let a year pass in 2 seconds.
let year = 10.0

let scene = Scene(HasStars = true)
scene.Background <- Color.FromHex "#05060F"
scene.Camera.MoveTo(0, 20, 15)

let sun = SphereNode(1.6, Color = Colors.Gold)
sun.Material <- Material.Glowing
let light = PointLight(CastsShadows = false)
scene.Add(sun, light, AmbientLight 0.45)

// See-through shells make the sun's halo.
for radius in [ 1.75; 2.0 ] do
    let halo = SphereNode(radius, Opacity = 0.2)
    halo.Color <- Colors.Orange
    halo.Material <- Material.Glowing
    sun.Add halo

// A child of a turning node goes in a circle.
let orbit (centre: Node) distance years node =
    let time = years * year
    let turn = Actions.RotateBy(0, 360, 0, time)
    let arm = Node(RotationY = distance * 250.)
    arm.Add(node: Node)
    node.X <- distance
    arm.Run(Actions.Forever turn)
    centre.Add arm

let addPlanet radius color distance years =
    let planet = SphereNode(radius)
    planet.Color <- color
    orbit sun distance years planet

    let path = TorusNode(distance, 0.02)
    path.Material <- Material.Glowing
    path.Opacity <- 0.25
    scene.Add path
    planet

// Radius, colour, distance, years per orbit.
let mercury = addPlanet 0.2 Colors.Gray 2.4 0.24
let venus = addPlanet 0.4 Colors.Gold 3.2 0.62
let earth = addPlanet 0.5 Colors.Blue 4.4 1.0
let mars = addPlanet 0.35 Colors.Red 5.6 1.9
let jupiter = addPlanet 0.9 Colors.Orange 7. 12.
let saturn = addPlanet 0.7 Colors.Gold 9.0 29.

orbit earth 0.75 0.08 (SphereNode 0.13)
jupiter.Material <- Material Texture.Stripes
saturn.Material <- Material Texture.Stripes

let rings = TorusNode(1.15, 0.25, ScaleY = 0.05)
rings.RotationZ <- 25
saturn.Add rings

scene.Show()
