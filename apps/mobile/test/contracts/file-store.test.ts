import { disk } from '../native-modules/file-system';

import { isDiskFullError } from '@/features/projects/error-message';
import { nativeFileStore } from '@/services/file-store-native';

import { createMemoryFileStore } from '../../dev/file-store';

const BYTES = Uint8Array.of(0, 1, 255);

describe.each([
  ['the native adapter', nativeFileStore],
  ['the stand-in', createMemoryFileStore()],
])('%s', (_, store) => {
  beforeEach(async () => {
    await store.delete('root');
    await store.createDirectory('root/directory');
    await store.write('root/directory/file.json', BYTES);
  });

  test('reads what was last written', async () => {
    await store.write('root/directory/file.json', Uint8Array.of(7));

    expect([...(await store.read('root/directory/file.json'))]).toEqual([7]);
  });

  test('treats a missing path as empty', async () => {
    await store.delete('root/missing');

    expect(await store.exists('root/missing')).toBe(false);
    expect(await store.read('root/missing')).toBeNull();
    expect(await store.list('root/missing')).toEqual([]);
  });

  test('keeps the contents of a directory that is created again', async () => {
    await store.createDirectory('root/directory');

    expect(await store.list('root')).toEqual(['directory']);
    expect(await store.list('root/directory')).toEqual(['file.json']);
  });

  test('moves a file', async () => {
    await store.move('root/directory/file.json', 'root/file.json.new');

    expect(await store.exists('root/directory/file.json')).toBe(false);
    expect([...(await store.read('root/file.json.new'))]).toEqual([...BYTES]);
  });

  test('moves a directory with its contents', async () => {
    await store.move('root/directory', 'root/directory.new');

    expect(await store.list('root')).toEqual(['directory.new']);
    expect([...(await store.read('root/directory.new/file.json'))]).toEqual([...BYTES]);
  });

  test('refuses to move a missing entry, or onto an existing one', async () => {
    await store.write('root/other.json', BYTES);
    await store.createDirectory('root/other');

    await expect(store.move('root/missing', 'root/moved')).rejects.toThrow();
    await expect(store.move('root/other.json', 'root/directory/file.json')).rejects.toThrow();
    await expect(store.move('root/other', 'root/directory')).rejects.toThrow();
  });

  test('refuses to write into a missing directory', async () => {
    await expect(store.write('root/missing/file.json', BYTES)).rejects.toThrow();
  });

  test('deletes a directory with its contents', async () => {
    await store.delete('root/directory');

    expect(await store.exists('root/directory/file.json')).toBe(false);
  });
});

test('the native adapter reports a full disk, also where the write is truncated without an exception', async () => {
  disk.isFull = true;

  expect(await nativeFileStore.write('file.json', BYTES).catch(isDiskFullError)).toBe(true);
});
