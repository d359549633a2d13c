import type { Language } from '@twosharp/protocol';

/** Returns a tab for a text whose lines are mostly indented with tabs, and four spaces otherwise. F# forbids tabs. */
export function detectIndentUnit(text: string, language: Language | null): string {
  const countLines = (start: RegExp) => text.match(start)?.length ?? 0;
  // One leading space is usually part of a block comment.
  return language !== 'fsharp' && countLines(/^\t/gm) > countLines(/^ {2}/gm) ? '\t' : '    ';
}
