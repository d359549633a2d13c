import type { EngineFiles } from '../platform';

/** The page and the worker script both lie at the root of the engine directory. */
const getUrl = (path: string) => new URL(path, location.href).href;

export async function fetchFile(path: string): Promise<Response> {
  // The files are local. Snapshots would fill Chromium's HTTP cache, which then fails requests that share an entry.
  const response = await fetch(getUrl(path), { cache: 'no-store' });
  if (!response.ok) throw new Error(`Reading the engine file ${path} failed with status ${response.status}.`);
  return response;
}

export const browserFiles: EngineFiles = {
  getUrl,
  read: async (path) => new Uint8Array(await (await fetchFile(path)).arrayBuffer()),
  readSync(path) {
    const request = new XMLHttpRequest();
    request.open('GET', getUrl(path), false);
    request.responseType = 'arraybuffer';
    request.send();
    if (request.status !== 200) {
      throw new Error(`Reading the engine file ${path} failed with status ${request.status}.`);
    }
    return new Uint8Array(request.response as ArrayBuffer);
  },
};
