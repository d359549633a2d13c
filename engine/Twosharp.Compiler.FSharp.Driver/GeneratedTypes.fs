/// The classes that the driver adds to the compiler's output.
module internal Twosharp.Compiler.FSharp.Driver.GeneratedTypes

open Internal.Utilities.Library
open FSharp.Compiler.AbstractIL.IL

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
let addEntryPoint (globals: ILGlobals) (initializers: ILMethodSpec list) hasOwnEntryPoint types =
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

/// Lets the code of `definition` use the private and internal members of the assemblies `assemblyNames`.
let grantAccess (globals: ILGlobals) (assemblyNames: string list) (definition: ILModuleDef) =
    // The runtime reads the attribute's name and argument without running its constructor.
    let attributeName = "System.Runtime.CompilerServices.IgnoresAccessChecksToAttribute"
    let emptyBody = mkMethodBody (true, [], 2, nonBranchingInstrsToCode [], None, None)

    let attributeConstructor =
        mkILCtor (ILMemberAccess.Public, [ mkILParamNamed ("assemblyName", globals.typ_String) ], emptyBody)

    let attributeClass =
        (createClass globals attributeName [ attributeConstructor ])
            .With(extends = notlazy (Some globals.typ_Attribute))

    let createAttribute assemblyName =
        mkILCustomAttribute (
            mkILTyRef (ILScopeRef.Local, attributeName),
            [ globals.typ_String ],
            [ ILAttribElem.String(Some assemblyName) ],
            []
        )

    let manifest = definition.ManifestOfAssembly

    let attributes =
        mkILCustomAttrs (List.map createAttribute assemblyNames @ manifest.CustomAttrs.AsList())

    { definition with
        TypeDefs = mkILTypeDefs (attributeClass :: definition.TypeDefs.AsList())
        Manifest =
            Some
                { manifest with
                    CustomAttrsStored = storeILCustomAttrs attributes
                }
    }
