import { appendOutput, getConsoleText, getLineText, MAX_LINE_COUNT, MAX_LINE_LENGTH } from './console-lines';

function createLines(...texts) {
  const lines = [];
  for (const text of texts) appendOutput(lines, typeof text === 'string' ? { text } : text);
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

it('keeps only the last 2,000 lines', () => {
  const lines = createLines(Array.from({ length: 2500 }, (_, index) => `${index}\n`).join(''));
  expect(lines).toHaveLength(MAX_LINE_COUNT);
  expect(getLineText(lines[0])).toBe('500');
});

it('copies a very long line whole', () => {
  const text = `${'x'.repeat(MAX_LINE_LENGTH * 3 + 7)}\n`;
  expect(getConsoleText(createLines(text))).toBe(text);
});
