namespace Twosharp.Scenes;

/// <summary>The actions that work on both 2D and 3D nodes. Reach them through each framework's <c>Actions</c>.</summary>
public abstract class CommonActions
{
    private protected CommonActions() { }

    /// <summary>Does nothing for <paramref name="seconds"/>.</summary>
    public static NodeAction Wait(double seconds) =>
        NodeAction.CreateTween(seconds, Easing.Linear, _ => _ => { });

    /// <summary>Calls <paramref name="handler"/>, and takes no time.</summary>
    public static NodeAction Call(Action handler)
    {
        ArgumentNullException.ThrowIfNull(handler);
        return NodeAction.CreateTween(0, Easing.Linear, _ => _ => handler());
    }

    /// <summary>Takes the node out of the scene.</summary>
    public static NodeAction Remove() => NodeAction.CreateTween(0, Easing.Linear, node => _ => node.Remove());

    /// <summary>Calls <paramref name="handler"/> in each frame for <paramref name="seconds"/>, with the progress from 0 to 1.</summary>
    public static NodeAction Custom(double seconds, Action<double> handler, Easing easing = Easing.Linear)
    {
        ArgumentNullException.ThrowIfNull(handler);
        return NodeAction.CreateTween(seconds, easing, _ => handler);
    }

    /// <summary>Changes the node's opacity to <paramref name="opacity"/>, from 0 (invisible) to 1 (solid).</summary>
    public static NodeAction FadeTo(double opacity, double seconds, Easing easing = Easing.Linear) =>
        NodeAction.CreatePropertyTween(
            Guard.RequireFinite(opacity, nameof(opacity)),
            seconds,
            easing,
            node => node.Opacity,
            (node, value) => node.Opacity = value
        );

    /// <summary>Makes the node solid.</summary>
    public static NodeAction FadeIn(double seconds) => FadeTo(1, seconds);

    /// <summary>Makes the node invisible.</summary>
    public static NodeAction FadeOut(double seconds) => FadeTo(0, seconds);

    /// <summary>Changes the node's magnification to <paramref name="scale"/>: 1 is the normal size.</summary>
    public static NodeAction ScaleTo(double scale, double seconds, Easing easing = Easing.Linear) =>
        NodeAction.CreatePropertyTween(
            Guard.RequireFinite(scale, nameof(scale)),
            seconds,
            easing,
            node => node.Scale,
            (node, value) => node.Scale = value
        );

    /// <summary>Runs <paramref name="actions"/> one after another.</summary>
    public static NodeAction Sequence(params NodeAction[] actions) => Repeat(1, actions);

    /// <summary>Runs <paramref name="actions"/> one after another, <paramref name="count"/> times.</summary>
    public static NodeAction Repeat(int count, params NodeAction[] actions)
    {
        ArgumentOutOfRangeException.ThrowIfNegative(count);
        var copies = CopyActions(actions);
        return new NodeAction(node => new ActionSequence(node, copies, count).Advance);
    }

    /// <summary>Runs <paramref name="actions"/> one after another, until the node's actions are stopped.</summary>
    public static NodeAction Forever(params NodeAction[] actions) => Repeat(int.MaxValue, actions);

    /// <summary>Runs <paramref name="actions"/> at the same time, until the longest one ends.</summary>
    public static NodeAction Group(params NodeAction[] actions)
    {
        var copies = CopyActions(actions);
        return new NodeAction(node =>
        {
            var steps = Array.ConvertAll<NodeAction, ActionStep?>(copies, action => action.Start(node));
            return seconds =>
            {
                var unusedSeconds = seconds;
                for (var index = 0; index < steps.Length; index++)
                {
                    var result = steps[index]?.Invoke(seconds) ?? seconds;
                    if (result != NodeAction.Unfinished)
                        steps[index] = null;
                    // Unfinished is negative, so it is the minimum while any action runs.
                    unusedSeconds = Math.Min(unusedSeconds, result);
                }
                return unusedSeconds;
            };
        });
    }

    private protected static NodeAction CreateMoveBy(
        double x,
        double y,
        double z,
        double seconds,
        Easing easing
    )
    {
        RequireFiniteCoordinates(x, y, z);
        return NodeAction.CreateRelativeTween(seconds, easing, (node, share) =>
        {
            node.x += x * share;
            node.y += y * share;
            node.z += z * share;
            node.MarkMoved(NodeChanges.Position);
        });
    }

    private protected static NodeAction CreateMoveTo(
        double x,
        double y,
        double z,
        double seconds,
        Easing easing
    )
    {
        RequireFiniteCoordinates(x, y, z);
        return NodeAction.CreateTween(seconds, easing, node =>
        {
            var (startX, startY, startZ) = (node.x, node.y, node.z);
            return progress =>
            {
                node.x = startX * (1 - progress) + x * progress;
                node.y = startY * (1 - progress) + y * progress;
                node.z = startZ * (1 - progress) + z * progress;
                node.MarkMoved(NodeChanges.Position);
            };
        });
    }

    private protected static void RequireFiniteCoordinates(double x, double y, double z)
    {
        Guard.RequireFinite(x, nameof(x));
        Guard.RequireFinite(y, nameof(y));
        Guard.RequireFinite(z, nameof(z));
    }

    private static NodeAction[] CopyActions(NodeAction[] actions) =>
        Array.ConvertAll(actions, action => action ?? throw new ArgumentNullException(nameof(actions)));
}
