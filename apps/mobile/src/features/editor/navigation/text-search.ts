import type { Range } from '@twosharp/protocol';

export const MAX_SEARCH_RESULT_COUNT = 500;

/** Finds `query` in `files`. The search ignores case unless `query` has a capital letter. */
export function searchFiles(files: readonly { path: string; content: string }[], query: string): Range[] {
  const ranges: Range[] = [];
  if (query === '') return ranges;
  const flags = query === query.toLowerCase() ? 'gi' : 'g';
  const pattern = new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), flags);
  for (const { path, content } of files) {
    let line = 1;
    let lineStart = 0;
    let lineEnd = content.indexOf('\n');
    for (const { index } of content.matchAll(pattern)) {
      for (; lineEnd >= 0 && lineEnd < index; lineEnd = content.indexOf('\n', lineStart)) {
        line++;
        lineStart = lineEnd + 1;
      }
      const column = index - lineStart + 1;
      ranges.push({ path, line, column, endLine: line, endColumn: column + query.length });
      if (ranges.length === MAX_SEARCH_RESULT_COUNT) return ranges;
    }
  }
  return ranges;
}

export interface Excerpt {
  range: Range;
  before: string;
  match: string;
  after: string;
}

const MAX_LEADING_LENGTH = 24;
const MAX_TRAILING_LENGTH = 120;

/** Returns the text around each range, cut so that the range itself is on screen. */
export function createExcerpts(
  files: readonly { path: string; content: string }[],
  ranges: Range[],
): Excerpt[] {
  const paths = new Set(ranges.map(({ path }) => path));
  const linesByPath = new Map(
    files.filter(({ path }) => paths.has(path)).map(({ path, content }) => [path, content.split('\n')]),
  );
  return ranges.map((range) => {
    const text = linesByPath.get(range.path)?.[range.line - 1] ?? '';
    const end = range.endLine === range.line ? range.endColumn - 1 : text.length;
    const leadingText = text.slice(0, range.column - 1).trimStart();
    return {
      range,
      before:
        leadingText.length > MAX_LEADING_LENGTH ? `…${leadingText.slice(-MAX_LEADING_LENGTH)}` : leadingText,
      match: text.slice(range.column - 1, end),
      after: text.slice(end, end + MAX_TRAILING_LENGTH),
    };
  });
}
