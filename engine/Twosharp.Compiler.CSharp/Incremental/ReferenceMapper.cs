using Mono.Cecil;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>The stub assembly needs something that the last assembly lacks, so a full build is due.</summary>
internal sealed class SpliceException(string message) : Exception(message);

/// <summary>Translates references of the stub assembly into references of <paramref name="target"/>.</summary>
internal sealed class ReferenceMapper(ModuleDefinition target)
{
    private const string AnonymousTypePrefix = "<>f__AnonymousType";

    private readonly Dictionary<MemberReference, MemberReference> mapped = [];

    public void Add(MemberReference source, MemberReference copy) => mapped[source] = copy;

    public TypeDefinition MapDefinition(TypeDefinition type) => (TypeDefinition)Map(type);

    public TypeReference Map(TypeReference type) => GetOrAdd(type, CreateType);

    public MethodReference Map(MethodReference method) => GetOrAdd(method, CreateMethod);

    public FieldReference Map(FieldReference field) => GetOrAdd(field, CreateField);

    /// <summary>Copies the convention, return type and parameter types.</summary>
    public T CopySignature<T>(IMethodSignature source, T copy)
        where T : IMethodSignature
    {
        (copy.HasThis, copy.ExplicitThis, copy.CallingConvention) = (
            source.HasThis,
            source.ExplicitThis,
            source.CallingConvention
        );
        copy.ReturnType = Map(source.ReturnType);
        foreach (var parameter in source.Parameters)
            copy.Parameters.Add(
                new ParameterDefinition(parameter.Name, parameter.Attributes, Map(parameter.ParameterType))
            );
        return copy;
    }

    public static void AddGenericParameters(IGenericParameterProvider owner, int count)
    {
        while (owner.GenericParameters.Count < count)
            owner.GenericParameters.Add(new GenericParameter(owner));
    }

    private static string GetShape(TypeDefinition anonymousType) =>
        string.Join(',', anonymousType.Fields.Select(field => field.Name));

    /// <summary>Lambdas, closures and the like are numbered, so an equal name in the target may mean something else.</summary>
    private static void RejectNumbered(MemberReference member)
    {
        if (GeneratedNames.IsNumbered(member.Name))
            throw new SpliceException($"{member.FullName} belongs to another method.");
    }

    private static T Require<T>(T? found, MemberReference source) =>
        found ?? throw new SpliceException($"The last assembly lacks {source.FullName}.");

    private T GetOrAdd<T>(T source, Func<T, T> create)
        where T : MemberReference =>
        (T)(mapped.TryGetValue(source, out var copy) ? copy : mapped[source] = create(source));

    private TypeReference CreateType(TypeReference type)
    {
        switch (type)
        {
            case TypeDefinition definition:
                return FindType(definition);
            case GenericParameter parameter:
                IGenericParameterProvider owner = parameter.Owner switch
                {
                    TypeReference declaringType => Map(declaringType),
                    MethodReference method => Map(method),
                    _ => throw new SpliceException($"{parameter.Name} has no owner."),
                };
                AddGenericParameters(owner, parameter.Position + 1);
                return owner.GenericParameters[parameter.Position];
            case GenericInstanceType instance:
                var instanceCopy = new GenericInstanceType(Map(instance.ElementType));
                AddGenericParameters(instanceCopy.ElementType, instance.GenericArguments.Count);
                foreach (var argument in instance.GenericArguments)
                    instanceCopy.GenericArguments.Add(Map(argument));
                return instanceCopy;
            case ArrayType array:
                var arrayCopy = new ArrayType(Map(array.ElementType), array.Rank);
                for (var index = 0; !array.IsVector && index < array.Rank; index++)
                    arrayCopy.Dimensions[index] = array.Dimensions[index];
                return arrayCopy;
            case ByReferenceType reference:
                return new ByReferenceType(Map(reference.ElementType));
            case PointerType pointer:
                return new PointerType(Map(pointer.ElementType));
            case PinnedType pinned:
                return new PinnedType(Map(pinned.ElementType));
            case RequiredModifierType modified:
                return new RequiredModifierType(Map(modified.ModifierType), Map(modified.ElementType));
            case OptionalModifierType modified:
                return new OptionalModifierType(Map(modified.ModifierType), Map(modified.ElementType));
            case TypeSpecification:
                throw new SpliceException($"{type.FullName} is a function pointer or a sentinel.");
            default:
                return target.ImportReference(type);
        }
    }

    private TypeDefinition FindType(TypeDefinition type)
    {
        if (type.Name.StartsWith(AnonymousTypePrefix, StringComparison.Ordinal))
            return Require(
                target.Types.FirstOrDefault(other =>
                    other.Name.StartsWith(AnonymousTypePrefix, StringComparison.Ordinal)
                    && GetShape(other) == GetShape(type)
                ),
                type
            );

        RejectNumbered(type);
        return Require(
            type.IsNested
                ? MapDefinition(type.DeclaringType)
                    .NestedTypes.FirstOrDefault(other => other.Name == type.Name)
                : target.GetType(type.Namespace, type.Name),
            type
        );
    }

    private MethodReference CreateMethod(MethodReference method)
    {
        if (method is MethodDefinition definition)
        {
            RejectNumbered(definition);
            return Require(
                MapDefinition(definition.DeclaringType)
                    .Methods.FirstOrDefault(other => HasSameSignature(definition, other)),
                method
            );
        }
        if (method is GenericInstanceMethod instance)
        {
            var instanceCopy = new GenericInstanceMethod(Map(instance.ElementMethod));
            foreach (var argument in instance.GenericArguments)
                instanceCopy.GenericArguments.Add(Map(argument));
            return instanceCopy;
        }

        if (method.DeclaringType.GetElementType() is TypeDefinition owner && method.Name.StartsWith('<'))
            Map(owner.Methods.First(other => other.Name == method.Name));

        // The signature's generic parameters map through their owner, so the copy is registered first.
        var copy = new MethodReference(method.Name, target.TypeSystem.Void, Map(method.DeclaringType));
        Add(method, copy);
        AddGenericParameters(copy, method.GenericParameters.Count);
        return CopySignature(method, copy);
    }

    private static bool HasSameSignature(MethodDefinition method, MethodDefinition other) =>
        method.Name == other.Name
        && method.GenericParameters.Count == other.GenericParameters.Count
        && method.FullName == other.FullName;

    private FieldReference CreateField(FieldReference field)
    {
        if (field is FieldDefinition definition)
        {
            RejectNumbered(definition);
            return Require(
                MapDefinition(definition.DeclaringType)
                    .Fields.FirstOrDefault(other => other.Name == field.Name),
                field
            );
        }

        if (field.DeclaringType.GetElementType() is TypeDefinition owner && field.Name.StartsWith('<'))
            Map(owner.Fields.First(other => other.Name == field.Name));
        return new FieldReference(field.Name, Map(field.FieldType), Map(field.DeclaringType));
    }
}
