import { documentDirectory, listFileUris, toExternalUri, writeTextFile } from '../native-modules/file-system';
import { openUrl } from '../native-modules/linking';
import { isAndroid } from '../native-modules/registry';
import { receiveSharedValue } from '../native-modules/sharing';

import { subscribeToIncomingFiles } from '@/services/incoming-files-native';

import { listenForDroppedFiles } from '../../dev/file-services';
import { createBrowserFile, readExternalFile } from './browser-files';

const FILE = { path: 'My Main.cs', size: 10, text: 'class A {}' };

function writeExternalFile(options?: { isPipe: boolean }): string {
  const directory = isAndroid ? 'file:///other-app' : `${documentDirectory}Inbox`;
  return toExternalUri(writeTextFile(`${directory}/${encodeURIComponent(FILE.path)}`, FILE.text), options);
}

function dropFile(): void {
  const dataTransfer = { files: [createBrowserFile(FILE.path, FILE.text)] };
  document.body.dispatchEvent(Object.assign(new Event('drop'), { dataTransfer }));
}

/** Subscribes for the duration of `action`, and resolves to the reported files. */
function collectFiles(subscribe, action = () => {}) {
  const files = [];
  const unsubscribe = subscribe((file) => files.push(file.then(readExternalFile)));
  action();
  unsubscribe();
  return Promise.all(files);
}

describe.each([
  ['the native adapter', subscribeToIncomingFiles, () => openUrl(writeExternalFile())],
  ['the stand-in', listenForDroppedFiles(document.body), dropFile],
])('%s', (_, subscribe, openFile) => {
  test('reports a file that arrives while the app runs', async () => {
    expect(await collectFiles(subscribe, openFile)).toEqual([FILE]);
  });

  test('keeps each file that arrives before a listener', async () => {
    openFile();
    expect(await collectFiles(subscribe)).toEqual([FILE]);
    openFile();
    expect(await collectFiles(subscribe)).toEqual([FILE]);
  });

  test('does not report a file again to the next listener', async () => {
    await collectFiles(subscribe, openFile);

    expect(await collectFiles(subscribe)).toEqual([]);
  });
});

describe('the native adapter', () => {
  test('ignores a link to a screen', async () => {
    expect(await collectFiles(subscribeToIncomingFiles, () => openUrl('twosharp://privacy'))).toEqual([]);
  });

  if (isAndroid) {
    test('reports a shared file once', async () => {
      expect(
        await collectFiles(subscribeToIncomingFiles, () => receiveSharedValue(writeExternalFile())),
      ).toEqual([FILE]);
      expect(await collectFiles(subscribeToIncomingFiles)).toEqual([]);
    });

    test('reads the whole of a file that its provider streams', async () => {
      openUrl(writeExternalFile({ isPipe: true }));

      expect(await collectFiles(subscribeToIncomingFiles)).toEqual([FILE]);
    });
  } else {
    test('leaves nothing in the inbox', async () => {
      await collectFiles(subscribeToIncomingFiles, () => openUrl(writeExternalFile()));

      expect(listFileUris(documentDirectory)).toEqual([]);
    });
  }
});
