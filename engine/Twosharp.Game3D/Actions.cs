using Twosharp.Scenes;

namespace Twosharp.Game3D;

/// <summary>Creates actions, which change a node over time. Start them with <see cref="SceneNode.Run"/>.</summary>
/// <example><code>planet.Run(Actions.Forever(Actions.RotateBy(0, 360, 0, 8)));</code></example>
public sealed class Actions : CommonActions
{
    private Actions() { }

    /// <summary>Moves the node by a distance along each axis, in metres.</summary>
    public static NodeAction MoveBy(
        double x,
        double y,
        double z,
        double seconds,
        Easing easing = Easing.Linear
    ) => CreateMoveBy(x, y, z, seconds, easing);

    /// <summary>Moves the node to a position in its parent.</summary>
    public static NodeAction MoveTo(
        double x,
        double y,
        double z,
        double seconds,
        Easing easing = Easing.Linear
    ) => CreateMoveTo(x, y, z, seconds, easing);

    /// <summary>Turns the node by an angle around each axis, in degrees.</summary>
    public static NodeAction RotateBy(
        double x,
        double y,
        double z,
        double seconds,
        Easing easing = Easing.Linear
    )
    {
        RequireFiniteCoordinates(x, y, z);
        return NodeAction.CreateRelativeTween(seconds, easing, (sceneNode, share) =>
        {
            var node = (Node)sceneNode;
            node.RotateTo(node.RotationX + x * share, node.RotationY + y * share, node.RotationZ + z * share);
        });
    }
}
