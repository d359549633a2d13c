using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;
using Twosharp.Runtime.InlineValues;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Writes out <see cref="Recorder.RecordInteger"/> and <see cref="Recorder.RecordFloat"/> in place, for the loops of one method.</summary>
internal sealed class LoopRecorders(MethodCode code, RuntimeReferences runtime)
{
    /// <param name="load">Pushes the value as a <c>long</c> or <c>double</c>.</param>
    public Instruction[] CreateCode(List<Instruction> load, int siteIndex, bool isFloat)
    {
        var types = runtime.Types;
        var historyType = runtime.GetType(typeof(SiteHistory));
        var history = code.AddLocal(historyType);
        code.Prologue.AddRange(
            Instruction.Create(OpCodes.Ldc_I4, siteIndex),
            runtime.CreateCall(typeof(Recorder), nameof(Recorder.GetHistory), historyType, types.Int32),
            Instruction.Create(OpCodes.Stloc, history)
        );

        var last = isFloat
            ? new FieldReference(nameof(SiteHistory.LastFloat), types.Double, historyType)
            : new FieldReference(nameof(SiteHistory.LastInteger), types.Int64, historyType);
        var hasFirstValues = new FieldReference(
            nameof(SiteHistory.HasFirstValues),
            types.Boolean,
            historyType
        );
        var count = new FieldReference(nameof(SiteHistory.Count), types.Int64, historyType);
        var keep = new MethodReference(nameof(SiteHistory.KeepLastValue), types.Void, historyType)
        {
            HasThis = true,
        };
        var resume = Instruction.Create(OpCodes.Nop);
        return
        [
            .. CreateStoreOperands(history, load, isFloat),
            Instruction.Create(OpCodes.Stfld, last),
            Instruction.Create(OpCodes.Ldloc, history),
            Instruction.Create(OpCodes.Ldloc, history),
            Instruction.Create(OpCodes.Ldfld, count),
            Instruction.Create(OpCodes.Ldc_I8, 1L),
            Instruction.Create(OpCodes.Add),
            Instruction.Create(OpCodes.Stfld, count),
            Instruction.Create(OpCodes.Ldloc, history),
            Instruction.Create(OpCodes.Ldfld, hasFirstValues),
            Instruction.Create(OpCodes.Brtrue, resume),
            Instruction.Create(OpCodes.Ldloc, history),
            Instruction.Create(OpCodes.Call, keep),
            resume,
        ];
    }

    /// <summary>Pushes the history and then the value, which needs a temporary when it is copied from the top of the stack.</summary>
    private Instruction[] CreateStoreOperands(
        VariableDefinition history,
        List<Instruction> load,
        bool isFloat
    )
    {
        if (load[0].OpCode.Code != Code.Dup)
            return [Instruction.Create(OpCodes.Ldloc, history), .. load];
        var value = code.GetTemporary(isFloat ? runtime.Types.Double : runtime.Types.Int64);
        return
        [
            .. load,
            Instruction.Create(OpCodes.Stloc, value),
            Instruction.Create(OpCodes.Ldloc, history),
            Instruction.Create(OpCodes.Ldloc, value),
        ];
    }
}
