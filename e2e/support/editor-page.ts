import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { Language } from '@twosharp/protocol';
import type { EditorCommand, EditorEvent, EditorEventOf } from '@twosharp/protocol/editor-page';

declare global {
  interface Window {
    editorEvents: EditorEvent[];
  }
}

const PAGE_URL = new URL('../../packages/editor-page/generated/page.json', import.meta.url);
const BRIDGE_SCRIPT = `<script>
  window.editorEvents = [];
  window.ReactNativeWebView = { postMessage: (text) => editorEvents.push(JSON.parse(text)) };
</script>`;

/** Opens the editor page without the app. The caller sends its commands and reads its events. */
export async function openEditorPage(page: Page, { isWrapping = false } = {}) {
  const { html } = JSON.parse(readFileSync(PAGE_URL, 'utf8')) as { html: string };
  await page.setContent(html.replace('<head>', `<head>${BRIDGE_SCRIPT}`));
  await page.waitForFunction(() => window.editorEvents.length > 0);

  // As react-native-webview does on Android.
  const send = (command: EditorCommand) =>
    page.evaluate(
      (data) => void document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(command),
    );

  async function getEvents<Type extends EditorEvent['type']>(type: Type) {
    const events = await page.evaluate(
      (name) => window.editorEvents.filter((event) => event.type === name),
      type,
    );
    return events as EditorEventOf<Type>[];
  }

  const loadedTexts = new Map<string, string>();
  await send({
    type: 'setAppearance',
    appearance: { colors: {}, colorScheme: 'dark', fontSize: 14, isWrapping },
  });

  return {
    send,
    getEvents,

    async openFile(
      fileId: string,
      text: string,
      { language = 'csharp' as Language, line = 1, column = 1 } = {},
    ) {
      loadedTexts.set(fileId, text);
      await send({ type: 'loadFile', fileId, loadId: 1, language, text, cursor: { line, column } });
      await send({ type: 'showFile', fileId });
    },

    /** Returns the text that the app would save: the loaded one, with the changes that the page has sent. */
    async getSavedText(fileId: string): Promise<string> {
      const events = (await getEvents('changed')).filter((event) => event.fileId === fileId);
      return events
        .flatMap(({ changes }) => changes.toReversed())
        .reduce(
          (text, change) => text.slice(0, change.from) + change.text + text.slice(change.to),
          loadedTexts.get(fileId) ?? '',
        );
    },
  };
}
