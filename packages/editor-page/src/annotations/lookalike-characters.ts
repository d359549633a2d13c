import { syntaxTree } from '@codemirror/language';
import type { ChangeSpec, EditorState } from '@codemirror/state';
import { Decoration, ViewPlugin } from '@codemirror/view';
import type { EditorView, ViewUpdate } from '@codemirror/view';

import { endComposition } from '../input/composition';
import { getTokenAt, isProseToken } from '../languages/syntax';
import { BubbleWidget } from './bubble-widget';
import { createAnchors, defineLineAnnotations } from './line-annotations';

interface Lookalike {
  name: string;
  replacement: string;
  fixTitle: string;
}

const CURLY_QUOTE = { name: 'a curly quote', replacement: '"', fixTitle: 'Use straight quotes' };
const CURLY_APOSTROPHE = { ...CURLY_QUOTE, replacement: "'" };
const NO_BREAK_SPACE = { name: 'a non-breaking space', replacement: ' ', fixTitle: 'Use plain spaces' };
const DASH = { name: 'a typographic dash', replacement: '-', fixTitle: 'Use minus signs' };

/** Characters that web pages, word processors and keyboards put in place of the ones that code needs. */
const LOOKALIKES: Record<string, Lookalike> = {
  '“': CURLY_QUOTE,
  '”': CURLY_QUOTE,
  '„': CURLY_QUOTE,
  '‘': CURLY_APOSTROPHE,
  '’': CURLY_APOSTROPHE,
  '\u00a0': NO_BREAK_SPACE,
  '\u202f': NO_BREAK_SPACE,
  '\u200b': { name: 'an invisible zero-width space', replacement: '', fixTitle: 'Remove invisible spaces' },
  '–': DASH,
  '−': DASH,
};
const LOOKALIKE_PATTERN = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');
const SCAN_DELAY_MS = 150;

interface Occurrence extends Lookalike {
  character: string;
  offset: number;
  line: number;
}

/** Returns true for a curly quote that was meant to close a string which a straight quote opened. */
function endsOpenString(state: EditorState, offset: number): boolean {
  const token = getTokenAt(state, offset, 1);
  const text = state.sliceDoc(token.from, token.to);
  const isUnterminated = token.to === state.doc.lineAt(offset).to && /^"[^"]*$/.test(text);
  return isUnterminated && text.lastIndexOf('”') === offset - token.from && !text.includes('“');
}

/** Finds the lookalikes in code. In comments and strings they are ordinary text. */
export function findLookalikes(state: EditorState, from: number, to: number): Occurrence[] {
  const parsedText = state.sliceDoc(from, Math.min(to, syntaxTree(state).length));
  return [...parsedText.matchAll(LOOKALIKE_PATTERN)].flatMap(({ 0: character, index }) => {
    const offset = from + index;
    const lookalike = LOOKALIKES[character];
    if (!lookalike || (isProseToken(getTokenAt(state, offset, 1)) && !endsOpenString(state, offset)))
      return [];
    return [{ ...lookalike, character, offset, line: state.doc.lineAt(offset).number }];
  });
}

function replaceLookalikes(view: EditorView, fixTitle: string): void {
  endComposition(view);
  const changes: ChangeSpec[] = findLookalikes(view.state, 0, view.state.doc.length)
    .filter((occurrence) => occurrence.fixTitle === fixTitle)
    .map(({ offset, replacement }) => ({ from: offset, to: offset + 1, insert: replacement }));
  view.dispatch({ changes, userEvent: 'input.replace' });
}

const lookalikeBubbles = defineLineAnnotations<Occurrence>({
  decorateLine(line, [{ character, name, fixTitle }]) {
    const codePoint = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
    const content = {
      severity: 'warning' as const,
      message: `This line has ${name}${/[\s\u200b]/.test(character) ? '' : ` (${character})`}, which does not belong in code.`,
      code: `U+${codePoint}`,
      links: [],
      fixes: [{ title: fixTitle, run: (view: EditorView) => replaceLookalikes(view, fixTitle) }],
    };
    const widget = new BubbleWidget(content, character);
    return [Decoration.widget({ widget, side: 2, block: true }).range(line.to)];
  },
});

const scanViewport = ViewPlugin.define((view) => {
  function scan() {
    const { state } = view;
    const occurrences = view.visibleRanges.flatMap(({ from, to }) => findLookalikes(state, from, to));
    if (occurrences.length === 0 && state.field(lookalikeBubbles.field).anchors.size === 0) return;
    // One bubble for each kind of character: its fix applies to the whole file.
    const firstOfEachKind = occurrences.filter(
      ({ fixTitle }, index) => occurrences.findIndex((other) => other.fixTitle === fixTitle) === index,
    );
    view.dispatch({ effects: lookalikeBubbles.setAnchors.of(createAnchors(firstOfEachKind, state.doc)) });
  }

  let timer = setTimeout(scan, SCAN_DELAY_MS);
  return {
    update(update: ViewUpdate) {
      const hasNewTree = syntaxTree(update.state) !== syntaxTree(update.startState);
      if (!hasNewTree && !update.viewportMoved) return;
      clearTimeout(timer);
      timer = setTimeout(scan, SCAN_DELAY_MS);
    },
    destroy: () => clearTimeout(timer),
  };
});

export const lookalikeCharacters = [lookalikeBubbles.field, scanViewport];

/** Returns the straight quote for a curly one, and any other text unchanged. */
export function straightenQuote(text: string): string {
  const lookalike = Object.hasOwn(LOOKALIKES, text) ? LOOKALIKES[text] : undefined;
  return lookalike?.fixTitle === CURLY_QUOTE.fixTitle ? lookalike.replacement : text;
}
