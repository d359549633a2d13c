import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createFileDelta } from './file-deltas';

const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '\r\n', '😀', '😁') });

it('sends only the changed line', () => {
  const delta = createFileDelta({ path: 'Main.cs', content: 'one\n2\nthree' }, 'one\ntwo\nthree');
  expect(delta).toEqual({ path: 'Main.cs', content: '2', prefixLength: 4, suffixLength: 6 });
});

it('describes any change without splitting a surrogate pair', () => {
  const property = fc.property(textArbitrary, textArbitrary, (previous, content) => {
    const delta = createFileDelta({ path: 'Main.cs', content }, previous);
    const suffix = previous.slice(previous.length - delta.suffixLength);
    expect(previous.slice(0, delta.prefixLength) + delta.content + suffix).toBe(content);
    expect(delta.content).not.toMatch(/\p{Surrogate}/u);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
