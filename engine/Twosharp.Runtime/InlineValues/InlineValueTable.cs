namespace Twosharp.Runtime.InlineValues;

/// <summary>Holds one run's recorded values and sends them, less often the more that costs.</summary>
internal sealed class InlineValueTable
{
    private const int FirstDelayMs = 100;
    private const int MinimumIntervalMs = 250;

    /// <summary>Sending takes at most one part in this many of the program's time.</summary>
    private const int IntervalToCostRatio = 25;

    private readonly List<LoadedImage> images;
    private readonly ProgramLanguage language;
    private readonly Dictionary<long, LineValues> linesByPosition = [];
    private readonly List<LineValues> lines = [];
    private bool hasSent;

    public InlineValueTable(List<LoadedImage> images)
    {
        this.images = images;
        var lastManifest = images[^1].Manifest;
        language = lastManifest.Language;
        Histories = new SiteHistory?[lastManifest.FirstSiteIndex + lastManifest.Sites.Length];
    }

    /// <summary>By site index. An entry is null until the program reaches its site.</summary>
    public SiteHistory?[] Histories { get; }

    /// <summary>Receives, and never formats, the values of code that Watch runs.</summary>
    public SiteHistory?[] DiscardedHistories => field ??= new SiteHistory?[Histories.Length];

    public long NextSendTime { get; private set; } = Environment.TickCount64 + FirstDelayMs;

    /// <param name="histories">Either <see cref="Histories"/> or <see cref="DiscardedHistories"/>.</param>
    public SiteHistory AddHistory(SiteHistory?[] histories, int siteIndex)
    {
        var (image, indexInImage) = LocateSite(siteIndex);
        var history = histories[siteIndex] = new SiteHistory(image.GetSite(indexInImage), language);
        if (histories != Histories)
        {
            history.HasFirstValues = true;
            return history;
        }

        var (documentIndex, line, column) = image.Manifest.Sites[indexInImage].Location;
        var position = ((long)documentIndex << 32) + line;
        if (!linesByPosition.TryGetValue(position, out var values))
        {
            values = linesByPosition[position] = new LineValues(image.Manifest.Paths[documentIndex], line);
            lines.Add(values);
        }
        values.Add(history, column, siteIndex);
        return history;
    }

    public void SendChanges()
    {
        var startTime = Environment.TickCount64;
        var hasChanged = !hasSent;
        var fields = new List<string?> { "inlineValues" };
        // Formatting can run the user's code, and so add lines.
        for (var index = 0; index < lines.Count; index++)
        {
            hasChanged |= lines[index].Update();
            if (lines[index].EventFields is { } lineFields)
                fields.Add(lineFields);
        }
        if (hasChanged)
            RunnerEvents.Emit([.. fields]);
        hasSent = true;
        var now = Environment.TickCount64;
        NextSendTime =
            now
            + Math.Clamp((now - startTime) * IntervalToCostRatio, MinimumIntervalMs, 4 * MinimumIntervalMs);
    }

    private (LoadedImage Image, int IndexInImage) LocateSite(int siteIndex)
    {
        var imageIndex = images.Count - 1;
        while (siteIndex < images[imageIndex].Manifest.FirstSiteIndex)
            imageIndex--;
        return (images[imageIndex], siteIndex - images[imageIndex].Manifest.FirstSiteIndex);
    }
}
