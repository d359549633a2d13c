import { snippetCompletion } from '@codemirror/autocomplete';
import { StreamLanguage } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { placeholder } from '@codemirror/view';
import type { Language } from '@twosharp/protocol';

import { csharp } from './csharp';
import { fsharp } from './fsharp';
import { createIndentation } from './indentation';
import type { IndentationInput } from './indentation';
import { readToken, TOKEN_TAGS } from './tokenizer';
import type { Grammar, TokenizerState } from './tokenizer';

export interface LanguageDefinition {
  grammar: Grammar;
  pairedCharacters: string[];
  /** A line whose text up to the cursor matches is indented again. */
  reindentPattern: RegExp;
  getIndent: (input: IndentationInput) => number;
  /** Whether the minus of `f -1` is the number's sign, and not a subtraction. */
  isSpacedMinusSign: boolean;
  /** Shown in an empty script. */
  placeholder: string;
  /** Templates in CodeMirror's snippet syntax, by label. */
  snippets: Record<string, string>;
}

function createSupport(definition: LanguageDefinition): Extension {
  const snippets = Object.entries(definition.snippets).map(([label, template]) =>
    snippetCompletion(template, {
      label,
      type: 'snippet',
      detail: template.replace(/\$\{(\w*)\}/g, (_, name: string) => name || '…').replace(/\s+/g, ' '),
      boost: -1,
    }),
  );
  const language = StreamLanguage.define<TokenizerState>({
    startState: () => ({ context: null, previousToken: '' }),
    token: (stream, state) => readToken(definition.grammar, stream, state),
    tokenTable: TOKEN_TAGS,
    languageData: {
      isSpacedMinusSign: definition.isSpacedMinusSign,
      commentTokens: { line: '//' },
      closeBrackets: { brackets: definition.pairedCharacters, before: ')]}:;>,|' },
      indentOnInput: definition.reindentPattern,
      snippets,
    },
  });
  return [language, createIndentation(definition.getIndent)];
}

export const LANGUAGE_SUPPORT: Record<Language, Extension> = {
  csharp: createSupport(csharp),
  fsharp: createSupport(fsharp),
};

export const SCRIPT_PLACEHOLDERS: Record<Language, Extension> = {
  csharp: placeholder(csharp.placeholder),
  fsharp: placeholder(fsharp.placeholder),
};
