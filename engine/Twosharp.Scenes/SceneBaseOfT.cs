namespace Twosharp.Scenes;

/// <summary>A scene that holds the nodes and reports the touches of its own framework.</summary>
/// <typeparam name="TNode">The framework's node type.</typeparam>
/// <typeparam name="TTouch">The framework's touch type.</typeparam>
public abstract class SceneBase<TNode, TTouch> : SceneBase
    where TNode : SceneNode<TNode>
{
    private readonly Dictionary<int, TTouch> touchesById = [];
    private Action<TTouch>? touchDownHandlers;
    private Action<TTouch>? touchMoveHandlers;
    private Action<TTouch>? touchUpHandlers;
    private Action<TTouch>? tapHandlers;

    private protected SceneBase(TNode rootNode, TNode cameraNode)
        : base(rootNode, cameraNode) { }

    /// <summary>A copy of the list of nodes added to the scene, so a loop over it may add and remove nodes.</summary>
    public TNode[] Children => Root.Children;

    /// <summary>The fingers that are on the scene now.</summary>
    public TTouch[] Touches => [.. touchesById.Values];

    private TNode Root => (TNode)RootNode;

    /// <summary>Adds nodes to the scene.</summary>
    public void Add(params TNode[] nodes) => Root.Add(nodes);

    /// <summary>Returns the nodes, at any depth, whose <see cref="SceneNode.Name"/> is <paramref name="name"/>.</summary>
    public TNode[] FindAll(string name) => Root.FindAll(name);

    /// <summary>Calls <paramref name="handler"/> when a finger touches the scene.</summary>
    public void OnTouchDown(Action<TTouch> handler) => touchDownHandlers += handler;

    /// <summary>Calls <paramref name="handler"/> when a finger moves on the scene, at most once a frame for each finger.</summary>
    /// <example><code>scene.OnTouchMove(touch => paddle.X = touch.X);</code></example>
    public void OnTouchMove(Action<TTouch> handler) => touchMoveHandlers += handler;

    /// <summary>Calls <paramref name="handler"/> when a finger leaves the scene.</summary>
    public void OnTouchUp(Action<TTouch> handler) => touchUpHandlers += handler;

    /// <summary>Calls <paramref name="handler"/> when a finger touches the scene and leaves without moving.</summary>
    public void OnTap(Action<TTouch> handler) => tapHandlers += handler;

    internal override void ResetInput()
    {
        base.ResetInput();
        touchesById.Clear();
    }

    private protected abstract TTouch CreateTouch(InputRecord input, TNode? node);

    private protected override void ReceiveTouch(InputRecord input)
    {
        var node = (TNode?)ChangeLog.FindNode(input.NodeId);
        var touch = CreateTouch(input, node);
        switch (input.Kind)
        {
            case InputKind.TouchDown:
                touchesById[input.Id] = touch;
                touchDownHandlers?.Invoke(touch);
                break;
            case InputKind.TouchMove:
                touchesById[input.Id] = touch;
                touchMoveHandlers?.Invoke(touch);
                break;
            case InputKind.TouchUp:
                touchesById.Remove(input.Id);
                touchUpHandlers?.Invoke(touch);
                break;
            case InputKind.Tap:
                for (; node is not null; node = node.Parent)
                    node.TapHandlers?.Invoke();
                tapHandlers?.Invoke(touch);
                break;
        }
    }
}
