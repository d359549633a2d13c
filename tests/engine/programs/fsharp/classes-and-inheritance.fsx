[<AbstractClass>]
type Animal(name: string) =
    static let mutable count = 0
    do count <- count + 1
    static member Count = count
    abstract Sound: string
    abstract Describe: unit -> string
    default this.Describe() = $"{name} says {this.Sound}"

type Dog(name) =
    inherit Animal(name)
    new() = Dog "Rex"
    override _.Sound = "woof"
    override _.Describe() = base.Describe() + "!"

let animals: Animal list = [ Dog(); Dog "Fido" ]

for animal in animals do
    printfn "%s" (animal.Describe())

printfn "%d" Animal.Count
