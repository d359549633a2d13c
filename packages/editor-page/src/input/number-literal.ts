import type { EditorState } from '@codemirror/state';

import { getTokenAt } from '../languages/syntax';

const DECIMAL_LITERAL = /^(-?)(\d+)(?:\.(\d+))?([fFdDmMlLuUysI]{0,2})$/;

/** Returns true for a minus at `offset` that has no operand on its left. */
function isMinusSign(state: EditorState, offset: number): boolean {
  if (offset < 0 || state.sliceDoc(offset, offset + 1) !== '-') return false;
  const { from, text } = state.doc.lineAt(offset);
  const textBefore = text.slice(0, offset - from).trimEnd();
  if (textBefore === '' || getTokenAt(state, from + textBefore.length, -1).name === 'keyword') return true;
  const hasSpaceBefore = from + textBefore.length < offset;
  if (hasSpaceBefore && state.languageDataAt<boolean>('isSpacedMinusSign', offset)[0]) return true;
  return /[=([{,;:<>+*/%?|&]$/.test(textBefore);
}

/** Returns the range of the decimal literal at `offset`, with its minus sign unless that is a subtraction. */
export function findNumberLiteral(state: EditorState, offset: number): { from: number; to: number } | null {
  const token = [getTokenAt(state, offset, -1), getTokenAt(state, offset, 1)].find(
    ({ name }) => name === 'number',
  );
  if (!token || !DECIMAL_LITERAL.test(state.sliceDoc(token.from, token.to))) return null;
  const hasSign = isMinusSign(state, token.from - 1);
  return { from: hasSign ? token.from - 1 : token.from, to: token.to };
}

/** Adds `stepCount` units of the last digit to `literal`, keeping its precision and its suffix. */
export function stepNumberLiteral(literal: string, stepCount: number): string {
  const [, sign = '', whole = '0', fraction = '', suffix = ''] = DECIMAL_LITERAL.exec(literal) ?? [];
  const value = BigInt(sign + whole + fraction) + BigInt(stepCount);
  if (value < 0n && /u/i.test(suffix)) return `0${suffix}`;
  const digits = (value < 0n ? -value : value).toString().padStart(fraction.length + 1, '0');
  const pointIndex = digits.length - fraction.length;
  const number = fraction ? `${digits.slice(0, pointIndex)}.${digits.slice(pointIndex)}` : digits;
  return `${value < 0n ? '-' : ''}${number}${suffix}`;
}

/** Returns the text that writes `literal` at `offset`. A sign would merge with an operator, as in `a--1` or F#'s `a+-1`. */
export function separateSign(state: EditorState, offset: number, literal: string): string {
  const followsOperator = /[-+*/%=<>|&^!.?@]/.test(state.sliceDoc(offset - 1, offset));
  return literal.startsWith('-') && followsOperator ? ` ${literal}` : literal;
}
