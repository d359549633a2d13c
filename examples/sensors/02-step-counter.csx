// Step counter
// Chart a week of steps from your health data.
#r "Twosharp.Devices"
#r "Twosharp.Drawing"
using Twosharp.Devices;
using Twosharp.Drawing;
using Twosharp.UI;

// Try: set your own daily goal.
var goal = 10_000.0;

var today = new Label("–")
{
    FontSize = 52,
    IsBold = true,
};
var caption = new Label("Reading your steps…");
caption.TextColor = Colors.SecondaryText;
var bar = new ProgressBar { Height = 12 };
bar.ProgressColor = Colors.Green;
var plot = new Plot();

App.Show(new Page("Steps",
    new VerticalStackLayout(
        new Card(today, caption, bar),
        new Card(
            new Label("The last seven days"),
            plot))));

var names = new List<string>();
var steps = new List<double>();
try
{
    for (var age = 6; age >= 0; age--)
    {
        var day = DateTime.Today.AddDays(-age);
        names.Add($"{day:ddd}");
        // The first read asks for permission.
        steps.Add(await Health.GetStepsAsync(
            day, day.AddDays(1)));
    }
    today.Text = $"{steps[^1]:N0}";
    caption.Text = $"of {goal:N0} steps today";
    bar.Progress = steps[^1] / goal;
    plot.AddBars(names, steps);
}
catch (Exception error) when (error
    is PermissionException
    or NotSupportedException)
{
    caption.Text = error.Message;
    Console.WriteLine(error.Message);
}
