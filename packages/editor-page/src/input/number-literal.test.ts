import { EditorState } from '@codemirror/state';
import { expect, test } from 'vitest';

import { LANGUAGE_SUPPORT } from '../languages/language-support';
import { findNumberLiteral, separateSign, stepNumberLiteral } from './number-literal';

test.each([
  ['9', 1, '10'],
  ['1', -3, '-2'],
  ['-1', 1, '0'],
  ['0.1', 2, '0.3'],
  ['0.05f', -10, '-0.05f'],
  ['1.50m', 50, '2.00m'],
  ['1u', -5, '0u'],
  ['9007199254740993L', 1, '9007199254740994L'],
])('%s stepped by %i is %s', (literal, stepCount, expected) => {
  expect(stepNumberLiteral(literal, stepCount)).toBe(expected);
});

test.each([
  ['x = -4|2;', '-42'],
  ['return -4|2;', '-42'],
  ['x = a-4|2;', '42'],
  ['x = a -4|2;', '42'],
  ['x = f(a) - |1.5f;', '1.5f'],
  ['x = "4|2";', null],
  ['x = a4|2;', null],
  ['x = 0x4|2;', null],
])('the literal at the cursor of %j is %j', (source, expected) => {
  const state = EditorState.create({ doc: source.replace('|', ''), extensions: LANGUAGE_SUPPORT.csharp });
  const range = findNumberLiteral(state, source.indexOf('|'));
  expect(range && state.sliceDoc(range.from, range.to)).toBe(expected);
});

test.each([
  ['max a -|1', '-1'],
  ['a-|1', '1'],
  ['a - |1', '1'],
])('in F#, the literal at the cursor of %j is %j', (source, expected) => {
  const state = EditorState.create({ doc: source.replace('|', ''), extensions: LANGUAGE_SUPPORT.fsharp });
  const { from, to } = findNumberLiteral(state, source.indexOf('|'));
  expect(state.sliceDoc(from, to)).toBe(expected);
});

test.each([
  ['a+', '-1', ' -1'],
  ['let n=', '-1', ' -1'],
  ['a-', '-1', ' -1'],
  ['a+', '1', '1'],
  ['f(', '-1', '-1'],
  ['', '-1', '-1'],
])('after %j, %s is written as %j', (textBefore, literal, expected) => {
  expect(separateSign(EditorState.create({ doc: textBefore }), textBefore.length, literal)).toBe(expected);
});
