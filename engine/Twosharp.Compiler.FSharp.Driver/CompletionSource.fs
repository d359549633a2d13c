namespace Twosharp.Compiler.FSharp.Driver

open System
open System.Reflection
open System.Runtime.CompilerServices
open FSharp.Compiler.AbstractIL.IL
open FSharp.Compiler.AccessibilityLogic
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.EditorServices
open FSharp.Compiler.Infos
open FSharp.Compiler.NameResolution
open FSharp.Compiler.Symbols
open FSharp.Compiler.Text
open FSharp.Compiler.TypedTree
open FSharp.Compiler.TypedTreeOps

/// The compiler solves a constraint for each extension method of tuples and arrays, whatever the receiver's
/// type. `open System` brings in so many that they take most of the time of a member list.
module internal ExtensionPruning =
    let private extendsTupleOrArray extension =
        match extension with
        | ILExtMem(_, ILMeth(_, method, _), _) ->
            match method.RawMetadata.ParameterTypes with
            | ILType.Array _ :: _ -> true
            | (ILType.Boxed receiver | ILType.Value receiver) :: _ ->
                receiver.Name.StartsWith("System.Tuple`", StringComparison.Ordinal)
                || receiver.Name.StartsWith("System.ValueTuple`", StringComparison.Ordinal)
            | _ -> false
        | _ -> false

    /// Returns `scope` without the extension methods that cannot apply to `receiverType`.
    let pruneScope globals receiverType (scope: NameResolutionEnv) =
        match tryTcrefOfAppTy globals receiverType with
        | ValueSome entity when
            not (isArrayTy globals receiverType)
            && not (isByrefTy globals receiverType)
            && not (isCompiledTupleTyconRef globals entity)
            ->
            { scope with
                eUnindexedExtensionMembers =
                    List.filter (extendsTupleOrArray >> not) scope.eUnindexedExtensionMembers
            }
        | _ -> scope

    /// Prunes the scopes of the expressions and values that end on `line`.
    let pruneLine globals (resolutions: TcResolutions) line =
        let typings = resolutions.CapturedExpressionTypings
        let names = resolutions.CapturedNameResolutions

        for index in 0 .. typings.Count - 1 do
            let expressionType, scope, access, range = typings[index]

            if range.EndLine = line then
                typings[index] <- expressionType, pruneScope globals expressionType scope, access, range

        for index in 0 .. names.Count - 1 do
            let name = names[index]

            match name.Item with
            | Item.Value value when name.Range.EndLine = line && name.ItemOccurrence = ItemOccurrence.Use ->
                // Only a sink can create a captured resolution.
                let sink = TcResultsSinkImpl globals

                (sink :> ITypecheckResultsSink)
                    .NotifyNameResolution(
                        name.Pos,
                        name.Item,
                        name.ItemWithInst.TyparInstantiation,
                        name.ItemOccurrence,
                        pruneScope globals value.TauType name.NameResolutionEnv,
                        name.AccessorDomain,
                        name.Range,
                        false
                    )

                for prunedName in sink.GetResolutions().CapturedNameResolutions do
                    names[index] <- prunedName
            | _ -> ()

/// Separates the values and types that a scope imports, which an edit rarely changes, from its other names.
module internal ImportedNames =
    let private isImportedValue item =
        match item with
        | Item.Value value -> not value.IsLocalRef
        | _ -> false

    let getDefinitions (scope: NameResolutionEnv) =
        let definitions = ResizeArray<obj>()

        scope.eUnqualifiedItems
        |> Map.iter (fun _ item ->
            match item with
            | Item.Value value when isImportedValue item -> definitions.Add value.Deref
            | _ -> ())

        scope.eTyconsByDemangledNameAndArity
        |> Map.iter (fun _ entity ->
            if not entity.IsLocalRef then
                definitions.Add entity.Deref)

        definitions

    let keepImported globals (scope: NameResolutionEnv) =
        { NameResolutionEnv.Empty globals with
            eUnqualifiedItems = scope.eUnqualifiedItems |> Map.filter (fun _ item -> isImportedValue item)
            eTyconsByDemangledNameAndArity =
                scope.eTyconsByDemangledNameAndArity
                |> Map.filter (fun _ entity -> not entity.IsLocalRef)
        }

    let removeImported (scope: NameResolutionEnv) =
        { scope with
            eUnqualifiedItems =
                scope.eUnqualifiedItems
                |> Map.filter (fun _ item ->
                    match item with
                    // The compiler lists types from the other table, and copying these would take long.
                    | Item.UnqualifiedType _ -> false
                    | _ -> not (isImportedValue item))
            eTyconsByDemangledNameAndArity =
                scope.eTyconsByDemangledNameAndArity
                |> Map.filter (fun _ entity -> entity.IsLocalRef)
        }

/// The results of checking a unit, and faster routes to its completion lists.
type CompletionSource
    internal
    (
        environment: BuildEnvironment,
        sink: TcResultsSinkImpl,
        createResults: TcResultsSinkImpl -> FSharpCheckFileResults
    ) =
    static let lastImportedSymbols =
        ConditionalWeakTable<BuildEnvironment, ResizeArray<obj> * FSharpSymbol list>()

    let results = lazy createResults sink

    /// The compiler's signature files hide the object that chooses the scope of a position.
    let getScope (position: pos) =
        let flags = BindingFlags.Instance ||| BindingFlags.Public ||| BindingFlags.NonPublic

        let details =
            typeof<FSharpCheckFileResults>.GetField("details", flags).GetValue results.Value

        let checkInfo =
            (details.GetType().GetProperty("Value").GetValue details :?> ITuple)[0]

        checkInfo.GetType().GetMethod("GetBestDisplayEnvForPos", flags).Invoke(checkInfo, [| position |])
        :?> (NameResolutionEnv * AccessorDomain) * range

    let listSymbols (scope: NameResolutionEnv) access (range: range) =
        let scopeSink = TcResultsSinkImpl environment.Globals
        let scopeRange = Range.withStart Position.pos0 range
        (scopeSink :> ITypecheckResultsSink).NotifyEnvWithScope(scopeRange, scope, access)

        (createResults scopeSink).GetDeclarationListSymbols(None, 1, "", PartialLongName.Empty -1)
        |> List.map (fun uses -> uses.Head.Symbol)

    member _.Results = results.Value

    /// Speeds up the member lists that `Results` gives on `line`, without changing them.
    member _.PrepareMemberLists(line: int) =
        ExtensionPruning.pruneLine environment.Globals (sink.GetResolutions()) line

    /// Lists every name in scope at `position`. Of two symbols with one name, the likelier comes first.
    member _.ListNamesInScope(position: pos) =
        let (scope, access), range = getScope position
        let definitions = ImportedNames.getDefinitions scope

        let importedSymbols =
            match lastImportedSymbols.TryGetValue environment with
            | true, (lastDefinitions, symbols) when
                System.Linq.Enumerable.SequenceEqual(lastDefinitions, definitions, HashIdentity.Reference)
                ->
                symbols
            | _ ->
                let symbols =
                    listSymbols (ImportedNames.keepImported environment.Globals scope) access range

                lastImportedSymbols.AddOrUpdate(environment, (definitions, symbols))
                symbols

        let patternCases, otherSymbols =
            listSymbols (ImportedNames.removeImported scope) access range
            |> List.partition (fun symbol -> symbol :? FSharpActivePatternCase)

        otherSymbols @ importedSymbols @ patternCases
