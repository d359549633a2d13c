using System.Runtime.CompilerServices;
using Twosharp.Runtime.Scheduling;

namespace Twosharp.Runtime;

/// <summary>Gives each of the program's threads its own value of a <c>[ThreadStatic]</c> field.</summary>
public static class ThreadStatics
{
    /// <summary>Called before each access. Puts the current thread's value into <paramref name="field"/>.</summary>
    public static void SwitchValue<T>(ref T? field)
    {
        var thread = ThreadIdentities.CurrentThread;
        var fields = Run.Current.GetState<FieldsByAddress<T>>();
        // The runtime stores thread-static fields outside the managed heap, so they never move.
        var address = Unsafe.ByteOffset(ref Unsafe.NullRef<T?>(), ref field);
        if (!fields.TryGetValue(address, out var values))
            fields[address] = values = new FieldValues<T> { Owner = thread };
        if (values.Owner == thread)
            return;
        values[values.Owner] = field;
        values.Remove(thread, out field);
        values.Owner = thread;
    }

    private sealed class FieldsByAddress<T> : Dictionary<nint, FieldValues<T>>;

    /// <summary>The values of the threads other than <see cref="Owner"/>, whose value is in the field.</summary>
    private sealed class FieldValues<T> : Dictionary<Thread, T?>
    {
        public required Thread Owner { get; set; }
    }
}
