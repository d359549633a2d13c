// Step counter
// Chart a week of steps from your health data.
#r "Twosharp.Devices"
#r "Twosharp.Drawing"
using Twosharp.Devices;
using Twosharp.Drawing;
using Twosharp.UI;

// Try: set your own daily goal.
var goal = 10_000.0;

var total = new Label("–")
{
    FontSize = 52,
    IsBold = true,
};
var note = new Label("Reading steps…");
note.TextColor = Colors.SecondaryText;
var bar = new ProgressBar();
bar.ProgressColor = Colors.Green;
bar.Height = 12;
var plot = new Plot();
var week = new Label("Last seven days");

App.Show(new Page("Steps",
    new VerticalStackLayout(
        new Card(total, note, bar),
        new Card(week, plot))));

// The first read asks for permission.
Task<int> ReadSteps(DateTime day) =>
    Health.GetStepsAsync(
        day, day.AddDays(1));

var names = new List<string>();
var steps = new List<double>();
try
{
    var today = DateTime.Today;
    for (var age = 6; age >= 0; age--)
    {
        var day = today.AddDays(-age);
        names.Add($"{day:ddd}");
        steps.Add(await ReadSteps(day));
    }
    total.Text = $"{steps[^1]:N0}";
    note.Text =
        $"of {goal:N0} steps today";
    bar.Progress = steps[^1] / goal;
    plot.AddBars(names, steps);
}
catch (Exception error) when (error
    is PermissionException
    or NotSupportedException)
{
    note.Text = error.Message;
    Console.WriteLine(error.Message);
}
