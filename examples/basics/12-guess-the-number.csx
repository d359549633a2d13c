// Guess the number
// Read what the player types in the console.

// Try: 1000 takes three more guesses.
var highest = 100;
var secret =
    Random.Shared.Next(1, highest + 1);

Console.WriteLine($"1 to {highest}?");

var tries = 0;
var guess = 0;
while (guess != secret)
{
    // The program waits for a line.
    var line = Console.ReadLine();
    if (!int.TryParse(line, out guess))
    {
        Console.WriteLine("A number?");
        continue;
    }

    tries++;
    if (guess < secret)
        Console.WriteLine("Higher!");
    else if (guess > secret)
        Console.WriteLine("Lower!");
}

Console.WriteLine($"{tries} tries!");
