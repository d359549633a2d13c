/// Prepares the classes that the compiler generates for one unit to be joined with those of the others.
module internal Twosharp.Compiler.FSharp.Driver.UnitTypes

open System
open Internal.Utilities.Library
open FSharp.Compiler.AbstractIL.IL

[<Literal>]
let private InitializerName = "initialize@"

let rec mapInstructions (change: ILInstr -> ILInstr) (typeDefinition: ILTypeDef) =
    let mapMethod (method: ILMethodDef) =
        match method.Body with
        | MethodBody.IL body ->
            let code =
                { body.Value.Code with
                    Instrs = Array.map change body.Value.Code.Instrs
                }

            method.With(body = notlazy (MethodBody.IL(notlazy { body.Value with Code = code })))
        | _ -> method

    typeDefinition.With(
        methods = mkILMethodsFromArray (Array.map mapMethod (typeDefinition.Methods.AsArray())),
        nestedTypes =
            mkILTypeDefsFromArray (Array.map (mapInstructions change) (typeDefinition.NestedTypes.AsArray()))
    )

/// The field with the data of an array literal is named after its line, which a unit that has since moved may
/// also have had.
let renameDataFields (unitName: string) (types: ILTypeDef list) =
    let isDataField (field: ILFieldDef) = field.Data.IsSome

    let renameDefinitions (typeDefinition: ILTypeDef) =
        let rename (field: ILFieldDef) =
            if isDataField field then
                field.With(name = field.Name + unitName)
            else
                field

        typeDefinition.With(fields = mkILFields (List.map rename (typeDefinition.Fields.AsList())))

    let renameReference instruction =
        match instruction with
        | I_ldtoken(ILToken.ILField field) when field.DeclaringTypeRef.Enclosing.IsEmpty ->
            I_ldtoken(
                ILToken.ILField(
                    mkILFieldSpecInTy (field.DeclaringType, field.Name + unitName, field.FormalType)
                )
            )
        | _ -> instruction

    if
        types
        |> List.exists (fun typeDefinition -> List.exists isDataField (typeDefinition.Fields.AsList()))
    then
        List.map (renameDefinitions >> mapInstructions renameReference) types
    else
        types

/// Removes the static constructors that only trigger the one of the startup class, by using its field `init@`.
/// The runner can reuse a loaded assembly only if it has none.
let rec private removeTriggers (typeDefinition: ILTypeDef) =
    let isPartOfTrigger instruction =
        match instruction with
        | I_ldsfld(_, field)
        | I_stsfld(_, field) -> field.Name = "init@"
        | AI_ldc _
        | AI_pop
        | I_ret
        | I_seqpoint _ -> true
        | _ -> false

    let isTrigger (method: ILMethodDef) =
        method.IsClassInitializer
        && Array.forall isPartOfTrigger method.MethodBody.Code.Instrs

    typeDefinition.With(
        methods = mkILMethodsFromArray (typeDefinition.Methods.AsArray() |> Array.filter (isTrigger >> not)),
        nestedTypes = mkILTypeDefsFromArray (Array.map removeTriggers (typeDefinition.NestedTypes.AsArray()))
    )

/// Turns the static constructor of the unit's startup class into a method for the entry point to call.
let exposeInitializer (types: ILTypeDef list) =
    let hasInitializer (typeDefinition: ILTypeDef) =
        typeDefinition.Name.StartsWith("<StartupCode$", StringComparison.Ordinal)
        && not (typeDefinition.Methods.FindByName ".cctor").IsEmpty

    let expose (method: ILMethodDef) =
        if method.IsClassInitializer then
            mkILNonGenericStaticMethod (
                InitializerName,
                ILMemberAccess.Assembly,
                [],
                mkILReturn ILType.Void,
                method.Body
            )
        else
            method

    match List.partition hasInitializer (List.map removeTriggers types) with
    | [ startupClass ], otherTypes ->
        let startupType =
            mkILNonGenericBoxedTy (mkILTyRef (ILScopeRef.Local, startupClass.Name))

        let methods = startupClass.Methods.AsList() |> List.map expose |> mkILMethods

        otherTypes @ [ startupClass.With(methods = methods) ],
        Some(mkILNonGenericStaticMethSpecInTy (startupType, InitializerName, [], ILType.Void))
    | startupClasses, otherTypes -> otherTypes @ startupClasses, None
