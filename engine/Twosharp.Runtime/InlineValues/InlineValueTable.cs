namespace Twosharp.Runtime.InlineValues;

/// <summary>Holds one run's recorded values and sends them, less often the more that costs.</summary>
internal sealed class InlineValueTable
{
    private const int FirstDelayMs = 100;
    private const int MinimumIntervalMs = 250;

    /// <summary>Sending takes at most one part in this many of the program's time.</summary>
    private const int IntervalToCostRatio = 25;

    private readonly ProgramLanguage language;
    private readonly Dictionary<long, LineValues> lines = [];
    private bool hasSent;

    public InlineValueTable(List<ProgramManifest> manifests)
    {
        language = manifests[0].Language;
        var histories = new List<SiteHistory>();
        foreach (var manifest in manifests)
        foreach (var site in manifest.Sites)
        {
            var (documentIndex, line, column) = manifest.Locations[site.LocationIndex];
            var key = ((long)documentIndex << 32) + line;
            if (!lines.TryGetValue(key, out var values))
                lines[key] = values = new LineValues(manifest.Paths[documentIndex], line);
            histories.Add(new SiteHistory(site, language));
            values.Add(histories[^1], column);
        }
        Histories = [.. histories];
    }

    public SiteHistory[] Histories { get; }

    /// <summary>Receives, and never formats, the values of code that Watch runs.</summary>
    public SiteHistory[] DiscardedHistories =>
        field ??= Array.ConvertAll(Histories, history => new SiteHistory(history.Site, language)
        {
            HasFirstValues = true,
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
