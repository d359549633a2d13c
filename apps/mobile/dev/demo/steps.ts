// The steps of a demo state operate the page as a user does, so the app needs no hooks for them.

export type DemoStep = () => Promise<unknown>;

/** A string must equal an element's label or text. */
type Name = string | RegExp;

const POLL_INTERVAL_MS = 30;
const TIMEOUT_MS = 60_000;
const CONTROL_SELECTOR = 'button, input, [role=button], [role=radio], [role=tab]';

const SWIPE_EVENTS = [
  ['pointerdown', 0],
  ['pointermove', 20],
  ['pointermove', 60],
  ['pointermove', 120],
  ['pointerup', 120],
] as const;

const sleep = () => new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));

/** Returns the matches in the app and in the editor page that a user can reach. */
function queryReachable(selector: string): HTMLElement[] {
  const editorPage = document.querySelector<HTMLIFrameElement>('[data-testid=code-view]')?.contentDocument;
  return [document, editorPage]
    .flatMap((root) => Array.from(root?.querySelectorAll<HTMLElement>(selector) ?? []))
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [aria-disabled=true]'),
    );
}

async function waitUntilFound(
  description: string,
  find: () => HTMLElement | undefined,
): Promise<HTMLElement> {
  for (const deadline = Date.now() + TIMEOUT_MS; Date.now() < deadline;) {
    // Sleeping first lets the previous step render.
    await sleep();
    const element = find();
    if (element) return element;
  }
  throw new Error(`The demo step found no ${description} within ${TIMEOUT_MS} ms.`);
}

/** Resolves to the last match, which is the innermost one in the topmost sheet. */
function findByName(selector: string, name: Name): Promise<HTMLElement> {
  const isMatch = (text: string | null) => (typeof name === 'string' ? text === name : name.test(text ?? ''));
  return waitUntilFound(`element named ${name}`, () =>
    queryReachable(selector).findLast(
      ({ ariaLabel, textContent }) => isMatch(ariaLabel) || isMatch(textContent.replaceAll('\u200b', '')),
    ),
  );
}

function insertText({ ownerDocument }: HTMLElement, text: string): void {
  // No other API edits a field or CodeMirror with the events of real typing.
  ownerDocument.execCommand('insertText', false, text);
}

/** Puts the cursor at the start of an element of the code, and resolves to that element. */
async function placeCursor(findElement: () => Promise<HTMLElement>): Promise<HTMLElement> {
  // CodeMirror restores its own selection just after it gets the focus, and may redraw the element.
  (await findByName('.cm-content', 'Code')).focus();
  await findByName('.cm-focused .cm-content', 'Code');
  const element = await findElement();
  element.ownerDocument.getSelection()?.collapse(element, 0);
  element.ownerDocument.dispatchEvent(new Event('selectionchange'));
  return element;
}

export function waitFor(name: Name): DemoStep {
  return () => findByName('#root *, .cm-editor *', name);
}

export function press(name: Name): DemoStep {
  return async () => {
    // A control that has just been enabled ignores a click until its effects have run, so it is found twice.
    await findByName(CONTROL_SELECTOR, name);
    (await findByName(CONTROL_SELECTOR, name)).click();
  };
}

/** Drags a row to the left, which reveals its actions. */
export function swipeLeft(name: Name): DemoStep {
  return async () => {
    const element = await findByName(CONTROL_SELECTOR, name);
    const { right, top, height } = element.getBoundingClientRect();
    for (const [type, distance] of SWIPE_EVENTS) {
      const position = { clientX: right - 1 - distance, clientY: top + height / 2 };
      // Pointer 1 is the mouse, the only one that a gesture handler can capture without real input.
      const pointer = { pointerId: 1, pointerType: 'mouse', buttons: 1, bubbles: true };
      element.dispatchEvent(new PointerEvent(type, { ...pointer, ...position }));
      await sleep();
    }
  };
}

/** `scrollIntoView` would also scroll clipped ancestors, such as a half sheet's frame, which a user cannot. */
export function scrollTo(name: Name): DemoStep {
  return async () => {
    const element = await findByName('#root *', name);
    let list = element.parentElement;
    while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    list?.scrollBy(0, element.getBoundingClientRect().top - list.getBoundingClientRect().top);
  };
}

export function fill(label: Name, text: string): DemoStep {
  return async () => {
    const input = (await findByName('input', label)) as HTMLInputElement;
    input.focus();
    input.select();
    insertText(input, text);
  };
}

/** Taps the last token of the code with this text, which puts the cursor at its start. */
export function tapToken(text: string): DemoStep {
  return async () => {
    const token = await placeCursor(() => findByName('[class*=syntax-]', text));
    token.click();
  };
}

/** Presses a hardware shortcut in the code: `key` with ⌘ on Apple's systems, and with Ctrl elsewhere. */
export function pressShortcut(key: string): DemoStep {
  return async () => {
    const modifier = /Mac|iP/.test(navigator.platform) ? 'metaKey' : 'ctrlKey';
    const code = await findByName('.cm-content', 'Code');
    code.dispatchEvent(new KeyboardEvent('keydown', { key, [modifier]: true, cancelable: true }));
  };
}

/** Types `text` key by key on an empty line of the code. `lineNumber` starts at 1. */
export function typeCode(lineNumber: number, text: string): DemoStep {
  return async () => {
    const line = await placeCursor(() =>
      waitUntilFound(`line ${lineNumber}`, () => queryReachable('.cm-line')[lineNumber - 1]),
    );
    for (const character of text) {
      insertText(line, character);
      await sleep();
    }
  };
}
