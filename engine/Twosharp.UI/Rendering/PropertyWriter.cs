using System.Globalization;
using System.Text;

namespace Twosharp.UI.Rendering;

/// <summary>
/// Writes the JSON that a framework sends to the app. Programs do not need it.
/// </summary>
/// <remarks>It replaces <c>Utf8JsonWriter</c>, whose start-up in the interpreter would delay every run.</remarks>
public sealed class PropertyWriter
{
    private readonly StringBuilder builder = new("{");
    private bool needsComma;

    /// <summary>Writes a text property. A null <paramref name="name"/> writes an array item, in every overload.</summary>
    public void Write(string? name, string? value)
    {
        WriteName(name).Append('"');
        var text = value ?? "";
        var segmentStart = 0;
        for (var index = 0; index < text.Length; index++)
        {
            var character = text[index];
            // Surrogates are escaped so that an unpaired one survives every bridge.
            if (character is >= ' ' and not '"' and not '\\' and (< '\uD800' or > '\uDFFF'))
                continue;
            builder.Append(text, segmentStart, index - segmentStart).Append("\\u");
            builder.Append(((int)character).ToString("x4"));
            segmentStart = index + 1;
        }
        builder.Append(text, segmentStart, text.Length - segmentStart).Append('"');
    }

    /// <summary>Writes a number. JSON has no NaN or infinity, so those are written as 0.</summary>
    public void Write(string? name, double value) => WriteName(name).Append(FormatNumber(value));

    /// <summary>Writes a Boolean.</summary>
    public void Write(string? name, bool value) => WriteName(name).Append(value ? "true" : "false");

    /// <summary>Writes a colour as <c>#RRGGBBAA</c>, followed by a second one if it adapts to the dark theme.</summary>
    public void Write(string? name, Color value) => WriteUnescaped(name, value.Serialize());

    /// <summary>Writes an array of texts.</summary>
    public void Write(string? name, IEnumerable<string> values)
    {
        StartArray(name);
        foreach (var value in values)
            Write(null, value);
        EndArray();
    }

    /// <summary>Writes an array of integers.</summary>
    public void Write(string? name, List<int> values)
    {
        // StringBuilder.Append(int) would use the minus sign of the program's culture.
        Span<char> digits = stackalloc char[11];
        StartArray(name);
        for (var index = 0; index < values.Count; index++)
        {
            values[index].TryFormat(digits, out var length, default, NumberFormatInfo.InvariantInfo);
            (index == 0 ? builder : builder.Append(',')).Append(digits[..length]);
        }
        EndArray();
    }

    /// <summary>Writes text that is known to need no escaping, such as Base64, without scanning it.</summary>
    public void WriteUnescaped(string? name, string value) =>
        WriteName(name).Append('"').Append(value).Append('"');

    /// <summary>Writes a value that is already JSON.</summary>
    public void WriteJson(string? name, string json) => WriteName(name).Append(json);

    /// <summary>Opens a nested object.</summary>
    public void StartObject(string? name) => Open(name, '{');

    /// <summary>Closes the nested object.</summary>
    public void EndObject() => Close('}');

    /// <summary>Opens an array.</summary>
    public void StartArray(string? name) => Open(name, '[');

    /// <summary>Closes the array.</summary>
    public void EndArray() => Close(']');

    /// <summary>Returns the JSON object of everything written.</summary>
    public override string ToString() => builder.ToString() + "}";

    private static string FormatNumber(double value)
    {
        // Formatting an integer is several times faster in the interpreter.
        if (value == (int)value)
            return ((int)value).ToString(CultureInfo.InvariantCulture);
        return double.IsFinite(value) ? value.ToString(CultureInfo.InvariantCulture) : "0";
    }

    private StringBuilder WriteName(string? name)
    {
        if (needsComma)
            builder.Append(',');
        needsComma = true;
        return name is null ? builder : builder.Append('"').Append(name).Append("\":");
    }

    private void Open(string? name, char bracket)
    {
        WriteName(name).Append(bracket);
        needsComma = false;
    }

    private void Close(char bracket)
    {
        builder.Append(bracket);
        needsComma = true;
    }
}
