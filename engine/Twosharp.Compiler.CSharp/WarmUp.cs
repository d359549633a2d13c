namespace Twosharp.Compiler.CSharp;

/// <summary>Runs each kind of request once, so that the interpreter has prepared the code that it needs.</summary>
internal static class WarmUp
{
    private const string ScriptPath = "WarmUp.csx";

    private const string Project = """
        using System;
        namespace Sample
        {
            class Program
            {
                static void Main(string[] args) { Console.WriteLine("Hello, {0}", args.Length); }
            }
        }
        """;

    /// <summary>Successive edits of the script, which take each route through the builder.</summary>
    private static readonly (string OldText, string NewText)[] Edits =
    [
        ("width = 10", "width = 12"),
        ("\"empty\"", "\"bare\""),
        ("var taken = 0;", "// Counts from the first.\nvar taken = 0;"),
        ("taken < limit", "taken < limit && items.Any(item => item != null)"),
        ("count / 4.0", "count / 4.0 + count"),
        ("value * value;", "value * value"),
        ("value * value", "value * missing;"),
        ("missing", "value + 1"),
        ("public event", "bool IsEmpty() => Count == 0;\npublic event"),
        ("public int Row,", "public int Depth => missing;\npublic int Row,"),
        ("Depth => missing", "Depth => Row"),
    ];

    public static async Task RunAsync(WarmUpClient client)
    {
        await client.SendAsync(
            "compile",
            new CompileRequest { LangVersion = "7", Files = [new("Program.cs", Project)] }
        );

        var script = ReadScript();
        await client.SendAsync("compile", new CompileRequest { Files = [new(ScriptPath, script)] });
        foreach (var (oldText, newText) in Edits)
        {
            script = script.Replace(oldText, newText);
            await client.SendAsync("compile", new CompileRequest { Files = [new(ScriptPath, script)] });
        }

        await client.SendAsync("compileWatch", new WatchRequest { Expression = "items.Count + count" });
        await client.SendAsync(
            "getSemanticTokens",
            new SemanticTokensRequest
            {
                Files = [new(ScriptPath, script)],
                Path = ScriptPath,
                StartLine = 1,
                EndLine = 12,
            }
        );
        foreach (var line in new[] { "", "Math.", "Console.", "items.", "title.", "sizes." })
            await client.SendAsync("getCompletions", CreateRequestAtEnd(script, line));
        await client.SendAsync("getSignatureHelp", CreateRequestAtEnd(script, "Console.WriteLine("));
        await client.SendAsync("getSymbol", CreateRequestAtEnd(script, "count"));
    }

    private static PositionRequest CreateRequestAtEnd(string script, string lastLine) =>
        new()
        {
            Files = [new(ScriptPath, script + lastLine)],
            Path = ScriptPath,
            Line = script.Count('\n') + 1,
            Column = lastLine.Length + 1,
        };

    private static string ReadScript()
    {
        using var reader = new StreamReader(typeof(WarmUp).Assembly.GetManifestResourceStream(ScriptPath)!);
        return reader.ReadToEnd();
    }
}
