import { Blob } from 'node:buffer';

import { cacheDirectory, disk, listFileUris, readTextFile } from '../native-modules/file-system';
import { completeShareSheets } from '../native-modules/sharing';

import { isDiskFullError } from '@/features/projects/error-message';
import { shareFile as shareNativeFile } from '@/services/file-sharing-native';

import { downloadFile } from '../../dev/file-services';

const createFile = (name: string, text: string) => ({
  name,
  mimeType: 'application/zip',
  bytes: Uint8Array.from(Buffer.from(text)),
});

// jsdom has no object URLs, and its `Blob` cannot be read.
const blobs: Blob[] = [];
Object.assign(globalThis, { Blob });
URL.createObjectURL = (blob) => `blob:${blobs.push(blob)}`;
const clickLink = jest.spyOn(HTMLAnchorElement.prototype, 'click').mockImplementation();

function completeDownloads() {
  const links = clickLink.mock.contexts.splice(0);
  return Promise.all(
    blobs.splice(0).map(async (blob, index) => ({ name: links[index].download, text: await blob.text() })),
  );
}

afterEach(() => sessionStorage.clear());

describe.each([
  ['the native adapter', shareNativeFile, completeShareSheets, () => (disk.isFull = true)],
  ['the stand-in', downloadFile, completeDownloads, () => sessionStorage.setItem('isDiskFull', 'true')],
])('%s', (_, shareFile, completeShares, fillDisk) => {
  /** Starts sharing all `files` at once, and resolves to what the destinations received. */
  async function shareFiles(...files) {
    const shares = Promise.allSettled(files.map(shareFile));
    await new Promise((resolve) => setTimeout(resolve));
    const receivedFiles = await completeShares();
    await shares;
    return receivedFiles;
  }

  test.each(['My App.zip', 'Sums [v2] ^ 100%.zip', 'Игра #1.zip'])(
    'hands over %s with its name and bytes',
    async (name) => {
      expect(await shareFiles(createFile(name, 'content'))).toEqual([{ name, text: 'content' }]);
    },
  );

  test('keeps the file of an open sheet when another share starts', async () => {
    const [firstFile] = await shareFiles(createFile('App.zip', 'first'), createFile('App.zip', 'second'));

    expect(firstFile.text).toBe('first');
  });

  test('rejects on a full disk', async () => {
    fillDisk();

    expect(await shareFile(createFile('App.zip', 'content')).catch(isDiskFullError)).toBe(true);
  });
});

test('the native adapter keeps only the latest file in the cache', async () => {
  for (const text of ['first', 'second']) {
    const share = shareNativeFile(createFile('App.zip', text));
    completeShareSheets();
    await share;
  }

  expect(listFileUris(cacheDirectory).map(readTextFile)).toEqual(['second']);
});
