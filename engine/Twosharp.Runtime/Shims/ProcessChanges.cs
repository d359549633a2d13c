namespace Twosharp.Runtime.Shims;

/// <summary>The library calls whose effect on the process <see cref="ProcessState"/> cannot undo.</summary>
public static class ProcessChanges
{
    public static bool IsIrreversible(string typeName, string methodName, int parameterCount) =>
        (typeName, methodName) switch
        {
            // The second parameter is the name.
            ("Mutex", ".ctor") => parameterCount > 1,
            ("AppContext", "SetSwitch") => true,
            ("AppDomain", "add_AssemblyLoad" or "add_AssemblyResolve" or "add_TypeResolve") => true,
            ("AssemblyLoadContext", "add_Resolving") => true,
            ("Encoding", "RegisterProvider") => true,
            ("MemoryPool`1", "get_Shared") => true,
            ("TaskScheduler", "add_UnobservedTaskException") => true,
            ("Thread", "AllocateNamedDataSlot" or "GetNamedDataSlot") => true,
            ("Trace" or "Debug", "Indent" or "set_IndentLevel" or "set_IndentSize") => true,
            _ => false,
        };

    /// <summary>Called before such a call. The next run then gets a new runner.</summary>
    public static void ReportChange() => Run.Current.GetState<Report>();

    /// <summary>A run creates one, so it sends the event once.</summary>
    private sealed class Report
    {
        public Report() => RunnerEvents.Emit("processChanged");
    }
}
