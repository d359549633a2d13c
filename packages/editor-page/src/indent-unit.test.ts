import { expect, test } from 'vitest';

import { detectIndentUnit } from './indent-unit';

test.each([
  ['{\n\ta;\n}', 'csharp', '\t'],
  ['/*\n * a\n */\n{\n\ta;\n}', 'csharp', '\t'],
  ['{\n    a;\n    b;\n\tc;\n}', 'csharp', '    '],
  ['', 'csharp', '    '],
  ['let s = """\n\ta\n"""', 'fsharp', '    '],
])('the indent unit of %j in %s is %j', (text, language, expected) => {
  expect(detectIndentUnit(text, language)).toBe(expected);
});
