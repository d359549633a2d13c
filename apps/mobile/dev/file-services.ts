import type { ExternalDirectory, ExternalFile, FileServices, SharedFile } from '@/services/file-services';

import { createMemoryFileStore } from './file-store';
import { createBrowserFileStore } from './file-store-browser';

function toExternalFile(file: File, path = file.name): ExternalFile {
  return { path, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}

function showFileInput(properties: { multiple: true } | { webkitdirectory: true }): Promise<File[] | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...properties });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve(null);
    input.click();
  });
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

function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return Promise.resolve();
}

/** A file dropped on the page stands for one that another app opens. */
function subscribeToDroppedFiles(listener: (file: Promise<ExternalFile>) => void): () => void {
  const allowDrop = (event: DragEvent) => event.preventDefault();
  const handleDrop = (event: DragEvent) => {
    event.preventDefault();
    const file = event.dataTransfer?.files[0];
    if (file) listener(Promise.resolve(toExternalFile(file)));
  };
  window.addEventListener('dragover', allowDrop);
  window.addEventListener('drop', handleDrop);
  return () => {
    window.removeEventListener('dragover', allowDrop);
    window.removeEventListener('drop', handleDrop);
  };
}

export function createDevFileServices(): FileServices {
  return {
    fileStore: createBrowserFileStore(),
    filePicker: {
      pickFiles: async () =>
        (await showFileInput({ multiple: true }))?.map((file) => toExternalFile(file)) ?? null,
      pickDirectory,
    },
    shareFile: downloadFile,
    subscribeToIncomingFiles: subscribeToDroppedFiles,
  };
}

export function createMemoryFileServices(): FileServices {
  return {
    fileStore: createMemoryFileStore(),
    filePicker: { pickFiles: () => Promise.resolve(null), pickDirectory: () => Promise.resolve(null) },
    shareFile: () => Promise.resolve(),
    subscribeToIncomingFiles: () => () => undefined,
  };
}
