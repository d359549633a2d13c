import { expect, test } from 'vitest';

import { EXAMPLE_CATEGORIES } from '../../apps/mobile/src/features/examples/example';
import { readExamples } from './read-examples';

const MAX_LINE_LENGTH = 48;

const examples = await readExamples();

test('each category has examples in both languages', () => {
  for (const { id } of EXAMPLE_CATEGORIES) {
    const languages = examples.filter(({ category }) => category === id).map(({ language }) => language);
    expect(new Set(languages), id).toEqual(new Set(['csharp', 'fsharp']));
  }
});

test('names and titles are unique', () => {
  expect(new Set(examples.map(({ name }) => name)).size).toBe(examples.length);
  expect(new Set(examples.map(({ title }) => title)).size).toBe(examples.length);
});

test('a script is copied without its number', () => {
  expect(examples.find(({ name }) => name === 'brick-breaker')).toMatchObject({
    category: 'games',
    title: 'Brick breaker',
    description: 'Clear the wall with a bat and a ball.',
    entryPath: 'BrickBreaker.csx',
  });
});

test('a project keeps its directories and its project file', () => {
  const paths = examples.find(({ name }) => name === 'card-game').files.map(({ path }) => path);
  expect(paths).toEqual(['CardGame.csproj', 'Cards/Card.cs', 'Cards/Deck.cs', 'Program.cs']);
});

test.each(examples)('$name names a value to change, and fits a phone', ({ files, description }) => {
  const sources = files.filter(({ path }) => /\.[cf]sx?$/.test(path)).map(({ content }) => content);
  const lines = sources.flatMap((content) => content.split('\n'));
  expect(sources.join()).toContain('// Try:');
  expect(description.length).toBeLessThanOrEqual(60);
  expect(lines.filter((line) => [...line].length > MAX_LINE_LENGTH && line !== `// ${description}`)).toEqual(
    [],
  );
});

test('each example that draws something has a thumbnail', () => {
  const visualExamples = examples.filter(({ category }) => category !== 'basics');
  expect(visualExamples.filter(({ thumbnailUri }) => !thumbnailUri).map(({ name }) => name)).toEqual([]);
});
