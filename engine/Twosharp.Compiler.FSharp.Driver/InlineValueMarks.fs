/// Changes checked code so that instrumentation can see the values of top-level declarations.
module internal Twosharp.Compiler.FSharp.Driver.InlineValueMarks

open System.Collections.Generic
open FSharp.Compiler.AbstractIL.IL
open FSharp.Compiler.Syntax
open FSharp.Compiler.TcGlobals
open FSharp.Compiler.Text
open FSharp.Compiler.TypedTree
open FSharp.Compiler.TypedTreeOps

/// `Twosharp.Runtime.BareExpression.Record<T>(T)`
let private recordMethod =
    let scope = ILScopeRef.Assembly(mkSimpleAssemblyRef "Twosharp.Runtime")
    let declaringType = mkILTyRef (scope, "Twosharp.Runtime.BareExpression")
    mkILMethRef (declaringType, ILCallingConv.Static, "Record", 1, [ mkILTyvarTy 0us ], ILType.Void)

let private getBareExpressionStarts (tree: ParsedInput) =
    let rec getStarts declaration =
        match declaration with
        | SynModuleDecl.Expr(range = range) -> [ range.Start ]
        | SynModuleDecl.NestedModule(decls = declarations) -> List.collect getStarts declarations
        | _ -> []

    match tree with
    | ParsedInput.ImplFile input ->
        input.Contents
        |> List.collect (fun (SynModuleOrNamespace(decls = declarations)) ->
            List.collect getStarts declarations)
    | ParsedInput.SigFile _ -> []

let private recordValue (globals: TcGlobals) (expression: Expr) (range: range) =
    let valueType = tyOfExpr globals expression

    if isUnitTy globals valueType || isByrefLikeTy globals range valueType then
        expression
    else
        let call =
            TOp.ILCall(
                false,
                false,
                false,
                false,
                NormalValUse,
                false,
                true,
                recordMethod,
                [],
                [ valueType ],
                []
            )

        mkDebugPoint range (Expr.Op(call, [], [ stripDebugPoints expression ], range))



/// Wraps each bare expression of `tree` in a recording call. With `isEager`, constants get fields too; in a
/// lazily initialized file that would change when the file's initializer runs.
let markValues (globals: TcGlobals) isEager (tree: ParsedInput) (implementation: CheckedImplFile) =
    let bareExpressionStarts = HashSet(getBareExpressionStarts tree)

    // The compiler turns `let x = 5` into a getter without a field, so that no store shows the value.
    // Pickling the flags drops the one that says so.
    let storeInField (value: Val) =
        if isEager && value.IsCompiledAsStaticPropertyWithoutField then
            value.val_flags <- ValFlags.OfPickledBits value.val_flags.PickledBits

    let rec mark contents =
        match contents with
        | TMDefs definitions -> TMDefs(List.map mark definitions)
        | TMDefRec(isRecursive, opens, types, bindings, range) ->
            TMDefRec(isRecursive, opens, types, List.map markBinding bindings, range)
        | TMDefDo(expression, range) when bareExpressionStarts.Contains range.Start ->
            TMDefDo(recordValue globals expression range, range)
        | TMDefLet(binding, _) ->
            storeInField binding.Var
            contents
        | _ -> contents

    and markBinding binding =
        match binding with
        | ModuleOrNamespaceBinding.Module(entity, contents) ->
            ModuleOrNamespaceBinding.Module(entity, mark contents)
        | ModuleOrNamespaceBinding.Binding value ->
            storeInField value.Var
            binding

    let (CheckedImplFile(name, signature, contents, hasEntryPoint, isScript, anonymousTypes, debugPoints)) =
        implementation

    CheckedImplFile(name, signature, mark contents, hasEntryPoint, isScript, anonymousTypes, debugPoints)
