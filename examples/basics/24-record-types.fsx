// Record types
// Group values, and copy them with changes.

type Hero =
    { Name: string
      Level: int
      Health: int }

// The field names tell F# the type.
let hero =
    { Name = "Mira"
      Level = 1
      Health = 30 }

// A record never changes. "with" makes
// a copy.
let hit damage h =
    let health = h.Health - damage
    { h with Health = health }

let levelUp h =
    { h with Level = h.Level + 1 }

// Try: face a stronger monster.
let veteran = hero |> hit 12 |> levelUp

// The first record is as it was.
let healthBefore = hero.Health
let isAlive = veteran.Health > 0

printfn "%A" veteran
