using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation.Recording;

/// <summary>Inserts a call to <see cref="Recorder"/> for each value that a line shows.</summary>
internal sealed class RecorderInserter
{
    private readonly ProgramLanguage language;
    private readonly RuntimeReferences runtime;
    private readonly ManifestBuilder manifest;
    private readonly Dictionary<MethodDefinition, List<Statement>> stateMachineStatements = [];

    public RecorderInserter(
        ProgramLanguage language,
        RuntimeReferences runtime,
        ManifestBuilder manifest,
        List<MethodCode> bodies
    )
    {
        this.language = language;
        this.runtime = runtime;
        this.manifest = manifest;
        foreach (var body in bodies)
            if (
                body.Statements.Count > 0
                && body.Method.DebugInformation.StateMachineKickOffMethod is { } kickoff
            )
                stateMachineStatements[kickoff] = body.Statements;
    }

    public void InsertRecorders(MethodCode code)
    {
        var method = code.Method;
        var statements = stateMachineStatements.GetValueOrDefault(method, code.Statements);
        if (statements.Count == 0 || IsGeneratedMember(method))
            return;

        var loopRecorders = new LoopRecorders(code, runtime);
        var lambdaName = FindLambdaName(method);
        if (method.HasParameters && method != manifest.EntryPoint)
            foreach (
                var observation in Parameters.FindObservations(
                    code,
                    statements,
                    language,
                    isLambda: lambdaName != ""
                )
            )
                InsertRecorder(code, loopRecorders, observation, lambdaName);
        if (code.Statements.Count == 0)
            return;

        ObservationFinder finder =
            language == ProgramLanguage.CSharp
                ? new CSharpObservationFinder(code, manifest.ScriptClass)
                : new FSharpObservationFinder(code);
        foreach (var observation in finder.FindObservations())
            InsertRecorder(code, loopRecorders, observation, lambdaName);
    }

    /// <summary>A C# lambda is a method or has a state machine, and an F# lambda is a class. Returns "" for other code.</summary>
    private static string FindLambdaName(MethodDefinition method) =>
        (method.DebugInformation.StateMachineKickOffMethod ?? method).Name is var name
        && name.Contains(">b__", StringComparison.Ordinal)
            ? name
        : method.DeclaringType.Name.Contains('@') ? method.DeclaringType.Name
        : "";

    /// <summary>Auto-properties and the members of records and unions have sequence points, but no code of the user's.</summary>
    private static bool IsGeneratedMember(MethodDefinition method) =>
        !method.Name.StartsWith('<')
        && method.HasCustomAttributes
        && method.CustomAttributes.Any(attribute =>
            attribute.AttributeType.Name == "CompilerGeneratedAttribute"
        );

    private void InsertRecorder(
        MethodCode code,
        LoopRecorders loopRecorders,
        Observation observation,
        string lambdaName
    )
    {
        var type = GenericTypes.RemoveModifiers(observation.Type);
        var typeCode = RecordableTypes.GetPrimitiveCode(type);

        if (CreateRecorderCall(type, typeCode) is not { } call)
            return;
        var site = new RecordingSite(
            observation.Kind,
            typeCode,
            lambdaName != "",
            type.Name == "FSharpOption`1",
            observation.Label,
            observation.WatchExpression,
            TupleDeclarations.FindNames(code, observation)
        );

        if (observation.Load is null && Operands.IsLocalStore(observation.Instruction.OpCode.Code))
        {
            // Reading the local back is faster than copying the value.
            observation.Load =
            [
                Instruction.Create(
                    OpCodes.Ldloc,
                    Operands.GetLocal(code.Method.Body, observation.Instruction)
                ),
            ];
            observation.Placement = Placement.After;
        }
        if (observation.Placement == Placement.Around)
        {
            var copy = code.GetTemporary(
                type.IsValueType || type.IsGenericParameter ? type : runtime.Types.Object
            );
            code.InsertBefore(
                observation.Instruction,
                Instruction.Create(OpCodes.Dup),
                Instruction.Create(OpCodes.Stloc, copy)
            );
            observation.Load = [Instruction.Create(OpCodes.Ldloc, copy)];
        }
        var recorder = observation.Load ?? [Instruction.Create(OpCodes.Dup)];
        var isFloat = typeCode is TypeCode.Single or TypeCode.Double;
        if (typeCode != TypeCode.Object)
            recorder.Add(Instruction.Create(isFloat ? OpCodes.Conv_R8 : OpCodes.Conv_I8));
        var siteIndex = manifest.AddSite(observation.Location, site, lambdaName);
        if (
            typeCode != TypeCode.Object
            && observation.Placement != Placement.Prologue
            && code.IsInLoop(observation.Instruction)
        )
            recorder = [.. loopRecorders.CreateCode(recorder, siteIndex, isFloat)];
        else
            recorder.AddRange(Instruction.Create(OpCodes.Ldc_I4, siteIndex), call);

        if (observation.Placement == Placement.Prologue)
            code.Prologue.AddRange(recorder);
        else if (observation.Placement == Placement.Before)
            code.InsertBefore(observation.Instruction, [.. recorder]);
        else
            code.InsertAfter(observation.Instruction, [.. recorder]);
    }

    private Instruction? CreateRecorderCall(TypeReference type, TypeCode typeCode)
    {
        var types = runtime.Types;
        if (typeCode is TypeCode.Single or TypeCode.Double)
            return runtime.CreateCall(
                typeof(Recorder),
                nameof(Recorder.RecordFloat),
                types.Void,
                types.Double,
                types.Int32
            );
        if (typeCode != TypeCode.Object)
            return runtime.CreateCall(
                typeof(Recorder),
                nameof(Recorder.RecordInteger),
                types.Void,
                types.Int64,
                types.Int32
            );
        if (type is GenericInstanceType { Namespace: "System", Name: "Span`1" or "ReadOnlySpan`1" } span)
        {
            var name =
                span.Name == "Span`1" ? nameof(Recorder.RecordSpan) : nameof(Recorder.RecordReadOnlySpan);
            return runtime.CreateGenericRecorderCall(name, span.GenericArguments[0], span.ElementType);
        }
        if (!RecordableTypes.IsRecordable(type))
            return null;
        return type.IsValueType || type.IsGenericParameter
            ? runtime.CreateGenericRecorderCall(nameof(Recorder.RecordValue), type)
            : runtime.CreateCall(
                typeof(Recorder),
                nameof(Recorder.RecordObject),
                types.Void,
                types.Object,
                types.Int32
            );
    }
}
