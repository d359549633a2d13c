using Mono.Cecil;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>Adds, removes and replaces types of the last assembly, so that they equal those of a stub assembly.</summary>
internal static class TypeSplicer
{
    /// <param name="typeNames">The simple names of the types, without their arity.</param>
    /// <exception cref="SpliceException">The splice is impossible, and <paramref name="target"/> is damaged.</exception>
    public static ModuleChange Splice(
        ModuleDefinition stub,
        ModuleDefinition target,
        HashSet<string> typeNames
    )
    {
        List<TypeDefinition> SelectTypes(ModuleDefinition module) =>
            [.. module.Types.Where(type => typeNames.Contains(type.Name.Split('`')[0]))];

        var mapper = new ReferenceMapper(target);
        var copier = new DefinitionCopier(mapper, target.TypeSystem.Object);
        var (oldTypes, newTypes) = (SelectTypes(target), SelectTypes(stub));
        copier.Recycled.AddTypes(oldTypes);
        foreach (var type in oldTypes)
            target.Types.Remove(type);
        foreach (var type in newTypes)
            copier.DeclareType(type, target.Types);
        copier.DeclareNewData(stub, target);

        var methods = copier.Complete();
        foreach (var type in stub.GetTypes().Where(type => type.HasInterfaces))
            CheckInheritedImplementations(type, mapper);
        if (stub.EntryPoint is { } entryPoint && newTypes.Contains(entryPoint.DeclaringType))
            target.EntryPoint = (MethodDefinition)mapper.Map(entryPoint);
        return new ModuleChange(methods, KeepsDefinitions: false);
    }

    /// <summary>The compiler makes a method virtual when a derived class uses it to implement an interface.</summary>
    private static void CheckInheritedImplementations(TypeDefinition type, ReferenceMapper mapper)
    {
        if (type.BaseType?.GetElementType() is not TypeDefinition baseType)
            return;
        foreach (var method in baseType.Methods.Where(method => method.IsFinal))
            if (!((MethodDefinition)mapper.Map(method)).IsVirtual)
                throw new SpliceException($"{method.FullName} became virtual.");
        CheckInheritedImplementations(baseType, mapper);
    }
}
