import { appendOutput, getConsoleText, getLineText, MAX_LINE_COUNT, MAX_LINE_LENGTH } from './console-lines';

function createLines(...texts) {
  const lines = [];
  let cursor = null;
  for (const text of texts) cursor = appendOutput(lines, typeof text === 'string' ? { text } : text, cursor);
  return lines;
}

it('joins a line that arrives in parts', () => {
  expect(createLines('He', 'llo\nWor', 'ld').map(getLineText)).toEqual(['Hello', 'World']);
});

it('treats CRLF as one line end, also when it is split', () => {
  expect(createLines('a\r', '\nb\r\n\r\n').map(getLineText)).toEqual(['a', 'b', '']);
});

it('replaces the line after a carriage return', () => {
  expect(createLines('10%\r', '20%\r30%').map(getLineText)).toEqual(['30%']);
});

it('keeps the colour of each part', () => {
  expect(createLines('a', { text: 'b', foreground: 12 })[0].spans).toEqual([
    { text: 'a' },
    { text: 'b', foreground: 12 },
  ]);
});

it('overwrites text at a cursor position, and keeps the colours around it', () => {
  const lines = createLines({ text: 'abc\ndef\n', foreground: 12 }, '\u001b[1;2H', 'X');
  expect(getConsoleText(lines)).toBe('aXc\ndef\n');
  expect(lines[0].spans.map(({ foreground }) => foreground)).toEqual([12, undefined, 12]);
});

it('pads up to a cursor position beyond the text', () => {
  expect(getConsoleText(createLines('a\u001b[3;3HX\nb'))).toBe('a\n\n  X\nb');
});

it('redraws several lines from the top', () => {
  expect(getConsoleText(createLines('a\nb\n\u001b[Hc\nd\ne'))).toBe('c\nd\ne');
});

it('bounds a cursor position that is far away', () => {
  const lines = createLines('\u001b[999999999;999999999HX');
  expect([lines.length, getLineText(lines.at(-1)).length]).toEqual([MAX_LINE_COUNT, MAX_LINE_LENGTH]);
});

it('keeps only the last 2,000 lines', () => {
  const lines = createLines(Array.from({ length: 2500 }, (_, index) => `${index}\n`).join(''));
  expect(lines).toHaveLength(MAX_LINE_COUNT);
  expect(getLineText(lines[0])).toBe('500');
});

it('copies a very long line whole', () => {
  const text = `${'x'.repeat(MAX_LINE_LENGTH * 3 + 7)}\n`;
  expect(getConsoleText(createLines(text))).toBe(text);
});
