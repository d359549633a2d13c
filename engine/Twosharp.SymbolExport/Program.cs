// A build tool. XML documentation has no signatures and no F# source names, so this reads them from metadata.
// Usage: Twosharp.SymbolExport <output.json> <directory of the standard library> <assembly>...
using System.Text.Json;
using Microsoft.CodeAnalysis;
using Microsoft.CodeAnalysis.CSharp;
using Twosharp.SymbolExport;

var exportedPaths = args[2..];
var references = Directory
    .GetFiles(args[1], "*.dll")
    .Union(exportedPaths)
    .ToDictionary(path => path, path => MetadataReference.CreateFromFile(path));
var compilation = CSharpCompilation.Create("Export", references: references.Values);

var symbols = new Dictionary<string, ExportedSymbol>();
foreach (var path in exportedPaths)
{
    var assembly = (IAssemblySymbol)compilation.GetAssemblyOrModuleSymbol(references[path])!;
    foreach (var symbol in ListPublicSymbols(assembly.GlobalNamespace))
    {
        if (symbol.GetDocumentationCommentId() is { } id)
            symbols[id] =
                assembly.Name == "FSharp.Core" ? FSharpSymbols.Export(symbol) : CSharpSymbols.Export(symbol);
    }
}
File.WriteAllText(args[0], JsonSerializer.Serialize(symbols, JsonSerializerOptions.Web));

static IEnumerable<ISymbol> ListPublicSymbols(INamespaceOrTypeSymbol container) =>
    container
        .GetMembers()
        .Where(member => member.DeclaredAccessibility is Accessibility.Public or Accessibility.Protected)
        .SelectMany(member =>
            member switch
            {
                INamespaceSymbol nestedNamespace => ListPublicSymbols(nestedNamespace),
                INamedTypeSymbol type => ListPublicSymbols(type).Prepend(type),
                _ => [member],
            }
        );
