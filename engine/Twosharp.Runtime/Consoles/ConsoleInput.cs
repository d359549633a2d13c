using System.Text;

namespace Twosharp.Runtime.Consoles;

/// <summary>
/// The program's <c>Console.In</c>. Each line that the user enters comes with its line end. An empty string is
/// the end of the input, which ends one read, as Ctrl+D does in a terminal.
/// </summary>
internal sealed class ConsoleInput(Run run, IEnumerable<string> recordedInput) : TextReader
{
    private const int MaximumEmptyPollCount = 50;
    private const int PollSleepMs = 15;
    private const string BlockedPollNotice =
        "\n[Waiting for a key, because none can arrive while this code runs. To keep running, poll in Main or between awaits.]\n";

    private readonly Queue<string> recordedLines = new(recordedInput);
    private readonly Queue<string> typedLines = new();

    /// <summary>The line being read by character, or null between lines.</summary>
    private string? current;
    private int position;
    private int emptyPollCount;
    private long? lastPollTurn;
    private bool hasRequestedKeys;

    public bool HasInput => current is not null || recordedLines.Count + typedLines.Count > 0;

    /// <summary>Whether the metadata in <paramref name="payload"/> has the name of a member that leads to this reader.</summary>
    public static bool MayBeReadBy(ReadOnlySpan<byte> payload) =>
        payload.IndexOf("ReadLine\0"u8) >= 0
        || payload.IndexOf("ReadKey\0"u8) >= 0
        || payload.IndexOf("KeyAvailable\0"u8) >= 0
        || payload.IndexOf("Read\0"u8) >= 0
        || payload.IndexOf("get_In\0"u8) >= 0
        || payload.IndexOf("ConsoleIn\0"u8) >= 0
        || payload.IndexOf("OpenStandardInput\0"u8) >= 0;

    public void AddLine(string line) => typedLines.Enqueue(line);

    public override string? ReadLine() => Take(int.MaxValue) is [.. var line, _] ? line : null;

    public override int Peek() => EnsureLine("line") is [_, ..] line ? line[position] : -1;

    public override int Read() => Take(1) is [var character] ? character : -1;

    public override int Read(char[] buffer, int index, int count)
    {
        var text = Take(count);
        text.CopyTo(0, buffer, index, text.Length);
        return text.Length;
    }

    public override string ReadToEnd()
    {
        var text = new StringBuilder();
        while (Take(int.MaxValue) is [_, ..] line)
            text.Append(line);
        return text.ToString();
    }

    /// <summary>Each character of an entered line is a key, and an empty line is the Enter key.</summary>
    public char ReadKey()
    {
        var isLastKey = EnsureLine("key").Length - position == 2;
        return Take(isLastKey ? 2 : 1) is [not '\n' and var character, ..] ? character : '\r';
    }

    /// <summary>
    /// Returns whether a key is available. Keys arrive only between turns of the event loop, so after
    /// <see cref="MaximumEmptyPollCount"/> polls in one turn it sleeps. Code that cannot be suspended waits for a key.
    /// </summary>
    public bool PollKey()
    {
        var mustYield =
            Suspension.IsResuming()
            || (emptyPollCount >= MaximumEmptyPollCount && run.Loop.CurrentThread!.Below is null);
        if (mustYield && Suspension.TryWait(() => false, PollSleepMs))
        {
            emptyPollCount = 0;
            return false;
        }
        // A wait for input unwinds the thread instead.
        Suspension.RevokePermit();
        if (current is null && run.Loop.TurnCount > lastPollTurn)
            ReceiveKeys();
        lastPollTurn = run.Loop.TurnCount;
        if (current is null && emptyPollCount++ < MaximumEmptyPollCount)
            return false;
        if (!HasInput)
            run.Output.Write(BlockedPollNotice, isError: true);
        EnsureLine("key");
        return true;
    }

    /// <summary>The keys of a real-time program are neither recorded nor shown.</summary>
    private void ReceiveKeys()
    {
        emptyPollCount = 0;
        if (typedLines.TryDequeue(out current))
        {
            hasRequestedKeys = false;
        }
        else if (!hasRequestedKeys && !run.Journal.IsReplaying)
        {
            hasRequestedKeys = true;
            RunnerEvents.Emit("inputRequested", "poll");
        }
    }

    /// <summary>Returns at most <paramref name="count"/> characters of one line.</summary>
    private string Take(int count)
    {
        var line = EnsureLine("line");
        var text = line.Substring(position, Math.Min(count, line.Length - position));
        position += text.Length;
        if (position == line.Length)
            (current, position) = (null, 0);
        return text;
    }

    private string EnsureLine(string kind)
    {
        if (current is not null)
            return current;
        if (!HasInput)
            run.WaitForInput(kind);
        current = (recordedLines.Count > 0 ? recordedLines : typedLines).Dequeue();
        emptyPollCount = 0;
        run.ReportInputConsumed(current);
        return current;
    }
}
