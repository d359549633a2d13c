using Twosharp.UI;

namespace Twosharp.Drawing;

internal enum PlotKind
{
    Line,
    Bars,
    Scatter,
}

internal sealed record PlotSeries(PlotKind Kind, Point[] Points, string Name);

/// <summary>Draws a plot's grid, series and legend on a canvas.</summary>
internal sealed class PlotPainter
{
    public const double Width = 340;
    public const double Height = 220;

    private const double Left = 38;
    private const double Right = Width - 12;
    private const double Bottom = Height - 24;
    private const double FontSize = 11;
    private const double AverageCharacterWidth = 6.2;

    private static readonly Color[] Palette =
    [
        Colors.Accent,
        Colors.Orange,
        Colors.Green,
        Colors.Pink,
        Colors.Purple,
        Colors.Gold,
    ];

    private readonly Canvas canvas;
    private readonly List<PlotSeries> series;
    private readonly List<PlotSeries> barSeries;
    private readonly string[] categories;
    private readonly PlotAxis xAxis;
    private readonly PlotAxis yAxis;

    public PlotPainter(Canvas canvas, List<PlotSeries> series, string[] categories)
    {
        (this.canvas, this.series, this.categories) = (canvas, series, categories);
        barSeries = series.FindAll(item => item.Kind == PlotKind.Bars);

        var (minX, maxX, minY, maxY) = (double.MaxValue, double.MinValue, double.MaxValue, double.MinValue);
        foreach (var item in series)
        {
            foreach (var point in item.Points)
            {
                if (!IsFinite(point))
                    continue;
                (minX, maxX) = (Math.Min(minX, point.X), Math.Max(maxX, point.X));
                (minY, maxY) = (Math.Min(minY, point.Y), Math.Max(maxY, point.Y));
            }
        }
        if (barSeries.Count > 0)
            (minX, maxX, minY, maxY) = (minX - 0.5, maxX + 0.5, Math.Min(minY, 0), Math.Max(maxY, 0));

        var top = series.Exists(item => !string.IsNullOrEmpty(item.Name)) ? 32 : 12;
        xAxis = PlotAxis.Create(minX, maxX, Left, Right);
        yAxis = PlotAxis.Create(minY, maxY, Bottom, top).ExtendToTicks();
    }

    public void Paint()
    {
        canvas.Clear();
        canvas.FontSize = FontSize;
        canvas.FontColor = Colors.SecondaryText;
        PaintGrid();
        PaintHorizontalLabels();
        canvas.StrokeSize = 2.5;
        var legendX = Left;
        for (var index = 0; index < series.Count; index++)
        {
            var item = series[index];
            canvas.StrokeColor = canvas.FillColor = Palette[index % Palette.Length];
            if (item.Kind == PlotKind.Line)
                canvas.DrawPath(CreateLine(item));
            else
                canvas.FillPath(item.Kind == PlotKind.Bars ? CreateBars(item) : CreateDots(item));
            if (string.IsNullOrEmpty(item.Name))
                continue;
            canvas.FillCircle(legendX + 4, 10, 4);
            canvas.DrawString(item.Name, legendX + 12, 14);
            legendX += 24 + item.Name.Length * AverageCharacterWidth;
        }
    }

    private static bool IsFinite(Point point) => double.IsFinite(point.X) && double.IsFinite(point.Y);

    private void PaintGrid()
    {
        canvas.StrokeSize = 1;
        canvas.StrokeColor = Colors.SecondaryText.WithAlpha(0.22);
        foreach (var tick in yAxis.GetTicks())
        {
            var y = yAxis.GetCoordinate(tick);
            canvas.DrawLine(Left, y, Right, y);
            canvas.DrawString(yAxis.FormatTick(tick), Left - 6, y + 4, Alignment.End);
        }
    }

    private void PaintHorizontalLabels()
    {
        if (categories.Length == 0)
        {
            foreach (var tick in xAxis.GetTicks())
                PaintLabel(xAxis.FormatTick(tick), tick);
            return;
        }
        // Labels are skipped at a regular stride when they would overlap.
        var labelWidth = (categories.Max(label => label?.Length ?? 0) + 1) * AverageCharacterWidth;
        var stride = (int)Math.Ceiling(labelWidth * categories.Length / (Right - Left));
        for (var index = 0; index < categories.Length; index += stride)
            PaintLabel(categories[index], index);

        void PaintLabel(string text, double value) =>
            canvas.DrawString(text, xAxis.GetCoordinate(value), Bottom + 17, Alignment.Center);
    }

    private DrawingPath CreateLine(PlotSeries item)
    {
        var path = new DrawingPath();
        var isConnected = false;
        foreach (var point in item.Points)
        {
            var (x, y) = (xAxis.GetCoordinate(point.X), yAxis.GetCoordinate(point.Y));
            if (IsFinite(point))
                path = isConnected ? path.LineTo(x, y) : path.MoveTo(x, y);
            isConnected = IsFinite(point);
        }
        return path;
    }

    private DrawingPath CreateDots(PlotSeries item)
    {
        var path = new DrawingPath();
        foreach (var point in item.Points.Where(IsFinite))
            path.AddCircle(xAxis.GetCoordinate(point.X), yAxis.GetCoordinate(point.Y), 3);
        return path;
    }

    private DrawingPath CreateBars(PlotSeries item)
    {
        var path = new DrawingPath();
        var groupWidth = 0.68 * (xAxis.GetCoordinate(1) - xAxis.GetCoordinate(0));
        var barWidth = groupWidth / barSeries.Count;
        var offset = barSeries.IndexOf(item) * barWidth - groupWidth / 2;
        var baseline = yAxis.GetCoordinate(0);
        foreach (var point in item.Points.Where(IsFinite))
        {
            var top = yAxis.GetCoordinate(point.Y);
            path.AddRectangle(
                xAxis.GetCoordinate(point.X) + offset,
                top,
                barWidth,
                baseline - top,
                barWidth > 6 ? 3 : 0
            );
        }
        return path;
    }
}
