namespace Twosharp.Devices;

/// <summary>A kind of vibration.</summary>
public enum HapticFeedback
{
    /// <summary>The faint tick of a changed selection.</summary>
    Selection,

    /// <summary>A light bump.</summary>
    Light,

    /// <summary>A medium bump.</summary>
    Medium,

    /// <summary>A heavy bump.</summary>
    Heavy,

    /// <summary>The pattern for something that worked.</summary>
    Success,

    /// <summary>The pattern for a warning.</summary>
    Warning,

    /// <summary>The pattern for something that failed.</summary>
    Error,
}

/// <summary>Makes the device vibrate briefly. It needs no permission.</summary>
public static class Haptics
{
    /// <summary>Plays a vibration, at most 20 times a second. It does nothing on a device that cannot vibrate.</summary>
    public static void Play(HapticFeedback feedback = HapticFeedback.Light)
    {
        var request = DeviceChannel.CreateRequest("playHaptic");
        request.Write("feedback", (int)feedback);
        DeviceChannel.Send(request);
    }
}
