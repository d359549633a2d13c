using Twosharp.UI;

namespace Twosharp.Drawing;

/// <summary>A chart of lines, bars and dots. Its axes fit the data. Values that are NaN or infinite are left out.</summary>
/// <example><code>App.Show(new Plot().AddFunction(Math.Sin, 0, 10));</code></example>
public class Plot : View, IPicture
{
    private const int FunctionSampleCount = 200;

    private readonly Canvas canvas = new(PlotPainter.Width, PlotPainter.Height);
    private readonly List<PlotSeries> series = [];
    private string[] categories = [];
    private bool isPainted;

    /// <summary>Creates an empty plot.</summary>
    public Plot() => ChildViews.Add(canvas);

    /// <inheritdoc/>
    protected override string RendererName => "content";

    /// <summary>Adds a line through <paramref name="values"/>, at x = 0, 1, 2 and so on.</summary>
    /// <param name="values">The y values.</param>
    /// <param name="name">The line's name in the legend.</param>
    public Plot AddLine(IEnumerable<double> values, string name = "") =>
        AddSeries(PlotKind.Line, ToPoints(values), name);

    /// <summary>Adds a line through whole numbers, at x = 0, 1, 2 and so on.</summary>
    public Plot AddLine(IEnumerable<int> values, string name = "") =>
        AddLine(values.Select(double.CreateChecked), name);

    /// <summary>Adds a line through <paramref name="points"/>, named <paramref name="name"/> in the legend.</summary>
    public Plot AddLine(IEnumerable<Point> points, string name = "") =>
        AddSeries(PlotKind.Line, points, name);

    /// <summary>Adds the graph of <paramref name="function"/> for x from <paramref name="start"/> to <paramref name="end"/>.</summary>
    public Plot AddFunction(Func<double, double> function, double start, double end, string name = "")
    {
        var points = Enumerable
            .Range(0, FunctionSampleCount + 1)
            .Select(index => double.Lerp(start, end, (double)index / FunctionSampleCount))
            .Select(x => new Point(x, function(x)));
        return AddLine(points, name);
    }

    /// <summary>Adds a dot at each of <paramref name="points"/>, named <paramref name="name"/> in the legend.</summary>
    public Plot AddScatter(IEnumerable<Point> points, string name = "") =>
        AddSeries(PlotKind.Scatter, points, name);

    /// <summary>Adds one bar for each value, with its label underneath. Further bars stand beside these.</summary>
    public Plot AddBars(IEnumerable<string> labels, IEnumerable<double> values, string name = "")
    {
        categories = [.. labels];
        return AddSeries(PlotKind.Bars, ToPoints(values), name);
    }

    /// <summary>Adds one bar for each whole number, with its label underneath.</summary>
    public Plot AddBars(IEnumerable<string> labels, IEnumerable<int> values, string name = "") =>
        AddBars(labels, values.Select(double.CreateChecked), name);

    /// <summary>Removes all lines, bars and dots.</summary>
    public Plot Clear()
    {
        series.Clear();
        categories = [];
        Set(ref isPainted, false);
        return this;
    }

    /// <inheritdoc/>
    protected override void PrepareToWrite()
    {
        if (isPainted)
            return;
        isPainted = true;
        new PlotPainter(canvas, series, categories).Paint();
    }

    private static IEnumerable<Point> ToPoints(IEnumerable<double> values) =>
        values.Select((value, index) => new Point(index, value));

    private Plot AddSeries(PlotKind kind, IEnumerable<Point> points, string name)
    {
        series.Add(new PlotSeries(kind, [.. points], name));
        Set(ref isPainted, false);
        return this;
    }
}
