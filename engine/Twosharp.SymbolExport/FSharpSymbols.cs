using System.Text.RegularExpressions;
using Microsoft.CodeAnalysis;

namespace Twosharp.SymbolExport;

/// <summary>Writes the symbols of FSharp.Core as F# source names them: <c>List.iter</c> for <c>ListModule.Iterate</c>.</summary>
internal static partial class FSharpSymbols
{
    public static ExportedSymbol Export(ISymbol symbol)
    {
        var name = GetSourceName(symbol);
        var signature = symbol switch
        {
            INamedTypeSymbol { IsStatic: true } => $"module {name}",
            INamedTypeSymbol type => $"type {FormatType(type)}",
            IMethodSymbol method => $"{name}: {FormatParameters(method)} -> {FormatType(method.ReturnType)}",
            IPropertySymbol property => $"{name}: {FormatType(property.Type)}",
            _ => name,
        };
        var isQualified =
            symbol.ContainingType is { } container && FindAttribute(container, "AutoOpenAttribute") is null;
        return new(
            isQualified ? $"{GetSourceName(symbol.ContainingType!)}.{name}" : name,
            symbol.ContainingNamespace.ToDisplayString().Replace("Microsoft.", ""),
            signature
        );
    }

    private static AttributeData? FindAttribute(ISymbol symbol, string name) =>
        symbol.GetAttributes().FirstOrDefault(attribute => attribute.AttributeClass?.Name == name);

    private static string GetSourceName(ISymbol symbol) =>
        FindAttribute(symbol, "CompilationSourceNameAttribute")?.ConstructorArguments[0].Value as string
        ?? (
            symbol is ITypeSymbol
                ? CompiledTypeAffix().Replace(symbol.Name, "")
                : symbol.Name.Replace(".ctor", "new")
        );

    private static string FormatParameters(IMethodSymbol method)
    {
        var isCurried = FindAttribute(method, "CompilationArgumentCountsAttribute") is not null;
        var parameters = method.Parameters.Select(parameter =>
            $"{parameter.Name}: {FormatOperand(parameter.Type)}"
        );
        return method.Parameters.IsEmpty ? "unit" : string.Join(isCurried ? " -> " : " * ", parameters);
    }

    private static string FormatOperand(ITypeSymbol type) =>
        type.Name is "FSharpFunc" or "Tuple" ? $"({FormatType(type)})" : FormatType(type);

    private static string FormatType(ITypeSymbol type) =>
        type switch
        {
            ITypeParameterSymbol => $"'{type.Name}",
            IArrayTypeSymbol array =>
                $"{FormatOperand(array.ElementType)} array{(array.Rank > 1 ? $"{array.Rank}d" : "")}",
            INamedTypeSymbol { Name: "FSharpFunc", TypeArguments: [var input, var output] } =>
                $"{FormatOperand(input)} -> {FormatType(output)}",
            INamedTypeSymbol { Name: "Tuple", IsGenericType: true } tuple => string.Join(
                " * ",
                tuple.TypeArguments.Select(FormatOperand)
            ),
            INamedTypeSymbol { Name: "FSharpList", TypeArguments: [var item] } =>
                $"{FormatOperand(item)} list",
            INamedTypeSymbol { Name: "FSharpOption", TypeArguments: [var item] } =>
                $"{FormatOperand(item)} option",
            INamedTypeSymbol { Name: "IEnumerable", TypeArguments: [var item] } =>
                $"{FormatOperand(item)} seq",
            INamedTypeSymbol { TypeArguments: [_, ..] arguments } =>
                $"{GetSourceName(type)}<{string.Join(", ", arguments.Select(FormatType))}>",
            { Name: "Void" or "Unit" } => "unit",
            { Name: "Double" } => "float",
            { Name: "Single" } => "float32",
            { Name: "Object" } => "obj",
            { Name: "Int32" } => "int",
            { Name: "Boolean" } => "bool",
            { SpecialType: >= SpecialType.System_Char and <= SpecialType.System_String } =>
                type.Name.ToLowerInvariant(),
            _ => GetSourceName(type),
        };

    [GeneratedRegex("^FSharp(?!Type$|Value$)|Module$")]
    private static partial Regex CompiledTypeAffix();
}
