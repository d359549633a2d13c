/// Builds the scope in which a Watch expression is checked.
module internal Twosharp.Compiler.FSharp.Driver.WatchScope

open Internal.Utilities.Library
open Internal.Utilities.Library.Extras
open FSharp.Compiler.CheckDeclarations
open FSharp.Compiler.Text
open FSharp.Compiler.TypedTree

/// Returns the types, modules and namespaces that `contents` declares directly. The checked file's signature
/// will not do: it holds copies, which are other types than those of the file's values.
let rec private getEntities (contents: ModuleOrNamespaceContents) : Entity list =
    let getModule binding =
        match binding with
        | ModuleOrNamespaceBinding.Module(entity, inner) when entity.IsNamespace ->
            let members =
                Construct.NewModuleOrNamespaceType (Namespace true) (getEntities inner) []

            Some(
                Construct.NewModuleOrNamespace
                    entity.CompilationPathOpt
                    entity.Accessibility
                    entity.Id
                    entity.XmlDoc
                    []
                    (MaybeLazy.Strict members)
            )
        | ModuleOrNamespaceBinding.Module(entity, _) -> Some entity
        | ModuleOrNamespaceBinding.Binding _ -> None

    match contents with
    | TMDefs definitions -> List.collect getEntities definitions
    | TMDefRec(tycons = types; bindings = bindings) -> types @ List.choose getModule bindings
    | _ -> []

/// Returns the paths of the code that can use the private members of `entity` and of what it contains.
let rec private getPrivateScopes (entity: Entity) =
    if entity.IsModuleOrNamespace then
        entity.CompilationPath.NestedCompPath
            entity.LogicalName
            entity.ModuleOrNamespaceType.ModuleOrNamespaceKind
        :: List.collect getPrivateScopes (List.ofSeq entity.ModuleOrNamespaceType.AllEntities)
    else
        [ entity.CompilationPath.NestedCompPath entity.LogicalName ModuleOrType ]

/// Returns the state at the end of the program's last file, in which that file's declarations also have their
/// qualified names and private members are accessible.
let createState (environment: BuildEnvironment) (nodes: UnitNode list) =
    let lastUnit = (List.last nodes).Unit

    let earlierNames =
        (nodes |> List.find (fun node -> node.Source.Kind = LastFile))
            .Unit.StateBefore.TcEnvFromImpls.eNameResEnv

    let lastFileEntities =
        nodes
        |> List.filter (fun node -> node.Source.Kind = LastFile)
        |> List.choose _.Unit.Implementation
        |> List.collect (fun implementation -> getEntities implementation.Contents)

    let addEntity scope entity =
        Construct.NewModuleOrNamespaceType (Namespace true) [ entity ] []
        |> AddLocalRootModuleOrNamespace
            environment.Globals
            (environment.Imports.GetImportMap())
            Range.range0
            scope

    // Checking the last file in groups hides the root of its namespace.
    let names = lastUnit.ScopeAtEnd.eNameResEnv

    let modules =
        Map.foldBack Map.add names.eModulesAndNamespaces earlierNames.eModulesAndNamespaces

    let scope =
        { lastUnit.ScopeAtEnd with
            eNameResEnv =
                { names with
                    eModulesAndNamespaces = modules
                }
        }

    let allEntities =
        lastFileEntities @ List.ofSeq lastUnit.StateBefore.CcuSig.AllEntities

    environment.InitialState.NextStateAfterIncrementalFragment
        { List.fold addEntity scope lastFileEntities with
            eInternalsVisibleCompPaths =
                List.collect getPrivateScopes allEntities @ scope.eInternalsVisibleCompPaths
        }
