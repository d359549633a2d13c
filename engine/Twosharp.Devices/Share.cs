using Twosharp.UI;

namespace Twosharp.Devices;

/// <summary>
/// Opens the system's share sheet. The first use in a project asks the user for permission. The sheet opens
/// at once in response to a tap; at any other time, the console shows a Share button instead.
/// </summary>
public static class Share
{
    /// <summary>Shares <paramref name="text"/>, of at most 100,000 characters.</summary>
    /// <exception cref="PermissionException">The user did not allow sharing.</exception>
    public static Task TextAsync(string text)
    {
        ArgumentException.ThrowIfNullOrEmpty(text);
        var request = DeviceChannel.CreateRequest("shareText");
        request.Write("text", text);
        return DeviceChannel.CallAsync(request);
    }

    /// <summary>Shares a bitmap, a canvas or a plot as a PNG file.</summary>
    /// <exception cref="PermissionException">The user did not allow sharing.</exception>
    public static Task ImageAsync(IPicture picture)
    {
        ArgumentNullException.ThrowIfNull(picture);
        var request = DeviceChannel.CreateRequest("shareImage");
        request.WriteJson("picture", picture.CreatePreview());
        return DeviceChannel.CallAsync(request);
    }
}
