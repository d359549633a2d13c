using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;

namespace Twosharp.Instrumentation;

/// <summary>A method's original instructions, their statements, and the code to insert around them.</summary>
internal sealed class MethodCode
{
    private static readonly Dictionary<Code, OpCode> LongBranches = new[]
    {
        (Code.Br_S, OpCodes.Br),
        (Code.Brfalse_S, OpCodes.Brfalse),
        (Code.Brtrue_S, OpCodes.Brtrue),
        (Code.Beq_S, OpCodes.Beq),
        (Code.Bge_S, OpCodes.Bge),
        (Code.Bgt_S, OpCodes.Bgt),
        (Code.Ble_S, OpCodes.Ble),
        (Code.Blt_S, OpCodes.Blt),
        (Code.Bne_Un_S, OpCodes.Bne_Un),
        (Code.Bge_Un_S, OpCodes.Bge_Un),
        (Code.Bgt_Un_S, OpCodes.Bgt_Un),
        (Code.Ble_Un_S, OpCodes.Ble_Un),
        (Code.Blt_Un_S, OpCodes.Blt_Un),
        (Code.Leave_S, OpCodes.Leave),
    }.ToDictionary();

    private readonly List<Instruction>?[] insertedBefore;
    private readonly List<Instruction>?[] insertedAfter;
    private readonly Statement?[] statementAt;
    private readonly bool[] isHiddenAt;
    private Dictionary<TypeReference, VariableDefinition>? temporaries;

    public MethodCode(MethodDefinition method, Dictionary<string, SourceDocument> documents)
    {
        Method = method;
        Instructions = method.Body.Instructions.ToArray();
        var points = documents.Count > 0 ? method.DebugInformation.SequencePoints.ToArray() : [];
        statementAt = new Statement?[Instructions.Length];
        isHiddenAt = new bool[Instructions.Length];
        insertedBefore = new List<Instruction>?[Instructions.Length];
        insertedAfter = new List<Instruction>?[Instructions.Length];

        var pointIndex = 0;
        var isHidden = true;
        Statement? statement = null;
        for (var index = 0; index < Instructions.Length; index++)
        {
            var instruction = Instructions[index];
            for (
                ;
                pointIndex < points.Length && points[pointIndex].Offset <= instruction.Offset;
                pointIndex++
            )
            {
                var point = points[pointIndex];
                isHidden = true;
                if (point.IsHidden || !documents.TryGetValue(point.Document.Url, out var document))
                    continue;
                isHidden = false;
                var next = new Statement(document, point, instruction);
                statement?.Next = next;
                Statements.Add(statement = next);
            }
            statementAt[index] = statement;
            isHiddenAt[index] = isHidden;
        }
        // Until the module is written, each offset holds the instruction's index.
        for (var index = 0; index < Instructions.Length; index++)
            Instructions[index].Offset = index;
        foreach (var instruction in Instructions)
            if (instruction.Operand is MethodReference)
                Calls.Add(instruction);
            else if (instruction.OpCode.Code is Code.Ldsfld or Code.Ldsflda or Code.Stsfld)
                StaticFieldAccesses.Add(instruction);
            else if (GetEarliestTarget(instruction)?.Offset <= instruction.Offset)
                BackwardBranches.Add(instruction);
    }

    public MethodDefinition Method { get; }
    public Instruction[] Instructions { get; }
    public List<Statement> Statements { get; } = [];
    public List<Instruction> BackwardBranches { get; } = [];

    /// <summary>The instructions whose operand is a method.</summary>
    public List<Instruction> Calls { get; } = [];
    public List<Instruction> StaticFieldAccesses { get; } = [];
    public StackAnalysis Stack => field ??= new StackAnalysis(this);

    /// <summary>Runs once on entry: a branch to the first instruction skips it.</summary>
    public List<Instruction> Prologue { get; } = [];

    /// <summary>Returns the last visible statement that starts at or before <paramref name="instruction"/>.</summary>
    public Statement? GetStatement(Instruction instruction) => statementAt[instruction.Offset];

    public bool IsInLoop(Instruction instruction) =>
        BackwardBranches.Exists(branch =>
            GetEarliestTarget(branch)!.Offset <= instruction.Offset && instruction.Offset <= branch.Offset
        );

    public bool IsHidden(Instruction instruction) => isHiddenAt[instruction.Offset];

    /// <summary>Adds a local that starts at zero.</summary>
    public VariableDefinition AddLocal(TypeReference type)
    {
        var local = new VariableDefinition(type);
        Method.Body.Variables.Add(local);
        Method.Body.InitLocals = true;
        return local;
    }

    /// <summary>Returns a local for a value that is held across one instruction. Sharing them keeps the frame small.</summary>
    public VariableDefinition GetTemporary(TypeReference type)
    {
        temporaries ??= [];
        if (!temporaries.TryGetValue(type, out var local))
            temporaries[type] = local = AddLocal(type);
        return local;
    }

    /// <summary>Inserts code that runs whenever control reaches <paramref name="instruction"/>.</summary>
    public void InsertBefore(Instruction instruction, params ReadOnlySpan<Instruction> code)
    {
        var index = instruction.Offset;
        while (index > 0 && Instructions[index - 1].OpCode.OpCodeType == OpCodeType.Prefix)
            index--;
        (insertedBefore[index] ??= []).AddRange(code);
    }

    public void InsertAfter(Instruction instruction, params ReadOnlySpan<Instruction> code) =>
        (insertedAfter[instruction.Offset] ??= []).AddRange(code);

    /// <summary>Inserts code ahead of all that was inserted after <paramref name="instruction"/>.</summary>
    public void InsertDirectlyAfter(Instruction instruction, params ReadOnlySpan<Instruction> code) =>
        (insertedAfter[instruction.Offset] ??= []).InsertRange(0, code);

    /// <summary>Returns the first instruction that runs for <paramref name="instruction"/>, inserted or not.</summary>
    private Instruction? GetStart(Instruction? instruction) =>
        instruction is null ? null : insertedBefore[instruction.Offset]?[0] ?? instruction;

    public void ApplyInsertions()
    {
        var body = Method.Body;
        var output = body.Instructions;
        output.Clear();
        AddAll(Prologue);
        for (var index = 0; index < Instructions.Length; index++)
        {
            var instruction = Instructions[index];
            UpdateOperand(instruction);
            AddAll(insertedBefore[index]);
            output.Add(instruction);
            AddAll(insertedAfter[index]);
        }
        foreach (var statement in Statements)
            statement.FirstInstruction = GetStart(statement.FirstInstruction)!;
        if (!body.HasExceptionHandlers)
            return;
        foreach (var handler in body.ExceptionHandlers)
        {
            handler.TryStart = GetStart(handler.TryStart);
            handler.TryEnd = GetStart(handler.TryEnd);
            handler.FilterStart = GetStart(handler.FilterStart);
            handler.HandlerStart = GetStart(handler.HandlerStart);
            handler.HandlerEnd = GetStart(handler.HandlerEnd);
        }

        void AddAll(List<Instruction>? code)
        {
            for (var index = 0; index < code?.Count; index++)
                output.Add(code[index]);
        }
    }

    private static Instruction? GetEarliestTarget(Instruction branch) =>
        branch.Operand as Instruction ?? (branch.Operand as Instruction[])?.MinBy(target => target.Offset);

    /// <summary>Retargets a branch, and gives branches and integer constants their long forms.</summary>
    private void UpdateOperand(Instruction instruction)
    {
        var code = instruction.OpCode.Code;
        if (instruction.Operand is Instruction target)
        {
            instruction.Operand = GetStart(target);
            if (LongBranches.TryGetValue(code, out var longBranch))
                instruction.OpCode = longBranch;
        }
        else if (code == Code.Switch)
        {
            instruction.Operand = Array.ConvertAll((Instruction[])instruction.Operand, GetStart);
        }
        else if (code is >= Code.Ldc_I4_M1 and <= Code.Ldc_I4_S)
        {
            instruction.Operand = code == Code.Ldc_I4_S ? (sbyte)instruction.Operand : code - Code.Ldc_I4_0;
            instruction.OpCode = OpCodes.Ldc_I4;
        }
    }
}
