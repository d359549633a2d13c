using Mono.Cecil;
using Mono.Cecil.Cil;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Finds, in one forward pass, the instructions that produce each instruction's inputs.</summary>
internal sealed class StackAnalysis
{
    private readonly MethodBody body;

    /// <summary>The evaluation stack before each instruction.</summary>
    private readonly StackNode?[] stacks;

    public StackAnalysis(MethodCode code)
    {
        body = code.Method.Body;
        stacks = new StackNode?[code.Instructions.Length];
        StackNode? stack = null;
        foreach (var instruction in code.Instructions)
        {
            // A handler starts with an exception that no instruction produced; popping it leaves the stack empty.
            stack = stacks[instruction.Offset] ??= stack;
            var opCode = instruction.OpCode;
            if (opCode.Code == Code.Dup)
            {
                stack = new StackNode(stack?.Producer, stack);
                continue;
            }
            for (var count = GetInputCount(instruction); count > 0; count--)
                stack = stack?.Below;
            if (HasOutput(instruction))
                stack = new StackNode(instruction, stack);
            if (instruction.Operand is Instruction target && target.Offset > instruction.Offset)
                stacks[target.Offset] ??= stack;
            if (opCode.FlowControl is FlowControl.Branch or FlowControl.Return or FlowControl.Throw)
                stack = null;
        }
    }

    /// <summary>Returns the producer of an input of <paramref name="consumer"/>. Depth 0 is the top of the stack.</summary>
    public Instruction? GetProducer(Instruction consumer, int depth) => GetNode(consumer, depth)?.Producer;

    /// <summary>Whether <paramref name="instruction"/> consumes the whole stack, as the end of a statement does.</summary>
    public bool ConsumesStack(Instruction instruction) =>
        GetNode(instruction, GetInputCount(instruction)) is null;

    /// <summary>Returns the static type of the value that <paramref name="producer"/> pushes, if it is known.</summary>
    public TypeReference? GetOutputType(Instruction? producer)
    {
        if (producer is null)
            return null;
        var code = producer.OpCode.Code;
        if (Operands.IsLocalLoad(code))
            return Operands.GetLocal(body, producer).VariableType;
        if (Operands.IsArgumentLoad(code))
            return Operands.GetParameter(body, producer).ParameterType;
        return (code, producer.Operand) switch
        {
            (Code.Ldfld or Code.Ldsfld, FieldReference field) => GenericTypes.Substitute(
                field.FieldType,
                field
            ),
            (Code.Call or Code.Callvirt, MethodReference callee) => GenericTypes.Substitute(
                callee.ReturnType,
                callee
            ),
            (Code.Ldelem_Ref or Code.Ldelem_Any, _) => GetElementType(GetProducer(producer, 1)),
            _ => null,
        };
    }

    /// <summary>Returns the type that the array or address from <paramref name="producer"/> holds, if it is known.</summary>
    public TypeReference? GetElementType(Instruction? producer) =>
        (producer?.OpCode.Code, producer?.Operand) switch
        {
            (Code.Ldelema, _) => GetElementType(GetProducer(producer!, 1)),
            (Code.Ldflda or Code.Ldsflda, FieldReference field) => GenericTypes.Substitute(
                field.FieldType,
                field
            ),
            _ => GetOutputType(producer) switch
            {
                ArrayType array => array.ElementType,
                ByReferenceType reference => reference.ElementType,
                _ => null,
            },
        };

    private StackNode? GetNode(Instruction instruction, int depth)
    {
        var node = stacks[instruction.Offset];
        for (; depth > 0; depth--)
            node = node?.Below;
        return node;
    }

    private static int GetInputCount(Instruction instruction) =>
        instruction.OpCode.StackBehaviourPop switch
        {
            StackBehaviour.Pop0 => 0,
            StackBehaviour.Pop1 or StackBehaviour.Popi or StackBehaviour.Popref => 1,
            StackBehaviour.Popi_popi_popi
            or (>= StackBehaviour.Popref_popi_popi and <= StackBehaviour.Popref_popi_popref) => 3,
            StackBehaviour.Varpop when instruction.Operand is IMethodSignature callee => callee
                .Parameters
                .Count
                + (callee.HasThis && instruction.OpCode.Code != Code.Newobj ? 1 : 0)
                + (instruction.OpCode.Code == Code.Calli ? 1 : 0),
            StackBehaviour.Varpop => 1,
            StackBehaviour.PopAll => byte.MaxValue,
            _ => 2,
        };

    private static bool HasOutput(Instruction instruction) =>
        instruction.OpCode.StackBehaviourPush switch
        {
            StackBehaviour.Push0 => false,
            StackBehaviour.Varpush => GenericTypes
                .RemoveModifiers(((IMethodSignature)instruction.Operand).ReturnType)
                .MetadataType != MetadataType.Void,
            _ => true,
        };

    private sealed class StackNode(Instruction? producer, StackNode? below)
    {
        public readonly Instruction? Producer = producer;
        public readonly StackNode? Below = below;
    }
}
