// Loops
// Repeat work with for and while.

// Try: grow a taller tree.
var height = 6;

// for counts: start; test; step.
for (var row = 0; row < height; row++)
{
    var gap = "".PadLeft(height - row);
    var width = row * 2 + 1;
    var leaves = new string('*', width);
    Console.WriteLine(gap + leaves);
}
Console.Write("".PadLeft(height));
Console.WriteLine("|");

// while repeats until its test fails.
// How many times must paper be folded
// before it reaches the Moon?
var metres = 0.0001;
var folds = 0;
while (metres < 384_400_000)
{
    metres *= 2;
    folds++;
}
Console.WriteLine($"{folds} folds!");
