// Counter
// A first app: one label and two buttons.
#r "Twosharp.UI"
using Twosharp.UI;

// Try: count in fives.
var step = 1;
var count = 0;

// Grow takes the spare room in a stack.
var number = new Label("0")
{
    FontSize = 96,
    IsBold = true,
    TextAlignment = Alignment.Center,
    Grow = 1,
};

// Set a property to update the screen.
async void Add(int amount)
{
    count += amount;
    number.Text = $"{count}";
    await number.ScaleToAsync(1.15, 80);
    await number.ScaleToAsync(1, 120);
}

var minus = new Button("−");
minus.Style = ButtonStyle.Secondary;
minus.Clicked += (_, _) => Add(-step);

var plus = new Button("+");
plus.Clicked += (_, _) => Add(step);

minus.FontSize = plus.FontSize = 28;
var keys = new Grid(2, minus, plus);
keys.Height = 72;

App.Show(new VerticalStackLayout(
    number, keys));
