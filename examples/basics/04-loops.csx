// Loops
// Repeat work with for and while.

// Try: grow a taller tree.
var height = 6;

// for counts: start; keep going while; step.
for (var row = 0; row < height; row++)
{
    var gap = new string(' ', height - row);
    var leaves = new string('*', row * 2 + 1);
    Console.WriteLine(gap + leaves);
}
Console.WriteLine("|".PadLeft(height + 1));

// while repeats as long as its test is true.
// How often must paper be folded in half
// before it reaches the Moon?
var metres = 0.0001;
var folds = 0;
while (metres < 384_400_000)
{
    metres *= 2;
    folds++;
}
Console.WriteLine($"Just {folds} folds.");
