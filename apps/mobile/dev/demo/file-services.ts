import type { ExternalFile, FileServices, SharedFile } from '@/services/file-services';

import type { DemoState } from './state';

function toExternalFile(path: string, content: string | Uint8Array | null): ExternalFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { path, size: bytes?.length ?? 0, read: () => new Promise((resolve) => bytes && resolve(bytes)) };
}

/** A document picker and a share sheet that answer without the browser's dialogs. */
export function createDemoFileServices({
  pickedFiles,
}: DemoState): Pick<FileServices, 'filePicker' | 'shareFile'> {
  const sharedFile = Promise.withResolvers<SharedFile>();

  async function pickFiles(): Promise<ExternalFile[]> {
    if (pickedFiles)
      return Object.entries(pickedFiles).map(([path, content]) => toExternalFile(path, content));
    const { name, bytes } = await sharedFile.promise;
    return [toExternalFile(name, bytes)];
  }

  return {
    filePicker: {
      pickFiles,
      pickDirectory: () => Promise.resolve({ name: 'Downloads', files: [], skippedDirectoryPaths: [] }),
    },
    shareFile: (file) => Promise.resolve(sharedFile.resolve(file)),
  };
}
