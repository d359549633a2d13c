/// Offers the `open` declarations that would make an undefined name resolve.
module Twosharp.Compiler.FSharp.Language.OpenFixes

open System
open FSharp.Compiler.Symbols
open FSharp.Compiler.Syntax
open Twosharp.Compiler.FSharp
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

[<Literal>]
let private MaximumFixCount = 5

/// A module or namespace to open, and the last line of the file that must precede the declaration.
type private Candidate = { Name: string; PrecedingLine: int }

let private getVisibleNames (entity: FSharpEntity) =
    [
        entity.DisplayName
        if entity.IsFSharpUnion then
            yield! entity.UnionCases |> Seq.map _.Name
        if entity.IsFSharpRecord then
            yield! entity.FSharpFields |> Seq.map _.Name
    ]

/// Returns the full names of the modules and namespaces in `entities` that declare `name`.
let rec private findContainers (name: string) (entities: FSharpEntity seq) =
    [
        for entity in entities do
            if entity.AccessPath <> "global" && List.contains name (getVisibleNames entity) then
                entity.AccessPath, entity.DeclarationLocation

            if
                entity.IsFSharpModule
                && not (entity.HasAttribute<RequireQualifiedAccessAttribute>())
            then
                if
                    entity.MembersFunctionsAndValues
                    |> Seq.exists (fun value -> value.DisplayName = name)
                then
                    (if entity.AccessPath = "global" then
                         entity.DisplayName
                     else
                         entity.AccessPath + "." + entity.DisplayName),
                    entity.DeclarationLocation

                yield! findContainers name entity.NestedEntities
    ]

let private findUserCandidates (file: ParsedFile) (regions: CheckedRegion list) line name =
    let ownPrefixes =
        match file.Tree with
        | ParsedInput.ImplFile input ->
            [
                for SynModuleOrNamespace(longId = parts) in input.Contents ->
                    String.Join("", [ for part in parts -> part.idText + "." ])
            ]
        | ParsedInput.SigFile _ -> []

    let getDeclarationEnd declarationLine =
        SourceOutline.getDeclarations file
        |> List.map _.Range.EndLine
        |> List.tryFind (fun endLine -> endLine >= declarationLine)

    [
        for region in regions |> List.filter (fun region -> region.Lines.Path = file.Path) do
            for container, declaration in findContainers name region.Results.PartialAssemblySignature.Entities do
                if SourcePaths.getPath declaration.FileName <> file.Path then
                    { Name = container; PrecedingLine = 0 }
                else
                    match
                        ownPrefixes |> List.tryFind container.StartsWith,
                        getDeclarationEnd (declaration.StartLine + region.LineShift)
                    with
                    | Some prefix, Some endLine when endLine < line ->
                        {
                            Name = container.Substring prefix.Length
                            PrecedingLine = endLine
                        }
                    | _ -> ()
    ]

/// Inserts the declaration after the directives and `open` declarations that follow `candidate.PrecedingLine`.
let private createFix (file: ParsedFile) (candidate: Candidate) =
    let header, body =
        SourceOutline.getDeclarations file
        |> List.filter (fun declaration -> declaration.Range.StartLine > candidate.PrecedingLine)
        |> fun declarations ->
            let isHeader (declaration: SynModuleDecl) =
                declaration.IsOpen || declaration.IsHashDirective

            List.takeWhile isHeader declarations, List.skipWhile isHeader declarations

    List.tryHead body
    |> Option.map (fun next ->
        let declaration =
            String(' ', next.Range.StartColumn) + "open " + candidate.Name + "\n"

        let line, text =
            match List.tryLast header with
            | Some last -> last.Range.EndLine + 1, declaration
            | None -> next.Range.StartLine, declaration + "\n"

        QuickFix("open " + candidate.Name, [| TextEdit(file.Path, line, 1, line, 1, text) |]))

let getQuickFixes (context: EditorContext) (request: PositionRequest) =
    let program, checkedProgram =
        context.CheckThroughLine(request, request.Path, request.Line)

    let file = List.last program.Files

    let isUndefinedName (diagnostic: SourceDiagnostic) =
        diagnostic.Code = "FS0039"
        && (diagnostic.Path, diagnostic.Line, diagnostic.Column) =
            (request.Path, request.Line, request.Column)

    match checkedProgram.Diagnostics |> List.tryFind isUndefinedName with
    | None -> QuickFixesReply [||]
    | Some diagnostic ->
        let name =
            (file.GetLine diagnostic.Line)[diagnostic.Column - 1 .. diagnostic.EndColumn - 2]

        let libraryCandidates =
            LibraryIndex.findNamespaces program.Frameworks name
            |> List.sortBy (fun candidate -> not (candidate.StartsWith "Twosharp"), candidate.Length)
            |> List.map (fun candidate -> { Name = candidate; PrecedingLine = 0 })

        findUserCandidates file checkedProgram.Regions request.Line name
        @ libraryCandidates
        |> List.distinctBy _.Name
        |> List.choose (createFix file)
        |> List.truncate MaximumFixCount
        |> Array.ofList
        |> QuickFixesReply
