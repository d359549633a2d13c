namespace Twosharp.Compiler.FSharp.Driver

open System.Collections.Generic
open Internal.Utilities
open Internal.Utilities.Library
open FSharp.Compiler.AbstractIL
open FSharp.Compiler.AbstractIL.IL
open FSharp.Compiler.CheckDeclarations
open FSharp.Compiler.CreateILModule
open FSharp.Compiler.IlxGen

/// A PE image and its portable PDB.
[<ReferenceEquality>]
type AssemblyImage = { Image: byte[]; Symbols: byte[] }

/// The units that one assembly holds. `Dependencies` hold all the units before them.
[<ReferenceEquality>]
type internal AssemblyContents =
    {
        Name: string
        Units: GeneratedUnit list
        Types: ILTypeDef list
        TypeNames: HashSet<string>
        Dependencies: AssemblyContents list
    }

/// Joins generated units into assemblies.
module internal AssemblyWriter =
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

    let collectContents
        (environment: BuildEnvironment)
        name
        (dependencies: AssemblyContents list)
        (units: GeneratedUnit list)
        =
        let namedTypes =
            units
            |> List.choose _.Code
            |> List.collect _.ilTypeDefs
            |> List.groupBy _.Name
            |> List.map (snd >> mergeModuleParts)

        let anonymousTypes =
            [
                for typeName in units |> List.collect _.AnonymousTypeNames |> List.distinct do
                    if not (dependencies |> List.exists _.TypeNames.Contains(typeName)) then
                        environment.AnonymousTypesByName[typeName]
            ]

        {
            Name = name
            Units = units
            Types = namedTypes @ anonymousTypes
            TypeNames = HashSet(namedTypes @ anonymousTypes |> List.map _.Name)
            Dependencies = dependencies
        }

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

    let private write (environment: BuildEnvironment) (definition: ILModuleDef) =
        let options: ILBinaryWriter.options =
            {
                ilg = environment.Globals.ilg
                outfile = definition.Name
                pdbfile = Some(definition.Name + ".pdb")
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

    /// The units were generated as parts of one assembly, so each refers to all the program's types as local ones.
    let private linkToDependencies
        (environment: BuildEnvironment)
        (contents: AssemblyContents)
        (definition: ILModuleDef)
        =
        let scopes =
            [
                for dependency in contents.Dependencies ->
                    dependency.TypeNames, ILScopeRef.Assembly(mkSimpleAssemblyRef dependency.Name)
            ]

        let rescope (reference: ILTypeRef) =
            let outermostName =
                reference.Enclosing |> List.tryHead |> Option.defaultValue reference.Name

            if reference.Scope.IsLocalRef && not (contents.TypeNames.Contains outermostName) then
                match scopes |> List.tryFind (fun (typeNames, _) -> typeNames.Contains outermostName) with
                | Some(_, scope) -> ILTypeRef.Create(scope, reference.Enclosing, reference.Name)
                | None -> reference
            else
                reference

        if scopes.IsEmpty then
            definition
        else
            Morphs.morphILTypeRefsInILModuleMemoized (fun _ -> false) rescope definition
            |> GeneratedTypes.grantAccess environment.Globals.ilg (List.map _.Name contents.Dependencies)

    let private writeTypes environment (contents: AssemblyContents) isLibrary types =
        let definition =
            createModule environment contents.Name contents.Units types
            |> linkToDependencies environment contents

        let image, symbols = write environment { definition with IsDLL = isLibrary }

        {
            Image = image
            Symbols = symbols.Value
        }

    let writeLibrary (environment: BuildEnvironment) (contents: AssemblyContents) =
        writeTypes environment contents true contents.Types

    let writeExecutable (environment: BuildEnvironment) hasOwnEntryPoint (contents: AssemblyContents) =
        let initializers =
            contents.Dependencies @ [ contents ]
            |> List.collect _.Units
            |> List.choose _.Initializer

        GeneratedTypes.addEntryPoint environment.Globals.ilg initializers hasOwnEntryPoint contents.Types
        |> writeTypes environment contents false
