// Decisions
// Choose what happens with if and switch.

// Try: change the hour and the weather.
var hour = 15;
var isRaining = false;

// && means "and", || "or", and ! "not".
var isDaytime = hour >= 7 && hour < 20;

// Only the branch that runs has values.
string plan;
if (!isDaytime)
    plan = "count the stars";
else if (isRaining)
    plan = "read a book";
else
    plan = "go to the park";

// switch takes the first case to fit.
var greeting = hour switch
{
    < 5 => "Good night",
    < 12 => "Good morning",
    < 18 => "Good afternoon",
    _ => "Good evening",
};

Console.WriteLine($"{greeting}!");
Console.WriteLine($"Let's {plan}.");
