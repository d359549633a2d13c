import type { StringStream } from '@codemirror/language';
import { tags } from '@lezer/highlight';

/** What differs between the lexical grammars of C# and F#. */
export interface Grammar {
  keywords: ReadonlySet<string>;
  /** Keywords after which a name is a type. */
  typeIntroducers: ReadonlySet<string>;
  identifier: RegExp;
  character: RegExp;
  /** Captures the dollar signs and the quotes that open a raw string. */
  rawStringStart: RegExp;
  hasMultilineStrings: boolean;
  blockComment: { open: RegExp; close: string; isNesting: boolean };
}

interface StringContext {
  kind: 'string';
  terminator: string;
  escapes: 'backslash' | 'doubledQuote' | 'none';
  isMultiline: boolean;
  /** The number of braces that open an interpolation; 0 for a plain string. */
  braceCount: number;
  parent: Context;
}

/** An immutable stack, so that the parser's shallow copy of the state is a full copy. */
type Context = StringContext | { kind: 'comment' | 'interpolation' | 'brace'; parent: Context } | null;

export interface TokenizerState {
  context: Context;
  previousToken: string;
}

export const TOKEN_TAGS = {
  plainIdentifier: tags.variableName,
  typeIdentifier: tags.typeName,
  methodIdentifier: tags.function(tags.variableName),
  propertyIdentifier: tags.propertyName,
  character: tags.character,
};

const NUMBER = /^(?:0[xX][\da-fA-F_]+|0[bBoO][01-7_]+|\d[\d_]*(?:\.\d[\d_]*)?(?:[eE][+-]?\d+)?)[a-zA-Z]*/;

export function readToken(grammar: Grammar, stream: StringStream, state: TokenizerState): string | null {
  if (stream.sol()) closeSingleLineStrings(state);
  const { context } = state;
  if (context?.kind === 'comment') return readBlockComment(grammar, stream, state);
  if (context?.kind === 'string') return readString(context, stream, state);
  if (stream.eatSpace()) return null;
  const token = readCode(grammar, stream, state);
  state.previousToken = stream.current();
  return token;
}

/** Ends a string that its line left open, so that one missing quote does not colour the rest of the file. */
function closeSingleLineStrings(state: TokenizerState): void {
  for (let context = state.context; context; context = context.parent) {
    if (context.kind === 'string' && !context.isMultiline) state.context = context.parent;
  }
}

function readCode(grammar: Grammar, stream: StringStream, state: TokenizerState): string | null {
  if (stream.match('//')) {
    stream.skipToEnd();
    return 'comment';
  }
  if (stream.match(grammar.blockComment.open)) {
    state.context = { kind: 'comment', parent: state.context };
    return readBlockComment(grammar, stream, state);
  }
  const stringContext = readStringStart(grammar, stream, state.context);
  if (stringContext) {
    state.context = stringContext;
    return readString(stringContext, stream, state);
  }
  if (stream.match(grammar.character)) return 'character';
  if (stream.match(NUMBER)) return 'number';
  if (stream.column() === stream.indentation() && stream.match(/^#[a-z]+/)) return 'keyword';
  if (stream.match(grammar.identifier)) return classifyWord(grammar, stream, state.previousToken);
  if (stream.match('..') || stream.match('(*)')) return 'operator';
  return readPunctuation(stream, state);
}

function readPunctuation(stream: StringStream, state: TokenizerState): string {
  const character = stream.next() ?? '';
  const { context } = state;
  if (context && character === '{') state.context = { kind: 'brace', parent: context };
  if (context && character === '}') {
    state.context = context.parent;
    if (context.kind === 'interpolation') return 'string';
  }
  return '()[]{}'.includes(character) ? 'bracket' : 'operator';
}

/** Guesses a name's kind from naming conventions. The compiler's semantic tokens correct the guess. */
function classifyWord(grammar: Grammar, stream: StringStream, previousToken: string): string {
  const word = stream.current();
  const isMember = previousToken === '.';
  if (!isMember && grammar.keywords.has(word)) return 'keyword';
  const isCapitalized = /^\p{Lu}/u.test(word);
  if (isCapitalized && grammar.typeIntroducers.has(previousToken)) return 'typeIdentifier';
  if (stream.peek() === '(') return 'methodIdentifier';
  if (isMember) return isCapitalized ? 'propertyIdentifier' : 'methodIdentifier';
  return isCapitalized ? 'typeIdentifier' : 'plainIdentifier';
}

function readBlockComment(grammar: Grammar, stream: StringStream, state: TokenizerState): string {
  const { open, close, isNesting } = grammar.blockComment;
  while (state.context?.kind === 'comment' && !stream.eol()) {
    if (stream.match(close)) state.context = state.context.parent;
    else if (isNesting && stream.match(open)) state.context = { kind: 'comment', parent: state.context };
    else stream.next();
  }
  return 'comment';
}

function readStringStart(grammar: Grammar, stream: StringStream, parent: Context): StringContext | null {
  const raw = stream.match(grammar.rawStringStart);
  if (Array.isArray(raw)) {
    const [, dollarSigns = '', terminator = ''] = raw;
    const braceCount = dollarSigns.length;
    return { kind: 'string', terminator, escapes: 'none', isMultiline: true, braceCount, parent };
  }
  if (!stream.match(/^(?:\$@?|@\$?)?"/)) return null;
  const isVerbatim = stream.current().includes('@');
  return {
    kind: 'string',
    terminator: '"',
    escapes: isVerbatim ? 'doubledQuote' : 'backslash',
    isMultiline: isVerbatim || grammar.hasMultilineStrings,
    braceCount: stream.current().includes('$') ? 1 : 0,
    parent,
  };
}

function readString(context: StringContext, stream: StringStream, state: TokenizerState): string {
  while (!stream.eol()) {
    if (context.escapes === 'backslash' && stream.match(/^\\./)) continue;
    if (context.escapes === 'doubledQuote' && stream.match('""')) continue;
    if (context.braceCount === 1 && stream.match('{{')) continue;
    if (stream.match(context.terminator)) {
      state.context = context.parent;
      break;
    }
    if (context.braceCount > 0 && stream.match('{'.repeat(context.braceCount))) {
      state.context = { kind: 'interpolation', parent: context };
      break;
    }
    stream.next();
  }
  return 'string';
}
