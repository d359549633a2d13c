import { insertNewlineAndIndent } from '@codemirror/commands';
import { indentOnInput, indentUnit } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import { describe, expect, test } from 'vitest';

import { LANGUAGE_SUPPORT } from './language-support';

/** Types the lines of `source` without their indentation, one character at a time. */
function typeWithoutIndentation(language, source) {
  const extensions = [LANGUAGE_SUPPORT[language], indentOnInput(), indentUnit.of('    ')];
  let state = EditorState.create({ extensions });
  for (const character of source.replace(/^ +/gm, '')) {
    if (character === '\n') insertNewlineAndIndent({ state, dispatch: (next) => (state = next.state) });
    else state = state.update(state.replaceSelection(character), { userEvent: 'input.type' }).state;
  }
  return state.doc.toString();
}

const expectIndentation = (language) => (_name, source) =>
  expect(typeWithoutIndentation(language, source)).toBe(source);

describe('C#', () => {
  test.each([
    ['nested blocks', 'class A\n{\n    void F()\n    {\n        G();\n    }\n}'],
    ['a brace under its header', 'if (a)\n{\n    F();\n}\nelse\n{\n    G();\n}'],
    ['a body without braces', 'for (;;)\n    if (a)\n        F();\nG();'],
    ['switch labels', 'switch (a) {\n    case 1:\n        break;\n    default:\n        break;\n}'],
    ['a comment after the brace', 'if (a) { // b\n    F();\n}'],
    ['a brace in a string', 'F("{");\nG();'],
    ['an expression body', 'int F() =>\n    1;\nG();'],
  ])('%s', expectIndentation('csharp'));
});

describe('F#', () => {
  test.each([
    ['a function body', 'let f x =\n    let y = x\n    y'],
    ['a definition on one line', 'let sq x = x * x\nsq 4'],
    ['branches', 'let f x =\n    if x then\n        1\n    elif y then\n        2\n    else\n        3'],
    ['match rules', 'let f x =\n    match x with\n    | 0 ->\n        1\n    | _ -> 2'],
    ['union cases', 'type Shape =\n    | Circle\n    | Square'],
    ['a handler', 'try\n    f ()\nwith _ ->\n    g ()'],
    ['an array', 'let a = [|\n    1\n|]'],
    ['a pipeline', 'let a =\n    b\n    |> c'],
  ])('%s', expectIndentation('fsharp'));
});
