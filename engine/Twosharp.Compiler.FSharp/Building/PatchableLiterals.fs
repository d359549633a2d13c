namespace Twosharp.Compiler.FSharp.Building

open System
open System.Globalization
open System.Text.RegularExpressions
open FSharp.Compiler.Symbols
open FSharp.Compiler.Syntax
open FSharp.Compiler.Text
open Twosharp.Compiler.FSharp.Driver

/// A literal that the compiler certainly loads as written, and on whose value nothing else depends.
type PatchableLiteral =
    {
        Range: range
        Value: obj
        /// The top-level declaration that holds the literal.
        DeclarationRange: range
    }

module PatchableLiterals =
    let private integerPattern = Regex @"^-?[0-9]{1,9}$"
    let private floatPattern = Regex @"^-?[0-9]{1,15}\.[0-9]{0,15}$"
    let private stringPattern = Regex "^\"[^\"\\\\]*\"$"
    let private formatSpecifierPattern = Regex "%[^A-Za-z%]*[A-Za-z%]?"

    /// Returns the value of `text` if that can stand wherever `literal` stands.
    let tryParseReplacement (literal: PatchableLiteral) (text: string) : obj option =
        let getFormatSpecifiers (value: string) =
            [ for specifier in formatSpecifierPattern.Matches value -> specifier.Value ]

        match literal.Value with
        | :? int when integerPattern.IsMatch text -> Some(Int32.Parse(text, CultureInfo.InvariantCulture))
        | :? float when floatPattern.IsMatch text -> Some(Double.Parse(text, CultureInfo.InvariantCulture))
        | :? string as oldValue when
            stringPattern.IsMatch text
            && getFormatSpecifiers text = getFormatSpecifiers ("\"" + oldValue + "\"")
            ->
            Some text[1 .. text.Length - 2]
        | _ -> None

    let private tryGetValue constant : obj option =
        match constant with
        // A comparison with zero compiles to a branch without an operand.
        | SynConst.Int32 value when value <> 0 -> Some value
        | SynConst.Double value -> Some value
        | SynConst.String(value, SynStringKind.Regular, _) -> Some value
        | _ -> None

    /// Whether the optimizer might know the value of `expression`, or inline it if it is a function.
    let rec private mayBeConstant (findSymbol: Ident list -> FSharpSymbol option) (expression: SynExpr) =
        let isConstantName name =
            match findSymbol name with
            | Some(:? FSharpMemberOrFunctionOrValue as value) ->
                value.LiteralValue.IsSome
                || value.InlineAnnotation = FSharpInlineAnnotation.AlwaysInline
                || value.InlineAnnotation = FSharpInlineAnnotation.AggressiveInline
            | Some(:? FSharpField as field) -> field.IsLiteral
            | Some(:? FSharpUnionCase) -> false
            | _ -> true

        match expression with
        | SynExpr.Paren(expr = inner)
        | SynExpr.Typed(expr = inner)
        | SynExpr.TypeApp(expr = inner) -> mayBeConstant findSymbol inner
        | SynExpr.Tuple(exprs = items) -> List.exists (mayBeConstant findSymbol) items
        | SynExpr.App(isInfix = true; argExpr = operand) -> mayBeConstant findSymbol operand
        | SynExpr.App(funcExpr = applied; argExpr = argument) ->
            mayBeConstant findSymbol applied && mayBeConstant findSymbol argument
        | SynExpr.Ident name -> isConstantName [ name ]
        | SynExpr.LongIdent(longDotId = name) -> isConstantName name.LongIdent
        | SynExpr.DotGet _
        | SynExpr.DotIndexedGet _
        | SynExpr.ArrayOrListComputed _
        | SynExpr.Record _ -> false
        | _ -> true

    /// `path` lists the ancestors of a literal, innermost first.
    let rec private isLoadedAsWritten findSymbol (path: SyntaxNode list) =
        match path with
        // More than five constants for a parameter array are compiled into a data block.
        | SyntaxNode.SynExpr(SynExpr.Tuple(exprs = items)) :: _ when items.Length > 5 -> false
        | SyntaxNode.SynExpr(SynExpr.Paren _ | SynExpr.Typed _ | SynExpr.Tuple _ | SynExpr.Sequential _) :: outer ->
            isLoadedAsWritten findSymbol outer
        // A shift masks its constant count.
        | SyntaxNode.SynExpr(SynExpr.App(
            funcExpr = SynExpr.App(funcExpr = SynExpr.LongIdent(longDotId = operator)))) :: _ when
            operator.LongIdent.Head.idText.EndsWith "Shift"
            ->
            false
        | SyntaxNode.SynExpr(SynExpr.App _ as inner) :: (SyntaxNode.SynExpr(SynExpr.App(funcExpr = applied)) :: _ as outer) when
            obj.ReferenceEquals(inner, applied)
            ->
            isLoadedAsWritten findSymbol outer
        | SyntaxNode.SynExpr(SynExpr.App _ as application) :: _ -> not (mayBeConstant findSymbol application)
        // The bounds of a range and the items of an array are compiled into counts and data blocks.
        | SyntaxNode.SynExpr(SynExpr.ArrayOrListComputed(isArray = isArray)) :: _ -> not isArray
        | SyntaxNode.SynExpr(SynExpr.Record _ | SynExpr.AnonRecd _ | SynExpr.New _ | SynExpr.IfThenElse _ | SynExpr.Lambda _) :: _
        | SyntaxNode.SynExpr(SynExpr.LongIdentSet _ | SynExpr.Set _ | SynExpr.DotSet _ | SynExpr.YieldOrReturn _) :: _
        | SyntaxNode.SynMatchClause _ :: _
        | SyntaxNode.SynBinding(SynBinding(headPat = SynPat.Named _ | SynPat.LongIdent _)) :: _ -> true
        | _ -> false

    /// The code of an inline function and the value of a `[<Literal>]` are copied to where they are used.
    let private isCopiedElsewhere node =
        match node with
        | SyntaxNode.SynBinding(SynBinding(isInline = isInline; attributes = attributeLists)) ->
            isInline
            || attributeLists
               |> List.collect _.Attributes
               |> List.exists (fun attribute ->
                   (List.last attribute.TypeName.LongIdent).idText <> "EntryPoint")
        | _ -> false

    let private isFunction node =
        match node with
        | SyntaxNode.SynBinding(SynBinding(headPat = SynPat.LongIdent(argPats = SynArgPats.Pats(_ :: _)))) ->
            true
        | _ -> false

    /// Returns the literal that ends with `token`, if it can be patched. `isEager` is false for a lazily
    /// initialized file, whose top-level constants are also compiled into their getters.
    let tryFind (program: CheckedProgram) (file: ParsedFile) isEager (token: CodeToken) =
        let tokenEnd = Position.mkPos token.Start.Line token.EndColumn

        let findSymbol (name: Ident list) =
            let nameEnd = (List.last name).idRange.End

            let region = program.GetRegion(file.Path, nameEnd.Line)

            region.Results.GetSymbolUseAtLocation(
                nameEnd.Line - region.LineShift,
                nameEnd.Column,
                file.GetLine nameEnd.Line,
                List.map (fun (part: Ident) -> part.idText) name
            )
            |> Option.map _.Symbol

        let findConstant path node =
            match node with
            | SyntaxNode.SynExpr(SynExpr.Const(constant, range)) when Position.posEq range.End tokenEnd ->
                Some(constant, range, path)
            | _ -> None

        match (token.Start, file.Tree) ||> ParsedInput.tryPickLast findConstant with
        | Some(constant, range, path) when
            (isEager || List.exists isFunction path)
            && not (List.exists isCopiedElsewhere path)
            && isLoadedAsWritten findSymbol path
            ->
            tryGetValue constant
            |> Option.map (fun value ->
                {
                    Range = range
                    Value = value
                    DeclarationRange = (path |> List.find _.IsSynModule).Range
                })
        | _ -> None
