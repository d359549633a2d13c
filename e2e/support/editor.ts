import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

type RunStateLabel = 'Starting' | 'Building' | 'Running' | 'Error' | 'Paused' | 'Stopped' | 'Not running';

/** Drives the editor page, which is `frame`. The locators work with Playwright's waiting assertions. */
export function getCodeEditor(page: Page, frame: FrameLocator | Page) {
  const content = frame.locator('.cm-content');
  const lines = frame.locator('.cm-line');

  /** Returns the lines that are drawn, which are all of a short file, with their values and bubbles. */
  const readLines = () =>
    content.evaluate((element) => {
      const result: { text: string; value: string | null; bubbles: string[] }[] = [];
      for (const child of element.children) {
        if (child.matches('.cm-line')) {
          const copy = child.cloneNode(true) as Element;
          copy.querySelectorAll('.inline-value, .cm-placeholder').forEach((widget) => widget.remove());
          result.push({ text: copy.textContent, value: null, bubbles: [] });
        }
        const value = child.querySelector('.inline-value');
        if (value) result.at(-1).value = value.textContent;
        if (child.matches('.bubble-row'))
          result.at(-1).bubbles.push(child.querySelector('.bubble-text').textContent);
      }
      return result;
    });

  const focus = () => content.focus();
  const getText = async () => (await readLines()).map(({ text }) => text).join('\n');

  async function paste(text: string) {
    await content.evaluate((element, pastedText) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', pastedText);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
    }, text);
  }

  async function pressKeys(...keys: string[]) {
    await focus();
    for (const key of keys) await page.keyboard.press(key);
  }

  return {
    frame,
    content,
    lines,
    inlineValues: frame.locator('.inline-value'),
    bubbles: frame.locator('.bubble'),
    completions: frame.getByRole('option'),
    focus,
    readLines,
    getText,
    paste,
    pressKeys,

    /** Types key by key at the cursor, so brackets pair up and new lines indent. */
    async type(text: string) {
      await focus();
      await page.keyboard.type(text);
    },

    /** Replaces the file's text with exactly `text`, in one edit, and leaves the cursor at its end. */
    async setText(text: string) {
      await pressKeys('ControlOrMeta+a');
      await paste(text);
    },

    /** Puts the cursor at the end of `line`, or at `column`. Both start at 1. */
    async moveCursor(line: number, column?: number) {
      await focus();
      await lines.nth(line - 1).evaluate((element, targetColumn) => {
        const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
        let remaining = (targetColumn ?? Infinity) - 1;
        getSelection().collapse(element, 0);
        for (let node = walker.nextNode(); node && remaining > 0; node = walker.nextNode()) {
          if (node.parentElement.closest('.inline-value, .cm-placeholder')) break;
          getSelection().collapse(node, Math.min(remaining, node.textContent.length));
          remaining -= node.textContent.length;
        }
        return new Promise(requestAnimationFrame);
      }, column);
    },

    /** Focuses the code, and returns the position of its cursor. */
    async getCursor() {
      await focus();
      return content.evaluate(async (element) => {
        await new Promise(requestAnimationFrame);
        const { focusNode, focusOffset } = getSelection();
        const allLines = [...element.querySelectorAll('.cm-line')];
        const line = allLines.find((candidate) => candidate.contains(focusNode));
        const range = new Range();
        range.setStart(line, 0);
        range.setEnd(focusNode, focusOffset);
        return { line: allLines.indexOf(line) + 1, column: range.toString().length + 1 };
      });
    },

    /** Returns the element of the `index`th token whose text is `text`. */
    getToken: (text: string, index = 0): Locator => lines.getByText(text, { exact: true }).nth(index),

    getCompletion: (label: string): Locator =>
      frame.getByRole('option').filter({ has: frame.getByText(label, { exact: true }) }),

    expectText: (text: string) => expect.poll(getText).toBe(text),

    /** Waits until `line` has this value: exactly for a string, or a match. Null means no value. */
    expectValue: (line: number, value: string | RegExp | null) =>
      expect
        .poll(async () => (await readLines())[line - 1]?.value)
        .toEqual(value instanceof RegExp ? expect.stringMatching(value) : value),

    /** Waits for a bubble under `line` that contains `text`. */
    expectBubble: (line: number, text: string | RegExp) =>
      expect.poll(async () => (await readLines())[line - 1]?.bubbles.join('\n') ?? '').toMatch(text),
  };
}

/** Drives the Editor screen and the page inside it. */
export function getEditor(page: Page) {
  const screen = page.getByTestId('editor-screen').last();
  const runState = screen.getByTestId('run-state');
  return {
    ...getCodeEditor(page, screen.frameLocator('[data-testid=code-view]')),
    runState,
    expectRunState: (label: RunStateLabel) => expect(runState).toHaveText(label),

    /** Chooses an entry of the More menu, such as "Project settings". */
    async chooseMenuItem(name: string) {
      await screen.getByRole('button', { name: 'More', exact: true }).click();
      await page.getByTestId('editor-menu').getByRole('button', { name }).click();
    },
  };
}
