(int Min, int Max) GetRange(params int[] values) => (values.Min(), values.Max());

var (low, high) = GetRange(4, 9, 2);
(low, high) = (high, low);
Console.WriteLine($"{low} {high} {GetRange(1, 5)} {GetRange(1, 5) == (1, 5)}");

var visited = new HashSet<(int, int)> { (0, 0), (0, 1) };
Console.WriteLine(visited.Contains((0, 1)));

var (hours, _) = new Duration(135);
Console.WriteLine(hours);

class Duration(int totalMinutes)
{
    public void Deconstruct(out int hours, out int minutes)
    {
        hours = totalMinutes / 60;
        minutes = totalMinutes % 60;
    }
}
