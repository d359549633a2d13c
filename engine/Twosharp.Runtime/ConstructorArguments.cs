using System.Runtime.CompilerServices;

namespace Twosharp.Runtime;

/// <summary>The arguments of the objects that Watch expressions have constructed.</summary>
public static class ConstructorArguments
{
    private static readonly ConditionalWeakTable<object, object?[]> Arguments = [];

    public static void Record(object instance, object?[] values) => Arguments.AddOrUpdate(instance, values);

    /// <summary>Returns nothing for an object that the program made, or whose constructor is ambiguous.</summary>
    public static IEnumerable<(string Name, object? Value)> Get(object instance)
    {
        if (!Arguments.TryGetValue(instance, out var values))
            return [];
        var candidates = instance
            .GetType()
            .GetConstructors()
            .Select(constructor => constructor.GetParameters())
            .Where(parameters => parameters.Length == values.Length);
        return candidates.ToList() is [var match]
            ? match.Select(parameter => parameter.Name!).Zip(values)
            : [];
    }
}
