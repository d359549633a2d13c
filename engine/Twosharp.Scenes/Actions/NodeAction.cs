namespace Twosharp.Scenes;

/// <summary>
/// Advances a started action by <paramref name="seconds"/>. Returns the unused seconds once it has finished,
/// and <see cref="NodeAction.Unfinished"/> before.
/// </summary>
internal delegate double ActionStep(double seconds);

/// <summary>
/// A change over time, such as a move or a fade. Create one with <c>Actions</c>, and start it with
/// <see cref="SceneNode.Run"/>. One action can run on many nodes.
/// </summary>
public sealed class NodeAction
{
    internal const double Unfinished = -1;

    /// <summary>Absorbs rounding, so that 60 steps of 1/60 s finish an action of one second.</summary>
    private const double ToleranceSeconds = 1e-9;

    internal NodeAction(Func<SceneNode, ActionStep> start) => Start = start;

    internal Func<SceneNode, ActionStep> Start { get; }

    /// <summary>Creates an action from <paramref name="begin"/>, which returns a function of progress from 0 to 1.</summary>
    internal static NodeAction CreateTween(
        double seconds,
        Easing easing,
        Func<SceneNode, Action<double>> begin
    )
    {
        Guard.RequireNonNegative(seconds);
        return new NodeAction(node =>
        {
            Action<double>? applyProgress = null;
            var elapsed = 0.0;
            return stepSeconds =>
            {
                applyProgress ??= begin(node);
                elapsed += stepSeconds;
                var isFinished = elapsed >= seconds - ToleranceSeconds;
                applyProgress(isFinished ? 1 : ApplyEasing(easing, elapsed / seconds));
                return isFinished ? Math.Max(0, elapsed - seconds) : Unfinished;
            };
        });
    }

    /// <summary>Creates an action that applies only each step's share of a change, so that such actions add up.</summary>
    internal static NodeAction CreateRelativeTween(
        double seconds,
        Easing easing,
        Action<SceneNode, double> applyShare
    ) => CreateTween(seconds, easing, node =>
        {
            var previousProgress = 0.0;
            return progress =>
            {
                applyShare(node, progress - previousProgress);
                previousProgress = progress;
            };
        });

    /// <summary>Creates an action that moves one number of a node from its value at the start to <paramref name="target"/>.</summary>
    internal static NodeAction CreatePropertyTween(
        double target,
        double seconds,
        Easing easing,
        Func<SceneNode, double> getValue,
        Action<SceneNode, double> setValue
    ) => CreateTween(seconds, easing, node =>
        {
            var start = getValue(node);
            return progress => setValue(node, start * (1 - progress) + target * progress);
        });

    private static double ApplyEasing(Easing easing, double progress) =>
        easing switch
        {
            Easing.In => progress * progress,
            Easing.Out => progress * (2 - progress),
            Easing.InOut => progress * progress * (3 - 2 * progress),
            Easing.Spring => 1 - Math.Cos(progress * 2.5 * Math.PI) * Math.Exp(-4 * progress),
            _ => progress,
        };
}
