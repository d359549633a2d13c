using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Suspending;

/// <summary>
/// Makes one method resumable: see <see cref="Suspension"/>. The inserted code branches into and out of
/// <c>try</c> blocks. ECMA-335 forbids that; the interpreter follows the branch and runs no <c>finally</c> block.
/// </summary>
internal sealed class SuspensionInserter(MethodCode code, RuntimeReferences runtime)
{
    private readonly VariableDefinition isPermitted = code.AddLocal(runtime.Types.Boolean);

    /// <summary>A <c>long</c>, because a literal patch could take an inserted <c>int</c> for the user's.</summary>
    private readonly VariableDefinition pointIndex = code.AddLocal(runtime.Types.Int64);
    private readonly Dictionary<string, VariableDefinition> argumentLocals = [];
    private readonly List<Instruction> resumeLabels = [];
    private readonly Instruction saveLabel = Instruction.Create(OpCodes.Nop);

    private TypeSystem Types => runtime.Types;

    private TypeReference HandleType => runtime.CreateSystemStruct(nameof(RuntimeMethodHandle));

    /// <summary>Call after all other insertions, because their locals must be saved too.</summary>
    public static void InsertSuspensions(
        List<MethodCode> bodies,
        HashSet<Instruction> waits,
        MethodDefinition? entryPoint,
        RuntimeReferences runtime
    )
    {
        var points = new SuspensionPoints(bodies, waits);
        // A static constructor can run between a permit and its callee, and must not use that permit.
        foreach (var (code, calls) in points.BlockingCalls)
        foreach (var call in calls)
            code.InsertBefore(
                call,
                runtime.CreateCall(typeof(Suspension), nameof(Suspension.RevokePermit), runtime.Types.Void)
            );
        foreach (var code in bodies)
        {
            if (points.GetCalls(code.Method) is not { } calls)
                continue;
            var inserter = new SuspensionInserter(code, runtime);
            calls.ForEach(inserter.InsertSuspensionPoint);
            inserter.RevokePermitInHandlers();
            inserter.InsertPrologue(
                entryPoint is not null && code.Method.DebugInformation.StateMachineKickOffMethod == entryPoint
            );
        }
    }

    /// <summary>Moves the arguments of <paramref name="call"/> to locals, so that a resumed method can repeat it.</summary>
    private void InsertSuspensionPoint(Instruction call)
    {
        var callee = (MethodReference)call.Operand;
        if (Operands.IsTailCall(call))
            call.Previous.OpCode = OpCodes.Nop;
        var loads = new List<Instruction>();
        foreach (var type in Enumerable.Reverse(SuspensionPoints.GetArgumentTypes(callee)))
        {
            var depth = loads.Count;
            if (SuspensionPoints.IsClosureAddress(type))
            {
                code.InsertBefore(call, Instruction.Create(OpCodes.Pop));
                loads.Insert(0, Operands.CopyLoad(code.Stack.GetProducer(call, depth))![0]);
                continue;
            }
            var key = $"{depth}:{type.FullName}";
            if (!argumentLocals.TryGetValue(key, out var local))
                argumentLocals[key] = local = code.AddLocal(type);
            code.InsertBefore(call, Instruction.Create(OpCodes.Stloc, local));
            loads.Insert(0, Instruction.Create(OpCodes.Ldloc, local));
        }

        var resumeLabel = Instruction.Create(OpCodes.Ldloc, isPermitted);
        Instruction[] permit = callee.IsDefinition
            ?
            [
                Instruction.Create(OpCodes.Ldtoken, callee),
                CreateCall(nameof(Suspension.PermitCall), Types.Void, Types.Boolean, HandleType),
            ]
            : [CreateCall(nameof(Suspension.PermitWait), Types.Void, Types.Boolean)];
        code.InsertBefore(call, [resumeLabel, .. permit, .. loads]);

        var continueLabel = Instruction.Create(OpCodes.Nop);
        code.InsertDirectlyAfter(
            call,
            CreateCall(nameof(Suspension.IsSuspending), Types.Boolean),
            Instruction.Create(OpCodes.Brfalse, continueLabel),
            Instruction.Create(HasResult(callee) ? OpCodes.Pop : OpCodes.Nop),
            Instruction.Create(OpCodes.Ldc_I8, (long)resumeLabels.Count),
            Instruction.Create(OpCodes.Stloc, pointIndex),
            Instruction.Create(OpCodes.Br, saveLabel),
            continueLabel
        );
        resumeLabels.Add(resumeLabel);
    }

    /// <summary>A call can throw before its callee has taken the permit.</summary>
    private void RevokePermitInHandlers()
    {
        foreach (var handler in code.Method.Body.ExceptionHandlers)
            code.InsertBefore(
                handler.FilterStart ?? handler.HandlerStart,
                CreateCall(nameof(Suspension.RevokePermit), Types.Void)
            );
    }

    /// <param name="isAsyncEntryPoint">The method is a state machine that suspends by awaiting, and so needs no permit.</param>
    private void InsertPrologue(bool isAsyncEntryPoint)
    {
        var bodyLabel = Instruction.Create(OpCodes.Nop);
        List<Instruction> prologue = isAsyncEntryPoint
            ? [Instruction.Create(OpCodes.Ldc_I4_1)]
            :
            [
                Instruction.Create(OpCodes.Ldtoken, code.Method),
                CreateCall(nameof(Suspension.TakePermit), Types.Boolean, HandleType),
            ];
        prologue.AddRange(
            Instruction.Create(OpCodes.Stloc, isPermitted),
            CreateCall(nameof(Suspension.IsResuming), Types.Boolean),
            Instruction.Create(OpCodes.Brfalse, bodyLabel)
        );

        var variables = ListVariables();
        foreach (var (type, _, store) in Enumerable.Reverse(variables))
            prologue.AddRange(
                CreateCall(nameof(Suspension.RestoreValue), Types.Object),
                Instruction.Create(OpCodes.Unbox_Any, type),
                store
            );
        prologue.AddRange(
            Instruction.Create(OpCodes.Ldloc, pointIndex),
            Instruction.Create(OpCodes.Conv_I4),
            Instruction.Create(OpCodes.Switch, resumeLabels.ToArray()),
            saveLabel
        );
        foreach (var (type, load, _) in variables)
            prologue.AddRange(
                load,
                Instruction.Create(OpCodes.Box, type),
                CreateCall(nameof(Suspension.SaveValue), Types.Void, Types.Object)
            );

        if (isAsyncEntryPoint)
            prologue.AddRange(CreateAwait());
        if (HasResult(code.Method))
            prologue.Add(Instruction.Create(OpCodes.Ldloc, code.AddLocal(code.Method.ReturnType)));
        code.Prologue.InsertRange(0, [.. prologue, Instruction.Create(OpCodes.Ret), bodyLabel]);
    }

    private List<Variable> ListVariables()
    {
        var parameters = code.Method.Parameters.Select(parameter => new Variable(
            parameter.ParameterType,
            Instruction.Create(OpCodes.Ldarg, parameter),
            Instruction.Create(OpCodes.Starg, parameter)
        ));
        var locals = code.Method.Body.Variables.Select(local => new Variable(
            local.VariableType,
            Instruction.Create(OpCodes.Ldloc, local),
            Instruction.Create(OpCodes.Stloc, local)
        ));
        return [.. parameters.Concat(locals).Where(variable => RecordableTypes.CanBeBoxed(variable.Type))];
    }

    private Instruction[] CreateAwait()
    {
        var builder = code.Method.DeclaringType.Fields.First(field => field.Name == "<>t__builder");
        var method = new MethodReference(
            nameof(Suspension.AwaitResumption),
            Types.Void,
            runtime.GetType(typeof(Suspension))
        );
        method.GenericParameters.Add(new GenericParameter(method));
        method.Parameters.Add(new ParameterDefinition(new ByReferenceType(builder.FieldType)));
        method.Parameters.Add(new ParameterDefinition(method.GenericParameters[0]));
        return
        [
            Instruction.Create(OpCodes.Ldarg_0),
            Instruction.Create(OpCodes.Ldflda, builder),
            Instruction.Create(OpCodes.Ldarg_0),
            Instruction.Create(
                OpCodes.Call,
                new GenericInstanceMethod(method) { GenericArguments = { code.Method.DeclaringType } }
            ),
        ];
    }

    private Instruction CreateCall(
        string name,
        TypeReference returnType,
        params ReadOnlySpan<TypeReference> parameterTypes
    ) => runtime.CreateCall(typeof(Suspension), name, returnType, parameterTypes);

    private static bool HasResult(MethodReference method) =>
        GenericTypes.RemoveModifiers(method.ReturnType).MetadataType != MetadataType.Void;

    private sealed record Variable(TypeReference Type, Instruction Load, Instruction Store);
}
