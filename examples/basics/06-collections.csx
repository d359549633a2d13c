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

// A dictionary finds values by key.
Dictionary<string, int> counts = [];
foreach (var vote in votes)
{
    counts.TryAdd(vote, 0);
    counts[vote]++;
}

foreach (var (food, count) in counts)
{
    var bar = new string('█', count);
    Console.Write(food.PadRight(7));
    Console.WriteLine(bar);
}
