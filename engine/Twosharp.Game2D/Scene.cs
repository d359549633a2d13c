using Twosharp.Scenes;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Game2D;

/// <summary>
/// A 2D game. Its origin is the bottom left corner, and Y points up. It is scaled to fit any screen.
/// </summary>
/// <example><code>
/// var scene = new Scene();
/// scene.Add(new SpriteNode(Texture.Star, 60) { X = 180, Y = 320 });
/// scene.Show();
/// </code></example>
public class Scene : SceneBase<Node, Touch>
{
    private const double WallThickness = 200;

    /// <summary>Creates an empty scene of <paramref name="width"/> by <paramref name="height"/> points.</summary>
    public Scene(double width = 360, double height = 640)
        : base(new Node(), new CameraNode())
    {
        Width = Guard.RequirePositive(width);
        Height = Guard.RequirePositive(height);
        Camera.MoveTo(width / 2, height / 2);
    }

    /// <summary>The width in points.</summary>
    public double Width { get; }

    /// <summary>The height in points.</summary>
    public double Height { get; }

    /// <summary>The centre of what is shown. Nodes added to the camera stay fixed on the screen.</summary>
    public CameraNode Camera => (CameraNode)CameraNode;

    /// <summary>Whether the scene covers the whole view, which crops two of its edges. By default all of it shows.</summary>
    public bool FillsView
    {
        get;
        set => SetSetting(ref field, value);
    }

    /// <summary>The pull to the right on dynamic bodies, in points per second squared.</summary>
    public double GravityX
    {
        get;
        set => field = Guard.RequireFinite(value);
    }

    /// <summary>The pull upwards on dynamic bodies, in points per second squared. The default, -900, pulls down.</summary>
    public double GravityY
    {
        get;
        set => field = Guard.RequireFinite(value);
    } = -900;

    /// <summary>Adds invisible static bodies named "wall" just outside the scene's edges.</summary>
    public void AddWalls(bool left = true, bool right = true, bool top = true, bool bottom = true)
    {
        const double offset = WallThickness / 2;
        if (left)
            AddWall(-offset, Height / 2, WallThickness, Height + 2 * WallThickness);
        if (right)
            AddWall(Width + offset, Height / 2, WallThickness, Height + 2 * WallThickness);
        if (top)
            AddWall(Width / 2, Height + offset, Width, WallThickness);
        if (bottom)
            AddWall(Width / 2, -offset, Width, WallThickness);
    }

    /// <summary>Throws out <paramref name="count"/> sparks, at most 500, from a point of the scene.</summary>
    /// <example><code>scene.Burst(brick.X, brick.Y, brick.Color);</code></example>
    public void Burst(double x, double y, Color color, int count = 24)
    {
        Guard.RequireFinite(x, nameof(x));
        Guard.RequireFinite(y, nameof(y));
        Guard.RequireRange(count, 0, SceneLimits.ParticlesPerBurst);
        ChangeLog.AddEffect(writer =>
        {
            writer.WriteUnescaped("kind", "burst");
            writer.Write("x", x);
            writer.Write("y", y);
            writer.WriteUnescaped("color", color.ToString());
            writer.Write("count", count);
        });
    }

    internal override void WriteSettings(PropertyWriter writer)
    {
        base.WriteSettings(writer);
        writer.Write("dimensions", 2);
        writer.Write("width", Width);
        writer.Write("height", Height);
        writer.Write("fillsView", FillsView);
    }

    private protected override PhysicsWorld CreatePhysics() => new AetherWorld(this);

    private protected override Touch CreateTouch(InputRecord input, Node? node) =>
        new(input.Id, input.X, input.Y, node);

    private void AddWall(double x, double y, double width, double height) =>
        Add(
            new RectangleNode(width, height)
            {
                Name = "wall",
                X = x,
                Y = y,
                IsVisible = false,
                Body = Body.Static(),
            }
        );
}
