type Shape = Circle of float | Rectangle of float * float | Empty
type Person = { Name: string; Age: int option }
type Tree<'T> = Leaf | Node of Tree<'T> * 'T * Tree<'T>
type Id = Id of int
type Color = Red | Green
[<Struct>] type Token = Number of number: int | Word of word: string

2.0, 1.5f, 3L, 2.5M, 'c', "text" // => (2.0, 1.5f, 3L, 2.5M, 'c', "text")
[ Circle 2.0; Rectangle(1.0, 2.0); Empty ] // => [Circle 2.0; Rectangle (1.0, 2.0); Empty]
{ Name = "Ada"; Age = None } // => { Name = "Ada"; Age = None }
{| Size = 1 |} // => {| Size = 1 |}
Node(Leaf, 1, Leaf) // => Node (Leaf, 1, Leaf)
Id 3, Green, Word "x" // => (Id 3, Green, Word "x")
Some(Some 1), ValueSome 2, (Ok 1: Result<int, string>) // => (Some (Some 1), ValueSome 2, Ok 1)
let missing: int option = None // => None
[| 1; 2 |], set [ 2; 1 ], Map [ "a", 1 ] // => ([|1; 2|], set [1; 2], map [("a", 1)])
dict [ 1, 2 ], ResizeArray [ 1 ] // => (dict [(1, 2)], seq [1])
struct (1, 2) // => struct (1, 2)
let counter = ref 0 // => { contents = 0 }
Seq.initInfinite id // => int seq
let digits = [| 1 .. 3 |] // => [|1; 2; 3|]
Some(fun (x: int) -> x) // => Some <fun>
{ new System.IDisposable with member _.Dispose() = () } // => IDisposable
let wrap item = [ item ] // => item = None → [None]
wrap missing
exception Rejected of code: int
Rejected 1 // => Rejected 1
