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
var todos = new List<Todo>
{
    new("Open an example") { IsDone = true },
    new("Change the code"),
    new("Build an app of my own"),
};

var summary = new Label { FontSize = 14 };
var bar = new ProgressBar();
var entry = new Entry("New task");
// The list calls CreateRow for each task.
var list = new ListView<Todo>(todos, CreateRow);
list.EmptyText = "Nothing to do. Enjoy!";

void Update()
{
    double total = todos.Count;
    var done = todos.Count(todo => todo.IsDone);
    summary.Text = $"{done} of {total} done";
    bar.Progress = total > 0 ? done / total : 0;
    list.Refresh();
}

View CreateRow(Todo todo)
{
    var box = new CheckBox(todo.Title)
    {
        IsChecked = todo.IsDone,
        Opacity = todo.IsDone ? 0.6 : 1,
        Grow = 1,
    };
    box.CheckedChanged += (_, isChecked) =>
    {
        todo.IsDone = isChecked;
        Update();
    };
    var bin = new Button
    {
        Icon = "trash-outline",
        Style = ButtonStyle.Plain,
        AccessibilityLabel = "Delete",
    };
    bin.Clicked += (_, _) =>
    {
        todos.Remove(todo);
        Update();
    };
    return new HorizontalStackLayout(box, bin);
}

void AddTodo()
{
    if (entry.Text.Trim() == "") return;
    todos.Insert(0, new Todo(entry.Text));
    entry.Text = "";
    Update();
}

entry.Completed += (_, _) => AddTodo();
var add = new Button("Add", AddTodo);
var top = new HorizontalStackLayout(entry, add);

Update();
App.Show(new Page("Today",
    new VerticalStackLayout(
        top, summary, bar, list)));
