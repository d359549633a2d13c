/// In F# Interactive, `;;` ends a submission, and a later submission can define a name again. One module
/// cannot, so such a submission and the rest of the script become a nested module.
module internal Twosharp.Compiler.FSharp.Driver.Submissions

open System
open System.Collections.Generic
open FSharp.Compiler.Syntax
open FSharp.Compiler.SyntaxTreeOps
open FSharp.Compiler.SyntaxTrivia
open FSharp.Compiler.Text
open FSharp.Compiler.Xml

[<Literal>]
let private Terminator = ";;"

let private splitIntoSubmissions (source: ISourceText) (declarations: SynModuleDecl list) =
    let isTerminated (previous: SynModuleDecl) (next: SynModuleDecl) =
        let gap =
            Range.mkFileIndexRange next.Range.FileIndex previous.Range.End next.Range.Start

        Position.posLt gap.Start gap.End
        && source.GetSubTextFromRange(gap).Contains(Terminator, StringComparison.Ordinal)

    let addDeclaration declaration submissions =
        match submissions with
        | (next :: _ as submission) :: later when not (isTerminated declaration next) ->
            (declaration :: submission) :: later
        | _ -> [ declaration ] :: submissions

    List.foldBack addDeclaration declarations []

/// The module opens itself, so that Watch and a loading script see the latest definitions.
let private createModule (declarations: SynModuleDecl list) =
    let range = Range.unionRanges declarations.Head.Range (List.last declarations).Range
    let hiddenRange = range.StartRange.MakeSynthetic()

    let autoOpen: SynAttribute =
        {
            TypeName = SynLongIdent([ mkSynId hiddenRange "AutoOpen" ], [], [ None ])
            ArgExpr = mkSynUnit hiddenRange
            Target = None
            AppliesToGetterAndSetter = false
            Range = hiddenRange
        }

    let name =
        mkSynId hiddenRange ("Line" + string range.StartLine + "_" + string range.StartColumn)

    let attributes: SynAttributes =
        [
            {
                Attributes = [ autoOpen ]
                Range = hiddenRange
            }
        ]

    let info =
        SynComponentInfo(attributes, None, [], [ name ], PreXmlDoc.Empty, false, None, hiddenRange)

    SynModuleDecl.NestedModule(info, false, declarations, true, range, SynModuleDeclNestedModuleTrivia.Zero)

let rec private nestFromRedefinition (submissions: SynModuleDecl list list) : SynModuleDecl list =
    let earlierNames = HashSet<string>()

    let redefinesName submission =
        let names = List.collect Declarations.getNames submission
        let isRedefinition = List.exists earlierNames.Contains names
        earlierNames.UnionWith names
        isRedefinition

    match List.tryFindIndex redefinesName submissions with
    | Some index ->
        let earlier, later = List.splitAt index submissions

        let directives, rest =
            nestFromRedefinition later |> List.partition _.IsHashDirective

        List.concat earlier @ directives @ [ createModule rest ]
    | None -> List.concat submissions

let allowRedefinitions (text: string) (source: ISourceText) (tree: ParsedInput) =
    match tree with
    | ParsedInput.ImplFile input when input.IsScript && text.Contains(Terminator, StringComparison.Ordinal) ->
        tree
        |> Declarations.mapTopLevel (fun kind declarations ->
            if kind.IsModule then
                nestFromRedefinition (splitIntoSubmissions source declarations)
            else
                declarations)
    | _ -> tree
