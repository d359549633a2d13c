type IShape =
    abstract Area: float
    abstract Name: string

type Square(side: float) =
    interface IShape with
        member _.Area = side * side
        member _.Name = "square"

let createCircle radius =
    { new IShape with
        member _.Area = System.Math.PI * radius * radius
        member _.Name = "circle"
    }

for shape in List.sortBy (fun (shape: IShape) -> shape.Area) [ Square 2.0; createCircle 1.0 ] do
    printfn "%s %.2f %b" shape.Name shape.Area (shape :? Square)
