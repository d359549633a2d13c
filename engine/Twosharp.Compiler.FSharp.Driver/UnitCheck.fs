namespace Twosharp.Compiler.FSharp.Driver

open System
open FSharp.Compiler.ParseAndCheckInputs
open FSharp.Compiler.Syntax

/// How much of a program's last file is checked.
[<RequireQualifiedAccess>]
type CheckExtent =
    | WholeFile
    | ThroughLine of line: int
    /// Also, the code after the cursor's declaration does not take part in inference.
    | ToCursor of line: int

/// When the units after an edited one are reused, although they refer to its earlier version.
[<RequireQualifiedAccess>]
type LaterUnitReuse =
    /// Every symbol then has one identity and its current position.
    | Never
    | IfSameSignature
    /// Also if the signature differs in names that they do not mention. Their scopes then have the earlier names.
    | IfUnaffected

type internal CheckOptions =
    {
        /// False checks each file as one unit, as the command-line compiler does.
        DividesLastFile: bool
        Extent: CheckExtent
        Reuse: LaterUnitReuse
        /// Whether the IL of the units will be used.
        IsForBuild: bool
        /// Receives the units so far before the check of a unit that follows an error.
        OnErrors: ProgramUnit list -> unit
    }

    static member Create(extent, reuse) =
        {
            DividesLastFile = true
            Extent = extent
            Reuse = reuse
            IsForBuild = false
            OnErrors = ignore
        }

/// One check of a program. It takes what it can from `lastBuild`, which was successful, and from `otherChecks`.
type internal UnitCheck
    (
        environment: BuildEnvironment,
        program: ParsedProgram,
        options: CheckOptions,
        lastBuild: ProgramUnit[],
        otherChecks: ProgramUnit[] list
    ) =
    let units = ResizeArray<ProgramUnit>()
    let mutable predecessor: UnitNode option = None
    let mutable hasErrors = false

    let isInCurrentState (node: UnitNode) = node.Predecessor = predecessor

    /// The unit of the last build that the next one takes the place of.
    let tryGetBuiltUnit () =
        Array.tryItem units.Count lastBuild
        |> Option.filter (fun unit -> isInCurrentState unit.Node)

    let getOtherNodes () =
        otherChecks
        |> List.choose (Array.tryItem units.Count)
        |> List.map _.Node
        |> List.filter isInCurrentState

    let isReusable (file: ParsedFile) source firstLine (node: UnitNode) =
        node.Source = source
        && (hasErrors || not node.FollowsErrors)
        && (file.HasErrors || not node.IsRecovered)
        && (node.FirstLine = firstLine
            || not (
                program.MayCapturePositions
                || Mentions.dependsOnPositions node.Unit.Diagnostics
                || node.Headers |> List.exists _.HasInlineCode
            ))

    let createNode state (file: ParsedFile) (source: UnitSource) (tree: ParsedInput) firstLine =
        if hasErrors then
            options.OnErrors(List.ofSeq units)

        let unit =
            CheckedUnit.check environment state (hasErrors || file.HasErrors) file tree

        let headers = UnitSignature.getHeaders file tree

        let staticFields =
            match Array.tryItem units.Count lastBuild with
            | Some built when
                source.Kind = LibraryFile
                && built.Node.Source.Kind = LibraryFile
                && UnitSignature.haveSameHeaders built.Node.Headers headers
                ->
                built.Node.StaticFields
            | _ -> StaticFieldTable()

        // The node outlives this check, so its lazy values must capture no field of it.
        let environment, predecessor, unitName =
            environment, predecessor, "unit" + string units.Count

        let generate () =
            let backEnd =
                predecessor
                |> Option.fold (fun _ node -> node.Generated.Value.StateAfter) environment.InitialBackEnd

            let hasTailCallAttribute = Mentions.containsAny [ "TailCall" ] source.Text

            CodeGeneration.generate
                environment
                backEnd
                staticFields
                source.Kind
                unitName
                tree
                hasTailCallAttribute
                unit

        {
            Source = source
            Predecessor = predecessor
            Unit = unit
            FirstLine = firstLine
            FollowsErrors = hasErrors
            IsRecovered = file.HasErrors
            Headers = headers
            Values = lazy UnitSignature.describeValues environment headers unit
            StaticFields = staticFields
            Generated = lazy generate ()
        }

    /// Generates in order, because a recursion through the predecessors would use up the compiler's stack.
    let tryGenerateThrough (node: UnitNode) =
        for unit in units do
            unit.Original.Generated.Force() |> ignore

        node.Generated.Value.Code.IsSome

    /// Returns the names that differ, if the code after `endOffset` in `file` can be compiled against `original`
    /// instead of `node`.
    let tryCompare (file: ParsedFile) endOffset (original: UnitNode) (node: UnitNode) =
        let comparesCode = options.IsForBuild && not (hasErrors || node.Unit.HasErrors)

        let isMentioned names =
            // The headers include inline functions, whose code later units hold.
            node.Headers
            |> List.exists (fun header -> Mentions.containsName names 0 header.Text)
            || Mentions.containsName names endOffset file.Text
            || program.Files
               |> List.skipWhile ((<>) file)
               |> List.tail
               |> List.exists (fun later -> Mentions.containsName names 0 later.Text)

        if
            UnitSignature.haveSameHeaders original.Headers node.Headers
            && original.Source.Kind = node.Source.Kind
            && (node.Source.Kind <> LibraryFile || original.StaticFields = node.StaticFields)
            && original.Source.Path = node.Source.Path
            && original.Source.IsGroup = node.Source.IsGroup
            && not (original.Unit.IsInDirectiveScope || node.Unit.IsInDirectiveScope)
            && node.Unit.Implementation.IsSome
            && (not comparesCode || tryGenerateThrough node)
        then
            match UnitSignature.getChangedNames comparesCode original.Values.Value node.Values.Value with
            | [] -> Some []
            | names when options.Reuse.IsIfUnaffected && not (isMentioned names) -> Some names
            | _ -> None
        else
            None

    let addUnit (file: ParsedFile) (node: UnitNode) (firstLine, lastLine) endOffset isLast =
        let original, changedNames =
            match tryGetBuiltUnit () with
            | Some { Original = original } when original <> node && not isLast && not options.Reuse.IsNever ->
                match tryCompare file endOffset original node with
                | Some changedNames -> original, changedNames
                | None -> node, []
            | _ -> node, []

        units.Add
            {
                Node = node
                Original = original
                ChangedNames = changedNames
                FirstLine = firstLine
                LastLine = lastLine
                FollowsErrors = hasErrors
            }

        predecessor <- Some original
        hasErrors <- hasErrors || node.Unit.HasErrors

    let getStateForNextFile () =
        predecessor
        |> Option.fold (fun _ node -> node.Unit.StateAfter) environment.InitialState

    let checkWholeFile (file: ParsedFile) tree source =
        let node =
            [ for unit in Option.toList (tryGetBuiltUnit ()) -> unit.Node ]
            @ getOtherNodes ()
            |> List.tryFind (isReusable file source 1)
            |> Option.defaultWith (fun () -> createNode (getStateForNextFile ()) file source tree 1)

        addUnit file node (1, Int32.MaxValue) file.Text.Length (file = List.last program.Files)

    let checkGroups (file: ParsedFile) (outline: ModuleOutline) (wholeSource: UnitSource) =
        let lastLine, cursorLine =
            match options.Extent with
            | CheckExtent.WholeFile -> Int32.MaxValue, Int32.MaxValue
            | CheckExtent.ThroughLine line -> line, Int32.MaxValue
            | CheckExtent.ToCursor line -> line, line

        let getSource group =
            { wholeSource with
                Text = outline.GetText group
                DeclarationLines = outline.GetDeclarationLines group
                EndsFile = group.End = outline.DeclarationCount
            }

        /// Returns the group that starts at declaration `start` and has as many declarations as `node`.
        let tryGetGroupLike (node: UnitNode) start =
            Some
                {
                    Start = start
                    End = start + node.Source.DeclarationLines.Length
                }
            |> Option.filter outline.IsGroup

        let tryExtend (node: UnitNode) group =
            if outline.GetLastLine group >= cursorLine then
                None
            else
                outline.TryExtendToMention(group, node.Unit.UnresolvedNames)

        let tryReuse start (node: UnitNode) =
            tryGetGroupLike node start
            |> Option.filter (fun group ->
                isReusable file (getSource group) (outline.GetFirstLine group) node
                // Completion looks up the cursor's position in the results.
                && (node.FirstLine = outline.GetFirstLine group
                    || outline.GetLastLine group < cursorLine)
                && (tryExtend node group).IsNone)
            |> Option.map (fun group -> node, group)

        /// An edited group should end where the next unit of the last build now starts, or that one is not found.
        let tryGetAlignedGroup start =
            match tryGetBuiltUnit (), Array.tryItem (units.Count + 1) lastBuild with
            | Some _, Some next when not options.Extent.IsToCursor ->
                outline.GetPossibleGroups start
                |> List.tryFind (fun group ->
                    tryGetGroupLike next.Node group.End
                    |> Option.exists (fun nextGroup -> getSource nextGroup = next.Node.Source))
            | _ -> None

        let rec checkGroup state group =
            let node =
                createNode state file (getSource group) (outline.GetTree group) (outline.GetFirstLine group)

            match tryExtend node group with
            | Some largerGroup -> checkGroup state largerGroup
            | None -> node, group

        let checkEditedGroup state start =
            let alignedGroup = tryGetAlignedGroup start

            getOtherNodes ()
            |> List.choose (tryReuse start)
            |> List.tryFind (fun (_, group) ->
                alignedGroup |> Option.forall (fun aligned -> group.End >= aligned.End))
            |> Option.defaultWith (fun () ->
                checkGroup state (defaultArg alignedGroup (outline.GetGroup(start, cursorLine))))

        let rec checkFrom state start =
            let node, group =
                tryGetBuiltUnit ()
                |> Option.bind (fun built -> tryReuse start built.Node)
                |> Option.defaultWith (fun () -> checkEditedGroup state start)

            let lines = outline.GetFirstLine group, outline.GetLastLine group
            let isLast = node.Source.EndsFile || outline.GetLastLine group >= lastLine
            addUnit file node lines (outline.GetEndOffset group) isLast

            if not isLast then
                checkFrom
                    (CheckedUnit.getStateForNextGroup outline.RootNamespace predecessor.Value.Unit)
                    group.End

        checkFrom (getStateForNextFile ()) 0

    let checkFile moduleNames (file: ParsedFile) =
        let tree, moduleNames = DeduplicateParsedInputModuleName moduleNames file.Tree

        let source =
            {
                Path = file.Path
                Text = file.Text
                Role = file.Role
                Kind =
                    if file.Role.IsLast then LastFile
                    elif program.IsScript then LoadedFile
                    else LibraryFile
                DeclarationLines = []
                EndsFile = true
                WarningDirectives = file.WarningDirectives
            }

        let isOwnSignature (other: ParsedFile) =
            other.Tree.IsSigFile
            && other.Tree.QualifiedName.Text = file.Tree.QualifiedName.Text

        // Later code can also solve a nullness variable, which `UnresolvedNames` does not cover.
        let canDivide =
            options.DividesLastFile
            && (file.Role.IsLast
                || (options.Extent.IsToCursor && file = List.last program.Files))
            && not (List.exists isOwnSignature program.Files)
            && not environment.Settings.Language.IsNullableEnabled

        match
            (if canDivide then
                 ModuleOutline.TryCreate(file, tree)
             else
                 None)
        with
        | Some outline -> checkGroups file outline source
        | None -> checkWholeFile file tree source

        moduleNames

    /// Returns the units of the program in order.
    member _.Run() =
        List.fold checkFile Map.empty program.Files |> ignore
        units.ToArray()
