import type { RunResult } from '../support';

const EXPECTATION = /\/\/ =>(?: (.*))?$/;

/** Returns the text of each `// => text` comment by line. A bare `// =>` means that the line shows nothing. */
export function getExpectedInlineTexts(source: string): Record<number, string | undefined> {
  const entries = source.split(/\r?\n/).flatMap((text, index) => {
    const match = EXPECTATION.exec(text);
    return match ? [[index + 1, match[1]] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** Returns the inline texts of the lines that have a `// =>` comment. */
export function getActualInlineTexts(source: string, result: RunResult): Record<number, string | undefined> {
  const lines = Object.keys(getExpectedInlineTexts(source)).map(Number);
  return Object.fromEntries(lines.map((line) => [line, result.getInlineText(line)]));
}
