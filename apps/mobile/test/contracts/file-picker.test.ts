import { answerDocumentPicker } from '../native-modules/document-picker';
import {
  answerDirectoryPicker,
  cacheDirectory,
  listFileUris,
  readTextFile,
  toExternalUri,
  writeTextFile,
} from '../native-modules/file-system';
import { isAndroid } from '../native-modules/registry';

import { nativeFilePicker } from '@/services/file-picker-native';

import { browserFilePicker } from '../../dev/file-services';
import { createBrowserFile, readExternalFile } from './browser-files';

/** Text by path. Null cancels. */
type Selection = Record<string, string> | null;

const DIRECTORY_NAME = 'My App';

const clickInput = jest.spyOn(HTMLInputElement.prototype, 'click');

function answerFileInput(selection: Selection): void {
  const input = clickInput.mock.contexts.at(-1);
  const files = Object.entries(selection ?? {}).map(([path, text]) =>
    createBrowserFile(`${DIRECTORY_NAME}/${path}`, text),
  );
  Object.defineProperty(input, 'files', { value: files });
  input.dispatchEvent(new Event(selection ? 'change' : 'cancel'));
}

function answerWithDirectory(selection: Selection, options?: { isPipe: boolean }): void {
  const uri = `file:///other-app/${encodeURIComponent(DIRECTORY_NAME)}`;
  for (const [path, text] of Object.entries(selection ?? {}))
    writeTextFile(`${uri}/${path.split('/').map(encodeURIComponent).join('/')}`, text);
  answerDirectoryPicker(selection && toExternalUri(uri, options));
}

describe.each([
  ['the native adapter', nativeFilePicker, answerDocumentPicker, answerWithDirectory],
  ['the stand-in', browserFilePicker, answerFileInput, answerFileInput],
])('%s', (_, picker, selectFiles, selectDirectory) => {
  test('gives each picked file its name, size and bytes', async () => {
    const files = picker.pickFiles();
    selectFiles({ 'Café #1.cs': 'é', 'Empty.fs': '' });

    expect(await Promise.all((await files).map(readExternalFile))).toEqual([
      { path: 'Café #1.cs', size: 2, text: 'é' },
      { path: 'Empty.fs', size: 0, text: '' },
    ]);
  });

  test('resolves to null when the user picks no files', async () => {
    const files = picker.pickFiles();
    selectFiles(null);

    expect(await files).toBeNull();
  });

  test('refuses a second request while it is open, and still answers the first', async () => {
    const files = picker.pickFiles();

    await expect(picker.pickFiles()).rejects.toThrow('in progress');
    selectFiles({ 'Main.cs': '' });
    expect(await files).toMatchObject([{ path: 'Main.cs' }]);
  });

  test('lists a directory with relative paths, without its skipped directories', async () => {
    const directory = picker.pickDirectory((name) => name === 'obj');
    selectDirectory({ 'Models/Café #1.cs': 'class A {}', 'Models/obj/Debug/Cache.cs': '' });

    const { files, ...details } = await directory;
    expect(details).toEqual({ name: DIRECTORY_NAME, skippedDirectoryPaths: ['Models/obj'] });
    expect(await Promise.all(files.map(readExternalFile))).toEqual([
      { path: 'Models/Café #1.cs', size: 10, text: 'class A {}' },
    ]);
  });

  test('resolves to null when the user picks no directory', async () => {
    const directory = picker.pickDirectory(() => false);
    selectDirectory(null);

    expect(await directory).toBeNull();
  });
});

test('the native adapter keeps only the latest selection in the cache', async () => {
  for (const text of ['first', 'second']) {
    const files = nativeFilePicker.pickFiles();
    answerDocumentPicker({ 'Main.cs': text });
    await files;
  }

  expect(listFileUris(cacheDirectory).map(readTextFile)).toEqual(['second']);
});

if (isAndroid) {
  test('the native adapter refuses a directory whose copy is empty', async () => {
    const directory = nativeFilePicker.pickDirectory(() => false);
    answerWithDirectory({ 'Main.cs': 'class A {}' }, { isPipe: true });

    await expect(directory).rejects.toThrow('as a zip');
  });
}
