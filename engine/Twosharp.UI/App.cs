using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>The program's screen: shows views, moves between pages, and opens alerts.</summary>
public static class App
{
    /// <summary>Shows <paramref name="view"/> as the program's screen, in place of all earlier pages.</summary>
    /// <example><code>App.Show(new Label("Hello"));</code></example>
    public static void Show(View view) => ViewTree.Current.Window.ReplacePages(ToPage(view));

    /// <summary>Opens <paramref name="view"/> on top of the current page, with a Back button.</summary>
    public static void Push(View view) => ViewTree.Current.Window.ChildViews.Add(ToPage(view));

    /// <summary>Goes back to the previous page. Does nothing on the first page.</summary>
    public static void Pop() => ViewTree.Current.Window.PopPage();

    /// <summary>Shows a message with one button. The task completes when the button is tapped.</summary>
    public static Task DisplayAlertAsync(string title, string message = "", string button = "OK") =>
        new Dialog(title, message, [button]).ShowAsync();

    /// <summary>Asks a question with two buttons. The result is true if <paramref name="accept"/> is tapped.</summary>
    public static async Task<bool> DisplayAlertAsync(
        string title,
        string message,
        string accept,
        string cancel
    ) => await new Dialog(title, message, [accept, cancel]).ShowAsync() == 0;

    /// <summary>Calls <paramref name="tick"/> repeatedly, until the returned timer is stopped or the program ends.</summary>
    /// <example><code>App.StartTimer(TimeSpan.FromSeconds(1), () => label.Text = $"{DateTime.Now:T}");</code></example>
    public static AppTimer StartTimer(TimeSpan interval, Action tick)
    {
        var timer = new AppTimer(interval, tick);
        timer.Start();
        return timer;
    }

    private static Page ToPage(View view) => view as Page ?? new Page("", view);
}
