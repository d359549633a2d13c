import { expect, it } from 'vitest';

import { findMissingFeature } from './feature-tests';

it('finds nothing missing in a current WebAssembly implementation', () => {
  expect(findMissingFeature(WebAssembly)).toBeNull();
});

it('reports a web view without WebAssembly', () => {
  expect(findMissingFeature(undefined)).toMatchObject({ reason: 'noWebAssembly' });
});

it('names the feature that an outdated web view lacks', () => {
  expect(findMissingFeature({ validate: () => false })).toMatchObject({
    reason: 'outdatedWebView',
    detail: expect.stringContaining('SIMD'),
  });
});
