using Mono.Cecil;
using Mono.Cecil.Cil;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Decodes the variable or parameter of an instruction, in any of its encodings.</summary>
internal static class Operands
{
    public static bool IsLocalStore(Code code) =>
        code is (>= Code.Stloc_0 and <= Code.Stloc_3) or Code.Stloc_S or Code.Stloc;

    public static bool IsLocalLoad(Code code) =>
        code is (>= Code.Ldloc_0 and <= Code.Ldloc_3) or Code.Ldloc_S or Code.Ldloc;

    public static bool IsArgumentLoad(Code code) =>
        code is (>= Code.Ldarg_0 and <= Code.Ldarg_3) or Code.Ldarg_S or Code.Ldarg;

    /// <summary>Code between a tail call and its return would make it an ordinary call.</summary>
    public static bool IsTailCall(Instruction? instruction) =>
        instruction?.Previous?.OpCode.Code == Code.Tail;

    public static VariableDefinition GetLocal(MethodBody body, Instruction instruction) =>
        instruction.OpCode.Code switch
        {
            >= Code.Ldloc_0 and <= Code.Ldloc_3 and var code => body.Variables[code - Code.Ldloc_0],
            >= Code.Stloc_0 and <= Code.Stloc_3 and var code => body.Variables[code - Code.Stloc_0],
            _ => (VariableDefinition)instruction.Operand,
        };

    public static ParameterDefinition GetParameter(MethodBody body, Instruction instruction)
    {
        if (instruction.Operand is ParameterDefinition parameter)
            return parameter;
        var index = instruction.OpCode.Code - Code.Ldarg_0 - (body.Method.HasThis ? 1 : 0);
        return index < 0 ? body.ThisParameter : body.Method.Parameters[index];
    }

    /// <summary>
    /// Copies the code that ends at <paramref name="producer"/>, if it only loads a variable or a
    /// chain of their fields. Returns null for any other expression, which might have side effects.
    /// </summary>
    public static List<Instruction>? CopyLoad(Instruction? producer)
    {
        if (producer is null)
            return null;
        var code = producer.OpCode.Code;
        List<Instruction>? load =
            code is Code.Ldfld or Code.Ldflda ? CopyLoad(producer.Previous)
            : IsLocalLoad(code) || IsArgumentLoad(code) || code is Code.Ldloca or Code.Ldloca_S or Code.Ldsfld
                ? []
            : null;
        var copy = Instruction.Create(OpCodes.Nop);
        (copy.OpCode, copy.Operand) = (producer.OpCode, producer.Operand);
        load?.Add(copy);
        return load;
    }
}
