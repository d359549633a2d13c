using static Twosharp.Watch.Calls.SourceNames;

namespace Twosharp.Watch.Calls;

/// <summary>Describes methods and constructors for the forms.</summary>
internal static class Callables
{
    private const BindingFlags AnyAccess = BindingFlags.Public | BindingFlags.NonPublic;
    private const int DefaultTextLength = 30;

    public static Callable[] ListConstructors(Type type)
    {
        var typeName = FormatType(type);
        switch (GetFSharpKind(type))
        {
            case FSharpKind.Union:
                var cases = type.GetMethods(AnyAccess | BindingFlags.Static)
                    .Where(method => GetFSharpKind(method) == FSharpKind.UnionCase);
                return [.. cases.Select(DescribeUnionCase)];
            case FSharpKind.Record:
                Parameter[] fields =
                [
                    .. type.GetFields(TypeShape.DeclaredInstance)
                        .Select(field => new Parameter(
                            TypeShape.GetSourceName(field),
                            FormatType(field.FieldType),
                            null
                        )),
                ];
                return
                [
                    new Callable("", $"{{ {FormatParameters(fields, "; ")} }}", [], fields, "record", []),
                ];
        }
        var constructors = type.IsAbstract ? [] : type.GetConstructors(AnyAccess | BindingFlags.Instance);
        var parameterLists = constructors
            .Where(constructor => constructor.IsPublic || constructor.IsAssembly)
            .Where(CanCall)
            .Select(DescribeParameters)
            .ToList();
        if (type.IsValueType && !parameterLists.Any(parameters => parameters.Length == 0))
            parameterLists.Add([]);
        return
        [
            .. parameterLists.Select(parameters => new Callable(
                "",
                $"{typeName}({FormatParameters(parameters, ", ")})",
                [],
                parameters,
                "call",
                []
            )),
        ];
    }

    /// <summary>Lists all methods that the user declared, then the public ones of library types.</summary>
    public static Callable[] ListMethods(Type type, BindingFlags scope)
    {
        static bool IsProgramMethod(MethodInfo method) =>
            Run.IsProgramAssembly(method.DeclaringType!.Assembly);

        var methods = type.GetMethods(AnyAccess | scope)
            .Where(method =>
                !method.IsSpecialName
                && IsDeclaredInSource(method)
                && CanCall(method)
                && GetFSharpKind(method) != FSharpKind.UnionCase
            )
            .Where(method =>
                IsProgramMethod(method)
                || (
                    method.IsPublic
                    && method.DeclaringType != typeof(object)
                    && method.DeclaringType != typeof(ValueType)
                )
            )
            .OrderBy(method => IsProgramMethod(method) ? "" : method.Name, StringComparer.Ordinal);
        return [.. methods.Select(DescribeMethod)];
    }

    private static bool CanCall(MethodBase method) =>
        method.GetParameters().All(parameter => !parameter.ParameterType.IsPointer);

    private static Callable DescribeUnionCase(MethodInfo factory)
    {
        var parameters = Array.ConvertAll(DescribeParameters(factory), parameter =>
            parameter with
            {
                Name = parameter.Name.TrimStart('_'),
            }
        );
        var name = factory.Name[(parameters.Length == 0 ? "get_" : "New").Length..];
        return parameters.Length == 0
            ? new Callable(name, name, [], [], "curried", [])
            : new Callable(
                name,
                $"{name} of {FormatParameters(parameters, " * ")}",
                [],
                parameters,
                "call",
                []
            );
    }

    private static Callable DescribeMethod(MethodInfo method)
    {
        var name = GetMethodName(method);
        var parameters = DescribeParameters(method);
        var returnType = FormatType(method.ReturnType);
        var counts = FindArgumentCounts(method);
        if (counts is not null || GetFSharpKind(method.DeclaringType!) == FSharpKind.Module)
        {
            var argumentCounts = counts ?? [parameters.Length];
            var parametersText =
                parameters.Length == 0
                    ? "unit"
                    : FormatParameters(parameters, counts is null ? " * " : " -> ");
            return new Callable(
                name,
                $"{name}: {parametersText} -> {returnType}",
                [],
                parameters,
                "curried",
                argumentCounts
            );
        }
        var typeParameters = Array.ConvertAll(method.GetGenericArguments(), FormatType);
        var header =
            $"{name}{(typeParameters.Length > 0 ? $"<{string.Join(", ", typeParameters)}>" : "")}({FormatParameters(parameters, ", ")})";
        return new Callable(
            name,
            IsFSharp ? $"{header}: {returnType}" : $"{returnType} {header}",
            typeParameters,
            parameters,
            "call",
            []
        );
    }

    /// <summary>Returns the size of each argument group of a curried F# function, or null for any other method.</summary>
    private static int[]? FindArgumentCounts(MethodInfo method)
    {
        var attribute = method
            .GetCustomAttributes()
            .FirstOrDefault(other => other.GetType().Name == "CompilationArgumentCountsAttribute");
        return (
            attribute?.GetType().GetProperty("Counts")!.GetValue(attribute) as IEnumerable<int>
        )?.ToArray();
    }

    private static Parameter[] DescribeParameters(MethodBase method) =>
        Array.ConvertAll(method.GetParameters(), DescribeParameter);

    private static Parameter DescribeParameter(ParameterInfo parameter)
    {
        var name = parameter.Name ?? $"argument{parameter.Position + 1}";
        var type = parameter.ParameterType;
        if (FindAttribute(parameter.CustomAttributes, "OptionalArgumentAttribute") is not null)
            return new Parameter(name, FormatType(type.GenericTypeArguments[0]), "None");
        if (parameter.HasDefaultValue)
            return new Parameter(
                name,
                FormatType(type),
                ValueFormatter.Format(parameter.DefaultValue, Run.Current.Language, DefaultTextLength)
            );
        var typeName =
            parameter.IsOut && type.IsByRef && !IsFSharp
                ? $"out {FormatType(type.GetElementType()!)}"
                : FormatType(type);
        return new Parameter(
            name,
            typeName,
            FindAttribute(parameter.CustomAttributes, nameof(ParamArrayAttribute)) is null ? null : "no items"
        );
    }

    private static string FormatParameters(Parameter[] parameters, string separator) =>
        string.Join(
            separator,
            parameters.Select(parameter =>
                IsFSharp
                    ? $"{parameter.Name}: {parameter.TypeName}"
                    : $"{parameter.TypeName} {parameter.Name}"
            )
        );
}
