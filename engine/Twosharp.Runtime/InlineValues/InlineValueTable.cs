namespace Twosharp.Runtime.InlineValues;

/// <summary>Holds one run's recorded values and sends them, less often the more that costs.</summary>
internal sealed class InlineValueTable
{
    private const int FirstDelayMs = 100;
    private const int MinimumIntervalMs = 250;

    /// <summary>Sending takes at most one part in this many of the program's time.</summary>
    private const int IntervalToCostRatio = 25;

    private readonly ProgramManifest manifest;
    private readonly Dictionary<long, LineValues> lines = [];
    private bool hasSent;

    public InlineValueTable(ProgramManifest manifest)
    {
        this.manifest = manifest;
        Histories = new SiteHistory[manifest.Sites.Length];
        for (var index = 0; index < Histories.Length; index++)
        {
            var site = manifest.Sites[index];
            var (documentIndex, line, column) = manifest.Locations[site.LocationIndex];
            var key = ((long)documentIndex << 32) + line;
            if (!lines.TryGetValue(key, out var values))
                lines[key] = values = new LineValues(manifest.Paths[documentIndex], line);
            values.Add(Histories[index] = new SiteHistory(site, manifest.Language), column);
        }
    }

    public SiteHistory[] Histories { get; }

    /// <summary>Receives, and never formats, the values of code that Watch runs.</summary>
    public SiteHistory[] DiscardedHistories =>
        field ??= Array.ConvertAll(manifest.Sites, site => new SiteHistory(site, manifest.Language)
        {
            Count = SiteHistory.FirstValueCount,
        });

    public long NextSendTime { get; private set; } = Environment.TickCount64 + FirstDelayMs;

    public void SendChanges()
    {
        var startTime = Environment.TickCount64;
        var hasChanged = !hasSent;
        var fields = new List<string?> { "inlineValues" };
        foreach (var line in lines.Values)
        {
            hasChanged |= line.Update();
            if (line.EventFields is not null)
                fields.Add(line.EventFields);
        }
        if (hasChanged)
            RunnerEvents.Emit([.. fields]);
        hasSent = true;
        var now = Environment.TickCount64;
        NextSendTime =
            now
            + Math.Clamp((now - startTime) * IntervalToCostRatio, MinimumIntervalMs, 4 * MinimumIntervalMs);
    }
}
