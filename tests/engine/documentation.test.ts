import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { createCSharpScript, createFSharpScript, createSharedEngine } from './support';

const engine = createSharedEngine();

async function search(query, language) {
  const reply = engine.waitForMessage('documentationResults');
  await engine.send({ type: 'searchDocumentation', requestId: 'search', query, language });
  return (await reply).results;
}

async function getPage(documentationId) {
  const reply = engine.waitForMessage('documentation');
  await engine.send({ type: 'getDocumentation', requestId: 'page', documentationId });
  return (await reply).page;
}

test('a member has its signature, sections, overloads and type', async () => {
  const page = await getPage('M:System.Int32.Parse(System.String)');
  expect(page.symbol).toMatchObject({
    name: 'Int32.Parse',
    namespace: 'System',
    signature: 'static int Parse(string s)',
  });
  expect(page.markdown.match(/^### .*/gm)).toEqual(['### Parameters', '### Returns', '### Exceptions']);
  expect(new Set(page.related.map(({ name }) => name))).toEqual(new Set(['Int32.Parse']));
  expect(page.containingType.name).toBe('Int32');
});

test('a type lists its members', async () => {
  expect((await getPage('T:System.Math')).related.map(({ name }) => name)).toContain('Math.Sqrt');
});

test('an unknown id has no page', async () => {
  expect(await getPage('T:No.Such.Type')).toBeNull();
});

test.each([
  ['math max', 'csharp', 'Math.Max'],
  ['writeline', 'csharp', 'Console.WriteLine'],
  ['List.iter', 'fsharp', 'List.iter'],
  ['List.sum', 'fsharp', 'List.sum'],
  ['sqrt', 'fsharp', 'sqrt'],
  ['Array2D.map', 'fsharp', 'Array2D.map'],
  ['Option.Some', 'fsharp', 'Option.Some'],
  ['ResizeArray', 'fsharp', 'ResizeArray'],
  ['Button.Clicked', 'csharp', 'Button.Clicked'],
])('the first result for "%s" in %s is %s', async (query, language, expectedName) => {
  expect((await search(query, language))[0].name).toBe(expectedName);
});

describe.each([
  ['csharp', createCSharpScript],
  ['fsharp', createFSharpScript],
])('the %s guide', (language, createScript) => {
  const guide = readFileSync(`apps/mobile/guides/${language}.md`, 'utf8');
  const samples = [...guide.matchAll(/^```\w+\n(.*?)^```/gms)].map(([, code]) => [code.split('\n')[0], code]);

  test.each(samples)('runs the sample "%s" without a diagnostic', async (_firstLine, code) => {
    const result = await engine.run(createScript(code), ['Ada']);
    expect(result.diagnostics).toEqual([]);
    expect(result.exitCode).toBe(0);
  });
});
