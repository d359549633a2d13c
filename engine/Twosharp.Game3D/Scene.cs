using System.Numerics;
using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game3D;

/// <summary>
/// A 3D world, measured in metres. X points right, Y up and Z towards the default camera. Until a light is
/// added, it is lit by daylight with shadows.
/// </summary>
/// <example><code>
/// var scene = new Scene();
/// scene.Add(new BoxNode(2, 2, 2) { Color = Colors.Orange });
/// scene.Show();
/// </code></example>
public class Scene : SceneBase<Node, Touch>
{
    /// <summary>Creates an empty scene.</summary>
    public Scene()
        : base(new Node(), new CameraNode()) { }

    /// <summary>The point of view.</summary>
    public CameraNode Camera => (CameraNode)CameraNode;

    /// <summary>The pull on dynamic bodies, in metres per second squared. The default is (0, -9.81, 0).</summary>
    public Vector3 Gravity
    {
        get;
        set => field = Vectors.RequireFinite(value);
    } = new(0, -9.81f, 0);

    /// <summary>Whether the sky has stars.</summary>
    public bool HasStars
    {
        get;
        set => SetSetting(ref field, value);
    }

    /// <summary>The distance in metres at which things vanish into the horizon's colour. At 0, the default, there is no fog.</summary>
    public double FogDistance
    {
        get;
        set => SetSetting(ref field, Guard.RequireNonNegative(value, nameof(FogDistance)));
    }

    internal override void WriteSettings(PropertyWriter writer)
    {
        base.WriteSettings(writer);
        writer.Write("dimensions", 3);
        writer.Write("hasStars", HasStars);
        writer.Write("fogDistance", FogDistance);
    }

    private protected override PhysicsWorld CreatePhysics() => new JitterWorld(this);

    private protected override Touch CreateTouch(InputRecord input, Node? node) =>
        new(input.Id, input.X, input.Y, node, input.Point, input.Direction);
}
