/// Finds the namespaces of the bundled assemblies' types and extension methods by name. It reads their
/// metadata directly, because importing every type into the compiler takes many seconds.
module Twosharp.Compiler.FSharp.Language.LibraryIndex

open System.Collections.Generic
open System.IO
open System.Linq
open System.Reflection
open System.Reflection.Metadata
open System.Reflection.PortableExecutable
open Twosharp.Compiler

let private namespacesByAssembly = Dictionary<string, ILookup<string, string>>()

let private isExtensionAttribute (metadata: MetadataReader) handle =
    let constructor = metadata.GetCustomAttribute(handle).Constructor

    if constructor.Kind = HandleKind.MemberReference then
        let parent =
            metadata.GetMemberReference(MemberReferenceHandle.op_Explicit constructor).Parent

        parent.Kind = HandleKind.TypeReference
        && metadata.StringComparer.Equals(
            metadata.GetTypeReference(TypeReferenceHandle.op_Explicit parent).Name,
            "ExtensionAttribute"
        )
    else
        false

let private getNames (metadata: MetadataReader) (definition: TypeDefinition) =
    let typeName = metadata.GetString(definition.Name).Split('`')[0]

    let isStatic =
        definition.Attributes.HasFlag(TypeAttributes.Abstract ||| TypeAttributes.Sealed)

    [
        typeName
        if typeName.EndsWith "Attribute" then
            typeName.Remove(typeName.Length - "Attribute".Length)
        if
            isStatic
            && definition.GetCustomAttributes() |> Seq.exists (isExtensionAttribute metadata)
        then
            for handle in definition.GetMethods() do
                metadata.GetString(metadata.GetMethodDefinition(handle).Name)
    ]

let private readAssembly assemblyName =
    use image = new PEReader(File.OpenRead(BundledAssemblies.GetPath assemblyName))
    let metadata = image.GetMetadataReader()

    let entries =
        [
            for handle in metadata.TypeDefinitions do
                let definition = metadata.GetTypeDefinition handle

                if definition.Attributes &&& TypeAttributes.VisibilityMask = TypeAttributes.Public then
                    let namespaceName = metadata.GetString definition.Namespace

                    for name in List.distinct (getNames metadata definition) do
                        name, namespaceName
        ]

    entries.ToLookup(fst, snd)

let findNamespaces (frameworks: string list) (name: string) =
    [
        for assemblyName in
            [
                yield! frameworks
                "FSharp.Core"
                yield! BundledAssemblies.StandardLibraryNames
            ] do
            if not (namespacesByAssembly.ContainsKey assemblyName) then
                namespacesByAssembly[assemblyName] <- readAssembly assemblyName

            yield! namespacesByAssembly[assemblyName][name]
    ]
