namespace Twosharp.Compiler.FSharp.Driver

open System
open System.Collections.Generic
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text

/// The top-level declarations from index `Start` up to, but excluding, index `End`.
[<Struct>]
type internal DeclarationGroup = { Start: int; End: int }

/// Finds where the one module or namespace of `file` can be divided into groups of declarations, such that compiling the
/// groups one after another means the same as compiling the file.
type internal ModuleOutline(file: ParsedFile, input: ParsedImplFileInput, root: SynModuleOrNamespace) =
    /// A smaller group costs more in fixed overhead than reusing it saves.
    [<Literal>]
    let MinimumGroupLength = 200

    /// A group that edits have lengthened by this many characters is divided again.
    [<Literal>]
    let MaximumGroupGrowth = 800

    let (SynModuleOrNamespace(longId = moduleName; kind = kind; decls = declarationList)) =
        root

    let rootNamespace =
        if kind.IsModule && moduleName.Length = 1 then
            None
        else
            Some moduleName.Head.idText

    let declarations = Array.ofList declarationList

    let lineOffsets = file.LineOffsets

    /// Returns the number of lines before the group that starts at declaration `index`.
    let getLineCountBefore index =
        if index = 0 then 0
        elif index = declarations.Length then lineOffsets.Length
        else declarations[index - 1].Range.EndLine

    let getOffset index =
        file.GetOffset(Position.mkPos (getLineCountBefore index + 1) 0)

    /// Returns the end of the group that reaches from `start` through the declaration at `offset`.
    let getEndAfterOffset start offset =
        let mutable index = start + 1

        while index < declarations.Length && getOffset index <= offset do
            index <- index + 1

        index

    /// The element at an index tells whether a group can end before the declaration at that index.
    let isBoundary =
        let boundaries = Array.create (declarations.Length + 1) true

        let join first last =
            Array.fill boundaries (first + 1) (last - first) false

        // Declarations of one name affect each other: a duplicate, a type and its module, a type's extension.
        let firstIndexByName = Dictionary<string, int>()

        for index, declaration in Array.indexed declarations do
            // A group consists of whole lines. `Submissions` can put a directive before code that precedes it.
            let mutable previous = index - 1

            while previous >= 0
                  && declaration.Range.StartLine <= declarations[previous].Range.EndLine do
                join previous index
                previous <- previous - 1

            for name in List.map Declarations.removeAccessorPrefix (Declarations.getNames declaration) do
                if not (firstIndexByName.TryAdd(name, index)) then
                    join firstIndexByName[name] index

        // Only the first group sees the enclosing namespace by name: see `CheckedUnit.getStateForNextGroup`.
        for name in Option.toList rootNamespace do
            let lastMention = file.Text.LastIndexOf(name, StringComparison.Ordinal)

            join 0 (getEndAfterOffset 0 lastMention - 1)

        boundaries

    let getNextBoundary index =
        Array.IndexOf(isBoundary, true, min index declarations.Length)

    member _.DeclarationCount = declarations.Length

    member _.RootNamespace = rootNamespace

    member _.IsGroup(group: DeclarationGroup) =
        group.Start < group.End
        && group.End <= declarations.Length
        && isBoundary[group.End]

    member _.GetFirstLine(group: DeclarationGroup) = getLineCountBefore group.Start + 1

    member _.GetLastLine(group: DeclarationGroup) = getLineCountBefore group.End

    member _.GetText(group: DeclarationGroup) =
        file.Text[getOffset group.Start .. getOffset group.End - 1]

    member _.GetEndOffset(group: DeclarationGroup) = getOffset group.End

    member outline.GetDeclarationLines(group: DeclarationGroup) =
        [
            for index in group.Start .. group.End - 1 ->
                declarations[index].Range.StartLine - outline.GetFirstLine group
        ]

    /// Returns a group of ordinary length that starts at declaration `start`. What is likely to stay the same
    /// gets a group of its own: a run of `open` declarations, which are slow to check, and the declarations
    /// before the one that holds `cursorLine`.
    member _.GetGroup(start: int, cursorLine: int) =
        let isHeader index =
            index < declarations.Length
            && (declarations[index].IsOpen || declarations[index].IsHashDirective)

        let rec skipHeader index =
            if isHeader index then skipHeader (index + 1) else index

        let ordinaryEnd =
            if isHeader start then
                skipHeader start
            else
                getEndAfterOffset start (getOffset start + MinimumGroupLength)

        let cursorEnd =
            if cursorLine > lineOffsets.Length then
                ordinaryEnd
            else
                max (start + 1) (getEndAfterOffset start lineOffsets[cursorLine - 1] - 1)

        {
            Start = start
            End = getNextBoundary (min ordinaryEnd cursorEnd)
        }

    /// Returns the groups that start at declaration `start` and are not much longer than an ordinary one.
    member outline.GetPossibleGroups(start: int) =
        let ordinaryEnd = outline.GetGroup(start, Int32.MaxValue).End

        [
            for index in start + 1 .. getEndAfterOffset start (getOffset ordinaryEnd + MaximumGroupGrowth) do
                if isBoundary[index] then
                    { Start = start; End = index }
        ]

    /// Returns `group` extended through the next declaration that mentions one of `names`, if there is one.
    /// The length at least doubles, so that checking a growing group again and again takes linear time.
    member _.TryExtendToMention(group: DeclarationGroup, names: string list) =
        let groupEnd = getOffset group.End

        match names |> List.choose (Mentions.tryFindName file.Text groupEnd) with
        | mentions when group.End < declarations.Length && not mentions.IsEmpty ->
            let endOffset = max (List.min mentions) (2 * groupEnd - getOffset group.Start)

            Some
                { group with
                    End = getNextBoundary (getEndAfterOffset group.End endOffset)
                }
        | _ -> None

    /// Returns a tree whose module holds only the declarations of `group`.
    member outline.GetTree(group: DeclarationGroup) =
        let (ParsedImplFileInput(fileName, isScript, name, directives, _, position, trivia, identifiers)) =
            input

        let (SynModuleOrNamespace(_, _, _, _, documentation, attributes, access, range, rootTrivia)) =
            root

        let groupRange =
            Range.mkFileIndexRange
                range.FileIndex
                (if group.Start = 0 then
                     range.Start
                 else
                     Position.mkPos (outline.GetFirstLine group) 0)
                (if group.End = declarations.Length then
                     range.End
                 else
                     declarations[group.End - 1].Range.End)

        let groupDeclarations = List.ofArray declarations[group.Start .. group.End - 1]

        let groupRoot =
            SynModuleOrNamespace(
                moduleName,
                false,
                kind,
                groupDeclarations,
                documentation,
                attributes,
                access,
                groupRange,
                rootTrivia
            )

        ParsedInput.ImplFile(
            ParsedImplFileInput(
                fileName,
                isScript,
                name,
                directives,
                [ groupRoot ],
                position,
                trivia,
                identifiers
            )
        )

    /// Returns None unless `tree`, the tree of `file`, is one non-recursive module or namespace with declarations.
    static member TryCreate(file: ParsedFile, tree: ParsedInput) =
        match tree with
        | ParsedInput.ImplFile input ->
            match input.Contents with
            | [ SynModuleOrNamespace(longId = _ :: _; isRecursive = false; decls = _ :: _) as root ] ->
                Some(ModuleOutline(file, input, root))
            | _ -> None
        | ParsedInput.SigFile _ -> None
