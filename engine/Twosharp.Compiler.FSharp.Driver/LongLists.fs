/// The compiler nests the items of a list literal, and its stack holds only some hundred levels. Those of an
/// array literal stay flat, so a long list of data is compiled as `List.ofArray [| ... |]`.
module internal Twosharp.Compiler.FSharp.Driver.LongLists

open FSharp.Compiler.Syntax
open FSharp.Compiler.SyntaxTreeOps

[<Literal>]
let private MinimumItemCount = 100

/// Limits this module's own recursion. Data is not nested deeply.
[<Literal>]
let private MaximumDepth = 40

let rec private hasManyItems count items =
    match items with
    | _ when count >= MinimumItemCount -> true
    | SynExpr.Sequential(expr2 = rest) -> hasManyItems (count + 1) rest
    | _ -> false

let private convertToList (array: SynExpr) =
    let range = array.Range.MakeSynthetic()

    let ofArray =
        mkSynLidGet range [ "Microsoft"; "FSharp"; "Collections"; "List" ] "ofArray"

    SynExpr.App(ExprAtomicFlag.NonAtomic, false, ofArray, array, array.Range)

let rec private rewrite depth (expression: SynExpr) =
    let rewriteInner = rewrite (depth + 1)

    match expression with
    | _ when depth > MaximumDepth -> expression
    | SynExpr.ArrayOrListComputed(false, items, range) when hasManyItems 1 items ->
        convertToList (SynExpr.ArrayOrListComputed(true, items, range))
    | SynExpr.App(flag, isInfix, applied, argument, range) when flag = ExprAtomicFlag.NonAtomic ->
        SynExpr.App(flag, isInfix, rewriteInner applied, rewriteInner argument, range)
    | SynExpr.Paren(inner, opening, closing, range) ->
        SynExpr.Paren(rewriteInner inner, opening, closing, range)
    | SynExpr.Typed(inner, annotation, range) -> SynExpr.Typed(rewriteInner inner, annotation, range)
    | SynExpr.Sequential(debugPoint, isSequence, first, rest, range, trivia) ->
        SynExpr.Sequential(debugPoint, isSequence, rewriteInner first, rewriteInner rest, range, trivia)
    | SynExpr.LetOrUse scope ->
        SynExpr.LetOrUse
            { scope with
                Bindings = List.map (rewriteBinding (depth + 1)) scope.Bindings
                Body = rewriteInner scope.Body
            }
    | _ -> expression

and private rewriteBinding depth binding =
    let (SynBinding(access,
                    kind,
                    isInline,
                    isMutable,
                    attributes,
                    documentation,
                    data,
                    pattern,
                    returnInfo,
                    body,
                    range,
                    debugPoint,
                    trivia)) =
        binding

    SynBinding(
        access,
        kind,
        isInline,
        isMutable,
        attributes,
        documentation,
        data,
        pattern,
        returnInfo,
        rewrite depth body,
        range,
        debugPoint,
        trivia
    )

let rec private rewriteDeclaration declaration =
    match declaration with
    | SynModuleDecl.Let(isRecursive, bindings, range, trivia) ->
        SynModuleDecl.Let(isRecursive, List.map (rewriteBinding 0) bindings, range, trivia)
    | SynModuleDecl.Expr(expression, range) -> SynModuleDecl.Expr(rewrite 0 expression, range)
    | SynModuleDecl.NestedModule(info, isRecursive, declarations, isContinuing, range, trivia) ->
        SynModuleDecl.NestedModule(
            info,
            isRecursive,
            List.map rewriteDeclaration declarations,
            isContinuing,
            range,
            trivia
        )
    | _ -> declaration

let flattenLongLists (tree: ParsedInput) =
    Declarations.mapTopLevel (fun _ -> List.map rewriteDeclaration) tree
