using System.Runtime.CompilerServices;

namespace Twosharp.Runtime.Scheduling;

/// <summary>
/// Lets the delegate of a task be suspended. A task completes when its delegate returns, unless it has a child,
/// so each call of the delegate counts one. The private members are those of the pinned runtime.
/// </summary>
internal static class ResumableTasks
{
    private const int WaitingOnChildrenFlag = 0x800000;

    /// <summary>Runs an item from the thread pool's queue, or a timer.</summary>
    public static void Execute(object workItem)
    {
        if (
            workItem is not Task task
            || task.GetType().Name is not ("Task" or "Task`1")
            || GetDelegate(task) is not { } start
        )
        {
            RuntimeQueues.Execute(workItem);
            return;
        }
        Suspension.Invoke(Suspension.FindTarget(start), () => CallDelegate(task), () => Complete(task));
    }

    private static void CallDelegate(Task task)
    {
        AddNewChild(task);
        // The queue would cancel a resumed task whose token has been cancelled meanwhile.
        if (task.Status == TaskStatus.Running)
            ExecuteWithThreadLocal(task, ref GetCurrentTask(null), null);
        else
            RuntimeQueues.Execute(task);
        GetStateFlags(task) &= ~WaitingOnChildrenFlag;
    }

    private static void Complete(Task task)
    {
        if (!task.IsCompleted)
            Finish(task, hasRunDelegate: true);
    }

    [UnsafeAccessor(UnsafeAccessorKind.Field, Name = "m_action")]
    private static extern ref Delegate? GetDelegate(Task task);

    [UnsafeAccessor(UnsafeAccessorKind.Field, Name = "m_stateFlags")]
    private static extern ref int GetStateFlags(Task task);

    [UnsafeAccessor(UnsafeAccessorKind.StaticField, Name = "t_currentTask")]
    private static extern ref Task? GetCurrentTask(Task? owner);

    [UnsafeAccessor(UnsafeAccessorKind.Method)]
    private static extern void AddNewChild(Task task);

    [UnsafeAccessor(UnsafeAccessorKind.Method)]
    private static extern void ExecuteWithThreadLocal(Task task, ref Task? currentTask, Thread? poolThread);

    [UnsafeAccessor(UnsafeAccessorKind.Method)]
    private static extern void Finish(Task task, bool hasRunDelegate);
}
