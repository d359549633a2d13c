// To-do list
// Add tasks, tick them off and delete them.
#r "Twosharp.UI"
using Twosharp.UI;

class Todo(string title)
{
    public string Title = title;
    public bool IsDone;
}

// Try: start with tasks of your own.
List<Todo> todos =
[
    new("Open this") { IsDone = true },
    new("Change the code"),
    new("Build an app of my own"),
];

var status = new Label();
var bar = new ProgressBar();
var entry = new Entry("New task");
// The list makes a row for each task.
var list = new ListView<Todo>(
    todos, CreateRow);
list.EmptyText = "Nothing to do.";

void Update()
{
    double total = todos.Count;
    var done = todos.Sum(
        todo => todo.IsDone ? 1 : 0);
    status.Text = $"{done} of {total}";
    bar.Progress = done / total;
    list.Refresh();
}

View CreateRow(Todo todo)
{
    var box = new CheckBox(todo.Title);
    box.IsChecked = todo.IsDone;
    box.Opacity = todo.IsDone ? 0.6 : 1;
    box.Grow = 1;
    box.CheckedChanged += (_, isDone) =>
    {
        todo.IsDone = isDone;
        Update();
    };
    var bin = new Button("", () =>
    {
        todos.Remove(todo);
        Update();
    });
    bin.Icon = "trash-outline";
    bin.Style = ButtonStyle.Plain;
    bin.AccessibilityLabel = "Delete";
    return new HorizontalStackLayout(
        box, bin);
}

void Add()
{
    var title = entry.Text.Trim();
    if (title == "") return;
    todos.Insert(0, new Todo(title));
    entry.Text = "";
    Update();
}

entry.Completed += (_, _) => Add();
var form = new HorizontalStackLayout(
    entry, new Button("Add", Add));

Update();
App.Show(new Page("Today",
    new VerticalStackLayout(
        form, status, bar, list)));
