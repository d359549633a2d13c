import type {
  ExternalDirectory,
  ExternalFile,
  FilePicker,
  FileServices,
  SharedFile,
} from '@/services/file-services';

import { checkDiskSpace } from './disk-space';
import { createBrowserFileStore } from './file-store-browser';

function toExternalFile(file: File, path = file.name): ExternalFile {
  return { path, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

let isPickerOpen = false;

async function showFileInput(
  properties: { multiple: true } | { webkitdirectory: true },
): Promise<File[] | null> {
  if (isPickerOpen) throw new Error('Different document picking in progress.');
  isPickerOpen = true;
  const input = Object.assign(document.createElement('input'), { type: 'file', ...properties });
  const files = await new Promise<File[] | null>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
  isPickerOpen = false;
  return files;
}

async function pickFiles(): Promise<ExternalFile[] | null> {
  return (await showFileInput({ multiple: true }))?.map((file) => toExternalFile(file)) ?? null;
}

async function pickDirectory(
  isSkippedDirectory: (name: string) => boolean,
): Promise<ExternalDirectory | null> {
  const pickedFiles = await showFileInput({ webkitdirectory: true });
  if (!pickedFiles) return null;
  const files: ExternalFile[] = [];
  const skippedPaths = new Set<string>();
  for (const file of pickedFiles) {
    const segments = file.webkitRelativePath.split('/').slice(1);
    const skippedIndex = segments.slice(0, -1).findIndex(isSkippedDirectory);
    if (skippedIndex < 0) files.push(toExternalFile(file, segments.join('/')));
    else skippedPaths.add(segments.slice(0, skippedIndex + 1).join('/'));
  }
  const name = pickedFiles[0]?.webkitRelativePath.split('/')[0] ?? '';
  return { name, files, skippedDirectoryPaths: [...skippedPaths] };
}

export const browserFilePicker: FilePicker = { pickFiles, pickDirectory };

export function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  return Promise.resolve().then(() => {
    // A device writes the file to its cache for the share sheet.
    checkDiskSpace();
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  });
}

/** A file dropped on `target` stands for one that another app opens. */
export function listenForDroppedFiles(target: GlobalEventHandlers): FileServices['subscribeToIncomingFiles'] {
  let pendingFile: File | undefined;
  let currentListener: ((file: Promise<ExternalFile>) => void) | undefined;

  function reportPendingFile(): void {
    if (!pendingFile || !currentListener) return;
    currentListener(Promise.resolve(toExternalFile(pendingFile)));
    pendingFile = undefined;
  }

  target.addEventListener('dragover', (event) => event.preventDefault());
  target.addEventListener('drop', (event) => {
    event.preventDefault();
    pendingFile = event.dataTransfer?.files[0];
    reportPendingFile();
  });
  return (listener) => {
    currentListener = listener;
    reportPendingFile();
    return () => (currentListener = undefined);
  };
}

export function createDevFileServices(): FileServices {
  return {
    fileStore: createBrowserFileStore(),
    filePicker: browserFilePicker,
    shareFile: downloadFile,
    subscribeToIncomingFiles: listenForDroppedFiles(window),
  };
}
