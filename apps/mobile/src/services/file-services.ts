/**
 * The app's private files. Paths are relative to its document directory. The operations are those of
 * expo-file-system, and no more reliable: only `move` is atomic.
 */
export interface FileStore {
  exists(path: string): Promise<boolean>;
  /** Resolves to null if there is no such file. */
  read(path: string): Promise<Uint8Array | null>;
  /** Overwrites in place. Rejects if the parent directory is missing. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Moves a file or a directory. Rejects if `destination` exists or its parent directory is missing. */
  move(source: string, destination: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Does nothing if there is neither. */
  delete(path: string): Promise<void>;
  /** Creates missing parents too. Does nothing if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Resolves to the names of a directory's entries, in no particular order; to none if it is missing. */
  list(path: string): Promise<string[]>;
}

/** A file from outside the app. */
export interface ExternalFile {
  /** The file's name or, within a picked directory, its relative path. */
  path: string;
  /** In bytes. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface ExternalDirectory {
  name: string;
  files: ExternalFile[];
  skippedDirectoryPaths: string[];
}

/** The system's document picker. Both methods resolve to null if the user cancels. `pickFiles` rejects while it is open. */
export interface FilePicker {
  pickFiles(): Promise<ExternalFile[] | null>;
  pickDirectory(isSkippedDirectory: (name: string) => boolean): Promise<ExternalDirectory | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileServices {
  fileStore: FileStore;
  filePicker: FilePicker;
  /** Opens the system's share sheet. It needs a temporary file, so it rejects on a full disk. */
  shareFile: (file: SharedFile) => Promise<void>;
  /**
   * Reports each file that another app opens in this one, once. The latest one waits for a listener.
   * Returns a function that removes `listener`.
   */
  subscribeToIncomingFiles: (listener: (file: Promise<ExternalFile>) => void) => () => void;
}

export function isFileUrl(url: string): boolean {
  return /^(file|content):/i.test(url);
}
