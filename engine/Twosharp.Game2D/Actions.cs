using Twosharp.Scenes;

namespace Twosharp.Game2D;

/// <summary>Creates actions, which change a node over time. Start them with <see cref="SceneNode.Run"/>.</summary>
/// <example><code>star.Run(Actions.Forever(Actions.RotateBy(360, 2)));</code></example>
public sealed class Actions : CommonActions
{
    private Actions() { }

    /// <summary>Moves the node <paramref name="x"/> points right and <paramref name="y"/> points up.</summary>
    public static NodeAction MoveBy(double x, double y, double seconds, Easing easing = Easing.Linear) =>
        CreateMoveBy(x, y, 0, seconds, easing);

    /// <summary>Moves the node to a position in its parent.</summary>
    public static NodeAction MoveTo(double x, double y, double seconds, Easing easing = Easing.Linear) =>
        CreateMoveTo(x, y, 0, seconds, easing);

    /// <summary>Turns the node anticlockwise by <paramref name="degrees"/>.</summary>
    public static NodeAction RotateBy(double degrees, double seconds, Easing easing = Easing.Linear)
    {
        Guard.RequireFinite(degrees, nameof(degrees));
        return NodeAction.CreateRelativeTween(seconds, easing, (node, share) =>
            ((Node)node).Rotation += degrees * share
        );
    }

    /// <summary>Turns the node until its rotation is <paramref name="degrees"/>.</summary>
    public static NodeAction RotateTo(double degrees, double seconds, Easing easing = Easing.Linear) =>
        NodeAction.CreatePropertyTween(
            Guard.RequireFinite(degrees, nameof(degrees)),
            seconds,
            easing,
            node => ((Node)node).Rotation,
            (node, value) => ((Node)node).Rotation = value
        );
}
