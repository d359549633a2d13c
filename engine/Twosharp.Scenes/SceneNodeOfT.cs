namespace Twosharp.Scenes;

/// <summary>A node that holds children of its own framework.</summary>
/// <typeparam name="TNode">The framework's node type.</typeparam>
public abstract class SceneNode<TNode> : SceneNode
    where TNode : SceneNode<TNode>
{
    private Action<TNode>? contactHandlers;

    private protected SceneNode() { }

    /// <summary>The node that this one was added to, or null.</summary>
    public TNode? Parent => (TNode?)ParentNode;

    /// <summary>A copy of the list of children, so a loop over it may add and remove nodes.</summary>
    public TNode[] Children
    {
        get
        {
            var children = new TNode[ChildNodes?.Count ?? 0];
            ChildNodes?.CopyTo(children);
            return children;
        }
    }

    /// <summary>Adds children, which then move, turn, scale and fade with this node.</summary>
    public void Add(params TNode[] nodes)
    {
        foreach (var node in nodes)
            AddChild(node);
    }

    /// <summary>Returns the children, and their descendants, whose <see cref="SceneNode.Name"/> is <paramref name="name"/>.</summary>
    public TNode[] FindAll(string name)
    {
        List<TNode> matches = [];
        CollectByName(name, matches);
        return [.. matches];
    }

    /// <summary>Calls <paramref name="handler"/> with the other node, when this node's body starts to touch another body.</summary>
    /// <example><code>ball.OnContact(other => other.Remove());</code></example>
    public void OnContact(Action<TNode> handler) => contactHandlers += handler;

    internal override void RaiseContact(SceneNode other) => contactHandlers?.Invoke((TNode)other);

    private void CollectByName(string name, List<TNode> matches)
    {
        for (var index = 0; index < ChildNodes?.Count; index++)
        {
            var child = (TNode)ChildNodes[index];
            if (child.Name == name)
                matches.Add(child);
            child.CollectByName(name, matches);
        }
    }
}
