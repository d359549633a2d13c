using Mono.Cecil;
using Mono.Cecil.Cil;
using Twosharp.Runtime;

namespace Twosharp.Instrumentation;

/// <summary>Creates references from one module to the methods of <c>Twosharp.Runtime</c>.</summary>
internal sealed class RuntimeReferences(ModuleDefinition module)
{
    private const string AssemblyName = "Twosharp.Runtime";

    private readonly Dictionary<Type, TypeReference> types = [];
    private readonly Dictionary<string, MethodReference> methods = [];
    private readonly AssemblyNameReference scope = FindOrAddScope(module);

    public TypeSystem Types => module.TypeSystem;

    public TypeReference GetType(Type type)
    {
        if (!types.TryGetValue(type, out var reference))
            types[type] = reference = new TypeReference(type.Namespace, type.Name, module, scope);
        return reference;
    }

    public TypeReference CreateSystemStruct(string name) =>
        new("System", name, module, Types.CoreLibrary, valueType: true);

    /// <summary>Creates a call to a static method that has no overloads.</summary>
    public Instruction CreateCall(
        Type type,
        string name,
        TypeReference returnType,
        params ReadOnlySpan<TypeReference> parameterTypes
    )
    {
        if (!methods.TryGetValue(name, out var method))
        {
            methods[name] = method = new MethodReference(name, returnType, GetType(type));
            foreach (var parameterType in parameterTypes)
                method.Parameters.Add(new ParameterDefinition(parameterType));
        }
        return Instruction.Create(OpCodes.Call, method);
    }

    /// <summary>Creates a call to a generic recorder, whose first parameter is <c>T</c> or <c>container&lt;T&gt;</c>.</summary>
    public Instruction CreateGenericRecorderCall(
        string name,
        TypeReference typeArgument,
        TypeReference? container = null
    )
    {
        if (!methods.TryGetValue(name, out var method))
        {
            methods[name] = method = new MethodReference(name, Types.Void, GetType(typeof(Recorder)));
            var parameter = new GenericParameter(method);
            method.GenericParameters.Add(parameter);
            TypeReference valueType = container is null
                ? parameter
                : new GenericInstanceType(container) { GenericArguments = { parameter } };
            method.Parameters.Add(new ParameterDefinition(valueType));
            method.Parameters.Add(new ParameterDefinition(Types.Int32));
        }
        return Instruction.Create(
            OpCodes.Call,
            new GenericInstanceMethod(method) { GenericArguments = { typeArgument } }
        );
    }

    private static AssemblyNameReference FindOrAddScope(ModuleDefinition module)
    {
        foreach (var reference in module.AssemblyReferences)
            if (reference.Name == AssemblyName)
                return reference;
        var added = new AssemblyNameReference(AssemblyName, new Version(1, 0, 0, 0));
        module.AssemblyReferences.Add(added);
        return added;
    }
}
