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
    public static void MoveToLoopHeads(MethodCode code, List<Observation> observations)
    {
        foreach (var branch in code.BackwardBranches)
        {
            if (branch.Operand is not Instruction head || code.GetStatement(branch) is not { } header)
                continue;
            var lineText = header.Document.GetLine(header.Line);
            if (!SourceText.ContainsWord(lineText, "for"))
                continue;

            var stores = observations.FindAll(observation =>
                observation is { Kind: SiteKind.Variable, Load: null }
                && observation.Location.Line == header.Line
            );
            foreach (var initialStore in stores)
            {
                if (
                    initialStore.Instruction.Offset >= head.Offset
                    || !IsInLoopHeader(lineText, initialStore.Location.Column)
                )
                    continue;
                var steps = stores.FindAll(store =>
                    store.Label == initialStore.Label
                    && store.Instruction.Offset >= head.Offset
                    && store.Instruction.Offset < branch.Offset
                );
                if (steps.Count == 0 || CreateLoad(code, initialStore.Instruction) is not { } load)
                    continue;
                initialStore.Load = load;
                initialStore.Instruction = head;
                initialStore.Placement = Placement.Before;
                observations.RemoveAll(steps.Contains);
            }
        }
    }

    /// <summary>Whether the code at <paramref name="column"/> follows <c>for</c>, <c>for (</c> or another initializer.</summary>
    private static bool IsInLoopHeader(string lineText, int column)
    {
        var prefix = lineText.AsSpan(0, Math.Min(column - 1, lineText.Length)).TrimEnd();
        return prefix.TrimEnd("( ").EndsWith("for")
            || (prefix.EndsWith(',') && prefix.LastIndexOf("for") > prefix.LastIndexOf(';'));
    }

    /// <summary>Creates the code that reads back what <paramref name="store"/> writes.</summary>
    private static List<Instruction>? CreateLoad(MethodCode code, Instruction store)
    {
        if (Operands.IsLocalStore(store.OpCode.Code))
            return [Instruction.Create(OpCodes.Ldloc, Operands.GetLocal(code.Method.Body, store))];
        if (
            store.OpCode.Code == Code.Stfld
            && Operands.CopyLoad(code.Stack.GetProducer(store, 1)) is { } owner
        )
            return [.. owner, Instruction.Create(OpCodes.Ldfld, (FieldReference)store.Operand)];
        return null;
    }
}
