import type { ProgramFile } from './program';

/*
 * Every build and language request carries the whole program, which can be megabytes with its images. Between the
 * app and the engine's page, a file whose content equals that in the previous request travels without it.
 */

type TransferredFile = Omit<ProgramFile, 'content'> & { content?: string };

const indexContents = (files: TransferredFile[]) =>
  new Map(files.map(({ path, content }) => [path, content]));

/** Returns the sender's function. Each request that it returns must reach one decoder, in order. */
export function createRequestEncoder(): (request: { type: string; files?: ProgramFile[] }) => string {
  let previousContents = indexContents([]);
  return (request) => {
    if (!request.files) return JSON.stringify(request);
    const files = request.files.map((file) =>
      previousContents.get(file.path) === file.content ? { ...file, content: undefined } : file,
    );
    previousContents = indexContents(request.files);
    return JSON.stringify({ ...request, files });
  };
}

/** Returns the receiver's function. Its result has yet to be validated. */
export function createRequestDecoder(): (json: string) => unknown {
  let previousContents = indexContents([]);
  return (json) => {
    const request = JSON.parse(json) as { files?: TransferredFile[] };
    if (!request.files) return request;
    for (const file of request.files) file.content ??= previousContents.get(file.path);
    previousContents = indexContents(request.files);
    return request;
  };
}
