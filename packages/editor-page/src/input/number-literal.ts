import type { EditorState } from '@codemirror/state';

import { getTokenAt } from '../languages/syntax';

const DECIMAL_LITERAL = /^(-?)(\d+)(?:\.(\d+))?([fFdDmMlLuUysI]{0,2})$/;

/** Returns the range of the decimal literal at `offset`, with its minus sign unless that is a subtraction. */
export function findNumberLiteral(state: EditorState, offset: number): { from: number; to: number } | null {
  const token = [getTokenAt(state, offset, -1), getTokenAt(state, offset, 1)].find(
    ({ name }) => name === 'number',
  );
  if (!token || !DECIMAL_LITERAL.test(state.sliceDoc(token.from, token.to))) return null;
  const textBefore = state.sliceDoc(Math.max(state.doc.lineAt(token.from).from, token.from - 2), token.from);
  const hasSign = /(?:^|[^\w)\]-])-$/.test(textBefore);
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
