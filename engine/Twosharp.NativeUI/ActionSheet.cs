using Twosharp.UI;

namespace Twosharp.NativeUI;

/// <summary>The platform's own sheet of actions.</summary>
public static class ActionSheet
{
    /// <summary>Offers <paramref name="actions"/> and Cancel. The result is the chosen action, or null if cancelled.</summary>
    /// <remarks>
    /// A sheet that no tap asked for opens inside the program's view, so that it never covers the editor.
    /// </remarks>
    public static async Task<string?> ShowAsync(string title, params string[] actions)
    {
        var index = await new SheetDialog(title, [.. actions, "Cancel"]).ShowAsync();
        return actions.ElementAtOrDefault(index);
    }

    private sealed class SheetDialog(string title, string[] buttons) : Dialog(title, "", buttons)
    {
        protected override string RendererName => "actionSheet";
    }
}
