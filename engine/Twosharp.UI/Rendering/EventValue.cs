using System.Globalization;

namespace Twosharp.UI.Rendering;

/// <summary>Parses the values of events from the app. Programs do not need it.</summary>
public static class EventValue
{
    /// <summary>Parses one number.</summary>
    public static double ParseNumber(string value) => double.Parse(value, CultureInfo.InvariantCulture);

    /// <summary>Parses numbers that are separated by spaces.</summary>
    public static double[] ParseNumbers(string value) => Array.ConvertAll(value.Split(' '), ParseNumber);
}
