using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>
/// Makes a Watch expression record its constructors' arguments. A class such as <c>Point(int x, int y)</c> stores
/// no parameter that its members do not use, and Watch would have nothing to show.
/// </summary>
internal static class ConstructorArgumentRecorder
{
    public static ModuleDefinition InsertRecorders(ModuleDefinition module)
    {
        var runtime = new RuntimeReferences(module);
        foreach (
            var method in module.GetTypes().SelectMany(type => type.Methods).Where(method => method.HasBody)
        )
        {
            var code = new MethodCode(method, []);
            foreach (var instruction in code.Instructions)
                if (
                    instruction.OpCode == OpCodes.Newobj
                    && instruction.Operand is MethodReference constructor
                    && CanRecord(constructor)
                )
                    InsertRecorder(code, instruction, constructor, runtime);
            code.ApplyInsertions();
        }
        return module;
    }

    private static bool CanRecord(MethodReference constructor) =>
        constructor is { IsDefinition: false, HasParameters: true, DeclaringType.IsValueType: false }
        && constructor.Parameters.All(parameter =>
            parameter.ParameterType
                is { ContainsGenericParameter: false, MetadataType: not MetadataType.IntPtr } type
            && RecordableTypes.IsRecordable(type)
        );

    private static void InsertRecorder(
        MethodCode code,
        Instruction creation,
        MethodReference constructor,
        RuntimeReferences runtime
    )
    {
        var types = runtime.Types;
        var variables = constructor
            .Parameters.Select(parameter => new VariableDefinition(parameter.ParameterType))
            .ToList();
        variables.ForEach(code.Method.Body.Variables.Add);
        code.InsertBefore(
            creation,
            [.. Enumerable.Reverse(variables).Select(variable => Instruction.Create(OpCodes.Stloc, variable))]
        );
        code.InsertBefore(
            creation,
            [.. variables.Select(variable => Instruction.Create(OpCodes.Ldloc, variable))]
        );

        code.InsertAfter(
            creation,
            Instruction.Create(OpCodes.Dup),
            Instruction.Create(OpCodes.Ldc_I4, variables.Count),
            Instruction.Create(OpCodes.Newarr, types.Object)
        );
        foreach (var (index, variable) in variables.Index())
        {
            code.InsertAfter(
                creation,
                Instruction.Create(OpCodes.Dup),
                Instruction.Create(OpCodes.Ldc_I4, index),
                Instruction.Create(OpCodes.Ldloc, variable),
                Instruction.Create(OpCodes.Box, variable.VariableType),
                Instruction.Create(OpCodes.Stelem_Ref)
            );
        }
        code.InsertAfter(
            creation,
            runtime.CreateCall(
                typeof(ConstructorArguments),
                nameof(ConstructorArguments.Record),
                types.Void,
                types.Object,
                new ArrayType(types.Object)
            )
        );
    }
}
