// Variables
// Name a value and see it beside the line.

// Try: change the number of guests.
var guests = 6;
var slicesEach = 3;

// The grey text is each line's value.
var slices = guests * slicesEach;

// 8.0 keeps the fraction; 8 would not.
var pizzas = Math.Ceiling(slices / 8.0);

// Every value has a type.
decimal price = 9.50m;
decimal bill = price * (int)pizzas;
bool isParty = guests > 4;

// $"..." puts values into text.
Console.WriteLine($"{pizzas} pizzas");
Console.WriteLine($"They cost {bill}");
