/**
 * Lets a long name wrap after its punctuation instead of within a word. The hints are zero-width spaces, so text
 * that can be copied must not have them.
 */
export function addBreakHints(code: string): string {
  return code.replace(/[.(<](?![\d)"])/g, '$&\u200b');
}
