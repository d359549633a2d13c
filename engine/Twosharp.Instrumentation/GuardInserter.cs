using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Inserts the checks that let the runner interrupt a program: see <see cref="Guard"/>.</summary>
internal static class GuardInserter
{
    public static void InsertGuards(MethodCode code, RuntimeReferences runtime)
    {
        var types = runtime.Types;
        if (code.Method.Body.HasExceptionHandlers)
            foreach (var handler in code.Method.Body.ExceptionHandlers)
                GuardHandler(code, handler, runtime);

        if (code.BackwardBranches.Count > 0)
            GuardLoops(code, runtime);

        if (code.Method is { Name: "Finalize", IsVirtual: true, HasParameters: false })
            DeferFinalizer(code, runtime);
        // A leaf method with statements needs the check too: a loop in library code may be calling it.
        if (code.Statements.Count > 0 || CanRecurse(code))
            code.Prologue.Add(runtime.CreateCall(typeof(Guard), nameof(Guard.EnterMethod), types.Void));
    }

    /// <summary>Accessors and closure constructors, which are most of F#'s generated methods, cannot.</summary>
    private static bool CanRecurse(MethodCode code)
    {
        foreach (var instruction in code.Calls)
            if (
                instruction.Operand is MethodReference callee
                && (callee.Name != ".ctor" || callee.DeclaringType.Scope == code.Method.Module)
            )
                return true;
        return false;
    }

    /// <summary>Inserts <c>if (remaining-- == 0) remaining = Guard.RepeatLoop();</c> at the end of each iteration.</summary>
    private static void GuardLoops(MethodCode code, RuntimeReferences runtime)
    {
        var remaining = code.AddLocal(runtime.Types.Int32);
        foreach (var branch in code.BackwardBranches)
        {
            var resume = Instruction.Create(OpCodes.Nop);
            code.InsertBefore(
                branch,
                Instruction.Create(OpCodes.Ldloc, remaining),
                Instruction.Create(OpCodes.Dup),
                Instruction.Create(OpCodes.Ldc_I4_1),
                Instruction.Create(OpCodes.Sub),
                Instruction.Create(OpCodes.Stloc, remaining),
                Instruction.Create(OpCodes.Brtrue, resume),
                runtime.CreateCall(typeof(Guard), nameof(Guard.RepeatLoop), runtime.Types.Int32),
                Instruction.Create(OpCodes.Stloc, remaining),
                resume
            );
        }
    }

    /// <summary>Keeps an interrupted program from running its <c>catch</c> and <c>finally</c> blocks.</summary>
    private static void GuardHandler(MethodCode code, ExceptionHandler handler, RuntimeReferences runtime)
    {
        if (handler.HandlerType is ExceptionHandlerType.Catch or ExceptionHandlerType.Filter)
        {
            code.InsertBefore(
                handler.HandlerStart,
                Instruction.Create(OpCodes.Dup),
                runtime.CreateCall(
                    typeof(Guard),
                    nameof(Guard.EnterCatch),
                    runtime.Types.Void,
                    runtime.Types.Object
                )
            );
            return;
        }
        var resume = Instruction.Create(OpCodes.Nop);
        code.InsertBefore(
            handler.HandlerStart,
            runtime.CreateCall(typeof(Guard), nameof(Guard.IsInterrupted), runtime.Types.Boolean),
            Instruction.Create(OpCodes.Brfalse, resume),
            Instruction.Create(OpCodes.Endfinally),
            resume
        );
    }

    private static void DeferFinalizer(MethodCode code, RuntimeReferences runtime)
    {
        var types = runtime.Types;
        var resume = Instruction.Create(OpCodes.Nop);
        code.Prologue.AddRange(
            Instruction.Create(OpCodes.Ldarg_0),
            runtime.CreateCall(typeof(Finalizers), nameof(Finalizers.TryDefer), types.Boolean, types.Object),
            Instruction.Create(OpCodes.Brfalse, resume),
            Instruction.Create(OpCodes.Ret),
            resume
        );
    }
}
