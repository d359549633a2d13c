// Extends the in-memory module that expo-file-system publishes, where FileSystemPath.swift, CopyMoveStrategy.kt and
// fsops/Utilities.kt differ from it.
import { join } from 'node:path';

import { createCodedError, defineExpoModule, isAndroid } from './registry';

// jest-expo finds a package's `mocks` directory in the same way. The package does not export it.
const published = jest.requireActual(
  join(require.resolve('expo-file-system/package.json'), '../mocks/FileSystem'),
);

export const disk = { isFull: false };

/** What each `content:` URI stands for. A provider that streams through a pipe has descriptors of size 0. */
const documents = new Map<string, { uri: string; isPipe: boolean }>();
const findDocument = (uri: string) => documents.get(uri.replace(/\/$/, ''));

class FileSystemFile extends published.FileSystemFile {
  private get source() {
    return new published.FileSystemFile(findDocument(this.uri)?.uri ?? this.uri);
  }

  get size() {
    return this.source.size;
  }

  async bytes() {
    return this.source.bytes();
  }

  write(bytes: Uint8Array) {
    if (isAndroid && /[[\]^ ]/.test(this.uri))
      throw new Error('java.net.URISyntaxException: Illegal character');
    if (disk.isFull && !isAndroid) throw new Error('The volume is out of space.');
    super.write(disk.isFull ? bytes.slice(0, -1) : bytes);
  }

  async copy(directory) {
    const { source } = this;
    const copy = new published.FileSystemFile(`${directory.uri}/${source.uri.split('/').at(-1)}`);
    copy.write(findDocument(this.uri)?.isPipe ? new Uint8Array() : source.bytesSync());
  }
}

class FileSystemDirectory extends published.FileSystemDirectory {
  private get source() {
    return new published.FileSystemDirectory(findDocument(this.uri)?.uri ?? this.uri);
  }

  get size() {
    return this.source.size;
  }

  async copy(directory) {
    this.source.copySync(directory);
    if (findDocument(this.uri)?.isPipe)
      listFileUris(directory.uri).forEach((uri) => new published.FileSystemFile(uri).write(''));
  }

  /** As `mv` does, this renames the directory when `destination` does not exist. */
  async move(destination) {
    if (destination.exists) return this.moveSync(destination);
    destination.create();
    for (const { uri, isDirectory } of this.listAsRecords())
      new (isDirectory ? published.FileSystemDirectory : published.FileSystemFile)(uri).moveSync(destination);
    this.delete();
  }
}

let directoryPicker: { resolve: (directory: { uri: string }) => void; reject: (error: Error) => void };

defineExpoModule('FileSystem', {
  ...published,
  FileSystemFile,
  FileSystemDirectory,
  pickDirectoryAsync: () => new Promise((resolve, reject) => (directoryPicker = { resolve, reject })),
});

/** Null cancels. */
export function answerDirectoryPicker(uri: string | null): void {
  const code = isAndroid ? 'ERR_PICKER_CANCELLED' : 'ERR_FILE_PICKING_CANCELLED';
  if (uri === null) directoryPicker.reject(createCodedError(code, 'File picking was cancelled by the user'));
  else directoryPicker.resolve({ uri });
}

export function writeTextFile(uri: string, text: string): string {
  const file = new published.FileSystemFile(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return uri;
}

export function readTextFile(uri: string): string {
  return new published.FileSystemFile(uri).textSync();
}

/** Returns the URI by which the system hands over another app's file or directory. Android's contains no name. */
export function toExternalUri(uri: string, { isPipe = false } = {}): string {
  if (!isAndroid) return uri;
  const contentUri = `content://provider/document/${documents.size}`;
  documents.set(contentUri, { uri, isPipe });
  return contentUri;
}

export function listFileUris(directoryUri: string): string[] {
  return new published.FileSystemDirectory(directoryUri)
    .listAsRecords()
    .flatMap(({ uri, isDirectory }) => (isDirectory ? listFileUris(uri) : uri));
}

export const { cacheDirectory, documentDirectory } = published;

afterEach(() => {
  published.__resetMockFileSystem();
  disk.isFull = false;
});
