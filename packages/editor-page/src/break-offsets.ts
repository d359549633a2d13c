/** The character before each break, best kind first: punctuation, then the end of a word within a name. */
const BREAK_PATTERNS = [/[(<[,](?=[^)>\]])|\.(?=\D)/g, /[a-z\d](?=[A-Z])|_(?=[^_])/g];

function splitWord(word: string, maxLength: number, [pattern, ...otherPatterns]: RegExp[]): number[] {
  if (word.length <= maxLength || !pattern) return [];
  const starts = [0, ...Array.from(word.matchAll(pattern), ({ index }) => index + 1)];
  return starts
    .flatMap((start, index) =>
      [0, ...splitWord(word.slice(start, starts[index + 1]), maxLength, otherPatterns)].map(
        (offset) => start + offset,
      ),
    )
    .slice(1);
}

/** Returns the offsets in `text` at which each word longer than `maxLength` may wrap, in ascending order. */
export function findBreakOffsets(text: string, maxLength: number): number[] {
  return [...text.matchAll(/\S+/g)].flatMap((word) =>
    splitWord(word[0], maxLength, BREAK_PATTERNS).map((offset) => word.index + offset),
  );
}
