using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Drawing;

/// <summary>
/// A bounded group of a canvas's shapes. Drawing changes only the last layer, so the cost of a stroke does
/// not grow with the drawing.
/// </summary>
internal sealed class CanvasLayer : View
{
    private const int MaximumShapeCount = 64;
    private const int MaximumValueCount = 1024;

    private readonly List<Shape> shapes = [];
    private int valueCount;

    public bool IsFull => shapes.Count >= MaximumShapeCount || valueCount >= MaximumValueCount;

    protected override string RendererName => "canvasLayer";

    /// <summary>Adds a shape. With <paramref name="canMerge"/>, it extends the last shape if their attributes are equal.</summary>
    public void AddShape(string attributesJson, List<int> pathValues, bool canMerge)
    {
        if (canMerge && shapes is [.., var last] && last.AttributesJson == attributesJson)
            last.PathValues.AddRange(pathValues);
        else
            shapes.Add(new Shape(attributesJson, [.. pathValues]));
        valueCount += pathValues.Count;
        Invalidate();
    }

    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.StartArray("shapes");
        foreach (var shape in shapes)
        {
            writer.StartObject(null);
            writer.WriteJson("attributes", shape.AttributesJson);
            writer.Write("path", shape.PathValues);
            writer.EndObject();
        }
        writer.EndArray();
    }

    private sealed record Shape(string AttributesJson, List<int> PathValues);
}
