/// The compiler nests the items of a list literal and the statements of a block, and its stack holds fewer than
/// two hundred levels. So a long list becomes `List.ofArray [| ... |]`, and a long block a block of blocks.
module internal Twosharp.Compiler.FSharp.Driver.LongSequences

open FSharp.Compiler.Syntax
open FSharp.Compiler.SyntaxTreeOps
open FSharp.Compiler.SyntaxTrivia
open FSharp.Compiler.Text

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

let rec private getStatements earlier block =
    match block with
    | SynExpr.Sequential(isTrueSeq = true; expr1 = first; expr2 = rest) ->
        getStatements (first :: earlier) rest
    | last -> List.rev (last :: earlier)

let private createBlock (statements: SynExpr list) =
    let prepend (first: SynExpr) (rest: SynExpr) =
        let range = Range.unionRanges first.Range rest.Range

        SynExpr.Sequential(
            DebugPointAtSequential.SuppressNeither,
            true,
            first,
            rest,
            range,
            SynExprSequentialTrivia.Zero
        )

    List.reduceBack prepend statements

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
    | SynExpr.Sequential(isTrueSeq = true) when hasManyItems 1 expression ->
        let statements = getStatements [] expression |> List.map rewriteInner

        statements
        |> List.chunkBySize (int (sqrt (float statements.Length)))
        |> List.map createBlock
        |> createBlock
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

let flatten (tree: ParsedInput) =
    Declarations.mapTopLevel (fun _ -> List.map rewriteDeclaration) tree
