using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Instrumentation.Recording;
using Twosharp.Instrumentation.Suspending;
using Twosharp.Runtime;
using Twosharp.Runtime.Shims;

namespace Twosharp.Instrumentation;

/// <summary>Redirects library calls to their shims, and reports the calls that Twosharp refuses.</summary>
internal sealed class CallRedirector(RuntimeReferences runtime)
{
    private const string OutsideAssemblyCode = "TWO004";
    private const string JavaScriptCode = "TWO005";
    private const string JavaScriptMessage = "Programs in Twosharp cannot call JavaScript.";

    private readonly List<Instruction> delegateTailPrefixes = [];
    private bool createsDelegates;

    public List<InstrumentationError> Errors { get; } = [];

    public HashSet<Instruction> RepeatableWaits { get; } = [];

    /// <summary>Whether a call of this library method changes how other methods are instrumented.</summary>
    public static bool AffectsOtherMethods(string typeName, string methodName) =>
        CreatesDelegate(methodName) || SuspensionPoints.IsRepeatableWait(typeName, methodName);

    public void RedirectCalls(MethodCode code)
    {
        foreach (var instruction in code.Calls)
        {
            var callee = (MethodReference)instruction.Operand;
            var type = callee.DeclaringType.GetElementType();
            createsDelegates |= CreatesDelegate(callee.Name);
            if (
                callee.Name == "Invoke"
                && Operands.IsTailCall(instruction)
                && !type.Name.StartsWith("FSharpFunc", StringComparison.Ordinal)
            )
                delegateTailPrefixes.Add(instruction.Previous);
            if (type.IsDefinition || callee.DeclaringType.IsArray)
                continue;

            if (ShimTable.FindShim(type, callee) is { } shimType)
                Redirect(instruction, callee, shimType);
            else if (LoadsOutsideAssembly(type, callee))
                Refuse(code.GetStatement(instruction), OutsideAssemblyCode, OutsideAssemblies.RefusalMessage);
            else if (type.Namespace == "System.Runtime.InteropServices.JavaScript")
                Refuse(code.GetStatement(instruction), JavaScriptCode, JavaScriptMessage);
            else if (ProcessChanges.IsIrreversible(type.Name, callee.Name, callee.Parameters.Count))
                code.InsertBefore(
                    instruction,
                    runtime.CreateCall(
                        typeof(ProcessChanges),
                        nameof(ProcessChanges.ReportChange),
                        runtime.Types.Void
                    )
                );
            else if (UsesNetwork(type))
                code.InsertBefore(
                    instruction,
                    runtime.CreateCall(typeof(Network), nameof(Network.ThrowOffline), runtime.Types.Void)
                );
        }
        if (createsDelegates)
            RemoveDelegateTailCalls();
    }

    /// <summary>The interpreter passes wrong arguments in a tail call to some delegates that reflection creates.</summary>
    private void RemoveDelegateTailCalls()
    {
        foreach (var prefix in delegateTailPrefixes)
            prefix.OpCode = OpCodes.Nop;
        delegateTailPrefixes.Clear();
    }

    private static bool CreatesDelegate(string methodName) => methodName == nameof(Delegate.CreateDelegate);

    private static bool LoadsOutsideAssembly(TypeReference type, MethodReference callee) =>
        OutsideAssemblies.IsLoader(
            type.Name,
            callee.Name,
            callee.HasParameters && callee.Parameters[0].ParameterType.IsArray
        );

    private static bool UsesNetwork(TypeReference type) =>
        type.Namespace.StartsWith("System.Net", StringComparison.Ordinal)
        && type.Name
            is "Socket"
                or "TcpClient"
                or "TcpListener"
                or "UdpClient"
                or "Dns"
                or "Ping"
                or "SmtpClient"
                or "WebClient"
                or "WebRequest"
                or "HttpListener"
                or "SocketsHttpHandler"
                or "ClientWebSocket";

    private void Refuse(Statement? statement, string errorCode, string message)
    {
        var point = statement?.Point;
        Errors.Add(
            new InstrumentationError(
                statement?.Document.Path ?? "",
                new SourcePosition(point?.StartLine ?? 1, point?.StartColumn ?? 1),
                new SourcePosition(point?.EndLine ?? 1, point?.EndColumn ?? 1),
                errorCode,
                message
            )
        );
    }

    private void Redirect(Instruction instruction, MethodReference callee, Type shimType)
    {
        var isConstructor = callee.Name == ".ctor";
        switch (instruction.OpCode.Code)
        {
            case Code.Newobj:
            case Code.Call
            or Code.Callvirt when !isConstructor && instruction.Previous?.OpCode.Code != Code.Constrained:
                instruction.OpCode = OpCodes.Call;
                break;
            case Code.Ldftn when !callee.HasThis || !callee.DeclaringType.IsValueType:
                break;
            default:
                return;
        }
        instruction.Operand = CreateShimReference(callee, runtime.GetType(shimType));
        if (SuspensionPoints.IsRepeatableWait(callee.DeclaringType.GetElementType().FullName, callee.Name))
            RepeatableWaits.Add(instruction);
    }

    /// <summary>A shim has the signature of its original, with the instance as the first parameter.</summary>
    private static MethodReference CreateShimReference(MethodReference callee, TypeReference shimType)
    {
        var original = callee.GetElementMethod();
        var instanceType = original.DeclaringType;
        if (instanceType is GenericInstanceType genericType)
        {
            // A member's signature names the type's generic parameters, not its arguments.
            instanceType = CreateInstance(genericType.ElementType, genericType.ElementType.GenericParameters);
            shimType = CreateInstance(shimType, genericType.GenericArguments);
        }

        var isConstructor = original.Name == ".ctor";
        var shim = new MethodReference(
            ShimTable.GetShimName(original.Name),
            isConstructor ? instanceType : original.ReturnType,
            shimType
        );
        if (original.HasThis && !isConstructor)
        {
            var isStruct = ShimTable.IsStruct(instanceType);
            instanceType.GetElementType().IsValueType = isStruct;
            shim.Parameters.Add(
                new ParameterDefinition(isStruct ? new ByReferenceType(instanceType) : instanceType)
            );
        }
        foreach (var parameter in original.Parameters)
            shim.Parameters.Add(new ParameterDefinition(parameter.ParameterType));
        if (callee is not GenericInstanceMethod genericMethod)
            return shim;

        var instance = new GenericInstanceMethod(shim);
        foreach (var argument in genericMethod.GenericArguments)
        {
            shim.GenericParameters.Add(new GenericParameter(shim));
            instance.GenericArguments.Add(argument);
        }
        return instance;
    }

    private static GenericInstanceType CreateInstance(
        TypeReference type,
        IEnumerable<TypeReference> arguments
    )
    {
        var instance = new GenericInstanceType(type);
        foreach (var argument in arguments)
            instance.GenericArguments.Add(argument);
        return instance;
    }
}
