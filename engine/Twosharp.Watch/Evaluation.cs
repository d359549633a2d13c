namespace Twosharp.Watch;

/// <summary>The outcome of running the user's code for Watch, which can neither crash nor pause the program.</summary>
/// <param name="IsQuick">False when running it again on every refresh would slow the program down.</param>
internal sealed record Evaluation(object? Value, Exception? Error, bool IsQuick)
{
    private const int QuickMs = 250;
    private const int MaximumMessageLength = 500;

    private static readonly TimeSpan TimeLimit = TimeSpan.FromSeconds(2);

    public static Evaluation Execute(Func<object?> function)
    {
        var startTime = Environment.TickCount64;
        var (value, error) = Run.Current.InvokeIsolated(function, TimeLimit);
        return new(value, error, Environment.TickCount64 - startTime < QuickMs);
    }

    public static string FormatError(Exception error)
    {
        while (
            error is AggregateException or TypeInitializationException && error.InnerException is { } inner
        )
            error = inner;
        var message = $"{error.GetType().Name}: {Execute(() => error.Message).Value}";
        return ValueFormatter.Truncate(message, MaximumMessageLength);
    }
}
