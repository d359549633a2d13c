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
var outside = new NativeSwitch("Sit outside");

var count = new Label("Table for 2");
var guests = new NativeSlider(1, 10, 2);
guests.Increment = 1;
guests.AccessibilityLabel = "Guests";
guests.ValueChanged += (_, value) =>
    count.Text = $"Table for {value}";

void MoveTo(int days) =>
    date.Date = DateTime.Today.AddDays(days);

var shortcuts = new Menu("Jump to",
    new("Today", () => MoveTo(0)),
    new("Tomorrow", () => MoveTo(1)),
    new("Next week", () => MoveTo(7)));

async void Book()
{
    // The result is null after Cancel.
    var seat = await ActionSheet.ShowAsync(
        "Where would you like to sit?",
        "By the window", "In a quiet corner");
    if (seat is null) return;

    var start = date.Date + time.Time;
    var place =
        outside.IsToggled ? "Terrace" : "Hall";
    var ticket = new Card(
        new Label(meal.SelectedItem)
        {
            FontSize = 28,
            IsBold = true,
        },
        new Label($"{start:ddd d MMM, HH:mm}"),
        new Label(count.Text),
        new Label($"{place}: {seat}"));

    // Push opens a page with a Back button.
    App.Push(new Page("Booked",
        new VerticalStackLayout(ticket)));
}

App.Show(new Page("Book a table",
    new VerticalStackLayout(
        meal,
        new Card(date, time, shortcuts),
        new Card(count, guests, outside),
        new Button("Book", Book))));
