// The editor page alone, with the test in the role of the app.
import type { Page } from '@playwright/test';

import { expect, test } from './support/app';
import { getCodeEditor } from './support/editor';
import { openEditorPage } from './support/editor-page';

const ANDROID_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 15; wv) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36';

async function openFile(page: Page, text: string, options = {}) {
  const app = await openEditorPage(page);
  await app.openFile('a', text, options);
  const editor = getCodeEditor(page, page);
  await editor.focus();
  return { app, editor };
}

async function createInputMethod(page: Page) {
  const session = await page.context().newCDPSession(page);
  return {
    compose: (text: string) =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    commit: (text: string) => session.send('Input.insertText', { text }),
  };
}

async function answerCompletions(app, labels: string[]) {
  const getQuery = async () =>
    (await app.getEvents('query')).findLast(({ query }) => query.type === 'getCompletions');
  await expect.poll(getQuery).toBeDefined();
  const items = labels.map((label) => ({ label, kind: 'method', signature: `${label}()`, summary: '' }));
  await app.send({ type: 'queryResult', queryId: (await getQuery()).queryId, result: { items } });
}

// CodeMirror reads input through the EditContext API on Android, and through the DOM elsewhere.
for (const [platform, userAgent] of [
  ['contenteditable', undefined],
  ['Android', ANDROID_USER_AGENT],
]) {
  test.describe(`composition with ${platform} input`, () => {
    test.use({ userAgent });

    test('Korean and Japanese text survives results that arrive in the middle of it', async ({ page }) => {
      const { app, editor } = await openFile(page, 'var ', { column: 5 });
      const inputMethod = await createInputMethod(page);
      const bubble = {
        line: 1,
        column: 1,
        endColumn: 5,
        severity: 'error',
        code: 'CS1',
        message: 'Incomplete',
      };
      for (const steps of [
        ['ㅎ', '하', '한'],
        ['ㄱ', '그', '글'],
        ['n', 'に', 'にほ', 'にほん', '日本'],
      ]) {
        for (const step of steps) {
          await inputMethod.compose(step);
          await app.send({
            type: 'setValues',
            fileId: 'a',
            revision: 0,
            values: [{ path: 'a', line: 1, text: step }],
          });
          await app.send({
            type: 'setBubbles',
            fileId: 'a',
            revision: 0,
            bubbles: [{ ...bubble, message: step }],
          });
        }
        await inputMethod.commit(steps.at(-1));
      }
      await editor.expectText('var 한글日本');
      expect(await app.getSavedText('a')).toBe('var 한글日本');
    });

    test('a completion tapped during predictive typing replaces the word once', async ({ page }) => {
      const { app, editor } = await openFile(page, '');
      const inputMethod = await createInputMethod(page);
      for (const step of ['C', 'Co', 'Con']) await inputMethod.compose(step);
      await answerCompletions(app, ['Console']);
      await editor.completions.filter({ hasText: 'Console()' }).tap();
      await editor.expectText('Console');
      await inputMethod.commit('.');
      await editor.expectText('Console.');
      expect(await app.getSavedText('a')).toBe('Console.');
    });

    test('a key-row symbol ends the word being composed', async ({ page }) => {
      const { app, editor } = await openFile(page, '');
      const inputMethod = await createInputMethod(page);
      for (const step of ['f', 'fo']) await inputMethod.compose(step);
      await app.send({ type: 'typeText', text: '(' });
      await inputMethod.compose('x');
      await inputMethod.commit('x');
      await editor.expectText('fo(x)');
    });

    test('switching tabs during a composition leaves the other file alone', async ({ page }) => {
      const { app, editor } = await openFile(page, 'first ', { column: 7 });
      await (await createInputMethod(page)).compose('한');
      await editor.expectText('first 한');
      await app.openFile('b', 'second');
      await editor.type('!');
      await editor.expectText('!second');
      expect([await app.getSavedText('a'), await app.getSavedText('b')]).toEqual(['first 한', '!second']);
    });
  });
}

test('a typed curly quote becomes a straight one, and a pasted one gets a bubble with a fix', async ({
  page,
}) => {
  const { editor } = await openFile(page, '');
  await editor.type('f(“a”);');
  await editor.expectText('f("a");');
  await editor.paste('\ng(“b”);\nvar\u00a0c;');
  await editor.expectBubble(2, 'curly quote');
  await editor.expectBubble(3, 'non-breaking space');
  await page.getByRole('button', { name: 'Use straight quotes' }).click();
  await page.getByRole('button', { name: 'Use plain spaces' }).click();
  await editor.expectText('f("a");\ng("b");\nvar c;');
  await expect(editor.bubbles).toHaveCount(0);
});

test('a block typed in full ends in one brace', async ({ page }) => {
  const { editor } = await openFile(page, '');
  await editor.type('class A\n{\nvoid F() {\nG("}");\n}\n}\nH();');
  await editor.expectText('class A\n{\n    void F() {\n        G("}");\n    }\n}\nH();');
});

test('the code is never corrected or capitalised', async ({ page }) => {
  const { editor } = await openFile(page, '');
  await expect(editor.content).toHaveAttribute('spellcheck', 'false');
  await expect(editor.content).toHaveAttribute('autocorrect', 'off');
  await expect(editor.content).toHaveAttribute('autocapitalize', 'off');
});

test('a bubble above the cursor does not push it off screen', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 300 });
  const { app, editor } = await openFile(page, 'x\n'.repeat(9), { line: 10 });
  const bubbles = [1, 2, 3].map((line) => ({
    line,
    column: 1,
    severity: 'error' as const,
    code: '',
    message: 'Bad',
  }));
  await app.send({ type: 'setBubbles', fileId: 'a', revision: 0, bubbles });
  await expect(editor.bubbles).toHaveCount(3);
  await expect(editor.lines.last()).toBeInViewport({ ratio: 1 });
});

test('the value of a long line stays on screen', async ({ page }) => {
  const { app, editor } = await openFile(page, `var x = ${'1 + '.repeat(50)}1;`);
  await app.send({ type: 'setValues', fileId: 'a', revision: 0, values: [{ line: 1, text: '51' }] });
  await expect(editor.inlineValues).toBeInViewport({ ratio: 1 });
  await editor.pressKeys('End');
  await expect(editor.getToken('var')).not.toBeInViewport();
  await expect(editor.inlineValues).toBeInViewport({ ratio: 1 });
});

test('a wrapped line starts on its first row, however long its first word', async ({ page }) => {
  const app = await openEditorPage(page, { isWrapping: true });
  await app.openFile('a', `    customer.${'Parent.'.repeat(8)}Save();`);
  const editor = getCodeEditor(page, page);
  const getTop = async (locator) => (await locator.boundingBox()).y;
  await expect
    .poll(async () => (await getTop(editor.getToken('customer'))) - (await getTop(editor.lines.first())))
    .toBeLessThan(10);
});

test('a long chain of members wraps between its names', async ({ page }) => {
  const app = await openEditorPage(page, { isWrapping: true });
  await app.openFile('a', `x = customer${'.Grandparent'.repeat(8)};`);
  const names = getCodeEditor(page, page).lines.getByText('Grandparent', { exact: true });
  await expect
    .poll(() => names.evaluateAll((elements) => elements.map((element) => element.getClientRects().length)))
    .toEqual(Array(8).fill(1));
});

test('above a keyboard, the signature card gives way to the completion list', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 300 });
  const { app, editor } = await openFile(page, '');
  await editor.type('(');
  await expect.poll(() => app.getEvents('query')).toHaveLength(1);
  const [{ queryId }] = await app.getEvents('query');
  const signatures = [{ signature: 'int Max(int a)', summary: '', parameters: [] }];
  await app.send({
    type: 'queryResult',
    queryId,
    result: { signatures, activeSignature: 0, activeParameter: 0 },
  });
  await expect(page.getByRole('tooltip')).toBeVisible();

  await editor.type('c');
  await expect.poll(() => app.getEvents('query')).toHaveLength(2);
  await answerCompletions(app, ['count']);
  await expect(page.getByRole('tooltip')).toBeHidden();
  await editor.pressKeys('Escape');
  await expect(page.getByRole('tooltip')).toBeVisible();
});

test('markup in a value or a message stays text', async ({ page }) => {
  const { app, editor } = await openFile(page, 'x');
  const message = '<b>List<int></b>';
  await app.send({ type: 'setValues', fileId: 'a', revision: 0, values: [{ line: 1, text: message }] });
  const bubbles = [{ line: 1, column: 1, severity: 'error' as const, code: '', message }];
  await app.send({ type: 'setBubbles', fileId: 'a', revision: 0, bubbles });
  await editor.expectValue(1, message);
  await editor.expectBubble(1, message);
});

test('completion filters without asking again, and Return starts a line unless a member is unfinished', async ({
  page,
}) => {
  const { app, editor } = await openFile(page, '');
  await editor.type('c');
  await answerCompletions(app, ['count', 'counter', 'cup']);
  await editor.type('oun');
  await expect(editor.completions).toHaveText([/count\(\)/, /counter\(\)/]);
  expect(await app.getEvents('query')).toHaveLength(1);
  await editor.pressKeys('Enter');
  await editor.expectText('coun\n');
});

test('the cursor and the completion list stay above the keyboard', async ({ page }) => {
  const { app, editor } = await openFile(page, '\n'.repeat(29), { line: 30 });
  await page.setViewportSize({ width: 390, height: 300 });
  await expect(editor.lines.last()).toBeInViewport({ ratio: 1 });
  await editor.type('m');
  await answerCompletions(app, ['m1', 'm2', 'm3', 'm4', 'm5', 'm6', 'm7']);
  await expect(page.getByRole('listbox')).toBeInViewport({ ratio: 1 });
});

test('a 2 MB file can be edited, and each keystroke sends only itself', async ({ page }) => {
  const text = 'var someValue = Compute(1, 2, "three");\n'.repeat(52_500);
  const { app, editor } = await openFile(page, text, { line: 52_501 });
  await editor.type('x;');
  expect(await app.getSavedText('a')).toBe(`${text}x;`);
  expect(JSON.stringify(await app.getEvents('changed')).length).toBeLessThan(400);
});

test('a new line in a file that is indented with tabs gets tabs', async ({ page }) => {
  const { app } = await openFile(page, 'class A {\n\tvoid B() {\n\t}\n}', { line: 2, column: 12 });
  await page.keyboard.press('Enter');
  await page.keyboard.type('x');
  await expect.poll(() => app.getSavedText('a')).toBe('class A {\n\tvoid B() {\n\t\tx\n\t}\n}');
});

test('with wrapping, tabs indent as far as spaces do', async ({ page }) => {
  const app = await openEditorPage(page, { isWrapping: true });
  const createLines = (unit: string) => [1, 2, 3].map((depth) => `${unit.repeat(depth)}var`);
  await app.openFile('a', [...createLines('\t'), ...createLines('    ')].join('\n'));
  const keywords = page.locator('.syntax-keyword');
  await expect(keywords).toHaveCount(6);
  const offsets = await keywords.evaluateAll((spans) => spans.map((span) => span.getBoundingClientRect().x));
  expect(offsets.slice(0, 3)).toEqual(offsets.slice(3).map((offset) => expect.closeTo(offset, 0)));
});

test('a slow drag takes a number below zero, and is one undo step', async ({ page }) => {
  await page.clock.install();
  const { app } = await openFile(page, 'let b = a+1', { language: 'fsharp' });
  await page.locator('.syntax-number').click();
  const { x, y } = await page.locator('.number-ruler').boundingBox();
  await page.mouse.move(x + 30, y + 10);
  await page.mouse.down();
  for (const distance of [8, 16, 24]) {
    await page.mouse.move(x + 30 - distance, y + 10);
    await page.clock.fastForward(1000);
  }
  await page.mouse.up();
  await expect.poll(() => app.getSavedText('a')).toBe('let b = a+ -2');

  await page.keyboard.press('ControlOrMeta+z');
  await expect.poll(() => app.getSavedText('a')).toBe('let b = a+1');
});

test('a regular expression may escape any punctuation', async ({ page }) => {
  const { app } = await openFile(page, 'a = "b" - c.d\\;');
  const options = { text: String.raw`\"|\=|[\-\.]|\\;`, replacement: '', isRegularExpression: true };
  await app.send({ type: 'setSearch', options });
  await expect.poll(async () => (await app.getEvents('searchResult')).at(-1)?.matchCount).toBe(6);
});
