using System.Numerics;
using Jitter2;
using Jitter2.Dynamics;
using Jitter2.LinearMath;
using Twosharp.Hosting;
using Twosharp.Scenes;

namespace Twosharp.Game3D;

/// <summary>Simulates a 3D scene with Jitter2.</summary>
internal sealed class JitterWorld : PhysicsWorld
{
    private const float RadiansPerDegree = MathF.PI / 180;

    private readonly Scene scene;
    private readonly World world = new() { SolverIterations = (6, 2) };

    public JitterWorld(Scene scene)
    {
        this.scene = scene;
        ProgramRun.Current.GetState<RunWorlds>().Worlds.Add(world);
    }

    protected override object CreateEngineBody(PhysicsBody body)
    {
        var node = (ShapeNode)body.OwnerNode!;
        var rigidBody = world.CreateRigidBody();
        rigidBody.Tag = node;
        rigidBody.Position = node.Position;
        rigidBody.Orientation = node.Orientation;
        rigidBody.MotionType = body.Kind switch
        {
            BodyKind.Static => MotionType.Static,
            BodyKind.Kinematic => MotionType.Kinematic,
            _ => MotionType.Dynamic,
        };
        rigidBody.AddShapes(JitterShapes.Create(node, body.CanMove), MassInertiaUpdateMode.Preserve);
        rigidBody.Restitution = (float)body.Bounce;
        rigidBody.Friction = (float)body.Friction;
        if (body.Kind != BodyKind.Dynamic)
        {
            rigidBody.Damping = (0, 0);
            rigidBody.BeginCollide += RecordContactAsFirstBody;
            return rigidBody;
        }

        if (body.CanRotate)
            rigidBody.SetMassInertia((float)body.Mass);
        else
            rigidBody.SetMassInertia(default(JSymmetricMatrix), 1 / (float)body.Mass, setAsInverse: true);
        var lossPerStep = (float)(1 - Math.Exp(-body.Damping * SceneBase.StepSeconds));
        rigidBody.Damping = (lossPerStep, Math.Max(lossPerStep, rigidBody.Damping.angular));
        rigidBody.AffectedByGravity = body.HasGravity;
        rigidBody.BeginCollide += RecordContactAsFirstBody;
        return rigidBody;

        // The engine raises the event on both bodies of a contact.
        void RecordContactAsFirstBody(Arbiter contact)
        {
            if (contact.Body1 == rigidBody)
                AddContact(node, (Node)contact.Body2.Tag!);
        }
    }

    protected override void DestroyEngineBody(object engineBody)
    {
        WakeNeighbors((RigidBody)engineBody);
        world.Remove((RigidBody)engineBody);
    }

    protected override void WritePose(PhysicsBody body)
    {
        var node = (Node)body.OwnerNode!;
        var rigidBody = (RigidBody)body.EngineBody!;
        WakeNeighbors(rigidBody);
        rigidBody.Position = node.Position;
        rigidBody.Orientation = node.Orientation;
    }

    protected override void WriteVelocity(PhysicsBody body)
    {
        var rigidBody = (RigidBody)body.EngineBody!;
        rigidBody.Velocity = body.velocity;
        rigidBody.AngularVelocity = body.angularVelocity * RadiansPerDegree;
    }

    protected override void StepEngine()
    {
        if (scene.Gravity != (Vector3)world.Gravity)
        {
            world.Gravity = scene.Gravity;
            foreach (var rigidBody in world.RigidBodies)
                rigidBody.SetActivationState(true);
        }
        world.Step((float)SceneBase.StepSeconds, multiThread: false);
    }

    protected override void ReadMotion(PhysicsBody body)
    {
        ref var data = ref ((RigidBody)body.EngineBody!).Data;
        if (!data.IsActive)
        {
            body.velocity = body.angularVelocity = default;
            return;
        }
        var node = (Node)body.OwnerNode!;
        node.x = data.Position.X;
        node.y = data.Position.Y;
        node.z = data.Position.Z;
        node.SetOrientation(data.Orientation);
        node.MarkChanged(NodeChanges.Position | NodeChanges.Rotation);
        body.velocity = data.Velocity;
        body.angularVelocity = data.AngularVelocity * (1 / RadiansPerDegree);
    }

    private static void WakeNeighbors(RigidBody rigidBody)
    {
        foreach (var contact in rigidBody.Contacts)
            (contact.Body1 == rigidBody ? contact.Body2 : contact.Body1).SetActivationState(true);
    }

    /// <summary>Frees the worlds' unmanaged memory when the run ends.</summary>
    private sealed class RunWorlds : IDisposable
    {
        public List<World> Worlds { get; } = [];

        public void Dispose() => Worlds.ForEach(world => world.Dispose());
    }
}
