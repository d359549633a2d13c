// Counter
// A first app: one label and two buttons.
#r "Twosharp.UI"
using Twosharp.UI;

// Try: count in fives.
var step = 1;
var count = 0;

var number = new Label("0")
{
    FontSize = 96,
    IsBold = true,
    TextAlignment = Alignment.Center,
};

// Setting a property updates the screen.
async void Add(int amount)
{
    count += amount;
    number.Text = $"{count}";
    await number.ScaleToAsync(1.15, 80);
    await number.ScaleToAsync(1, 120);
}

var minus = new Button("−", () => Add(-step))
{
    Style = ButtonStyle.Secondary,
    FontSize = 28,
};
var plus = new Button("+", () => Add(step))
{
    FontSize = 28,
};

// Grow takes the spare room in a stack.
number.Grow = 1;
var keys = new Grid(2, minus, plus);
keys.Height = 72;

App.Show(new VerticalStackLayout(number, keys));
