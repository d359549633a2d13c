using System.Reflection.Metadata;
using System.Reflection.Metadata.Ecma335;
using Mono.Cecil;
using Mono.Cecil.Cil;
using MemberReference = Mono.Cecil.MemberReference;

namespace Twosharp.Compiler.Images;

/// <summary>Encodes instrumented method bodies, whose branches have their long forms, into <paramref name="code"/>.</summary>
internal sealed class BodyEncoder(BlobBuilder code, ReferenceEncoder references)
{
    /// <summary>More than instrumentation pushes above the method's own values.</summary>
    private const int ExtraStackSize = 8;

    /// <summary>Returns the body's offset in the code, and gives each instruction its offset in the body.</summary>
    public int AddBody(MethodBody body)
    {
        var instructions = body.Instructions.ToArray();
        var codeSize = 0;
        foreach (var instruction in instructions)
        {
            instruction.Offset = codeSize;
            codeSize += instruction.GetSize();
        }

        code.Align(sizeof(int));
        var encoded = new MethodBodyStreamEncoder(code).AddMethodBody(
            codeSize,
            body.MaxStackSize + ExtraStackSize,
            body.ExceptionHandlers.Count,
            hasSmallExceptionRegions: false,
            body.HasVariables ? references.GetLocals(body.Variables) : default,
            body.InitLocals ? MethodBodyAttributes.InitLocals : MethodBodyAttributes.None
        );
        var writer = new BlobWriter(encoded.Instructions);
        foreach (var instruction in instructions)
        {
            if (instruction.OpCode.Size == 2)
                writer.WriteByte(instruction.OpCode.Op1);
            writer.WriteByte(instruction.OpCode.Op2);
            if (instruction.Operand is not null)
                WriteOperand(ref writer, instruction);
        }
        foreach (var handler in body.ExceptionHandlers)
            encoded.ExceptionRegions.Add(
                (ExceptionRegionKind)handler.HandlerType,
                handler.TryStart.Offset,
                (handler.TryEnd?.Offset ?? codeSize) - handler.TryStart.Offset,
                handler.HandlerStart.Offset,
                (handler.HandlerEnd?.Offset ?? codeSize) - handler.HandlerStart.Offset,
                handler.CatchType is null ? default : references.GetHandle(handler.CatchType),
                handler.FilterStart?.Offset ?? 0
            );
        return encoded.Offset;
    }

    private void WriteOperand(ref BlobWriter writer, Instruction instruction)
    {
        var endOffset = instruction.Offset + instruction.GetSize();
        if (instruction.Operand is Instruction[] targets)
        {
            writer.WriteInt32(targets.Length);
            foreach (var target in targets)
                writer.WriteInt32(target.Offset - endOffset);
            return;
        }

        var bits = instruction.Operand switch
        {
            MemberReference member => MetadataTokens.GetToken(references.GetHandle(member)),
            Instruction target => target.Offset - endOffset,
            VariableDefinition local => local.Index,
            ParameterDefinition parameter => parameter.Sequence,
            string text => MetadataTokens.GetToken(references.GetUserString(text)),
            CallSite site => MetadataTokens.GetToken(references.GetCallSite(site)),
            float number => BitConverter.SingleToInt32Bits(number),
            double number => BitConverter.DoubleToInt64Bits(number),
            var integer => ((IConvertible)integer).ToInt64(null),
        };
        for (; writer.Offset < endOffset; bits >>= 8)
            writer.WriteByte((byte)bits);
    }
}
