using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Calls <see cref="ThreadStatics"/> before each access to a <c>[ThreadStatic]</c> field.</summary>
internal static class ThreadStaticInserter
{
    public static void InsertSwitches(MethodCode code, RuntimeReferences runtime)
    {
        foreach (var instruction in code.StaticFieldAccesses)
        {
            var field = (FieldReference)instruction.Operand;
            if (!IsThreadStatic(field))
                continue;
            var method = new MethodReference(
                nameof(ThreadStatics.SwitchValue),
                runtime.Types.Void,
                runtime.GetType(typeof(ThreadStatics))
            );
            method.GenericParameters.Add(new GenericParameter(method));
            method.Parameters.Add(new ParameterDefinition(new ByReferenceType(method.GenericParameters[0])));
            var fieldType = GenericTypes.Substitute(field.FieldType, field);
            code.InsertBefore(
                instruction,
                Instruction.Create(OpCodes.Ldsflda, field),
                Instruction.Create(
                    OpCodes.Call,
                    new GenericInstanceMethod(method) { GenericArguments = { fieldType } }
                )
            );
        }
    }

    private static bool IsThreadStatic(FieldReference field) =>
        field.DeclaringType.GetElementType() is TypeDefinition type
        && (field as FieldDefinition ?? type.Fields.FirstOrDefault(other => other.Name == field.Name))
            is { HasCustomAttributes: true } definition
        && definition.CustomAttributes.Any(attribute =>
            attribute.AttributeType.Name == nameof(ThreadStaticAttribute)
        );
}
