import type { IndentationInput } from './indentation';
import type { LanguageDefinition } from './language-support';

const KEYWORDS = `abstract and and! as assert base begin class const default delegate do do! done downcast downto elif
  else end exception extern false finally fixed for fun function global if in inherit inline interface internal lazy
  let let! match match! member module mutable namespace new not null of open or override private public rec return
  return! static struct then to true try type upcast use use! val void when while with yield yield!`;

const BLOCK_OPENER = /(?:[^<>=]=|->|<-|[{([]\|?|\b(?:then|else|do|try|finally|begin|class|struct))$/;

/** Each pattern for the start of a line, with the pattern of the earlier line that it aligns with. */
const ALIGNMENTS: [RegExp, RegExp][] = [
  [/^\|(?![>|])/, /^\|(?![>|])|\bwith$/],
  [/^(?:else|elif)\b/, /^(?:if|elif|else if)\b/],
  [/^(?:with|finally)\b/, /^try\b/],
];

function getIndent({ current, preceding, unit }: IndentationInput): number {
  const [previous] = preceding;
  const alignment = ALIGNMENTS.find(([start]) => start.test(current.code));
  if (alignment) {
    // The line can only belong to one of the constructs that enclose it.
    let enclosingIndent = current.indent;
    for (const line of preceding) {
      if (line.indent > enclosingIndent) continue;
      if (alignment[1].test(line.code)) return line.indent;
      if (/(?:=|\bfunction)$/.test(line.code) && line.indent < current.indent) break;
      enclosingIndent = line.indent;
    }
    return current.indent;
  }
  const opensBlock = BLOCK_OPENER.test(previous.code) || previous.code.endsWith(' function');
  return previous.indent + (opensBlock ? unit : 0);
}

export const fsharp: LanguageDefinition = {
  grammar: {
    keywords: new Set(KEYWORDS.split(/\s+/)),
    typeIntroducers: new Set(['new', 'type', 'inherit']),
    identifier: /^(?:``.+?``|(?:and|do|let|match|return|use|yield)!|'?[\p{L}_][\p{L}\p{N}\p{M}_']*)/u,
    character: /^'(?:\\.[\da-fA-F]*|[^'\\])'B?/,
    rawStringStart: /^(\$*)(""")/,
    hasMultilineStrings: true,
    // `(*)` is the multiplication operator.
    blockComment: { open: /^\(\*(?!\))/, close: '*)', isNesting: true },
  },
  // An apostrophe also starts a type parameter and ends a name.
  pairedCharacters: ['(', '[', '{', '"'],
  reindentPattern: /^\s*(?:\|?[})\]]|\| |else|elif |with|finally)$/,
  getIndent,
  isSpacedMinusSign: true,
  placeholder: 'Try: let x = 2 + 3',
  snippets: {
    printfn: 'printfn $"${}"',
    match: 'match ${value} with\n| ${pattern} -> ${result}\n| _ -> ${}',
    for: 'for ${i} in ${first} .. ${last} do\n\t${}',
    if: 'if ${condition} then\n\t${}\nelse\n\t${}',
    fun: 'fun ${x} -> ${}',
    try: 'try\n\t${}\nwith error ->\n\t${}',
    record: 'type ${Name} = { ${Field}: ${int} }${}',
    union: 'type ${Name} =\n\t| ${First}\n\t| ${Second}${}',
  },
};
