using System.Globalization;
using System.Text;

namespace Twosharp.Runtime.Formatting;

internal static class Literals
{
    /// <summary>Returns null for a value that has no literal syntax.</summary>
    public static string? Format(object? value, ProgramLanguage language, int maxLength) =>
        value switch
        {
            null => "null",
            int number => number.ToString(CultureInfo.InvariantCulture),
            bool flag => flag ? "true" : "false",
            string text => Quote(text.AsSpan(0, Math.Min(text.Length, maxLength)), '"'),
            char character => Quote([character], '\''),
            double
            or float
            or long
            or decimal
            or byte
            or sbyte
            or short
            or ushort
            or uint
            or ulong
            or nint
            or nuint => FormatNumber((IFormattable)value, language),
            _ => null,
        };

    private static string FormatNumber(IFormattable number, ProgramLanguage language)
    {
        var text = number.ToString(null, CultureInfo.InvariantCulture);
        if (language == ProgramLanguage.CSharp)
            return text;
        return number switch
        {
            double => FormatFSharpFloat(text),
            float => FormatFSharpFloat(text) + "f",
            long => text + "L",
            decimal => text + "M",
            byte => text + "uy",
            sbyte => text + "y",
            short => text + "s",
            ushort => text + "us",
            uint => text + "u",
            ulong => text + "UL",
            nint => text + "n",
            _ => text + "un",
        };
    }

    private static string FormatFSharpFloat(string text) =>
        text.Contains('.') || text.Contains('E') || char.IsLetter(text[^1])
            ? text.ToLowerInvariant()
            : text + ".0";

    private static string Quote(ReadOnlySpan<char> text, char quote)
    {
        if (!text.ContainsAny(quote, '\\') && !text.ContainsAnyInRange('\0', '\u001f'))
            return string.Concat([quote], text, [quote]);

        var result = new StringBuilder().Append(quote);
        foreach (var character in text)
        {
            if (character == quote || character == '\\')
                result.Append('\\').Append(character);
            else if (character >= ' ')
                result.Append(character);
            else
                result.Append(
                    character switch
                    {
                        '\n' => @"\n",
                        '\r' => @"\r",
                        '\t' => @"\t",
                        _ => $@"\u{(int)character:x4}",
                    }
                );
        }
        return result.Append(quote).ToString();
    }
}
