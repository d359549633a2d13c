import type { IndentationInput } from './indentation';
import type { LanguageDefinition } from './language-support';

const KEYWORDS = `abstract and as ascending async await base bool break by byte case catch char checked class const
  continue decimal default delegate descending do double dynamic else enum equals event explicit extern false
  finally fixed float for foreach from get global goto group if implicit in init int interface internal into is
  join let lock long nameof namespace new nint not nuint null object on operator or orderby out override params
  partial private protected public readonly record ref required return sbyte scoped sealed select set short sizeof
  stackalloc static string struct switch this throw true try typeof uint ulong unchecked unsafe ushort using var
  virtual void volatile when where while with yield`;

const STATEMENT_HEADER = /^(?:\}\s*)?(?:(?:else\s+)?(?:if|for|foreach|while|using|lock)\s*\(.*\)|else|do)$/;
const SWITCH_LABEL = /^(?:case\b|default\s*:)/;

function isContinued(code: string): boolean {
  return STATEMENT_HEADER.test(code) || /(?:=>|=)$/.test(code);
}

function getIndent({ current, preceding, unit }: IndentationInput): number {
  const [previous, ...earlier] = preceding;
  if (/[{([]$/.test(previous.code)) return previous.indent + unit;
  if (SWITCH_LABEL.test(current.code)) {
    const label = preceding.find((line) => line.indent <= current.indent && SWITCH_LABEL.test(line.code));
    return label?.indent ?? current.indent;
  }
  if (current.code.startsWith('{')) return previous.indent;
  if (isContinued(previous.code)) return previous.indent + unit;
  if (SWITCH_LABEL.test(previous.code) && previous.code.endsWith(':')) return previous.indent + unit;
  if (!previous.code.endsWith(';')) return previous.indent;

  // The statement has ended: return to the depth of its first line.
  let firstLine = previous;
  for (const line of earlier) {
    if (!isContinued(line.code) && !firstLine.code.startsWith('.')) break;
    firstLine = line;
  }
  return firstLine.indent;
}

export const csharp: LanguageDefinition = {
  grammar: {
    keywords: new Set(KEYWORDS.split(/\s+/)),
    typeIntroducers: new Set(['new', 'class', 'struct', 'record', 'interface', 'enum']),
    identifier: /^@?[\p{L}_][\p{L}\p{N}\p{M}_]*/u,
    character: /^'(?:\\.[\da-fA-F]*|[^'\\])'/,
    rawStringStart: /^(\$*)("{3,})/,
    hasMultilineStrings: false,
    blockComment: { open: /^\/\*/, close: '*/', isNesting: false },
  },
  pairedCharacters: ['(', '[', '{', '"', "'"],
  reindentPattern: /^\s*(?:[{})\]]|case |default:)$/,
  getIndent,
  isSpacedMinusSign: false,
  placeholder: 'Try: var x = 2 + 3;',
  snippets: {
    cw: 'Console.WriteLine(${});',
    for: 'for (int ${i} = 0; ${i} < ${count}; ${i}++)\n{\n\t${}\n}',
    foreach: 'foreach (var ${item} in ${items})\n{\n\t${}\n}',
    while: 'while (${condition})\n{\n\t${}\n}',
    if: 'if (${condition})\n{\n\t${}\n}',
    switch: 'switch (${value})\n{\n\tcase ${pattern}:\n\t\tbreak;\n}',
    try: 'try\n{\n\t${}\n}\ncatch (Exception exception)\n{\n\t${}\n}',
    class: 'class ${Name}\n{\n\t${}\n}',
    prop: 'public ${int} ${Name} { get; set; }${}',
  },
};
