namespace System.Runtime.CompilerServices

open System

/// The runtime recognises this attribute by name, and the standard library does not define it.
[<AttributeUsage(AttributeTargets.Assembly, AllowMultiple = true)>]
type IgnoresAccessChecksToAttribute(assemblyName: string) =
    inherit Attribute()
    member _.AssemblyName = assemblyName

[<assembly: IgnoresAccessChecksTo("FSharp.Compiler.Service")>]
do ()
