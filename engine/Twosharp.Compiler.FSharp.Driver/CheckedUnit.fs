namespace Twosharp.Compiler.FSharp.Driver

open Internal.Utilities.Collections
open Internal.Utilities.Library
open FSharp.Compiler.CheckBasics
open FSharp.Compiler.CheckDeclarations
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.Diagnostics
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.NameResolution
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Syntax
open FSharp.Compiler.TypedTree
open FSharp.Compiler.TypedTreeOps
open Twosharp.Compiler.Protocol

/// A whole file, or a group of its top-level declarations, after type checking.
[<ReferenceEquality>]
type internal CheckedUnit =
    {
        Path: string
        DiagnosticOptions: FSharpDiagnosticOptions
        IsInDirectiveScope: bool
        StateBefore: TcState
        /// The state for the next file.
        StateAfter: TcState
        /// The scope after the last declaration.
        ScopeAtEnd: TcEnv
        Attributes: TopAttribs
        /// None for a signature file.
        Implementation: CheckedImplFile option
        InferenceDiagnostics: SourceDiagnostic list
        /// From the checks that follow inference. The compiler reports none of them after an error.
        FinalDiagnostics: SourceDiagnostic list
        /// Later code in the file that mentions one of these names takes part in this unit's inference, as
        /// `square 1.5` does for `let square x = x * x`.
        UnresolvedNames: string list
        Completions: CompletionSource
    }

    member unit.Diagnostics = unit.InferenceDiagnostics @ unit.FinalDiagnostics

    member unit.HasErrors = Diagnostics.hasErrors unit.Diagnostics

/// The compiler's own sink would look for the line breaks of the whole file again, for each unit with a format string.
type internal UnitSink(environment: BuildEnvironment, file: ParsedFile) =
    inherit TcResultsSinkImpl(environment.Globals, file.Source)

    interface ITypecheckResultsSink with
        member _.FormatStringCheckContext =
            Some
                {
                    SourceText = file.Source
                    LineStartPositions = Array.append file.LineOffsets [| file.Text.Length |]
                }

module internal CheckedUnit =
    let private getDeclaredValues (resolution: CapturedNameResolution) =
        match resolution.ItemOccurrence, resolution.Item with
        | ItemOccurrence.Binding, Item.Value value when value.IsMemberOrModuleBinding -> [ value ]
        | ItemOccurrence.Binding, Item.Types(_, TType_app(declaredType, _, _) :: _)
        | ItemOccurrence.Binding, Item.UnqualifiedType(declaredType :: _) ->
            declaredType.MembersOfFSharpTyconSorted
        | _ -> []

    /// Must run before the compiler gives the remaining type variables their defaults.
    let private getUnresolvedNames (sink: TcResultsSinkImpl) =
        [
            for resolution in sink.GetResolutions().CapturedNameResolutions do
                for value in getDeclaredValues resolution do
                    if not (freeInType CollectTyparsNoCaching value.Type).FreeTypars.IsEmpty then
                        Mentions.getName value.Deref
        ]

    let private createResults
        (environment: BuildEnvironment)
        (tree: ParsedInput)
        signature
        (scope: TcEnv)
        (sink: TcResultsSinkImpl)
        =
        FSharpCheckFileResults.Make(
            tree.FileName,
            environment.Settings.AssemblyName,
            environment.Config,
            environment.Globals,
            isIncompleteTypeCheckEnvironment = false,
            builder = None,
            projectOptions = None,
            dependencyFiles = [||],
            creationErrors = [||],
            parseErrors = [||],
            tcErrors = [||],
            keepAssemblyContents = false,
            ccuSigForFile = signature,
            thisCcu = environment.InitialState.Ccu,
            tcImports = environment.Imports,
            tcAccessRights = scope.AccessRights,
            sResolutions = sink.GetResolutions(),
            sSymbolUses = sink.GetSymbolUses(),
            sFallback = scope.NameEnv,
            loadClosure = None,
            implFileOpt = None,
            openDeclarations = sink.GetOpenDeclarations()
        )

    /// Checks `tree`, which is all or part of `file`.
    let check
        (environment: BuildEnvironment)
        (state: TcState)
        hasEarlierErrors
        (file: ParsedFile)
        (tree: ParsedInput)
        =
        let collector = DiagnosticCollector(file.DiagnosticOptions, file.Path, tree)
        let sink = UnitSink(environment, file)
        let endOfInference = lazy (collector.TakeDiagnostics(), getUnresolvedNames sink)

        // The compiler first asks this question between inference and the defaulting of type variables.
        let hasErrors () =
            endOfInference.Force() |> ignore
            hasEarlierErrors || collector.ErrorCount > 0

        let checkTree () =
            CheckOneInput(
                hasErrors,
                environment.Config,
                environment.Imports,
                environment.Globals,
                None,
                TcResultsSink.WithSink sink,
                state,
                tree
            )
            |> Cancellable.runWithoutCancellation

        let (scope, attributes, implementation, signature), stateAfter =
            collector.RunPhase(BuildPhase.TypeCheck, tree.Range, checkTree)
            |> Option.defaultValue ((state.TcEnvFromImpls, EmptyTopAttrs, None, state.CcuSig), state)

        // The scope's cache of checked expressions is keyed by source range, which means nothing after an edit.
        scope.eCachedImplicitYieldExpressions.Clear()
        let inferenceDiagnostics, unresolvedNames = endOfInference.Value
        // An aborted check has no scope at its end, and nothing may follow the entry point.
        let needsRestOfFile = implementation |> Option.forall _.HasExplicitEntryPoint

        {
            Path = file.Path
            DiagnosticOptions = file.DiagnosticOptions
            IsInDirectiveScope = file.HasLexerDirectives
            StateBefore = state
            StateAfter = stateAfter
            ScopeAtEnd = scope
            Attributes = attributes
            Implementation = implementation
            InferenceDiagnostics = inferenceDiagnostics
            FinalDiagnostics = collector.TakeDiagnostics()
            UnresolvedNames =
                if needsRestOfFile then
                    [ Mentions.ImplicitName ]
                else
                    unresolvedNames
            Completions = CompletionSource(environment, sink, createResults environment tree signature scope)
        }

    /// Returns the state in which the declarations that follow `unit` in its module are checked. The compiler
    /// opens a module's namespace at the start of every group, which would shadow what earlier groups declared
    /// or opened. Hiding `rootNamespace` prevents that.
    let getStateForNextGroup (rootNamespace: string option) (unit: CheckedUnit) =
        let names = unit.ScopeAtEnd.eNameResEnv

        let visibleModules =
            Option.foldBack Map.remove rootNamespace names.eModulesAndNamespaces

        unit.StateBefore.NextStateAfterIncrementalFragment
            { unit.ScopeAtEnd with
                eNameResEnv =
                    { names with
                        eModulesAndNamespaces = visibleModules
                    }
            }
