import { EditorState } from '@codemirror/state';
import { expect, test } from 'vitest';

import { LANGUAGE_SUPPORT } from '../languages/language-support';
import { findLookalikes } from './lookalike-characters';

test.each([
  ['F(“a”);', ['“', '”']],
  ['F("a”);', ['”']],
  ['var\u00a0x = 1 – 2;', ['\u00a0', '–']],
  ['F("“a”\u00a0it’s");', []],
  ['F(); // “a”', []],
  ["F('’');", []],
])('the lookalikes of %j are %j', (source, expected) => {
  const state = EditorState.create({ doc: source, extensions: LANGUAGE_SUPPORT.csharp });
  expect(findLookalikes(state, 0, source.length).map(({ character }) => character)).toEqual(expected);
});
