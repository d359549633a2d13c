import fc from 'fast-check';
import { expect, it } from 'vitest';

import { packWords, unpackWords } from './word-packing';

it('unpacks what it packed', () => {
  const property = fc.property(
    fc.array(fc.oneof(fc.constant(0), fc.integer()), { size: 'medium' }),
    (values) => {
      const unpacked = new Int32Array(values.length);
      unpackWords(packWords(new Int32Array(values)), unpacked);
      expect([...unpacked]).toEqual(values);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('stores one word for each 32 zeros', () => {
  expect(packWords(new Int32Array(64))).toHaveLength(2);
});
