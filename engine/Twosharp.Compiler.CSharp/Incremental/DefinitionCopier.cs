using Mono.Cecil;
using Mono.Cecil.Cil;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// Copies generated types and members into another module. They refer to one another, so all are declared
/// first, and <see cref="Complete"/> then fills them in. Instructions are moved, which ruins the source.
/// </summary>
internal sealed class DefinitionCopier(ReferenceMapper mapper, TypeReference placeholderType)
{
    private readonly List<Action> signatureSteps = [];
    private readonly List<(MethodDefinition Source, MethodDefinition Copy)> bodies = [];

    /// <summary>The types, fields and methods that were declared or replaced.</summary>
    public List<IMemberDefinition> Copies { get; } = [];

    /// <summary>Declares a nested type, with the members that <paramref name="isIncluded"/> accepts.</summary>
    public void DeclareType(
        TypeDefinition source,
        TypeDefinition parent,
        Func<MemberReference, bool>? isIncluded = null
    )
    {
        var copy = new TypeDefinition(source.Namespace, source.Name, source.Attributes);
        if (source.HasLayoutInfo)
            (copy.PackingSize, copy.ClassSize) = (source.PackingSize, source.ClassSize);
        parent.NestedTypes.Add(copy);
        Register(source, copy);
        DeclareGenericParameters(source, copy);

        // Whether a type is a struct must be known before any signature mentions it.
        copy.BaseType = mapper.Map(source.BaseType);
        signatureSteps.Add(() =>
        {
            foreach (var implementation in source.Interfaces)
                copy.Interfaces.Add(new InterfaceImplementation(mapper.Map(implementation.InterfaceType)));
            foreach (var property in source.Properties)
                copy.Properties.Add(
                    new PropertyDefinition(
                        property.Name,
                        property.Attributes,
                        mapper.Map(property.PropertyType)
                    )
                    {
                        GetMethod = (MethodDefinition)mapper.Map(property.GetMethod),
                    }
                );
            CopyAttributes(source, copy);
        });
        DeclareMembers(source, copy, isIncluded ?? (_ => true));
    }

    public void DeclareMembers(
        TypeDefinition source,
        TypeDefinition parent,
        Func<MemberReference, bool> isIncluded
    )
    {
        foreach (var type in source.NestedTypes.Where(type => isIncluded(type)))
            DeclareType(type, parent);
        foreach (var field in source.Fields.Where(field => isIncluded(field)))
        {
            var copy = new FieldDefinition(field.Name, field.Attributes, placeholderType);
            parent.Fields.Add(copy);
            ReplaceField(field, copy);
        }
        foreach (var method in source.Methods.Where(method => isIncluded(method)))
            DeclareMethod(method, parent);
    }

    public void ReplaceField(FieldDefinition source, FieldDefinition target)
    {
        Register(source, target);
        signatureSteps.Add(() =>
        {
            (target.Attributes, target.FieldType) = (source.Attributes, mapper.Map(source.FieldType));
            if (source.InitialValue.Length > 0)
                target.InitialValue = source.InitialValue;
            target.CustomAttributes.Clear();
            CopyAttributes(source, target);
        });
    }

    public void ReplaceBody(MethodDefinition source, MethodDefinition target)
    {
        // Of a method's attributes, only this one depends on its body.
        static bool IsIteratorAttribute(CustomAttribute attribute) =>
            attribute.AttributeType.Name == "IteratorStateMachineAttribute";
        if (
            source.CustomAttributes.Any(IsIteratorAttribute)
            != target.CustomAttributes.Any(IsIteratorAttribute)
        )
            throw new SpliceException($"{source.FullName} became an iterator, or ceased to be one.");
        bodies.Add((source, target));
    }

    /// <summary>Returns the methods that have a new body, in the order in which a full build instruments them.</summary>
    public List<MethodDefinition> Complete()
    {
        foreach (var step in signatureSteps)
            step();
        foreach (var (source, copy) in bodies)
            MoveBody(source, copy);
        var copies = bodies.ToDictionary();
        return
        [
            .. bodies[0]
                .Source.Module.GetTypes()
                .SelectMany(type => type.Methods)
                .Where(copies.ContainsKey)
                .Select(source => copies[source]),
        ];
    }

    private void Register<T>(T source, T copy)
        where T : MemberReference, IMemberDefinition
    {
        mapper.Add(source, copy);
        Copies.Add(copy);
    }

    private void DeclareMethod(MethodDefinition source, TypeDefinition parent)
    {
        if (!source.HasBody)
            throw new SpliceException($"{source.FullName} is an external local function.");

        var copy = new MethodDefinition(source.Name, source.Attributes, placeholderType)
        {
            ImplAttributes = source.ImplAttributes,
        };
        parent.Methods.Add(copy);
        Register(source, copy);
        DeclareGenericParameters(source, copy);
        bodies.Add((source, copy));
        signatureSteps.Add(() =>
        {
            mapper.CopySignature(source, copy);
            foreach (var (parameter, parameterCopy) in source.Parameters.Zip(copy.Parameters))
            {
                if (parameter.HasConstant)
                    parameterCopy.Constant = parameter.Constant;
                CopyAttributes(parameter, parameterCopy);
            }
            foreach (var overridden in source.Overrides)
                copy.Overrides.Add(mapper.Map(overridden));
            CopyAttributes(source, copy);
        });
    }

    private void DeclareGenericParameters(IGenericParameterProvider source, IGenericParameterProvider owner)
    {
        foreach (var parameter in source.GenericParameters)
        {
            var copy = new GenericParameter(parameter.Name, owner) { Attributes = parameter.Attributes };
            owner.GenericParameters.Add(copy);
            signatureSteps.Add(() =>
            {
                foreach (var constraint in parameter.Constraints)
                    copy.Constraints.Add(
                        new GenericParameterConstraint(mapper.Map(constraint.ConstraintType))
                    );
            });
        }
    }

    private void CopyAttributes(ICustomAttributeProvider source, ICustomAttributeProvider copy)
    {
        foreach (var attribute in source.CustomAttributes)
            copy.CustomAttributes.Add(
                new CustomAttribute(mapper.Map(attribute.Constructor), attribute.GetBlob())
            );
    }

    private void MoveBody(MethodDefinition source, MethodDefinition target)
    {
        // Setting null first discards the old body's debug information.
        target.Body = null;
        var body = target.Body = new MethodBody(target)
        {
            InitLocals = source.Body.InitLocals,
            MaxStackSize = source.Body.MaxStackSize,
        };
        foreach (var variable in source.Body.Variables)
        {
            variable.VariableType = mapper.Map(variable.VariableType);
            body.Variables.Add(variable);
        }
        foreach (var instruction in source.Body.Instructions)
        {
            instruction.Operand = instruction.Operand switch
            {
                TypeReference type => mapper.Map(type),
                MethodReference method => mapper.Map(method),
                FieldReference field => mapper.Map(field),
                ParameterDefinition parameter => parameter.Index < 0
                    ? body.ThisParameter
                    : target.Parameters[parameter.Index],
                CallSite site => mapper.CopySignature(site, new CallSite(placeholderType)),
                var operand => operand,
            };
            body.Instructions.Add(instruction);
        }
        foreach (var handler in source.Body.ExceptionHandlers)
        {
            handler.CatchType = handler.CatchType is null ? null : mapper.Map(handler.CatchType);
            body.ExceptionHandlers.Add(handler);
        }

        var (symbols, targetSymbols) = (source.DebugInformation, target.DebugInformation);
        foreach (var point in symbols.SequencePoints)
            targetSymbols.SequencePoints.Add(point);
        targetSymbols.Scope = symbols.Scope;
        targetSymbols.StateMachineKickOffMethod = symbols.StateMachineKickOffMethod is { } kickoff
            ? (MethodDefinition)mapper.Map(kickoff)
            : null;
    }
}
