using Twosharp.UI;

namespace Twosharp.NativeUI;

/// <summary>The platform's own on and off switch.</summary>
/// <param name="text">The text beside the switch.</param>
public class NativeSwitch(string text = "") : Switch(text)
{
    /// <inheritdoc/>
    protected override string RendererName => "nativeSwitch";
}

/// <summary>The platform's own slider.</summary>
/// <param name="minimum">The lowest value.</param>
/// <param name="maximum">The highest value.</param>
/// <param name="value">The starting value.</param>
public class NativeSlider(double minimum = 0, double maximum = 1, double value = 0)
    : Slider(minimum, maximum, value)
{
    /// <inheritdoc/>
    protected override string RendererName => "nativeSlider";
}

/// <summary>The platform's own picker: a wheel on iOS, and a drop-down menu on Android.</summary>
/// <param name="items">The choices. The first one starts as chosen.</param>
public class NativePicker(params string[] items) : Picker(items)
{
    /// <inheritdoc/>
    protected override string RendererName => "nativePicker";
}

/// <summary>The platform's own row of choices, of which one is chosen.</summary>
/// <param name="items">The choices. The first one starts as chosen.</param>
public class SegmentedControl(params string[] items) : Picker(items)
{
    /// <inheritdoc/>
    protected override string RendererName => "segmentedControl";
}
