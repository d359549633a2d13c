import { expect, test } from 'vitest';

import { renderUserComment } from './render-documentation';

test('renders parameters, the return value and exceptions as sections', () => {
  const { markdown } = renderUserComment(`
    <summary>Divides <paramref name="total" />.</summary>
    <param name="total">The amount.</param>
    <returns>One share.</returns>
    <exception cref="T:System.DivideByZeroException">Nobody came.</exception>`);

  expect(markdown).toBe(
    'Divides `total`.\n\n### Parameters\n\n- `total`: The amount.\n\n### Returns\n\nOne share.\n\n' +
      '### Exceptions\n\n- [DivideByZeroException](symbol:T%3ASystem.DivideByZeroException): Nobody came.',
  );
});

test('names a referenced member in the plain summary', () => {
  const xml = '<summary>Like <see cref="M:System.Math.Max(System.Int32,System.Int32)"/>.</summary>';
  expect(renderUserComment(xml).summary).toBe('Like Math.Max.');
});

test('names a type of FSharp.Core as F# source does', () => {
  const xml = '<summary>A <see cref="T:Microsoft.FSharp.Collections.FSharpMap`2"/>.</summary>';
  expect(renderUserComment(xml).summary).toBe('A Map.');
});

test('keeps Markdown syntax in a comment as text', () => {
  expect(renderUserComment('<summary>[a](b) *c*</summary>').markdown).toBe('\\[a\\](b) \\*c\\*');
});

test('removes the common indentation of a code block', () => {
  const { markdown } = renderUserComment('<example><code>\n  if a\n    b\n  </code></example>');
  expect(markdown).toBe('### Example\n\n```\nif a\n  b\n```');
});

test('shows a comment without tags as its summary', () => {
  expect(renderUserComment(' Squares a number.').summary).toBe('Squares a number.');
});

test('shows a malformed comment as text', () => {
  expect(renderUserComment('<summary>True when a < b</summary>').summary).toBe('True when a < b');
});
