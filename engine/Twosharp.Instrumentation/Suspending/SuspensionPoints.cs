using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Suspending;

/// <summary>
/// Finds the calls at which a method can be suspended: calls of a blocking shim or of another resumable
/// method, where the whole frame is in variables that can be boxed. A program that never blocks has none.
/// </summary>
public sealed class SuspensionPoints
{
    private readonly Dictionary<MethodDefinition, List<Instruction>> callsByMethod = [];
    private readonly HashSet<Instruction> waits;

    /// <param name="waits">The redirected calls of methods for which <see cref="IsRepeatableWait"/> holds.</param>
    internal SuspensionPoints(List<MethodCode> bodies, HashSet<Instruction> waits)
    {
        this.waits = waits;
        for (var previousCount = -1; previousCount != callsByMethod.Count; )
        {
            previousCount = callsByMethod.Count;
            foreach (var code in bodies)
                if (code.Calls.Exists(MaySuspend))
                    AddCalls(code);
        }
    }

    /// <summary>The calls that may wait, but at which their method cannot be suspended.</summary>
    internal Dictionary<MethodCode, List<Instruction>> BlockingCalls { get; } = [];

    /// <summary>Whether an instrumented <paramref name="method"/> accepts a permit from its caller.</summary>
    public static bool IsResumable(MethodDefinition method) =>
        method.Body?.Instructions
            is [
                _,
                {
                    Operand: MethodReference
                    {
                        Name: nameof(Suspension.TakePermit),
                        DeclaringType.Name: nameof(Suspension)
                    }
                },
                ..,
            ];

    /// <summary>The shims of these library methods wait once, and can be called again after a suspension without repeating an effect.</summary>
    /// <param name="typeName">With its namespace and without type arguments.</param>
    internal static bool IsRepeatableWait(string typeName, string methodName) =>
        methodName switch
        {
            "Wait" or "WaitAll" or "WaitAny" or "WaitOne" or "SignalAndWait" => true,
            "Sleep" or "Join" or "Yield" or "SpinWait" => typeName == "System.Threading.Thread",
            "Add" or "Take" => typeName == "System.Collections.Concurrent.BlockingCollection`1",
            "get_KeyAvailable" => typeName == "System.Console",
            "get_Result" => typeName == "System.Threading.Tasks.Task`1",
            _ => false,
        };

    /// <summary>The struct in which C# passes captured variables to a local function.</summary>
    internal static bool IsClosureAddress(TypeReference type) =>
        type.IsByReference && type.Name.StartsWith("<>c__DisplayClass", StringComparison.Ordinal);

    internal static List<TypeReference> GetArgumentTypes(MethodReference callee) =>
        [
            .. callee.HasThis ? [callee.DeclaringType] : Array.Empty<TypeReference>(),
            .. callee.Parameters.Select(parameter =>
                GenericTypes.Substitute(parameter.ParameterType, callee)
            ),
        ];

    internal List<Instruction>? GetCalls(MethodDefinition method) => callsByMethod.GetValueOrDefault(method);

    private void AddCalls(MethodCode code)
    {
        var calls = code.Calls.FindAll(MaySuspend);
        var points = HasSavableFrame(code) ? calls.FindAll(call => CanRepeat(code, call)) : [];
        if (points.Count > 0)
            callsByMethod[code.Method] = points;
        BlockingCalls[code] = calls.FindAll(call => !points.Contains(call));
    }

    private bool MaySuspend(Instruction call) =>
        call.OpCode.Code is Code.Call or Code.Callvirt
        && (
            call.Operand is MethodDefinition callee
                ? (callsByMethod.ContainsKey(callee) || IsResumable(callee))
                    && (call.OpCode.Code == Code.Call || !callee.IsVirtual || callee.IsFinal)
                : waits.Contains(call)
        );

    private static bool HasSavableFrame(MethodCode code) =>
        code.Method is { IsConstructor: false, IsSynchronized: false, HasGenericParameters: false } method
        && method.DeclaringType is { HasGenericParameters: false, IsValueType: false }
        && method.Body.Variables.All(local =>
            RecordableTypes.CanBeBoxed(local.VariableType) || IsStringHandler(local.VariableType)
        )
        && GetArgumentTypes(method).TrueForAll(CanBePassedAgain);

    private static bool CanRepeat(MethodCode code, Instruction call) =>
        code.Stack.ConsumesStack(call)
        && GetArgumentTypes((MethodReference)call.Operand).TrueForAll(CanBePassedAgain)
        && !MayRecurseThroughTailCall(code, call)
        && !IsInHandler(code, call)
        && !IsInInterpolatedString(code, call);

    private static bool CanBePassedAgain(TypeReference type) =>
        RecordableTypes.CanBeBoxed(type) || IsClosureAddress(type);

    /// <summary>A suspension point is no tail call. The method behind an F# delegate has no direct caller.</summary>
    private static bool MayRecurseThroughTailCall(MethodCode code, Instruction call) =>
        Operands.IsTailCall(call)
        && call.Operand is MethodDefinition
        && code.Method is not { Name: "Invoke", IsVirtual: false };

    private static bool IsInHandler(MethodCode code, Instruction call) =>
        code.Method.Body.ExceptionHandlers.Any(handler =>
            (handler.FilterStart ?? handler.HandlerStart).Offset <= call.Offset
            && call.Offset < (handler.HandlerEnd?.Offset ?? int.MaxValue)
        );

    /// <summary>
    /// A string's handler is a ref struct, which cannot be saved. It is in use while it has been constructed and
    /// not yet turned into its result. Strings nest, so the open handlers are counted.
    /// </summary>
    private static bool IsInInterpolatedString(MethodCode code, Instruction call)
    {
        var callees = code
            .Calls.Where(other => other.Offset < call.Offset)
            .Select(other => (MethodReference)other.Operand)
            .ToList();
        var constructedCount = callees.Count(callee =>
            callee.Name == ".ctor" && IsStringHandler(callee.DeclaringType)
        );
        var finishedCount = callees.Count(callee =>
            callee.Name == "ToStringAndClear"
            || (
                !callee.IsDefinition
                && callee.Parameters.Any(parameter =>
                    IsStringHandler(parameter.ParameterType.GetElementType())
                )
            )
        );
        return constructedCount != finishedCount;
    }

    private static bool IsStringHandler(TypeReference type) =>
        type.Name.EndsWith("InterpolatedStringHandler", StringComparison.Ordinal);
}
