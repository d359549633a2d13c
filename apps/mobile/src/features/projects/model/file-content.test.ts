import fc from 'fast-check';

import { decodeText, encodeContent, withText } from './file-content';

const TEXT = 'var café = "€";\nvar x = 1;\n';
const CRLF_TEXT = TEXT.replaceAll('\n', '\r\n');

const VARIANTS = {
  'UTF-8': (text) => Buffer.from(text),
  'UTF-8 with a byte order mark': (text) => Buffer.from(`\uFEFF${text}`),
  'UTF-16 LE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16 BE': (text) => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  'Windows-1252': (text) => Buffer.from(text.replace('€', '\x80'), 'latin1'),
};

test.each(Object.keys(VARIANTS))('%s with CRLF reads as clean text, and an edit keeps both', (name) => {
  const file = decodeText(Uint8Array.from(VARIANTS[name](CRLF_TEXT)));

  expect(file.content).toBe(TEXT);
  expect([...encodeContent(withText(file, `${TEXT}// é\n`))]).toEqual([
    ...VARIANTS[name](`${CRLF_TEXT}// é\r\n`),
  ]);
});

test('a character outside Windows-1252 moves the file to UTF-8 instead of being lost', () => {
  const file = withText(decodeText(Uint8Array.of(0xe9)), 'é 你好');

  expect(decodeText(encodeContent(file))).toMatchObject({ content: 'é 你好', encoding: 'utf-8' });
});

test('untouched bytes are written back identically, whatever their line endings', () => {
  const byteArbitrary = fc.oneof(fc.constantFrom(10, 13), fc.integer({ min: 0, max: 253 }));
  fc.assert(
    fc.property(fc.array(byteArbitrary), (bytes) => {
      expect([...encodeContent(decodeText(Uint8Array.from(bytes)))]).toEqual(bytes);
    }),
    { seed: 1 },
  );
});
