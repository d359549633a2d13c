using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>
/// A counting loop stores its variable once more than it runs its body. Observing the variable at the start
/// of the body instead gives one value for each iteration.
/// </summary>
internal static class LoopVariables
{
    public static void MoveToLoopHeads(MethodCode code, StackAnalysis stack, List<Observation> observations)
    {
        foreach (var branch in code.BackwardBranches)
        {
            if (branch.Operand is not Instruction head || code.GetStatement(branch) is not { } header)
                continue;
            var keywordIndex = SourceText.IndexOfWord(header.Document.GetLine(header.Line), "for");
            if (keywordIndex < 0)
                continue;

            var stores = observations.FindAll(observation =>
                observation is { Kind: SiteKind.Variable, Load: null }
                && observation.Location.Line == header.Line
            );
            foreach (var initialStore in stores)
            {
                if (
                    initialStore.Instruction.Offset >= head.Offset
                    || initialStore.Location.Column <= keywordIndex
                )
                    continue;
                var steps = stores.FindAll(store =>
                    store.Label == initialStore.Label
                    && store.Instruction.Offset >= head.Offset
                    && store.Instruction.Offset < branch.Offset
                );
                if (steps.Count == 0 || CreateLoad(code, stack, initialStore.Instruction) is not { } load)
                    continue;
                initialStore.Load = load;
                initialStore.Instruction = head;
                initialStore.Placement = Placement.Before;
                observations.RemoveAll(steps.Contains);
            }
        }
    }

    /// <summary>Creates the code that reads back what <paramref name="store"/> writes.</summary>
    private static List<Instruction>? CreateLoad(MethodCode code, StackAnalysis stack, Instruction store)
    {
        if (Operands.IsLocalStore(store.OpCode.Code))
            return [Instruction.Create(OpCodes.Ldloc, Operands.GetLocal(code.Method.Body, store))];
        if (store.OpCode.Code == Code.Stfld && Operands.CopyLoad(stack.GetProducer(store, 1)) is { } owner)
            return [.. owner, Instruction.Create(OpCodes.Ldfld, (FieldReference)store.Operand)];
        return null;
    }
}
