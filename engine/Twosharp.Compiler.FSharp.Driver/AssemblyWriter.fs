/// Joins generated units into one assembly.
module internal Twosharp.Compiler.FSharp.Driver.AssemblyWriter

open Internal.Utilities
open Internal.Utilities.Library
open FSharp.Compiler.AbstractIL
open FSharp.Compiler.AbstractIL.IL
open FSharp.Compiler.CheckDeclarations
open FSharp.Compiler.CreateILModule
open FSharp.Compiler.IlxGen
open FSharp.Compiler.Text

/// Each group of a module's declarations has its own class of the module's name.
let private mergeModuleParts (parts: ILTypeDef list) =
    match parts with
    | [ whole ] -> whole
    | _ ->
        // A part's static constructor has no effect, because the entry point runs the initializers.
        let methods =
            parts
            |> List.collect _.Methods.AsList()
            |> List.filter (fun method -> not method.IsClassInitializer)

        parts.Head.With(
            methods = mkILMethods methods,
            fields = mkILFields (parts |> List.collect _.Fields.AsList()),
            properties = mkILProperties (parts |> List.collect _.Properties.AsList()),
            nestedTypes =
                mkILTypeDefs (parts |> List.collect _.NestedTypes.AsList() |> List.distinctBy _.Name)
        )

/// Returns `typeDefinition` with its `[<EntryPoint>]` function made an ordinary method, and that method.
let rec private takeEntryPoint enclosingNames (typeDefinition: ILTypeDef) =
    let methods = typeDefinition.Methods.AsList()

    match methods |> List.tryFind _.IsEntryPoint with
    | Some main ->
        let declaringType =
            mkILNonGenericBoxedTy (mkILNestedTyRef (ILScopeRef.Local, enclosingNames, typeDefinition.Name))

        let ordinaryMethods =
            methods
            |> List.map (fun method ->
                if method.IsEntryPoint then
                    method.With(isEntryPoint = false)
                else
                    method)

        Some(
            typeDefinition.With(methods = mkILMethods ordinaryMethods),
            mkILNonGenericStaticMethSpecInTy (declaringType, main.Name, main.ParameterTypes, main.Return.Type)
        )
    | None ->
        takeEntryPointFromTypes
            (enclosingNames @ [ typeDefinition.Name ])
            (typeDefinition.NestedTypes.AsList())
        |> Option.map (fun (nestedTypes, main) ->
            typeDefinition.With(nestedTypes = mkILTypeDefs nestedTypes), main)

and private takeEntryPointFromTypes enclosingNames (types: ILTypeDef list) =
    types
    |> List.indexed
    |> List.tryPick (fun (index, typeDefinition) ->
        takeEntryPoint enclosingNames typeDefinition
        |> Option.map (fun (changedType, main) -> List.updateAt index changedType types, main))

let private createClass (globals: ILGlobals) name methods =
    mkILSimpleClass
        globals
        (name,
         ILTypeDefAccess.Private,
         mkILMethods methods,
         emptyILFields,
         emptyILTypeDefs,
         emptyILProperties,
         emptyILEvents,
         emptyILCustomAttrs,
         ILTypeInit.BeforeField)

/// Adds the entry point, which runs the initializers in order and then the program's own entry point.
let private addEntryPoint (globals: ILGlobals) (initializers: ILMethodSpec list) hasOwnEntryPoint types =
    let types, exitCode =
        match
            (if hasOwnEntryPoint then
                 takeEntryPointFromTypes [] types
             else
                 None)
        with
        | Some(changedTypes, main) -> changedTypes, [ mkLdarg0; mkNormalCall main ]
        | None -> types, [ mkLdcInt32 0 ]

    let code = nonBranchingInstrsToCode (List.map mkNormalCall initializers @ exitCode)

    let entryPoint =
        mkILNonGenericStaticMethod (
            "main@",
            ILMemberAccess.Public,
            [ mkILParamNamed ("arguments", globals.typ_StringArray) ],
            mkILReturn globals.typ_Int32,
            mkMethodBody (true, [], 2, code, None, None)
        )

    types
    @ [
        createClass globals "<StartupCode$entry>.$Program" [ entryPoint.With(isEntryPoint = true) ]
    ]

let private getTypes (environment: BuildEnvironment) (units: GeneratedUnit list) anonymousTypeNames =
    let namedTypes =
        units
        |> List.choose _.Code
        |> List.collect _.ilTypeDefs
        |> List.groupBy _.Name
        |> List.map (snd >> mergeModuleParts)

    namedTypes
    @ [
        for name in List.distinct anonymousTypeNames -> environment.AnonymousTypesByName[name]
    ]

let private createModule (environment: BuildEnvironment) assemblyName (units: GeneratedUnit list) types =
    let codes = units |> List.choose _.Code

    let code =
        {
            ilTypeDefs = types
            ilAssemAttrs = codes |> List.collect _.ilAssemAttrs
            ilNetModuleAttrs = codes |> List.collect _.ilNetModuleAttrs
            topAssemblyAttrs = []
            permissionSets = []
            quotationResourceInfo = codes |> List.collect _.quotationResourceInfo
        }

    MainModuleBuilder.CreateMainModule(
        CompilationThreadToken(),
        environment.Config,
        environment.Globals,
        environment.Imports,
        Some(),
        assemblyName,
        assemblyName + ".dll",
        EmptyTopAttrs,
        [],
        [],
        [],
        code,
        Some(ILVersionInfo(0us, 0us, 0us, 0us)),
        "v4.0.30319",
        emptyILSecurityDecls
    )

let private write (environment: BuildEnvironment) hasSymbols (definition: ILModuleDef) =
    let options: ILBinaryWriter.options =
        {
            ilg = environment.Globals.ilg
            outfile = definition.Name
            pdbfile = if hasSymbols then Some(definition.Name + ".pdb") else None
            portablePDB = true
            embeddedPDB = false
            embedAllSource = false
            embedSourceList = []
            allGivenSources = []
            sourceLink = ""
            checksumAlgorithm = ILPdbWriter.HashAlgorithm.Sha1
            signer = None
            emitTailcalls = true
            deterministic = false
            dumpDebugInfo = false
            referenceAssemblyOnly = false
            referenceAssemblyAttribOpt = None
            referenceAssemblySignatureHash = None
            pathMap = PathMap.empty
        }

    // FSharp.Core's inlined code names other versions of the assemblies that the program references.
    let normalizeReference (reference: ILAssemblyRef) =
        match environment.Imports.DllTable.TryFind reference.Name with
        | Some {
                   ILScopeRef = ILScopeRef.Assembly imported
               } -> imported
        | _ -> reference

    ILBinaryWriter.WriteILBinaryInMemory(options, definition, normalizeReference)

/// Returns the program's assembly and its portable PDB.
let writeProgram (environment: BuildEnvironment) hasOwnEntryPoint (units: GeneratedUnit list) =
    let assembly, symbols =
        getTypes environment units (units |> List.collect _.AnonymousTypeNames)
        |> addEntryPoint environment.Globals.ilg (units |> List.choose _.Initializer) hasOwnEntryPoint
        |> createModule environment environment.Settings.AssemblyName units
        |> write environment true

    assembly, symbols.Value

/// Returns an assembly that holds only `unit`, and finds what `programUnits` declare in the program's assembly.
let writeDependentAssembly
    (environment: BuildEnvironment)
    assemblyName
    (programUnits: GeneratedUnit list)
    (unit: GeneratedUnit)
    =
    let programName = environment.Settings.AssemblyName
    let programScope = ILScopeRef.Assembly(mkSimpleAssemblyRef programName)

    let types =
        unit.AnonymousTypeNames
        |> List.except (programUnits |> List.collect _.AnonymousTypeNames)
        |> getTypes environment [ unit ]

    let ownTypeNames = types |> List.map _.Name |> Set.ofList

    let rescope (reference: ILTypeRef) =
        let outermostName =
            reference.Enclosing |> List.tryHead |> Option.defaultValue reference.Name

        if reference.Scope.IsLocalRef && not (ownTypeNames.Contains outermostName) then
            ILTypeRef.Create(programScope, reference.Enclosing, reference.Name)
        else
            reference

    // The runtime reads the attribute's name and argument without running its constructor.
    let attributeName = "System.Runtime.CompilerServices.IgnoresAccessChecksToAttribute"
    let globals = environment.Globals.ilg
    let emptyBody = mkMethodBody (true, [], 2, nonBranchingInstrsToCode [], None, None)

    let attributeConstructor =
        mkILCtor (ILMemberAccess.Public, [ mkILParamNamed ("assemblyName", globals.typ_String) ], emptyBody)

    let attributeClass =
        (createClass globals attributeName [ attributeConstructor ])
            .With(extends = notlazy (Some globals.typ_Attribute))

    let accessAttribute =
        mkILCustomAttribute (
            mkILTyRef (ILScopeRef.Local, attributeName),
            [ globals.typ_String ],
            [ ILAttribElem.String(Some programName) ],
            []
        )

    let definition =
        createModule environment assemblyName [ unit ] types
        |> Morphs.morphILTypeRefsInILModuleMemoized (fun _ -> false) rescope

    let manifest = definition.ManifestOfAssembly

    { definition with
        IsDLL = true
        TypeDefs = mkILTypeDefs (attributeClass :: definition.TypeDefs.AsList())
        Manifest =
            Some
                { manifest with
                    CustomAttrsStored =
                        storeILCustomAttrs (
                            mkILCustomAttrs (accessAttribute :: manifest.CustomAttrs.AsList())
                        )
                }
    }
    |> write environment false
    |> fst
