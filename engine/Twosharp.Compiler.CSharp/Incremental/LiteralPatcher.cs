using System.Globalization;
using Twosharp.Compiler.CSharp.Language;
using Twosharp.Compiler.CSharp.Sources;

namespace Twosharp.Compiler.CSharp.Incremental;

/// <summary>
/// Writes an edited literal into the last assembly. It does so only where Roslyn certainly loads the literal as
/// written, and where no type, overload or diagnostic can depend on its value.
/// </summary>
internal sealed class LiteralPatcher
{
    /// <summary>The verdict for the literal last patched, which spares binding while a number is dragged.</summary>
    private (SourceDocument Document, int Position, LiteralUse Use)? last;

    /// <param name="Type">The type that the literal is converted to.</param>
    /// <param name="AcceptsAnyValue">False where the narrower types that a number fits in may matter.</param>
    private sealed record LiteralUse(SpecialType Type, bool AcceptsAnyValue);

    public bool TryPatch(EditableProgram target, CSharpProgram program, DocumentEdit edit, TokenPair literal)
    {
        var isNegated = literal.New.Parent!.Parent.IsKind(SyntaxKind.UnaryMinusExpression);
        var expression = (ExpressionSyntax)(isNegated ? literal.New.Parent.Parent! : literal.New.Parent);
        var owner = literal
            .Old.Parent!.Ancestors()
            .First(node => node is StatementSyntax or MemberDeclarationSyntax);
        var ownNodes = owner
            .DescendantNodesAndSelf(node => node == owner || node is not StatementSyntax)
            .ToList();
        if (
            literal.Old.Value?.GetType() != literal.New.Value?.GetType()
            || ownNodes
                .OfType<LiteralExpressionSyntax>()
                .Count(other => IsSameValue(other.Token.Value, literal.Old.Value)) > 1
        )
            return false;

        var use =
            last is { } known && known.Document == edit.Old && known.Position == literal.New.SpanStart
                ? known.Use
                : FindUse(program.Compilation.GetSemanticModel(expression.SyntaxTree), expression);
        if (
            use is null
            || GetLoadedValue(literal.Old.Value, isNegated, use.Type) is not { } oldValue
            || GetLoadedValue(literal.New.Value, isNegated, use.Type) is not { } newValue
        )
            return false;
        if (
            IsSimplifiedAway(expression, literal.Old.Value) || IsSimplifiedAway(expression, literal.New.Value)
        )
            return false;
        if (
            !use.AcceptsAnyValue
            && literal is { Old.Value: int oldNumber, New.Value: int newNumber }
            && GetRangeClass(oldNumber, isNegated) != GetRangeClass(newNumber, isNegated)
        )
            return false;

        var nestedSpans = ownNodes
            .Where(node => node != owner && node is StatementSyntax)
            .Select(node => node.Span)
            .ToList();
        var (firstLine, lastLine) = (
            edit.Old.GetLineNumber(owner.SpanStart),
            edit.Old.GetLineNumber(owner.Span.End)
        );
        var isPatched = target.TryReplaceLiteral(
            edit.Old.Path,
            start =>
                start.Line >= firstLine
                && start.Line <= lastLine
                && edit.Old.GetPosition(start) is var position
                && owner.Span.Contains(position)
                && !nestedSpans.Exists(span => span.Contains(position)),
            oldValue,
            newValue
        );
        last = isPatched ? (edit.New, literal.New.SpanStart, use) : null;
        return isPatched;
    }

    private static bool IsSameValue(object? left, object? right) =>
        Convert.ToString(left, CultureInfo.InvariantCulture)
        == Convert.ToString(right, CultureInfo.InvariantCulture);

    private static object? GetLoadedValue(object? value, bool isNegated, SpecialType type)
    {
        if (value is not (int or float or double))
            return value as string;

        var number = Convert.ToDouble(value, CultureInfo.InvariantCulture);
        number =
            !isNegated ? number
            : value is int ? 0 - number
            : -number;
        return type switch
        {
            SpecialType.System_Int32 or SpecialType.System_Int64 => (object)(int)number,
            SpecialType.System_Single => (float)number,
            SpecialType.System_Double => number,
            _ => null,
        };
    }

    /// <summary>Numbers of one class convert implicitly to the same types. Zero alone converts to an enum.</summary>
    private static int GetRangeClass(int magnitude, bool isNegated) =>
        (isNegated && magnitude > 0 ? magnitude - 1 : magnitude) switch
        {
            _ when magnitude == 0 => 0,
            <= sbyte.MaxValue => 1,
            <= byte.MaxValue => 2,
            <= short.MaxValue => 3,
            <= ushort.MaxValue => 4,
            _ => 5,
        };

    /// <summary>Roslyn drops operands such as those of <c>x + 0</c>, <c>x * 1</c> and <c>x + ""</c>, even in a debug build.</summary>
    private static bool IsSimplifiedAway(ExpressionSyntax expression, object? value) =>
        expression.Parent
            is BinaryExpressionSyntax
                or AssignmentExpressionSyntax { RawKind: not (int)SyntaxKind.SimpleAssignmentExpression }
        && (
            value is 0 or ""
            || (
                value is 1
                && expression.Parent.Kind()
                    is SyntaxKind.MultiplyExpression
                        or SyntaxKind.DivideExpression
                        or SyntaxKind.MultiplyAssignmentExpression
                        or SyntaxKind.DivideAssignmentExpression
            )
        );

    private static LiteralUse? FindUse(SemanticModel model, ExpressionSyntax expression)
    {
        var enclosing = expression
            .Ancestors()
            .TakeWhile(node => node is not (StatementSyntax or MemberDeclarationSyntax))
            .ToList();
        if (enclosing.Exists(node => MayOmitOperand(model, node)))
            return null;

        var info = model.GetTypeInfo(expression);
        var isBoxed = info.ConvertedType?.SpecialType == SpecialType.System_Object;
        var type = (isBoxed ? info.Type : info.ConvertedType)?.SpecialType ?? SpecialType.None;
        bool HasSameType(ExpressionSyntax other) => model.GetTypeInfo(other).Type?.SpecialType == type;

        return expression.Parent switch
        {
            EqualsValueClauseSyntax { Parent: VariableDeclaratorSyntax or PropertyDeclarationSyntax } clause
                when model.GetDeclaredSymbol(clause.Parent!)
                    is ILocalSymbol { IsConst: false }
                        or IFieldSymbol { IsConst: false }
                        or IPropertySymbol => new(type, true),
            ReturnStatementSyntax or ArrowExpressionClauseSyntax => new(
                type,
                !expression.Ancestors().Any(node => node is AnonymousFunctionExpressionSyntax)
            ),
            AssignmentExpressionSyntax assignment when IsArithmetic(assignment.OperatorToken) => new(
                type,
                HasSameType(assignment.Left)
            ),
            BinaryExpressionSyntax binary
                when IsArithmetic(binary.OperatorToken) && HasVariableOperand(model, binary) => new(
                type,
                HasSameType(binary.Left) && HasSameType(binary.Right)
            ),
            ArgumentSyntax { Parent: BaseArgumentListSyntax list } argument
                when IsPassedDirectly(model, list, argument) => new(type, false),
            _ => null,
        };
    }

    private static bool IsArithmetic(SyntaxToken operatorToken) =>
        operatorToken.Text
            is "="
                or "+"
                or "-"
                or "*"
                or "/"
                or "%"
                or "+="
                or "-="
                or "*="
                or "/="
                or "%="
                or "<"
                or "<="
                or ">"
                or ">="
                or "=="
                or "!=";

    /// <summary>False where the literal is folded with a constant neighbour, or scaled as a pointer's offset.</summary>
    private static bool HasVariableOperand(SemanticModel model, BinaryExpressionSyntax binary)
    {
        var type = model.GetTypeInfo(binary).Type;
        if (type?.SpecialType != SpecialType.System_String)
            return type is not IPointerTypeSymbol && !model.GetConstantValue(binary).HasValue;

        var chain = binary.AncestorsAndSelf().TakeWhile(IsConcatenation).Last();
        var isConstant = chain
            .DescendantNodes(IsConcatenation)
            .Where(node => !IsConcatenation(node))
            .Select(operand =>
                model.GetConstantValue(operand).HasValue || operand is InterpolatedStringExpressionSyntax
            )
            .ToList();
        return !isConstant.Zip(isConstant.Skip(1)).Any(neighbors => neighbors.First && neighbors.Second);
    }

    private static bool IsConcatenation(SyntaxNode node) =>
        node.Kind() is SyntaxKind.AddExpression or SyntaxKind.ParenthesizedExpression;

    /// <summary>The constants of a <c>params</c> argument may be packed into a block of data.</summary>
    private static bool IsPassedDirectly(
        SemanticModel model,
        BaseArgumentListSyntax list,
        ArgumentSyntax argument
    ) =>
        list.Parent is ElementAccessExpressionSyntax access
        && model.GetTypeInfo(access.Expression).Type is IArrayTypeSymbol
            ? argument.Expression is LiteralExpressionSyntax
            : model.GetSymbolInfo(list.Parent!).Symbol is (IMethodSymbol or IPropertySymbol) and var callee
                && CallCandidates.FindParameter(callee, list.Arguments.IndexOf(argument), argument.NameColon)
                    is { IsParams: false };

    private static bool MayOmitOperand(SemanticModel model, SyntaxNode node) =>
        node switch
        {
            ConditionalExpressionSyntax conditional => model.GetConstantValue(conditional.Condition).HasValue,
            BinaryExpressionSyntax binary when !IsArithmetic(binary.OperatorToken) => model
                .GetConstantValue(binary.Left)
                .HasValue || model.GetConstantValue(binary.Right).HasValue,
            _ => node is SwitchExpressionSyntax or PatternSyntax or AttributeSyntax or ParameterSyntax,
        };
}
