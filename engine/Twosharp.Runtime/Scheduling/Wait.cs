namespace Twosharp.Runtime.Scheduling;

/// <summary>What a blocked or suspended thread waits for.</summary>
/// <param name="condition">Has no side effects.</param>
internal sealed class Wait(Func<bool> condition, Alarm? timeout)
{
    /// <summary>The time since which the thread could continue, were it not for the threads on the stack.</summary>
    private long? starvedSince;

    public Alarm? Timeout => timeout;
    public bool IsOver => timeout?.IsFinished == true || condition();

    public bool IsStarved(long now)
    {
        starvedSince = IsOver ? starvedSince ?? now : null;
        return now - starvedSince > Guard.TimeLimitMs;
    }
}
