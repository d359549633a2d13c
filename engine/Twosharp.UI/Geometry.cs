namespace Twosharp.UI;

/// <summary>A position on the screen or on a canvas.</summary>
/// <param name="X">The distance from the left edge.</param>
/// <param name="Y">The distance from the top edge.</param>
public readonly record struct Point(double X, double Y);

/// <summary>The space on each side of a view, in points.</summary>
/// <param name="Left">The space on the left.</param>
/// <param name="Top">The space above.</param>
/// <param name="Right">The space on the right.</param>
/// <param name="Bottom">The space below.</param>
public readonly record struct Thickness(double Left, double Top, double Right, double Bottom)
{
    /// <summary>Creates the same space on every side.</summary>
    public Thickness(double size)
        : this(size, size, size, size) { }

    /// <summary>Creates one space for the left and right, and another for the top and bottom.</summary>
    public Thickness(double horizontal, double vertical)
        : this(horizontal, vertical, horizontal, vertical) { }

    /// <summary>Converts a number to the same space on every side.</summary>
    public static implicit operator Thickness(double size) => new(size);

    /// <summary>Converts a number to the same space on every side.</summary>
    public static implicit operator Thickness(int size) => new(size);
}

/// <summary>Where content sits when it has more room than it needs.</summary>
public enum Alignment
{
    /// <summary>At the left or the top.</summary>
    Start,

    /// <summary>In the middle.</summary>
    Center,

    /// <summary>At the right or the bottom.</summary>
    End,

    /// <summary>Stretched or spread over all the room.</summary>
    Fill,
}
