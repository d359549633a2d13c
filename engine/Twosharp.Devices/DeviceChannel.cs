using Twosharp.Hosting;
using Twosharp.UI.Rendering;

namespace Twosharp.Devices;

/// <summary>The user has not allowed this program to use a sensor, health data or sharing.</summary>
/// <param name="message">What was refused, and how to allow it.</param>
public sealed class PermissionException(string message) : UnauthorizedAccessException(message);

/// <summary>Sends requests to the app's device services.</summary>
internal static class DeviceChannel
{
    private const string Channel = "devices";

    public static PropertyWriter CreateRequest(string method)
    {
        var request = new PropertyWriter();
        request.Write("method", method);
        return request;
    }

    public static void Send(PropertyWriter request) => ProgramRun.Current.Send(Channel, request.ToString());

    /// <summary>Returns the value of the app's reply, which has the form <c>status value</c>.</summary>
    public static async Task<string> CallAsync(PropertyWriter request)
    {
        var reply = await ProgramRun.Current.CallAsync(Channel, request.ToString());
        return reply.Split(' ', 2) switch
        {
            ["ok", var value] => value,
            ["denied", var message] => throw new PermissionException(message),
            ["unavailable", var message] => throw new NotSupportedException(message),
            var parts => throw new InvalidOperationException(parts[^1]),
        };
    }
}
