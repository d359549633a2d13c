module Twosharp.Compiler.FSharp.SourceOutline

open FSharp.Compiler.Syntax
open Twosharp.Compiler.FSharp.Driver

/// Returns the declarations directly inside the file's modules and namespaces. A signature file has none.
let getDeclarations (file: ParsedFile) =
    match file.Tree with
    | ParsedInput.ImplFile input ->
        input.Contents
        |> List.collect (fun (SynModuleOrNamespace(decls = declarations)) -> declarations)
    | ParsedInput.SigFile _ -> []
