import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createRequestDecoder, createRequestEncoder } from './request-encoding';

it('sends only the contents that changed', () => {
  const encodeRequest = createRequestEncoder();
  const image = { path: 'logo.png', content: 'AAAA', encoding: 'base64' } as const;
  encodeRequest({ type: 'compile', files: [image, { path: 'Main.csx', content: '1' }] });
  const json = encodeRequest({ type: 'compile', files: [image, { path: 'Main.csx', content: '2' }] });
  expect(JSON.parse(json).files).toEqual([
    { path: 'logo.png', encoding: 'base64' },
    { path: 'Main.csx', content: '2' },
  ]);
});

it('restores every request of a sequence', () => {
  const file = fc.record({ path: fc.constantFrom('a', 'b', 'c'), content: fc.constantFrom('', 'x', 'y') });
  const request = fc.record(
    { type: fc.constant('compile'), files: fc.array(file) },
    { requiredKeys: ['type'] },
  );
  const property = fc.property(fc.array(request), (requests) => {
    const encodeRequest = createRequestEncoder();
    const decodeRequest = createRequestDecoder();
    expect(requests.map((sent) => decodeRequest(encodeRequest(sent)))).toEqual(requests);
  });
  fc.assert(property, { seed: 1 });
});
