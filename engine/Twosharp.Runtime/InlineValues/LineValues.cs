using System.Text;
using Twosharp.Runtime.Formatting;

namespace Twosharp.Runtime.InlineValues;

/// <summary>Composes the inline value of one line from the histories of its sites.</summary>
internal sealed class LineValues(string path, int line)
{
    private const int MaximumTextLength = 80;
    private const int LeadingValueCount = 3;

    /// <summary>Values are shortened step by step, so that the last value and the count stay visible.</summary>
    private static readonly int[] ValueLengths = [MaximumTextLength, 28, 13];

    private readonly List<SiteHistory> histories = [];
    private readonly List<long> sortKeys = [];
    private long totalCount;

    /// <summary>The line's fields in an <c>inlineValues</c> event, or null while it has recorded nothing.</summary>
    public string? EventFields { get; private set; }

    /// <summary>Keeps the sites ordered by kind, then by column, then by index. In lambdas the column comes first, which groups them.</summary>
    public void Add(SiteHistory history, int column, int siteIndex)
    {
        var sortKey =
            ((long)history.Site.Kind << (history.Site.IsInLambda ? 28 : 56))
            + ((long)column << 32)
            + siteIndex;
        var index = sortKeys.Count;
        while (index > 0 && sortKeys[index - 1] > sortKey)
            index--;
        sortKeys.Insert(index, sortKey);
        histories.Insert(index, history);
    }

    /// <summary>Returns whether the line has recorded values since the last update.</summary>
    public bool Update()
    {
        long count = 0;
        foreach (var history in histories)
            count += history.Count;
        if (count == totalCount)
            return false;
        totalCount = count;

        // A lambda's values would crowd out the result of the statement that contains it.
        var recorded = histories.FindAll(history => history.FirstValues.Count > 0);
        var outer = recorded.FindAll(history => !history.Site.IsInLambda);
        var series = (outer.Count > 0 ? outer : recorded).ConvertAll(history => new Series(history));
        if (series.Count == 0)
            return false;
        var (text, detail) = series is [{ Count: 1 } only] ? ComposeSingle(only) : ComposeSeveral(series);
        var watchExpression = series
            .Find(item => item.Site.WatchExpression is not null)
            ?.Site.WatchExpression;
        EventFields = string.Join(
            RunnerEvents.Separator,
            path,
            line.ToString(),
            text,
            detail,
            watchExpression
        );
        return true;
    }

    private static (string Text, string? Detail) ComposeSingle(Series series)
    {
        var value = series.FirstValues[0];
        return (
            ValueFormatter.Truncate(value, MaximumTextLength),
            value.Length > MaximumTextLength ? value : null
        );
    }

    private static (string Text, string? Detail) ComposeSeveral(List<Series> series)
    {
        var separator = series.TrueForAll(item => item.Count == 1) ? ", " : "; ";
        var text = "";
        foreach (var valueLength in ValueLengths)
        {
            text = Join(series, separator, LeadingValueCount, valueLength);
            if (text.Length <= MaximumTextLength)
                break;
        }
        text = ValueFormatter.Truncate(text, MaximumTextLength);
        return (
            text,
            text.Contains('…') ? Join(series, "\n", SiteHistory.FirstValueCount, int.MaxValue) : null
        );
    }

    private static string Join(List<Series> series, string separator, int leadingCount, int valueLength)
    {
        var text = new StringBuilder();
        foreach (var item in series)
        {
            var isReturn = item.Site.Kind == SiteKind.Return;
            if (text.Length > 0)
                text.Append(isReturn && separator != "\n" ? " " : separator);
            if (isReturn)
                text.Append("→ ");
            else if (item.Site.Label != "")
                text.Append(item.Site.Label).Append(" = ");

            var shownCount = item.LastValue is null
                ? item.FirstValues.Count
                : Math.Min(leadingCount, item.FirstValues.Count);
            for (var index = 0; index < shownCount; index++)
                text.Append(index > 0 ? ", " : "")
                    .Append(ValueFormatter.Truncate(item.FirstValues[index], valueLength));
            if (item.LastValue is not null)
                text.Append(" … ")
                    .Append(ValueFormatter.Truncate(item.LastValue, valueLength))
                    .Append(" (")
                    .Append(item.Count)
                    .Append("×)");
        }
        return text.ToString();
    }

    private sealed class Series(SiteHistory history)
    {
        public RecordingSite Site => history.Site;
        public long Count => history.Count;
        public List<string> FirstValues => history.FirstValues;

        /// <summary>Null when <see cref="FirstValues"/> holds every value.</summary>
        public string? LastValue { get; } =
            history.Count > SiteHistory.FirstValueCount ? history.FormatLastValue() : null;
    }
}
