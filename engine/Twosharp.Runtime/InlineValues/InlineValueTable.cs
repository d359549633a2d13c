using System.Runtime.InteropServices;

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
    private long? sentValueCount;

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
        var imageIndex = images.Count - 1;
        while (siteIndex < images[imageIndex].Manifest.FirstSiteIndex)
            imageIndex--;
        return histories[siteIndex] = new SiteHistory(images[imageIndex].GetSite(siteIndex), language)
        {
            HasFirstValues = histories != Histories,
        };
    }

    /// <summary>Sends the values of every site, from which <c>inline-values.ts</c> composes those of the lines.</summary>
    public void SendChanges()
    {
        var startTime = Environment.TickCount64;
        long valueCount = 0;
        foreach (var history in Histories)
            if (history is not null)
                valueCount += history.Count;
        if (valueCount != sentValueCount)
        {
            var fields = new List<string?> { "inlineValues" };
            foreach (var image in images)
                AddEventFields(fields, image.Manifest);
            RunnerEvents.Emit(CollectionsMarshal.AsSpan(fields));
        }
        sentValueCount = valueCount;
        var now = Environment.TickCount64;
        NextSendTime =
            now
            + Math.Clamp((now - startTime) * IntervalToCostRatio, MinimumIntervalMs, 4 * MinimumIntervalMs);
    }

    private void AddEventFields(List<string?> fields, ProgramManifest manifest)
    {
        var (sites, histories) = (manifest.Sites, Histories);
        for (var index = 0; index < sites.Length; index++)
        {
            if (histories[manifest.FirstSiteIndex + index] is not { HasValues: true } history)
                continue;
            var location = sites[index].Location;
            fields.Add(manifest.Paths[location.DocumentIndex]);
            fields.Add(location.Line.ToString());
            fields.Add(location.Column.ToString());
            history.AddEventFields(fields);
        }
    }
}
