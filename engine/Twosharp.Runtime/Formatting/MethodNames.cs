using System.Reflection;

namespace Twosharp.Runtime.Formatting;

/// <summary>Turns the names that compilers generate back into the names in the source code.</summary>
internal static class MethodNames
{
    private const string TopLevel = "top level";

    public static string Format(MethodBase method)
    {
        var type = method.DeclaringType!;
        if (type.Name.StartsWith('$'))
            return TopLevel;
        // An F# closure is a class that is named after the enclosing binding, such as "total@12".
        if (type.Name.IndexOf('@') is >= 0 and var end)
            return
                end == 0 || type.Name.StartsWith("clo@", StringComparison.Ordinal) || type.Name.Contains('#')
                ? "lambda"
                : type.Name[..end];

        // A C# state machine is a class that is named after its method, such as "<Load>d__1".
        var name = method.Name == "MoveNext" && type.Name.StartsWith('<') ? type.Name : method.Name;
        while (type.Name.StartsWith('<') && type.DeclaringType is not null)
            type = type.DeclaringType;
        if (name.Contains(">b__", StringComparison.Ordinal))
            return "lambda";
        if (name.IndexOf(">g__", StringComparison.Ordinal) is >= 0 and var start)
            return name[(start + 4)..name.IndexOf('|')];
        if (
            name.Contains("<Initialize>", StringComparison.Ordinal)
            || name.Contains("<Main>$", StringComparison.Ordinal)
        )
            return TopLevel;

        var typeName = type.Name.Split('`')[0];
        name = name.StartsWith('<') ? name[1..name.IndexOf('>')] : name;
        if (method.IsConstructor)
            return $"new {typeName}";
        if (
            name.StartsWith("get_", StringComparison.Ordinal)
            || name.StartsWith("set_", StringComparison.Ordinal)
        )
            name = name[4..];
        return type.IsInstanceOfType(Run.Current.ScriptInstance) ? name : $"{typeName}.{name}";
    }
}
