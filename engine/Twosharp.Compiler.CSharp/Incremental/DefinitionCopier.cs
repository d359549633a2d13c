using Mono.Cecil;
using Mono.Cecil.Cil;
using Mono.Collections.Generic;
using TupleElementNamesAttribute = System.Runtime.CompilerServices.TupleElementNamesAttribute;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// Copies types and members into another module. They refer to one another, so all are declared
/// first, and <see cref="Complete"/> then fills them in. Instructions are moved, which ruins the source.
/// </summary>
internal sealed class DefinitionCopier(ReferenceMapper mapper, TypeReference placeholderType)
{
    private readonly List<Action> signatureSteps = [];
    private readonly List<(MethodDefinition Source, MethodDefinition Copy)> bodies = [];

    /// <summary>The types, fields and methods that were declared or replaced.</summary>
    public List<IMemberDefinition> Copies { get; } = [];

    public RecycledDefinitions Recycled { get; } = new();

    /// <summary>Adds a type to <paramref name="siblings"/>, with the members that <paramref name="isIncluded"/> accepts.</summary>
    public void DeclareType(
        TypeDefinition source,
        Collection<TypeDefinition> siblings,
        Func<MemberReference, bool>? isIncluded = null
    )
    {
        var copy = Recycled.Find(source) ?? new TypeDefinition(source.Namespace, source.Name, default);
        copy.Attributes = source.Attributes;
        (copy.PackingSize, copy.ClassSize) = (source.PackingSize, source.ClassSize);
        siblings.Add(copy);
        Register(source, copy);
        DeclareGenericParameters(source, copy);

        // Whether a type is a struct must be known before any signature mentions it.
        copy.BaseType = source.IsValueType ? mapper.Map(source.BaseType) : null;
        signatureSteps.Add(() =>
        {
            copy.BaseType = source.IsInterface ? null : mapper.Map(source.BaseType);
            foreach (var implementation in source.Interfaces)
                copy.Interfaces.Add(
                    CopyAttributes(
                        implementation,
                        new InterfaceImplementation(mapper.Map(implementation.InterfaceType))
                    )
                );
            foreach (var property in source.Properties)
                copy.Properties.Add(CopyProperty(property));
            foreach (var @event in source.Events)
                copy.Events.Add(CopyEvent(@event));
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
            DeclareType(type, parent.NestedTypes);
        foreach (var field in source.Fields.Where(field => isIncluded(field)))
        {
            var copy = Recycled.Find(field)
                ?? new FieldDefinition(field.Name, field.Attributes, placeholderType);
            parent.Fields.Add(copy);
            ReplaceField(field, copy);
        }
        foreach (var method in source.Methods.Where(method => isIncluded(method)))
            DeclareMethod(method, parent);
    }

    /// <summary>Adds the data of new array initializers. Their fields and types are named after their content.</summary>
    public void DeclareNewData(ModuleDefinition source, ModuleDefinition target)
    {
        if (
            source.GetType(GeneratedNames.DataContainer) is not { } data
            || target.GetType(GeneratedNames.DataContainer) is not { } targetData
        )
            return;

        var names = targetData
            .Fields.Concat<MemberReference>(targetData.NestedTypes)
            .Select(member => member.Name)
            .ToHashSet();
        DeclareMembers(data, targetData, member =>
            member is not MethodDefinition && !names.Contains(member.Name)
        );
    }

    public void ReplaceField(FieldDefinition source, FieldDefinition target)
    {
        Register(source, target);
        signatureSteps.Add(() =>
        {
            (target.InitialValue, target.Offset) = (source.InitialValue, source.Offset);
            (target.Attributes, target.FieldType) = (source.Attributes, mapper.Map(source.FieldType));
            CopyConstant(source, target);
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
        if (bodies is not [var (first, _), ..])
            return [];
        var copies = bodies.ToDictionary();
        return
        [
            .. first
                .Module.GetTypes()
                .SelectMany(type => type.Methods)
                .Where(copies.ContainsKey)
                .Select(source => copies[source]),
        ];
    }

    private static void CopyConstant(IConstantProvider source, IConstantProvider copy)
    {
        copy.HasConstant = source.HasConstant;
        if (source.HasConstant)
            copy.Constant = source.Constant;
    }

    private void Register<T>(T source, T copy)
        where T : MemberReference, IMemberDefinition
    {
        mapper.Add(source, copy);
        Copies.Add(copy);
    }

    private void DeclareMethod(MethodDefinition source, TypeDefinition parent)
    {
        if (!source.IsAbstract && !source.IsRuntime && source.RVA == 0)
            throw new SpliceException($"{source.FullName} is an external method.");

        var copy = Recycled.Find(source)
            ?? new MethodDefinition(source.Name, source.Attributes, placeholderType);
        (copy.Attributes, copy.ImplAttributes) = (source.Attributes, source.ImplAttributes);
        parent.Methods.Add(copy);
        Register(source, copy);
        DeclareGenericParameters(source, copy);
        if (source.HasBody)
            bodies.Add((source, copy));
        signatureSteps.Add(() =>
        {
            mapper.CopySignature(source, copy);
            foreach (var (parameter, parameterCopy) in source.Parameters.Zip(copy.Parameters))
            {
                CopyConstant(parameter, parameterCopy);
                CopyAttributes(parameter, parameterCopy);
            }
            foreach (var overridden in source.Overrides)
                copy.Overrides.Add(mapper.Map(overridden));
            CopyAttributes(source.MethodReturnType, copy.MethodReturnType);
            CopyAttributes(source, copy);
        });
    }

    /// <summary>A recycled <paramref name="owner"/> keeps its parameters, to which other types refer.</summary>
    private void DeclareGenericParameters(IGenericParameterProvider source, IGenericParameterProvider owner)
    {
        foreach (var parameter in source.GenericParameters)
        {
            ReferenceMapper.AddGenericParameters(owner, parameter.Position + 1);
            var copy = owner.GenericParameters[parameter.Position];
            (copy.Name, copy.Attributes) = (parameter.Name, parameter.Attributes);
            signatureSteps.Add(() =>
            {
                copy.Constraints.Clear();
                foreach (var constraint in parameter.Constraints)
                    copy.Constraints.Add(
                        CopyAttributes(
                            constraint,
                            new GenericParameterConstraint(mapper.Map(constraint.ConstraintType))
                        )
                    );
                CopyAttributes(parameter, copy);
            });
        }
    }

    private PropertyDefinition CopyProperty(PropertyDefinition source) =>
        CopyAttributes(
            source,
            new PropertyDefinition(source.Name, source.Attributes, mapper.Map(source.PropertyType))
            {
                GetMethod = MapAccessor(source.GetMethod),
                SetMethod = MapAccessor(source.SetMethod),
            }
        );

    private EventDefinition CopyEvent(EventDefinition source) =>
        CopyAttributes(
            source,
            new EventDefinition(source.Name, source.Attributes, mapper.Map(source.EventType))
            {
                AddMethod = MapAccessor(source.AddMethod),
                RemoveMethod = MapAccessor(source.RemoveMethod),
            }
        );

    private MethodDefinition? MapAccessor(MethodDefinition? accessor) =>
        accessor is null ? null : (MethodDefinition)mapper.Map(accessor);

    private T CopyAttributes<T>(T source, T copy)
        where T : ICustomAttributeProvider
    {
        if (source is IMarshalInfoProvider { HasMarshalInfo: true })
            throw new SpliceException($"{source} has marshalling information.");
        if (copy.HasCustomAttributes)
            copy.CustomAttributes.Clear();
        if (source.HasCustomAttributes)
            foreach (var attribute in source.CustomAttributes)
                copy.CustomAttributes.Add(CopyAttribute(attribute));
        return copy;
    }

    /// <summary>An attribute that is copied as a blob has no arguments, and instrumentation reads those of tuple names.</summary>
    private CustomAttribute CopyAttribute(CustomAttribute source) =>
        source.AttributeType.Name == nameof(TupleElementNamesAttribute)
            ? new CustomAttribute(mapper.Map(source.Constructor))
            {
                ConstructorArguments = { CopyArgument(source.ConstructorArguments[0]) },
            }
            : new CustomAttribute(mapper.Map(source.Constructor), source.GetBlob());

    private CustomAttributeArgument CopyArgument(CustomAttributeArgument source) =>
        new(
            mapper.Map(source.Type),
            source.Value is CustomAttributeArgument[] items
                ? Array.ConvertAll(items, CopyArgument)
                : source.Value
        );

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
