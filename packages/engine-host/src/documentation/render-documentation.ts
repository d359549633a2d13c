import { parseXml, XmlElement, type XmlNode, XmlText } from '@rgrove/parse-xml';
import { DOCUMENTATION_LINK_PREFIX } from '@twosharp/protocol';

import { getOverloadKey, isTypeId } from './documentation-files';

interface RenderedDocumentation {
  /** Plain text. */
  summary: string;
  markdown: string;
}

/** The tags of each section, in page order. A tag with a `name` or `cref` is a list item. */
const SECTIONS: [heading: string, tagNames: string[]][] = [
  ['', ['summary']],
  ['Type parameters', ['typeparam']],
  ['Parameters', ['param']],
  ['Returns', ['returns', 'value']],
  ['Exceptions', ['exception']],
  ['Remarks', ['remarks']],
  ['Example', ['example']],
  ['See also', ['seealso']],
];

/** F# source writes `Map` for the compiled name `FSharpMap`. */
const FSHARP_TYPE_PREFIX_PATTERN = /\bFSharp(?=[A-Z])(?!Type\b|Value\b)/g;

export const findElements = (parent: XmlElement, tagNames: string[]) =>
  parent.children.filter(
    (child): child is XmlElement => child instanceof XmlElement && tagNames.includes(child.name),
  );

const collapseSpace = (text: string) => text.replace(/\s+/g, ' ');

const escapeMarkdown = (text: string) => text.replace(/[\\`*_[\]<>#&|~]/g, '\\$&');

function renderInlineCode(text: string): string {
  return text.includes('`') ? escapeMarkdown(text) : `\`${collapseSpace(text).trim()}\``;
}

/** Gives `Math.Max` for `M:System.Math.Max(System.Int32,System.Int32)`. */
function getReferenceName(documentationId: string): string {
  const segments = getOverloadKey(documentationId)
    .replace(/^\w+:|`\d+|\.#ctor/g, '')
    .replace(FSHARP_TYPE_PREFIX_PATTERN, '')
    .split('.');
  return segments.slice(isTypeId(documentationId) || documentationId.includes('#ctor') ? -1 : -2).join('.');
}

function renderLink(documentationId: string, label = getReferenceName(documentationId)): string {
  // A cref in the user's own comments is source text, which has no page.
  if (!/^[TMPFE]:/.test(documentationId)) return renderInlineCode(label);
  const target = encodeURIComponent(documentationId).replace(/\(/g, '%28').replace(/\)/g, '%29');
  return `[${escapeMarkdown(label)}](${DOCUMENTATION_LINK_PREFIX}${target})`;
}

function renderCodeBlock(code: string): string {
  const lines = code.replace(/^\s*\n|\s+$/g, '').split(/\r?\n/);
  const indent = Math.min(...lines.filter((line) => line.trim()).map((line) => line.search(/\S/)));
  const fence = '`'.repeat(Math.max(3, ...(code.match(/`+/g) ?? []).map((run) => run.length + 1)));
  return `\n\n${fence}\n${lines.map((line) => line.slice(indent)).join('\n')}\n${fence}\n\n`;
}

const renderChildren = (element: XmlElement) => element.children.map(renderNode).join('');

const renderLine = (element: XmlElement) => collapseSpace(renderChildren(element)).trim();

function renderNode(node: XmlNode): string {
  if (node instanceof XmlText) return escapeMarkdown(collapseSpace(node.text));
  if (!(node instanceof XmlElement)) return '';
  const { cref, langword, name } = node.attributes;
  if (cref) return renderLink(cref, node.text.trim() || undefined);
  if (langword ?? name) return renderInlineCode(langword ?? name ?? '');
  switch (node.name) {
    case 'c':
      return renderInlineCode(node.text);
    case 'code':
      return node.text.includes('\n') ? renderCodeBlock(node.text) : renderInlineCode(node.text);
    case 'para':
    case 'p':
    case 'list':
    case 'ul':
      return `\n\n${renderChildren(node).trim()}\n\n`;
    case 'item':
    case 'li':
      return `\n- ${renderLine(node)}`;
    case 'term':
      return `${renderLine(node)}: `;
    case 'listheader':
      return '';
    default:
      return renderChildren(node);
  }
}

function renderPlainText(node: XmlNode): string {
  if (node instanceof XmlText) return node.text;
  if (!(node instanceof XmlElement)) return '';
  const { cref, langword, name } = node.attributes;
  return (
    node.children.map(renderPlainText).join('') || (cref ? getReferenceName(cref) : (langword ?? name ?? ''))
  );
}

function renderSectionItem(element: XmlElement): string {
  const { cref, name } = element.attributes;
  const term = cref ? renderLink(cref) : name && renderInlineCode(name);
  if (!term) return `${renderChildren(element).trim()}\n`;
  return `- ${[term, renderLine(element)].filter(Boolean).join(': ')}`;
}

/** Renders the element that holds `<summary>`, `<param>` and their siblings. */
export function renderMember(member: XmlElement): RenderedDocumentation {
  const sections = SECTIONS.flatMap(([heading, tagNames]) => {
    const body = findElements(member, tagNames).map(renderSectionItem).join('\n').trim();
    return body ? [heading ? `### ${heading}\n\n${body}` : body] : [];
  });
  const summary = findElements(member, ['summary']).map(renderPlainText).join(' ');
  return { summary: collapseSpace(summary).trim(), markdown: sections.join('\n\n') };
}

/** Renders one of the user's comments. F# allows a comment without tags, and a half-typed one is malformed. */
export function renderUserComment(xml: string): RenderedDocumentation {
  try {
    const root = parseXml(`<doc>${xml}</doc>`).root;
    const rendered = root && renderMember(findElements(root, ['member'])[0] ?? root);
    if (rendered?.markdown) return rendered;
  } catch {
    // Malformed XML is shown as text below.
  }
  const summary = collapseSpace(xml.replace(/<\/?(summary|member)\b[^>]*>/g, '')).trim();
  return { summary, markdown: escapeMarkdown(summary) };
}
