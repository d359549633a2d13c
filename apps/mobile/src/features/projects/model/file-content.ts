import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { windows1252fromString, windows1252toString } from '@exodus/bytes/single-byte.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';

export const fileContentSchema = z.object({
  /** Text with `\n` line endings and no byte order mark, or the bytes of a binary file in Base64. */
  content: z.string(),
  encoding: z.enum(['utf-8', 'utf-16le', 'utf-16be', 'windows-1252', 'base64']),
  hasByteOrderMark: z.boolean(),
  lineEnding: z.enum(['\n', '\r\n', '\r']),
  /** The exact text of a file with mixed line endings, until its first edit. */
  originalText: z.string().optional(),
});
/** A file's content, with everything needed to write back the bytes that it came from. */
export type FileContent = z.infer<typeof fileContentSchema>;

const BYTE_ORDER_MARK = '\uFEFF';

export function createTextContent(text: string, encoding: FileContent['encoding'] = 'utf-8'): FileContent {
  const hasByteOrderMark = text.startsWith(BYTE_ORDER_MARK);
  const originalText = hasByteOrderMark ? text.slice(1) : text;
  const lineEnding = (/\r\n?|\n/.exec(originalText)?.[0] ?? '\n') as FileContent['lineEnding'];
  const content = originalText.replace(/\r\n?/g, '\n');
  const fileContent = { content, encoding, hasByteOrderMark, lineEnding };
  return getExactText(fileContent) === originalText ? fileContent : { ...fileContent, originalText };
}

export function createBinaryContent(base64: string): FileContent {
  return { content: base64, encoding: 'base64', hasByteOrderMark: false, lineEnding: '\n' };
}

/** Returns `file` with new text, in the same encoding and with the same line endings. */
export function withText<File extends FileContent>(file: File, content: string): File {
  return content === file.content ? file : { ...file, content, originalText: undefined };
}

/** Returns the text with the file's own line endings. */
export function getExactText({ content, lineEnding, originalText }: FileContent): string {
  return originalText ?? (lineEnding === '\n' ? content : content.replace(/\n/g, lineEnding));
}

export function decodeBinary(bytes: Uint8Array): FileContent {
  return createBinaryContent(toBase64(bytes));
}

// The UTF-16 module of @exodus/bytes 1.16 can throw on import where `TextDecoder` is Expo's, which knows only UTF-8.
function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const getCharacter = (index: number) => String.fromCharCode(view.getUint16(index * 2, isLittleEndian));
  return Array.from({ length: bytes.length / 2 }, (_, index) => getCharacter(index)).join('');
}

function encodeUtf16(text: string, isLittleEndian: boolean): Uint8Array {
  const view = new DataView(new ArrayBuffer(text.length * 2));
  for (let index = 0; index < text.length; index++)
    view.setUint16(index * 2, text.charCodeAt(index), isLittleEndian);
  return new Uint8Array(view.buffer);
}

/** Decodes as Roslyn does: by the byte order mark, else as UTF-8, else as Windows-1252. */
export function decodeText(bytes: Uint8Array): FileContent {
  if (bytes.length % 2 === 0 && bytes[0] === 0xff && bytes[1] === 0xfe) {
    return createTextContent(decodeUtf16(bytes, true), 'utf-16le');
  }
  if (bytes.length % 2 === 0 && bytes[0] === 0xfe && bytes[1] === 0xff) {
    return createTextContent(decodeUtf16(bytes, false), 'utf-16be');
  }
  try {
    return createTextContent(utf8toString(bytes));
  } catch {
    return createTextContent(windows1252toString(bytes), 'windows-1252');
  }
}

export function encodeContent(file: FileContent): Uint8Array {
  if (file.encoding === 'base64') return fromBase64(file.content);
  const text = (file.hasByteOrderMark ? BYTE_ORDER_MARK : '') + getExactText(file);
  if (file.encoding === 'utf-16le') return encodeUtf16(text, true);
  if (file.encoding === 'utf-16be') return encodeUtf16(text, false);
  if (file.encoding === 'utf-8') return utf8fromStringLoose(text);
  try {
    return windows1252fromString(text);
  } catch {
    // An edit added a character that Windows-1252 lacks.
    return utf8fromStringLoose(BYTE_ORDER_MARK + text);
  }
}
