using System.Text.Json;

namespace Twosharp.Watch.Calls;

// These mirror the protocol's schemas of the same names.

internal sealed record Parameter(string Name, string TypeName, string? DefaultText);

internal sealed record Callable(
    string Name,
    string Signature,
    string[] TypeParameters,
    Parameter[] Parameters,
    string Syntax,
    int[] ArgumentCounts
);

internal sealed record CallTarget(
    string Name,
    string Description,
    string[] TypeParameters,
    Callable[] Callables
)
{
    public static void WriteAll(IEnumerable<CallTarget> targets, Utf8JsonWriter writer) =>
        writer.WriteArray(null, targets.Where(target => target.Callables.Length > 0), target =>
            Write(target, writer)
        );

    private static void Write(CallTarget target, Utf8JsonWriter writer)
    {
        writer.WriteStartObject();
        writer.WriteString("name", target.Name);
        writer.WriteString("description", target.Description);
        writer.WriteArray("typeParameters", target.TypeParameters, writer.WriteStringValue);
        writer.WriteArray("callables", target.Callables, callable => Write(callable, writer));
        writer.WriteEndObject();
    }

    private static void Write(Callable callable, Utf8JsonWriter writer)
    {
        writer.WriteStartObject();
        writer.WriteString("name", callable.Name);
        writer.WriteString("signature", callable.Signature);
        writer.WriteString("syntax", callable.Syntax);
        writer.WriteArray("typeParameters", callable.TypeParameters, writer.WriteStringValue);
        writer.WriteArray("argumentCounts", callable.ArgumentCounts, writer.WriteNumberValue);
        writer.WriteArray("parameters", callable.Parameters, parameter => Write(parameter, writer));
        writer.WriteEndObject();
    }

    private static void Write(Parameter parameter, Utf8JsonWriter writer)
    {
        writer.WriteStartObject();
        writer.WriteString("name", parameter.Name);
        writer.WriteString("typeName", parameter.TypeName);
        if (parameter.DefaultText is not null)
            writer.WriteString("defaultText", parameter.DefaultText);
        writer.WriteEndObject();
    }
}
