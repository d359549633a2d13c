// Calculator
// A grid of keys and one update function.
#r "Twosharp.UI"
open Twosharp.UI

// Try: use Colors.Pink or Colors.Teal.
let accent = Colors.Orange

// Pending waits for the next number: after
// "2 +" it is a function that adds 2.
type State =
    { Text: string
      IsTyping: bool
      Pending: float -> float }

let show (value: float) pending =
    { Text = value.ToString "G10"
      IsTyping = false
      Pending = pending }

let operators: Map<_, float -> float -> float> =
    Map [ "+", (+); "−", (-)
          "×", ( * ); "÷", (/) ]

// Returns the state after one key press.
let update state key =
    let value = float state.Text
    let result = state.Pending value
    let typing text =
        { state with
            Text = text
            IsTyping = true }
    let typed =
        if state.IsTyping then state.Text
        else "0"
    match key with
    | "AC" -> show 0.0 id
    | "±" -> show (0.0 - value) state.Pending
    | "%" -> show (value / 100.0) state.Pending
    | "=" -> show result id
    | _ when operators.ContainsKey key ->
        show result (operators[key] result)
    | "." when typed.Contains "." -> state
    | _ when typed.Length >= 10 -> state
    | _ when typed = "0" && key <> "." ->
        typing key
    | _ -> typing (typed + key)

let display = Label("0", FontSize = 46)
display.TextAlignment <- Alignment.End
let mutable state = show 0.0 id

let createKey (key: string) : View =
    let button = Button(key, FontSize = 26)
    button.CornerRadius <- 22
    if "+−×÷=".Contains key then
        button.BackgroundColor <- accent
    else
        button.Style <- ButtonStyle.Secondary
    if key = "0" then button.ColumnSpan <- 2
    button.Clicked.Add(fun _ ->
        state <- update state key
        display.Text <- state.Text)
    button

let keys =
    "AC ± % ÷ 7 8 9 × 4 5 6 − 1 2 3 + 0 . ="
        .Split(' ')
    |> Array.map createKey

let grid = Grid(4, keys, Spacing = 10, Grow = 1)
let top = VerticalStackLayout(display, Grow = 1)
top.VerticalAlignment <- Alignment.End

App.Show(VerticalStackLayout(top, grid))
