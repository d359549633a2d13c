using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Routes casts, and conversions from floating point to integer, through <see cref="Conversions"/>.</summary>
internal static class ConversionRedirector
{
    public static void RedirectConversions(MethodCode code, RuntimeReferences runtime)
    {
        var types = runtime.Types;
        foreach (var instruction in code.Instructions)
        {
            var opCode = instruction.OpCode.Code;
            if (opCode is Code.Castclass or Code.Unbox_Any)
                InsertCastCheck(code, instruction, (TypeReference)instruction.Operand, runtime);
            else if (
                opCode == Code.Call
                && instruction.Operand is GenericInstanceMethod { Name: "UnboxGeneric" } unbox
            )
                InsertCastCheck(code, instruction, unbox.GenericArguments[0], runtime);
            if (
                opCode is not (Code.Conv_I4 or Code.Conv_I8 or Code.Conv_U4 or Code.Conv_U8)
                || !IsFloat(code.Stack, code.Stack.GetProducer(instruction, 0))
            )
                continue;
            var (name, resultType) = opCode switch
            {
                Code.Conv_I4 => (nameof(Conversions.ToInt32), types.Int32),
                Code.Conv_I8 => (nameof(Conversions.ToInt64), types.Int64),
                Code.Conv_U4 => (nameof(Conversions.ToUInt32), types.UInt32),
                _ => (nameof(Conversions.ToUInt64), types.UInt64),
            };
            // The original conversion stays, and now leaves an integer unchanged.
            code.InsertBefore(
                instruction,
                Instruction.Create(OpCodes.Conv_R8),
                runtime.CreateCall(typeof(Conversions), name, resultType, types.Double)
            );
        }
    }

    /// <summary>Checks a cast that the user wrote. F# also generates many that cannot fail.</summary>
    private static void InsertCastCheck(
        MethodCode code,
        Instruction cast,
        TypeReference target,
        RuntimeReferences runtime
    )
    {
        if (
            code.GetStatement(cast) is not { } statement
            || !(statement.Document.IsCSharp || statement.Text.Contains(":?>", StringComparison.Ordinal))
        )
            return;
        var resume = Instruction.Create(OpCodes.Nop);
        code.InsertBefore(
            cast,
            Instruction.Create(OpCodes.Dup),
            Instruction.Create(OpCodes.Isinst, target),
            Instruction.Create(OpCodes.Brtrue, resume),
            Instruction.Create(OpCodes.Dup),
            Instruction.Create(OpCodes.Ldtoken, target),
            runtime.CreateCall(
                typeof(Conversions),
                nameof(Conversions.CheckCast),
                runtime.Types.Void,
                runtime.Types.Object,
                runtime.CreateSystemStruct(nameof(RuntimeTypeHandle))
            ),
            resume
        );
    }

    private static bool IsFloat(StackAnalysis stack, Instruction? producer)
    {
        while (producer?.OpCode.Code is Code.Add or Code.Sub or Code.Mul or Code.Div or Code.Rem or Code.Neg)
            producer = stack.GetProducer(producer, 0);
        return producer?.OpCode.StackBehaviourPush is StackBehaviour.Pushr4 or StackBehaviour.Pushr8
            || (
                stack.GetOutputType(producer)
                ?? (producer?.OpCode.Code == Code.Unbox_Any ? (TypeReference)producer.Operand : null)
            )?.MetadataType
                is MetadataType.Single
                    or MetadataType.Double;
    }
}
