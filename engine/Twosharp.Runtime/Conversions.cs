namespace Twosharp.Runtime;

/// <summary>Desktop .NET saturates a floating-point value that is out of range, and converts NaN to 0. The interpreter does not.</summary>
public static class Conversions
{
    public static int ToInt32(double value) =>
        value >= int.MaxValue ? int.MaxValue
        : value > int.MinValue ? (int)value
        : value < 0 ? int.MinValue
        : 0;

    public static long ToInt64(double value) =>
        value >= long.MaxValue ? long.MaxValue
        : value > long.MinValue ? (long)value
        : value < 0 ? long.MinValue
        : 0;

    public static uint ToUInt32(double value) =>
        value >= uint.MaxValue ? uint.MaxValue
        : value > 0 ? (uint)value
        : 0;

    public static ulong ToUInt64(double value) =>
        value >= ulong.MaxValue ? ulong.MaxValue
        : value > 0 ? (ulong)value
        : 0;
}
