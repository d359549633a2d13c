namespace Twosharp.Compiler.FSharp.Driver

open FSharp.Compiler
open FSharp.Compiler.Syntax
open FSharp.Compiler.SyntaxTrivia
open FSharp.Compiler.Text
open FSharp.Compiler.TypedTree
open FSharp.Compiler.TypedTreeBasics
open FSharp.Compiler.TypedTreeOps

/// Source text that later code can depend on: a declaration without the bodies of its members.
type internal DeclarationHeader =
    {
        Start: pos
        Text: string
    }

    /// The copies of an inline function in later units keep its sequence points.
    member header.HasInlineCode = Mentions.containsAny [ "inline" ] header.Text

/// A unit's signature is all that the check and the IL of later units depend on: its headers, and the inferred
/// descriptions of its values and members.
module internal UnitSignature =
    /// The code of an inline function and the value of a `[<Literal>]` are copied to where they are used.
    let private isOpaque (SynBinding(isInline = isInline; attributes = attributes)) =
        not isInline && attributes.IsEmpty

    let private getBodyRanges (bindings: SynBinding list) =
        [
            for SynBinding(expr = body) as binding in bindings do
                if isOpaque binding then
                    body.Range
        ]

    let rec private getMemberBodyRanges definition =
        match definition with
        | SynMemberDefn.Member(binding, _) -> getBodyRanges [ binding ]
        | SynMemberDefn.GetSetMember(getter, setter, _, _) ->
            getBodyRanges (List.choose id [ getter; setter ])
        | SynMemberDefn.LetBindings(bindings = bindings) -> getBodyRanges bindings
        | SynMemberDefn.AutoProperty(synExpr = value) -> [ value.Range ]
        | SynMemberDefn.Interface(members = Some members) -> List.collect getMemberBodyRanges members
        | _ -> []

    let private getMembers (SynTypeDefn(typeRepr = representation; members = members)) =
        match representation with
        | SynTypeDefnRepr.ObjectModel(members = classMembers) -> classMembers @ members
        | _ -> members

    /// Returns the headers of `tree`, which is all or part of `file`. An ordinary `let` or statement has none.
    let getHeaders (file: ParsedFile) (tree: ParsedInput) =
        let createHeader (start: pos) (finish: pos) (bodies: range list) =
            let bodies = bodies |> List.sortBy (fun body -> file.GetOffset body.Start)

            let text =
                List.map2
                    (fun partStart partEnd -> file.GetText(partStart, partEnd).Trim())
                    (start :: List.map (fun (body: range) -> body.End) bodies)
                    (List.map (fun (body: range) -> body.Start) bodies @ [ finish ])
                |> String.concat " "

            match { Start = start; Text = text } with
            | header when header.HasInlineCode ->
                { header with
                    Text = string start + file.GetText(start, finish)
                }
            | header -> header

        let rec getModuleHeaders (range: range) (declarations: SynModuleDecl list) =
            let headerEnd =
                declarations
                |> List.tryHead
                |> Option.fold (fun _ first -> first.Range.Start) range.End

            [
                createHeader range.Start headerEnd []
                yield! List.collect getDeclarationHeaders declarations
                { Start = range.End; Text = "end" }
            ]

        and getDeclarationHeaders (declaration: SynModuleDecl) =
            let range = declaration.Range

            match declaration with
            | SynModuleDecl.Expr _ -> []
            | SynModuleDecl.Let(bindings = bindings) when List.forall isOpaque bindings -> []
            | SynModuleDecl.NestedModule(decls = declarations) -> getModuleHeaders range declarations
            | SynModuleDecl.Types(types, _) ->
                [
                    createHeader
                        range.Start
                        range.End
                        (types |> List.collect getMembers |> List.collect getMemberBodyRanges)
                ]
            | _ -> [ createHeader range.Start range.End [] ]

        [
            {
                Start = Position.pos0
                Text = tree.QualifiedName.Text
            }

            match tree with
            | ParsedInput.ImplFile input ->
                for SynModuleOrNamespace(decls = declarations; range = range; trivia = trivia) in
                    input.Contents do
                    match trivia.LeadingKeyword with
                    | SynModuleOrNamespaceLeadingKeyword.Module keyword
                    | SynModuleOrNamespaceLeadingKeyword.Namespace keyword when
                        Position.posGeq keyword.End range.Start
                        ->
                        yield! getModuleHeaders range declarations
                    | _ -> yield! List.collect getDeclarationHeaders declarations
            | ParsedInput.SigFile _ ->
                {
                    Start = Position.pos0
                    Text = file.Text
                }
        ]

    let haveSameHeaders (left: DeclarationHeader list) (right: DeclarationHeader list) =
        List.map _.Text left = List.map _.Text right

    /// Returns each value and member that later code can use, with a description of how it is used.
    let describeValues (environment: BuildEnvironment) (headers: DeclarationHeader list) (unit: CheckedUnit) =
        let reader =
            InfoReader.InfoReader(environment.Globals, environment.Imports.GetImportMap())

        let display =
            { DisplayEnv.Empty environment.Globals with
                showTyparBinding = true
                showMemberContainers = true
                showTyparDefaultConstraints = true
            }

        let describe (value: Val) =
            String.concat
                "|"
                [
                    NicePrint.stringValOrMember display reader (mkLocalValRef value)
                    // A value can shadow what a header declares or opens, and be shadowed by it.
                    string (
                        headers
                        |> List.sumBy (fun header ->
                            if Position.posLt header.Start value.Range.Start then
                                1
                            else
                                0)
                    )
                    string value.Accessibility.IsPublic
                    string value.Accessibility.IsInternal
                    for arity in (arityOfVal value).AritiesOfArgs do
                        string arity
                    for parameter in value.Typars do
                        string parameter.IsFromError
                    // Such a member can expose the private fields of its class, whose names may have a counter.
                    if value.ShouldInline && value.IsMember && not value.Accessibility.IsPublic then
                        string value.Stamp
                    yield! value.XmlDoc.UnprocessedLines
                ]

        [
            for implementation in Option.toList unit.Implementation do
                for value in allValsOfModDef implementation.Contents do
                    if
                        not value.IsIncrClassGeneratedMember
                        && (value.IsMember || not value.IsCompilerGenerated)
                    then
                        value, describe value
        ]

    /// Returns the names of the values that were added, removed or changed. With `comparesCode`, both units must
    /// have been generated: a caller omits the `tail.` prefix for a function that makes no tail call itself.
    let getChangedNames comparesCode (oldValues: (Val * string) list) (newValues: (Val * string) list) =
        let getEntries values =
            set
                [
                    for value: Val, description: string in values ->
                        Mentions.getName value, description, comparesCode && value.MakesNoCriticalTailcalls
                ]

        let oldEntries, newEntries = getEntries oldValues, getEntries newValues

        List.distinct
            [
                for name, _, _ in (oldEntries - newEntries) + (newEntries - oldEntries) -> name
            ]
