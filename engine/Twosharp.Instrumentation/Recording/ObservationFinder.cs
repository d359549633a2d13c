using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Finds the values of one method that the user wrote code for: stores, returns and bare expressions.</summary>
internal abstract class ObservationFinder
{
    private const int MaximumLabelLength = 24;

    private readonly string?[] localNames;

    protected ObservationFinder(MethodCode code)
    {
        MethodCode = code;
        Body = code.Method.Body;

        localNames = new string?[Body.Variables.Count];
        if (code.Method.DebugInformation.Scope is { } scope)
            ReadLocalNames(scope);
    }

    protected MethodCode MethodCode { get; }
    protected MethodBody Body { get; }
    protected StackAnalysis Stack => MethodCode.Stack;
    protected List<Observation> Observations { get; } = [];

    public List<Observation> FindObservations()
    {
        foreach (var instruction in MethodCode.Instructions)
        {
            var code = instruction.OpCode.Code;
            if (Operands.IsLocalStore(code))
                ObserveLocalStore(instruction, Operands.GetLocal(Body, instruction));
            else if (MethodCode.GetStatement(instruction) is { } statement)
                ObserveInstruction(instruction, code, statement);
        }
        LoopVariables.MoveToLoopHeads(MethodCode, Observations);
        return Observations;
    }

    protected abstract void ObserveLocalStore(Instruction store, VariableDefinition local);

    protected abstract void ObserveFieldStore(Instruction store, FieldReference field, Statement statement);

    protected virtual void ObserveInstruction(Instruction instruction, Code code, Statement statement)
    {
        switch (code)
        {
            case Code.Stfld or Code.Stsfld:
                ObserveFieldStore(instruction, (FieldReference)instruction.Operand, statement);
                break;
            case >= Code.Stelem_I and <= Code.Stelem_Ref or Code.Stelem_Any:
                ObserveAssignment(
                    instruction,
                    statement,
                    null,
                    Stack.GetElementType(Stack.GetProducer(instruction, 2))
                );
                break;
            case >= Code.Stind_Ref and <= Code.Stind_R8 or Code.Stobj:
                ObserveAssignment(
                    instruction,
                    statement,
                    null,
                    Stack.GetElementType(Stack.GetProducer(instruction, 1))
                );
                break;
            case Code.Call or Code.Callvirt:
                ObserveCall(instruction, (MethodReference)instruction.Operand, statement);
                break;
        }
    }

    protected virtual string? GetAssignmentTarget(Statement statement) =>
        SourceText.GetAssignmentTarget(statement.Text);

    protected string? GetLocalName(VariableDefinition local) => localNames[local.Index];

    protected void AddResult(
        SiteKind kind,
        Instruction instruction,
        TypeReference type,
        Statement statement
    ) => Observations.Add(new Observation(kind, "", type, statement.Location, instruction));

    /// <summary>Observes a store to a member or an element, if it is what <paramref name="statement"/> assigns to.</summary>
    /// <param name="memberName">Null for an element or an address.</param>
    protected void ObserveAssignment(
        Instruction store,
        Statement statement,
        string? memberName,
        TypeReference? type
    )
    {
        if (type is null || !Stack.ConsumesStack(store) || GetAssignmentTarget(statement) is not { } target)
            return;
        if (memberName is null ? target.StartsWith('(') : !SourceText.ContainsWord(target, memberName))
            return;
        var isDeclaration = memberName is not null && target.Contains(' ');
        var label = isDeclaration || target.Length > MaximumLabelLength ? memberName ?? "item" : target;
        // The store can throw, or change the stored object itself as in "node.Next = node".
        Observations.Add(
            new Observation(SiteKind.Variable, label, type, statement.Location, store)
            {
                Placement = Operands.IsTailCall(store) ? Placement.Before : Placement.Around,
            }
        );
    }

    private void ObserveCall(Instruction call, MethodReference callee, Statement statement)
    {
        if (
            callee is GenericInstanceMethod
            {
                Name: nameof(BareExpression.Record),
                DeclaringType.Name: nameof(BareExpression)
            } marker
        )
        {
            AddResult(
                SiteKind.Expression,
                call,
                marker.GenericArguments[0],
                FindFirstBranch(call) ?? statement
            );
            return;
        }
        if (ChangesCollection(callee))
            ObserveCollectionChange(call, callee, statement);
        var isArrayStore = callee.DeclaringType.IsArray && callee.Name == "Set";
        if (
            !isArrayStore
            && !(callee.Name.StartsWith("set_", StringComparison.Ordinal) && callee.HasParameters)
        )
            return;
        var type = GenericTypes.Substitute(callee.Parameters[^1].ParameterType, callee);
        var isIndexed = callee.Parameters.Count > 1;
        if (!isIndexed || GetAssignmentTarget(statement)?.EndsWith(']') == true)
            ObserveAssignment(
                call,
                statement,
                isIndexed || IsCapturedVariable(callee) ? null : callee.Name["set_".Length..],
                type
            );
    }

    /// <summary>F# keeps a mutable variable of a computation expression in a reference cell.</summary>
    private static bool IsCapturedVariable(MethodReference setter) => setter.Name == "set_contents";

    private static bool ChangesCollection(MethodReference callee) =>
        callee.HasThis
            ? callee.DeclaringType is { Namespace: "System.Collections.Generic", IsValueType: false }
                && !callee.Name.Contains('_')
            : callee is { DeclaringType.Name: nameof(Array), Name: "Sort" or "Reverse" or "Clear" or "Fill" };

    /// <summary>Shows the collection after a statement such as <c>list.Add(1)</c>, which has no result of its own.</summary>
    private void ObserveCollectionChange(Instruction call, MethodReference callee, Statement statement)
    {
        if (callee.ReturnType.MetadataType != MetadataType.Void)
            return;
        var nameLength = statement.Text.IndexOf('.' + callee.Name, StringComparison.Ordinal);
        if (
            nameLength is <= 0 or > MaximumLabelLength
            || MethodCode.IsHidden(call)
            || Operands.IsTailCall(call)
            || !Stack.ConsumesStack(call)
        )
            return;
        var receiver = Stack.GetProducer(call, callee.Parameters.Count - (callee.HasThis ? 0 : 1));
        if (
            Stack.GetOutputType(receiver) is { IsGenericParameter: false } type
            && Operands.CopyLoad(receiver) is { } load
        )
            Observations.Add(
                new Observation(
                    SiteKind.Variable,
                    callee.HasThis ? statement.Text[..nameLength] : "",
                    type,
                    statement.Location,
                    call
                )
                {
                    Load = load,
                    Placement = Placement.After,
                }
            );
    }

    /// <summary>Returns the statement with the condition of an <c>if</c> or <c>match</c> whose branches join at <paramref name="consumer"/>.</summary>
    private Statement? FindFirstBranch(Instruction consumer)
    {
        if (Stack.GetProducer(consumer, 0) is not { } producer || producer == consumer.Previous)
            return null;
        var start = producer;
        for (var branch = producer.Previous; branch is not null; branch = branch.Previous)
        {
            var target =
                branch.Operand as Instruction
                ?? (branch.Operand as Instruction[])?.MaxBy(other => other.Offset);
            if (target?.Offset > start.Offset && target.Offset <= consumer.Offset)
                start = branch;
        }
        // When the first rule matches any value, the first branch is that of its guard.
        var statement = MethodCode.GetStatement(start);
        return statement is { IsGuard: true }
            ? MethodCode.Statements.Find(previous => previous.Next == statement)
            : statement;
    }

    private void ReadLocalNames(ScopeDebugInformation scope)
    {
        if (scope.HasVariables)
            foreach (var variable in scope.Variables)
                if (!variable.IsDebuggerHidden)
                    localNames[variable.Index] = variable.Name;
        if (scope.HasScopes)
            foreach (var child in scope.Scopes)
                ReadLocalNames(child);
    }
}
