import type { MessageOf } from '@twosharp/protocol';

const MODULE_HEADER = [0, 97, 115, 109, 1, 0, 0, 0];

/** For each feature that the .NET runtime needs, the sections of the smallest module that uses it. */
const FEATURE_SECTIONS = {
  // (func (result v128) (i8x16.splat (i32.const 0)))
  SIMD: [1, 5, 1, 96, 0, 1, 123, 3, 2, 1, 0, 10, 8, 1, 6, 0, 65, 0, 253, 15, 11],
  // (func try catch_all end)
  'exception handling': [1, 4, 1, 96, 0, 0, 3, 2, 1, 0, 10, 8, 1, 6, 0, 6, 64, 25, 11, 11],
};

/** Returns why the engine cannot run here, or null when it can. */
export function findMissingFeature(
  webAssembly: Pick<typeof WebAssembly, 'validate'> | undefined,
): MessageOf<'engineUnavailable'> | null {
  if (!webAssembly) {
    return { type: 'engineUnavailable', reason: 'noWebAssembly', detail: 'WebAssembly is not defined.' };
  }
  for (const [feature, sections] of Object.entries(FEATURE_SECTIONS)) {
    if (webAssembly.validate(new Uint8Array([...MODULE_HEADER, ...sections]))) continue;
    const detail = `WebAssembly ${feature} is not supported.`;
    return { type: 'engineUnavailable', reason: 'outdatedWebView', detail };
  }
  return null;
}
