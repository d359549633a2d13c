namespace Twosharp.Compiler.FSharp.Driver

open System
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Syntax
open FSharp.Compiler.SyntaxTrivia

/// With the units before it, this determines a unit's compiled form.
type internal UnitSource =
    {
        Path: string
        Text: string
        Role: FileRole
        Kind: UnitKind
        /// None for a whole file.
        Group: DeclarationGroup option
        /// In older language versions, a directive also applies to the lines above it.
        WarningDirectives: string list
    }

/// The compiler's state after a sequence of units. Each node remembers the unit that last followed it, so the
/// nodes form a chain that a later request follows for as long as its source is the same.
[<ReferenceEquality>]
type internal UnitNode =
    {
        Source: UnitSource
        Unit: CheckedUnit
        Index: int
        FirstLine: int
        LastLine: int
        /// Whether this unit or an earlier one has an error.
        HasErrors: bool
        /// Whether this unit or an earlier one was recovered from a file with syntax errors.
        IsRecovered: bool
        Generated: Lazy<GeneratedUnit>
        Successors: Successors
    }

/// A project file before the last one is a whole unit in builds, and divided for completion. Each has a slot.
and [<ReferenceEquality>] internal Successors =
    {
        NextFile: UnitNode option ref
        NextGroup: UnitNode option ref
    }

    static member Create() =
        {
            NextFile = ref None
            NextGroup = ref None
        }

type internal CheckOptions =
    {
        /// False checks each file as one unit, as the command-line compiler does.
        DividesLastFile: bool
        /// The check ends with the unit that holds this line of the last file. Later code does not take part
        /// in its inference.
        LastLine: int option
        /// Receives the nodes so far, last first, before the check of a unit that follows an error.
        OnErrors: UnitNode list -> unit
    }

/// Checks programs, reusing the units that the previous program started with.
type internal UnitCache(environment: BuildEnvironment) =
    let firstNodes = Successors.Create()

    let getSuccessors (nodes: UnitNode list) =
        match nodes with
        | previous :: _ -> previous.Successors
        | [] -> firstNodes

    let getWarningDirectives (file: ParsedFile) =
        let trivia =
            match file.Tree with
            | ParsedInput.ImplFile input -> input.Trivia
            | ParsedInput.SigFile input -> input.Trivia

        [
            for WarnDirectiveTrivia.Nowarn range | WarnDirectiveTrivia.Warnon range in trivia.WarnDirectives ->
                file.Source.GetLineString(range.StartLine - 1)
        ]

    let createNode
        (nodes: UnitNode list)
        state
        (file: ParsedFile)
        (source: UnitSource)
        (tree: ParsedInput)
        (firstLine, lastLine)
        =
        let previous = List.tryHead nodes
        let hasEarlierErrors = previous |> Option.exists _.HasErrors

        let unit =
            CheckedUnit.check environment state (hasEarlierErrors || file.HasErrors) file tree

        let index = previous |> Option.fold (fun _ node -> node.Index + 1) 0

        let generate () =
            let backEnd =
                previous
                |> Option.fold (fun _ node -> node.Generated.Value.StateAfter) environment.InitialBackEnd

            let hasTailCallAttribute =
                source.Text.Contains("TailCall", StringComparison.Ordinal)

            CodeGeneration.generate
                environment
                backEnd
                source.Kind
                ("unit" + string index)
                tree
                hasTailCallAttribute
                unit

        {
            Source = source
            Unit = unit
            Index = index
            FirstLine = firstLine
            LastLine = lastLine
            HasErrors = hasEarlierErrors || unit.HasErrors
            IsRecovered = file.HasErrors || previous |> Option.exists _.IsRecovered
            Generated = lazy generate ()
            Successors = Successors.Create()
        }

    /// Returns the node in `slot` if `isReusable` accepts it, and otherwise stores a new one there.
    let getOrCreateNode options nodes (slot: UnitNode option ref) (file: ParsedFile) isReusable create =
        match slot.Value with
        | Some node when
            (file.HasErrors || not node.IsRecovered || List.exists _.IsRecovered nodes)
            && isReusable node
            ->
            node
        | _ ->
            if nodes |> List.tryHead |> Option.exists _.HasErrors then
                options.OnErrors nodes

            let node = create ()
            slot.Value <- Some node
            node

    let getStateAfter (nodes: UnitNode list) =
        nodes
        |> List.tryHead
        |> Option.fold (fun _ node -> node.Unit.StateAfter) environment.InitialState

    let checkWholeFile options nodes (file: ParsedFile) tree source =
        getOrCreateNode
            options
            nodes
            (getSuccessors nodes).NextFile
            file
            (fun node -> node.Source = source)
            (fun () -> createNode nodes (getStateAfter nodes) file source tree (1, Int32.MaxValue))
        :: nodes

    let checkGroups options earlierNodes (file: ParsedFile) (outline: ModuleOutline) wholeSource =
        let lastLine = defaultArg options.LastLine Int32.MaxValue

        let getSource group =
            { wholeSource with
                Text = outline.GetText group
                Group = Some group
            }

        let tryExtend (node: UnitNode) group =
            if options.LastLine.IsSome && node.LastLine >= lastLine then
                None
            else
                outline.TryExtendToMention(group, node.Unit.UnresolvedNames)

        let isReusable (node: UnitNode) =
            node.Source.Group
            |> Option.exists (fun group ->
                outline.IsGroup group
                && node.Source = getSource group
                && node.LastLine = outline.GetLastLine group
                && (tryExtend node group).IsNone)

        let rec checkGroup nodes state group =
            let lines = outline.GetFirstLine group, outline.GetLastLine group

            let node =
                createNode nodes state file (getSource group) (outline.GetTree group) lines

            match tryExtend node group with
            | Some largerGroup -> checkGroup nodes state largerGroup
            | None -> node

        let rec checkFrom start nodes state =
            let node =
                getOrCreateNode options nodes (getSuccessors nodes).NextGroup file isReusable (fun () ->
                    checkGroup nodes state (outline.GetGroup(start, lastLine)))

            let nextStart = node.Source.Group.Value.End

            if nextStart = outline.DeclarationCount || node.LastLine >= lastLine then
                node :: nodes
            else
                checkFrom
                    nextStart
                    (node :: nodes)
                    (CheckedUnit.getStateForNextGroup outline.RootNamespace node.Unit)

        checkFrom 0 earlierNodes (getStateAfter earlierNodes)

    member _.Environment = environment

    member _.FirstNodes =
        List.choose id [ firstNodes.NextFile.Value; firstNodes.NextGroup.Value ]

    /// Returns the units of `files` in order.
    member _.Check(files: ParsedFile list, isScript: bool, options: CheckOptions) =
        let hasSignatures = files |> List.exists _.Tree.IsSigFile

        let checkFile (nodes, moduleNames) (file: ParsedFile) =
            let tree, moduleNames = DeduplicateParsedInputModuleName moduleNames file.Tree

            let source =
                {
                    Path = file.Path
                    Text = file.Text
                    Role = file.Role
                    Kind =
                        if file.Role.IsLast then LastFile
                        elif isScript then LoadedFile
                        else LibraryFile
                    Group = None
                    WarningDirectives = getWarningDirectives file
                }

            let hasSignature =
                hasSignatures
                && files
                   |> List.exists (fun other ->
                       other.Tree.IsSigFile
                       && other.Tree.QualifiedName.Text = file.Tree.QualifiedName.Text)

            // Later code can also solve a nullness variable, which `UnresolvedNames` does not cover.
            let canDivide =
                options.DividesLastFile
                && (file.Role.IsLast || (options.LastLine.IsSome && file = List.last files))
                && not hasSignature
                && not environment.Settings.Language.IsNullableEnabled

            match
                (if canDivide then
                     ModuleOutline.TryCreate(file, tree)
                 else
                     None)
            with
            | Some outline -> checkGroups options nodes file outline source, moduleNames
            | None -> checkWholeFile options nodes file tree source, moduleNames

        files |> List.fold checkFile ([], Map.empty) |> fst |> List.rev
