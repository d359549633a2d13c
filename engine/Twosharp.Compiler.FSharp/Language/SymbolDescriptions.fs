/// Describes symbols for completion, signature help and the Docs panel.
module Twosharp.Compiler.FSharp.Language.SymbolDescriptions

open System.Text
open FSharp.Compiler.Symbols
open Twosharp.Compiler.FSharp.Driver
open Twosharp.Compiler.Protocol

type Description =
    {
        Signature: string
        Parameters: SignatureParameter list
        /// Null for one of the user's symbols.
        DocumentationId: string
        /// Null for a library symbol.
        DocumentationXml: string
    }

let private displayContext = FSharpDisplayContext.Empty.WithShortTypeNames true

let private formatType (symbolType: FSharpType) = symbolType.Format displayContext

/// Returns the type for a constructor, and any other symbol as it is.
let replaceConstructorWithType (symbol: FSharpSymbol) : FSharpSymbol =
    match symbol with
    | :? FSharpMemberOrFunctionOrValue as value when value.IsConstructor ->
        match value.DeclaringEntity with
        | Some entity -> entity
        | None -> symbol
    | _ -> symbol

let private getEntityKind (entity: FSharpEntity) =
    if entity.IsNamespace then "namespace"
    elif entity.IsFSharpModule then "module"
    elif entity.IsInterface then "interface"
    elif entity.IsEnum then "enum"
    elif entity.IsDelegate then "delegate"
    elif entity.IsValueType then "struct"
    else "class"

let private getMemberKind (value: FSharpMemberOrFunctionOrValue) =
    if value.IsProperty || value.IsPropertyGetterMethod || value.IsPropertySetterMethod then
        "property"
    elif value.IsEvent then
        "event"
    elif value.IsConstructor then
        "class"
    elif value.IsMember then
        "method"
    elif SymbolInternals.isParameter value then
        "parameter"
    elif value.IsFunction then
        "method"
    elif value.LiteralValue.IsSome then
        "constant"
    else
        "local"

/// Returns one of the protocol's symbol kinds.
let getKind (symbol: FSharpSymbol) =
    match symbol with
    | :? FSharpEntity as entity -> getEntityKind entity
    | :? FSharpMemberOrFunctionOrValue as value -> getMemberKind value
    | :? FSharpField as field when field.IsLiteral ->
        if field.DeclaringEntity |> Option.exists _.IsEnum then
            "enumMember"
        else
            "constant"
    | :? FSharpField -> "field"
    | :? FSharpUnionCase
    | :? FSharpActivePatternCase -> "enumMember"
    | :? FSharpGenericParameter -> "typeParameter"
    | _ -> "parameter"

let private formatEntity (entity: FSharpEntity) =
    let typeParameters () =
        match [ for parameter in entity.GenericParameters -> "'" + parameter.DisplayName ] with
        | [] -> ""
        | names -> "<" + String.concat ", " names + ">"

    if entity.IsNamespace then
        "namespace " + entity.DisplayName
    elif entity.IsFSharpModule then
        "module " + entity.DisplayName
    elif entity.IsFSharpExceptionDeclaration then
        "exception " + entity.DisplayName
    elif entity.IsFSharpAbbreviation then
        "type "
        + entity.DisplayName
        + typeParameters ()
        + " = "
        + formatType entity.AbbreviatedType
    else
        "type " + entity.DisplayName + typeParameters ()

/// Collects a signature's text and the offsets of its parameters.
type private SignatureBuilder() =
    let text = StringBuilder()
    let parameters = ResizeArray<SignatureParameter>()

    member _.Append(part: string) = text.Append part |> ignore

    member builder.AppendParameters(separator: string, namesAndTexts: (string * string) seq) =
        for index, (name, parameterText) in Seq.indexed namesAndTexts do
            if index > 0 then
                builder.Append separator

            parameters.Add(SignatureParameter(name, text.Length, text.Length + parameterText.Length))
            builder.Append parameterText

    member _.Result = text.ToString(), List.ofSeq parameters

let private formatNamedType (name: string option) (valueType: FSharpType) =
    let needsParentheses =
        not valueType.IsAbbreviation
        && (valueType.IsFunctionType || valueType.IsTupleType)

    let typeText =
        if needsParentheses then
            "(" + formatType valueType + ")"
        else
            formatType valueType

    match name with
    | Some name -> name + ": " + typeText
    | None -> typeText

let private formatParameter (parameter: FSharpParameter) =
    if not parameter.IsOptionalArg then
        formatNamedType parameter.Name parameter.Type
    elif
        parameter.Type.HasTypeDefinition
        && parameter.Type.TypeDefinition.DisplayName = "option"
    then
        "?" + formatNamedType parameter.Name parameter.Type.GenericArguments[0]
    else
        "?" + formatNamedType parameter.Name parameter.Type

let private getParameterName (parameter: FSharpParameter) = defaultArg parameter.Name ""

/// Whether the arguments of `value` are written in one pair of parentheses.
let hasTupledParameters (value: FSharpMemberOrFunctionOrValue) =
    value.CurriedParameterGroups.Count = 1
    && (value.IsMember || value.CurriedParameterGroups[0].Count > 1)

let private appendMember (builder: SignatureBuilder) (value: FSharpMemberOrFunctionOrValue) =
    let groups = value.CurriedParameterGroups

    if value.IsProperty || value.IsPropertyGetterMethod then
        builder.Append(value.DisplayName + ": " + formatType value.ReturnParameter.Type)
    elif groups.Count = 0 || value.IsEvent then
        builder.Append(
            (if value.IsMutable then "mutable " else "")
            + value.DisplayName
            + ": "
            + formatType value.FullType
        )
    elif hasTupledParameters value then
        let parameters =
            groups[0]
            |> Seq.filter (fun parameter -> parameter.Name.IsSome || formatType parameter.Type <> "unit")

        builder.Append((replaceConstructorWithType value).DisplayName + "(")

        builder.AppendParameters(
            ", ",
            [
                for parameter in parameters -> getParameterName parameter, formatParameter parameter
            ]
        )

        builder.Append(
            if value.IsConstructor then
                ")"
            else
                "): " + formatType value.ReturnParameter.Type
        )
    else
        let formatGroup (group: FSharpParameter seq) =
            if Seq.isEmpty group then
                "", "unit"
            else
                getParameterName (Seq.head group), group |> Seq.map formatParameter |> String.concat " * "

        builder.Append(value.DisplayName + ": ")
        builder.AppendParameters(" -> ", Seq.map formatGroup groups)
        builder.Append(" -> " + formatType value.ReturnParameter.Type)

let private appendUnionCase (builder: SignatureBuilder) (case: FSharpUnionCase) =
    let formatField (field: FSharpField) =
        field.Name, formatNamedType (if field.IsNameGenerated then None else Some field.Name) field.FieldType

    builder.Append(case.DisplayName + (if case.HasFields then " of " else ""))
    builder.AppendParameters(" * ", Seq.map formatField case.Fields)

let private formatSignature (symbol: FSharpSymbol) =
    let builder = SignatureBuilder()

    match symbol with
    | :? FSharpEntity as entity -> builder.Append(formatEntity entity)
    | :? FSharpMemberOrFunctionOrValue as value -> appendMember builder value
    | :? FSharpUnionCase as case -> appendUnionCase builder case
    | :? FSharpField as field -> builder.Append(field.DisplayName + ": " + formatType field.FieldType)
    | :? FSharpParameter as parameter -> builder.Append(formatParameter parameter)
    | :? FSharpActivePatternCase as case ->
        builder.Append(case.DisplayName + ": " + formatType case.Group.OverallType)
    | _ -> builder.Append symbol.DisplayName

    builder.Result

/// Returns where the user's code declares `symbol`, or None for a library symbol.
let tryGetDeclaration (symbol: FSharpSymbol) =
    symbol.DeclarationLocation |> Option.filter SourcePaths.isInProject

let private getDocumentation (symbol: FSharpSymbol) =
    match symbol with
    | :? FSharpEntity as entity when entity.IsNamespace -> None
    | :? FSharpEntity as entity -> Some(lazy entity.XmlDocSig, lazy entity.XmlDoc)
    | :? FSharpMemberOrFunctionOrValue as value -> Some(lazy value.XmlDocSig, lazy value.XmlDoc)
    | :? FSharpUnionCase as case -> Some(lazy case.XmlDocSig, lazy case.XmlDoc)
    | :? FSharpField as field -> Some(lazy field.XmlDocSig, lazy field.XmlDoc)
    | :? FSharpActivePatternCase as case -> Some(lazy case.XmlDocSig, lazy case.XmlDoc)
    | _ -> None

let describe (symbol: FSharpSymbol) =
    let signature, parameters = formatSignature symbol

    let id, xml =
        match getDocumentation symbol, tryGetDeclaration symbol with
        | Some(Lazy id, _), None when id <> "" -> id, null
        | Some(_, Lazy(FSharpXmlDoc.FromXmlText comment)), Some _ when not comment.IsEmpty ->
            null, comment.GetXmlText()
        | _ -> null, null

    {
        Signature = signature
        Parameters = parameters
        DocumentationId = id
        DocumentationXml = xml
    }
