using Mono.Cecil;

namespace Twosharp.Instrumentation.Recording;

internal static class GenericTypes
{
    /// <summary>Replaces the generic parameters in a type from the signature of <paramref name="member"/> with its arguments.</summary>
    public static TypeReference Substitute(TypeReference type, MemberReference member)
    {
        type = RemoveModifiers(type);
        switch (type)
        {
            case GenericParameter parameter:
                var owner = parameter.Type == GenericParameterType.Method ? member : member.DeclaringType;
                return owner is IGenericInstance instance
                    ? instance.GenericArguments[parameter.Position]
                    : type;
            case GenericInstanceType generic when generic.ContainsGenericParameter:
                var result = new GenericInstanceType(generic.ElementType);
                foreach (var argument in generic.GenericArguments)
                    result.GenericArguments.Add(Substitute(argument, member));
                return result;
            case ArrayType array when array.ContainsGenericParameter:
                return new ArrayType(Substitute(array.ElementType, member), array.Rank);
            case ByReferenceType reference:
                return new ByReferenceType(Substitute(reference.ElementType, member));
            default:
                return type;
        }
    }

    public static TypeReference RemoveModifiers(TypeReference type) =>
        type is IModifierType modified ? RemoveModifiers(modified.ElementType) : type;
}
