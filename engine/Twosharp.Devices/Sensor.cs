using Twosharp.Hosting;
using Twosharp.UI.Rendering;

namespace Twosharp.Devices;

/// <summary>A motion sensor. It stops when the program ends, and rests while the app is in the background.</summary>
/// <typeparam name="TReading">What the sensor measures.</typeparam>
public sealed class Sensor<TReading>
    where TReading : struct
{
    private readonly string name;
    private readonly string readingChannel;
    private readonly Func<double[], TReading> createReading;
    private Action<TReading>? startHandlers;

    internal Sensor(string name, Func<double[], TReading> createReading)
    {
        this.name = name;
        this.createReading = createReading;
        readingChannel = "sensor." + name;
        ProgramRun.Current.Subscribe(readingChannel, ReceiveReading);
    }

    /// <summary>Occurs for each new reading.</summary>
    public event EventHandler<TReading>? ReadingChanged;

    /// <summary>The latest reading. It is zero until the first one arrives.</summary>
    public TReading Reading { get; private set; }

    /// <summary>Whether the sensor has been started and not stopped.</summary>
    public bool IsMonitoring { get; private set; }

    /// <summary>The time between two readings, from 16 milliseconds. Set it before starting the sensor.</summary>
    public TimeSpan Interval { get; set; } = TimeSpan.FromMilliseconds(33);

    /// <summary>Starts the sensor. The first use in a project asks the user for permission.</summary>
    /// <exception cref="PermissionException">The user did not allow motion sensors.</exception>
    /// <exception cref="NotSupportedException">The device does not have this sensor.</exception>
    public async Task StartAsync()
    {
        var request = CreateRequest("startSensor");
        request.Write("intervalMs", Interval.TotalMilliseconds);
        IsMonitoring = true;
        try
        {
            await DeviceChannel.CallAsync(request);
        }
        catch
        {
            IsMonitoring = false;
            throw;
        }
    }

    /// <summary>
    /// Starts the sensor and calls <paramref name="onReading"/> for each reading. If the user does not allow
    /// it, the program stops with a <see cref="PermissionException"/>; use <see cref="StartAsync"/> to catch that.
    /// </summary>
    public async void Start(Action<TReading> onReading)
    {
        startHandlers += onReading;
        await StartAsync();
    }

    /// <summary>Stops the sensor, and removes the handlers that were passed to <see cref="Start"/>.</summary>
    public void Stop()
    {
        IsMonitoring = false;
        startHandlers = null;
        DeviceChannel.Send(CreateRequest("stopSensor"));
    }

    private PropertyWriter CreateRequest(string method)
    {
        var request = DeviceChannel.CreateRequest(method);
        request.Write("sensor", name);
        return request;
    }

    private void ReceiveReading(string payload)
    {
        // The app sends no further reading until this one is acknowledged, so a slow program builds no queue.
        ProgramRun.Current.Send(readingChannel, "");
        if (!IsMonitoring)
            return;
        Reading = createReading(EventValue.ParseNumbers(payload));
        startHandlers?.Invoke(Reading);
        ReadingChanged?.Invoke(this, Reading);
    }
}
