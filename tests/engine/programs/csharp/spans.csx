Span<int> squares = stackalloc int[6];
for (var index = 0; index < squares.Length; index++)
    squares[index] = index * index;
squares[1..4].Reverse();
Console.WriteLine(string.Join(",", squares.ToArray()));

var date = "2024-03-15".AsSpan();
Console.WriteLine(int.Parse(date[..4]) + int.Parse(date.Slice(5, 2)));

ref var last = ref squares[^1];
last *= 2;
Console.WriteLine(Sum(squares));

static int Sum(params ReadOnlySpan<int> values)
{
    var total = 0;
    foreach (var value in values)
        total += value;
    return total;
}
