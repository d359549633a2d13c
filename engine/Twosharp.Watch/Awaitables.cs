using Twosharp.Watch.Tree;

namespace Twosharp.Watch;

/// <summary>Tasks, value tasks and F# asyncs.</summary>
internal static class Awaitables
{
    /// <summary>Returns a task for <paramref name="value"/>, or null when it is not awaitable.</summary>
    public static Task? Start(object value)
    {
        var type = value.GetType();
        if (type.FullName?.StartsWith("System.Threading.Tasks.ValueTask", StringComparison.Ordinal) == true)
            return (Task?)type.GetMethod("AsTask")!.Invoke(value, null);
        if (type.Name != "FSharpAsync`1")
            return value as Task;
        // Reflection keeps a C# program from loading FSharp.Core.
        var start = type
            .Assembly.GetType("Microsoft.FSharp.Control.FSharpAsync")!
            .GetMethod("StartImmediateAsTask")!;
        return (Task?)start.MakeGenericMethod(type.GenericTypeArguments).Invoke(null, [value, null]);
    }

    public static Node GetResult(Task task)
    {
        if (!task.IsCompleted)
            return new TextNode("", "pending", "");
        if (!task.IsCompletedSuccessfully)
            return new ErrorNode("", task.Exception ?? (Exception)new TaskCanceledException());
        var property = task.GetType().GetProperty("Result");
        return property is null || property.PropertyType.Name is "VoidTaskResult" or "Unit"
            ? new TextNode("", "value", "Done")
            : new ValueNode("", property.GetValue(task), property.PropertyType);
    }
}
