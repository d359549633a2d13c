import { ensureSyntaxTree } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { describe, expect, test } from 'vitest';

import { LANGUAGE_SUPPORT } from './language-support';

function getTokens(language, source, name) {
  const state = EditorState.create({ doc: source, extensions: LANGUAGE_SUPPORT[language] });
  const tokens = [];
  ensureSyntaxTree(state, source.length, 10_000).iterate({
    enter: (token) => void (token.name === name && tokens.push(source.slice(token.from, token.to))),
  });
  return tokens;
}

describe('strings', () => {
  test.each([
    ['csharp', String.raw`f("a\"b", x)`, [String.raw`"a\"b"`]],
    ['csharp', String.raw`f(@"c:\", x)`, [String.raw`@"c:\"`]],
    ['csharp', '$"a{x + 1}b{{c}}" + y', ['$"a{', '}b{{c}}"']],
    ['csharp', '$"{f(new[] { "a" })}" + y', ['$"{', '"a"', '}"']],
    ['csharp', '"""a "b" c""" + y', ['"""a "b" c"""']],
    ['csharp', '$$"""{a} {{x}}""" + y', ['$$"""{a} {{', '}}"""']],
    ['csharp', '"unterminated\nvar x = 1;', ['"unterminated']],
    ['csharp', `f('"', x)`, []],
    ['fsharp', `f '"' x`, []],
    ['fsharp', '"a\nb" + x', ['"a', 'b"']],
    ['fsharp', String.raw`"""a\""" + x`, [String.raw`"""a\"""`]],
  ])('%s: %j', (language, source, expected) => {
    expect(getTokens(language, source, 'string')).toEqual(expected);
  });
});

describe('comments', () => {
  test.each([
    ['csharp', 'a /* b /* c */ d', ['/* b /* c */']],
    ['csharp', '"// a" // b', ['// b']],
    ['fsharp', 'a (* b (* c *) d *) e', ['(* b (* c *) d *)']],
    ['fsharp', 'List.reduce (*) numbers', []],
  ])('%s: %j', (language, source, expected) => {
    expect(getTokens(language, source, 'comment')).toEqual(expected);
  });
});

test('a range operator is not part of a number', () => {
  expect(getTokens('fsharp', '[1..10] @ [2.5e-3; 0xFF]', 'number')).toEqual(['1', '10', '2.5e-3', '0xFF']);
});

test('a keyword after a dot is a member name', () => {
  expect(getTokens('csharp', 'var a = b.group;', 'keyword')).toEqual(['var']);
});

test('an F# type parameter and a primed name are identifiers', () => {
  expect(getTokens('fsharp', "let f (x': 'a) = x'", 'plainIdentifier')).toEqual(['f', "x'", "'a", "x'"]);
});
