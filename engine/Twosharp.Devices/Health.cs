using Twosharp.UI.Rendering;

namespace Twosharp.Devices;

/// <summary>One measurement of the heart rate.</summary>
/// <param name="Time">When it was measured, in local time.</param>
/// <param name="BeatsPerMinute">The heart rate.</param>
public readonly record struct HeartRateSample(DateTime Time, double BeatsPerMinute);

/// <summary>
/// Reads from Apple Health or Health Connect, and never writes. The first use in a project asks the user
/// for permission. On iOS, data that the user withholds in the Health app reads as zero.
/// </summary>
public static class Health
{
    /// <summary>Returns the number of steps taken between two times.</summary>
    /// <exception cref="PermissionException">The user did not allow reading health data.</exception>
    /// <exception cref="NotSupportedException">The device has no health data store.</exception>
    /// <example><code>var steps = await Health.GetStepsAsync(DateTime.Today, DateTime.Now);</code></example>
    public static async Task<int> GetStepsAsync(DateTime start, DateTime end) =>
        (int)Math.Round(EventValue.ParseNumber(await ReadAsync("steps", start, end)));

    /// <summary>Returns the distance covered between two times, in metres.</summary>
    /// <exception cref="PermissionException">The user did not allow reading health data.</exception>
    /// <exception cref="NotSupportedException">The device has no health data store.</exception>
    public static async Task<double> GetDistanceAsync(DateTime start, DateTime end) =>
        EventValue.ParseNumber(await ReadAsync("distance", start, end));

    /// <summary>Returns the heart rate measurements between two times, oldest first: at most the latest 5,000.</summary>
    /// <exception cref="PermissionException">The user did not allow reading health data.</exception>
    /// <exception cref="NotSupportedException">The device has no health data store.</exception>
    public static async Task<HeartRateSample[]> GetHeartRateAsync(DateTime start, DateTime end)
    {
        var reply = await ReadAsync("heartRate", start, end);
        var values = reply == "" ? [] : EventValue.ParseNumbers(reply);
        return [.. values.Chunk(2).Select(pair => new HeartRateSample(ToLocalTime(pair[0]), pair[1]))];
    }

    private static DateTime ToLocalTime(double unixMilliseconds) =>
        DateTime.UnixEpoch.AddMilliseconds(unixMilliseconds).ToLocalTime();

    private static double ToUnixMilliseconds(DateTime time) =>
        Math.Floor((time.ToUniversalTime() - DateTime.UnixEpoch).TotalMilliseconds);

    private static Task<string> ReadAsync(string metric, DateTime start, DateTime end)
    {
        var (startMs, endMs) = (ToUnixMilliseconds(start), ToUnixMilliseconds(end));
        if (startMs >= endMs)
            throw new ArgumentException($"The start ({start:g}) must be before the end ({end:g}).");
        var request = DeviceChannel.CreateRequest("readHealth");
        request.Write("metric", metric);
        request.Write("startMs", startMs);
        request.Write("endMs", endMs);
        return DeviceChannel.CallAsync(request);
    }
}
