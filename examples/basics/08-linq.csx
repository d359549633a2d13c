// LINQ
// Filter, sort and sum data in a few lines.

(string Name, int Km, bool Rings)[]
    all =
[
    ("Mercury", 4_879, false),
    ("Venus", 12_104, false),
    ("Earth", 12_742, false),
    ("Mars", 6_779, false),
    ("Jupiter", 139_820, true),
    ("Saturn", 116_460, true),
    ("Uranus", 50_724, true),
    ("Neptune", 49_244, true),
];

// Try: raise the limit to 60_000.
var limit = 13_000;

// p => ... is a nameless function.
var small = all
    .Where(p => p.Km < limit)
    .OrderBy(p => p.Km)
    .Select(p => p.Name)
    .ToList();

var ringed = all.Count(p => p.Rings);
var widest = all.MaxBy(p => p.Km).Name;
var average = all.Average(p => p.Km);

Console.WriteLine(
    string.Join(" < ", small));
