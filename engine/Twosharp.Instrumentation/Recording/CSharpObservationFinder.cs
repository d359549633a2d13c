using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Knows the debug IL of the C# compiler.</summary>
internal sealed class CSharpObservationFinder : ObservationFinder
{
    private readonly TypeDefinition? scriptClass;
    private readonly bool isStateMachine;

    /// <summary>The temporary through which the method's return statements pass their value.</summary>
    private readonly VariableDefinition? resultLocal;

    private bool hasObservedResult;

    public CSharpObservationFinder(MethodCode code, TypeDefinition? scriptClass)
        : base(code)
    {
        this.scriptClass = scriptClass;
        isStateMachine = code.Method.Name == "MoveNext" && code.Method.DeclaringType.Name.StartsWith('<');
        // A script's implicit "return null" is not the user's.
        if (code.Method.DeclaringType.Name.StartsWith("<<Initialize>", StringComparison.Ordinal))
            return;
        var exit = isStateMachine
            ? Array.FindLast(code.Instructions, instruction =>
                instruction.Operand is MethodReference { Name: "SetResult", HasParameters: true }
            )
            : Array.FindLast(code.Instructions, instruction => instruction.OpCode.Code == Code.Ret);
        if (exit?.Previous is { } load && Operands.IsLocalLoad(load.OpCode.Code))
            resultLocal = Operands.GetLocal(Body, load);
    }

    protected override void ObserveLocalStore(Instruction store, VariableDefinition local)
    {
        if (MethodCode.GetStatement(store) is not { } statement)
            return;
        if (GetLocalName(local) is { } name)
        {
            ObserveVariable(store, statement, name, local.VariableType);
        }
        else if (
            local == resultLocal
            && (!MethodCode.IsHidden(store) || SourceText.ContainsWord(statement.Text, "return"))
        )
        {
            AddResult(SiteKind.Return, store, local.VariableType, statement);
            hasObservedResult = true;
        }
    }

    protected override void ObserveFieldStore(Instruction store, FieldReference field, Statement statement)
    {
        var type = GenericTypes.Substitute(field.FieldType, field);
        if (GetVariableName(field) is { } name)
            ObserveVariable(store, statement, name, type, field);
        else if (field.Name == "<>2__current" && statement.Text.StartsWith("yield", StringComparison.Ordinal))
            AddResult(SiteKind.Return, store, type, statement);
        else if (
            field.Name.EndsWith(">k__BackingField", StringComparison.Ordinal)
            && statement.Prefix.TrimEnd().EndsWith('=')
        )
            Observations.Add(
                new Observation(SiteKind.Variable, GetSourceName(field), type, statement.Location, store)
            );
        else
            ObserveAssignment(store, statement, GetSourceName(field), type);
    }

    protected override void ObserveInstruction(Instruction instruction, Code code, Statement statement)
    {
        base.ObserveInstruction(instruction, code, statement);
        switch (code)
        {
            case Code.Starg or Code.Starg_S:
                var parameter = (ParameterDefinition)instruction.Operand;
                ObserveVariable(instruction, statement, parameter.Name, parameter.ParameterType);
                break;
            case Code.Ret when !isStateMachine && !hasObservedResult && !MethodCode.IsHidden(instruction):
                AddResult(SiteKind.Return, instruction, MethodCode.Method.ReturnType, statement);
                break;
            case Code.Pop when instruction.Previous?.OpCode.Code is Code.Call or Code.Callvirt:
                var isAwait = instruction.Previous.Operand is MethodReference { Name: "GetResult" };
                if (
                    (isAwait || !MethodCode.IsHidden(instruction))
                    && Stack.ConsumesStack(instruction)
                    && statement.Text.EndsWith(';')
                )
                    AddResult(
                        SiteKind.Expression,
                        instruction,
                        Stack.GetOutputType(instruction.Previous)!,
                        statement
                    );
                break;
            case Code.Initobj:
                ObserveAddress(instruction, statement, 0);
                break;
            case Code.Call or Code.Callvirt:
                ObserveAddressArguments(instruction, (MethodReference)instruction.Operand, statement);
                break;
        }
    }

    /// <summary>Observes <c>out</c> and <c>ref</c> arguments, and a struct that a constructor builds in place.</summary>
    private void ObserveAddressArguments(Instruction call, MethodReference callee, Statement statement)
    {
        // The compiler passes an inline array by reference to a method of its own, even to read an element.
        if (callee.DeclaringType.Name.StartsWith("<PrivateImplementationDetails>", StringComparison.Ordinal))
            return;
        var count = callee.HasParameters ? callee.Parameters.Count : 0;
        for (var index = 0; index < count; index++)
            if (callee.Parameters[index].ParameterType.IsByReference)
                ObserveAddress(call, statement, count - 1 - index);
        if (callee.Name == ".ctor")
            ObserveAddress(call, statement, count);
    }

    private void ObserveAddress(Instruction consumer, Statement statement, int depth)
    {
        var address = Stack.GetProducer(consumer, depth);
        Observation? observation = null;
        switch (address?.OpCode.Code, address?.Operand)
        {
            case (Code.Ldloca or Code.Ldloca_S, VariableDefinition local)
                when GetLocalName(local) is { } name:
                observation = ObserveVariable(consumer, statement, name, local.VariableType);
                observation?.Load = [Instruction.Create(OpCodes.Ldloc, local)];
                break;
            case (Code.Ldflda, FieldReference field)
                when GetVariableName(field) is { } name && Operands.CopyLoad(address!.Previous) is { } owner:
                observation = ObserveVariable(
                    consumer,
                    statement,
                    name,
                    GenericTypes.Substitute(field.FieldType, field),
                    field
                );
                observation?.Load = [.. owner, Instruction.Create(OpCodes.Ldfld, field)];
                break;
        }
        observation?.Placement = Placement.After;
    }

    private Observation? ObserveVariable(
        Instruction instruction,
        Statement statement,
        string name,
        TypeReference type,
        FieldReference? field = null
    )
    {
        // Generated code completes a store after an await. It also captures parameters, and clears the fields
        // of a state machine at the end of their scope.
        var isHidden = MethodCode.IsHidden(instruction);
        var isClearing =
            instruction.OpCode.Code == Code.Initobj || instruction.Previous?.OpCode.Code == Code.Ldnull;
        if (name.Contains('<') || (isHidden && isClearing))
            return null;
        if (
            (isHidden || isClearing)
            && (statement.Text == "}" || !SourceText.ContainsWord(statement.Prefix + statement.Text, name))
        )
            return null;
        // Without braces, a scope ends in its last statement.
        if (
            isClearing
            && field is not null
            && !SourceText.IsAssigned(statement.Prefix + statement.Text, name)
        )
            return null;
        var observation = new Observation(SiteKind.Variable, name, type, statement.Location, instruction)
        {
            WatchExpression = scriptClass is not null && field?.DeclaringType == scriptClass ? name : null,
        };
        Observations.Add(observation);
        return observation;
    }

    /// <summary>Returns the name of the variable that a script, closure or state machine keeps in <paramref name="field"/>.</summary>
    private string? GetVariableName(FieldReference field)
    {
        var owner = field.DeclaringType.GetElementType();
        if (owner != scriptClass && !(owner.IsNested && owner.Name.StartsWith('<')))
            return null;
        if (field.Name.Contains('<') && !field.Name.Contains(">5__", StringComparison.Ordinal))
            return null;
        return GetSourceName(field);
    }

    /// <summary>Returns <c>x</c> for the fields <c>x</c>, <c>&lt;x&gt;5__1</c> and <c>&lt;x&gt;k__BackingField</c>.</summary>
    private static string GetSourceName(FieldReference field) =>
        field.Name.IndexOf('>') is > 1 and var end ? field.Name[1..end] : field.Name;
}
