namespace Twosharp.Compiler.FSharp.Driver

open Internal.Utilities
open Internal.Utilities.Library
open FSharp.Compiler.AbstractIL
open FSharp.Compiler.AbstractIL.IL
open FSharp.Compiler.CheckDeclarations
open FSharp.Compiler.CreateILModule
open FSharp.Compiler.IlxGen

/// A PE image and its portable PDB.
type AssemblyImage internal (image: byte[], symbols: byte[], contents: AssemblyContents, linkKey: string list)
    =
    member _.Image = image
    member _.Symbols = symbols
    member internal _.Contents = contents

    /// Describes what the image assumes about the assemblies before it.
    member internal _.LinkKey = linkKey

/// Joins generated units into assemblies.
module internal AssemblyWriter =
    /// Each group of a module's declarations has its own class of the module's name.
    let private mergeModuleParts (parts: ILTypeDef list) =
        match parts with
        | [ whole ] -> whole
        | _ ->
            parts.Head.With(
                methods = mkILMethods (parts |> List.collect _.Methods.AsList()),
                fields = mkILFields (parts |> List.collect _.Fields.AsList()),
                properties = mkILProperties (parts |> List.collect _.Properties.AsList()),
                nestedTypes =
                    mkILTypeDefs (parts |> List.collect _.NestedTypes.AsList() |> List.distinctBy _.Name)
            )

    let private createContents name (dependencies: AssemblyContents list) (units: GeneratedUnit list) =
        {
            Name = name
            Units = units
            AnonymousTypeNames =
                units
                |> List.collect _.AnonymousTypeNames
                |> List.except (
                    List.collect
                        (fun (dependency: AssemblyContents) -> dependency.AnonymousTypeNames)
                        dependencies
                )
            TypesByName = lazy (units |> List.collect _.Types |> List.groupBy _.Name |> dict)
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

    let private writeAssembly
        (environment: BuildEnvironment)
        dependencies
        (contents: AssemblyContents)
        isLibrary
        (types: ILTypeDef list)
        =
        let allTypes =
            [
                for _, parts in List.groupBy (fun (part: ILTypeDef) -> part.Name) types do
                    mergeModuleParts parts
                for name in contents.AnonymousTypeNames do
                    environment.AnonymousTypesByName[name]
            ]

        let definition =
            createModule environment contents.Name contents.Units allTypes
            |> AssemblyLinker.linkToDependencies environment dependencies contents

        write environment { definition with IsDLL = isLibrary }

    /// Returns the PE image of a library that holds `unit` and refers to the assemblies of `program`.
    let writeDependentLibrary environment (program: AssemblyImage list) name (unit: GeneratedUnit) =
        let dependencies = program |> List.map _.Contents

        writeAssembly environment dependencies (createContents name dependencies [ unit ]) true unit.Types
        |> fst

    /// Returns an image for each element of `assemblies`, taken from `previous` if that has the same code. The
    /// last one has the entry point.
    let writeProgram
        (environment: BuildEnvironment)
        (previous: AssemblyImage list)
        (assemblies: ProgramUnit list list)
        =
        let addImage (images: AssemblyImage list) (units: ProgramUnit list) =
            let dependencies = images |> List.map _.Contents
            let isLibrary = images.Length < assemblies.Length - 1

            let name =
                environment.Settings.AssemblyName
                + (if isLibrary then
                       "." + string images.Length + ".Library"
                   else
                       "")

            let contents =
                createContents name dependencies (List.map _.Node.Generated.Value units)

            let initializers =
                if isLibrary then
                    []
                else
                    dependencies @ [ contents ] |> List.collect _.Units |> List.choose _.Initializer

            let linkKey =
                [
                    name
                    for dependency in dependencies do
                        string dependency.Units.Length
                        yield! dependency.AnonymousTypeNames
                    for initializer in initializers do
                        initializer.DeclaringType.TypeRef.Name
                ]

            let writeImage () =
                let types = List.collect AssemblyLinker.getMovedTypes units

                let hasOwnEntryPoint =
                    (List.last units).Node.Unit.Implementation
                    |> Option.exists _.HasExplicitEntryPoint

                let image, symbols =
                    if isLibrary then
                        types
                    else
                        GeneratedTypes.addEntryPoint
                            environment.Globals.ilg
                            initializers
                            hasOwnEntryPoint
                            types
                    |> writeAssembly environment dependencies contents isLibrary

                AssemblyImage(image, symbols.Value, contents, linkKey)

            let image =
                previous
                |> List.tryFind (fun image ->
                    image.Contents.Units = contents.Units && image.LinkKey = linkKey)
                |> Option.defaultWith writeImage

            images @ [ image ]

        List.fold addImage [] assemblies
