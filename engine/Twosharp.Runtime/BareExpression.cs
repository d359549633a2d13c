namespace Twosharp.Runtime;

/// <summary>Marks an expression statement whose value is shown inline.</summary>
public static class BareExpression
{
    /// <summary>
    /// A compiler wraps a bare expression in this call. Instrumentation replaces the call with a recorder
    /// for the line of the enclosing sequence point.
    /// </summary>
    public static void Record<T>(T value)
        where T : allows ref struct { }
}
