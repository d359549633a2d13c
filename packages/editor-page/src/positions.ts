import { countColumn, type Text } from '@codemirror/state';
import type { Cursor, FileRange } from '@twosharp/protocol/editor-page';

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the offset of the nearest position that exists in `doc`. */
export function toOffset(doc: Text, { line, column }: Cursor): number {
  const { from, to } = doc.line(clamp(line, 1, doc.lines));
  return clamp(from + column - 1, from, to);
}

export function toOffsets(doc: Text, range: FileRange): { from: number; to: number } {
  const from = toOffset(doc, range);
  const to = toOffset(doc, { line: range.endLine ?? range.line, column: range.endColumn ?? range.column });
  return { from, to: Math.max(from, to) };
}

export function toCursor(doc: Text, offset: number): Cursor {
  const line = doc.lineAt(offset);
  return { line: line.number, column: offset - line.from + 1 };
}

/** Returns the number of columns that the leading whitespace of `text` spans. */
export function getIndentWidth(text: string, tabSize: number): number {
  return countColumn(text, tabSize, text.search(/\S|$/));
}
