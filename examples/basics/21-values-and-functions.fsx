// Values and functions
// Name values and functions with let.

// Try: change the temperature.
let celsius = 21.0

// The grey text is each line's value.
let fahrenheit = celsius * 1.8 + 32.0

// A function is a let with parameters.
let toKelvin degrees = degrees + 273.15

// Calling one needs no brackets.
let kelvin = toKelvin celsius

// In F#, even if gives a value.
let advice =
    if celsius < 12.0 then "Take a coat"
    elif celsius < 24.0 then "Lovely"
    else "Find some shade"

printfn "%.0f °F. %s." fahrenheit advice
