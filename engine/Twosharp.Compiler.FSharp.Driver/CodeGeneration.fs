namespace Twosharp.Compiler.FSharp.Driver

open System
open System.Collections.Concurrent
open System.Reflection
open FSharp.Compiler
open FSharp.Compiler.AbstractIL.IL
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.IlxGen
open FSharp.Compiler.OptimizeInputs
open FSharp.Compiler.Syntax
open FSharp.Compiler.TypedTree
open Twosharp.Compiler.Protocol

/// When a unit's top-level code runs, and what later units see of it.
type internal UnitKind =
    /// A project file before the last one. It is initialized when one of its values is first used.
    | LibraryFile
    /// A file that a script loads. It is initialized at the start, in order.
    | LoadedFile
    /// Part of the last file. Later units see its declarations themselves, not its signature.
    | LastFile

[<ReferenceEquality>]
type internal GeneratedUnit =
    {
        /// Its `ilTypeDefs` exclude anonymous record types. None for a signature file, and after an error.
        Code: IlxGenResults option
        AnonymousTypeNames: string list
        /// The method that runs the unit's top-level code, unless it runs lazily.
        Initializer: ILMethodSpec option
        Diagnostics: SourceDiagnostic list
        StateAfter: BackEndState
    }

    member unit.Types = unit.Code |> Option.fold (fun _ code -> code.ilTypeDefs) []

/// The generator's table of the fields of a unit's values. In a `LibraryFile` their names have a counter, so
/// versions of the file name them alike only if they share the table.
type internal StaticFieldTable = ConcurrentDictionary<ILMethodRef, ILFieldSpec>

/// Optimizes one checked unit and generates its IL.
module internal CodeGeneration =
    let private anyInstanceMember =
        BindingFlags.Instance ||| BindingFlags.Public ||| BindingFlags.NonPublic

    let private copyObject (source: obj) =
        typeof<obj>.GetMethod("MemberwiseClone", anyInstanceMember).Invoke(source, null)

    /// Returns a generator that can take another unit without changing `generator`. The compiler has no way to
    /// undo a unit, but its state is one persistent record, apart from a table of the fields of the current unit.
    let private forkGenerator (staticFields: StaticFieldTable) (generator: IlxAssemblyGenerator) =
        let stateField =
            typeof<IlxAssemblyGenerator>.GetField("ilxGenEnv", anyInstanceMember)

        let tableField =
            stateField.FieldType.GetField("intraAssemblyInfo@", anyInstanceMember)

        let table =
            Activator.CreateInstance(
                tableField.FieldType,
                anyInstanceMember,
                null,
                [| box staticFields |],
                null
            )

        let fork = copyObject generator
        let state = copyObject (stateField.GetValue generator)
        tableField.SetValue(state, table)
        stateField.SetValue(fork, state)
        fork :?> IlxAssemblyGenerator

    let private createOptions (environment: BuildEnvironment) kind unitName =
        {
            fragName = unitName
            generateFilterBlocks = false
            workAroundReflectionEmitBugs = false
            emitConstantArraysUsingStaticDataBlobs = true
            mainMethodInfo = None
            localOptimizationsEnabled = false
            generateDebugSymbols = true
            testFlagEmitFeeFeeAs100001 = false
            ilxBackend = IlWriteBackend
            fsiMultiAssemblyEmit = false
            // This layout keeps a value's field in its module, so that reading it triggers no initializer.
            isInteractive = kind <> LibraryFile
            isInteractiveItExpr = false
            useReflectionFreeCodeGen = false
            alwaysCallVirt = environment.Config.alwaysCallVirt
            parallelIlxGenEnabled = false
            alwaysInline = environment.Config.alwaysInline
        }

    let private optimize (environment: BuildEnvironment) (state: BackEndState) kind implementation =
        let importMap = environment.Imports.GetImportMap()

        let CheckedAssemblyAfterOptimization files as optimized, _, optimizer =
            ApplyAllOptimizations(
                environment.Config,
                environment.Globals,
                CheckExpressionsOps.LightweightTcValForUsingInBuildMethodCall environment.Globals,
                environment.Settings.AssemblyName,
                importMap,
                (kind = LastFile),
                state.Optimizer,
                environment.InitialState.Ccu,
                [ implementation ]
            )

        optimized, List.map _.ImplFile files, optimizer

    /// `unitName` must be unique in the program: it names the unit's hidden classes.
    let generate
        (environment: BuildEnvironment)
        (state: BackEndState)
        (staticFields: StaticFieldTable)
        kind
        unitName
        (tree: ParsedInput)
        hasTailCallAttribute
        (unit: CheckedUnit)
        =
        let collector = DiagnosticCollector(unit.DiagnosticOptions, unit.Path, tree)

        let withoutCode =
            {
                Code = None
                AnonymousTypeNames = []
                Initializer = None
                Diagnostics = []
                StateAfter = state
            }

        let generateCode (implementation: CheckedImplFile) =
            let optimized, files, optimizer =
                InlineValueMarks.markValues environment.Globals (kind <> LibraryFile) tree implementation
                |> optimize environment state kind

            if hasTailCallAttribute then
                for file in files do
                    TailCallChecks.CheckImplFile(
                        environment.Globals,
                        environment.Imports.GetImportMap(),
                        true,
                        file.Contents
                    )

            let ownFields = StaticFieldTable staticFields
            let generator = forkGenerator ownFields state.Generator
            let options = createOptions environment kind unitName

            let wasDamaged = environment.IsDamaged
            environment.IsDamaged <- true

            let code =
                generator.GenerateCode(
                    options,
                    optimized,
                    unit.Attributes.assemblyAttrs,
                    unit.Attributes.netModuleAttrs
                )

            // The generator also enters a field for a constant, in a class that does not exist.
            for KeyValue(getter, field) in ownFields do
                if
                    code.ilTypeDefs
                    |> List.exists (fun owner -> owner.Name = field.DeclaringTypeRef.Name)
                then
                    staticFields[getter] <- field

            generator.AddIncrementalLocalAssemblyFragment((kind = LastFile), unitName, files)

            let anonymousTypes, namedTypes =
                code.ilTypeDefs
                |> List.partition _.Name.StartsWith("<>f__AnonymousType", StringComparison.Ordinal)

            for anonymousType in anonymousTypes do
                environment.AnonymousTypesByName[anonymousType.Name] <- anonymousType

            environment.IsDamaged <- wasDamaged

            let types, initializer =
                if kind = LibraryFile then
                    namedTypes, None
                else
                    UnitTypes.renameDataFields unitName namedTypes |> UnitTypes.exposeInitializer

            let (CheckedImplFile(anonRecdTypeInfo = usedAnonymousTypes)) = implementation

            { withoutCode with
                Code = Some { code with ilTypeDefs = types }
                AnonymousTypeNames = [ for info in usedAnonymousTypes.Values -> info.ILTypeRef.Name ]
                Initializer = initializer
                StateAfter =
                    {
                        Optimizer = optimizer
                        Generator = generator
                    }
            }

        let generated =
            unit.Implementation
            |> Option.bind (fun implementation ->
                collector.RunPhase(BuildPhase.IlxGen, tree.Range, fun () -> generateCode implementation))

        { defaultArg generated withoutCode with
            Diagnostics = collector.TakeDiagnostics()
        }
