using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Observes a method's arguments on the line where its parameter list starts.</summary>
internal static class Parameters
{
    /// <param name="statements">The method's statements, which for an async method or iterator are in its state machine.</param>
    public static IEnumerable<Observation> FindObservations(
        MethodCode code,
        List<Statement> statements,
        ProgramLanguage language,
        bool isLambda
    )
    {
        var method = code.Method;
        var header = FindHeader(code, statements, language);
        // F# compiles a self tail call to argument stores and a branch to the first instruction.
        var isLoop =
            language == ProgramLanguage.FSharp
            && Array.Exists(code.Instructions, instruction =>
                instruction.OpCode.Code is Code.Starg or Code.Starg_S
            );
        SourceLocation? location = null;
        foreach (var parameter in method.Parameters)
        {
            if (string.IsNullOrEmpty(parameter.Name) || parameter.Name == "_")
                continue;
            if (
                SourceText.FindParameter(header.Document, header.Line, header.Column, parameter.Name)
                is not { } declaration
            )
                continue;
            // The lambdas of a query expression have parameters that no line declares.
            var lineText = header.Document.GetLine(declaration.Line);
            if (
                method.Name.Contains(">b__", StringComparison.Ordinal)
                && !lineText.Contains("=>")
                && !lineText.Contains("delegate")
            )
                continue;
            // The lambdas of one line are shown in the order of their columns.
            location ??=
                isLambda && statements[0].Line == declaration.Line ? statements[0].Location : declaration;
            yield return new Observation(
                SiteKind.Parameter,
                parameter.Name,
                parameter.ParameterType,
                location.Value,
                code.Instructions[0]
            )
            {
                Load = [Instruction.Create(OpCodes.Ldarg, parameter)],
                Placement = isLoop ? Placement.Before : Placement.Prologue,
            };
        }
    }

    /// <summary>Returns a position at or shortly after the end of the parameter list.</summary>
    private static (SourceDocument Document, int Line, int Column) FindHeader(
        MethodCode code,
        List<Statement> statements,
        ProgramLanguage language
    )
    {
        if (language == ProgramLanguage.CSharp && code.Method.IsConstructor)
        {
            // Field initialisers come first. The statement of the base call spans the header or follows it.
            var baseCall = Array.Find(code.Instructions, instruction =>
                instruction is { OpCode.Code: Code.Call, Operand: MethodReference { Name: ".ctor" } }
            );
            if (baseCall is not null && code.GetStatement(baseCall) is { } statement)
                return (statement.Document, statement.Point.EndLine, statement.Point.EndColumn);
        }
        return (statements[0].Document, statements[0].Line, statements[0].Point.StartColumn);
    }
}
