namespace Twosharp.Runtime;

/// <summary>
/// Desktop .NET saturates a floating-point value that is out of range, converts NaN to 0, and names both types
/// of an invalid cast. The interpreter does not.
/// </summary>
public static class Conversions
{
    /// <param name="value">Null, or not an instance of the target type.</param>
    public static void CheckCast(object? value, RuntimeTypeHandle targetHandle)
    {
        if (value is null)
            return;
        var (source, target) = (value.GetType(), Type.GetTypeFromHandle(targetHandle)!);
        // An enum unboxes as its underlying type, and the other way round.
        if ((source.IsEnum || target.IsEnum) && Type.GetTypeCode(source) == Type.GetTypeCode(target))
            return;
        throw new InvalidCastException(
            $"Unable to cast object of type '{GetName(source)}' to type '{GetName(target)}'."
        );

        static string GetName(Type type) => type.IsNested ? type.Name : type.ToString();
    }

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
