using System.Numerics;
using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game3D;

/// <summary>The point of view of a 3D scene. It starts at (0, 4, 10), and always looks at <see cref="Target"/>.</summary>
public sealed class CameraNode : Node
{
    internal CameraNode() => MoveTo(0, 4, 10);

    /// <summary>The point that the camera looks at.</summary>
    public Vector3 Target
    {
        get;
        set => SetAppearance(ref field, Vectors.RequireFinite(value));
    }

    /// <summary>The angle seen across the shorter side of the view, in degrees from 1 to 150.</summary>
    public double FieldOfView
    {
        get;
        set => SetAppearance(ref field, Guard.RequireRange(value, 1, 150, nameof(FieldOfView)));
    } = 45;

    /// <summary>
    /// Whether dragging circles around the target and pinching zooms. It is on by default. Orbiting does not
    /// change the camera's position as the program sees it; moving the camera undoes it.
    /// </summary>
    public bool AllowsOrbit
    {
        get;
        set => SetAppearance(ref field, value);
    } = true;

    internal override string Kind => "camera3d";

    /// <summary>Sets <see cref="Target"/>.</summary>
    public void LookAt(double x, double y, double z) => Target = Vectors.Create(x, y, z);

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        writer.Write("target", Target);
        writer.Write("fieldOfView", FieldOfView);
        writer.Write("allowsOrbit", AllowsOrbit);
    }
}
