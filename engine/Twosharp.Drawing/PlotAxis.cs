using System.Globalization;

namespace Twosharp.Drawing;

/// <summary>Maps data values to canvas coordinates, with ticks at round numbers.</summary>
internal sealed record PlotAxis(double Minimum, double Maximum, double Start, double End)
{
    private const int TargetIntervalCount = 4;

    /// <summary>The distance between ticks: 1, 2 or 5 times a power of ten.</summary>
    private double Step { get; } = GetRoundStep((Maximum - Minimum) / TargetIntervalCount);

    /// <summary>Creates an axis for a range, which is widened if it is empty.</summary>
    public static PlotAxis Create(double minimum, double maximum, double start, double end)
    {
        if (minimum < maximum)
            return new PlotAxis(minimum, maximum, start, end);
        return minimum == 0 || minimum > maximum
            ? new PlotAxis(0, 1, start, end)
            : new PlotAxis(minimum - Math.Abs(minimum) / 2, maximum + Math.Abs(maximum) / 2, start, end);
    }

    /// <summary>Returns the axis widened so that both of its ends are ticks.</summary>
    public PlotAxis ExtendToTicks() =>
        this with
        {
            Minimum = Math.Floor(Minimum / Step) * Step,
            Maximum = Math.Ceiling(Maximum / Step) * Step,
        };

    public double GetCoordinate(double value) =>
        Start + (value - Minimum) / (Maximum - Minimum) * (End - Start);

    public IEnumerable<double> GetTicks()
    {
        const double Tolerance = 1e-9;
        var first = Math.Ceiling(Minimum / Step - Tolerance);
        var count = Math.Floor(Maximum / Step + Tolerance) - first + 1;
        for (var index = 0; index < Math.Min(count, 4 * TargetIntervalCount); index++)
            yield return (first + index) * Step;
    }

    public string FormatTick(double value) =>
        Step switch
        {
            _ when value == 0 => "0",
            >= 1e9 or < 1e-4 => value.ToString("0.###e0", CultureInfo.InvariantCulture),
            >= 1e6 => (value / 1e6).ToString("0", CultureInfo.InvariantCulture) + "M",
            >= 1e3 => (value / 1e3).ToString("0", CultureInfo.InvariantCulture) + "k",
            _ => value.ToString("0.####", CultureInfo.InvariantCulture),
        };

    private static double GetRoundStep(double step)
    {
        var magnitude = Math.Pow(10, Math.Floor(Math.Log10(step)));
        return magnitude
            * (
                (step / magnitude) switch
                {
                    < 1.5 => 1,
                    < 3.5 => 2,
                    < 7.5 => 5,
                    _ => 10,
                }
            );
    }
}
