using System.Numerics;
using Twosharp.Scenes;
using Twosharp.UI.Rendering;

namespace Twosharp.Game3D;

/// <summary>A source of light, in the node's colour. Adding one turns the default daylight off. The first 8 shine.</summary>
public abstract class LightNode : Node
{
    private protected LightNode(double intensity) => Intensity = intensity;

    /// <summary>The brightness: at 1, a surface that faces the light shows its full colour.</summary>
    public double Intensity
    {
        get;
        set => SetAppearance(ref field, Guard.RequireRange(value, 0, 100, nameof(Intensity)));
    }

    internal override string Kind => "light";

    private protected abstract string LightType { get; }

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        writer.WriteUnescaped("lightType", LightType);
        writer.Write("intensity", Intensity);
    }
}

/// <summary>Light from every direction, which keeps shadows from being black.</summary>
/// <param name="intensity">The brightness.</param>
public class AmbientLight(double intensity = 0.3) : LightNode(intensity)
{
    private protected override string LightType => "ambient";
}

/// <summary>A light that has a position and can cast shadows.</summary>
public abstract class PositionedLight : LightNode
{
    private protected PositionedLight(double intensity)
        : base(intensity) { }

    /// <summary>Whether shapes block this light. It is on by default; the first 2 such lights cast shadows.</summary>
    public bool CastsShadows
    {
        get;
        set => SetAppearance(ref field, value);
    } = true;

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.Write("castsShadows", CastsShadows);
    }
}

/// <summary>Parallel light, like the sun's. It shines from its position towards the scene's origin.</summary>
public class SunLight : PositionedLight
{
    /// <summary>Creates a light that shines down at an angle.</summary>
    public SunLight(double intensity = 1)
        : base(intensity) => MoveTo(4, 8, 5);

    private protected override string LightType => "sun";
}

/// <summary>Light from one point in every direction, like a bulb's. It does not weaken with distance.</summary>
/// <param name="intensity">The brightness.</param>
public class PointLight(double intensity = 1) : PositionedLight(intensity)
{
    private protected override string LightType => "point";
}

/// <summary>A cone of light from the node's position towards <see cref="Target"/>.</summary>
/// <param name="intensity">The brightness.</param>
public class SpotLight(double intensity = 1) : PositionedLight(intensity)
{
    /// <summary>The point of the scene at the centre of the cone.</summary>
    public Vector3 Target
    {
        get;
        set => SetAppearance(ref field, Vectors.RequireFinite(value));
    }

    /// <summary>The width of the cone, in degrees from 1 to 170.</summary>
    public double Angle
    {
        get;
        set => SetAppearance(ref field, Guard.RequireRange(value, 1, 170, nameof(Angle)));
    } = 50;

    private protected override string LightType => "spot";

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.Write("target", Target);
        writer.Write("angle", Angle);
    }
}
