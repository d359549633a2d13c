namespace Twosharp.Compiler.FSharp.Driver

open FSharp.Compiler.TypedTree
open Twosharp.Compiler.Protocol

/// With the compiler's state before it, this determines a unit's compiled form, apart from its line numbers.
type internal UnitSource =
    {
        Path: string
        Text: string
        Role: FileRole
        Kind: UnitKind
        /// The lines on which the declarations start, counted from the unit's first line. Empty for a whole file.
        DeclarationLines: int list
        EndsFile: bool
        /// In older language versions, a directive also applies to the lines above it.
        WarningDirectives: string list
    }

    member source.IsGroup = not source.DeclarationLines.IsEmpty

/// A unit that was checked in the state after `Predecessor`.
[<ReferenceEquality>]
type internal UnitNode =
    {
        Source: UnitSource
        Predecessor: UnitNode option
        Unit: CheckedUnit
        /// The line on which the unit started when it was checked.
        FirstLine: int
        /// Whether an error in an earlier unit suppressed the final checks.
        FollowsErrors: bool
        /// Whether the unit was recovered from a file with syntax errors.
        IsRecovered: bool
        Headers: DeclarationHeader list
        Values: Lazy<(Val * string) list>
        StaticFields: StaticFieldTable
        Generated: Lazy<GeneratedUnit>
    }

/// A node at its position in one version of a program.
[<ReferenceEquality>]
type internal ProgramUnit =
    {
        Node: UnitNode
        /// The version of the unit that later units are compiled against: `Node`, or an earlier version whose
        /// signature differs only in `ChangedNames`, which no later unit mentions.
        Original: UnitNode
        ChangedNames: string list
        FirstLine: int
        LastLine: int
        FollowsErrors: bool
    }

    member unit.Path = unit.Node.Source.Path

    /// Whether this unit or an earlier one has an error.
    member unit.HasErrors = unit.FollowsErrors || unit.Node.Unit.HasErrors

    /// The number of lines by which the unit has moved down since it was checked.
    member unit.LineShift = unit.FirstLine - unit.Node.FirstLine

module internal ProgramUnits =
    /// Returns the diagnostics that `select` takes from the unit's node, at their current lines.
    let getDiagnostics (select: UnitNode -> SourceDiagnostic list) (unit: ProgramUnit) =
        [
            for diagnostic in select unit.Node ->
                let range =
                    SourceRange(
                        diagnostic.Path,
                        diagnostic.Line + unit.LineShift,
                        diagnostic.Column,
                        diagnostic.EndLine + unit.LineShift,
                        diagnostic.EndColumn
                    )

                SourceDiagnostic.Create(range, diagnostic.Severity, diagnostic.Code, diagnostic.Message)
        ]

    /// As in the check of whole files, an inference error suppresses the final checks of its file and of later ones.
    let getCheckDiagnostics (units: ProgramUnit list) =
        units
        |> List.groupBy _.Path
        |> List.collect (fun (_, fileUnits) ->
            match List.collect (getDiagnostics _.Unit.InferenceDiagnostics) fileUnits with
            | diagnostics when fileUnits.Head.FollowsErrors || Diagnostics.hasErrors diagnostics ->
                diagnostics
            | diagnostics -> diagnostics @ List.collect (getDiagnostics _.Unit.FinalDiagnostics) fileUnits)

    /// Whether a message may describe an earlier version of the program, by citing a position or by suggesting a name.
    let mayHaveStaleMessages (units: ProgramUnit list) =
        let existsAfter isStale isAffected =
            match List.skipWhile (isStale >> not) units with
            | _ :: laterUnits ->
                laterUnits
                |> List.exists (fun unit -> List.exists isAffected unit.Node.Unit.Diagnostics)
            | [] -> false

        existsAfter (fun unit -> not unit.ChangedNames.IsEmpty) _.IsError
        || existsAfter (fun unit -> unit.Original <> unit.Node) Mentions.citesPosition
