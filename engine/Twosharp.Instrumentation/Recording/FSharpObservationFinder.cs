using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Knows the unoptimised IL of the F# compiler.</summary>
internal sealed class FSharpObservationFinder(MethodCode methodCode) : ObservationFinder(methodCode)
{
    protected override void ObserveLocalStore(Instruction store, VariableDefinition local)
    {
        if (GetLocalName(local) is not { } name)
            return;
        var statement = MethodCode.GetStatement(store);
        if (name.StartsWith("Pipe #", StringComparison.Ordinal))
        {
            // In a pipeline with one stage on each line, each line shows the result so far.
            if (statement?.Next?.Line > statement?.Point.EndLine && statement!.Prefix.Trim() is "" or "|>")
                AddResult(SiteKind.Expression, store, local.VariableType, statement);
        }
        else if (statement is not null && !MethodCode.IsHidden(store) && IsAssignmentTo(statement, name))
        {
            Observations.Add(
                new Observation(SiteKind.Variable, name, local.VariableType, statement.Location, store)
            );
        }
        else if (store.Previous?.OpCode.Code != Code.Stsfld)
        {
            // A module's value goes to a static field, which is observed, and then to a local.
            ObserveBinding(store, statement, name, local.VariableType);
        }
    }

    protected override void ObserveFieldStore(Instruction store, FieldReference field, Statement statement)
    {
        var type = GenericTypes.Substitute(field.FieldType, field);
        var name = field.Name.IndexOf('@') is > 0 and var end ? field.Name[..end] : field.Name;
        var isSequence = MethodCode.Method.Name == "GenerateNext";
        if (isSequence && name == "current")
        {
            if (store.Next is { OpCode.Code: Code.Ldc_I4_1 } && !MethodCode.IsHidden(store))
                AddResult(SiteKind.Return, store, type, statement);
        }
        else if (IsAssignmentTo(statement, name))
        {
            ObserveAssignment(store, statement, name, type);
        }
        else if (store.OpCode.Code == Code.Stsfld || MethodCode.Method.IsConstructor || isSequence)
        {
            ObserveBinding(store, statement, name, type);
        }
    }

    protected override void ObserveInstruction(Instruction instruction, Code code, Statement statement)
    {
        base.ObserveInstruction(instruction, code, statement);
        // The results of active patterns and of a sequence's state machine are not what the user wrote.
        var hasUserResult = MethodCode.Method.Name is not ("GenerateNext" or ['|', ..]);
        if (
            code == Code.Ret
            && !Operands.IsTailCall(instruction.Previous)
            && !MethodCode.IsHidden(instruction)
            && hasUserResult
            && !IsContinued(statement)
        )
            AddResult(SiteKind.Return, instruction, MethodCode.Method.ReturnType, statement);
    }

    /// <summary>The sequence point of <c>items[0] &lt;- 1</c> covers only its target.</summary>
    protected override string? GetAssignmentTarget(Statement statement)
    {
        var text = statement.Text.EndsWith(']') ? statement.RestOfLine : statement.Text;
        return text.Contains("<-", StringComparison.Ordinal) ? SourceText.GetAssignmentTarget(text) : null;
    }

    /// <summary>A <c>let!</c> returns the result of the rest of its computation expression.</summary>
    private static bool IsContinued(Statement statement) =>
        statement.Text.Contains('!') && statement.Text.Split(' ')[0] is "let!" or "use!" or "do!" or "match!";

    private static bool IsAssignmentTo(Statement statement, string name) =>
        statement.Text.Contains("<-", StringComparison.Ordinal)
        && SourceText.GetAssignmentTarget(statement.Text) is { } target
        && !target.Contains(' ')
        && SourceText.ContainsWord(target, name);

    private void ObserveBinding(Instruction store, Statement? statement, string name, TypeReference type)
    {
        var next = statement is null ? MethodCode.Statements[0] : statement.Next;
        // A pattern's variables are stored for its guard, and again when the rule is chosen.
        if (next is { IsGuard: true })
            return;
        if (SourceText.FindBinding(statement, next, name) is not { } location)
            return;
        var lineText = (statement ?? next)!.Document.GetLine(location.Line);
        if (
            lineText.Contains("mutable", StringComparison.Ordinal)
            && store.Previous
                is {
                    OpCode.Code: Code.Newobj,
                    Operand: MethodReference
                    {
                        DeclaringType: GenericInstanceType { Name: "FSharpRef`1" } cell
                    }
                }
        )
            (store, type) = (store.Previous, cell.GenericArguments[0]);
        var isTopLevel = lineText.StartsWith("let ", StringComparison.Ordinal);
        var isMatchRule = lineText.TrimStart().StartsWith("| ", StringComparison.Ordinal);
        Observations.Add(
            new Observation(isMatchRule ? SiteKind.Parameter : SiteKind.Variable, name, type, location, store)
            {
                WatchExpression = isTopLevel ? name : null,
            }
        );
    }
}
