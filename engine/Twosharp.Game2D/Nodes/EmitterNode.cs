using Twosharp.Scenes;
using Twosharp.UI;
using Twosharp.UI.Rendering;

namespace Twosharp.Game2D;

/// <summary>
/// A stream of particles, for fire, smoke, snow or a trail. Particles stay where they were emitted when the
/// node moves. They cost the program no time, and do not collide.
/// </summary>
public class EmitterNode : Node
{
    /// <summary>Creates an emitter of <paramref name="rate"/> particles a second.</summary>
    public EmitterNode(Color color, double rate = 60) => (Color, Rate) = (color, rate);

    /// <summary>The number of particles each second, up to 1,000. Set it to 0 to stop.</summary>
    public double Rate
    {
        get;
        set => SetAppearance(ref field, Guard.RequireRange(value, 0, 1000, nameof(Rate)));
    }

    /// <summary>How many seconds a particle lasts, up to 30. It shrinks and fades meanwhile.</summary>
    public double Lifetime
    {
        get;
        set => SetAppearance(ref field, Guard.RequireRange(value, 0, 30, nameof(Lifetime)));
    } = 0.6;

    /// <summary>The top speed of a particle, in points per second.</summary>
    public double Speed
    {
        get;
        set => SetAppearance(ref field, Guard.RequireFinite(value));
    } = 60;

    /// <summary>Where particles go, in degrees anticlockwise from the node's right: 90 is up.</summary>
    public double Direction
    {
        get;
        set => SetAppearance(ref field, Guard.RequireFinite(value));
    } = 90;

    /// <summary>The angle in degrees over which particles fan out: 360, the default, is every direction.</summary>
    public double Spread
    {
        get;
        set => SetAppearance(ref field, Guard.RequireFinite(value));
    } = 360;

    /// <summary>The diameter of a new particle, in points.</summary>
    public double Size
    {
        get;
        set => SetAppearance(ref field, Guard.RequireNonNegative(value, nameof(Size)));
    } = 8;

    /// <summary>The length of the line along which particles appear, in points. At 0 they come from one point.</summary>
    public double Width
    {
        get;
        set => SetAppearance(ref field, Guard.RequireNonNegative(value, nameof(Width)));
    }

    /// <summary>The pull upwards on particles, in points per second squared. A negative value pulls down.</summary>
    public double Gravity
    {
        get;
        set => SetAppearance(ref field, Guard.RequireFinite(value));
    }

    internal override string Kind => "emitter";

    internal override void WriteAppearance(PropertyWriter writer, FrameWriter frame)
    {
        base.WriteAppearance(writer, frame);
        writer.Write("rate", Rate);
        writer.Write("lifetime", Lifetime);
        writer.Write("speed", Speed);
        writer.Write("direction", Direction);
        writer.Write("spread", Spread);
        writer.Write("size", Size);
        writer.Write("width", Width);
        writer.Write("gravity", Gravity);
    }
}
