module internal Twosharp.Compiler.FSharp.Driver.Declarations

open System
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text

let private getPatternNames (pattern: SynPat) =
    match pattern with
    | SynPat.LongIdent(longDotId = name) -> [ (List.last name.LongIdent).idText ]
    | _ ->
        ([], [ SyntaxNode.SynPat pattern ])
        ||> SyntaxNodes.fold (fun names _ node ->
            match node with
            | SyntaxNode.SynPat(SynPat.Named(ident = SynIdent(name, _))) -> name.idText :: names
            | SyntaxNode.SynPat(SynPat.LongIdent(longDotId = name)) ->
                (List.last name.LongIdent).idText :: names
            | _ -> names)

let private getComponentNames (SynComponentInfo(longId = name)) =
    name |> List.tryLast |> Option.map _.idText |> Option.toList

/// A value compiles to a property, whose accessors clash with functions of their names.
let removeAccessorPrefix (name: string) =
    if
        name.StartsWith("get_", StringComparison.Ordinal)
        || name.StartsWith("set_", StringComparison.Ordinal)
    then
        name.Substring 4
    else
        name

/// Returns the names that `declaration` defines or extends in its module.
let getNames declaration =
    match declaration with
    | SynModuleDecl.Let(bindings = bindings) ->
        bindings
        |> List.collect (fun (SynBinding(headPat = pattern)) -> getPatternNames pattern)
    | SynModuleDecl.Types(typeDefns = types) ->
        types
        |> List.collect (fun (SynTypeDefn(typeInfo = info)) -> getComponentNames info)
    | SynModuleDecl.NestedModule(moduleInfo = info) -> getComponentNames info
    | SynModuleDecl.Exception(SynExceptionDefn(exnRepr = SynExceptionDefnRepr(caseName = case)), _) ->
        let (SynUnionCase(ident = SynIdent(name, _))) = case
        [ name.idText; name.idText + "Exception" ]
    | _ -> []

/// Applies `change` to the declarations and the range of each module and namespace of an implementation file.
let mapRoots
    (change: SynModuleOrNamespaceKind -> SynModuleDecl list * range -> SynModuleDecl list * range)
    (tree: ParsedInput)
    =
    let mapRoot
        (SynModuleOrNamespace(name,
                              isRecursive,
                              kind,
                              declarations,
                              documentation,
                              attributes,
                              access,
                              range,
                              trivia))
        =
        let declarations, range = change kind (declarations, range)

        SynModuleOrNamespace(
            name,
            isRecursive,
            kind,
            declarations,
            documentation,
            attributes,
            access,
            range,
            trivia
        )

    match tree with
    | ParsedInput.ImplFile(ParsedImplFileInput(fileName,
                                               isScript,
                                               name,
                                               directives,
                                               roots,
                                               position,
                                               trivia,
                                               identifiers)) ->
        ParsedInput.ImplFile(
            ParsedImplFileInput(
                fileName,
                isScript,
                name,
                directives,
                List.map mapRoot roots,
                position,
                trivia,
                identifiers
            )
        )
    | ParsedInput.SigFile _ -> tree

let mapTopLevel change tree =
    tree
    |> mapRoots (fun kind (declarations, range) -> change kind declarations, range)
