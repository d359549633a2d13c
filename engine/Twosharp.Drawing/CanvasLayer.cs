using System.Runtime.InteropServices;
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
    private const int Move = (int)DrawingPath.Operation.Move;
    private const int Line = (int)DrawingPath.Operation.Line;

    private readonly List<Shape> shapes = [];
    private int valueCount;

    /// <summary>The end of the last shape, if that was a single line.</summary>
    private (int X, int Y)? lineEnd;

    public bool IsFull => shapes.Count >= MaximumShapeCount || valueCount >= MaximumValueCount;

    protected override string RendererName => "canvasLayer";

    /// <summary>Adds a shape. With <paramref name="canMerge"/>, it extends the last shape if their attributes are equal.</summary>
    public void AddShape(string attributesJson, List<int> pathValues, bool canMerge)
    {
        if (canMerge && shapes is [.., var last] && last.AttributesJson == attributesJson)
        {
            // A line that starts where the last one ended needs no move, which halves a turtle's data.
            var continuesLine = pathValues is [Move, var x, var y, Line, _, _] && lineEnd == (x, y);
            last.PathValues.AddRange(CollectionsMarshal.AsSpan(pathValues)[(continuesLine ? 3 : 0)..]);
        }
        else
        {
            shapes.Add(new Shape(attributesJson, [.. pathValues]));
        }
        lineEnd = pathValues is [Move, _, _, Line, var endX, var endY] ? (endX, endY) : null;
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
