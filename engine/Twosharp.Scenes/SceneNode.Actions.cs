namespace Twosharp.Scenes;

public abstract partial class SceneNode
{
    private List<ActionStep>? runningActions;

    /// <summary>Whether any action is running on this node.</summary>
    public bool HasActions => runningActions is { Count: > 0 };

    /// <summary>Starts <paramref name="actions"/>, one after another. Actions from separate calls run together.</summary>
    /// <example><code>coin.Run(Actions.FadeOut(0.5), Actions.Remove());</code></example>
    public void Run(params NodeAction[] actions)
    {
        var action = actions is [var single] ? single : CommonActions.Sequence(actions);
        ArgumentNullException.ThrowIfNull(action);
        (runningActions ??= []).Add(action.Start(this));
        OwnerScene?.AnimatedNodes.Add(this);
    }

    /// <summary>
    /// Starts <paramref name="actions"/>, one after another. The task completes after the last one; it never
    /// completes if they are stopped.
    /// </summary>
    public Task RunAsync(params NodeAction[] actions)
    {
        var completion = new TaskCompletionSource();
        Run([.. actions, CommonActions.Call(completion.SetResult)]);
        return completion.Task;
    }

    /// <summary>Stops all actions on this node, leaving it as it is now.</summary>
    public void StopActions()
    {
        // A running action may call this. AdvanceActions notices that the list was replaced.
        runningActions = null;
        OwnerScene?.AnimatedNodes.Remove(this);
    }

    internal void AdvanceActions(double seconds)
    {
        if (runningActions is not { } actions)
            return;
        var actionCount = actions.Count;
        for (var index = 0; index < actionCount && actions == runningActions; index++)
        {
            if (actions[index](seconds) == NodeAction.Unfinished)
                continue;
            actions.RemoveAt(index--);
            actionCount--;
        }
        if (actions == runningActions && actions.Count == 0)
            StopActions();
    }

    /// <summary>Returns a test of whether <see cref="StopActions"/> has been called since now.</summary>
    internal Func<bool> CreateStopCheck()
    {
        var actions = runningActions ??= [];
        return () => actions != runningActions;
    }
}
