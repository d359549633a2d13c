import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';

interface Token {
  name: string;
  from: number;
  to: number;
}

/** Returns the token that ends at or spans `offset` (side -1), or starts at or spans it (side 1). */
export function getTokenAt(state: EditorState, offset: number, side: -1 | 1): Token {
  return syntaxTree(state).resolveInner(offset, side);
}

export function isIdentifierToken(token: Pick<Token, 'name'>): boolean {
  return token.name.endsWith('Identifier');
}

export function isProseToken(token: Pick<Token, 'name'>): boolean {
  return token.name === 'comment' || token.name === 'string' || token.name === 'character';
}

/** Returns true when text typed at `offset` would be part of a comment or a string literal. */
export function isInProse(state: EditorState, offset: number): boolean {
  const token = getTokenAt(state, offset, -1);
  const opensInterpolation =
    token.name === 'string' && token.to === offset && state.sliceDoc(offset - 1, offset) === '{';
  return isProseToken(token) && !opensInterpolation;
}

/** Returns the text from `from` to `to` without its comments and surrounding white space. */
export function getCodeText(state: EditorState, from: number, to: number): string {
  let code = '';
  let offset = from;
  syntaxTree(state).iterate({
    from,
    to,
    enter(token) {
      if (token.name !== 'comment') return;
      code += state.sliceDoc(offset, Math.max(offset, token.from));
      offset = Math.min(to, token.to);
    },
  });
  return (code + state.sliceDoc(offset, to)).trim();
}
