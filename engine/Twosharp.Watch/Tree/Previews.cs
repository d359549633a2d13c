using System.Globalization;
using System.Text.Json;
using Twosharp.Hosting;

namespace Twosharp.Watch.Tree;

/// <summary>Writes a value's <c>preview</c>. A framework's type gets one by implementing <see cref="IPreviewable"/>.</summary>
internal static class Previews
{
    private const int ChartValueCount = 500;
    private const int TableRowCount = 10;
    private const int TableColumnCount = 8;
    private const int CellTextLength = 30;

    /// <summary>Any row can have a swatch; only the root gets a picture.</summary>
    public static void Write(Utf8JsonWriter writer, object value, bool isRoot)
    {
        if (value.GetType().FullName is "Twosharp.UI.Color" or "System.Drawing.Color")
            WritePreview(writer, "color", () => writer.WriteString("color", FormatColor(value)));
        else if (
            isRoot
            && value is IPreviewable previewable
            && Evaluation.Execute(previewable.CreatePreview).Value is string payload
        )
            WritePreview(writer, "view", () => writer.WriteString("payload", payload));
        else if (isRoot && Collections.Find(value) is { } collection)
            WriteCollection(writer, [.. Collections.GetItems(collection, 0, ChartValueCount + 1)]);
    }

    private static void WritePreview(Utf8JsonWriter writer, string kind, Action writeFields)
    {
        writer.WriteStartObject("preview");
        writer.WriteString("kind", kind);
        writeFields();
        writer.WriteEndObject();
    }

    private static string FormatColor(object color) =>
        "#"
        + Convert.ToHexString([
            .. "RGBA".Select(channel => (byte)color.GetType().GetProperty($"{channel}")!.GetValue(color)!),
        ]);

    private static void WriteCollection(Utf8JsonWriter writer, List<object?> items)
    {
        if (items is not [{ } first, ..] || items.Any(item => item?.GetType() != first.GetType()))
            return;
        var isNumber =
            first is not Enum
            && Type.GetTypeCode(first.GetType()) is >= TypeCode.SByte and <= TypeCode.Decimal;
        if (isNumber && items.Count > 1)
            WriteChart(
                writer,
                items.ConvertAll(item => Convert.ToDouble(item, CultureInfo.InvariantCulture))
            );
        else if (
            !isNumber && TypeShape.Get(first.GetType()) is { Kind: ShapeKind.Fields, Fields: [_, ..] fields }
        )
            WriteTable(writer, items, [.. fields.Take(TableColumnCount)]);
    }

    private static void WriteChart(Utf8JsonWriter writer, List<double> values)
    {
        if (!values.All(double.IsFinite))
            return;
        WritePreview(writer, "chart", () =>
        {
            writer.WriteBoolean("isPartial", values.Count > ChartValueCount);
            writer.WriteArray("values", values.Take(ChartValueCount), writer.WriteNumberValue);
        });
    }

    private static void WriteTable(Utf8JsonWriter writer, List<object?> items, FieldInfo[] fields)
    {
        void WriteRow(object? item) =>
            writer.WriteArray(
                null,
                fields.Select(field =>
                    ValueFormatter.Format(field.GetValue(item), Run.Current.Language, CellTextLength)
                ),
                writer.WriteStringValue
            );

        WritePreview(writer, "table", () =>
        {
            writer.WriteBoolean("isPartial", items.Count > TableRowCount);
            writer.WriteArray("columns", fields.Select(TypeShape.GetSourceName), writer.WriteStringValue);
            writer.WriteArray("rows", items.Take(TableRowCount), WriteRow);
        });
    }
}
