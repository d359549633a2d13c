/** Returns a tab for a text whose lines are mostly indented with tabs, and four spaces otherwise. */
export function detectIndentUnit(text: string): string {
  const countLines = (start: RegExp) => text.match(start)?.length ?? 0;
  // One leading space is usually part of a block comment.
  return countLines(/^\t/gm) > countLines(/^ {2}/gm) ? '\t' : '    ';
}
