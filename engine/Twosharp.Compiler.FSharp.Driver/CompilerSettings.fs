namespace Twosharp.Compiler.FSharp.Driver

open FSharp.Compiler.AbstractIL.ILBinaryReader
open FSharp.Compiler.CodeAnalysis
open FSharp.Compiler.CompilerConfig
open FSharp.Compiler.CompilerOptions
open FSharp.Compiler.TcGlobals
open FSharp.Compiler.Text
open Twosharp.Compiler

/// The settings that the imported standard library depends on.
type LanguageSettings =
    {
        /// A value of the compiler's `--langversion` option.
        Version: string
        IsNullableEnabled: bool
    }

type CompilerSettings =
    {
        Language: LanguageSettings
        Defines: string list
        AssemblyName: string
    }

module internal CompilerConfiguration =
    let private fixedArguments =
        [
            "--noframework"
            "--simpleresolution"
            "--nowin32manifest"
            "--parallelcompilation-"
            "--targetprofile:netcore"
            "--target:exe"
            "--debug:portable"
            "--optimize-"
            "--tailcalls+"
            "--deterministic-"
            "--warn:3"
        ]

    /// Creates the configuration of a compiler that references the bundled assemblies `referenceNames`.
    let create (settings: CompilerSettings) (referenceNames: string seq) =
        let builder =
            TcConfigBuilder.CreateNew(
                SimulatedMSBuildReferenceResolver.getResolver (),
                BundledAssemblies.ReferenceDirectory,
                ReduceMemoryFlag.Yes,
                implicitIncludeDir = "/",
                isInteractive = false,
                isInvalidationSupported = false,
                defaultCopyFSharpCore = CopyFSharpCoreFlag.No,
                tryGetMetadataSnapshot = (fun _ -> None),
                sdkDirOverride = None,
                rangeForErrors = Range.range0,
                // The other modes evict cache entries on a background thread.
                compilationMode = CompilationMode.OneOff
            )

        let arguments =
            [
                yield! fixedArguments
                "--langversion:" + settings.Language.Version
                if settings.Language.IsNullableEnabled then
                    "--checknulls+"
                for name in referenceNames do
                    "-r:" + BundledAssemblies.GetPath name
            ]

        ApplyCommandLineArgs(builder, [], arguments) |> ignore
        builder.conditionalDefines <- settings.Defines
        TcConfig.Create(builder, validate = false)

    let getStandardReferenceNames () =
        [ "FSharp.Core"; yield! BundledAssemblies.StandardLibraryNames ]
