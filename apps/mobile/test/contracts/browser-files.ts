import type { ExternalFile } from '@/services/file-services';

/** Returns what the stand-ins use of a browser's `File`. jsdom's has no `arrayBuffer`. */
export function createBrowserFile(path: string, text: string) {
  const bytes = Uint8Array.from(Buffer.from(text));
  return {
    name: path.split('/').at(-1),
    webkitRelativePath: path,
    size: bytes.length,
    arrayBuffer: async () => bytes.buffer,
  };
}

export async function readExternalFile({ path, size, read }: ExternalFile) {
  return { path, size, text: Buffer.from(await read()).toString() };
}
