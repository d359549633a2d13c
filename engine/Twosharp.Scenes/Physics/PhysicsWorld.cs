using System.Runtime.InteropServices;

namespace Twosharp.Scenes;

/// <summary>
/// Keeps nodes and a physics engine in step. The program's handlers run only between steps, so they may add
/// and remove bodies freely.
/// </summary>
internal abstract class PhysicsWorld
{
    private readonly List<PhysicsBody> bodies = [];
    private readonly List<(SceneNode First, SceneNode Second)> newContacts = [];

    public void Add(PhysicsBody body) => bodies.Add(body);

    public void Remove(PhysicsBody body)
    {
        Invalidate(body);
        bodies.RemoveAt(bodies.LastIndexOf(body));
    }

    public void Invalidate(PhysicsBody body)
    {
        if (body.EngineBody is not null)
            DestroyEngineBody(body.EngineBody);
        body.EngineBody = null;
    }

    public void Step()
    {
        foreach (var body in CollectionsMarshal.AsSpan(bodies))
        {
            var node = body.OwnerNode!;
            var isNew = body.EngineBody is null;
            if (isNew)
                body.EngineBody = CreateEngineBody(body);
            else if (node.WasMovedByProgram)
                WritePose(body);
            if (body.CanMove && (isNew || body.WasVelocitySet))
                WriteVelocity(body);
            node.WasMovedByProgram = body.WasVelocitySet = false;
        }
        StepEngine();
        foreach (var body in CollectionsMarshal.AsSpan(bodies))
        {
            if (body.CanMove)
                ReadMotion(body);
        }
        RaiseContacts();
    }

    protected void AddContact(SceneNode first, SceneNode second) => newContacts.Add((first, second));

    /// <summary>Creates the engine's body with the node's current shape and pose.</summary>
    protected abstract object CreateEngineBody(PhysicsBody body);

    protected abstract void DestroyEngineBody(object engineBody);

    protected abstract void WritePose(PhysicsBody body);

    protected abstract void WriteVelocity(PhysicsBody body);

    protected abstract void StepEngine();

    /// <summary>Copies the engine's pose and velocity to the node and its body.</summary>
    protected abstract void ReadMotion(PhysicsBody body);

    private void RaiseContacts()
    {
        foreach (var (first, second) in newContacts)
        {
            // An earlier handler may have removed either node.
            if (!first.IsInScene || !second.IsInScene)
                continue;
            first.RaiseContact(second);
            second.RaiseContact(first);
        }
        newContacts.Clear();
    }
}
