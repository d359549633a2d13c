namespace Twosharp.Hosting;

/// <summary>What the bundled frameworks may ask of the runner during one run of a program.</summary>
public interface IProgramRun
{
    /// <summary>Sends <paramref name="payload"/> to the app as a <c>programMessage</c>.</summary>
    void Send(string channel, string payload);

    /// <summary>
    /// Calls <paramref name="handler"/> with the payload of each <c>programEvent</c> on
    /// <paramref name="channel"/>. The handler runs under the time limit; an exception crashes the program.
    /// </summary>
    void Subscribe(string channel, Action<string> handler);

    /// <summary>
    /// Sends a <c>programMessage</c> with a <c>callId</c>, and completes with the payload of the
    /// <c>programEvent</c> that has the same id. A replay of console input reuses the recorded reply.
    /// </summary>
    Task<string> CallAsync(string channel, string payload);

    /// <summary>Calls <paramref name="flush"/> once, when the program next sleeps, awaits or returns.</summary>
    void ScheduleFlush(Action flush);

    /// <summary>
    /// Returns this run's instance of <typeparamref name="T"/>. Frameworks keep state here and never in
    /// static fields, so that each run starts clean. A disposable instance is disposed when the run ends.
    /// </summary>
    T GetState<T>()
        where T : class, new();
}

/// <summary>Gives access to the run in progress.</summary>
public static class ProgramRun
{
    private static IProgramRun? current;

    public static IProgramRun Current
    {
        get =>
            current
            ?? throw new PlatformNotSupportedException(
                "Twosharp's frameworks run only inside the Twosharp app."
            );
        set => current = value;
    }
}
