import { Directory, File, Paths } from 'expo-file-system';
import { getSharedPayloads, shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';

import { createNativeFileServices } from './file-services-native';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(), getSharedPayloads: jest.fn() }));

function writeFile(directory: Directory, path: string): File {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(Uint8Array.of(1, 2, 3));
  return file;
}

test('a picked directory is listed with relative paths, without its skipped directories', async () => {
  const directory = new Directory(Paths.cache, 'My App');
  ['Models/Café #1.cs', 'obj/Cache.cs'].forEach((path) => writeFile(directory, path));
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);

  const picked = await createNativeFileServices().filePicker.pickDirectory((name) => name === 'obj');

  expect(picked).toMatchObject({
    name: 'My App',
    files: [{ path: 'Models/Café #1.cs', size: 3 }],
    skippedDirectoryPaths: ['obj'],
  });
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s means that no directory was picked',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code });

    expect(await createNativeFileServices().filePicker.pickDirectory(() => false)).toBeNull();
  },
);

test('a shared file has its name and its bytes', async () => {
  await createNativeFileServices().shareFile({
    name: 'My App.zip',
    mimeType: 'application/zip',
    bytes: Uint8Array.of(7),
  });

  const file = new File(jest.mocked(shareAsync).mock.lastCall[0]);
  expect([file.name, ...(await file.bytes())]).toEqual(['My App.zip', 7]);
});

test('a shared file has a URI that java.net.URI accepts', async () => {
  await createNativeFileServices().shareFile({
    name: 'Sums [v2].zip',
    mimeType: 'application/zip',
    bytes: Uint8Array.of(7),
  });

  expect(jest.mocked(shareAsync).mock.lastCall[0]).toMatch(/\/Sums%20%5Bv2%5D\.zip$/);
});

test('a write that a full disk truncates without an exception is reported', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File, bytes) {
    write.call(this, bytes.slice(0, 1));
  });

  await expect(
    createNativeFileServices().fileStore.write('file.json', Uint8Array.of(1, 2, 3)),
  ).rejects.toThrow('ENOSPC: wrote 1 of 3 bytes');
});

test('the file that launched the app is reported, and leaves the iOS inbox', async () => {
  const { uri } = writeFile(Paths.document, 'Inbox/Main.cs');
  jest.mocked(Linking.getInitialURL).mockResolvedValue(uri);

  const file = await new Promise((resolve) => createNativeFileServices().subscribeToIncomingFiles(resolve));

  expect([file.path, ...(await file.read())]).toEqual(['Main.cs', 1, 2, 3]);
  expect(new File(uri).exists).toBe(false);
});

test('a file that an Android app shares is reported', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(getSharedPayloads).mockReturnValue([{ value: writeFile(Paths.cache, 'Shared.cs').uri }]);
  jest.mocked(Linking.getInitialURL).mockResolvedValue('twosharp://expo-sharing');

  const file = await new Promise((resolve) => createNativeFileServices().subscribeToIncomingFiles(resolve));
  platform.restore();

  expect([file.path, ...(await file.read())]).toEqual(['Shared.cs', 1, 2, 3]);
});

test('a file URL never becomes a route', () => {
  expect(redirectSystemPath({ path: 'file:///Inbox/Main.cs', initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'content://provider/1', initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'twosharp://expo-sharing', initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'twosharp://settings', initial: false })).toBe('twosharp://settings');
});
