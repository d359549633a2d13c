namespace Twosharp.Scenes;

public abstract partial class SceneNode
{
    internal SceneBase? OwnerScene;
    internal SceneNode? ParentNode;
    internal List<SceneNode>? ChildNodes;
    internal PhysicsBody? AttachedBody;

    /// <summary>Identifies the node in frames and touches while it is in a scene.</summary>
    internal int Id;

    /// <summary>Whether the node is part of a scene. It is false after <see cref="Remove"/>.</summary>
    public bool IsInScene => OwnerScene is not null;

    /// <summary>Takes the node and its children out of the scene. Its actions rest until it is added again.</summary>
    public void Remove()
    {
        if (ParentNode?.ChildNodes is not { } siblings)
            return;
        // Searching from the end makes removing all children linear.
        var index = siblings.Count - 1;
        while (siblings[index] != this)
            index--;
        siblings.RemoveAt(index);
        ParentNode = null;
        Detach();
    }

    /// <summary>Removes all the node's children.</summary>
    public void Clear()
    {
        while (ChildNodes is [.., var last])
            last.Remove();
    }

    internal abstract void RaiseContact(SceneNode other);

    internal void AddChild(SceneNode child)
    {
        ArgumentNullException.ThrowIfNull(child);
        if (child.ParentNode is not null || child.OwnerScene is not null)
            throw new InvalidOperationException(
                "The node has already been added. Call Remove() on it first."
            );
        var depth = 0;
        for (var ancestor = this; ancestor is not null; ancestor = ancestor.ParentNode, depth++)
        {
            if (ancestor == child)
                throw new InvalidOperationException("A node cannot be added to itself or to its own child.");
        }
        var (nodeCount, height) = child.MeasureTree();
        if (depth + height > SceneLimits.NodeDepth)
            throw new InvalidOperationException($"Nodes can be nested at most {SceneLimits.NodeDepth} deep.");
        if (OwnerScene?.ChangeLog.NodeCount + nodeCount > SceneLimits.NodeCount)
            throw new InvalidOperationException(
                $"A scene holds at most {SceneLimits.NodeCount} nodes. Remove() those that are no longer needed."
            );
        if (child.AttachedBody is not null)
            RequireSceneRoot(this);

        (ChildNodes ??= []).Add(child);
        child.ParentNode = this;
        if (OwnerScene is not null)
            child.Attach(OwnerScene);
    }

    internal void Attach(SceneBase scene)
    {
        OwnerScene = scene;
        Id = scene.ChangeLog.Register(this);
        MarkChanged(NodeChanges.All);
        if (runningActions is { Count: > 0 })
            scene.AnimatedNodes.Add(this);
        if (AttachedBody is not null)
            scene.Physics.Add(AttachedBody);
        for (var index = 0; index < ChildNodes?.Count; index++)
            ChildNodes[index].Attach(scene);
    }

    private protected void SetBody(PhysicsBody? body)
    {
        if (body == AttachedBody)
            return;
        if (body?.OwnerNode is not null)
            throw new InvalidOperationException(
                "The body belongs to another node. Create one for each node."
            );
        if (body is not null && ParentNode is not null)
            RequireSceneRoot(ParentNode);

        if (AttachedBody is not null)
        {
            OwnerScene?.Physics.Remove(AttachedBody);
            AttachedBody.OwnerNode = null;
        }
        AttachedBody = body;
        if (body is null)
            return;
        body.OwnerNode = this;
        OwnerScene?.Physics.Add(body);
    }

    private static void RequireSceneRoot(SceneNode parent)
    {
        if (parent != parent.OwnerScene?.RootNode)
            throw new InvalidOperationException(
                "A node with a Body must be added to the scene itself, not to another node."
            );
    }

    private void Detach()
    {
        if (OwnerScene is not { } scene)
            return;
        for (var index = 0; index < ChildNodes?.Count; index++)
            ChildNodes[index].Detach();
        if (AttachedBody is not null)
            scene.Physics.Remove(AttachedBody);
        if (runningActions is not null)
            scene.AnimatedNodes.Remove(this);
        scene.ChangeLog.Unregister(this);
        OwnerScene = null;
    }

    private (int NodeCount, int Height) MeasureTree()
    {
        var (nodeCount, childHeight) = (1, 0);
        for (var index = 0; index < ChildNodes?.Count; index++)
        {
            var child = ChildNodes[index].MeasureTree();
            nodeCount += child.NodeCount;
            childHeight = Math.Max(childHeight, child.Height);
        }
        return (nodeCount, childHeight + 1);
    }
}
