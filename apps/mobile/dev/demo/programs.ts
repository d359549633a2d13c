// The source code that the demo states show.

/** Line 4 is empty, for typing. */
export const SAVINGS_SCRIPT = `var years = 2 + 3;
var balance = 1000m;
var rate = 0.05m;

for (var year = 1; year <= years; year++)
{
    balance = Grow(balance, rate);
}

var squares = Enumerable.Range(1, 8).Select(n => n * n).ToList();
Console.WriteLine($"Saved: {balance:F2}");

/// <summary>Adds one year of interest.</summary>
decimal Grow(decimal amount, decimal rate)
{
    return Math.Round(amount * (1 + rate), 2);
}
`;

export const SHAPES_SCRIPT = `type Shape =
    | Circle of radius: float
    | Square of side: float

let area shape =
    match shape with
    | Circle radius -> 3.14 * radius ** 2.0
    | Square side -> side * side

let shapes = [ Circle 1.0; Square 2.0 ]
shapes |> List.sumBy area
`;

/** Line 13 is empty, for typing. */
export const BANK_SCRIPT = `record Planet(string Name, double Mass);
class Account(string owner) {
  decimal balance = 120;
  public bool IsRich => balance > 1000;
  public override string ToString() => owner;
  public decimal Deposit(decimal amount,
    string note = "") => balance += amount;
}
var account = new Account("Ada");
var rain = new[] { 4, 9, 2, 7, 12, 5 };
Planet[] planets =
  [new("Earth", 1), new("Mars", 0.107)];

Console.WriteLine("Ready");
`;

/** Its variables hold an unfinished task, a property that throws and a lazy sequence. */
export const SPECIAL_VALUES_SCRIPT = `class Order {
  public int[] Prices = [];
  public int Highest => Prices.Max();
  public IEnumerable<int> Doubled => Prices.Select(price => price * 2);
}
var order = new Order();
var download = new TaskCompletionSource<string>().Task;
`;

export const LIVE_VALUES_SCRIPT = `var wave = Enumerable.Range(0, 5000).Select(n => Math.Sin(n / 20.0)).ToArray();
var tick = 0;
while (true) { tick++; await Task.Delay(50); }
`;

export const GENERIC_SCRIPT = `class Box<T> {
  public T Item;
  public Box() { }
  public Box(T item) => Item = item;
}
var count = 1;
`;

export const GUESSING_SCRIPT = `Console.ForegroundColor = ConsoleColor.Green;
Console.WriteLine("Guess my number");
Console.ResetColor();
Console.Error.WriteLine("No cheating");
while (true) {
  Console.Write("> ");
  var guess = Console.ReadLine();
  Console.WriteLine("Higher");
}
`;

export const LONG_NAMES_PROGRAM = `var warehouseCount = 2 + 3;
var stockLevels = WarehouseStockLevelRepository.Default.FindAll().OrderBy(Quantity).ToList();
Console.WriteLine(AbstractWarehouseStockLevelRepositoryFactoryProvider.Name);
`;

export const DESKTOP_PROJECT_XML = `<Project Sdk="Microsoft.NET.Sdk">
  <ItemGroup>
    <PackageReference Include="Newtonsoft.Json" Version="13.0.3" />
    <Compile Include="..\\Shared\\Log.cs" />
    <Compile Remove="Old/**" />
  </ItemGroup>
</Project>`;

/** Prefixes `code` with the references to the UI and device frameworks. */
export function addFrameworks(code: string): string {
  const names = ['Twosharp.UI', 'Twosharp.Drawing', 'Twosharp.Devices'];
  return [...names.map((name) => `#r "${name}"`), ...names.map((name) => `using ${name};`), code].join('\n');
}

export const CONTROLS_SCRIPT = addFrameworks(`
Console.WriteLine("Ready.");
var bitmap = new Bitmap(64, 32, (x, y) => Color.FromHsl(x * 5, 0.7, 0.3 + y / 80.0));
var chips = Enumerable.Range(1, 9).Select(number => new Button($"Chip {number}") { Style = ButtonStyle.Secondary });
App.Show(new VerticalStackLayout(
  new Image(bitmap) { Height = 80, CornerRadius = 14, Aspect = Aspect.AspectFill },
  new Entry("Your name"),
  new Picker("Apple", "Pear"),
  new ScrollView(new HorizontalStackLayout([.. chips])) { IsHorizontal = true },
  new Card(
    new Switch("Sound") { IsToggled = true },
    new CheckBox("Remember me"),
    new Slider(0, 10, 3),
    new HorizontalStackLayout(new Label("Copies") { Grow = 1 }, new Stepper(1, 9, 2)),
    new ProgressBar { Progress = 0.4 }),
  new Grid(3,
    new Button("Ask", async () => await App.DisplayAlertAsync("Delete it?", "This cannot be undone.", "Delete", "Keep")),
    new Button("Share", async () => await Share.TextAsync("Hello")) { Style = ButtonStyle.Secondary },
    new Button("Crash", () => throw new InvalidOperationException("The list is empty.")) { Style = ButtonStyle.Plain })));
`);

export const CRASHING_GAME_SCRIPT = `#r "Twosharp.Game2D"
new Twosharp.Game2D.Scene().Show();
await Task.Delay(500);
throw new InvalidOperationException("The level is missing.");
`;

export const ACTION_SHEET_SCRIPT = `#r "Twosharp.NativeUI"
Twosharp.UI.App.Show(new Twosharp.UI.Label("Notes"));
await Twosharp.NativeUI.ActionSheet.ShowAsync("Sort the notes", "By name", "By date");
`;
