namespace Twosharp.Runtime.Formatting;

/// <summary>
/// Writes a value as its language would, on one line. It runs none of the user's code: it reads fields, and
/// enumerates only the standard collections.
/// </summary>
public static class ValueFormatter
{
    public static string Format(
        object? value,
        ProgramLanguage language,
        int maxLength,
        TupleNames? tupleNames = null
    )
    {
        if (Literals.Format(value, language, maxLength) is { } literal)
            return Truncate(literal, maxLength);
        ValueWriter writer =
            language == ProgramLanguage.FSharp
                ? new FSharpValueWriter(maxLength)
                : new CSharpValueWriter(maxLength);
        writer.TupleNames = tupleNames;
        try
        {
            writer.WriteValue(value, null);
            return Truncate(writer.ToString(), maxLength);
        }
        catch (Exception exception) when (exception is not OutOfMemoryException)
        {
            // A disposed object, or a collection in the middle of a change, must not make the program fail.
            return Truncate(TypeNames.Format(value!.GetType(), language), maxLength);
        }
    }

    /// <summary><c>inline-values.ts</c> cuts the lines that it composes from these texts in the same way.</summary>
    internal static string Truncate(string text, int maxLength)
    {
        if (text.Length <= maxLength)
            return text;
        var length = maxLength - 1;
        return text[..(length > 0 && char.IsHighSurrogate(text[length - 1]) ? length - 1 : length)] + "…";
    }
}
