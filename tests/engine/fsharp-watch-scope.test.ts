import { afterEach, expect, test } from 'vitest';

import { createFSharpScript, createSharedEngine } from './support';
import { WatchClient } from './watch-client';

const engine = createSharedEngine();
const watch = new WatchClient(engine);

afterEach(() => watch.clear());

const getText = async (expression: string) => {
  const { text, error } = await watch.add(expression);
  return error ?? text;
};

test("sees a script's opens, private members and anonymous records", async () => {
  const script = [
    'open System',
    'type Safe() =',
    '    member private _.Code = 1234',
    `let private safe = Safe() // ${'-'.repeat(420)}`,
    'let size = {| Width = 3 |}',
  ];
  await engine.run(createFSharpScript(script.join('\n')));
  expect(await getText('Math.Abs(-safe.Code)')).toBe('1234');
  expect(await getText('Main.size = {| Width = 3 |}')).toBe('true');
  expect(await getText('{| Height = size.Width |}.Height')).toBe('3');
});

test.each([
  ['one assembly', 0],
  ['two assemblies', 6000],
])('reads and changes the values of a project of %s', async (_, commentLength) => {
  const files = {
    'Stock.fs': `module Shop.Stock\n// ${'-'.repeat(commentLength)}\nlet mutable count = 1\nlet private limit = 9`,
    'Program.fs': 'module Shop.Program\nlet start = Stock.count',
  };
  await engine.run({ files });
  await watch.add('Shop.Stock.count <- Stock.limit');
  expect(await getText('Stock.count + Shop.Program.start')).toBe('10');
});

test('sees the whole of a script that an edit has divided into assemblies', async () => {
  const comment = `// ${'-'.repeat(520)}`;
  const ending = `let first () = 1 ${comment}\nlet last () = first () + 1 ${comment}`;
  await engine.run(createFSharpScript(ending));
  await engine.run(createFSharpScript(`let added = 5\n${ending}`));
  expect([await getText('last ()'), await getText('added + last ()')]).toEqual(['2', '7']);
  const functions = (await watch.getTargets('methodCall')).filter(({ name }) => name === '');
  expect(functions).toMatchObject([{ callables: [{ name: 'first' }, { name: 'last' }] }]);
});

test('keeps the running program after a failed build', async () => {
  await engine.run(createFSharpScript('let total = 4'));
  await engine.run(createFSharpScript('let total: string = 4'));
  expect(await getText('total * 2')).toBe('8');
});

test('completes the members of a value of the program', async () => {
  await engine.run(createFSharpScript('let title = "Emma"'));
  const reply = engine.waitForMessage('completions');
  await engine.send({ type: 'getWatchCompletions', requestId: 'members', expression: 'title.', offset: 6 });
  expect((await reply).items.map(({ label }) => label)).toContain('ToUpper');
});
