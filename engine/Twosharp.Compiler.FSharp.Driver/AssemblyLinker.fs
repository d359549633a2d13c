namespace Twosharp.Compiler.FSharp.Driver

open System.Collections.Generic
open Internal.Utilities.Library
open FSharp.Compiler.AbstractIL
open FSharp.Compiler.AbstractIL.IL

/// The code of one assembly of a program.
[<ReferenceEquality>]
type internal AssemblyContents =
    {
        Name: string
        Units: GeneratedUnit list
        /// The anonymous record types that the units use and no earlier assembly has.
        AnonymousTypeNames: string list
        /// A module has one class for each group of its declarations.
        TypesByName: Lazy<IDictionary<string, ILTypeDef list>>
    }

/// Adapts generated IL to the assembly and the lines that it ends up in.
module internal AssemblyLinker =
    /// Returns the types of `unit`, with its sequence points on its current lines. Those of inlined code stay.
    let getMovedTypes (unit: ProgramUnit) =
        let movePoint instruction =
            match instruction with
            | I_seqpoint point when
                point.Line >= unit.Node.FirstLine
                && point.Line <= unit.LastLine - unit.LineShift
                && point.Document.File = unit.Path
                ->
                I_seqpoint(
                    ILDebugPoint.Create(
                        point.Document,
                        point.Line + unit.LineShift,
                        point.Column,
                        point.EndLine + unit.LineShift,
                        point.EndColumn
                    )
                )
            | _ -> instruction

        let types = unit.Node.Generated.Value.Types

        if unit.LineShift = 0 then
            types
        else
            List.map (UnitTypes.mapInstructions movePoint) types

    /// The units were generated as parts of one assembly, so each refers to all the program's code as local.
    let linkToDependencies
        (environment: BuildEnvironment)
        (dependencies: AssemblyContents list)
        (contents: AssemblyContents)
        (definition: ILModuleDef)
        =
        let assemblies =
            [
                contents, ILScopeRef.Local
                for dependency in dependencies do
                    dependency, ILScopeRef.Assembly(mkSimpleAssemblyRef dependency.Name)
            ]

        /// `isDefinition` selects among the parts of the outermost type of `reference`.
        let rescope (reference: ILTypeRef) (isDefinition: ILTypeDef -> bool) =
            let outermostName =
                if reference.Enclosing.IsEmpty then
                    reference.Name
                else
                    reference.Enclosing.Head

            let hasDefinition (assembly: AssemblyContents, _) =
                match assembly.TypesByName.Value.TryGetValue outermostName with
                | true, parts -> List.exists isDefinition parts
                | _ -> List.contains outermostName assembly.AnonymousTypeNames

            match List.tryFind hasDefinition assemblies with
            | Some(_, scope) when not scope.IsLocalRef ->
                ILTypeRef.Create(scope, reference.Enclosing, reference.Name)
            | _ -> reference

        let linkType (reference: ILTypeRef) =
            match reference.Enclosing with
            | _ when not reference.Scope.IsLocalRef -> reference
            | [] -> rescope reference (fun _ -> true)
            | [ _ ] -> rescope reference _.NestedTypes.ExistsByName(reference.Name)
            | _ :: name :: _ -> rescope reference _.NestedTypes.ExistsByName(name)

        let mayBeModule (declaringType: ILType) =
            match declaringType with
            | ILType.Boxed spec -> spec.Scope.IsLocalRef && spec.Enclosing.IsEmpty && spec.GenericArgs.IsEmpty
            | _ -> false

        let linkMethod (spec: ILMethodSpec) =
            let isMethod (method: ILMethodDef) =
                method.ParameterTypes = spec.FormalArgTypes
                && method.GenericParams.Length = spec.GenericArity

            let declaringType =
                rescope spec.DeclaringType.TypeRef (fun part ->
                    List.exists isMethod (part.Methods.FindByName spec.Name))

            mkILMethSpecInTy (
                mkILNonGenericBoxedTy declaringType,
                spec.CallingConv,
                spec.Name,
                spec.FormalArgTypes,
                spec.FormalReturnType,
                spec.GenericArgs
            )

        let linkField (spec: ILFieldSpec) =
            let declaringType =
                rescope spec.DeclaringTypeRef (fun part -> not (part.Fields.LookupByName spec.Name).IsEmpty)

            mkILFieldSpecInTy (mkILNonGenericBoxedTy declaringType, spec.Name, spec.FormalType)

        let linkModuleMember instruction =
            match instruction with
            | I_call(tailCall, spec, arguments) when mayBeModule spec.DeclaringType ->
                I_call(tailCall, linkMethod spec, arguments)
            | I_ldftn spec when mayBeModule spec.DeclaringType -> I_ldftn(linkMethod spec)
            | I_ldsfld(volatility, spec) when mayBeModule spec.DeclaringType ->
                I_ldsfld(volatility, linkField spec)
            | I_stsfld(volatility, spec) when mayBeModule spec.DeclaringType ->
                I_stsfld(volatility, linkField spec)
            | I_ldsflda spec when mayBeModule spec.DeclaringType -> I_ldsflda(linkField spec)
            | _ -> instruction

        if dependencies.IsEmpty then
            definition
        else
            { definition with
                TypeDefs =
                    mkILTypeDefs (
                        List.map (UnitTypes.mapInstructions linkModuleMember) (definition.TypeDefs.AsList())
                    )
            }
            |> Morphs.morphILTypeRefsInILModuleMemoized (fun _ -> false) linkType
            |> GeneratedTypes.grantAccess environment.Globals.ilg (List.map _.Name dependencies)
