namespace Twosharp.Runtime.Consoles;

/// <summary>The program's <c>Console.In</c>. It reads the lines that the user has entered.</summary>
internal sealed class ConsoleInput(Run run, IEnumerable<string> recordedLines) : TextReader
{
    private const int MaximumEmptyPollCount = 50;

    private readonly Queue<string> lines = new(recordedLines);

    /// <summary>The line being read by character, with its line end.</summary>
    private string current = "";
    private int position;
    private int emptyPollCount;

    public bool HasInput => position < current.Length || lines.Count > 0;

    /// <summary>Whether the metadata in <paramref name="payload"/> has the name of a member that leads to this reader.</summary>
    public static bool MayBeReadBy(ReadOnlySpan<byte> payload) =>
        payload.IndexOf("ReadLine\0"u8) >= 0
        || payload.IndexOf("ReadKey\0"u8) >= 0
        || payload.IndexOf("KeyAvailable\0"u8) >= 0
        || payload.IndexOf("Read\0"u8) >= 0
        || payload.IndexOf("get_In\0"u8) >= 0
        || payload.IndexOf("ConsoleIn\0"u8) >= 0
        || payload.IndexOf("OpenStandardInput\0"u8) >= 0;

    public void AddLine(string line) => lines.Enqueue(line);

    public override string ReadLine()
    {
        EnsureLine("line");
        var line = current[position..^1];
        position = current.Length;
        return line;
    }

    public override int Peek()
    {
        EnsureLine("line");
        return current[position];
    }

    public override int Read()
    {
        EnsureLine("line");
        return current[position++];
    }

    public override int Read(char[] buffer, int index, int count)
    {
        EnsureLine("line");
        var length = Math.Min(count, current.Length - position);
        current.CopyTo(position, buffer, index, length);
        position += length;
        return length;
    }

    /// <summary>The console has no end of input, so an empty line stands for it.</summary>
    public override string ReadToEnd()
    {
        var text = "";
        while (ReadLine() is [_, ..] line)
            text += line + "\n";
        return text;
    }

    /// <summary>Each character of an entered line is a key, and an empty line is the Enter key.</summary>
    public char ReadKey()
    {
        EnsureLine("key");
        var character = current[position++];
        if (position == current.Length - 1)
            position++;
        return character == '\n' ? '\r' : character;
    }

    /// <summary>
    /// Returns whether a key is available, and waits for one after <see cref="MaximumEmptyPollCount"/> polls
    /// without. Queued lines do not end the polls early, so that a replay makes the same number of them.
    /// </summary>
    public bool PollKey()
    {
        if (position == current.Length && emptyPollCount < MaximumEmptyPollCount)
        {
            emptyPollCount++;
            return false;
        }
        EnsureLine("key");
        return true;
    }

    private void EnsureLine(string kind)
    {
        if (position < current.Length)
            return;
        if (lines.Count == 0)
            run.WaitForInput(kind);
        var line = lines.Dequeue();
        (current, position, emptyPollCount) = (line + "\n", 0, 0);
        run.ReportInputConsumed(line);
    }
}
