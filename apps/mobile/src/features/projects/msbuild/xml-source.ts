import { DOMParser } from '@xmldom/xmldom';
import type { Element, Node } from '@xmldom/xmldom';

/** An element with its position in the source text, so that an edit can leave everything else as it is. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
  line: number;
  start: number;
  startTagEnd: number;
  /** The offset of the end tag. Null for a self-closing element. */
  endTagStart: number | null;
  end: number;
}

export interface TextEdit {
  start: number;
  end: number;
  text: string;
}

export class MalformedXmlError extends Error {}

const MAX_DEPTH = 64;
const START_TAG = /<(?:[^>"']|"[^"]*"|'[^']*')*>/y;

function parseDocumentElement(source: string): Element {
  let firstProblem: string | undefined;
  const parser = new DOMParser({
    normalizeLineEndings: (text) => text,
    onError(_level, message, context: { locator?: { lineNumber?: number } }) {
      // xmldom warns of U+FFFD, which is valid XML; its other warnings are about malformed markup.
      if (message.startsWith('Unicode replacement character')) return;
      firstProblem ??= `line ${Math.max(1, context.locator?.lineNumber ?? 1)}: ${message}`;
      throw new MalformedXmlError(firstProblem);
    },
  });
  try {
    const { documentElement } = parser.parseFromString(source, 'text/xml');
    if (documentElement) return documentElement;
  } catch (error) {
    firstProblem ??= String(error);
  }
  throw new MalformedXmlError(firstProblem ?? 'no root element');
}

/** Parses text with `\n` line endings. Throws `MalformedXmlError`. */
export function parseXml(source: string): XmlElement {
  const lineStarts = [0, ...Array.from(source.matchAll(/\n/g), (match) => match.index + 1)];
  const getStart = (node: Node) =>
    (lineStarts[(node.lineNumber ?? 1) - 1] ?? 0) + (node.columnNumber ?? 1) - 1;

  function convertElement(element: Element, parentEnd: number, depth: number): XmlElement {
    if (depth > MAX_DEPTH) throw new MalformedXmlError(`elements are nested more than ${MAX_DEPTH} deep`);
    const start = getStart(element);
    const end =
      source.lastIndexOf('>', (element.nextSibling ? getStart(element.nextSibling) : parentEnd) - 1) + 1;
    START_TAG.lastIndex = start;
    const startTagEnd = start + (START_TAG.exec(source)?.[0].length ?? 0);
    const endTagStart = startTagEnd === end ? null : source.lastIndexOf('</', end - 1);
    const children = Array.from(element.childNodes)
      .filter((node): node is Element => node.nodeType === node.ELEMENT_NODE)
      .map((child) => convertElement(child, endTagStart ?? end, depth + 1));
    return {
      name: element.tagName,
      attributes: Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
      text: children.length === 0 ? (element.textContent ?? '').trim() : '',
      children,
      line: element.lineNumber ?? 1,
      start,
      startTagEnd,
      endTagStart,
      end,
    };
  }

  return convertElement(parseDocumentElement(source), source.length, 0);
}

/** Applies edits that do not overlap. */
export function applyEdits(source: string, edits: TextEdit[]): string {
  let result = '';
  let offset = 0;
  for (const edit of [...edits].sort((first, second) => first.start - second.start)) {
    result += source.slice(offset, Math.max(offset, edit.start)) + edit.text;
    offset = edit.end;
  }
  return result + source.slice(offset);
}

export function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');
}

function getLineStart(source: string, offset: number): number {
  return source.lastIndexOf('\n', offset - 1) + 1;
}

function getIndent(source: string, element: XmlElement): string {
  return /^[ \t]*/.exec(source.slice(getLineStart(source, element.start), element.start))?.[0] ?? '';
}

function indentLines(lines: string[], indent: string): string {
  return lines.map((line) => `\n${indent}${line}`).join('');
}

export function setAttribute(source: string, element: XmlElement, name: string, value: string): TextEdit {
  const startTag = source.slice(element.start, element.startTagEnd);
  const quotedValue = `"${escapeXml(value)}"`;
  for (const match of startTag.matchAll(/([^\s=]+)\s*=\s*("[^"]*"|'[^']*')/g)) {
    if (match[1] !== name) continue;
    const end = element.start + match.index + match[0].length;
    return { start: end - (match[2]?.length ?? 0), end, text: quotedValue };
  }
  const offset = element.start + 1 + element.name.length;
  return { start: offset, end: offset, text: ` ${name}=${quotedValue}` };
}

export function setContent(element: XmlElement, markup: string): TextEdit {
  return element.endTagStart === null
    ? { start: element.end - 2, end: element.end, text: `>${markup}</${element.name}>` }
    : { start: element.startTagEnd, end: element.endTagStart, text: markup };
}

/** Removes an element, and its line if nothing else is on it. */
export function removeElement(source: string, element: XmlElement): TextEdit {
  const lineStart = getLineStart(source, element.start);
  const isAlone = source.slice(lineStart, element.start).trim() === '' && source[element.end] === '\n';
  return isAlone
    ? { start: lineStart, end: element.end + 1, text: '' }
    : { start: element.start, end: element.end, text: '' };
}

export function insertBefore(source: string, element: XmlElement, lines: string[]): TextEdit {
  const separator = `\n${getIndent(source, element)}`;
  return { start: element.start, end: element.start, text: lines.join(separator) + separator };
}

export function appendChild(source: string, parent: XmlElement, lines: string[]): TextEdit {
  const parentIndent = getIndent(source, parent);
  const lastChild = parent.children.at(-1);
  const markup = indentLines(lines, lastChild ? getIndent(source, lastChild) : `${parentIndent}  `);
  if (parent.endTagStart === null) return setContent(parent, `${markup}\n${parentIndent}`);
  const offset = source.slice(0, parent.endTagStart).trimEnd().length;
  return { start: offset, end: offset, text: markup };
}
