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

const TERMINAL_ESCAPE_PATTERN = /\u001b\[[\d;?]*[A-Za-z]/g;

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

/** Appends `span` to `lines` in place. A line that changes is replaced, so that the others keep their identity. */
export function appendOutput(lines: ConsoleLine[], span: ConsoleSpan): void {
  for (const text of span.text.replace(TERMINAL_ESCAPE_PATTERN, '').split(/([\r\n])/)) {
    if (text === '\n' || text === '\r')
      lines.push({ ...takeOpenLine(lines), ending: text === '\n' ? 'newline' : 'return' });
    else appendLineText(lines, { ...span, text });
  }
  lines.splice(0, lines.length - MAX_LINE_COUNT);
}
