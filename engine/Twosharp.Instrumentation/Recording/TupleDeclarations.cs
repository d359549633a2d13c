using System.Text;
using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Reads the names of tuple elements, which C# keeps in an attribute, or for a local in the PDB.</summary>
internal static class TupleDeclarations
{
    private const string PdbRecordKind = "ed9fdf71-8879-4747-8ed3-fe5ede3ce710";

    /// <summary>Returns the names for <see cref="RecordingSite.TupleNames"/>.</summary>
    public static string FindNames(MethodCode code, Observation observation)
    {
        if (!ContainsTuple(observation.Type))
            return "";
        if (observation.Kind == SiteKind.Return)
            return ReadAttribute(
                (code.Method.DebugInformation.StateMachineKickOffMethod ?? code.Method).MethodReturnType
            );
        var access =
            observation.Kind == SiteKind.Expression
                ? code.Stack.GetProducer(observation.Instruction, 0)
                : observation.Load?[^1] ?? observation.Instruction;
        return access is null ? "" : ReadNames(code.Method, access);
    }

    private static bool ContainsTuple(TypeReference type) =>
        type is GenericInstanceType generic
            ? generic.Name.StartsWith("ValueTuple`", StringComparison.Ordinal)
                || generic.GenericArguments.Any(ContainsTuple)
            : type is ArrayType array && ContainsTuple(array.ElementType);

    private static string ReadNames(MethodDefinition method, Instruction access)
    {
        var code = access.OpCode.Code;
        if (Operands.IsLocalLoad(code) || Operands.IsLocalStore(code))
            return ReadPdbRecord(method, Operands.GetLocal(method.Body, access));
        if (Operands.IsArgumentLoad(code))
            return ReadAttribute(Operands.GetParameter(method.Body, access));
        return ReadAttribute(
            access.Operand switch
            {
                MethodDefinition
                {
                    ReturnType.MetadataType: MetadataType.Void,
                    Parameters: [.., var value]
                } => value,
                MethodDefinition callee => callee.MethodReturnType,
                var operand => operand as ICustomAttributeProvider,
            }
        );
    }

    private static string ReadAttribute(ICustomAttributeProvider? declaration) =>
        declaration
            ?.CustomAttributes.FirstOrDefault(attribute =>
                attribute.AttributeType.Name == "TupleElementNamesAttribute"
            )
            ?.ConstructorArguments[0]
            .Value
            is CustomAttributeArgument[] names
            ? string.Join(',', names.Select(name => (string?)name.Value))
            : "";

    /// <summary>The record holds each name in UTF-8, followed by a zero.</summary>
    private static string ReadPdbRecord(MethodDefinition method, VariableDefinition local) =>
        method
            .DebugInformation.GetScopes()
            .SelectMany(scope => scope.Variables)
            .FirstOrDefault(variable => variable.Index == local.Index)
            ?.CustomDebugInformations.FirstOrDefault(record => record.Identifier.ToString() == PdbRecordKind)
            is BinaryCustomDebugInformation { Data: [_, ..] data }
            ? Encoding.UTF8.GetString(data)[..^1].Replace('\0', ',')
            : "";
}
