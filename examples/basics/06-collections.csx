// Collections
// Keep many values in lists and dictionaries.

// A list keeps its items in order.
// Try: add some votes of your own.
List<string> votes =
[
    "pizza", "sushi", "pizza",
    "tacos", "pizza", "sushi",
];
votes.Add("curry");

// A dictionary finds a value by its key.
var counts = new Dictionary<string, int>();
foreach (var vote in votes)
{
    var count = counts.GetValueOrDefault(vote);
    counts[vote] = count + 1;
}

foreach (var (food, count) in counts)
{
    var bar = new string('█', count * 3);
    Console.WriteLine($"{food,-6} {bar}");
}
