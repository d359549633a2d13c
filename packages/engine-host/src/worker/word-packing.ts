/*
 * Leaves out the zeros of an array of 32-bit words, which are much of a compiler's heap. Each group of 32 words
 * becomes a mask, with the first word in the highest bit, followed by its nonzero words. Unpacking costs little more
 * than copying.
 */

const GROUP_SIZE = 32;
const HIGHEST_BIT = 0x80000000;

export function packWords(words: Int32Array): Int32Array<ArrayBuffer> {
  const packed = new Int32Array(words.length + Math.ceil(words.length / GROUP_SIZE));
  let packedLength = 0;
  let maskIndex = 0;
  words.forEach((word, index) => {
    if (index % GROUP_SIZE === 0) maskIndex = packedLength++;
    if (word === 0) return;
    packed[maskIndex]! |= HIGHEST_BIT >>> (index % GROUP_SIZE);
    packed[packedLength++] = word;
  });
  return packed.slice(0, packedLength);
}

/** `target` must hold zeros. */
export function unpackWords(packed: Int32Array, target: Int32Array): void {
  for (let packedIndex = 0, groupStart = 0; packedIndex < packed.length; groupStart += GROUP_SIZE) {
    for (let mask = packed[packedIndex++]!; mask !== 0;) {
      const offset = Math.clz32(mask);
      target[groupStart + offset] = packed[packedIndex++]!;
      mask ^= HIGHEST_BIT >>> offset;
    }
  }
}
