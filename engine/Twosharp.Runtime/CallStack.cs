using System.Diagnostics;
using System.Reflection;
using Twosharp.Runtime.Scheduling;

namespace Twosharp.Runtime;

/// <summary>Samples a very deep stack. Reading one frame walks the stack to it, so reading all would take quadratic time.</summary>
internal static class CallStack
{
    private const int SampleSize = 32;
    private const int MaximumDepth = 1 << 17;

    public static StackFrame[] CaptureInnermostFrames() => CaptureFrames(0);

    public static StackFrame[] CaptureOutermostFrames()
    {
        var depth = 0;
        for (var step = MaximumDepth / 2; step > 0; step /= 2)
            if (new StackFrame(depth + step).HasMethod())
                depth += step;
        return CaptureFrames(Math.Max(0, depth - SampleSize));
    }

    /// <summary>
    /// Whether the current work item is in a static constructor, the factory of a <see cref="Lazy{T}"/> or a
    /// synchronized method. The runtime takes their locks, so no shim sees them.
    /// </summary>
    public static bool HoldsImplicitLock() =>
        CaptureInnermostFrames()
            .Select(frame => frame.GetMethod())
            .OfType<MethodBase>()
            .TakeWhile(method =>
                method.DeclaringType != typeof(EventLoop) || method.Name == nameof(EventLoop.Sleep)
            )
            .Any(method =>
                method.Name == ConstructorInfo.TypeConstructorName
                || method.DeclaringType?.Name == typeof(Lazy<>).Name
                || method.MethodImplementationFlags.HasFlag(MethodImplAttributes.Synchronized)
            );

    private static StackFrame[] CaptureFrames(int skipCount)
    {
        var frames = new StackFrame[SampleSize];
        for (var index = 0; index < SampleSize; index++)
            frames[index] = new StackFrame(skipCount + index);
        return frames;
    }
}
