using System.Numerics;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Drawing;

/// <summary>
/// A view to draw on. It has its own coordinates, with 0, 0 at the top left, and scales to fit the screen.
/// What is drawn stays until <see cref="Clear"/>.
/// </summary>
public partial class Canvas : View, IPicture
{
    private readonly Stack<DrawingState> savedStates = new();
    private DrawingState state = new();

    /// <summary>The serialized attributes of a stroke in the current state, or null after the state changes.</summary>
    private string? strokeAttributes;

    /// <summary>Creates a canvas whose coordinates run to <paramref name="width"/> and <paramref name="height"/>.</summary>
    public Canvas(double width, double height)
    {
        ArgumentOutOfRangeException.ThrowIfNegativeOrZero(width);
        ArgumentOutOfRangeException.ThrowIfNegativeOrZero(height);
        CanvasWidth = width;
        CanvasHeight = height;
    }

    /// <summary>The x coordinate of the right edge.</summary>
    public double CanvasWidth { get; }

    /// <summary>The y coordinate of the bottom edge.</summary>
    public double CanvasHeight { get; }

    /// <summary>The colour of the lines drawn from now on.</summary>
    public Color StrokeColor
    {
        get => state.StrokeColor;
        set => EditState().StrokeColor = value;
    }

    /// <summary>The width of the lines drawn from now on.</summary>
    public double StrokeSize
    {
        get => state.StrokeSize;
        set => EditState().StrokeSize = value;
    }

    /// <summary>The colour of the shapes filled from now on. Setting it removes <see cref="FillGradient"/>.</summary>
    public Color FillColor
    {
        get => state.FillColor;
        set => (state.FillColor, state.FillGradient) = (value, null);
    }

    /// <summary>The gradient that fills shapes in place of <see cref="FillColor"/>, or null.</summary>
    public Gradient? FillGradient
    {
        get => state.FillGradient;
        set => state.FillGradient = value;
    }

    /// <summary>The colour of the text drawn from now on.</summary>
    public Color FontColor
    {
        get => state.FontColor;
        set => state.FontColor = value;
    }

    /// <summary>The size of the text drawn from now on.</summary>
    public double FontSize
    {
        get => state.FontSize;
        set => state.FontSize = value;
    }

    /// <inheritdoc/>
    protected override string RendererName => "canvas";

    /// <summary>Erases the drawing. Colours, sizes and transforms stay as they are.</summary>
    public void Clear() => ChildViews.Clear();

    /// <summary>Remembers the colours, sizes and transforms, for <see cref="RestoreState"/>.</summary>
    public void SaveState() => savedStates.Push(state with { });

    /// <summary>Returns to the colours, sizes and transforms of the matching <see cref="SaveState"/>.</summary>
    public void RestoreState()
    {
        if (!savedStates.TryPop(out var savedState))
            throw new InvalidOperationException("RestoreState was called without a matching SaveState.");
        state = savedState;
        strokeAttributes = null;
    }

    /// <summary>Moves the origin of everything drawn from now on.</summary>
    public void TranslateBy(double x, double y) =>
        ApplyTransform(Matrix3x2.CreateTranslation((float)x, (float)y));

    /// <summary>Turns everything drawn from now on clockwise around the origin.</summary>
    public void RotateBy(double degrees) =>
        ApplyTransform(Matrix3x2.CreateRotation((float)double.DegreesToRadians(degrees)));

    /// <summary>Magnifies everything drawn from now on, from the origin.</summary>
    public void ScaleBy(double x, double y) => ApplyTransform(Matrix3x2.CreateScale((float)x, (float)y));

    /// <summary>Draws the outline of <paramref name="path"/>.</summary>
    public void DrawPath(DrawingPath path)
    {
        ArgumentNullException.ThrowIfNull(path);
        if (strokeAttributes is null)
        {
            var attributes = CreateAttributes("stroke", StrokeColor);
            attributes.Write("size", StrokeSize);
            strokeAttributes = attributes.ToString();
        }
        // Translucent strokes darken where they overlap, which one merged path would not.
        AddShape(strokeAttributes, path.Values, canMerge: StrokeColor.A == 255);
    }

    /// <summary>Fills the inside of <paramref name="path"/>.</summary>
    public void FillPath(DrawingPath path)
    {
        ArgumentNullException.ThrowIfNull(path);
        var attributes = CreateAttributes("fill", FillColor);
        FillGradient?.Write(attributes);
        AddShape(attributes.ToString(), path.Values);
    }

    /// <summary>Draws one line of text whose baseline is at <paramref name="y"/>.</summary>
    /// <param name="text">The text.</param>
    /// <param name="x">The position of the text's start, centre or end.</param>
    /// <param name="y">The position of the line that the letters stand on.</param>
    /// <param name="alignment">Which part of the text is at <paramref name="x"/>.</param>
    public void DrawString(string text, double x, double y, Alignment alignment = Alignment.Start)
    {
        var attributes = CreateAttributes("text", FontColor);
        attributes.Write("text", text);
        attributes.Write("x", x);
        attributes.Write("y", y);
        attributes.Write("size", FontSize);
        attributes.Write("alignment", (int)alignment);
        AddShape(attributes.ToString(), []);
    }

    /// <summary>Draws <paramref name="image"/> as it is now, stretched to a rectangle.</summary>
    public void DrawImage(ImageSource image, double x, double y, double width, double height)
    {
        ArgumentNullException.ThrowIfNull(image);
        var attributes = CreateAttributes("image", Colors.Transparent);
        attributes.WriteUnescaped("uri", image.ToDataUri());
        attributes.Write("x", x);
        attributes.Write("y", y);
        attributes.Write("width", width);
        attributes.Write("height", height);
        AddShape(attributes.ToString(), []);
    }

    /// <inheritdoc/>
    protected override void WriteProperties(PropertyWriter writer)
    {
        writer.Write("width", CanvasWidth);
        writer.Write("height", CanvasHeight);
    }

    /// <summary>Converts a position in the view to canvas coordinates. The drawing is centred in the view.</summary>
    protected override Point ConvertGesturePosition(Point position, double width, double height)
    {
        var scale = Math.Min(width / CanvasWidth, height / CanvasHeight);
        return new Point(
            (position.X - width / 2) / scale + CanvasWidth / 2,
            (position.Y - height / 2) / scale + CanvasHeight / 2
        );
    }

    private DrawingState EditState()
    {
        strokeAttributes = null;
        return state;
    }

    private void ApplyTransform(Matrix3x2 transform) =>
        EditState().Transform = state.Transform is { } current ? transform * current : transform;

    private PropertyWriter CreateAttributes(string kind, Color color)
    {
        var attributes = new PropertyWriter();
        attributes.WriteUnescaped("kind", kind);
        attributes.Write("color", color);
        if (state.Transform is { } matrix)
        {
            attributes.StartArray("transform");
            foreach (
                var value in (float[])[matrix.M11, matrix.M12, matrix.M21, matrix.M22, matrix.M31, matrix.M32]
            )
                attributes.Write(null, value);
            attributes.EndArray();
        }
        return attributes;
    }

    private void AddShape(string attributesJson, List<int> pathValues, bool canMerge = false)
    {
        if (ChildViews is not [.., CanvasLayer { IsFull: false } layer])
            ChildViews.Add(layer = new CanvasLayer());
        layer.AddShape(attributesJson, pathValues, canMerge);
    }

    private sealed record DrawingState
    {
        public Color StrokeColor = Colors.Text;
        public double StrokeSize = 2;
        public Color FillColor = Colors.Accent;
        public Gradient? FillGradient;
        public Color FontColor = Colors.Text;
        public double FontSize = 16;
        public Matrix3x2? Transform;
    }
}
