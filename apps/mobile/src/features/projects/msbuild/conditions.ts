const TOKEN = /'[^']*'|[=!]=|[()!]|[^\s'()=!]+/g;
const MAX_TOKEN_COUNT = 500;

/**
 * Evaluates an MSBuild condition whose properties are already expanded. It supports `==`, `!=`, `!`, `and`,
 * `or` and parentheses. A function call, such as `Exists`, is false, as is anything else.
 */
export function evaluateCondition(condition: string): boolean {
  const tokens = condition.toLowerCase().match(TOKEN) ?? [];
  if (tokens.length === 0) return true;
  if (tokens.length > MAX_TOKEN_COUNT) return false;
  let index = 0;

  function acceptToken(token: string): boolean {
    const isMatch = tokens[index] === token;
    if (isMatch) index++;
    return isMatch;
  }

  function readOperand(): string {
    const operand = (tokens[index++] ?? '').replace(/'/g, '').trim();
    if (!acceptToken('(')) return operand;
    while (index < tokens.length && !acceptToken(')')) index++;
    return 'false';
  }

  function readComparison(): boolean {
    if (acceptToken('!')) return !readComparison();
    if (acceptToken('(')) {
      const value = readDisjunction();
      acceptToken(')');
      return value;
    }
    const left = readOperand();
    if (acceptToken('==')) return left === readOperand();
    if (acceptToken('!=')) return left !== readOperand();
    return left === 'true';
  }

  function readConjunction(): boolean {
    let value = readComparison();
    while (acceptToken('and')) value = readComparison() && value;
    return value;
  }

  function readDisjunction(): boolean {
    let value = readConjunction();
    while (acceptToken('or')) value = readConjunction() || value;
    return value;
  }

  return readDisjunction();
}
