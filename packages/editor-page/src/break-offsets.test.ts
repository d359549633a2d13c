import { expect, test } from 'vitest';

import { findBreakOffsets } from './break-offsets';

test.each([
  '  var total = cart.Total;',
  '  cart.|Items.|Sum(|3.25);',
  'list.|Warehouse|Stock|Level|Repository.|FindAll()',
  'MAXIMUM_|RETRY_|COUNT',
  'abcdefghijklmnopqrstuvwxyz',
])('in rows of 12 characters, the breaks are at the bars of %j', (expected) => {
  const text = expected.replaceAll('|', '');
  const offsets = findBreakOffsets(text, 12);
  expect([0, ...offsets].map((start, index) => text.slice(start, offsets[index])).join('|')).toBe(expected);
});
