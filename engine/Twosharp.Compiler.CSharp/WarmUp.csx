using System.Text;

var count = 2 + 3;
double ratio = count / 4.0;
string title = $"{count} items, {ratio:F1} each" + '!';
int[] sizes = { 3, 1, 2 };
var items = new List<Item> { new("pen", 1.5m), new Item("ink", 4m) with { Kind = Kind.Refill } };
var totals = new Dictionary<string, decimal>();
foreach (var item in items.Where(item => item.Price > 1).OrderBy(item => item.Name))
    totals[item.Name] = item.Price * count;
for (var index = 0; index < sizes.Length; index++)
{
    if (sizes[index] % 2 == 0 && !totals.TryGetValue("pen", out var total))
        continue;
    count += Math.Max(sizes[index], 2);
}
var (low, high) = (sizes.Min(), sizes.Sum(size => size * 2));
var groups =
    from item in items
    group item by item.Kind into kind
    select new { kind.Key, Count = kind.Count() };
Console.WriteLine(string.Join(", ", groups));
try
{
    Console.WriteLine(await new Shelf<Item>(items).CountAsync());
}
catch (InvalidOperationException exception)
{
    Console.WriteLine(exception.Message);
}
Square(count);
count / 2;

int Square(int value) => value * value;

enum Kind
{
    Tool,
    Refill,
}

record Item(string Name, decimal Price, Kind Kind = Kind.Tool);

interface IShelf
{
    int Count { get; }
}

struct Slot
{
    public int Row,
        Column;
}

/// <summary>Holds items.</summary>
class Shelf<T>(List<T> items) : IShelf
{
    private readonly StringBuilder log = new();

    public event Action? Changed;

    public int Count => items.Count;

    public string Label { get; set; } = "shelf";

    public async Task<int> CountAsync()
    {
        await Task.Delay(1);
        Changed?.Invoke();
        return Count;
    }

    public IEnumerable<T> Take(int limit)
    {
        var taken = 0;
        while (taken < limit)
            yield return items[taken++];
    }

    public override string ToString()
    {
        var width = 10;
        switch (Label)
        {
            case "shelf":
                log.Append(Label.PadLeft(width));
                break;
            default:
                throw new InvalidOperationException("Unknown label");
        }
        return Count switch
        {
            0 => "empty",
            > 9 => "full",
            _ => log.ToString(),
        };
    }
}
