using System.Numerics;

namespace Twosharp.Scenes;

/// <summary>How a body takes part in the simulation.</summary>
internal enum BodyKind
{
    Dynamic,
    Static,
    Kinematic,
    Sensor,
}

/// <summary>What 2D and 3D physics bodies have in common.</summary>
public abstract class PhysicsBody
{
    internal Vector3 velocity;

    /// <summary>In degrees per second.</summary>
    internal Vector3 angularVelocity;
    internal SceneNode? OwnerNode;

    /// <summary>The physics engine's object. It is null until the next step, after a property has changed.</summary>
    internal object? EngineBody;
    internal bool WasVelocitySet;

    private protected PhysicsBody(BodyKind kind, double bounce, double friction)
    {
        Kind = kind;
        Bounce = bounce;
        Friction = friction;
    }

    /// <summary>The share of speed kept in a collision, from 0 (clay) to 1 (a perfect ball). The bouncier body decides.</summary>
    public double Bounce
    {
        get;
        set => SetProperty(ref field, Guard.RequireRange(value, 0, 1, nameof(Bounce)));
    }

    /// <summary>How much the surface grips, from 0 (ice) to 1 (rubber).</summary>
    public double Friction
    {
        get;
        set => SetProperty(ref field, Guard.RequireRange(value, 0, 1, nameof(Friction)));
    }

    /// <summary>How hard the body is to push. It is 1 by default, whatever the size.</summary>
    public double Mass
    {
        get;
        set => SetProperty(ref field, Guard.RequirePositive(value, nameof(Mass)));
    } = 1;

    /// <summary>How quickly the body slows by itself: 0 never, and 1 loses about two thirds of its speed each second.</summary>
    public double Damping
    {
        get;
        set => SetProperty(ref field, Guard.RequireRange(value, 0, 50, nameof(Damping)));
    }

    /// <summary>Whether the scene's gravity pulls the body.</summary>
    public bool HasGravity
    {
        get;
        set => SetProperty(ref field, value);
    } = true;

    /// <summary>Whether collisions can turn the body.</summary>
    public bool CanRotate
    {
        get;
        set => SetProperty(ref field, value);
    } = true;

    /// <summary>The speed to the right, per second.</summary>
    public double VelocityX
    {
        get => velocity.X;
        set => AssignVelocity(value, velocity.Y, velocity.Z);
    }

    /// <summary>The speed upwards, per second.</summary>
    public double VelocityY
    {
        get => velocity.Y;
        set => AssignVelocity(velocity.X, value, velocity.Z);
    }

    /// <summary>The speed in the direction of travel, per second. Setting it keeps the direction.</summary>
    public double Speed
    {
        get => velocity.Length();
        set
        {
            var factor = velocity == Vector3.Zero ? 0 : value / velocity.Length();
            AssignVelocity(velocity.X * factor, velocity.Y * factor, velocity.Z * factor);
        }
    }

    internal BodyKind Kind { get; }

    internal bool CanMove => Kind != BodyKind.Static;

    /// <summary>Makes the next step create the engine's body again, from the current properties and size.</summary>
    internal void Invalidate()
    {
        if (EngineBody is not null)
            OwnerNode?.OwnerScene?.Physics.Invalidate(this);
    }

    private protected void AssignVelocity(double x, double y, double z)
    {
        velocity = CreateVelocity(x, y, z);
        WasVelocitySet = true;
    }

    private protected void AssignAngularVelocity(double x, double y, double z)
    {
        angularVelocity = CreateVelocity(x, y, z);
        WasVelocitySet = true;
    }

    private protected void AddImpulse(double x, double y, double z)
    {
        if (Kind == BodyKind.Dynamic)
            AssignVelocity(velocity.X + x / Mass, velocity.Y + y / Mass, velocity.Z + z / Mass);
    }

    private static Vector3 CreateVelocity(double x, double y, double z) =>
        new(
            (float)Guard.RequireFinite(x, "The velocity"),
            (float)Guard.RequireFinite(y, "The velocity"),
            (float)Guard.RequireFinite(z, "The velocity")
        );

    private void SetProperty<T>(ref T storage, T value)
    {
        if (EqualityComparer<T>.Default.Equals(storage, value))
            return;
        storage = value;
        Invalidate();
    }
}
