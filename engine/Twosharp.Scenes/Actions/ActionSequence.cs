namespace Twosharp.Scenes;

/// <summary>Runs actions one after another on one node, passing each one's unused time to the next.</summary>
internal sealed class ActionSequence(SceneNode node, NodeAction[] actions, int repeatCount)
{
    /// <summary>Bounds the work of one frame when a repetition takes almost no time.</summary>
    private const int RepetitionsPerFrame = 100;

    private readonly Func<bool> wasStopped = node.CreateStopCheck();
    private ActionStep? currentStep;
    private int actionIndex;
    private int completedCount;

    public double Advance(double seconds)
    {
        for (var repetition = 0; completedCount < repeatCount; repetition++)
        {
            var secondsAtStart = actionIndex == 0 && currentStep is null ? seconds : double.NaN;
            for (; actionIndex < actions.Length; actionIndex++)
            {
                if (wasStopped())
                    return NodeAction.Unfinished;
                currentStep ??= actions[actionIndex].Start(node);
                seconds = currentStep(seconds);
                if (seconds == NodeAction.Unfinished)
                    return seconds;
                currentStep = null;
            }
            actionIndex = 0;
            completedCount++;
            // A repetition that takes no time runs once a frame.
            var shouldYield = seconds == secondsAtStart || repetition == RepetitionsPerFrame;
            if (shouldYield && completedCount < repeatCount)
                return NodeAction.Unfinished;
        }
        return seconds;
    }
}
