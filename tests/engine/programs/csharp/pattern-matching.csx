string Describe(object? value) =>
    value switch
    {
        null => "nothing",
        int and (< 0 or > 100) => "out of range",
        int number when number % 2 == 0 => "even",
        string { Length: 0 } => "empty text",
        int[] and [var first, .., var last] => $"from {first} to {last}",
        Point(0, 0) => "origin",
        Point { X: > 0, Y: var height } => $"right, at {height}",
        (int, string label) => label,
        _ => value.GetType().Name,
    };

object?[] samples =
[
    null,
    -1,
    42,
    7,
    "",
    new[] { 1, 2, 3 },
    new Point(0, 0),
    new Point(2, 5),
    (1, "pair"),
    2.5,
];
foreach (var sample in samples)
    Console.WriteLine(Describe(sample));

record Point(int X, int Y);
