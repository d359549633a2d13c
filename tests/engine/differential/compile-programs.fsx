// Compiles programs as `dotnet build` would, with the SDK's own compilers. One process serves all of them,
// because starting a compiler takes far longer than compiling a short program.
// Arguments: the directory of reference assemblies, then pairs of a source path and an output path.
#r "FSharp.Compiler.Service.dll"
#r "Microsoft.CodeAnalysis.dll"
#r "Microsoft.CodeAnalysis.CSharp.dll"

open System.IO
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.Diagnostics
open Microsoft.CodeAnalysis
open Microsoft.CodeAnalysis.CSharp

let referencePaths = Directory.GetFiles(fsi.CommandLineArgs[1], "*.dll")

let implicitUsings =
    [ ""; ".Collections.Generic"; ".IO"; ".Linq"; ".Net.Http"; ".Threading"; ".Threading.Tasks" ]
    |> List.map (fun suffix -> $"global using System{suffix};")
    |> String.concat "\n"
    |> CSharpSyntaxTree.ParseText

let emptyCompilation =
    CSharpCompilation.Create(
        "Program",
        [ implicitUsings ],
        [ for path in referencePaths -> MetadataReference.CreateFromFile path ],
        CSharpCompilationOptions(OutputKind.ConsoleApplication, allowUnsafe = true)
    )

let compileCSharp (sourcePath: string) (outputPath: string) =
    let options = CSharpParseOptions(preprocessorSymbols = [ "DEBUG"; "TRACE" ])
    let tree = CSharpSyntaxTree.ParseText(File.ReadAllText sourcePath, options, sourcePath)
    use output = File.Create outputPath

    [ for diagnostic in emptyCompilation.AddSyntaxTrees(tree).Emit(output).Diagnostics do
          if diagnostic.Severity = DiagnosticSeverity.Error then
              string diagnostic ]

let checker = FSharpChecker.Create()

let compileFSharp (sourcePath: string) (outputPath: string) =
    // A script is compiled as the only file of a project.
    let copyPath = Path.Combine(Path.GetDirectoryName outputPath, "Program.fs")
    File.Copy(sourcePath, copyPath, overwrite = true)

    let arguments =
        [| "fsc"
           yield! "--noframework --simpleresolution --targetprofile:netcore --nowin32manifest".Split ' '
           yield! "--optimize- --tailcalls+ --define:DEBUG --nointerfacedata --nooptimizationdata".Split ' '
           yield! Array.map (fun path -> "-r:" + path) referencePaths
           "-r:" + typeof<unit>.Assembly.Location
           "-o:" + outputPath
           copyPath |]

    let diagnostics, _ = checker.Compile arguments |> Async.RunSynchronously

    [ for diagnostic in diagnostics do
          if diagnostic.Severity = FSharpDiagnosticSeverity.Error then
              $"{sourcePath}: {diagnostic}" ]

let errors =
    [ for paths in Array.chunkBySize 2 fsi.CommandLineArgs[2..] do
          let isFSharp = (Path.GetExtension paths[0]).StartsWith ".fs"
          yield! (if isFSharp then compileFSharp else compileCSharp) paths[0] paths[1] ]

errors |> List.iter (eprintfn "%s")
exit (min errors.Length 1)
