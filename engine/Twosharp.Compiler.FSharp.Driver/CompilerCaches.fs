namespace Twosharp.Compiler.FSharp.Driver

open System.Collections
open System.Reflection
open FSharp.Compiler
open FSharp.Compiler.TcGlobals

/// The compiler's tables that gain entries for each version of a type or a closure, and never evict one.
type internal CompilerCaches(globals: TcGlobals) =
    [<Literal>]
    let MaximumEntryCount = 5000

    let anyMember =
        BindingFlags.Instance
        ||| BindingFlags.Static
        ||| BindingFlags.Public
        ||| BindingFlags.NonPublic

    let getField name (owner: obj) =
        owner.GetType().GetField(name, anyMember).GetValue owner

    let getModuleValue (moduleName: string) name =
        typeof<TcGlobals>.Assembly.GetType(moduleName).GetProperty(name, anyMember).GetValue null

    let applyToGlobals (getCache: obj) =
        getCache.GetType().GetMethod("Invoke").Invoke(getCache, [| globals |])

    let tables =
        [
            getModuleValue "FSharp.Compiler.TypeRelations" "getTypeSubsumptionCache"
            |> applyToGlobals
            |> getField "store"
            OverloadResolutionCache.getOverloadResolutionCache globals |> getField "store"
            globals.CompilerGlobalState.Value.StableNameGenerator |> getField "niceNames"
            getModuleValue "FSharp.Compiler.AbstractIL.IL" "memoizeNamespaceRightTable"
        ]
        |> List.map unbox<IDictionary>

    /// Clears the tables that have grown large. No unit may be in the middle of a phase.
    member _.Trim() =
        for table in tables do
            if table.Count > MaximumEntryCount then
                table.Clear()
