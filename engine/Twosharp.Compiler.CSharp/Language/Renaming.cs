using Twosharp.Compiler.CSharp.Building;
using Twosharp.Compiler.CSharp.Incremental;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Language;

/// <summary>Renames a symbol, and proves on the renamed program that no name changed its meaning.</summary>
internal static class Renaming
{
    public static RenameEditsReply Rename(ProgramLoader loader, RenameRequest request)
    {
        var program = loader.LoadForFile(request, request.Path);
        var finder = new SymbolFinder(program);
        var document = program.GetDocument(request.Path);
        var token = SymbolFinder.FindName(document, document.GetPosition(request.Line, request.Column));
        if (finder.Resolve(token) is not { } symbol)
            return Refuse("There is nothing to rename here.");

        var newName = request.NewName.Trim();
        if (
            SyntaxFactory.ParseToken(newName)
                is not { ContainsDiagnostics: false, RawKind: (int)SyntaxKind.IdentifierToken } parsed
            || parsed.Text != newName
        )
            return Refuse($"\"{newName}\" isn't a valid C# name.");

        var references = finder.FindReferences(symbol);
        var linkedSymbols = references
            .Select(reference => reference.Symbol)
            .Append(symbol)
            .SelectMany(SymbolFinder.GetLinkedSymbols);
        if (
            !linkedSymbols.All(linked =>
                linked.Locations.Length > 0
                && linked.Locations.All(location => program.GetRange(location) is not null)
            )
        )
            return Refuse($"\"{token.Text}\" is declared outside this project, so it can't be renamed.");

        var oldName = SymbolFinder.GetLinkedSymbols(symbol).First().Name;
        List<TextEdit> edits =
        [
            .. references.Select(reference =>
                TextEdit.Create(
                    program.GetRange(reference.Token.GetLocation())!,
                    GetReplacement(reference.Token, oldName, newName)
                )
            ),
        ];
        return
            FindConflict(
                program,
                loader.LoadForFile(ApplyEdits(request, program, edits), request.Path),
                edits,
                [token.ValueText, .. Declarations.GetSpellings(parsed.ValueText)]
            )
                is { } conflict
            ? Refuse($"\"{newName}\" can't be used here. {conflict}")
            : new RenameEditsReply(edits, null);
    }

    private static RenameEditsReply Refuse(string error) => new([], error);

    /// <summary>Keeps the short form of an attribute's name where the code uses it.</summary>
    private static string GetReplacement(SyntaxToken token, string oldName, string newName) =>
        token.ValueText + SymbolFinder.AttributeSuffix == oldName
        && newName.EndsWith(SymbolFinder.AttributeSuffix, StringComparison.Ordinal)
            ? newName[..^SymbolFinder.AttributeSuffix.Length]
            : newName;

    private static RenameRequest ApplyEdits(
        RenameRequest request,
        CSharpProgram program,
        List<TextEdit> edits
    )
    {
        ProgramFile Edit(ProgramFile file)
        {
            if (program.FindDocument(file.Path) is not { } document)
                return file;
            var changes = edits
                .Where(edit => edit.Path == file.Path)
                .Select(edit => new TextChange(
                    new TextSpan(document.GetOffset(edit.Line, edit.Column), edit.EndColumn - edit.Column),
                    edit.Text
                ));
            return file with { Content = SourceText.From(file.Content).WithChanges(changes).ToString() };
        }
        return request with { Files = [.. request.Files.Select(Edit)] };
    }

    private static string? FindConflict(
        CSharpProgram original,
        CSharpProgram renamed,
        List<TextEdit> edits,
        string[] names
    )
    {
        if (GetErrors(renamed, names) is { Count: > 0 } errors)
        {
            var knownErrors = GetErrors(original, names).Select(GetErrorKey).ToHashSet();
            if (errors.Find(error => !knownErrors.Contains(GetErrorKey(error))) is { } newError)
                return $"It would cause an error on line {newError.Line} of {newError.Path}: {newError.Message}";
        }

        // The first edit has no edit before it, so its position is the same in the renamed program.
        var finder = new SymbolFinder(renamed);
        var document = renamed.GetDocument(edits[0].Path);
        var symbol = finder.Resolve(
            SymbolFinder.FindName(document, document.GetPosition(edits[0].Line, edits[0].Column))
        );
        var lines = (symbol is null ? [] : finder.FindReferences(symbol))
            .Select(reference => renamed.GetRange(reference.Token.GetLocation())!)
            .Select(range => (range.Path, range.Line));
        return lines.SequenceEqual(edits.Select(edit => (edit.Path, edit.Line)))
            ? null
            : "It would be confused with something else that has this name.";
    }

    private static (string, int, string) GetErrorKey(SourceDiagnostic error) =>
        (error.Path, error.Line, error.Code);

    /// <summary>Returns at least the errors that can depend on what <paramref name="names"/> mean.</summary>
    private static List<SourceDiagnostic> GetErrors(CSharpProgram program, string[] names)
    {
        var compilation = program.Compilation;
        var members = compilation
            .SyntaxTrees.SelectMany(tree => MemberErrors.FindMembers(tree, tree.GetRoot().FullSpan))
            .Where(member => Declarations.MentionsAny(member, names));
        var diagnostics = names.Any(Declarations.ImplicitlyUsedNames.Contains)
            ? compilation.GetDiagnostics()
            : [.. compilation.GetDeclarationDiagnostics(), .. MemberErrors.Find(compilation, members)];
        return DiagnosticConverter.Convert(program, diagnostics).FindAll(diagnostic => diagnostic.IsError);
    }
}
