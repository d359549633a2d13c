using System.Reflection;

namespace Twosharp.Runtime;

/// <summary>Moves the program's finalizers into its event loop, where the guards apply to them.</summary>
public static class Finalizers
{
    private static readonly MethodInfo FinalizeMethod = typeof(object).GetMethod(
        "Finalize",
        BindingFlags.Instance | BindingFlags.NonPublic
    )!;

    private static object? finalizing;

    /// <summary>Returns false when the finalizer should run now. The finalizers of an earlier run never do.</summary>
    public static bool TryDefer(object instance)
    {
        if (ReferenceEquals(instance, finalizing))
            return false;
        if (Run.Current.Program.Contains(instance.GetType().Assembly))
            ThreadPool.UnsafeQueueUserWorkItem(RunFinalizer, instance);
        return true;
    }

    private static void RunFinalizer(object? instance)
    {
        finalizing = instance;
        FinalizeMethod.Invoke(instance, BindingFlags.DoNotWrapExceptions, null, null, null);
        finalizing = null;
    }
}
