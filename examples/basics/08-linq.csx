// LINQ
// Filter, sort and sum data in a few lines.

var planets = new[]
{
    (Name: "Mercury", Km: 4_879, Rings: false),
    (Name: "Venus", Km: 12_104, Rings: false),
    (Name: "Earth", Km: 12_742, Rings: false),
    (Name: "Mars", Km: 6_779, Rings: false),
    (Name: "Jupiter", Km: 139_820, Rings: true),
    (Name: "Saturn", Km: 116_460, Rings: true),
    (Name: "Uranus", Km: 50_724, Rings: true),
    (Name: "Neptune", Km: 49_244, Rings: true),
};

// Try: raise the limit to 60_000.
var limit = 13_000;

// p => ... is a small, nameless function.
var small = planets
    .Where(p => p.Km < limit)
    .OrderBy(p => p.Km)
    .Select(p => p.Name)
    .ToList();

var ringed = planets.Count(p => p.Rings);
var widest = planets.MaxBy(p => p.Km).Name;
var average = planets.Average(p => p.Km);

Console.WriteLine(string.Join(" < ", small));
