import type { ProgramFile } from '@twosharp/protocol';

/** `content` stands between a prefix and a suffix of the file's previous content. */
type FileDelta = ProgramFile & { prefixLength: number; suffixLength: number };

/** The delta consists of whole lines, so that it never splits a surrogate pair. */
export function createFileDelta({ path, content }: ProgramFile, previous: string): FileDelta {
  if (content === previous) return { path, content: '', prefixLength: content.length, suffixLength: 0 };

  const maxLength = Math.min(content.length, previous.length);
  let prefixLength = 0;
  for (let index = 0; index < maxLength && content[index] === previous[index]; index++) {
    if (content[index] === '\n') prefixLength = index + 1;
  }
  let suffixLength = 0;
  for (
    let length = 1;
    length <= maxLength - prefixLength && content.at(-length) === previous.at(-length);
    length++
  ) {
    if (content.at(-length) === '\n') suffixLength = length;
  }
  return {
    path,
    content: content.slice(prefixLength, content.length - suffixLength),
    prefixLength,
    suffixLength,
  };
}

/**
 * Reduces the files of a compiler's requests to what has changed since its previous request, because .NET's
 * interpreter reads JSON slowly. `FileContents` in `Twosharp.Compiler` restores them.
 */
export class FileDeltaEncoder {
  private contentsByPath = new Map<string, string>();

  encodeRequest(json: string): string {
    const request = JSON.parse(json) as { files?: ProgramFile[] };
    if (!request.files) return json;
    const files = request.files.map((file) =>
      createFileDelta(file, this.contentsByPath.get(file.path) ?? ''),
    );
    this.contentsByPath = new Map(request.files.map(({ path, content }) => [path, content]));
    return JSON.stringify({ ...request, files });
  }

  /** Call when the compiler may not have read the last request. */
  reset(): void {
    this.contentsByPath.clear();
  }
}
