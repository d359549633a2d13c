using System.Text;

namespace Twosharp.Runtime.Consoles;

/// <summary>
/// Buffers the program's console output and sends it at a limited rate. When a flood outruns that rate, the
/// oldest unsent text is dropped; the app keeps only the last lines anyway.
/// </summary>
internal sealed class ConsoleOutput(Journal journal)
{
    private const int MaximumBudget = 1_000_000;
    private const int BudgetPerMs = 200;
    private const int MaximumPendingSize = 2 * MaximumBudget;
    private const int KeptSize = 200_000;

    /// <summary>What a message costs the app, in characters.</summary>
    private const int SegmentSize = 100;
    private const string OmissionNotice =
        "\n[Some output is omitted: the program writes faster than the console can show.]\n";

    private readonly List<Segment> pending = [];
    private int pendingSize;
    private bool isCleared;
    private bool hasOmitted;
    private long budget = MaximumBudget;
    private long lastRefillTime = Environment.TickCount64;

    public ConsoleColor? Foreground { get; set; }
    public ConsoleColor? Background { get; set; }

    public int CursorLeft { get; private set; }
    public int CursorTop { get; private set; }

    public bool HasPendingOutput => pending.Count > 0 || isCleared;

    public void Write(ReadOnlySpan<char> text, bool isError)
    {
        AdvanceCursor(text);
        if (journal.IsReplaying || Guard.IsInterrupted() || text.IsEmpty)
            return;
        var segment = pending.Count > 0 ? pending[^1] : null;
        if (
            segment is null
            || segment.IsError != isError
            || segment.Foreground != Foreground
            || segment.Background != Background
        )
        {
            pending.Add(segment = new Segment(isError, Foreground, Background));
            pendingSize += SegmentSize;
        }
        segment.Text.Append(text);
        pendingSize += text.Length;
        if (pendingSize > MaximumPendingSize)
            DropOldestOutput();
    }

    public void AdvanceCursor(ReadOnlySpan<char> text)
    {
        var lineStart = text.LastIndexOf('\n') + 1;
        CursorLeft = text.Length - lineStart + (lineStart == 0 ? CursorLeft : 0);
        CursorTop += lineStart <= 1 ? lineStart : text.Count('\n');
    }

    /// <summary>Writes the terminal escape sequence for a position, which the app's console follows.</summary>
    public void MoveCursor(int left, int top)
    {
        Write($"\e[{top + 1L};{left + 1L}H", isError: false);
        (CursorLeft, CursorTop) = (left, top);
    }

    public void Clear()
    {
        CursorLeft = CursorTop = 0;
        if (journal.IsReplaying)
            return;
        pending.Clear();
        pendingSize = 0;
        (isCleared, hasOmitted) = (true, false);
    }

    public void FlushWithinBudget(long now)
    {
        budget = Math.Min(MaximumBudget, budget + (now - lastRefillTime) * BudgetPerMs);
        lastRefillTime = now;
        if (budget > 0)
            Flush();
    }

    public void Flush()
    {
        if (pendingSize > Math.Max(budget, KeptSize))
            DropOldestOutput();
        if (isCleared)
            RunnerEvents.Emit("consoleCleared");
        if (hasOmitted)
            RunnerEvents.Emit("console", "error", null, null, OmissionNotice);
        foreach (var segment in pending)
            RunnerEvents.Emit(
                "console",
                segment.IsError ? "error" : null,
                ((int?)segment.Foreground)?.ToString(),
                ((int?)segment.Background)?.ToString(),
                segment.Text.ToString()
            );
        budget -= pendingSize;
        pending.Clear();
        pendingSize = 0;
        isCleared = hasOmitted = false;
    }

    private void DropOldestOutput()
    {
        var droppedCount = 0;
        while (pendingSize - pending[droppedCount].Size >= KeptSize)
            pendingSize -= pending[droppedCount++].Size;
        pending.RemoveRange(0, droppedCount);
        var text = pending[0].Text;
        var droppedLength = Math.Min(pendingSize - KeptSize, text.Length);
        text.Remove(0, droppedLength);
        pendingSize -= droppedLength;
        hasOmitted = true;
    }

    private sealed record Segment(bool IsError, ConsoleColor? Foreground, ConsoleColor? Background)
    {
        public StringBuilder Text { get; } = new();
        public int Size => Text.Length + SegmentSize;
    }
}
