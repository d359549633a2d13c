using System.Runtime.CompilerServices;

namespace Twosharp.Scenes;

/// <summary>Rejects numbers that the renderer or a physics engine cannot use, at the line that supplies them.</summary>
internal static class Guard
{
    /// <summary>Above this magnitude, single-precision arithmetic in the physics engines overflows.</summary>
    private const double MaximumMagnitude = 1e9;

    [MethodImpl(MethodImplOptions.AggressiveInlining)]
    public static double RequireFinite(double value, [CallerMemberName] string name = "") =>
        value is >= -MaximumMagnitude and <= MaximumMagnitude
            ? value
            : throw CreateException(name, value, -MaximumMagnitude, MaximumMagnitude);

    public static double RequirePositive(
        double value,
        [CallerArgumentExpression(nameof(value))] string name = ""
    ) => RequireRange(value, 0.001, 1_000_000, name);

    public static double RequireNonNegative(
        double value,
        [CallerArgumentExpression(nameof(value))] string name = ""
    ) => RequireRange(value, 0, MaximumMagnitude, name);

    public static double RequireRange(
        double value,
        double minimum,
        double maximum,
        [CallerArgumentExpression(nameof(value))] string name = ""
    ) => value >= minimum && value <= maximum ? value : throw CreateException(name, value, minimum, maximum);

    private static ArgumentOutOfRangeException CreateException(
        string name,
        double value,
        double minimum,
        double maximum
    ) => new(null, $"{name} must be a number from {minimum} to {maximum}, but it is {value}.");
}
