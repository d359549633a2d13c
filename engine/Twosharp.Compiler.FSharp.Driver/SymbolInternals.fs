/// What the compiler knows about a symbol but its public interface does not tell.
module Twosharp.Compiler.FSharp.Driver.SymbolInternals

open FSharp.Compiler.Infos
open FSharp.Compiler.NameResolution
open FSharp.Compiler.Symbols
open FSharp.Compiler.TypedTree

let isParameter (symbol: FSharpSymbol) =
    match symbol.Item with
    | Item.Value value -> value.Deref.IsParameter
    | _ -> false

let getOverloadCount (symbol: FSharpSymbol) =
    match symbol.Item with
    | Item.MethodGroup(methods = methods) -> methods.Length
    | _ -> 1

/// Returns the compiler's object for the definition of `symbol`, which is the same in every check. Returns
/// None for a member whose signature depends on the type arguments at its use.
let tryGetDefinition (symbol: FSharpSymbol) : obj option =
    match symbol.Item with
    | Item.Value value -> Some value.Deref
    | Item.Types(_, TType_app(entity, _, _) :: _)
    | Item.DelegateCtor(TType_app(entity, _, _))
    | Item.UnqualifiedType(entity :: _)
    | Item.ModuleOrNamespaces(entity :: _)
    | Item.ExnCase entity -> Some entity.Deref
    | Item.CtorGroup(_, constructor :: _) -> Some constructor.ApparentEnclosingTyconRef.Deref
    | Item.UnionCase(case, _) -> Some case.UnionCase
    // An extension method heads the groups of many types, each of which adds its own overloads.
    | Item.MethodGroup(methods = first :: others) when
        first.IsExtensionMember
        && not (List.forall (fun (other: MethInfo) -> other.IsExtensionMember) others)
        ->
        None
    | Item.MethodGroup(methods = ILMeth(_, method, _) :: _) when method.DeclaringTypeInst.IsEmpty ->
        Some method.RawMetadata
    | Item.Property(info = ILProp property :: _) when property.ILTypeInfo.TypeInstOfRawMetadata.IsEmpty ->
        Some property.RawMetadata
    | Item.ILField(ILFieldInfo(declaringType, field)) when declaringType.TypeInstOfRawMetadata.IsEmpty ->
        Some field
    | _ -> None
