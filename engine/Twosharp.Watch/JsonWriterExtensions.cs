using System.Text.Json;

namespace Twosharp.Watch;

internal static class JsonWriterExtensions
{
    /// <param name="propertyName">Null for an array that is not a property's value.</param>
    public static void WriteArray<T>(
        this Utf8JsonWriter writer,
        string? propertyName,
        IEnumerable<T> items,
        Action<T> writeItem
    )
    {
        if (propertyName is not null)
            writer.WritePropertyName(propertyName);
        writer.WriteStartArray();
        foreach (var item in items)
            writeItem(item);
        writer.WriteEndArray();
    }
}
