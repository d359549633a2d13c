using nkast.Aether.Physics2D.Collision.Shapes;
using nkast.Aether.Physics2D.Common;
using nkast.Aether.Physics2D.Dynamics;
using nkast.Aether.Physics2D.Dynamics.Contacts;
using Twosharp.Scenes;
using EngineBody = nkast.Aether.Physics2D.Dynamics.Body;

namespace Twosharp.Game2D;

/// <summary>Simulates a 2D scene with Aether.Physics2D, a descendant of Box2D.</summary>
internal sealed class AetherWorld : PhysicsWorld
{
    /// <summary>The engine is tuned for bodies of 0.1 to 10 metres, and applies no restitution below 1 metre per second.</summary>
    private const float PointsPerMeter = 40;

    /// <summary>A body with a smaller area, in square metres, gets a circle of <see cref="MinimumRadius"/>.</summary>
    private const float MinimumArea = 0.0003f;
    private const float MinimumRadius = 0.01f;

    /// <summary>In metres per second. A slower body moves under 4 points a step, so it cannot pass through a wall.</summary>
    private const float ContinuousCollisionSpeed = 6;

    private readonly Scene scene;
    private readonly World world = new();

    public AetherWorld(Scene scene)
    {
        this.scene = scene;
        world.ContactManager.BeginContact += RecordContact;
    }

    protected override object CreateEngineBody(PhysicsBody body)
    {
        var node = (Node)body.OwnerNode!;
        var bodyType = body.Kind switch
        {
            BodyKind.Static => BodyType.Static,
            BodyKind.Kinematic => BodyType.Kinematic,
            // The engine finds contacts only for pairs with a dynamic body, so a sensor is one.
            _ => BodyType.Dynamic,
        };
        var engineBody = world.CreateBody(ToMeters(node.x, node.y), ToRadians(node.rotation), bodyType);
        engineBody.Tag = node;
        engineBody.IgnoreGravity = !body.HasGravity;
        engineBody.FixedRotation = !body.CanRotate;
        engineBody.LinearDamping = engineBody.AngularDamping = (float)body.Damping;
        engineBody.SleepingAllowed = body.Kind != BodyKind.Sensor;

        var shape = CreateShape(node);
        shape.Density = (float)body.Mass / shape.MassData.Area;
        var fixture = engineBody.CreateFixture(shape);
        fixture.Restitution = (float)body.Bounce;
        fixture.Friction = (float)body.Friction;
        fixture.IsSensor = body.Kind == BodyKind.Sensor;
        return engineBody;
    }

    protected override void DestroyEngineBody(object engineBody)
    {
        WakeNeighbors((EngineBody)engineBody);
        world.Remove((EngineBody)engineBody);
    }

    protected override void WritePose(PhysicsBody body)
    {
        var node = (Node)body.OwnerNode!;
        var engineBody = (EngineBody)body.EngineBody!;
        engineBody.SetTransform(ToMeters(node.x, node.y), ToRadians(node.rotation));
        WakeNeighbors(engineBody);
        if (body.CanMove)
            engineBody.Awake = true;
    }

    protected override void WriteVelocity(PhysicsBody body)
    {
        var engineBody = (EngineBody)body.EngineBody!;
        engineBody.LinearVelocity = ToMeters(body.velocity.X, body.velocity.Y);
        engineBody.AngularVelocity = ToRadians(body.angularVelocity.Z);
        engineBody.IgnoreCCD = false;
    }

    protected override void StepEngine()
    {
        var gravity = ToMeters(scene.GravityX, scene.GravityY);
        if (gravity != world.Gravity)
        {
            world.Gravity = gravity;
            foreach (var engineBody in world.BodyList)
                engineBody.Awake = true;
        }
        var iterations = new SolverIterations
        {
            VelocityIterations = 6,
            PositionIterations = 2,
            TOIVelocityIterations = 6,
            TOIPositionIterations = 20,
        };
        world.Step((float)SceneBase.StepSeconds, ref iterations);
    }

    protected override void ReadMotion(PhysicsBody body)
    {
        var engineBody = (EngineBody)body.EngineBody!;
        if (!engineBody.Awake)
        {
            body.velocity = body.angularVelocity = default;
            return;
        }
        var node = (Node)body.OwnerNode!;
        var (position, velocity) = (engineBody.Position, engineBody.LinearVelocity);
        engineBody.IgnoreCCD = velocity.LengthSquared() < ContinuousCollisionSpeed * ContinuousCollisionSpeed;
        body.velocity.X = velocity.X * PointsPerMeter;
        body.velocity.Y = velocity.Y * PointsPerMeter;
        body.angularVelocity.Z = float.RadiansToDegrees(engineBody.AngularVelocity);
        if (body.Kind == BodyKind.Sensor && body.velocity == default && body.angularVelocity == default)
            return;
        node.x = position.X * PointsPerMeter;
        node.y = position.Y * PointsPerMeter;
        node.rotation = double.RadiansToDegrees(engineBody.Rotation);
        node.MarkChanged(NodeChanges.Position | NodeChanges.Rotation);
    }

    private static Shape CreateShape(Node node)
    {
        var collider = node.GetCollider();
        if (collider is CircleCollider circle)
        {
            var radius =
                circle.Radius * Math.Max(Math.Abs(node.scaleX), Math.Abs(node.scaleY)) / PointsPerMeter;
            return new CircleShape(Math.Max((float)radius, MinimumRadius), density: 1);
        }
        var vertices = new Vertices(
            ((PolygonCollider)collider).Points.Select(point =>
                ToMeters(point.X * node.scaleX, point.Y * node.scaleY)
            )
        );
        return vertices.GetArea() < MinimumArea
            ? new CircleShape(MinimumRadius, density: 1)
            : new PolygonShape(vertices, density: 1);
    }

    /// <summary>The engine leaves a sleeping body in mid-air when what it rests on is moved.</summary>
    private static void WakeNeighbors(EngineBody engineBody)
    {
        for (var edge = engineBody.ContactList; edge is not null; edge = edge.Next)
            edge.Other.Awake = true;
    }

    private static Vector2 ToMeters(double x, double y) =>
        new((float)x / PointsPerMeter, (float)y / PointsPerMeter);

    private static float ToRadians(double degrees) => (float)double.DegreesToRadians(degrees);

    private bool RecordContact(Contact contact)
    {
        AddContact((Node)contact.FixtureA.Body.Tag, (Node)contact.FixtureB.Body.Tag);
        return true;
    }
}
