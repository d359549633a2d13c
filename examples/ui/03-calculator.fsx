// Calculator
// A grid of keys and one match expression.
#r "Twosharp.UI"
open Twosharp.UI

// Try: use Colors.Pink or Colors.Teal.
let accent = Colors.Orange

let display = Label("0", FontSize = 40)
display.TextAlignment <- Alignment.End

// The digits of the number being typed.
let mutable typed = "0"
// After "2 +", a function that adds 2.
let mutable pending: float -> float = id
let mutable hasOperand = false

let enter digits =
    hasOperand <- true
    typed <- digits
    display.Text <- digits

let show (value: float) next =
    typed <- "0"
    pending <- next
    display.Text <- $"%.10g{value}"

let press key =
    let value = float display.Text
    let result =
        if hasOperand then pending value
        else value
    hasOperand <- key = "±" || key = "%"
    match key with
    | "AC" -> show 0.0 id
    | "±" -> show (0.0 - value) pending
    | "%" -> show (value / 100.) pending
    | "=" -> show result id
    | "+" -> show result ((+) result)
    | "−" -> show result ((-) result)
    | "×" -> show result (( * ) result)
    | "÷" -> show result ((/) result)
    | "." when typed.Contains "." ->
        enter typed
    | _ when typed.Length >= 10 ->
        enter typed
    | "." -> enter (typed + ".")
    | _ when typed = "0" -> enter key
    | _ -> enter (typed + key)

let createKey (text: string) : View =
    let key = Button text
    key.FontSize <- 26
    key.CornerRadius <- 22
    key.Style <- ButtonStyle.Secondary
    if "+−×÷=".Contains text then
        key.BackgroundColor <- accent
    if text = "0" then
        key.ColumnSpan <- 2
    key.Clicked.Add(fun _ -> press text)
    key

let keys =
    [| "AC"; "±"; "%"; "÷"
       "7"; "8"; "9"; "×"
       "4"; "5"; "6"; "−"
       "1"; "2"; "3"; "+"
       "0"; "."; "=" |]
    |> Array.map createKey

let grid = Grid(4, keys, Grow = 1)
let top = VerticalStackLayout display
top.VerticalAlignment <- Alignment.End
top.Grow <- 1

App.Show(VerticalStackLayout(top, grid))
