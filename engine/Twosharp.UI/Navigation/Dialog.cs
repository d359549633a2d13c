using Twosharp.UI.Rendering;

namespace Twosharp.UI;

/// <summary>A question with several buttons, shown over the current page.</summary>
/// <param name="title">The heading.</param>
/// <param name="message">The text under the heading.</param>
/// <param name="buttons">The text of each button.</param>
public class Dialog(string title, string message, string[] buttons) : View
{
    private TaskCompletionSource<int>? answer;

    /// <inheritdoc/>
    protected override string RendererName => "dialog";

    /// <summary>Opens the dialog. The result is the index of the button that is tapped.</summary>
    public Task<int> ShowAsync()
    {
        answer ??= new TaskCompletionSource<int>();
        ViewTree.Current.Window.ChildViews.Add(this);
        return answer.Task;
    }

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("title", title);
        writer.Write("message", message);
        writer.Write("buttons", buttons);
    }

    /// <inheritdoc/>
    protected override void OnEvent(string name, string value)
    {
        if (name != "answer" || answer is not { } pendingAnswer)
            return;
        answer = null;
        Parent?.ChildViews.Remove(this);
        pendingAnswer.SetResult((int)EventValue.ParseNumber(value));
    }
}
