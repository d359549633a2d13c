// Native controls
// Book a table with your phone's own controls.
#r "Twosharp.NativeUI"
using Twosharp.NativeUI;
using Twosharp.UI;

// Try: add "Brunch" to the meals.
var meal = new SegmentedControl(
    "Breakfast", "Lunch", "Dinner");
meal.SelectedIndex = 1;

var date = new DatePicker("Day");
var time = new TimePicker("Time");
var view = new NativeSwitch("Sea view");

var count = new Label("Table for 2");
var guests = new NativeSlider(1, 10, 2);
guests.Increment = 1;
guests.AccessibilityLabel = "Guests";
guests.ValueChanged += (_, value) =>
    count.Text = $"Table for {value}";

void Jump(int days) => date.Date =
    DateTime.Today.AddDays(days);

var shortcuts = new Menu("Jump to",
    new("Today", () => Jump(0)),
    new("Tomorrow", () => Jump(1)),
    new("Next week", () => Jump(7)));

async void Book()
{
    // The result is null after Cancel.
    var seat = await ActionSheet
        .ShowAsync("Where to sit?",
            "Terrace", "Dining room");
    if (seat is null) return;
    if (view.IsToggled)
        seat += ", with a sea view";

    var start = date.Date + time.Time;
    var ticket = new Card(
        new Label(meal.SelectedItem)
        {
            FontSize = 28,
            IsBold = true,
        },
        new Label($"{start:f}"),
        new Label(count.Text),
        new Label(seat));

    // Push adds a Back button.
    App.Push(new Page("Booked",
        new VerticalStackLayout(
            ticket)));
}

App.Show(new Page("Book a table",
    new VerticalStackLayout(
        meal,
        new Card(date, time, shortcuts),
        new Card(count, guests, view),
        new Button("Book", Book))));
