import type { EditableProgram } from './edits';

const SHAPES = `enum Size { Small = 1, Large = 5 }
record Item(string Name, int Count);
class Shelf
{
    public const int Capacity = 20;
    static readonly int[] Weights = { 4, 6, 11 };
    int used = 2;
    public string Label { get; set; } = "shelf";
    public Shelf(int reserved = 3) { used += reserved; }
    public int Free => Capacity - used;
    public int Add(Item item)
    {
        var weight = Weights[item.Count % 3] * item.Count;
        if (weight > 50) return -1;
        used += weight;
        return used;
    }
    public static string Describe(int count) => count switch { 0 => "none", 7 => "week", _ => "some" };
    public static string Describe(object value) => "object";
    public IEnumerable<int> Steps(int limit)
    {
        for (var step = 0; step < limit; step += 40) yield return step * 2;
    }
    public async Task<double> Measure(double scale)
    {
        await Task.Yield();
        Func<double, double> grow = size => size * 1.5 + scale;
        return grow(used);
    }
}
`;

const STATEMENTS = `const int Offset = 4;
byte level = 100;
var shelf = new Shelf();
var total = shelf.Add(new Item("nail", 2)) + Offset * 3;
var isFull = false;
if (true && total > 10) isFull = shelf.Free < 5;
var names = new[] { "b", "c" }.Select(name => name + 'x').ToList();
int Twice(int value) => value * 2;
var steps = shelf.Steps(90).Sum(step => step / 2);
var size = await shelf.Measure(0.25);
Console.WriteLine($"{total} {isFull} {Twice(level)} {steps} {size} {(int)Size.Large}");
Console.WriteLine(Shelf.Describe(7) + " " + shelf.Label + "!" + string.Join(",", names));
`;

const ALTERNATIVES: [string, string][] = [
  ['used += weight;', 'used -= weight; var spare = used;'],
  ['used += weight;', 'int unused; used = used + weight;'],
  ['return used;', 'return used / item.Count;'],
  ['return used;', 'return missing;'],
  ['public int Free', 'public long Free'],
  ['public const int Capacity', 'public static int Capacity'],
  ['Describe(int count)', 'Describe(long count)'],
  ['public static string Describe(int', 'static string Describe(int'],
  ['yield return step', 'yield return limit - step'],
  ['size => size *', 'size => used + size *'],
  ['return grow(used);', 'return new[] { used }.Select(count => grow(count)).First();'],
  ['{ used += reserved; }', '{ used = reserved; }'],
  ['=> Capacity - used', '=> new { Capacity, used }.Capacity'],
  ['int Twice(int value) => value', 'int Twice(int value) => Offset + value'],
  ['var isFull', 'bool isFull'],
  ['.ToList()', '.Reverse().ToArray()'],
  ['record Item(', 'record struct Item('],
];

export const CSHARP_PROGRAMS: EditableProgram[] = [
  {
    name: 'C# script',
    files: { 'Main.csx': STATEMENTS + SHAPES, 'notes.txt': 'note 1' },
    optionalPath: 'notes.txt',
    alternatives: ALTERNATIVES,
  },
  {
    name: 'C# project',
    files: {
      'Program.cs': STATEMENTS,
      'Shelf.cs': SHAPES.replace('class Shelf', 'partial class Shelf'),
      'Audit.cs': 'partial class Shelf\n{\n    static Shelf() { Console.WriteLine("audit " + 12); }\n}\n',
    },
    optionalPath: 'Audit.cs',
    alternatives: ALTERNATIVES,
  },
];
