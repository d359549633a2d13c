import { z } from 'zod';

export const MAX_LINE_COUNT = 2000;

/** A longer line continues in the next, so that output without line ends is bounded too. */
export const MAX_LINE_LENGTH = 500;

const spanSchema = z.object({
  text: z.string(),
  /** Absent for standard output. A notice is the app's own. */
  source: z.enum(['error', 'input', 'notice']).optional(),
  foreground: z.int().optional(),
  background: z.int().optional(),
});
export type ConsoleSpan = z.infer<typeof spanSchema>;

export const consoleLineSchema = z.object({
  /** Increases by one from line to line. */
  id: z.int(),
  spans: z.array(spanSchema),
  /** `newline` and `overflow` end a line; after `return`, the next text replaces it. */
  ending: z.enum(['newline', 'overflow', 'return']).optional(),
});
export type ConsoleLine = z.infer<typeof consoleLineSchema>;

/** Where the program has moved the cursor. `row` is a line's id. Without a cursor, output goes to the end. */
export interface ConsoleCursor {
  row: number;
  column: number;
}

/** A terminal escape sequence, or a line end. */
const CONTROL_PATTERN = /(\u001b\[[\d;?]*[A-Za-z]|[\r\n])/;

export const getLineText = (line: ConsoleLine) => line.spans.map(({ text }) => text).join('');

export function getConsoleText(lines: readonly ConsoleLine[]): string {
  return lines.map((line) => getLineText(line) + (line.ending === 'newline' ? '\n' : '')).join('');
}

export const isLineOpen = (line: ConsoleLine | undefined) =>
  line !== undefined && line.ending !== 'newline' && line.ending !== 'overflow';

function takeOpenLine(lines: ConsoleLine[]): ConsoleLine {
  const last = lines.at(-1);
  return (isLineOpen(last) && lines.pop()) || { id: (last?.id ?? -1) + 1, spans: [] };
}

function appendSpan(spans: ConsoleSpan[], span: ConsoleSpan): ConsoleSpan[] {
  const last = spans.at(-1);
  const hasSameStyle =
    last &&
    last.source === span.source &&
    last.foreground === span.foreground &&
    last.background === span.background;
  return hasSameStyle ? [...spans.slice(0, -1), { ...last, text: last.text + span.text }] : [...spans, span];
}

function appendLineText(lines: ConsoleLine[], span: ConsoleSpan): void {
  for (let text = span.text; text !== '';) {
    const line = takeOpenLine(lines);
    const spans = line.ending === 'return' ? [] : line.spans;
    const freeLength = MAX_LINE_LENGTH - getLineText({ ...line, spans }).length;
    const part = text.slice(0, freeLength);
    text = text.slice(freeLength);
    lines.push({
      id: line.id,
      spans: appendSpan(spans, { ...span, text: part }),
      ending: text ? 'overflow' : undefined,
    });
  }
}

function sliceSpans(spans: ConsoleSpan[], start: number, end: number): ConsoleSpan[] {
  let offset = 0;
  return spans.flatMap((span) => {
    const text = span.text.substring(start - offset, end - offset);
    offset += span.text.length;
    return text ? { ...span, text } : [];
  });
}

function overwriteSpans(spans: ConsoleSpan[], column: number, span: ConsoleSpan): ConsoleSpan[] {
  const before = sliceSpans([...spans, { text: ' '.repeat(column) }], 0, column);
  const after = sliceSpans(spans, column + span.text.length, Infinity);
  return sliceSpans([...before, span, ...after], 0, MAX_LINE_LENGTH).reduce(appendSpan, []);
}

/** Returns the index of the line with the id `row`, and adds empty lines up to it. */
function ensureRow(lines: ConsoleLine[], row: number): number {
  const firstId = lines[0]?.id ?? 0;
  const index = Math.min(Math.max(0, row - firstId), MAX_LINE_COUNT);
  while (lines.length <= index) {
    if (isLineOpen(lines.at(-1))) lines.push({ ...takeOpenLine(lines), ending: 'newline' });
    lines.push({ id: firstId + lines.length, spans: [] });
  }
  return index;
}

/** Writes a line end, or text without one, over what is at the cursor. */
function writeAtCursor(
  lines: ConsoleLine[],
  span: ConsoleSpan,
  { row, column }: ConsoleCursor,
): ConsoleCursor | null {
  const index = ensureRow(lines, row);
  const line = lines[index]!;
  if (span.text === '\r') return { row, column: 0 };
  if (span.text === '\n') {
    lines[index] = { ...line, ending: 'newline' };
    return index + 1 < lines.length ? { row: line.id + 1, column: 0 } : null;
  }
  lines[index] = { ...line, spans: overwriteSpans(line.spans, Math.min(column, MAX_LINE_LENGTH), span) };
  return { row, column: column + span.text.length };
}

function parseCursor(escape: string): ConsoleCursor | null {
  const match = /\[(\d*);?(\d*)H$/.exec(escape);
  return match && { row: (Number(match[1]) || 1) - 1, column: (Number(match[2]) || 1) - 1 };
}

/**
 * Writes `span` to `lines` in place, and returns the new cursor. A line that changes is replaced, so that the
 * others keep their identity.
 */
export function appendOutput(
  lines: ConsoleLine[],
  span: ConsoleSpan,
  cursor: ConsoleCursor | null,
): ConsoleCursor | null {
  for (const text of span.text.split(CONTROL_PATTERN).filter(Boolean)) {
    if (text.startsWith('\u001b[')) cursor = parseCursor(text) ?? cursor;
    else if (cursor) cursor = writeAtCursor(lines, { ...span, text }, cursor);
    else if (text === '\n' || text === '\r')
      lines.push({ ...takeOpenLine(lines), ending: text === '\n' ? 'newline' : 'return' });
    else appendLineText(lines, { ...span, text });
  }
  lines.splice(0, lines.length - MAX_LINE_COUNT);
  return cursor;
}
