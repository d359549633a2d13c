import { readFileSync } from 'node:fs';
import type { EditorCommand } from '@twosharp/protocol/editor-page';
import { VALUE_FLAG_RANGE, VALUE_FLAGS, type SceneFrame } from '@twosharp/protocol/scene';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startServer, type PageServer } from './support/page-server';
import { launchWebKit, type WebKitBrowser } from './support/webkit-browser';

const BRIDGE_SCRIPT = `<script>
  window.pageEvents = [];
  window.pageErrors = [];
  window.ReactNativeWebView = { postMessage: (text) => pageEvents.push(text) };
  addEventListener('error', (event) => pageErrors.push(event.message));
</script>`;

let browser: WebKitBrowser;
let server: PageServer;

beforeAll(async () => {
  browser = await launchWebKit();
  server = await startServer((request, response) => {
    const packageName = request.url === '/editor' ? 'editor-page' : 'scene-page';
    const pageUrl = new URL(`../../packages/${packageName}/generated/page.json`, import.meta.url);
    const { html } = JSON.parse(readFileSync(pageUrl, 'utf8'));
    response
      .setHeader('Content-Type', 'text/html; charset=utf-8')
      .end(html.replace('<head>', `<head>${BRIDGE_SCRIPT}`));
  });
});

afterAll(async () => {
  server.close();
  await browser.close();
});

/** As react-native-webview does on iOS. */
const postToPage = (data: string) =>
  browser.evaluate(`dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`);

const pollPage = <Result>(expression: string) =>
  expect.poll(() => browser.evaluate<Result>(expression), { timeout: 60_000 });

describe('the editor page', () => {
  const sendCommand = (command: EditorCommand) => postToPage(JSON.stringify(command));
  const revision = { fileId: 'file', revision: 0 };

  beforeAll(async () => {
    await browser.navigate(`${server.url}/editor`);

    const appearance = { colors: {}, colorScheme: 'dark', fontSize: 14, isWrapping: false } as const;
    await sendCommand({ type: 'setAppearance', appearance });
    const file = { fileId: 'file', loadId: 1, text: 'var x = 2 + 3;\ny\n', cursor: { line: 3, column: 1 } };
    await sendCommand({ type: 'loadFile', language: 'csharp', ...file });
    await sendCommand({ type: 'showFile', fileId: 'file' });
  });

  it('shows the code with its inline values and error bubbles', async () => {
    const bubble = { line: 2, column: 1, severity: 'error', code: 'CS1002', message: '; expected' } as const;
    await sendCommand({ type: 'setValues', values: [{ line: 1, text: 'x = 5' }], ...revision });
    await sendCommand({ type: 'setBubbles', bubbles: [bubble], ...revision });
    await pollPage('document.body.innerText').toMatch(/var x = 2 \+ 3;.*x = 5.*; expected/s);
    expect(await browser.evaluate('pageErrors')).toEqual([]);
  });

  it('reports what the user types', async () => {
    await sendCommand({ type: 'runAction', action: 'focus' });
    await browser.pressKey('7');
    await pollPage('pageEvents.map((text) => JSON.parse(text))').toContainEqual(
      expect.objectContaining({ type: 'changed', changes: [{ from: 17, to: 17, text: '7' }] }),
    );
  });
});

describe('the scene page', () => {
  const colors = { background: '#102030', horizon: '#102030' };
  const redColor = new Float32Array([VALUE_FLAG_RANGE + VALUE_FLAGS.color, 0xff0000, 255]);
  const contents: Record<string, Partial<SceneFrame>> = {
    '2D': {
      settings: { ...colors, dimensions: 2, width: 100, height: 100, fillsView: true },
      nodes: [{ kind: 'circle', id: 1, parentId: 0, radius: 40 }],
    },
    '3D': {
      settings: { ...colors, dimensions: 3, hasStars: false, fogDistance: 0 },
      nodes: [{ kind: 'box', id: 1, parentId: 0, size: [1, 1, 1] }],
    },
  };

  it.each(Object.keys(contents))('asks for a frame and draws a %s scene', async (name) => {
    await browser.navigate(`${server.url}/scene`);
    await pollPage('pageEvents').toContain('ready');
    await postToPage('play');
    await pollPage('pageEvents.at(-1)').toMatch(/^tick:/);

    const tickId = await browser.evaluate<number>('parseInt(pageEvents.at(-1).slice("tick:".length))');
    const values = Buffer.from(redColor.buffer).toString('base64');
    const frame = {
      type: 'frame',
      tickId,
      revision: 1,
      stepCount: 0,
      isFull: true,
      values,
      ...contents[name],
    };
    await postToPage(`program:${JSON.stringify(frame)}`);
    await pollPage('pageEvents').toContain('drawn');
    expect(await browser.evaluate('pageErrors')).toEqual([]);
  });
});
