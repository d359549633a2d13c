using Mono.Cecil;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// The generated members that a splice removes. Most edits generate equal ones again, which can then take over
/// the old rows of the image.
/// </summary>
internal sealed class ReplacedMembers
{
    private readonly Dictionary<string, MetadataToken> tokensByDescription = [];

    /// <summary>Call before any member is removed, which would change the names of the types in it.</summary>
    public void AddMembers(TypeDefinition type, Func<MemberReference, bool> isReplaced)
    {
        var members = type.NestedTypes.Concat<MemberReference>(type.Fields).Concat(type.Methods);
        foreach (var member in members.Where(isReplaced))
        {
            tokensByDescription[Describe((IMemberDefinition)member)] = member.MetadataToken;
            if (member is TypeDefinition nested)
                AddMembers(nested, _ => true);
        }
    }

    /// <summary>Returns whether <paramref name="successors"/> equal the replaced members, and now have their tokens.</summary>
    public bool TryTransferTokens(List<IMemberDefinition> successors)
    {
        if (successors.Count != tokensByDescription.Count)
            return false;
        foreach (var successor in successors)
        {
            if (!tokensByDescription.TryGetValue(Describe(successor), out var token))
                return false;
            successor.MetadataToken = token;
        }
        return true;
    }

    /// <summary>Covers all that <see cref="DefinitionCopier"/> copies and that the name does not determine.</summary>
    private static string Describe(ICustomAttributeProvider definition)
    {
        var details = definition switch
        {
            TypeDefinition type =>
                $"{type} {(int)type.Attributes} {type.BaseType} {string.Join(',', type.Interfaces.Select(entry => entry.InterfaceType))} {DescribeAll(type.GenericParameters)}",
            FieldDefinition field => $"{field} {(int)field.Attributes}",
            MethodDefinition method =>
                $"{method} {(int)method.Attributes} {(int)method.ImplAttributes} {DescribeAll(method.GenericParameters)} {DescribeAll(method.Parameters)}",
            ParameterDefinition parameter =>
                $"{parameter.Name} {(int)parameter.Attributes} {parameter.Constant is null} {parameter.Constant}",
            GenericParameter parameter =>
                $"{parameter.Name} {(int)parameter.Attributes} {string.Join(',', parameter.Constraints.Select(entry => entry.ConstraintType))}",
            _ => throw new ArgumentException($"Unexpected definition {definition}.", nameof(definition)),
        };
        return definition.HasCustomAttributes
            ? details + string.Concat(definition.CustomAttributes.Select(DescribeAttribute))
            : details;
    }

    private static string DescribeAll(IEnumerable<ICustomAttributeProvider> definitions) =>
        string.Join(',', definitions.Select(Describe));

    private static string DescribeAttribute(CustomAttribute attribute) =>
        $"[{attribute.AttributeType} {Convert.ToHexString(attribute.GetBlob())}]";
}
