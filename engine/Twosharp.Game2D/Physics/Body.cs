using System.Numerics;
using Twosharp.Scenes;

namespace Twosharp.Game2D;

/// <summary>Makes a 2D node solid. Assign one to <see cref="Node.Body"/>. Speeds are in points per second.</summary>
public sealed class Body : PhysicsBody
{
    private Body(BodyKind kind, double bounce, double friction)
        : base(kind, bounce, friction) { }

    /// <summary>The speed and direction of travel, in points per second.</summary>
    public Vector2 Velocity
    {
        get => new(velocity.X, velocity.Y);
        set => SetVelocity(value.X, value.Y);
    }

    /// <summary>The anticlockwise spin, in degrees per second.</summary>
    public double AngularVelocity
    {
        get => angularVelocity.Z;
        set => AssignAngularVelocity(0, 0, value);
    }

    /// <summary>Creates a body that falls and is pushed by others, such as a ball.</summary>
    public static Body Dynamic(double bounce = 0.2, double friction = 0.4) =>
        new(BodyKind.Dynamic, bounce, friction);

    /// <summary>Creates a body that only your code moves, such as a wall or a paddle.</summary>
    public static Body Static(double bounce = 0, double friction = 0.4) =>
        new(BodyKind.Static, bounce, friction);

    /// <summary>Creates a body that keeps the velocity you give it and pushes dynamic bodies, such as a lift.</summary>
    public static Body Kinematic(double bounce = 0, double friction = 0.4) =>
        new(BodyKind.Kinematic, bounce, friction);

    /// <summary>
    /// Creates a body that others pass through, such as a coin or a bullet. It reports contacts with every
    /// kind of body, keeps the velocity you give it, and does not fall.
    /// </summary>
    public static Body Sensor() => new(BodyKind.Sensor, 0, 0) { HasGravity = false };

    /// <summary>Sets the speed to the right and upwards, in points per second.</summary>
    public void SetVelocity(double x, double y) => AssignVelocity(x, y, 0);

    /// <summary>Kicks a dynamic body: its velocity changes by the impulse divided by its mass.</summary>
    public void ApplyImpulse(double x, double y) => AddImpulse(x, y, 0);
}
