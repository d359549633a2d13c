using System.Diagnostics;

namespace Twosharp.UI;

/// <summary>Calls a function at a regular interval, at most about 60 times a second.</summary>
public sealed class AppTimer
{
    private const double MinimumIntervalMilliseconds = 16;

    private readonly Action tick;
    private CancellationTokenSource? cancellation;

    /// <summary>Creates a timer that is not yet running.</summary>
    public AppTimer(TimeSpan interval, Action tick)
    {
        ArgumentNullException.ThrowIfNull(tick);
        Interval = interval;
        this.tick = tick;
    }

    /// <summary>The time between two calls.</summary>
    public TimeSpan Interval { get; set; }

    /// <summary>Whether the timer has been started and not stopped.</summary>
    public bool IsRunning => cancellation is not null;

    /// <summary>Starts the timer, unless it is already running.</summary>
    public void Start()
    {
        if (IsRunning)
            return;
        cancellation = new CancellationTokenSource();
        RunTicks(cancellation.Token);
    }

    /// <summary>Stops the timer. It can be started again.</summary>
    public void Stop()
    {
        cancellation?.Cancel();
        cancellation = null;
    }

    // The method is async void so that an exception in tick reaches the runner and crashes the program.
    private async void RunTicks(CancellationToken stopToken)
    {
        var clock = Stopwatch.StartNew();
        var dueMilliseconds = 0.0;
        while (true)
        {
            // Due times accumulate so that the timer does not drift, but missed ticks are skipped.
            var now = clock.Elapsed.TotalMilliseconds;
            var interval = Math.Max(Interval.TotalMilliseconds, MinimumIntervalMilliseconds);
            dueMilliseconds = Math.Max(dueMilliseconds + interval, now + 1);
            await Task.Delay(
                TimeSpan.FromMilliseconds(Math.Ceiling(dueMilliseconds - now)),
                CancellationToken.None
            );
            if (stopToken.IsCancellationRequested)
                return;
            tick();
        }
    }
}
