namespace Twosharp.Compiler.FSharp.Driver

open System.Collections.Generic
open System.IO
open FSharp.Compiler
open FSharp.Compiler.CheckBasics
open FSharp.Compiler.CompilerConfig
open FSharp.Compiler.CompilerImports
open FSharp.Compiler.DependencyManager
open FSharp.Compiler.Diagnostics
open FSharp.Compiler.DiagnosticsLogger
open FSharp.Compiler.IlxGen
open FSharp.Compiler.OptimizeInputs
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.TcGlobals
open FSharp.Compiler.Text
open FSharp.Compiler.TypedTree

/// The state of the optimizer and the code generator between two units. It is never changed.
type internal BackEndState =
    {
        Optimizer: Optimizer.IncrementalOptimizationEnv
        Generator: IlxAssemblyGenerator
    }

/// The compiler's state before the first source file: its configuration and imported references.
[<ReferenceEquality>]
type internal BuildEnvironment =
    {
        Settings: CompilerSettings
        Frameworks: string list
        Config: TcConfig
        Globals: TcGlobals
        Imports: TcImports
        InitialState: TcState
        InitialBackEnd: BackEndState
        /// The generator emits an anonymous record type only for the first unit that uses it.
        AnonymousTypesByName: Dictionary<string, AbstractIL.IL.ILTypeDef>
        /// Set when generation was aborted, after which the generator may take a missing type for emitted.
        mutable IsDamaged: bool
    }

/// Imports each set of references once. Importing takes far longer than compiling a script.
type internal EnvironmentFactory() =
    let standardImportsByLanguage =
        Dictionary<LanguageSettings, TcGlobals * TcImports>()

    let importsByFrameworks =
        Dictionary<LanguageSettings * string list, TcImports * TcEnv * OpenDeclaration list>(
            HashIdentity.Structural
        )

    do SourcePaths.useRelativeDocumentNames ()

    let runImport (import: Async<'Result>) =
        (Async.StartImmediateAsTask import).GetAwaiter().GetResult()

    let getOrAdd (table: Dictionary<'Key, 'Value>) key create =
        if not (table.ContainsKey key) then
            table[key] <- create ()

        table[key]

    let resolveReferences config =
        let system, others, _ = TcAssemblyResolutions.SplitNonFoundationalResolutions config
        system @ others

    let importStandardLibrary settings =
        let config =
            CompilerConfiguration.create settings (CompilerConfiguration.getStandardReferenceNames ())

        TcImports.BuildFrameworkTcImports(TcConfigProvider.Constant config, resolveReferences config, [])
        |> runImport

    let importFrameworks (config: TcConfig) (globals, standardImports) frameworks =
        let resolutions =
            resolveReferences config
            |> List.filter (fun reference ->
                List.contains (Path.GetFileNameWithoutExtension reference.resolvedPath) frameworks)

        let imports =
            TcImports.BuildNonFrameworkTcImports(
                TcConfigProvider.Constant config,
                standardImports,
                resolutions,
                [],
                new DependencyProvider()
            )
            |> runImport

        let scope, openDeclarations =
            GetInitialTcEnv("", Range.rangeStartup, config, imports, globals)

        imports, scope, openDeclarations

    let create (settings: CompilerSettings) frameworks =
        let config =
            CompilerConfiguration.create
                settings
                (CompilerConfiguration.getStandardReferenceNames () @ frameworks)

        let globals, _ as standardImports =
            getOrAdd standardImportsByLanguage settings.Language (fun () -> importStandardLibrary settings)

        let imports, scope, openDeclarations =
            getOrAdd importsByFrameworks (settings.Language, frameworks) (fun () ->
                importFrameworks config standardImports frameworks)

        let state =
            GetInitialTcState(
                Range.rangeStartup,
                settings.AssemblyName,
                config,
                globals,
                imports,
                scope,
                openDeclarations
            )

        let typeOfValue =
            CheckExpressionsOps.LightweightTcValForUsingInBuildMethodCall globals

        {
            Settings = settings
            Frameworks = frameworks
            Config = config
            Globals = globals
            Imports = imports
            InitialState = state
            InitialBackEnd =
                {
                    Optimizer = GetInitialOptimizationEnv(imports, globals)
                    Generator = CreateIlxAssemblyGenerator(config, imports, globals, typeOfValue, state.Ccu)
                }
            AnonymousTypesByName = Dictionary()
            IsDamaged = false
        }

    member _.Create(settings: CompilerSettings, frameworks: string list) =
        let collector = DiagnosticCollector(FSharpDiagnosticOptions.Default, "")

        match
            collector.RunPhase(BuildPhase.Parameter, Range.range0, fun () -> create settings frameworks)
        with
        | Some environment when collector.ErrorCount = 0 -> environment
        | _ ->
            let messages =
                collector.TakeDiagnostics() |> List.map _.Message |> String.concat " "

            invalidOp ("Importing the references failed: " + messages)
