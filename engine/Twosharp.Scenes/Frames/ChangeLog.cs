using Twosharp.UI.Rendering;

namespace Twosharp.Scenes;

/// <summary>Gives a scene's nodes their ids, and collects what happened since the last frame.</summary>
internal sealed class ChangeLog
{
    /// <summary>Index 0 stays empty, because the id 0 means no node.</summary>
    private readonly List<SceneNode?> nodesById = [null];
    private readonly Stack<int> freeIds = [];

    /// <summary>Parents precede their new children. The entry of a removed node is null.</summary>
    public readonly List<SceneNode?> ChangedNodes = [];
    public readonly List<int> RemovedIds = [];
    public readonly List<Action<PropertyWriter>> Effects = [];

    public int NodeCount { get; private set; }

    /// <summary>Whether changes were dropped, so that only a full frame can describe the scene.</summary>
    public bool HasOverflowed { get; private set; }

    public SceneNode? FindNode(int id) => id >= 0 && id < nodesById.Count ? nodesById[id] : null;

    public int Register(SceneNode node)
    {
        NodeCount++;
        if (!freeIds.TryPop(out var id))
        {
            id = nodesById.Count;
            nodesById.Add(null);
        }
        nodesById[id] = node;
        return id;
    }

    public void Unregister(SceneNode node)
    {
        NodeCount--;
        nodesById[node.Id] = null;
        if (node.Changes != NodeChanges.None)
            ChangedNodes[node.ChangeIndex] = null;
        node.Changes = NodeChanges.None;
        RemovedIds.Add(node.Id);

        // A program can add and remove nodes without end while no renderer asks for frames.
        if (RemovedIds.Count < SceneLimits.NodeCount)
            return;
        DiscardNodeChanges();
        HasOverflowed = true;
    }

    public void Add(SceneNode node)
    {
        node.ChangeIndex = ChangedNodes.Count;
        ChangedNodes.Add(node);
    }

    /// <summary>Queues a sound or a particle burst. Those past the limit of one frame are dropped.</summary>
    public void AddEffect(Action<PropertyWriter> writeEffect)
    {
        if (Effects.Count < SceneLimits.EffectsPerFrame)
            Effects.Add(writeEffect);
    }

    public void DiscardNodeChanges()
    {
        foreach (var node in ChangedNodes)
            node?.Changes = NodeChanges.None;
        ClearNodeLists();
    }

    /// <summary>Starts the next frame. The writer has already reset each changed node.</summary>
    public void CompleteFrame()
    {
        ClearNodeLists();
        Effects.Clear();
        HasOverflowed = false;
    }

    private void ClearNodeLists()
    {
        ChangedNodes.Clear();
        foreach (var id in RemovedIds)
            freeIds.Push(id);
        RemovedIds.Clear();
    }
}
