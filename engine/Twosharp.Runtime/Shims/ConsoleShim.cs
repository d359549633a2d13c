using System.Text;
using Twosharp.Runtime.Consoles;

namespace Twosharp.Runtime.Shims;

/// <summary>The console scrolls and has no window, so window settings are only stored or ignored.</summary>
public static class ConsoleShim
{
    private const int LargestWidth = 240;
    private const int LargestHeight = 63;

    private static WindowSize Window => Run.Current.GetState<WindowSize>();
    private static ConsoleOutput Output => Run.Current.Output;

    public static ConsoleColor GetForegroundColor() => Output.Foreground ?? ConsoleColor.Gray;

    /// <summary>Programs restore the color that they read at first, so the default one maps back to the theme's.</summary>
    public static void SetForegroundColor(ConsoleColor color) =>
        Output.Foreground = Validate(color) == ConsoleColor.Gray ? null : color;

    public static ConsoleColor GetBackgroundColor() => Output.Background ?? ConsoleColor.Black;

    public static void SetBackgroundColor(ConsoleColor color) =>
        Output.Background = Validate(color) == ConsoleColor.Black ? null : color;

    public static void ResetColor() => Output.Foreground = Output.Background = null;

    public static void Clear() => Output.Clear();

    public static ConsoleKeyInfo ReadKey() => ReadKey(intercept: false);

    public static ConsoleKeyInfo ReadKey(bool intercept)
    {
        var character = Run.Current.Input.ReadKey();
        var key = character switch
        {
            '\r' or '\t' or ' ' or '\b' or '\e' => (ConsoleKey)character,
            >= '←' and <= '↓' => ConsoleKey.LeftArrow + (character - '←'),
            _ when char.IsAsciiLetterOrDigit(character) => (ConsoleKey)char.ToUpperInvariant(character),
            _ => ConsoleKey.None,
        };
        var isArrow = key is >= ConsoleKey.LeftArrow and <= ConsoleKey.DownArrow;
        return new ConsoleKeyInfo(
            isArrow ? '\0' : character,
            key,
            shift: char.IsUpper(character),
            alt: false,
            control: false
        );
    }

    public static bool GetKeyAvailable() => Run.Current.Input.PollKey();

    public static Stream OpenStandardInput() => new ConsoleStream(Run.Current.Input, null);

    public static Stream OpenStandardOutput() =>
        new ConsoleStream(null, new ConsoleWriter(Output, isError: false));

    public static Stream OpenStandardError() =>
        new ConsoleStream(null, new ConsoleWriter(Output, isError: true));

    public static Encoding GetInputEncoding() => Encoding.UTF8;

    public static void SetInputEncoding(Encoding encoding) { }

    public static void SetOutputEncoding(Encoding encoding) { }

    public static bool GetIsInputRedirected() => false;

    public static bool GetIsOutputRedirected() => false;

    public static int GetWindowWidth() => Window.Width;

    public static int GetWindowHeight() => Window.Height;

    public static int GetBufferWidth() => Window.Width;

    public static int GetBufferHeight() => Window.Height;

    public static int GetLargestWindowWidth() => LargestWidth;

    public static int GetLargestWindowHeight() => LargestHeight;

    public static void SetBufferWidth(int width) { }

    public static void SetBufferHeight(int height) { }

    public static void SetWindowPosition(int left, int top) { }

    public static void SetCursorSize(int percentage) { }

    public static void SetWindowWidth(int width) => Window.Width = width;

    public static void SetWindowHeight(int height) => Window.Height = height;

    public static void SetWindowSize(int width, int height) =>
        (Window.Width, Window.Height) = (width, height);

    public static void SetBufferSize(int width, int height) { }

    public static int GetCursorLeft() => Output.CursorLeft;

    public static int GetCursorTop() => Output.CursorTop;

    public static (int Left, int Top) GetCursorPosition() => (Output.CursorLeft, Output.CursorTop);

    public static void SetCursorLeft(int left) => SetCursorPosition(left, Output.CursorTop);

    public static void SetCursorTop(int top) => SetCursorPosition(Output.CursorLeft, top);

    public static void SetCursorPosition(int left, int top)
    {
        ArgumentOutOfRangeException.ThrowIfNegative(left);
        ArgumentOutOfRangeException.ThrowIfNegative(top);
        Output.MoveCursor(left, top);
    }

    public static void SetCursorVisible(bool isVisible) { }

    public static void SetTitle(string title) { }

    public static void SetTreatControlCAsInput(bool isInput) { }

    public static void AddCancelKeyPress(ConsoleCancelEventHandler handler) { }

    public static void RemoveCancelKeyPress(ConsoleCancelEventHandler handler) { }

    public static void Beep() { }

    public static void Beep(int frequency, int duration) { }

    private static ConsoleColor Validate(ConsoleColor color) =>
        color is >= ConsoleColor.Black and <= ConsoleColor.White
            ? color
            : throw new ArgumentException("The ConsoleColor enum value was not defined on that enum.");

    /// <summary>By default, what fits on a phone.</summary>
    private sealed class WindowSize
    {
        public int Width { get; set; } = 40;
        public int Height { get; set; } = 25;
    }
}
