/// Divides a program into a chain of assemblies, so that an edit writes, instruments and loads only a small one.
module internal Twosharp.Compiler.FSharp.Driver.AssemblyLayout

open FSharp.Compiler.AbstractIL.IL
open Twosharp.Instrumentation

/// Below this many characters, writing unchanged code again costs less than another assembly.
[<Literal>]
let private MinimumUnchangedLength = 500

/// An assembly ends with the file that brings it to this many characters.
[<Literal>]
let private FileAssemblyLength = 6000

/// With more boundaries from earlier edits than this, only those around the latest edit remain.
[<Literal>]
let private MaximumEditBoundaryCount = 6

/// Instrumentation sees one assembly at a time, which is too little after some library calls.
let rec private needsWholeInstrumentation (typeDefinition: ILTypeDef) =
    let isSuchCall instruction =
        match instruction with
        | I_call(_, callee, _)
        | I_callvirt(_, callee, _) ->
            Instrumenter.NeedsWholeProgram(callee.MethodRef.DeclaringTypeRef.Name, callee.Name)
        | _ -> false

    let hasSuchCall (method: ILMethodDef) =
        method.Code |> Option.exists (fun code -> Array.exists isSuchCall code.Instrs)

    Array.exists hasSuchCall (typeDefinition.Methods.AsArray())
    || Array.exists needsWholeInstrumentation (typeDefinition.NestedTypes.AsArray())

/// Reflection and quotations can tell that the program, and a module's class, are in several assemblies.
let private mayNoticeDivision =
    Mentions.containsAny
        [
            "Assembl"
            ".Module"
            ".Source"
            "Type.GetType"
            "FullName"
            "DeclaringType"
            "ReflectedType"
            "IsByRefLike"
            "<@"
            "ReflectedDefinition"
            "Quotations"
            ".Quote"
            "query"
            "Queryable"
            "Linq.Expressions"
        ]

/// `newUnits` are those of `units` that have not been in a divided program before.
let private canDivide (units: ProgramUnit[]) (newUnits: ProgramUnit list) =
    let rec containsEnum (typeDefinition: ILTypeDef) =
        typeDefinition.IsEnum
        || Array.exists containsEnum (typeDefinition.NestedTypes.AsArray())

    let declaresEnum =
        lazy
            (units
             |> Array.exists (fun unit -> List.exists containsEnum unit.Node.Generated.Value.Types))

    // Constants and attribute arguments name types and enums in a form that is not linked.
    let mayNameType (attributes: string) =
        Mentions.containsAny [ "typeof"; "typedefof" ] attributes
        || (Mentions.containsAny [ "Literal"; "("; "." ] attributes && declaresEnum.Value)

    let getAttributeLists (text: string) =
        [ for rest in Array.tail (text.Split "[<") -> Array.head (rest.Split ">]") ]

    let needsOneAssembly (unit: ProgramUnit) =
        let text = unit.Node.Source.Text

        mayNoticeDivision text
        || List.exists mayNameType (getAttributeLists text)
        || List.exists needsWholeInstrumentation unit.Node.Generated.Value.Types

    not (List.exists needsOneAssembly newUnits)

/// Returns the units of each assembly. `previous` holds the code of each assembly of the last build.
let divideProgram (previous: GeneratedUnit list list) (units: ProgramUnit[]) =
    // A boundary is the index of the first unit of an assembly.
    let offsets =
        units |> Array.scan (fun offset unit -> offset + unit.Node.Source.Text.Length) 0

    let previousCode = previous |> List.concat |> Array.ofList

    let isUnchanged index =
        Array.tryItem index previousCode = Some units[index].Node.Generated.Value

    let changedIndexes = List.filter (isUnchanged >> not) [ 0 .. units.Length - 1 ]

    let addFileBoundary boundaries index =
        let isLong = offsets[index] - offsets[List.head boundaries] >= FileAssemblyLength

        if isLong && units[index - 1].Node.Source.EndsFile then
            index :: boundaries
        else
            boundaries

    let fixedBoundaries =
        units.Length :: List.fold addFileBoundary [ 0 ] [ 1 .. units.Length - 1 ]

    let keptBoundaries =
        previous
        |> List.scan (fun index code -> index + code.Length) 0
        |> List.except fixedBoundaries
        |> List.filter (fun index -> index < units.Length && (isUnchanged (index - 1) || isUnchanged index))

    let addEditBoundaries boundaries =
        if changedIndexes.IsEmpty then
            boundaries
        else
            let start, finish = changedIndexes.Head, List.last changedIndexes + 1

            let previousBoundary =
                boundaries |> List.filter (fun index -> index <= start) |> List.max

            let nextBoundary =
                boundaries |> List.filter (fun index -> index >= finish) |> List.min

            [
                yield! boundaries
                if offsets[start] - offsets[previousBoundary] >= MinimumUnchangedLength then
                    start
                if offsets[nextBoundary] - offsets[finish] >= MinimumUnchangedLength then
                    finish
            ]

    let boundaries =
        match addEditBoundaries (fixedBoundaries @ keptBoundaries) with
        | all when all.Length - fixedBoundaries.Length > MaximumEditBoundaryCount ->
            addEditBoundaries fixedBoundaries
        | all -> all

    let assemblies =
        [
            for start, finish in List.pairwise (List.sort boundaries) ->
                List.ofArray units[start .. finish - 1]
        ]

    let newUnits =
        if previous.Length > 1 then
            [ for index in changedIndexes -> units[index] ]
        else
            List.ofArray units

    if assemblies.Length = 1 || canDivide units newUnits then
        assemblies
    else
        [ List.ofArray units ]
