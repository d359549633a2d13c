using System.Numerics;
using Twosharp.Scenes;

namespace Twosharp.Game3D;

/// <summary>Makes a 3D shape solid. Assign one to <see cref="Node.Body"/>. Speeds are in metres per second.</summary>
public sealed class Body : PhysicsBody
{
    private Body(BodyKind kind, double bounce, double friction)
        : base(kind, bounce, friction) { }

    /// <summary>The speed and direction of travel, in metres per second.</summary>
    public Vector3 Velocity
    {
        get => velocity;
        set => AssignVelocity(value.X, value.Y, value.Z);
    }

    /// <summary>The speed towards the default camera, in metres per second.</summary>
    public double VelocityZ
    {
        get => velocity.Z;
        set => AssignVelocity(velocity.X, velocity.Y, value);
    }

    /// <summary>The spin around each axis, in degrees per second.</summary>
    public Vector3 AngularVelocity
    {
        get => angularVelocity;
        set => AssignAngularVelocity(value.X, value.Y, value.Z);
    }

    /// <summary>Creates a body that falls and is pushed by others, such as a ball.</summary>
    public static Body Dynamic(double bounce = 0, double friction = 0.5) =>
        new(BodyKind.Dynamic, bounce, friction);

    /// <summary>Creates a body that only your code moves, such as a floor.</summary>
    public static Body Static(double bounce = 0, double friction = 0.5) =>
        new(BodyKind.Static, bounce, friction);

    /// <summary>Creates a body that keeps the velocity you give it and pushes dynamic bodies, such as a lift.</summary>
    public static Body Kinematic(double bounce = 0, double friction = 0.5) =>
        new(BodyKind.Kinematic, bounce, friction);

    /// <summary>Sets the speed along each axis, in metres per second.</summary>
    public void SetVelocity(double x, double y, double z) => AssignVelocity(x, y, z);

    /// <summary>Kicks a dynamic body: its velocity changes by the impulse divided by its mass.</summary>
    public void ApplyImpulse(double x, double y, double z) => AddImpulse(x, y, z);

    /// <summary>Kicks a dynamic body: its velocity changes by <paramref name="impulse"/> divided by its mass.</summary>
    public void ApplyImpulse(Vector3 impulse) => AddImpulse(impulse.X, impulse.Y, impulse.Z);
}
