/// Converts between the protocol's relative paths and the absolute file names that the compiler needs.
module Twosharp.Compiler.FSharp.Driver.SourcePaths

open System
open FSharp.Compiler.IO
open FSharp.Compiler.Text
open Twosharp.Compiler.Protocol

/// The directory that holds a running program's data files, and so the root of `__SOURCE_DIRECTORY__`.
[<Literal>]
let ProjectDirectory = "/project/"

let getFileName (path: string) = ProjectDirectory + path

let getPath (fileName: string) =
    if fileName.StartsWith(ProjectDirectory, StringComparison.Ordinal) then
        fileName.Substring ProjectDirectory.Length
    else
        fileName

let isInProject (range: range) =
    range.FileName.StartsWith(ProjectDirectory, StringComparison.Ordinal)

let toSourceRange (range: range) =
    SourceRange(
        getPath range.FileName,
        range.StartLine,
        range.StartColumn + 1,
        range.EndLine,
        range.EndColumn + 1
    )

/// Makes the compiler write protocol paths as the document names of a PDB, which instrumentation expects.
let internal useRelativeDocumentNames () =
    FileSystem <-
        { new DefaultFileSystem() with
            member _.GetFullFilePathInDirectoryShim _ fileName = getPath fileName
        }
