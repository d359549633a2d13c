import type { EngineFiles } from '../platform';

/** The page and the worker script both lie at the root of the engine directory. */
const getUrl = (path: string) => new URL(path, location.href).href;

async function fetchFile(path: string): Promise<Response> {
  const response = await fetch(getUrl(path));
  if (!response.ok) throw new Error(`Reading the engine file ${path} failed with status ${response.status}.`);
  return response;
}

/** WebKit's streams are not asynchronously iterable. */
async function* readChunks(stream: ReadableStream<Uint8Array> | null): AsyncIterable<Uint8Array> {
  const reader = stream?.getReader();
  for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) yield chunk.value;
}

export const browserFiles: EngineFiles = {
  getUrl,
  read: async (path) => new Uint8Array(await (await fetchFile(path)).arrayBuffer()),
  readStream: async (path) => readChunks((await fetchFile(path)).body),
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
